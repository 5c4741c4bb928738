const INTERNET = 'android.permission.INTERNET';

/**
 * A development build loads its code over the network, so it alone gets INTERNET back. It installs
 * beside the real app, since replacing that would take an uninstall, which deletes the records.
 */
module.exports = ({ config }) => {
  if (process.env.DEVELOPMENT_BUILD !== '1') return config;
  const { name, android, ios } = config;
  return {
    ...config,
    name: `${name} (dev)`,
    android: {
      ...android,
      package: `${android.package}.dev`,
      blockedPermissions: android.blockedPermissions.filter((blocked) => blocked !== INTERNET),
    },
    ios: { ...ios, bundleIdentifier: `${ios.bundleIdentifier}.dev` },
  };
};
