import type { Database } from './database';
import type { ActionRow } from './tables';
import { sql } from 'kysely';
import { keyList } from './many';

const ACTIONS_PER_INSERT = 500;

/** An action grows with each slice of its machines, and nothing else of it changes. */
export async function saveActions(tx: Database, rows: ActionRow[]): Promise<void> {
  for (let from = 0; from < rows.length; from += ACTIONS_PER_INSERT) {
    await tx.sql.insertInto('actions')
      .values(rows.slice(from, from + ACTIONS_PER_INSERT))
      .onConflict(conflict => conflict.columns(['id', 'ownerId']).doUpdateSet(row => ({
        size: row('actions.size', '+', row.ref('excluded.size')),
        place: sql<string>`case when actions.place = excluded.place then actions.place end`,
      })))
      .execute();
  }
}

/** Each has a row for every owner of its machines. */
export function findActions(db: Database, ids: string[]): Promise<ActionRow[]> {
  return db.sql.selectFrom('actions').selectAll().where('id', 'in', keyList(db, ids)).orderBy('at').execute();
}

/** A place in the activity, which runs from the newest action to the oldest. */
export type Cursor = { at: number; id: string };
export type Stretch = { cursor: Cursor; since: number };

export function actionsIn(db: Database, { cursor, since }: Stretch) {
  return db.sql.selectFrom('actions')
    .selectAll()
    .where('at', '>=', since)
    .where(({ eb, refTuple, tuple }) => eb(refTuple('at', 'id'), '<', tuple(cursor.at, cursor.id)));
}
