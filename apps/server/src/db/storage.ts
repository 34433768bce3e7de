import type { Logger } from 'pino';
import type { Database } from './database';
import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { messageOf, StartupError } from '../base/startup-error';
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
    throw new StartupError(`Can't write to the data folder ${dataDir} (${messageOf(error)}). Set DATA_DIR to a folder that you can write to.`);
  }
}

/** The system drops this lock when the process ends, even by `kill -9`. */
function lockFolder(dataDir: string): Sqlite.Database {
  const lock = new Sqlite(privateFile(dataDir, 'server.lock'), { timeout: 0 });
  try {
    return lock.exec('pragma journal_mode = memory; begin exclusive');
  }
  catch {
    lock.close();
    throw new StartupError(`Another server is using the data folder ${dataDir}. Stop it, or set DATA_DIR to another folder.`);
  }
}

/** Opens the server's database for writing and brings its format up to date. */
export async function openStorage({ dataDir, databaseUrl }: StorageSettings, log: Logger): Promise<Storage> {
  const lock = dataDir && !databaseUrl ? lockFolder(dataDir) : undefined;
  let db: Database | undefined;
  const close = async () => {
    await db?.sql.destroy();
    lock?.close();
  };
  try {
    db = databaseUrl
      ? openPostgres(databaseUrl, error => log.warn({ reason: error.message }, 'Lost a database connection'))
      : openSqlite(dataDir ? privateFile(dataDir, DATABASE_FILE) : ':memory:');
    await readFormat(db);
    if (!db.shared)
      await sql`pragma journal_mode = wal`.execute(db.sql);
    await migrate(db);
    return { db, close };
  }
  catch (error) {
    await close();
    throw error instanceof StartupError ? error : new StartupError(`Can't open the database: ${messageOf(error)}`);
  }
}
