const MISSING_ON_PHONE = 'Hermes or React Native does not implement this.';

module.exports = {
  root: true,
  extends: ['@react-native', 'prettier'],
  env: { es2022: true },
  parserOptions: { requireConfigFile: false },
  globals: { AbortController: 'readonly', Headers: 'readonly' },
  ignorePatterns: ['output', 'server/data', 'src/api/schema.d.ts'],
  rules: {
    curly: 'error',
    'no-undef': 'error',
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    { files: ['*.jsx', '*.mjs'], parser: '@babel/eslint-parser' },
    {
      files: ['src/**', 'App.jsx', 'index.js'],
      rules: {
        'no-restricted-globals': [
          'error',
          { name: 'structuredClone', message: MISSING_ON_PHONE },
          { name: 'crypto', message: MISSING_ON_PHONE },
          { name: 'URL', message: "React Native's URL class alters paths." },
        ],
        'no-restricted-properties': [
          'error',
          ...[
            { property: 'toSorted' },
            { object: 'response', property: 'body' },
            { object: 'AbortSignal', property: 'timeout' },
            { object: 'AbortSignal', property: 'any' },
            { object: 'Intl', property: 'RelativeTimeFormat' },
            { object: 'Intl', property: 'PluralRules' },
          ].map(rule => ({ ...rule, message: MISSING_ON_PHONE })),
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector:
              'JSXText:first-child[value=/^\\s+$/] + JSXExpressionContainer > Literal[value=" "]',
            message: 'A phone cannot draw a string outside <Text>.',
          },
        ],
        'no-restricted-imports': [
          'error',
          {
            paths: ['lucide-react-native', 'date-fns'].map(name => ({
              name,
              message: 'Import the single module; the root bloats the bundle.',
            })),
            patterns: ['**/dev/**'],
          },
        ],
      },
    },
    { files: ['__tests__/**'], env: { jest: true, node: true } },
    {
      files: ['e2e/**', 'scripts/**', 'benchmark/**', 'dev/**', '*.mjs'],
      env: { node: true, browser: true },
    },
    { files: ['server/**'], env: { browser: true } },
  ],
};
