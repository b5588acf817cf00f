const expoConfig = require('eslint-config-expo/flat');
const i18nextPlugin = require('eslint-plugin-i18next');
const globals = require('globals');

// Highest layer first. A layer imports only from its own and later entries.
const LAYERS = [
  ['navigation', 'startup'],
  ['features'],
  ['components', 'hooks', 'contexts', 'store'],
  ['database', 'search', 'locales', 'utils', 'constants'],
];
const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const IMPORT_ZONES = [
  { target: ['./src', './index.js'], from: ['./dev', './test', './scripts'] },
  { target: toSourcePaths(LAYERS.flat()), from: './src/services' },
  ...LAYERS.slice(1).map((layer, index) => ({
    target: toSourcePaths(layer),
    from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
  })),
];

const DEVICE_MODULES = [
  'expo-*',
  '!expo-font',
  '!expo-status-bar',
  '@react-native-*/*',
  '@rnmapbox/*',
  'react-native-pdf',
  'react-native-blob-util',
  'react-native-webview',
];

const MISSING_IN_HERMES = 'Hermes does not implement this.';
const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'RegExp', property: 'escape' },
  { object: 'Date', property: 'parse' },
  ...['Segmenter', 'PluralRules', 'ListFormat', 'RelativeTimeFormat', 'DisplayNames', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
];
const HERMES_MISSING_SYNTAX = [
  'Literal[regex.flags=/v/]',
  // Iterator helpers, such as map.values().filter().
  'CallExpression[callee.property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray)$/]' +
    '[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
    ':not([callee.object.callee.object.name="Object"])',
];

module.exports = [
  { ignores: ['**/generated', '**/.expo', '.cache', 'dist', 'dev/public/vendor', 'test-results'] },
  ...expoConfig,
  {
    languageOptions: { globals: globals.node },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-named-as-default-member': 'off',
      // The resolver does not read the "exports" field; the bundler checks package imports.
      // The vendor directory is filled when the dev server starts.
      'import/no-unresolved': ['error', { ignore: ['^[^.]', '/vendor/'] }],
    },
  },
  {
    files: ['src/**/*.js', 'index.js'],
    ignores: ['**/*.test.js'],
    plugins: { i18next: i18nextPlugin },
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'label',
              'title',
              'subtitle',
              'message',
              'placeholder',
              'hint',
              'aria-label',
              '.+Label',
            ],
          },
        },
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map((entry) => ({ ...entry, message: MISSING_IN_HERMES })),
      ],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'WebAssembly', 'Buffer'].map((name) => ({ name, message: MISSING_IN_HERMES })),
      ],
      'no-restricted-syntax': [
        'error',
        ...HERMES_MISSING_SYNTAX.map((selector) => ({ selector, message: MISSING_IN_HERMES })),
      ],
    },
  },
  {
    files: ['src/**/*.js'],
    ignores: ['src/services/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: DEVICE_MODULES, message: 'Only src/services imports device modules.' }] },
      ],
    },
  },
  { files: ['**/*.test.js', 'test/**/*.js'], languageOptions: { globals: globals.jest } },
];
