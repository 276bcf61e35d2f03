const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');

/** Each entry may import only the entries that follow it. */
const LAYERS = [
  ['screens'],
  ['components'],
  ['redux', 'design-system'],
  ['services'],
  ['report', 'evidence', 'database'],
  ['domain', 'platform'],
];

/** The layers that run unchanged on Node. */
const SERVICE_FILES = ['src/{services,report,evidence,database,domain}/**/*.ts'];

const toSourcePaths = (names) => names.map((name) => `./src/${name}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toSourcePaths(layer),
  from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
}));

module.exports = [
  { ignores: ['android/', 'ios/', 'build/', 'coverage/', '**/.expo/', 'playwright-report/'] },
  // The project has no Flow code, and the Flow plugin does not run on ESLint 9.
  ...reactNativeConfig.filter((config) => !config.plugins?.['ft-flow']),
  {
    plugins: { import: importPlugin },
    settings: { 'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } } },
    rules: {
      curly: ['error', 'all'],
      'no-nested-ternary': 'error',
      'no-void': ['error', { allowAsStatement: true }],
      'react-native/no-inline-styles': 'error',
      'import/no-duplicates': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          named: true,
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src', './index.js'], from: ['./dev', './test', './e2e', './scripts'] },
            {
              target: toSourcePaths([...LAYERS.flat(), 'navigation', 'App.tsx']),
              from: './src/native',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-import-type-side-effects': 'error',
    },
  },
  {
    files: ['src/**'],
    rules: { 'no-console': 'error' },
  },
  {
    files: ['src/screens/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '/(components/(ui|layout|export)|design-system)/',
              message: 'Import from the index of this directory.',
            },
          ],
        },
      ],
    },
  },
  {
    files: SERVICE_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(@?react|expo)' }] }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  {
    files: ['test/**'],
    rules: {
      'jest/consistent-test-it': ['error', { fn: 'test', withinDescribe: 'test' }],
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'fc.assert'] }],
      'jest/no-conditional-expect': 'error',
    },
  },
];
