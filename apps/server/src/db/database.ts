import type { Kysely } from 'kysely';
import type { Tables } from './tables';
import { sql } from 'kysely';

export type Database = {
  sql: Kysely<Tables>;
  /** True for PostgreSQL, where other servers write too. A SQLite file has one server. */
  shared: boolean;
};

export function inTransaction<Result>(db: Database, work: (tx: Database) => Promise<Result>): Promise<Result> {
  return db.sql.transaction().execute(tx => work({ sql: tx, shared: db.shared }));
}

/** Inside a transaction: if `work` throws, its writes are undone and the transaction can go on. */
export async function withSavepoint<Result>(tx: Database, work: () => Promise<Result>): Promise<Result> {
  await sql`savepoint work`.execute(tx.sql);
  try {
    return await work();
  }
  catch (error) {
    await sql`rollback to savepoint work`.execute(tx.sql);
    throw error;
  }
  finally {
    await sql`release savepoint work`.execute(tx.sql);
  }
}
