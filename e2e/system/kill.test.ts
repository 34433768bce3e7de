import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { isSettled } from '@scent/core';
import Sqlite from 'better-sqlite3';
import { expect, it } from 'vitest';
import { signUp } from '../../apps/server/src/testing/http-client';
import { pairedMachine } from '../../apps/server/src/testing/machines';
import { freshSettings, running } from './command-line';

const ROUNDS = 50;
const SLOW = { timeout: 600_000 };

it('loses nothing that it answered for, and leaves nothing open, when killed mid-batch', SLOW, async () => {
  const settings = await freshSettings();
  let server = await running(['serve'], settings);
  const owner = await signUp(server.url);
  const machines = await Promise.all(Array.from({ length: 30 }, () => pairedMachine(owner)));
  // Answers spread over time, so that each kill finds some commands settled and some open.
  machines.forEach((machine, index) => machine.conditions.delayMs = index * 2);
  const answered = new Map();
  const listed = async () => (await owner.get('/machines')).body.machines;

  async function keepSwitching(round) {
    for (let batch = 0; ; batch++) {
      const setting = { type: 'intensity', payload: { intensity: ((round + batch) % 10) + 1 } };
      const commands = machines.map(({ id }) => ({ id: randomUUID(), machineId: id, ...setting }));
      for (const _repeat of [1, 2, 3]) {
        const { body } = await owner.post('/commands', { commands });
        body.commands.forEach(command => answered.set(command.id, command));
        await sleep(8);
      }
    }
  }

  function readCommands() {
    const file = new Sqlite(join(settings.DATA_DIR, 'scent.db'), { readonly: true });
    const rows = file.prepare('select id, state from commands').all();
    file.close();
    return rows;
  }

  let roundsCutMidBatch = 0;
  for (let round = 0; round < ROUNDS; round++) {
    await expect.poll(async () => (await listed()).every(({ connected }) => connected)).toBe(true);
    const answeredBefore = answered.size;
    const switching = keepSwitching(round).catch(() => {});
    await expect.poll(() => answered.size).toBeGreaterThan(answeredBefore);
    await sleep(20 + ((round * 37) % 90));
    await server.stop('SIGKILL');
    await switching;
    roundsCutMidBatch += Number(readCommands().some(row => !isSettled(row)));
    server = await running(['serve'], settings);
  }

  await expect.poll(() => readCommands().filter(row => !isSettled(row)), { interval: 200 }).toEqual([]);
  const stored = new Map(readCommands().map(({ id, state }) => [id, state]));
  const isLost = command => (isSettled(command) ? stored.get(command.id) !== command.state : !stored.has(command.id));
  expect([...answered.values()].filter(isLost)).toEqual([]);
  expect([...answered.values()].filter(({ state }) => state === 'acked').length).toBeGreaterThan(ROUNDS);
  expect(roundsCutMidBatch).toBeGreaterThan(ROUNDS / 2);
  await expect.poll(async () => Object.fromEntries((await listed()).map(({ id, intensity }) => [id, intensity])))
    .toEqual(Object.fromEntries(machines.map(({ id, flash }) => [id, flash.intensity])));
});
