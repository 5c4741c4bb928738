const { execSync } = require('node:child_process');
const { existsSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

function introspect(env) {
  const options = {
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...env },
    maxBuffer: 1e8,
  };
  const config = JSON.parse(execSync('npx expo config --type introspect --json', options));
  const { android } = config._internal.modResults;
  const permissions = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
  const named = (removed) =>
    permissions
      .filter((permission) => (permission['tools:node'] === 'remove') === removed)
      .map((permission) => permission['android:name'].replace('android.permission.', ''));
  return { config, android, asked: named(false), blocked: named(true) };
}

const release = introspect({ DEVELOPMENT_BUILD: '' });

test('the Android build asks for no permission, has cloud backup off and can store 1,024 MB', () => {
  const { android, asked, blocked } = release;
  expect(asked).toEqual([]);
  // Libraries add these when their manifests are merged, unless the app's manifest removes them.
  expect(blocked.sort()).toEqual([
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '1024',
  });
});

test('no native library adds a permission that the app does not remove', () => {
  const linked = (command) =>
    JSON.parse(execSync(`npx expo-modules-autolinking ${command} --platform android --json`));
  const folders = [
    ...linked('resolve').modules.flatMap(({ projects }) =>
      projects.map(({ sourceDir }) => sourceDir),
    ),
    ...Object.values(linked('react-native-config').dependencies).map(
      ({ platforms }) => platforms.android.sourceDir,
    ),
  ];
  const added = folders
    .map((folder) => join(folder, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((manifest) => [
      ...readFileSync(manifest, 'utf8').matchAll(/<uses-permission[^>]*?name="[\w.]*?(\w+)"/g),
    ])
    .map(([, permission]) => permission);
  expect(folders.join()).toContain('expo-print');
  expect(added).toContain('INTERNET');
  expect(added.filter((permission) => !release.blocked.includes(permission))).toEqual([]);
});

test('it has a light theme, and native code for the two ARM processors only', () => {
  const { styles, gradleProperties } = release.android;
  expect(styles.resources.style.find(({ $ }) => $.name === 'AppTheme').$.parent).toBe(
    'Theme.AppCompat.Light.NoActionBar',
  );
  expect(gradleProperties.find(({ key }) => key === 'reactNativeArchitectures').value).toBe(
    'armeabi-v7a,arm64-v8a',
  );
});

test('a development build gets only the network back, and installs beside the real app', () => {
  const { asked, config } = introspect({ DEVELOPMENT_BUILD: '1' });
  expect(asked).toEqual(['INTERNET']);
  expect(release.config.android.package).toBe('app.garmentshop.records');
  expect(config.android.package).toBe('app.garmentshop.records.dev');
});
