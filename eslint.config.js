const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const TESTS = ['test/**', '**/__tests__/**'];

/** What each folder of src/ may import besides itself. */
const LAYERS = {
  data: [],
  engine: ['data'],
  theme: ['data'],
  services: ['assets', 'data', 'engine'],
  stores: ['data', 'engine', 'services'],
  components: ['assets', 'data', 'engine', 'services', 'stores', 'theme'],
  screens: [
    'assets',
    'components',
    'data',
    'engine',
    'navigation/useAppNavigation.ts',
    'services',
    'stores',
    'theme',
  ],
};

const zones = [
  ...Object.entries(LAYERS).map(([layer, allowed]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowed].map((place) => `./${place}`),
    message: `src/${layer} may import only: ${[layer, ...allowed].join(', ')}.`,
  })),
  {
    target: ['./src', './App.tsx', './index.ts'],
    from: ['./dev', './test', './scripts'],
    message: 'The release must work without this folder.',
  },
];

const ENGINE_INSIDES = {
  regex: '/engine/[^/]+/',
  message: 'Import it from engine or engine/NAME, and export it there if need be.',
};

const message = 'Hermes, the engine on phones, lacks this.';
const HERMES_GLOBALS = ['structuredClone', 'Iterator', 'FinalizationRegistry', 'WebAssembly'].map((name) => ({
  name,
  message,
}));
const HERMES_PROPERTIES = [
  ...[
    'toSorted',
    'isWellFormed',
    'toWellFormed',
    'intersection',
    'difference',
    'symmetricDifference',
    'isSubsetOf',
    'isSupersetOf',
    'isDisjointFrom',
  ].map((property) => ({ property, message })),
  { property: 'union', allowObjects: ['v'], message },
  ...[
    'Object.groupBy',
    'Map.groupBy',
    'Array.fromAsync',
    'Promise.try',
    'RegExp.escape',
    'Intl.Locale',
    'Intl.Segmenter',
    'Intl.RelativeTimeFormat',
    'Intl.DisplayNames',
    'Intl.DurationFormat',
  ]
    .map((name) => name.split('.'))
    .map(([object, property]) => ({ object, property, message })),
];
const ITERATOR_HELPERS = {
  selector:
    'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
  message,
};

const handedIn = 'The engine is handed its time and its randomness.';

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'dev/public', 'android', 'ios', 'test-results']),
  expo,
  {
    // Following imports into libraries finds nothing that TypeScript doesn't, and takes minutes.
    settings: { 'import/ignore': ['node_modules'] },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'App.tsx', 'index.ts'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'no-restricted-imports': ['error', { patterns: [ENGINE_INSIDES] }],
      'no-restricted-globals': ['error', ...HERMES_GLOBALS],
      'no-restricted-properties': ['error', ...HERMES_PROPERTIES],
      'no-restricted-syntax': ['error', ITERATOR_HELPERS],
    },
  },
  {
    files: ['src/{engine,data}/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ regex: '^@?(react|expo|zustand|node:)', message: 'The engine is plain TypeScript.' }],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...HERMES_GLOBALS,
        ...['Date', 'performance', 'setTimeout', 'setInterval', 'crypto'].map((name) => ({
          name,
          message: handedIn,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_PROPERTIES,
        { object: 'Math', property: 'random', message: handedIn },
      ],
    },
  },
]);
