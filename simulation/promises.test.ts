import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { describe, expect, it } from 'vitest';
import { RULES } from './rules.mjs';
import { simulate } from './scenario';

describe('the fault simulation', { timeout: 300_000 }, () => {
  it('finds all thirteen promises kept', async () => {
    const totals = await simulate({ seed: 2027, numRuns: 400 });
    expect(Math.min(...Object.values(totals)), 'the scenarios reach every kind of ending').toBeGreaterThan(50);
  });

  it.each(Object.entries(RULES))('fails without the rule %s', async (rule, { breaks }) => {
    const run = promisify(execFile)(process.execPath, ['simulation/simulate.mjs', '--scenarios', '1000', '--without', rule]);
    await expect(run).rejects.toMatchObject({ stderr: expect.stringMatching(new RegExp(`seed: 1,[^]*Promise ${breaks}\\b`)) });
  });
});
