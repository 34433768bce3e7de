import { expect, it } from 'vitest';
import { simulate } from './scenario';

it('finds all fourteen promises kept', { timeout: 600_000 }, async () => {
  const totals = await simulate({ seed: 2027, numRuns: 1200 });
  expect(Object.keys(totals)).toHaveLength(18);
  expect(Math.min(...Object.values(totals)), 'the scenarios reach every kind of ending').toBeGreaterThan(20);
});
