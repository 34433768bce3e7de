import type { Database } from './database';
import type { Round } from './rounds';
import { sql } from 'kysely';
import { firstHolding } from './action-pools';
import { keyList } from './many';
import { ROWS_PER_ROUND } from './rounds';

// What a person did to others' machines stays in their owners' activity when the account goes, as nobody's.

const PARTS_SEARCHED_AT_ONCE = 2000;

/** As many of the user's actions as one round can disown, and their machines. */
export async function someActionsBy(db: Database, userId: string): Promise<{ ids: string[]; machineIds: string[] }> {
  const theirs = db.sql.selectFrom('actions').select(['id', 'size']).where('userId', '=', userId);
  const ids = firstHolding(await theirs.limit(ROWS_PER_ROUND).execute(), ROWS_PER_ROUND).map(({ id }) => id);
  const commands = db.sql.selectFrom('commands').select('machineId').where('actionId', 'in', keyList(db, ids));
  return { ids, machineIds: (await commands.execute()).map(({ machineId }) => machineId) };
}

export async function disownActions(db: Database, actionIds: string[]): Promise<void> {
  const ids = keyList(db, actionIds);
  await db.sql.updateTable('commands').set({ userId: '' }).where('actionId', 'in', ids).execute();
  await db.sql.updateTable('actions').set({ userId: '' }).where('id', 'in', ids).execute();
}

/** Their Retries and orders in other people's actions. */
export function disownTries(db: Database, userId: string, machineId: string): Round {
  const gaveOrder = sql<boolean>`"beforeOrder" like ${`%${userId}%`}`;
  let from = 0;
  return async () => {
    const areLeft = sql<boolean>`"machineId" = ${machineId} and at >= ${from}`;
    const times = db.sql.selectFrom('commands').select('at').where(areLeft).orderBy('at');
    const last = await times.offset(PARTS_SEARCHED_AT_ONCE).limit(1).executeTakeFirst();
    const until = last?.at ?? Number.MAX_SAFE_INTEGER;
    await db.sql.updateTable('commands')
      .set({
        retriedBy: sql`nullif("retriedBy", ${userId})`,
        orderedBy: sql`nullif("orderedBy", ${userId})`,
        beforeOrder: sql`case when not ${gaveOrder} then "beforeOrder" end`,
      })
      .where(areLeft)
      .where('at', '<=', until)
      .where(({ eb, or }) => or([eb('retriedBy', '=', userId), eb('orderedBy', '=', userId), gaveOrder]))
      .execute();
    from = until + 1;
    return last !== undefined;
  };
}
