import type { Database } from './database';
import type { Tables } from './tables';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';

/** Opens a file, `:memory:` or a serialised database. */
export function openSqlite(source: string | Buffer, options?: Sqlite.Options): Database {
  const connection = new Sqlite(source, options);
  // A reopened file falls back to NORMAL, which can lose the last commits in a power cut.
  connection.pragma('synchronous = FULL');
  // A group command rewrites the same pages again and again, so they are copied back from the log less often.
  connection.pragma('wal_autocheckpoint = 8000');
  // A statement of many rows keeps an undo log, which would otherwise be a new temporary file each time.
  connection.pragma('temp_store = MEMORY');
  const statements = new LRUCache<string, Sqlite.Statement>({ max: 300, memoMethod: text => connection.prepare(text) });
  const database = { prepare: (text: string) => statements.memo(text), close: () => connection.close() };
  return { sql: new Kysely<Tables>({ dialect: new SqliteDialect({ database }) }), shared: false };
}
