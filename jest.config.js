module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/app'],
  resolver: 'react-native-reanimated/jest/resolver',
  globalSetup: './test/app/support/compileStyles.js',
  setupFilesAfterEnv: ['./test/app/support/setup.js'],
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|nativewind|standard-navigation|@reduxjs|react-redux|immer))',
  ],
  maxWorkers: 2,
  testTimeout: 120_000,
};
