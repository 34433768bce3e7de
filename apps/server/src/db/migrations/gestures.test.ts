import { randomUUID } from 'node:crypto';
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { MINUTE } from '@scent/core';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { level, OFF, ON } from '../../testing/floor';
import { signIn } from '../../testing/http-client';
import { scratchFolder } from '../../testing/scratch';
import { sharedServices } from '../../testing/services';
import { testServer } from '../../testing/test-server';
import { insertMany } from '../many';
import { openPostgres } from '../postgres';
import { FORMAT_1 } from './format-1';
import { FORMAT_2 } from './format-2';

// What release 1.1.0 stored for its demo: levels and their Put back, a press, an All off that was retried on one
// machine and is ordered on another, an overtaken tap, and a command that was still open. It never changes.
const FIXTURE = new URL('../../../../../e2e/system/fixtures/format-2.db', import.meta.url);
const STORED_AT = '2027-01-10T03:23:20Z';
const [CLOSING, STILL_OPEN] = [1, 2].map(number => `0a0a0a0a-0000-4000-8000-00000000000${number}`);

async function copyToPostgres(file, url) {
  const [from, db] = [new Sqlite(file), openPostgres(url, () => {})];
  for (const step of [...FORMAT_1, ...FORMAT_2, 'create table format (version integer not null)'])
    await (typeof step === 'string' ? sql.raw(step).execute(db.sql) : step(db));
  for (const table of from.prepare(`select name from sqlite_master where type = 'table'`).pluck().all())
    await insertMany(db, table, { rows: from.prepare(`select * from "${table}"`).all() });
  from.close();
  await db.sql.destroy();
}

async function upgraded() {
  const env = { ...await sharedServices(), DATA_DIR: scratchFolder() };
  const file = join(env.DATA_DIR, 'scent.db');
  copyFileSync(FIXTURE, file);
  if (env.DATABASE_URL)
    await copyToPostgres(file, env.DATABASE_URL);
  const rig = await testServer({ env, start: STORED_AT });
  const user = await signIn(rig.url, { email: 'demo@example.com', password: 'demo-password' });
  await rig.clock.skip(MINUTE);
  const { machines } = (await user.get('/machines')).body;
  return { user, machines, machineIds: machines.map(({ id }) => id) };
}

it('keeps the machines, marks, order and activity of format 2', async () => {
  const { user, machines } = await upgraded();
  const order = { until: expect.stringMatching(/^2027-01-17T03:23/), canCancel: true };
  expect(machines).toMatchObject([
    { name: 'Reception', power: 'on', intensity: 6, missed: [OFF], offWhenBack: order, hasTimers: false },
    { name: 'Entrance', power: 'off', intensity: 4, missed: [], latest: { power: { state: 'confirmed' } } },
    { name: 'Treatment room', power: 'off', intensity: 3 },
    { name: 'Sauna lounge', power: 'off', intensity: 5 },
    { name: 'Breakfast room', power: 'off', intensity: 2, missed: [level(8)] },
    { name: 'Bar', power: 'off', intensity: 2 },
  ]);
  expect((await user.get('/activity')).body.entries).toMatchObject([
    { ...level(8), results: { unconfirmed: 1 } },
    { ...level(2), results: { done: 1 } },
    { ...OFF, at: expect.stringContaining('03:23:09'), by: 'Demo', count: 6, results: { done: 5, unconfirmed: 1 } },
    { ...ON, source: 'machine' },
    { cause: 'put_back', count: 3 },
    { ...level(9), count: 3 },
  ]);
  expect((await user.get(`/activity?machineId=${machines[1].id}&changesOnly=true`)).body.entries)
    .toMatchObject([{ cause: 'put_back', ...level(4) }, level(9)]);
  expect((await user.get(`/commands/${STILL_OPEN}`)).body.command)
    .toMatchObject({ state: 'failed', reason: 'timeout' });
});

it('knows the ids of format 2, and can retry and put back its actions', async () => {
  const { user, machineIds } = await upgraded();
  const endings = async (path, body) => (await user.post(path, { id: randomUUID(), machineIds, ...body }))
    .body
    .results
    .map(({ state, reason }) => reason ?? state);

  expect(await endings('/actions', { ...OFF, id: CLOSING }))
    .toEqual(['timeout', 'timeout', 'acked', 'acked', 'acked', 'acked']);
  await endings('/actions', { ...OFF, joins: CLOSING, machineIds: [machineIds[0]] });
  expect((await user.get('/activity')).body.entries).toHaveLength(6);
  const asked = (await endings('/actions/put-back', { action: CLOSING })).map(ending => ending !== 'no_change');
  expect(asked).toEqual([true, false, true, true, true, false]);
});
