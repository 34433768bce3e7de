import type { SqliteStatement } from 'kysely';
import type { StorageFault } from '../base/storage-error';
import type { Database } from './database';
import type { Tables } from './tables';
import Sqlite from 'better-sqlite3';
import { Kysely, sql, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import { StorageError } from '../base/storage-error';

const FAULTS: Record<string, [StorageFault, string]> = {
  BUSY: ['locked', 'Another program has locked the database'],
  FULL: ['failing', 'The disk is full'],
  IOERR: ['failing', 'The disk is full or failing'],
  READONLY: ['failing', 'The database file is read-only'],
  CANTOPEN: ['failing', 'The database file can\'t be opened'],
  CORRUPT: ['damaged', 'The database is damaged. Restore a backup'],
  NOTADB: ['damaged', 'The database is damaged. Restore a backup'],
};

function namingFaults<Result>(work: () => Result): Result {
  try {
    return work();
  }
  catch (error) {
    const fault = error instanceof Sqlite.SqliteError && FAULTS[error.code.split('_')[1] ?? ''];
    throw fault ? new StorageError(...fault, { cause: error }) : error;
  }
}

function prepare(connection: Sqlite.Database, text: string): SqliteStatement {
  const statement = namingFaults(() => connection.prepare(text));
  const endsTransaction = /^(?:rollback|release)\b/.test(text);
  return {
    reader: statement.reader,
    all: values => namingFaults(() => statement.all(values)),
    iterate: values => statement.iterate(values),
    // On a full disk SQLite rolls back by itself, and a second rollback's error would hide the cause.
    run: values => (endsTransaction && !connection.inTransaction
      ? { changes: 0, lastInsertRowid: 0 }
      : namingFaults(() => statement.run(values))),
  };
}

/** Opens a file, `:memory:` or a serialised database. */
export function openSqlite(source: string | Buffer, options?: Sqlite.Options): Database {
  const connection = namingFaults(() => new Sqlite(source, options));
  namingFaults(() => {
    // A reopened file falls back to NORMAL, which can lose the last commits in a power cut.
    connection.pragma('synchronous = FULL');
    // A group command rewrites the same pages again and again, so they are copied back from the log less often.
    connection.pragma('wal_autocheckpoint = 8000');
    // A statement of many rows keeps an undo log, which would otherwise be a new temporary file each time.
    connection.pragma('temp_store = MEMORY');
  });
  const statements = new LRUCache<string, SqliteStatement>({ max: 300, memoMethod: text => prepare(connection, text) });
  const database = { prepare: (text: string) => statements.memo(text), close: () => connection.close() };
  return { sql: new Kysely<Tables>({ dialect: new SqliteDialect({ database }) }), shared: false };
}

const PAGES_WORTH_COPYING = 500;

/**
 * For work that writes scattered pages. Left to itself, SQLite copies a full log back in the middle of someone's
 * commit, and a log in which no two pages are the same takes it a quarter of a second.
 */
export async function copyLogBack(db: Database): Promise<void> {
  if (db.shared)
    return;
  const { rows } = await sql<{ log: number; checkpointed: number }>`pragma wal_checkpoint(noop)`.execute(db.sql);
  if (rows.some(({ log, checkpointed }) => log - checkpointed >= PAGES_WORTH_COPYING))
    await sql`pragma wal_checkpoint(passive)`.execute(db.sql);
}
