import type { Database } from './database';
import type { ActionRow } from './tables';
import { sql } from 'kysely';
import { keyList } from './many';

/** Past this, an account's oldest actions go. */
export const MAX_COMMANDS_KEPT = 100_000;
const COMMANDS_PER_DELETE = 5000;
const ACTIONS_PER_INSERT = 500;

/** An action grows with each slice of its machines and each new try. What they don't share is left blank. */
export async function saveActions(tx: Database, rows: ActionRow[]): Promise<void> {
  const ifSame = (column: 'place' | 'payload', otherwise: string | null) => {
    const [kept, added] = [sql.ref(`actions.${column}`), sql.ref(`excluded.${column}`)];
    return sql<string>`case when ${kept} = ${added} then ${kept} else ${sql.lit(otherwise)} end`;
  };
  for (let from = 0; from < rows.length; from += ACTIONS_PER_INSERT) {
    await tx.sql.insertInto('actions')
      .values(rows.slice(from, from + ACTIONS_PER_INSERT))
      .onConflict(conflict => conflict.columns(['id', 'ownerId']).doUpdateSet(row => ({
        at: row.ref('excluded.at'),
        size: row('actions.size', '+', row.ref('excluded.size')),
        place: ifSame('place', null),
        payload: ifSame('payload', '{}'),
      })))
      .execute();
  }
}

export function findAction(db: Database, id: string): Promise<ActionRow | undefined> {
  return db.sql.selectFrom('actions').selectAll().where('id', '=', id).orderBy('startedAt').executeTakeFirst();
}

export async function deleteActivityOf(tx: Database, ownerId: string, machineIds: string[]): Promise<void> {
  const actions = tx.sql.selectFrom('actions').select('id').where('ownerId', '=', ownerId);
  // Joined to an empty text, so that the database doesn't try each machine with each action.
  await tx.sql.deleteFrom('commands')
    .where('actionId', 'in', actions)
    .where(sql<string>`"machineId" || ''`, 'in', keyList(tx, machineIds))
    .execute();
}

/** What a person did to others' machines stays in their owners' activity, as nobody's. */
export async function forgetActionsOf(tx: Database, userId: string): Promise<void> {
  const theirs = tx.sql.selectFrom('actions').select('id').where('userId', '=', userId);
  await tx.sql.updateTable('commands').set({ userId: '' }).where('actionId', 'in', theirs).execute();
  await tx.sql.deleteFrom('actions').where('ownerId', '=', userId).execute();
  await tx.sql.updateTable('actions').set({ userId: '' }).where('userId', '=', userId).execute();
}

export type Period = { after: number; before: number };

const isIn = ({ after, before }: Period) => sql<boolean>`(at > ${after} and at < ${before})`;

/** Deletes some of the actions that are too old or over their account's cap. Resolves false once there are none. */
export async function pruneSomeActions(db: Database, userId: string, tooOld: Period): Promise<boolean> {
  const theirs = db.sql.selectFrom('actions').where('userId', '=', userId);
  const total = theirs.select(({ fn }) => fn.sum<number>('size').as('total'));
  // One statement, or a pruning that runs beside this one could have the same excess deleted twice.
  const oldest = await theirs
    .select(['id', 'size', total.as('total')])
    .where(({ eb, or }) => or([eb(total, '>', MAX_COMMANDS_KEPT), isIn(tooOld)]))
    .orderBy('at')
    .orderBy('id')
    .limit(COMMANDS_PER_DELETE)
    .execute();
  const excess = (oldest[0]?.total ?? 0) - MAX_COMMANDS_KEPT;
  const ids: string[] = [];
  let room = excess > 0 ? Math.min(excess, COMMANDS_PER_DELETE) : COMMANDS_PER_DELETE;
  for (const { id, size } of oldest) {
    if (room <= 0)
      break;
    ids.push(id);
    room -= size;
  }
  if (ids.length === 0)
    return false;
  await db.sql.deleteFrom('commands').where('actionId', 'in', keyList(db, ids)).execute();
  await db.sql.deleteFrom('actions').where('id', 'in', keyList(db, ids)).execute();
  return true;
}

export async function usersWithExcessActions(db: Database, tooOld: Period): Promise<string[]> {
  const rows = await db.sql.selectFrom('actions')
    .select('userId')
    .groupBy('userId')
    .having(({ eb, or, fn }) => or([
      eb(fn.count('id').filterWhere(isIn(tooOld)), '>', 0),
      eb(fn.sum<number>('size'), '>', MAX_COMMANDS_KEPT),
    ]))
    .execute();
  return rows.map(({ userId }) => userId);
}
