import js from '@eslint/js';
import globals from 'globals';

const NON_PRODUCTION_IMPORTS = {
  regex: '^\\.\\./(.+/)?(dev|test|bench|eval)/',
  message: 'Production code must not import development code. Pass the dependency in from an entry point.',
};

// prettier-ignore
const METHODS_MISSING_FROM_NODE_20 = [
  'difference', 'intersection', 'symmetricDifference', 'isSubsetOf', 'isSupersetOf', 'isDisjointFrom', 'groupBy', 'fromAsync',
  'withResolvers', 'toArray',
];

export default [
  js.configs.recommended,
  {
    languageOptions: { globals: globals.nodeBuiltin },
    rules: { eqeqeq: 'error', 'no-var': 'error', 'object-shorthand': 'error', 'prefer-const': 'error' },
  },
  {
    files: ['src/**/*.js'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [NON_PRODUCTION_IMPORTS] }],
      'no-restricted-properties': [
        'error',
        { property: 'union', allowObjects: ['z'], message: 'Node 20 lacks it.' },
        ...METHODS_MISSING_FROM_NODE_20.map((property) => ({ property, message: 'Node 20 lacks it.' })),
      ],
    },
  },
  { ignores: ['eval/score-*.mjs'] },
];
