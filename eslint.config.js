const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// Each layer may import only the layers after it.
const LAYERS = ['app', 'components', 'hooks', 'lib', 'db', 'api'].map((name) => `./src/${name}`);

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  {
    target: [...LAYERS, './src/App.js'],
    from: './src/platform',
    message: 'Only an entry imports src/platform.',
  },
  { target: ['./src', './index.js'], from: ['./dev', './test-support'] },
];

// Node and Chromium have these, so no test would notice that Hermes does not.
const HERMES_MESSAGE = 'Hermes does not implement this.';
const MISSING_GLOBALS = ['crypto', 'WebAssembly', 'Buffer', 'window', 'document'];
const MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['PluralRules', 'RelativeTimeFormat', 'Segmenter', 'ListFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
];

// A string outside Text is an error on a phone, but not in a browser or in Jest.
const NON_TEXT_PARENT = ':matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/])';
const STRAY_STRING_SELECTORS = [
  `${NON_TEXT_PARENT} > JSXText[value=/\\S|^ +$/]`,
  `${NON_TEXT_PARENT} > JSXExpressionContainer > Literal`,
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '.ci/', 'server/', 'src/api/schema.d.ts', 'test-results/'] },
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
      curly: ['error', 'multi-line'],
      'no-empty': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['index.js', 'src/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-restricted-syntax': [
        'error',
        ...STRAY_STRING_SELECTORS.map((selector) => ({
          selector,
          message: 'Put strings inside Text.',
        })),
      ],
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: ['src/{lib,db,api}/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo)', message: 'This layer also runs under Node.' }] },
      ],
    },
  },
  {
    files: ['*.config.js', '{bench,dev,e2e,plugins,scripts,test-support}/**', '**/__tests__/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test-support/**', '**/__tests__/**'], languageOptions: { globals: globals.jest } },
]);
