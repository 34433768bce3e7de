import Sqlite from 'better-sqlite3';
import { expect, it, onTestFinished } from 'vitest';
import { httpClient } from '../../apps/server/src/testing/http-client';
import { PASSWORD, seed } from '../../bench/seed';
import { freshSettings, running } from './command-line';
import { ownerWithMachine } from './one-machine';

const [MACHINES, TAPS_EACH] = [500, 20];

async function scene() {
  const settings = await freshSettings();
  const wanted = { fleets: [MACHINES, 0], tapsEach: TAPS_EACH, withGuest: true };
  const accounts = await seed({ dataDir: settings.DATA_DIR }, wanted);
  const server = await running(['serve'], settings);
  const [owner, guest] = accounts.map(({ token, user }) => ({ ...httpClient(server.url, token), ...user }));
  const database = new Sqlite(`${settings.DATA_DIR}/scent.db`);
  onTestFinished(() => database.close());
  return { settings, server, owner, guest, database };
}

it('gives a guest of one machine its entries, from among 10,000 of the owner\'s', async () => {
  const { guest } = await scene();
  const first = (await guest.get('/activity?limit=15')).body;
  const second = (await guest.get(`/activity?limit=15&before=${first.next}`)).body;
  const names = [...first.entries, ...second.entries].flatMap(({ names }) => names);
  expect(names).toEqual(Array.from({ length: TAPS_EACH }).fill(`Room ${MACHINES}`));
  expect(second.next).toBeNull();
});

it('serves a neighbour while an account is deleted, and finishes that when asked again after a kill', async () => {
  const { settings, server, owner, guest, database } = await scene();
  const neighbour = await ownerWithMachine(server.url);
  const count = (rows, ...values) => database.prepare(`select count(*) from ${rows}`).pluck().get(...values);
  const commandsLeft = () => count('commands where userId = ?', owner.id);
  const deleteAccount = () => owner.post('/me/delete', { password: PASSWORD });

  const cutShort = deleteAccount().catch(() => 'no answer');
  await expect.poll(commandsLeft, { interval: 10 }).toBeLessThan(MACHINES * TAPS_EACH);
  expect(await neighbour.tap('on')).toBe('acked');
  await server.stop('SIGKILL');
  expect(await cutShort).toBe('no answer');
  expect(commandsLeft()).toBeGreaterThan(0);
  expect(count('commands where actionId not in (select id from actions)')).toBe(0);

  await running(['serve'], settings);
  expect((await guest.get('/machines')).body.machines).toHaveLength(1);
  expect((await deleteAccount()).status).toBe(204);
  const tables = database.prepare('select name from sqlite_master where type = ?').pluck().all('table');
  const stored = tables.map(name => database.prepare(`select * from "${name}"`).all());
  expect(JSON.stringify(stored)).not.toContain(owner.id);
  expect((await neighbour.owner.get('/activity')).body.entries).toHaveLength(1);
});
