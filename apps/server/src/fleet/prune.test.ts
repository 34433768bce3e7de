import { DAY } from '@scent/core';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { deleteAccount } from '../control/delete-account';
import { removeMachine } from '../control/machine-settings';
import { POOL_SIZES } from '../db/action-pools';
import { insertMany } from '../db/many';
import { ROWS_PER_ROUND } from '../db/rounds';
import { newTimeId } from '../db/time-ids';
import { longHistory, times, watched } from '../testing/long-history';
import { testServer } from '../testing/test-server';
import { HistoryKeeper } from './history-keeper';
import { prune } from './prune';

const MANY = 3 * ROWS_PER_ROUND;

/** An owner of one machine with many of everything, all of it `ageMs` old. */
async function scene(ageMs = DAY) {
  const rig = await testServer();
  const past = longHistory(rig);
  const [owner, guest] = [await rig.confirmedUser(), await rig.confirmedUser()];
  const machines = await past.machines(owner, 1);
  const [machineId, at] = [machines[0].id, rig.clock.now() - ageMs];
  const { db: plain, clock, log } = rig.context();
  const fill = (table, row) => insertMany(plain, table, { rows: times(MANY, index => ({ id: `${index}`, ...row() })) });
  for (const { id: userId } of [owner, guest]) {
    await past.add(times(MANY, index => ({ machines, userId, at: at + index })));
    await fill('requests', () => ({ userId, content: '', actionId: '', joined: null, stored: 1, at, keptUntil: at }));
  }
  const alert = { userId: owner.id, machineId, kind: 'offline', message: '', at, read: 0 };
  await fill('alerts', () => ({ ...alert, id: newTimeId(at) }));
  const terms = { guestEmail: guest.email, startsAt: at, endsAt: at, canEditSchedule: 0, revoked: 0 };
  await fill('grants', () => ({ ...terms, machineId, ownerId: owner.id }));

  const { db, statements } = watched(plain);
  const context = { ...rig.context(), db, history: new HistoryKeeper(db, clock, log) };
  const callerOf = ({ id, email }) => ({ id, email, emailConfirmed: true });
  return { rig, past, machines, context, statements, owner: callerOf(owner), guest: callerOf(guest) };
}

it.each([
  ['pruning', ({ context }) => prune(context), 8],
  ['an owner\'s deletion', ({ context, owner }) => deleteAccount(context, owner), 7],
  ['a guest\'s deletion', ({ context, guest }) => deleteAccount(context, guest), 4],
  ['a removal', ({ context, owner, machines: [{ id }] }) => removeMachine(context, { caller: owner, id }), 3],
])('does %s a round at a time', async (_, run, kindsOfRow) => {
  const made = await scene(401 * DAY);
  await run(made);
  const counts = made.statements.map(({ changed }) => changed);
  expect(Math.max(...counts)).toBe(ROWS_PER_ROUND);
  expect(counts.filter(count => count === ROWS_PER_ROUND)).toHaveLength(kindsOfRow * MANY / ROWS_PER_ROUND);
});

it('adds a pool up once for many rounds, and takes no more than its excess', async () => {
  const { rig, context, statements, owner } = await scene();
  const own = (await rig.rows('actions')).filter(({ userId }) => userId === owner.id);
  const { id } = own.find(({ at }) => at === Math.max(...own.map(action => action.at)));
  await context.db.sql.updateTable('actions').set({ size: POOL_SIZES.own - 10 }).where('id', '=', id).execute();
  await prune(context);
  expect((await rig.rows('actions')).filter(({ userId }) => userId === owner.id)).toHaveLength(11);
  // To find the pool, to find its excess, and to see that none is left.
  expect(statements.filter(({ text }) => text.includes('sum('))).toHaveLength(3);
});

it('finds what is too old behind more actions than it counts at once', async () => {
  const { rig, past, context, statements } = await scene(31 * DAY);
  const machines = await past.machines({ id: '0' }, 1);
  await past.add(times(10_001, () => ({ machines, at: rig.clock.now() })));
  await prune(context);
  expect(await rig.rows('actions')).toHaveLength(10_001);
  expect(statements.filter(({ text }) => text.includes('group by "pool"'))).toHaveLength(2);
});

it('finds a deleted guest\'s Retries anywhere in a long history', async () => {
  const { rig, past, machines, context, guest } = await scene();
  const part = () => ({ retriedBy: guest.id });
  await past.add(times(2500, index => ({ machines, at: rig.clock.now() + index, part })));
  await deleteAccount(context, guest);
  expect(JSON.stringify(await rig.rows('commands'))).not.toContain(guest.id);
});

it('takes the rounds of several jobs in turn, and goes on after one has failed', async () => {
  const { history } = (await testServer()).context();
  const steps = [];
  const job = (name, rounds) => history.inRounds(async () => {
    steps.push(name);
    await new Promise(setImmediate);
    steps.push(name);
    return --rounds > 0;
  });
  const failing = history.inRounds(() => Promise.reject(new Error('full')));
  await Promise.all([expect(failing).rejects.toThrow('full'), job('a', 3), job('b', 2)]);
  expect(steps.join('')).toBe('aabbaabbaa');
});

it.skipIf(process.env.TEST_DATABASE_URL)('leaves no long log for someone\'s commit to copy back', async () => {
  const { context, guest, owner } = await scene();
  const run = statement => sql.raw(`pragma wal_checkpoint(${statement})`).execute(context.db.sql);
  await run('truncate');
  await deleteAccount(context, guest);
  await deleteAccount(context, owner);
  expect((await run('noop')).rows[0].log).toBeLessThan(600);
});
