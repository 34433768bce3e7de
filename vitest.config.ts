import { defineConfig } from 'vitest/config';

function project(name: string, include: string[], options = {}) {
  return { extends: true as const, test: { name, include, ...options } };
}

// The phone app's own tests run under jest-expo.
export default defineConfig({
  test: {
    testTimeout: 90_000,
    hookTimeout: 90_000,
    expect: { poll: { timeout: 15_000, interval: 10 } },
    projects: [
      project('packages', ['packages/*/src/**/*.test.ts']),
      project('server', ['apps/server/src/**/*.test.ts']),
      project('simulation', ['simulation/*.test.ts']),
      project('system', ['e2e/system/*.test.ts']),
      project('browser', ['e2e/browser/*.test.ts'], { globalSetup: 'e2e/browser/find-chromium.ts' }),
      project('cluster', ['e2e/cluster/*.test.ts']),
      project('release', ['e2e/release/*.test.ts'], { globalSetup: 'e2e/browser/find-chromium.ts' }),
      project('newest-node', ['e2e/newest-node/*.test.ts']),
    ],
  },
});
