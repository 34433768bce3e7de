/** Packages that ship code which Node can't run as it is. */
const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@gorhom',
  '@noble',
  '@scure',
  'any-ascii',
  'uniwind',
];

module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/src/**/*.test.ts?(x)'],
  // These need a server: see jest.phones.config.js.
  testPathIgnorePatterns: ['/testing/whole-app/'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  resolver: 'react-native-worklets/jest/resolver',
  testTimeout: 60_000,
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // As Metro does. In its compiled build, worklets capture all of react-native.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    // The build that jest-expo picks returns no `data`.
    '^axios$': require.resolve('axios'),
  },
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED.join('|')})`],
};
