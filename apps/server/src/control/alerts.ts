import type { AlertPage } from '@scent/core';
import type { Database } from '../db/database';
import { randomBytes } from 'node:crypto';
import { isoTime } from '@scent/core';
import { sql } from 'kysely';
import { insertMany, preparedQuery } from '../db/bulk';

/** Counting stops here, so that a year of unread alerts doesn't slow every poll. */
const MAX_UNREAD_COUNTED = 999;

export const insertAlerts = insertMany('alerts', ['id', 'userId', 'machineId', 'kind', 'message', 'at', 'read']);

let alertsMade = 0;

/** Ids sort by time, so one index serves order, paging and pruning. */
export function alertIdFloor(at: number): string {
  return at.toString(16).padStart(12, '0');
}

export function newAlertId(at: number): string {
  return alertIdFloor(at) + (alertsMade++ % 2 ** 24).toString(16).padStart(6, '0') + randomBytes(7).toString('hex');
}

export async function listAlerts(db: Database, userId: string, { before, limit }: { before?: string; limit: number }): Promise<AlertPage> {
  const newestFirst = db.sql.selectFrom('alerts').selectAll().where('userId', '=', userId).orderBy('id', 'desc').limit(limit + 1);
  const rows = await (before ? newestFirst.where('id', '<', before) : newestFirst).execute();
  const alerts = rows.slice(0, limit).map(({ id, machineId, kind, message, at, read }) => ({ id, machineId, kind, message, at: isoTime(at), read: read === 1 }));
  return { alerts, next: rows.length > limit ? alerts.at(-1)?.id ?? null : null };
}

const selectSummary = preparedQuery((db) => {
  const own = db.sql.selectFrom('alerts').where('userId', '=', '');
  const unread = own.select('read').where('read', '=', sql.lit(0)).limit(sql.lit(MAX_UNREAD_COUNTED)).as('unread');
  return db.sql.selectFrom(unread)
    .select(({ fn }) => [fn.countAll<number>().as('unreadAlerts'), own.select('id').orderBy('id', 'desc').limit(sql.lit(1)).as('newestAlertId')]);
});

export async function summariseAlerts(db: Database, userId: string): Promise<{ unreadAlerts: number; newestAlertId: string | null }> {
  return (await selectSummary(db, [userId, userId]))[0]!;
}

/** False if the user has no such alert. */
export async function markRead(db: Database, userId: string, id: string): Promise<boolean> {
  return Boolean(await db.sql.updateTable('alerts').set({ read: 1 }).where('userId', '=', userId).where('id', '=', id).returning('id').executeTakeFirst());
}

export async function markReadUpTo(db: Database, userId: string, newestId: string): Promise<void> {
  await db.sql.updateTable('alerts').set({ read: 1 }).where('userId', '=', userId).where('read', '=', 0).where('id', '<=', newestId).execute();
}
