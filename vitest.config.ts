import { defineConfig } from 'vitest/config';

// The phone app's own tests run under jest-expo, and the browser's under Playwright.
export default defineConfig({
  test: {
    include: ['{apps/server,packages/*}/src/**/*.test.ts', 'simulation/*.test.ts', 'e2e/processes/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000, interval: 10 } },
  },
});
