import js from '@eslint/js';
import prettierConfig from 'eslint-config-prettier';
import importPlugin from 'eslint-plugin-import';
import jestPlugin from 'eslint-plugin-jest';
import reactPlugin from 'eslint-plugin-react';
import reactHooksPlugin from 'eslint-plugin-react-hooks';
import reactNativePlugin from 'eslint-plugin-react-native';
import globals from 'globals';

// A directory of src/ imports only from those before it, so features form no cycle.
const SOURCE_LAYERS = [
  'adapters',
  'core',
  'i18n',
  'ui',
  'offline',
  'account',
  'places',
  'favourites',
  'map',
  'trips',
  'sharing',
  'suggestions',
  'profile',
  'navigation',
];

const IMPORT_ZONES = [
  ...SOURCE_LAYERS.slice(0, -1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: SOURCE_LAYERS.slice(index + 1).map((laterLayer) => `./src/${laterLayer}`),
  })),
  {
    target: ['./src', './functions', './scripts', './index.js'],
    from: ['./dev', './test', './bench'],
  },
  { target: './src', from: './functions', except: ['./domain'] },
  { target: './functions', from: ['./src', './scripts'] },
  { target: './functions/domain', from: './functions', except: ['./domain'] },
];

const MISSING_IN_HERMES = 'Hermes does not implement this.';
const HERMES_RESTRICTED_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...[
    'RelativeTimeFormat',
    'ListFormat',
    'DisplayNames',
    'Segmenter',
    'Locale',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
  { property: 'formatRange' },
].map((restriction) => ({ ...restriction, message: MISSING_IN_HERMES }));

const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[property.name=/^(map|filter|reduce|forEach|some|every|find|flatMap|take|drop|toArray)$/]' +
  ' > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]';
const PHYSICAL_STYLE_SELECTOR = 'Property[key.name=/^(margin|padding|border)(Left|Right)/]';

export default [
  { ignores: ['**/.expo/', '**/dist/', 'android/', 'ios/', 'screenshots/'] },
  js.configs.recommended,
  reactPlugin.configs.flat.recommended,
  reactPlugin.configs.flat['jsx-runtime'],
  prettierConfig,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    plugins: {
      import: importPlugin,
      'react-hooks': reactHooksPlugin,
      'react-native': reactNativePlugin,
    },
    settings: { react: { version: 'detect' }, 'import/ignore': ['node_modules'] },
    rules: {
      'max-lines': ['warn', 300],
      'max-lines-per-function': ['warn', 120],
      complexity: ['warn', 10],
      'max-depth': ['warn', 4],
      'no-console': ['warn', { allow: ['warn', 'error'] }],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-shadow': 'warn',
      'no-nested-ternary': 'warn',
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'prefer-const': 'warn',
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'import/named': 'error',
      'import/no-duplicates': 'warn',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['index.js', 'src/**', 'functions/domain/**'],
    ignores: ['**/*.test.js'],
    languageOptions: {
      globals: {
        __DEV__: 'readonly',
        requestAnimationFrame: 'readonly',
        cancelAnimationFrame: 'readonly',
      },
    },
    rules: {
      'no-restricted-properties': ['error', ...HERMES_RESTRICTED_PROPERTIES],
      'no-restricted-globals': ['error', 'Buffer'],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: MISSING_IN_HERMES },
        { selector: PHYSICAL_STYLE_SELECTOR, message: 'Use the Start or End property.' },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'opening_hours', message: 'Too slow on Hermes: use the compiled schedule.' },
            { name: '@expo/vector-icons', message: 'Import one font, as src/ui/Icon.js does.' },
          ],
          patterns: ['node:*', 'firebase-admin*', 'firebase-functions*'],
        },
      ],
    },
  },
  { files: ['src/**'], rules: { 'react-native/no-color-literals': 'warn' } },
  { files: ['dev/**'], languageOptions: { globals: globals.browser } },
  { files: ['dev/**', 'scripts/**', 'bench/**'], rules: { 'no-console': 'off' } },
  { files: ['**/*.test.js', 'test/**'], ...jestPlugin.configs['flat/recommended'] },
  {
    files: ['**/*.test.js'],
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*', 'fc.assert'] }],
      'import/no-restricted-paths': 'off',
    },
  },
];
