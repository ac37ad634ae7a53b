const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Directories of src/. Each may import only from those after it. */
const LAYERS = [
  'shell',
  'navigation',
  'screens',
  'features',
  'map',
  'hooks',
  'store',
  'storage',
  'services',
  'ui',
  'theme',
  'i18n',
  'data',
  'lib',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
  message: 'Imports point down the layer list in docs/architecture.md.',
}));

const HERMES_MESSAGE = 'Hermes does not implement this built-in on both platforms.';

const missingHermesBuiltIns = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Iterator', property: 'from' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
].map((builtIn) => ({ ...builtIn, message: HERMES_MESSAGE }));

const iteratorHelperCall = {
  selector:
    'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
  message: HERMES_MESSAGE,
};

const systemTimeRead = {
  selector:
    'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
  message: 'Read the current time from the Clock service.',
};

module.exports = defineConfig([
  { ignores: ['android', 'ios', 'build', '**/dist', 'dev/public', '**/.expo'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      // tsc checks imports; these rules would parse every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/default': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['__tests__/**', 'e2e/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'App.tsx', 'index.ts'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['./src', './App.tsx', './index.ts'],
              from: ['./dev', './scripts', './__tests__'],
              message: 'The app must build without development code.',
            },
          ],
        },
      ],
      'no-restricted-properties': ['error', ...missingHermesBuiltIns],
      'no-restricted-syntax': ['error', iteratorHelperCall, systemTimeRead],
    },
  },
  { files: ['src/services/device/**'], rules: { 'no-restricted-syntax': ['error', iteratorHelperCall] } },
  {
    files: ['src/lib/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo|zustand)', message: 'lib/ holds pure functions only.' }] },
      ],
    },
  },
]);
