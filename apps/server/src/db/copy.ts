import type { Database } from './database';
import type { Tables } from './tables';
import { sql } from 'kysely';
import { LEAVING_KEPT } from './migrations/leaving';

const ROWS_PER_PAGE = 500;

/** Every table that a backup holds, with its key. Sessions, codes and unused claims would be stale. */
const KEPT: Partial<Record<keyof Tables, string[]>> = {
  users: ['id'],
  machines: ['id'],
  machineStates: ['id'],
  grants: ['id'],
  alerts: ['id'],
  actions: ['id', 'ownerId'],
  commands: ['id', 'userId', 'machineId', 'createdAt'],
  requests: ['userId', 'id'],
  ...LEAVING_KEPT,
};

/** Copies page by page, between either kind of database. Both must have the current format. */
export async function copyData(from: Database, to: Database): Promise<void> {
  for (const [table, key] of Object.entries(KEPT)) {
    const keyColumns = sql.join(key.map(column => sql.id(column)));
    let after = sql``;
    for (let more = true; more;) {
      const page = sql<Record<string, unknown>>`
        select * from ${sql.id(table)} ${after} order by ${keyColumns} limit ${ROWS_PER_PAGE}`;
      const { rows } = await page.execute(from.sql);
      const last = rows.at(-1);
      more = last !== undefined;
      if (last) {
        await to.sql.insertInto(table as keyof Tables).values(rows).execute();
        after = sql`where (${keyColumns}) > (${sql.join(key.map(column => last[column]))})`;
      }
    }
  }
}

export async function deleteAllData(db: Database): Promise<void> {
  for (const table of [...Object.keys(KEPT), 'sessions', 'mailedCodes', 'claims'])
    await db.sql.deleteFrom(table as keyof Tables).execute();
}
