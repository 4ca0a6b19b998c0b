import js from '@eslint/js';
import globals from 'globals';

export default [
  { ignores: ['backend/web'] },
  js.configs.recommended,
  { rules: { 'no-unused-vars': ['error', { argsIgnorePattern: '^_' }] } },
  { ignores: ['domain/**'], languageOptions: { globals: globals.node } },
  { files: ['**/*.test.js', 'backend/testing/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['node:*', '**/backend/**', '**/mobile/**'] }],
    },
  },
];
