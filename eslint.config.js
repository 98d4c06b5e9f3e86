const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

/** Directories of src/, highest first. Each may import only from those after it. */
const layers = [
  'router',
  'pages',
  'hooks',
  'store',
  'services',
  'utils',
  'constants',
  'types',
];

const pageNames = require('node:fs').readdirSync('src/pages');

const toSourcePaths = names => names.map(name => `./src/${name}`);

const buildZone = (importers, forbidden) => ({
  target: toSourcePaths(importers),
  from: toSourcePaths(forbidden),
});

const importZones = [
  ...layers
    .slice(1)
    .map((layer, index) => buildZone([layer], layers.slice(0, index + 1))),
  ...pageNames.map(name => ({
    target: `./src/pages/${name}`,
    from: './src/pages',
    except: [`./${name}`],
  })),
  buildZone(
    ['components', 'styles', 'adapters', 'injected'],
    ['router', 'pages', 'hooks', 'store'],
  ),
  buildZone(
    ['store', 'services', 'utils', 'constants', 'types', 'injected'],
    ['components', 'styles'],
  ),
  buildZone(
    [...layers, 'components', 'styles', 'injected', 'index.tsx'],
    ['adapters'],
  ),
  { target: ['./src/**/!(*.test).{ts,tsx}', './index.ts'], from: './dev' },
];

const HERMES_MESSAGE = "Hermes lacks it, also with Expo's polyfills.";

const missingGlobals = [
  'Atomics',
  'Buffer',
  'crypto',
  'DecompressionStream',
  'document',
  'DOMParser',
  'FinalizationRegistry',
  'Iterator',
  'localStorage',
  'location',
  'MessageChannel',
  'SharedArrayBuffer',
  'WebAssembly',
];

/** An entry without object applies to every object. */
const missingProperties = [
  { object: 'AbortSignal', property: 'abort' },
  { object: 'Array', property: 'fromAsync' },
  {
    object: 'Intl',
    allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
  },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'signal', property: 'reason' },
  { property: 'throwIfAborted' },
  { property: 'toSorted' },
];

/** Tests run on Node and the preview on Chromium, so neither fails on these. */
const hermesRules = {
  'import/no-nodejs-modules': 'error',
  'no-restricted-globals': [
    'error',
    ...missingGlobals.map(name => ({ name, message: HERMES_MESSAGE })),
  ],
  'no-restricted-properties': [
    'error',
    ...missingProperties.map(entry => ({ ...entry, message: HERMES_MESSAGE })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: 'Literal[regex.flags=/v/]',
      message: 'Hermes lacks the v flag.',
    },
  ],
};

module.exports = defineConfig([
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      'android/',
      'ios/',
      'test-results/',
      '**/*.generated.*',
    ],
  },
  expoConfig,
  prettierConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: './tsconfig.json' } },
    },
    rules: {
      curly: 'error',
      'import/no-named-as-default-member': 'off',
      // tsc checks namespace members, in a fraction of this rule's time.
      'import/namespace': 'off',
      'no-nested-ternary': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', '__tests__/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['src/**'],
    // src/injected runs in the web view.
    ignores: ['**/*.test.*', 'src/injected/**'],
    rules: hermesRules,
  },
  {
    files: ['src/services/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|redux|expo)',
              message: 'Services are plain TypeScript.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/store/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|expo)',
              message: 'The store also runs on Node.',
            },
          ],
        },
      ],
    },
  },
]);
