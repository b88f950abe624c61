// Compiles packages for Jest. Babel, which compiles our own code as it does for the phone,
// would spend most of a first run on their two thousand files.
const {transformSync, version} = require('@swc/core');
const {createHash} = require('node:crypto');
const {readFileSync} = require('node:fs');

const RECIPE = version + readFileSync(__filename, 'utf8');

function parserFor(path) {
  return /\.tsx?$/.test(path)
    ? {syntax: 'typescript', tsx: path.endsWith('x')}
    : {syntax: 'flow', all: true, jsx: true, enums: true, components: true};
}

module.exports = {
  getCacheKey: (source, path) =>
    createHash('sha1').update(RECIPE).update(path).update(source).digest('hex'),
  process: (source, path) =>
    transformSync(source, {
      filename: path,
      swcrc: false,
      isModule: 'unknown',
      // Some packages read a constant before its line, which the phone's compiler lets pass.
      env: {targets: {node: '20'}, include: ['transform-block-scoping']},
      jsc: {
        parser: parserFor(path),
        transform: {
          useDefineForClassFields: false,
          react: {runtime: 'automatic'},
          hidden: {jest: true},
        },
      },
      // As with Metro's inline requires, a module runs when it is first used.
      module: {type: 'commonjs', lazy: {patterns: ['.']}, strictMode: false},
    }),
};
