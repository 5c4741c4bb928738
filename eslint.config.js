const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// Each layer, with the layers that it may import besides itself.
const LAYERS = {
  domain: [],
  theme: [],
  storage: ['domain'],
  stores: ['domain', 'storage'],
  hooks: ['domain', 'stores'],
  components: ['domain', 'theme'],
  services: ['domain', 'theme', 'storage', 'stores/services.ts'],
};

const zones = Object.entries(LAYERS).flatMap(([layer, allowed]) => [
  { target: `src/${layer}`, from: ['app', 'testing'] },
  {
    target: `src/${layer}`,
    from: 'src',
    except: [layer, ...allowed],
    message: `src/${layer} may import only: ${allowed.join(', ') || 'itself'}.`,
  },
]);

const heavyRoots = [
  { name: 'date-fns', message: "Import each function by its path: 'date-fns/format'." },
  { name: '@expo/vector-icons', message: "Use '@/components/Icon'." },
  { name: '@expo-google-fonts/inter', message: 'Import each weight by its path.' },
  { name: '@expo-google-fonts/cormorant-garamond', message: 'Import each weight by its path.' },
];

const TESTS = ['**/*.test.{js,ts,tsx}'];

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'android', 'ios', 'test-results'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,testing}/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['index.ts', '{app,src}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...zones,
            {
              target: 'app',
              from: ['src/storage', 'src/services', 'testing'],
              message: 'Screens reach storage and the device through the hooks.',
            },
          ],
        },
      ],
      'no-restricted-imports': ['error', { paths: heavyRoots }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it. Copy the array, then sort.' },
        { property: 'localeCompare', message: 'Slow on Hermes. Use compareText on folded keys.' },
        { property: 'toLocaleString', message: 'Varies by device. Use src/domain/format.' },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: heavyRoots,
          patterns: [
            {
              group: ['react*', '@react*', 'expo*', '@expo*', 'zustand*', 'idb-keyval'],
              message: 'The core is plain functions: no React, Expo or storage.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.test.js', 'testing/**/*.js'],
    languageOptions: { globals: { jest: 'readonly', test: 'readonly', expect: 'readonly' } },
  },
]);
