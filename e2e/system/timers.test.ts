import { randomUUID } from 'node:crypto';
import { SECOND } from '@scent/core';
import { expect, it } from 'vitest';
import { signUp, WAIT } from '../../apps/server/src/testing/http-client';
import { pairedMachine } from '../../apps/server/src/testing/machines';
import { freshSettings, running } from './command-line';

it('starts and ends timers with the server killed, and the server learns of it afterwards', async () => {
  const settings = await freshSettings();
  const server = await running(['serve'], settings);
  const owner = await signUp(server.url);
  const machines = await Promise.all([1, 2, 3].map(() => pairedMachine(owner, { power: 'on' })));
  const [paused, boosted, switched] = machines;
  const start = Date.now() + 8 * SECOND;
  const end = start + 4 * SECOND;
  const timers = [
    { kind: 'pause', fromUtcMs: start, untilUtcMs: end },
    { kind: 'boost', untilUtcMs: end, intensity: 9 },
    { kind: 'off', atUtcMs: end },
  ];
  const commands = timers.map((timer, index) => (
    { id: randomUUID(), machineId: machines[index].id, type: 'timer', payload: { timer } }
  ));
  const { body } = await owner.post('/commands', { commands }, WAIT);
  expect(body.commands.map(({ state }) => state)).toEqual(['acked', 'acked', 'acked']);

  await server.stop('SIGKILL');
  const pumps = () => machines.map(({ connected, diffuser: { status: { activity, level } } }) => (
    { connected, level: activity === 'idle' ? 0 : level }
  ));
  const cutOffAt = levels => levels.map(level => ({ connected: false, level }));
  await expect.poll(pumps).toEqual(cutOffAt([5, 9, 5]));
  await expect.poll(pumps).toEqual(cutOffAt([0, 9, 5]));
  expect(paused.diffuser.status.utcMs).toBeGreaterThanOrEqual(start);
  await expect.poll(pumps).toEqual(cutOffAt([5, 5, 0]));
  expect(switched.diffuser.status.utcMs).toBeGreaterThanOrEqual(end);
  expect(boosted.flash.workSec[8]).toBeGreaterThan(0);

  await running(['serve'], settings);
  const viewOf = async ({ id }) => (await owner.get('/machines')).body.machines.find(each => each.id === id);
  await expect.poll(() => Promise.all(machines.map(viewOf))).toMatchObject([
    { power: 'on', timer: null, missed: [] },
    { power: 'on', timer: null, intensity: 5, missed: [] },
    { power: 'off', timer: null, missed: [] },
  ]);
});
