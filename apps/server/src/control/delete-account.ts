import type { Caller } from '../accounts/caller';
import type { Database } from '../db/database';
import type { Context } from '../fleet/context';
import { deleteSomeActions, disownSomeActions, disownTries, poolsOf } from '../db/action-pools';
import { inTransaction } from '../db/database';
import { deleteSomeIds } from '../db/request-queries';

/** Those that the user owns, and those that joined under their claim and have no owner. */
async function findOwnMachines({ db, fleet }: Context, userId: string): Promise<string[]> {
  const machines = db.sql.selectFrom('machines').select('id');
  const owned = await machines.where('ownerId', '=', userId).execute();
  const unowned = await machines.where('ownerId', 'is', null).execute();
  const claimed = (await fleet.read(unowned.map(({ id }) => id))).filter(record => record.claim.userId === userId);
  return [...owned, ...claimed].map(({ id }) => id);
}

/** Also those of an earlier address, as far as the user's commands show. */
async function findVisitedMachines(db: Database, user: Caller): Promise<string[]> {
  const actions = db.sql.selectFrom('actions').select('id').where('userId', '=', user.id);
  const onOthers = actions.where('ownerId', '!=', user.id);
  const rows = await db.sql.selectFrom('grants')
    .select('machineId')
    .where('guestEmail', '=', user.email)
    .union(db.sql.selectFrom('commands').select('machineId').where('actionId', 'in', onOthers))
    .execute();
  return rows.map(({ machineId }) => machineId);
}

async function eraseRows(tx: Database, user: Caller): Promise<void> {
  for (const table of ['sessions', 'mailedCodes', 'claims', 'alerts'] as const)
    await tx.sql.deleteFrom(table).where('userId', '=', user.id).execute();
  // An address that was never confirmed may be someone else's.
  if (user.emailConfirmed)
    await tx.sql.deleteFrom('grants').where('guestEmail', '=', user.email).execute();
  await tx.sql.deleteFrom('users').where('id', '=', user.id).execute();
}

async function eraseHistory({ db, history }: Context, userId: string, visitedIds: string[]): Promise<void> {
  for (const pool of poolsOf(userId))
    await history.inRounds(() => deleteSomeActions(db, pool));
  await history.inRounds(() => disownSomeActions(db, userId));
  await history.inRounds(() => deleteSomeIds(db, { userId }));
  for (const machineId of visitedIds)
    await history.inRounds(() => disownTries(db, userId, machineId));
}

/** The account's own row goes last: if this is cut short, it is still there to ask again. */
async function erase(context: Context, user: Caller): Promise<void> {
  const { db, fleet } = context;
  const visitedIds = await findVisitedMachines(db, user);
  await eraseHistory(context, user.id, visitedIds);
  const ids = new Set([...await findOwnMachines(context, user.id), ...visitedIds]);
  await fleet.changeInSlices({ account: user.id, items: [...ids], machineIdOf: id => id }, (workspace, slice) => {
    for (const id of slice.filter(id => workspace.find(id)))
      workspace.apply(id, { type: 'forgetUser', userId: user.id });
  });
  await inTransaction(db, tx => eraseRows(tx, user));
}

export async function deleteAccount(context: Context, user: Caller): Promise<void> {
  await erase(context, user);
  // Once more, for what another of the user's requests added meanwhile. No new one can start now.
  await erase(context, user);
  context.feed.nudge(user.id);
}
