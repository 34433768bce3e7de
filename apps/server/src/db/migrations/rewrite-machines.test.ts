import { pino } from 'pino';
import { expect, it, onTestFinished } from 'vitest';
import { sharedServices } from '../../testing/services';
import { inTransaction } from '../database';
import { insertMany } from '../many';
import { openStorage } from '../storage';
import { rewriteMachines } from './rewrite-machines';

it('rewrites both halves of every machine once, across pages', async () => {
  const { DATABASE_URL: databaseUrl } = await sharedServices();
  const { db, close } = await openStorage({ dataDir: null, databaseUrl }, pino({ level: 'silent' }));
  onTestFinished(close);
  const ids = Array.from({ length: 1201 }, (_, index) => `machine ${index}`);
  const profile = JSON.stringify({ name: 'Café "1" \\ 🌿' });
  await insertMany(db, 'machines', { rows: ids.map(id => ({ id, serial: id, ownerId: null, profile })) });
  const state = '{"n":1}';
  await insertMany(db, 'machineStates', { rows: ids.map(id => ({ id, version: 2 ** 50, dueAt: 0, state })) });

  await inTransaction(db, rewriteMachines(({ profile, state }) => (
    { profile: { label: profile.name }, state: { n: state.n + 1 } }
  )));

  const profiles = await db.sql.selectFrom('machines').select(['ownerId', 'profile']).execute();
  const states = await db.sql.selectFrom('machineStates').select(['version', 'state']).execute();
  expect(profiles).toEqual(ids.map(() => ({ ownerId: null, profile: profile.replace('name', 'label') })));
  expect(states).toEqual(ids.map(() => ({ version: 2 ** 50, state: '{"n":2}' })));
});
