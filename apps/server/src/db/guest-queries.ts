import type { Cursor } from './action-queries';
import type { Database } from './database';
import type { ActionRow } from './tables';
import { sql } from 'kysely';
import { actionsIn } from './action-queries';
import { keyList } from './many';

// Finds a guest's actions from their machines, with no index of its own for a group command to write.
// A part's `at` is never before its action's, but a Retry or an order can make it days later.

type Search = { grantIds: string[]; cursor: Cursor; count: number };

/** With one lower bound, as an index is searched by only one. */
function isGranted(since: number) {
  const from = sql`case when "startsAt" > ${since} then "startsAt" else ${since} end`;
  return sql<boolean>`commands."machineId" = grants."machineId" and commands.at >= ${from}`;
}

function grantedParts(db: Database, grantIds: string[], since: number) {
  // SQLite takes a cross join's tables in the order given.
  const joined = db.sql.selectFrom('grants').crossJoin('commands');
  return joined.where('grants.id', 'in', keyList(db, grantIds)).where(isGranted(since));
}

/** How far back from the cursor it takes to meet `count` parts or more: of one machine, or one each of so many. */
async function reachOf(db: Database, { grantIds, cursor, count }: Search): Promise<number> {
  const times = db.sql.selectFrom('commands').select('at').where(isGranted(0)).where('at', '<', cursor.at);
  const timeAt = (place: number) => times.orderBy('at', 'desc').limit(sql.lit(1)).offset(sql.lit(place));
  const machines = await db.sql.selectFrom('grants')
    .select([timeAt(0).as('first'), timeAt(count - 1).as('last')])
    .where('id', 'in', keyList(db, grantIds))
    .execute();
  const firsts = machines.map(({ first }) => first ?? 0).sort((left, right) => right - left);
  return machines.reduce((reach, { last }) => Math.max(reach, last ?? 0), firsts[count - 1] ?? 0);
}

/** Whether no more than `most` parts lie at the cursor or ahead of it. `actionsGranted` has to read those too. */
export async function hasFewAhead(db: Database, { grantIds, cursor }: Search, most: number): Promise<boolean> {
  return !await grantedParts(db, grantIds, cursor.at).select('commands.at').limit(1).offset(most).executeTakeFirst();
}

/** All actions with a part on these grants' machines, from the cursor back to a time that it chooses. */
export async function actionsGranted(db: Database, search: Search): Promise<{ since: number; rows: ActionRow[] }> {
  const since = await reachOf(db, search);
  const ids = grantedParts(db, search.grantIds, since).select('actionId');
  return { since, rows: await actionsIn(db, { cursor: search.cursor, since }).where('id', 'in', ids).execute() };
}
