module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/src/**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  resolver: 'react-native-worklets/jest/resolver',
  testTimeout: 60_000,
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // The build that jest-expo picks returns no `data`.
    '^axios$': require.resolve('axios'),
  },
  transformIgnorePatterns: ['node_modules/(?!(jest-)?react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|@gorhom|@noble|@scure|any-ascii|uniwind)'],
};
