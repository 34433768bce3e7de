import type { Caller } from '../accounts/caller';
import type { Database } from '../db/database';
import type { Context } from '../fleet/context';
import { forgetActionsOf } from '../db/action-queries';
import { inTransaction } from '../db/database';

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
  const rows = await db.sql.selectFrom('grants')
    .select('machineId')
    .where('guestEmail', '=', user.email)
    .union(db.sql.selectFrom('commands').select('machineId').where('actionId', 'in', actions))
    .execute();
  return rows.map(({ machineId }) => machineId);
}

async function eraseRows(tx: Database, user: Caller): Promise<void> {
  for (const table of ['sessions', 'mailedCodes', 'claims', 'alerts'] as const)
    await tx.sql.deleteFrom(table).where('userId', '=', user.id).execute();
  await forgetActionsOf(tx, user.id);
  // An address that was never confirmed may be someone else's.
  if (user.emailConfirmed)
    await tx.sql.deleteFrom('grants').where('guestEmail', '=', user.email).execute();
  await tx.sql.deleteFrom('users').where('id', '=', user.id).execute();
}

/** The machines go first: if this is cut short, the account is still there to ask again. */
async function erase(context: Context, user: Caller): Promise<void> {
  const { db, fleet } = context;
  const ids = new Set([...await findOwnMachines(context, user.id), ...await findVisitedMachines(db, user)]);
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
