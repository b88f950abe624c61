import js from '@eslint/js';
import reactNative from '@react-native/eslint-config/flat';
import checkFile from 'eslint-plugin-check-file';
import globals from 'globals';

// Imports point downwards: a layer may use its own row and the rows below it.
const APP_LAYERS = [
  ['navigation'],
  ['screen'],
  ['components', 'hook'],
  ['store', 'services'],
  ['device'],
  ['utils', 'assets'],
];
const BASE_LAYERS = [
  ['http'],
  ['requests'],
  ['audit', 'live', 'print', 'storage', 'sync', 'tokens'],
  ['db'],
  ['core'],
];
const TESTS = ['**/*.{test,stress}.js', '**/testing/**'];

const upTo = (folders, message) => ({
  regex: `^(\\.\\./)+(${folders.join('|')})(/|$)`,
  message,
});

const OTHERS_PARTIALS = {
  regex: '[^./]/_Partials/',
  message: "Another screen's _Partials are private. Move a shared part out.",
};
const BEYOND_THE_SERVER = upTo(
  ['app', 'stand-in', 'testing'],
  'The real server does not load the app, the stand-in or test support.',
);
const ABOVE_THE_BASE = upTo(
  ['features', 'cli', 'client'],
  'The base knows no feature.',
);

const forbidImports = (files, patterns, ignores = []) => ({
  files,
  ignores: [...TESTS, ...ignores],
  rules: {'no-restricted-imports': ['error', {patterns}]},
});

const inLayers = (root, layers, alsoForbidden) =>
  layers.map((layer, row) =>
    forbidImports(
      layer.map((folder) => `${root}/${folder}/**`),
      [
        upTo(
          ['server', ...layers.slice(0, row).flat()],
          'Imports point down the layers, never up.',
        ),
        ...alsoForbidden,
      ],
    ),
  );

const namedLike = (files, pattern) => ({
  files,
  plugins: {'check-file': checkFile},
  rules: {
    'check-file/filename-naming-convention': [
      'error',
      {'**/*.{js,mjs}': pattern},
      {ignoreMiddleExtensions: true},
    ],
  },
});

const NO_DEVICE_DATES = {
  files: ['app/src/**', 'domain/**'],
  ignores: [...TESTS, 'app/src/store/status.js'],
  rules: {
    'no-restricted-syntax': [
      'error',
      {
        selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
        message: "The device's clock may be wrong. Use useNow or utils/clock.",
      },
    ],
  },
};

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
    [
      {
        regex: '^node:|^(\\.\\./)+(app|server)/',
        message: 'The domain is pure, and depends on neither side.',
      },
    ],
  ),
  forbidImports(['server/**'], [BEYOND_THE_SERVER], ['server/stand-in/**']),
  ...inLayers('server/base', BASE_LAYERS, [BEYOND_THE_SERVER, ABOVE_THE_BASE]),
  ...inLayers('app/src', APP_LAYERS, [OTHERS_PARTIALS]),
  // Migrations begin with their number.
  namedLike(
    ['{bench,domain,e2e,scripts,server}/**/*.js'],
    '+([a-z0-9])*(-+([a-z0-9]))',
  ),
  {
    ...namedLike(['app/**/*.{js,mjs}'], '+([a-zA-Z0-9])'),
    ignores: ['app/react-native.config.js'],
  },
  NO_DEVICE_DATES,
];
