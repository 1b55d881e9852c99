module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/app'],
  resolver: 'react-native-reanimated/jest/resolver',
  globalSetup: './test/app/support/compileStyles.js',
  setupFilesAfterEnv: ['./test/app/support/setup.js'],
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|nativewind|standard-navigation|@reduxjs|react-redux|immer))',
  ],
  // On a cold cache, a second worker only repeats the first one's transforms.
  maxWorkers: 1,
  testTimeout: 120_000,
};
