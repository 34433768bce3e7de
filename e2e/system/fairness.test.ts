import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { expect, it, onTestFinished } from 'vitest';
import { httpClient, power } from '../../apps/server/src/testing/http-client';
import { median } from '../../bench/figures';
import { seed } from '../../bench/seed';
import { freshSettings, running } from './command-line';
import { ownerWithMachine } from './one-machine';

const TAPS = 15;

/** An account of 5,000 machines, and a neighbour with one. */
async function scene() {
  const settings = await freshSettings();
  const [{ token, machines }] = await seed({ dataDir: settings.DATA_DIR }, { fleets: [5000] });
  const { url } = await running(['serve'], settings);
  const neighbour = await ownerWithMachine(url);
  return { settings, url, token, neighbour, machineIds: machines.map(({ id }) => id) };
}

/** Keeps this many of a request under way, and times the neighbour's taps meanwhile. */
async function tapTimesBeside({ url, token, neighbour }, { atOnce, path, body }) {
  const stop = new AbortController();
  const headers = { 'Authorization': `Bearer ${token}`, 'Content-Type': 'application/json' };
  async function keepAsking() {
    const request = { method: body ? 'POST' : 'GET', headers, body: JSON.stringify(body?.()), signal: stop.signal };
    const response = await fetch(url + path, request);
    await response.body.cancel();
    return response.ok && keepAsking();
  }
  const greedy = Array.from({ length: atOnce }, () => keepAsking().catch(() => 'still going'));
  await sleep(200);

  const times = [];
  for (let count = 0; count < TAPS; count++) {
    const startedAt = performance.now();
    expect(await neighbour.tap(count % 2 ? 'off' : 'on')).toBe('acked');
    times.push(performance.now() - startedAt);
  }
  stop.abort();
  expect(await Promise.all(greedy), 'the load lasted through the taps').toContain('still going');
  return times;
}

// The benchmark has the figure. This bound only tells being served in turn from waiting for the whole backlog.
const SERVED_IN_TURN_MS = 1000;

it('serves a neighbour\'s taps between 16 batches of 1,000 at once', async () => {
  const parts = await scene();
  const body = () => ({ commands: parts.machineIds.slice(0, 1000).map(machineId => power('on', { machineId })) });
  const times = await tapTimesBeside(parts, { atOnce: 16, path: '/commands', body });
  expect(median(times)).toBeLessThan(SERVED_IN_TURN_MS);
});

it('serves a neighbour\'s taps between 128 lists of 5,000 at once', async () => {
  const times = await tapTimesBeside(await scene(), { atOnce: 128, path: '/machines' });
  expect(median(times)).toBeLessThan(SERVED_IN_TURN_MS);
});

it('refuses work past the budget, with a time to come back, and for that account alone', async () => {
  const { url, token, neighbour } = await scene();
  const strangers = Array.from({ length: 5000 }, () => randomUUID());
  const allOff = () => httpClient(url, token).post('/actions', power('off', { machineIds: strangers }));
  for (let actions = 0; actions < 20; actions++)
    expect((await allOff()).status).toBe(200);

  const refused = await allOff();
  expect([refused.status, Number(refused.headers.get('Retry-After')) > 0]).toEqual([429, true]);
  expect(await neighbour.tap('on')).toBe('acked');
});

it('prunes an account that is over its cap as soon as it asks for much more', async () => {
  const { settings, url, token, machineIds } = await scene();
  const database = new Sqlite(`${settings.DATA_DIR}/scent.db`);
  onTestFinished(() => database.close());
  const allOff = () => httpClient(url, token).post('/actions', power('off', { machineIds }));
  await allOff();
  database.exec('update actions set size = 100000 where size = 5000');

  await allOff();
  await expect.poll(() => database.prepare('select count(*) from commands').pluck().get()).toBe(5000);
});
