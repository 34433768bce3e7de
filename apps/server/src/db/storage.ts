import type { Logger } from 'pino';
import type { Database } from './database';
import { closeSync, mkdirSync, openSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { messageOf, StartupError } from '../base/startup-error';
import { StorageError } from '../base/storage-error';
import { migrate, readFormat } from './migrations/migrate';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';

export const DATABASE_FILE = 'scent.db';

/** Without a `dataDir` or a `databaseUrl`, nothing is kept. */
export type StorageSettings = { dataDir: string | null; databaseUrl?: string };
export type Storage = { db: Database; close: () => Promise<void> };

/** SQLite gives its journal the mode of the database file, so making that file private covers both. */
function privateFile(dataDir: string, name: string): string {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    closeSync(openSync(join(dataDir, name), 'a', 0o600));
    return join(dataDir, name);
  }
  catch (error) {
    const remedy = 'Set DATA_DIR to a folder that you can write to.';
    throw new StartupError(`Can't write to the data folder ${dataDir} (${messageOf(error)}). ${remedy}`);
  }
}

/** The system drops this lock when the process ends, even by `kill -9`. */
function lockFolder(dataDir: string): Sqlite.Database {
  const lock = new Sqlite(privateFile(dataDir, 'server.lock'), { timeout: 0 });
  try {
    return lock.exec('pragma journal_mode = memory; begin exclusive');
  }
  catch (error) {
    lock.close();
    throw new StartupError(error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY'
      ? `Another server is using the data folder ${dataDir}. Stop it, or set DATA_DIR to another folder.`
      : `Can't write to the data folder ${dataDir}: ${messageOf(error)}`);
  }
}

async function openPostgresStorage(url: string, log: Logger, restoring: boolean): Promise<Storage> {
  const migrating = openPostgres(url, { patient: true });
  await migrate(migrating, log).finally(() => migrating.sql.destroy());
  const onLostConnection = (error: Error) => log.warn({ reason: error.message }, 'Lost a database connection');
  const db = openPostgres(url, { onLostConnection, patient: restoring });
  return { db, close: () => db.sql.destroy() };
}

async function openFile(file: string, log: Logger): Promise<Database> {
  const db = openSqlite(file);
  try {
    await readFormat(db);
    await sql`pragma journal_mode = wal`.execute(db.sql);
    await migrate(db, log);
    // An upgrade is one transaction, and SQLite would keep its log at that size.
    await sql`pragma wal_checkpoint(truncate)`.execute(db.sql);
    // Waiting for another program's lock blocks the whole process, reads included. The fleet tries again instead.
    await sql`pragma busy_timeout = 5`.execute(db.sql);
    return db;
  }
  catch (error) {
    await db.sql.destroy();
    throw error;
  }
}

async function openFolder(dataDir: string, log: Logger, restoring: boolean): Promise<Storage> {
  const lock = lockFolder(dataDir);
  const file = join(dataDir, DATABASE_FILE);
  const found = statSync(file, { throwIfNoEntry: false });
  try {
    // SQLite would take it for a new database, and delete the log beside it.
    if (found?.size === 0 && !restoring)
      throw new StartupError(`The database ${file} is empty. Restore a backup, or delete the file to start anew.`);
    const db = await openFile(privateFile(dataDir, DATABASE_FILE), log);
    return { db, close: () => db.sql.destroy().finally(() => lock.close()) };
  }
  catch (error) {
    if (!found)
      ['', '-wal', '-shm'].forEach(suffix => rmSync(file + suffix, { force: true }));
    lock.close();
    throw error;
  }
}

/** Opens the server's database for writing and brings its format up to date. */
export async function openStorage(
  settings: StorageSettings,
  log: Logger,
  { restoring = false } = {},
): Promise<Storage> {
  const { dataDir, databaseUrl } = settings;
  try {
    if (databaseUrl)
      return await openPostgresStorage(databaseUrl, log, restoring);
    if (dataDir)
      return await openFolder(dataDir, log, restoring);
    const db = await openFile(':memory:', log);
    return { db, close: () => db.sql.destroy() };
  }
  catch (error) {
    throw asStartupError(error);
  }
}

export function asStartupError(error: unknown): StartupError {
  if (error instanceof StartupError)
    return error;
  const cause = error instanceof StorageError ? ` (${messageOf(error.cause)})` : '';
  return new StartupError(`Can't open the database: ${messageOf(error)}${cause}`);
}
