import { expect, it } from 'vitest';
import { inSlices, JobQueue } from './job-queue';

const machines = count => Array.from({ length: count }, (_, index) => `machine ${index}`);
const sizesOf = jobs => jobs.map(({ lane, ids }) => `${lane.account} ${ids.length}`);

function queueWith(account, count) {
  const queue = new JobQueue();
  inSlices(machines(count)).forEach(ids => queue.add({ ids, lane: { account } }));
  return queue;
}

it('takes a lone account\'s group of 1,000 in one transaction', () => {
  const queue = queueWith('hotel', 1000);
  expect([queue.take().length, queue.isEmpty]).toEqual([4, true]);
});

it('lets a neighbour in after one slice of a long backlog', () => {
  const queue = queueWith('greedy', 16_000);
  queue.add({ ids: machines(1), lane: { account: 'neighbour' } });
  expect(sizesOf(queue.take())).toEqual(['greedy 250']);
  expect(sizesOf(queue.take())).toEqual(['neighbour 1', 'greedy 250']);
});

it('does not keep an account\'s reports behind its own commands', () => {
  const queue = queueWith('greedy', 16_000);
  queue.add({ ids: machines(1), lane: { account: 'greedy', fromMachines: true } });
  expect(sizesOf(queue.take())).toContain('greedy 1');
});

it('takes as many reports as commands, so that repeats never crowd out the answers that would end them', () => {
  const queue = queueWith('upkeep', 5000);
  machines(5000).forEach(id => queue.add({ ids: [id], lane: { account: 'hotel', fromMachines: true } }));
  const taken = [...queue.take(), ...queue.take()];
  expect(taken.filter(({ lane }) => lane.fromMachines)).toHaveLength(250);
});
