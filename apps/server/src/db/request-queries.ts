import type { Database } from './database';
import type { RequestRow } from './tables';
import { addTo } from '@scent/core';
import { sql } from 'kysely';
import { insertMany, keyList } from './many';

// The ids that clients gave their requests. They are kept apart from the history, which a cap may shorten.

/** More than anyone retries by hand, card after card. */
const MAX_RETRIES = 500;

type Ids = { userId: string; ids: string[] };

function areThese(db: Database, { userId, ids }: Ids) {
  return sql<boolean>`"userId" = ${userId} and id in ${keyList(db, ids)}`;
}

export function findRequests(db: Database, wanted: Ids, now: number): Promise<RequestRow[]> {
  return db.sql.selectFrom('requests').selectAll().where(areThese(db, wanted)).where('keptUntil', '>', now).execute();
}

/** The actions of a user's requests that tried one of these again, oldest first. */
export async function actionsOfRetries(db: Database, userId: string, actionIds: string[]): Promise<string[]> {
  const retries = db.sql.selectFrom('requests').select('actionId').where('userId', '=', userId);
  const rows = await retries.where('joined', 'in', actionIds).orderBy('at').limit(MAX_RETRIES).execute();
  return rows.map(({ actionId }) => actionId);
}

/**
 * Stores those of one user's ids that are not known, and resolves with all as they then stand. If two servers
 * claim one id at once, the database makes the second wait, and it finds the first one's row.
 */
export async function claimIds(tx: Database, rows: RequestRow[], now: number): Promise<RequestRow[]> {
  const wanted = { userId: rows[0]?.userId ?? '', ids: rows.map(({ id }) => id) };
  // Adding 0 keeps the database from going through everyone's old ids.
  await tx.sql.deleteFrom('requests').where(areThese(tx, wanted)).where(sql`"keptUntil" + 0`, '<=', now).execute();
  await insertMany(tx, 'requests', { rows, orIgnore: true });
  return findRequests(tx, wanted, now);
}

/** `added` is how many commands have just been stored under an id, and `joined` the action that they tried again. */
export type RequestNews = { request: RequestRow; added: number; joined: string | null };

/** An id under which nothing is stored is free again. */
export async function updateRequests(tx: Database, userId: string, news: RequestNews[]): Promise<void> {
  const unused = news.filter(({ request, added }) => request.stored + added === 0 && request.joined === null);
  if (unused.length > 0)
    await tx.sql.deleteFrom('requests').where(areThese(tx, { userId, ids: unused.map(idOf) })).execute();

  const alike = new Map<string, RequestNews[]>();
  news.filter(({ added }) => added > 0).forEach(each => addTo(alike, `${each.added} ${each.joined}`, each));
  for (const some of alike.values()) {
    const { added, joined } = some[0]!;
    await tx.sql.updateTable('requests')
      .set(row => ({ stored: row('stored', '+', added), joined: joined ?? undefined }))
      .where(areThese(tx, { userId, ids: some.map(idOf) }))
      .execute();
  }
}

function idOf({ request }: RequestNews): string {
  return request.id;
}
