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
  'react-redux',
  'standard-navigation',
  'uuid',
];

const runningAs = (platform) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
  roots: ['<rootDir>/src'],
  resolver: 'react-native-reanimated/jest/resolver',
  moduleNameMapper: {'^#domain/(.*)$': '<rootDir>/../domain/$1'},
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED.join('|')})`],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/testing/nativeModules.js',
    '<rootDir>/testing/hermes.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/testing/patience.js'],
});

const projectFiles = {
  displayName: 'files',
  roots: ['<rootDir>/testing/projects'],
};

module.exports = {
  projects: [runningAs('ios'), runningAs('android'), projectFiles],
};
