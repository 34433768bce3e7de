import type { AlertPage, AlertRange } from '@scent/core';
import type { Database } from '../db/database';
import { isoTime } from '@scent/core';
import { sql } from 'kysely';

/** Counting stops here, so that a year of unread alerts doesn't slow every poll. */
const MAX_UNREAD_COUNTED = 999;

type Page = { before?: string; limit: number };

function alertsOf(db: Database, userId: string) {
  return db.sql.selectFrom('alerts').where('userId', '=', userId);
}

export async function listAlerts(db: Database, userId: string, { before, limit }: Page): Promise<AlertPage> {
  const newestFirst = alertsOf(db, userId).selectAll().orderBy('id', 'desc').limit(limit + 1);
  const rows = await (before ? newestFirst.where('id', '<', before) : newestFirst).execute();
  const alerts = rows.slice(0, limit).map(({ id, machineId, kind, message, at, read }) => (
    { id, machineId, kind, message, at: isoTime(at), read: read === 1 }
  ));
  return { alerts, next: rows.length > limit ? alerts.at(-1)?.id ?? null : null };
}

export function summariseAlerts(db: Database, userId: string) {
  // Every poll does this, and SQLite plans a statement anew whenever its limit is a parameter.
  const unread = alertsOf(db, userId).select('read').where('read', '=', 0).limit(sql.lit(MAX_UNREAD_COUNTED));
  const newest = alertsOf(db, userId).select('id').orderBy('id', 'desc').limit(sql.lit(1));
  return db.sql.selectFrom(unread.as('unread'))
    .select(({ fn }) => [fn.countAll<number>().as('unreadAlerts'), newest.as('newestAlertId')])
    .executeTakeFirstOrThrow();
}

function markingRead(db: Database, userId: string) {
  return db.sql.updateTable('alerts').set({ read: 1 }).where('userId', '=', userId);
}

/** False if the user has no such alert. */
export async function markRead(db: Database, userId: string, id: string): Promise<boolean> {
  return Boolean(await markingRead(db, userId).where('id', '=', id).returning('id').executeTakeFirst());
}

export async function markRangeRead(db: Database, userId: string, { upTo, from = '', kind }: AlertRange) {
  const inRange = markingRead(db, userId).where('read', '=', 0).where('id', '>=', from).where('id', '<=', upTo);
  await (kind ? inRange.where('kind', '=', kind) : inRange).execute();
}
