import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { expect, it } from 'vitest';
import { hashPassword, matchesHash } from './password-hash';

it('leaves threads for packing answers while many passwords wait, and goes on after a failure', async () => {
  let done = 0;
  const failed = matchesHash('not a hash', 'password').catch(() => 'failed');
  const hashes = Array.from({ length: 24 }, () => hashPassword('password').finally(() => done++));
  await failed;
  await promisify(gzip)('an answer');
  expect(done).toBeLessThan(12);
  expect(await matchesHash((await Promise.all(hashes))[23], 'password')).toBe(true);
});
