import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const IMPORT_DIRECTION = 'Imports run one way: dev, test and bench → src and server → core.';

function forbidImports(files, expressions) {
  const patterns = expressions.map(regex => ({regex, message: IMPORT_DIRECTION}));
  return {files, rules: {'no-restricted-imports': ['error', {patterns}]}};
}

const TOOLING = '^(\\.\\.?/)+(dev|test|bench)/';
const SERVER = '^@foyer/server|^(\\.\\.?/)+server/';
const APP = '^(\\.\\./)+src/|^react';

export default defineConfig(
  globalIgnores(['android', 'ios', '.data', '**/dist', '**/build', 'test-results']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: {globals: globals.node},
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {files: ['**/*.js'], rules: {'@typescript-eslint/no-require-imports': 'off'}},
  {
    files: ['test/**'],
    languageOptions: {globals: globals.jest},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    files: ['{src,core,server,dev,bench}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
    },
  },
  {files: ['{src,core,server}/**'], rules: {'no-console': 'error'}},
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    plugins: {'react-hooks': reactHooks},
    rules: {'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error'},
  },
  forbidImports(['index.js', 'src/**'], [TOOLING, SERVER, '^node:']),
  forbidImports(['server/**'], [TOOLING, APP]),
  forbidImports(['core/**'], [TOOLING, SERVER, APP, '^node:']),
);
