const { execSync } = require('node:child_process');

function introspect(env) {
  const options = {
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...env },
    maxBuffer: 1e8,
  };
  const { android } = JSON.parse(execSync('npx expo config --type introspect --json', options))
    ._internal.modResults;
  const permissions = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
  const named = (removed) =>
    permissions
      .filter((permission) => (permission['tools:node'] === 'remove') === removed)
      .map((permission) => permission['android:name'].replace('android.permission.', ''));
  return { android, asked: named(false), blocked: named(true) };
}

test('the Android build asks for no permission, has cloud backup off and can store 1,024 MB', () => {
  const { android, asked, blocked } = introspect({ DEVELOPMENT_BUILD: '' });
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

test('a development build gets the network back, and nothing else', () => {
  expect(introspect({ DEVELOPMENT_BUILD: '1' }).asked).toEqual(['INTERNET']);
});
