import { sleep } from '@scent/core';
import { expect, it } from 'vitest';
import { FakeClock } from '../../../../packages/core/src/testing/fake-clock';
import { HeadStarts } from './head-starts';

it.each([
  ['until the answer has gone out', { machines: 200, answeredAt: 90 }, 90],
  ['not for as long as a machine is silent', { machines: 200, answeredAt: 1000 }, 200],
  ['a second at most', { machines: 5000, answeredAt: 3000 }, 1000],
  ['not for one machine', { machines: 1, answeredAt: 90 }, 0],
  ['not for another account', { machines: 200, answeredAt: 90, account: 'neighbour' }, 0],
])('keeps a poll back %s', async (_title, { machines, answeredAt, account = 'hotel' }, waitedMs) => {
  const clock = new FakeClock(0);
  const headStarts = new HeadStarts(clock);
  headStarts.give(account, { machines, answered: sleep(clock, answeredAt) });
  const endedAt = headStarts.waitOut('hotel').then(clock.now);
  await clock.advance(5000);
  expect(await endedAt).toBe(waitedMs);
});
