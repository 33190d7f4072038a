const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** Each layer of src/, and the layers that it may import. */
const LAYER_IMPORTS = {
  data: [],
  lib: ['data'],
  theme: ['lib'],
  services: ['lib'],
  state: ['lib', 'services'],
  ui: ['lib', 'theme'],
  features: ['lib', 'theme', 'services', 'state', 'ui'],
};

const layerZones = Object.entries(LAYER_IMPORTS).map(([layer, importedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...importedLayers].map((name) => `./${name}`),
}));

const HERMES_MISSING_INTL_APIS = [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'Segmenter',
  'Locale',
];
const HERMES_MISSING_METHODS = ['formatToParts', 'toSorted'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'coverage', 'android', 'ios', 'test-results'] },
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/order': [
        'error',
        {
          'newlines-between': 'ignore',
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
        },
      ],
      'import/no-named-as-default': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.tsx', 'app/**', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./index.tsx', './app', './src'], from: ['./dev', './test', './e2e'] },
            { target: ['./app', './src/features', './src/state'], from: './src/services/device' },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_INTL_APIS.map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement it.',
        })),
        ...HERMES_MISSING_METHODS.map((property) => ({
          property,
          message: 'Hermes does not implement it on every platform.',
        })),
      ],
    },
  },
  {
    files: ['src/lib/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', 'expo', 'expo-*', '@reduxjs/*'] },
      ],
    },
  },
]);
