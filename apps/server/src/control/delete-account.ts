import type { Caller } from '../accounts/caller';
import type { Database } from '../db/database';
import type { Context } from '../fleet/context';
import { deleteActions, poolNamed } from '../db/action-pools';
import { inTransaction } from '../db/database';
import { disownActions, disownTries, someActionsBy } from '../db/disowning';

/** Each takes its live grants with it, of which it may have 200. */
const MACHINES_PER_ROUND = 25;

/** Those that the user owns, and those that joined under their claim and have no owner. */
async function findOwnMachines({ db, fleet }: Context, userId: string): Promise<string[]> {
  const machines = db.sql.selectFrom('machines').select('id');
  const owned = await machines.where('ownerId', '=', userId).execute();
  const unowned = await machines.where('ownerId', 'is', null).execute();
  const claimed = (await fleet.read(unowned.map(({ id }) => id))).filter(record => record.claim.userId === userId);
  return [...owned, ...claimed].map(({ id }) => id);
}

async function forgetOn({ fleet, history }: Context, userId: string, machineIds: string[]): Promise<void> {
  for (let from = 0; from < machineIds.length; from += MACHINES_PER_ROUND) {
    const ids = machineIds.slice(from, from + MACHINES_PER_ROUND);
    await history.inOneRound(() => fleet.change(ids, (workspace) => {
      workspace.findAll(ids).forEach(({ id }) => workspace.apply(id, { type: 'forgetUser', userId }));
    }, userId));
  }
}

/** Removing machines deletes their rows too, but all at once. */
async function removeOwnMachines(context: Context, userId: string): Promise<void> {
  const { db, history, clock } = context;
  for (const kind of ['own', 'guests', 'machines'] as const)
    await history.inRounds(deleteActions(db, poolNamed(kind, userId)));
  const owned = db.sql.selectFrom('machines').select('id').where('ownerId', '=', userId);
  await history.delete('commands', row => row('machineId', 'in', owned));
  await history.delete('alerts', row => row('userId', '=', userId));
  await history.delete('grants', row => row('ownerId', '=', userId).and(
    row('revoked', '=', 1).or('endsAt', '<=', clock.now()),
  ));
  await forgetOn(context, userId, await findOwnMachines(context, userId));
}

/** An action is disowned after its machines were left, as it may be all that shows a visit under an earlier address. */
async function leaveOthersMachines(context: Context, user: Caller): Promise<void> {
  const { db, history } = context;
  const left = new Set<string>();
  async function leave(machineIds: string[]): Promise<void> {
    const ids = [...new Set(machineIds)].filter(id => !left.has(id));
    await forgetOn(context, user.id, ids);
    for (const id of ids) {
      await history.inRounds(disownTries(db, user.id, id));
      left.add(id);
    }
  }

  const grants = await db.sql.selectFrom('grants').select('machineId').where('guestEmail', '=', user.email).execute();
  await leave(grants.map(({ machineId }) => machineId));
  for (let some = await someActionsBy(db, user.id); some.ids.length > 0; some = await someActionsBy(db, user.id)) {
    await leave(some.machineIds);
    await history.inOneRound(() => disownActions(db, some.ids));
  }
  await history.inRounds(deleteActions(db, poolNamed('unlisted', user.id)));
  // An address that was never confirmed may be someone else's.
  if (user.emailConfirmed)
    await history.delete('grants', row => row('guestEmail', '=', user.email));
}

async function eraseUser(tx: Database, userId: string): Promise<void> {
  for (const table of ['sessions', 'mailedCodes', 'claims'] as const)
    await tx.sql.deleteFrom(table).where('userId', '=', userId).execute();
  await tx.sql.deleteFrom('users').where('id', '=', userId).execute();
}

/** The account's own row goes last: if this is cut short, it is still there to ask again. */
async function erase(context: Context, user: Caller): Promise<void> {
  await removeOwnMachines(context, user.id);
  await leaveOthersMachines(context, user);
  await context.history.delete('requests', row => row('userId', '=', user.id));
  await inTransaction(context.db, tx => eraseUser(tx, user.id));
}

export async function deleteAccount(context: Context, user: Caller): Promise<void> {
  await erase(context, user);
  // Once more, for what another of the user's requests added meanwhile. No new one can start now.
  await erase(context, user);
  context.feed.nudge(user.id);
}
