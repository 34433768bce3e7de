import { expect, it } from 'vitest';
import { FakeClock } from '../../../../packages/core/src/testing/fake-clock';
import { Pacer } from './pacer';

/** How long 20 reads of 50 ms take, all asked for at once. */
async function timeOfBacklog({ withNeighbour }) {
  const clock = new FakeClock(0);
  const pacer = new Pacer({ ...clock, monotonic: clock.now, soon: run => clock.after(0, run) });
  if (withNeighbour)
    pacer.noteRequest('neighbour');
  pacer.noteRequest('greedy');
  const read = async () => {
    clock.skip(50);
    return clock.now();
  };
  const reads = Array.from({ length: 20 }, () => pacer.run('greedy', read));
  await clock.advance(10_000);
  return reads.at(-1);
}

it('never slows an account that has the server to itself', async () => {
  expect(await timeOfBacklog({ withNeighbour: false })).toBe(1000);
});

it('leaves most of the time to a neighbour once the first burst is spent', async () => {
  expect(await timeOfBacklog({ withNeighbour: true })).toBeGreaterThan(2000);
});
