const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^testing/(.*)$': '<rootDir>/testing/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist'],
};

module.exports = {
  // The first run on a machine compiles React Native inside a test's time.
  testTimeout: 180_000,
  projects: [
    {
      ...shared,
      displayName: 'core',
      testMatch: [
        '<rootDir>/src/{domain,storage,stores,theme}/**/*.test.ts',
        '<rootDir>/plugins/*.test.js',
      ],
    },
    {
      ...shared,
      displayName: 'native',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/{app,src/components,src/services}/**/*.test.{ts,tsx}'],
      setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/testing/nativeMocks.js'],
      transformIgnorePatterns: [
        '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify/flash-list|standard-navigation))',
      ],
    },
  ],
};
