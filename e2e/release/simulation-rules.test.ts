import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { describe, expect, it } from 'vitest';
import { RULES } from '../../simulation/rules.mjs';

describe.concurrent('the fault simulation', { timeout: 600_000 }, () => {
  it.each(Object.entries(RULES))('fails without the rule %s', async (rule, { breaks }) => {
    const command = ['simulation/simulate.mjs', '--scenarios', '1000', '--without', rule];
    const failure = new RegExp(`seed: 1,[^]*Promise ${breaks}\\b`);
    const run = promisify(execFile)(process.execPath, command);
    await expect(run).rejects.toMatchObject({ stderr: expect.stringMatching(failure) });
  });
});
