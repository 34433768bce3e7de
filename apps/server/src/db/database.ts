import type { Kysely } from 'kysely';
import type { Tables } from './tables';

export type Database = {
  sql: Kysely<Tables>;
  /** True for PostgreSQL, where other servers write too. A SQLite file has one server. */
  shared: boolean;
};

export function inTransaction<Result>(db: Database, work: (tx: Database) => Promise<Result>): Promise<Result> {
  return db.sql.transaction().execute(sql => work({ sql, shared: db.shared }));
}
