import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

/** They only catch a hang. A test of half a minute can take three times that on cores that others share. */
const TIMEOUTS = { testTimeout: 180_000, hookTimeout: 90_000, expect: { poll: { timeout: 15_000, interval: 10 } } };

/** It doesn't extend the root, since a project's own `maxWorkers` would win over the command line's. */
function project(name: string, include: string[], options = {}) {
  return { test: { name, include, ...TIMEOUTS, ...options } };
}

/** Loading the server takes seconds, so a worker keeps it from file to file. A test undoes what it fakes. */
const SHARED_MODULES = { isolate: false };
const IN_CHROMIUM = { globalSetup: 'e2e/browser/find-chromium.ts' };

// The phone app's own tests run under jest-expo.
export default defineConfig({
  test: {
    // Most files wait for half of their time, so even two cores have room for three.
    maxWorkers: Math.max(3, availableParallelism()),
    projects: [
      project('packages', ['packages/*/src/**/*.test.ts'], SHARED_MODULES),
      project('server', ['apps/server/src/**/*.test.ts'], SHARED_MODULES),
      project('simulation', ['simulation/*.test.ts'], SHARED_MODULES),
      project('system', ['e2e/system/*.test.ts'], SHARED_MODULES),
      project('browser', ['e2e/browser/*.test.ts'], IN_CHROMIUM),
      project('cluster', ['e2e/cluster/*.test.ts']),
      project('screens', ['e2e/screens/*.test.ts'], IN_CHROMIUM),
      project('release', ['e2e/release/*.test.ts']),
      project('newest-node', ['e2e/newest-node/*.test.ts']),
    ],
  },
});
