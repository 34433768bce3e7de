import { renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY, HOUR, SECOND } from '@scent/core';
import { expect, it } from 'vitest';
import { heldAfter, power, signUp } from '../../apps/server/src/testing/http-client';
import { handMadeMachine } from '../../apps/server/src/testing/machines';
import { scratchFolder } from '../../apps/server/src/testing/scratch';
import { freshSettings, running } from './command-line';
import { ownerWithMachine } from './one-machine';

async function serverWithClock(startsOffByMs = 0) {
  const file = join(scratchFolder(), 'offset');
  function setOffBy(ms) {
    writeFileSync(`${file}.new`, String(ms));
    renameSync(`${file}.new`, file);
  }
  const preload = new URL('wall-clock.mjs', import.meta.url);
  const env = { ...await freshSettings(), WALL_CLOCK_FILE: file, NODE_OPTIONS: `--import ${preload}` };
  setOffBy(startsOffByMs);
  let server = await running(['serve'], env);

  async function restartOffBy(ms) {
    await server.stop('SIGKILL');
    setOffBy(ms);
    server = await running(['serve'], env);
  }
  return { url: server.url, setOffBy, restartOffBy };
}

it('keeps switching after a step forward, and raises no alert', async () => {
  const { url, setOffBy } = await serverWithClock();
  const { owner, tap, view } = await ownerWithMachine(url);
  setOffBy(HOUR);
  expect(await tap('on')).toBe('acked');
  expect(await view()).toMatchObject({ connected: true, online: true });
  expect((await owner.get('/alerts')).body.alerts).toEqual([]);
});

it('ends an open command on time after a step back, and never carries it out late', async () => {
  const { url, setOffBy } = await serverWithClock();
  const { owner, machine } = await ownerWithMachine(url);
  machine.conditions.withholdAcks = true;
  const command = power('on', { expiresAt: new Date(Date.now() + 2.5 * SECOND).toISOString() });
  await owner.post(`${machine.path}/commands`, command);
  setOffBy(-30 * SECOND);

  await sleep(2.7 * SECOND);
  machine.conditions.withholdAcks = false;
  await sleep(2.2 * SECOND);
  expect(machine.flash.power).toBe('off');
  expect((await owner.get(`/commands/${command.id}`)).body.command).toMatchObject({ reason: 'timeout' });
});

it('drops an open command when it restarts with another clock', async () => {
  const { url, restartOffBy } = await serverWithClock();
  const { owner, machine } = await ownerWithMachine(url);
  machine.conditions.withholdAcks = true;
  const command = power('on');
  await owner.post(`${machine.path}/commands`, command);
  await restartOffBy(-30 * SECOND);
  expect((await owner.get(`/commands/${command.id}`)).body.command).toMatchObject({ reason: 'timeout' });
});

it('tells machines the time, and answers held polls, as soon as it is put right', async () => {
  const { url, setOffBy } = await serverWithClock(HOUR);
  const owner = await signUp(url);
  const machine = await handMadeMachine(owner);
  const lastTold = () => machine.commands.findLast(({ type }) => type === 'time');
  const toldErrorMs = () => Math.abs(lastTold()?.payload.utcMs - Date.now());
  await expect.poll(toldErrorMs).toBeGreaterThan(HOUR / 2);
  await machine.report({ ack: { id: lastTold().id, ok: true } });
  await sleep(200);
  const poll = owner.get('/machines', heldAfter(await owner.get('/machines'), 25));
  await sleep(200);

  setOffBy(0);
  await expect.poll(toldErrorMs, { timeout: 5 * SECOND }).toBeLessThan(5 * SECOND);
  expect(await Promise.race([poll, sleep(5 * SECOND, 'still held')])).toMatchObject({ status: 304 });
});

it.each([
  ['a day behind', () => -DAY],
  ['in 1970', () => -Date.now()],
])('loses nothing by booting %s', async (_, offBy) => {
  const { url, setOffBy, restartOffBy } = await serverWithClock();
  const { owner, machine, tap, view } = await ownerWithMachine(url);
  const oil = async () => (await owner.get(`${machine.path}/oil`)).body;
  const use = async (ml) => {
    const { remainingMl } = await oil();
    machine.diffuser.addWork(1, ml / machine.flash.mlPerWorkSecAtLevel1);
    await expect.poll(async () => (await oil()).remainingMl).toBeLessThan(remainingMl);
  };
  await use(10);
  expect((await oil()).daysLeft).toBe(19);

  await restartOffBy(offBy());
  await expect.poll(async () => (await view()).connected).toBe(true);
  await use(0.05);
  setOffBy(0);
  expect(await tap('on')).toBe('acked');
  expect((await oil()).daysLeft).toBe(19);
});
