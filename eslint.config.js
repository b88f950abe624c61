import js from '@eslint/js';
import reactNative from '@react-native/eslint-config/flat';
import globals from 'globals';

// Imports point rightwards: a layer may use its own row and the rows below it.
const APP_LAYERS = [
  ['navigation'],
  ['screen'],
  ['components', 'hook'],
  ['store', 'services'],
  ['device'],
  ['utils', 'assets'],
];
const TESTS = ['**/*.test.js', '**/testing/**'];

const forbidImports = (files, regex, message, ignores = []) => ({
  files,
  ignores: [...TESTS, ...ignores],
  rules: {'no-restricted-imports': ['error', {patterns: [{regex, message}]}]},
});

const appLayerRules = APP_LAYERS.map((layer, row) => {
  const above = ['server', ...APP_LAYERS.slice(0, row).flat()];
  return forbidImports(
    layer.map((folder) => `app/src/${folder}/**`),
    `^(\\.\\./)+(${above.join('|')})(/|$)`,
    'Imports point from screens down to utilities, never up.',
  );
});

export default [
  {ignores: ['app/dist', 'app/build', 'app/android', 'app/ios', 'data']},
  js.configs.recommended,
  ...reactNative.map((config) => ({...config, files: ['app/**/*.{js,mjs}']})),
  {languageOptions: {globals: globals.node}},
  {
    files: ['app/**', 'e2e/**', 'bench/**', '**/*.browser.js'],
    languageOptions: {globals: globals.browser},
  },
  {files: ['app/**'], languageOptions: {globals: globals.jest}},
  {
    rules: {
      curly: 'off',
      eqeqeq: ['error', 'always', {null: 'ignore'}],
      'no-unused-vars': [
        'error',
        {ignoreRestSiblings: true, argsIgnorePattern: '^_'},
      ],
      'prefer-const': 'error',
    },
  },
  forbidImports(
    ['domain/**'],
    '^node:|^(\\.\\./)+(app|server)/',
    'The domain is pure, and depends on neither side.',
  ),
  forbidImports(
    ['server/**'],
    '^(\\.\\./)+(app|stand-in|testing)/',
    'The real server does not load the app, the stand-in or test support.',
    ['server/stand-in/**'],
  ),
  ...appLayerRules,
];
