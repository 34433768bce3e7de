import { sleep } from '@scent/core';
import { expect, it } from 'vitest';
import { FakeClock } from '../../../../packages/core/src/testing/fake-clock';
import { HeadStarts } from './head-starts';

it.each([
  ['until just after the answer', { machines: 200, answeredAt: 90 }, 190],
  ['not for as long as a machine is silent', { machines: 40, answeredAt: 1000 }, 290],
  ['a second at most', { machines: 5000, answeredAt: 3000 }, 1000],
  ['not for another phone\'s tap', { machines: 200, answeredAt: 90, token: 'other' }, 0],
])('keeps a poll back %s', async (_title, { machines, answeredAt, token = 'own' }, waitedMs) => {
  const clock = new FakeClock(0);
  const headStarts = new HeadStarts(clock);
  headStarts.give(token, { machines, answered: sleep(clock, answeredAt) });
  const endedAt = headStarts.waitOut('own').then(clock.now);
  await clock.advance(5000);
  expect(await endedAt).toBe(waitedMs);
});
