import js from '@eslint/js';
import globals from 'globals';

const NON_PRODUCTION_IMPORTS = {
  regex: '^\\.\\./(.+/)?(dev|test|bench|eval)/',
  message: 'Production code must not import development code. Pass the dependency in from an entry point.',
};

export default [
  js.configs.recommended,
  {
    languageOptions: { globals: globals.nodeBuiltin },
    rules: { eqeqeq: 'error', 'no-var': 'error', 'object-shorthand': 'error', 'prefer-const': 'error' },
  },
  {
    files: ['src/**/*.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: [NON_PRODUCTION_IMPORTS] }] },
  },
  { ignores: ['eval/score-*.mjs'] },
];
