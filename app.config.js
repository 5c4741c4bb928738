const INTERNET = 'android.permission.INTERNET';

// A development build loads its code over the network, so it alone gets INTERNET back.
module.exports = ({ config }) => {
  if (process.env.DEVELOPMENT_BUILD !== '1') return config;
  const blockedPermissions = config.android.blockedPermissions.filter((name) => name !== INTERNET);
  return { ...config, android: { ...config.android, blockedPermissions } };
};
