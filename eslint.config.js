const { defineConfig } = require('eslint/config');

// Top to bottom. A folder imports only from the rows below its own.
const LAYERS = [
  ['screens', 'navigation'],
  ['components'],
  ['hooks'],
  ['state', 'theme'],
  ['actions'],
  ['db', 'kv', 'device'],
  ['core'],
];

const inSrc = (folders) => folders.map((folder) => `./src/${folder}`);

const noImportFromAbove = LAYERS.slice(1).map((folders, index) => ({
  target: inSrc(folders),
  from: inSrc(LAYERS.slice(0, index + 1).flat()),
}));

const wholePackages = ['date-fns', 'drizzle-orm', '@expo/vector-icons'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import by subpath: the root pulls the whole package into the app.',
}));

const missingFromHermes = [
  { property: 'toSorted' },
  ...['Locale', 'PluralRules', 'RelativeTimeFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
];

const forbidImports = (...patterns) => ({
  'no-restricted-imports': ['error', { paths: wholePackages, patterns }],
});

module.exports = defineConfig([
  require('eslint-config-expo/flat'),
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/'] },
  {
    rules: {
      'import/no-empty-named-blocks': 'error',
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**', '**/*.test.*'],
    rules: {
      // tsc checks this, and the rule misses re-exported enums.
      'import/namespace': 'off',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      ...forbidImports(),
      'no-restricted-properties': ['error', ...missingFromHermes],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...noImportFromAbove,
            { target: inSrc(['screens', 'components']), from: inSrc(['db', 'kv', 'actions']) },
            {
              target: ['./index.ts', './App.tsx', './src'],
              from: ['./dev', './test', './scripts'],
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/{core,db,kv,actions}/**/*.ts'],
    ignores: ['**/*.test.*'],
    rules: forbidImports({
      regex: '^@?(react|expo|zustand)',
      message: 'This layer also runs with no React tree and no phone.',
    }),
  },
  {
    files: ['src/{screens,navigation,components,hooks,state}/**/*.{ts,tsx}'],
    rules: forbidImports({
      regex: '^(drizzle-orm|@react-native-async-storage|expo-(?!linear-gradient|status-bar|font))',
      message: 'Storage and phone capabilities come through the services.',
    }),
  },
  {
    files: ['**/*.test.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "ExpressionStatement > CallExpression[callee.property.name='assert']",
          message:
            'fc.assert is asynchronous: return or await it, or the test ends before it does.',
        },
      ],
    },
  },
  {
    // Screens, lazy components and the file parsers load on first use, through require.
    files: ['src/**/*.tsx', 'src/core/files/libraries.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
