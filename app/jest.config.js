const {readdirSync, readFileSync} = require('node:fs');
const {join} = require('node:path');

// These packages ship ES modules or JSX, which Jest cannot load as they are.
const UNCOMPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@rneui',
  '@notifee',
  '@gorhom',
  '@noble',
  '@reduxjs',
  '@expo',
  'immer',
  'p-limit',
  'react-redux',
  'standard-navigation',
  'uuid',
  'yocto-queue',
];

const runningAs = (platform) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
  roots: ['<rootDir>/src'],
  resolver: 'react-native-reanimated/jest/resolver',
  moduleNameMapper: {'^#domain/(.*)$': '<rootDir>/../domain/$1'},
  testEnvironment: '<rootDir>/testing/environment.js',
  transform: {
    // The chat's animations need Babel's plugin for worklets.
    '/node_modules/(?!react-native-gifted-chat).+\\.(js|ts|tsx)$':
      '<rootDir>/testing/transformPackage.js',
  },
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED.join('|')})`],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/testing/nativeModules.js',
    '<rootDir>/testing/hermes.js',
    '<rootDir>/testing/thrift.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/testing/patience.js'],
});

// Every test runs as iOS. Only one that meets something which differs runs again as Android.
const SOURCE = join(__dirname, 'src');
const PLATFORM_FOLDERS = /^(components|device|navigation)/;
const PLATFORM_PARTS = /Platform|BackHandler|notifee|fakes\//;

const platformTests = readdirSync(SOURCE, {recursive: true})
  .filter((path) => path.endsWith('.test.js'))
  .filter(
    (path) =>
      PLATFORM_FOLDERS.test(path) ||
      PLATFORM_PARTS.test(readFileSync(join(SOURCE, path), 'utf8')),
  )
  .map((path) => `<rootDir>/src/${path}`);

const projectFiles = {
  displayName: 'files',
  roots: ['<rootDir>/testing/projects'],
};

module.exports = {
  // A test spends part of its time waiting for its server, so no core is held back.
  maxWorkers: '100%',
  testSequencer: '<rootDir>/testing/slowFirst.js',
  projects: [
    runningAs('ios'),
    {...runningAs('android'), testMatch: platformTests},
    projectFiles,
  ],
};
