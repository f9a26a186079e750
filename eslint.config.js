const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const layerBoundaries = require('./eslint/layerBoundaries');
const restrictions = require('./eslint/restrictions');

const TYPESCRIPT_FILES = ['**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.{test,perf-test}.{ts,tsx}', 'test/**', 'e2e/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'output/', '**/expo-env.d.ts']),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: { 'no-restricted-imports': ['error', ...restrictions.restrictedIndexImports] },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: TYPESCRIPT_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // The compiler checks the same, and these rules parse every imported package to do so.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: TYPESCRIPT_FILES,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { ...layerBoundaries, basePath: __dirname }],
      'no-restricted-globals': ['error', ...restrictions.restrictedGlobals],
      'no-restricted-properties': ['error', ...restrictions.restrictedProperties],
      'no-restricted-imports': [
        'error',
        ...restrictions.restrictedImports,
        ...restrictions.restrictedIndexImports,
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/{theme,illustrations,exports}/**'],
    rules: { 'no-restricted-syntax': ['error', ...restrictions.restrictedStyleSyntax] },
  },
]);
