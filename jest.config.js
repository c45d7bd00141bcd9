const {transform} = require('@react-native/jest-preset');

const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@notifee',
  'suncalc',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/dev/testing/jestSetup.ts'],
  testTimeout: 60_000,
  transform: {...transform, '\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
};
