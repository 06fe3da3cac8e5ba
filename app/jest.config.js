const untranspiledPackages = [
  '@?react-native[^/]*',
  '@notifee',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@sentry/react-native',
  'immer',
  'react-redux',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.{ts,tsx}'],
  // The first test of a cold run also pays for compiling React Native.
  testTimeout: 180_000,
  globalSetup: './jest.standIn.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '../node_modules/@react-native-documents/picker/jest/build/jest/setup.js',
    './jest.setup.js',
    './src/i18n/index.ts',
  ],
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
  ],
};
