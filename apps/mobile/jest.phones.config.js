const base = require('./jest.config');

// The whole app as each phone would load it. e2e/screens/whole-app.test.ts runs this, with a server.
const { testTimeout, testPathIgnorePatterns, ...shared } = base;

module.exports = {
  testTimeout: 3 * testTimeout,
  projects: ['ios', 'android'].map(platform => ({
    ...shared,
    preset: `jest-expo/${platform}`,
    displayName: platform,
    rootDir: __dirname,
    testMatch: ['<rootDir>/src/testing/whole-app/*.test.tsx'],
    setupFilesAfterEnv: [...shared.setupFilesAfterEnv, '<rootDir>/src/testing/whole-app/native-modules.ts'],
  })),
};
