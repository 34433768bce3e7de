import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { sharedServices } from '../../testing/services';
import { openPostgres } from '../postgres';
import { openSqlite } from '../sqlite';
import { FORMAT_1 } from './format-1';
import { migrate } from './migrate';

it('keeps the commands of format 1, and times out those that were open', async () => {
  const { DATABASE_URL } = await sharedServices();
  const db = DATABASE_URL ? openPostgres(DATABASE_URL, () => {}) : openSqlite(':memory:');
  onTestFinished(() => db.sql.destroy());
  const marking = ['create table format (version integer not null)', 'insert into format values (1)'];
  for (const statement of [...FORMAT_1, ...marking])
    await sql.raw(statement).execute(db.sql);
  const command = (userId, id, state) => (
    { userId, id, machineId: 'hall', type: 'power', payload: '{"power":"off"}', state, reason: null, createdAt: 5 }
  );
  const commands = [command('ann', 'a', 'acked'), command('ann', 'b', 'sent'), command('bo', 'a', 'queued')];
  const taps = [{ id: 'a', state: 'acked' }, { id: 'b', state: 'sent' }];
  const state = JSON.stringify({ power: 'on', open: [{ wireId: 'x' }], taps });
  await db.sql.insertInto('commands').values(commands).execute();
  await db.sql.insertInto('machines').values({ id: 'hall', serial: 'S', ownerId: 'ann', profile: '{}' }).execute();
  await db.sql.insertInto('machineStates').values({ id: 'hall', version: 1, dueAt: 1, state }).execute();

  await migrate(db);

  const timedOut = { state: 'failed', reason: 'timeout' };
  const rows = await db.sql.selectFrom('commands')
    .innerJoin('actions', 'actions.id', 'actionId')
    .whereRef('actions.userId', '=', 'commands.userId')
    .selectAll('commands')
    .orderBy('commands.userId')
    .orderBy('commands.id')
    .execute();
  expect(rows).toMatchObject([commands[0], { ...commands[1], ...timedOut }, { ...commands[2], ...timedOut }]);
  const stored = await db.sql.selectFrom('machineStates').select('state').executeTakeFirst();
  expect(JSON.parse(stored.state)).toMatchObject({ power: 'on', open: [], taps: [{ state: 'acked' }, timedOut] });
});
