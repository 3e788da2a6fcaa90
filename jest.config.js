const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@gluestack-',
  '@legendapp',
  '@expo/html-elements',
  '@exodus/bytes',
  '@notifee',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'gifted-charts-core',
  'immer',
  'lodash-es',
  'react-redux',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testEnvironment: '<rootDir>/test/environment.js',
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  roots: ['<rootDir>/src', '<rootDir>/test'],
  transform: { '^.+\\.(jsx|mjs)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  // The first whole-app test of a file includes transforming React Native on a cold cache.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '2GB',
};
