import type { Database } from '../db/database';
import type { StorageSettings } from '../db/storage';
import { closeSync, existsSync, openSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { messageOf, StartupError } from '../base/startup-error';
import { copyData } from '../db/copy';
import { inTransaction } from '../db/database';
import { FORMAT_VERSION, migrate, readFormat } from '../db/migrations/migrate';
import { openPostgres } from '../db/postgres';
import { openSqlite } from '../db/sqlite';
import { DATABASE_FILE } from '../db/storage';

const OTHER_FORMAT = 'The database is empty or from an older release. Back it up with the release that runs on it.';

function openSource({ dataDir, databaseUrl }: StorageSettings & { dataDir: string }): Database {
  if (databaseUrl)
    return openPostgres(databaseUrl, { patient: true });
  const file = join(dataDir, DATABASE_FILE);
  if (!existsSync(file))
    throw new StartupError(`There is no database in ${dataDir}. Set DATA_DIR as for the server.`);
  return openSqlite(file, { fileMustExist: true });
}

/** Writes one moment's data to a new SQLite file. The server can keep running. */
export async function backUp(settings: StorageSettings & { dataDir: string }, file: string): Promise<void> {
  if (existsSync(file))
    throw new StartupError(`${file} exists already. Choose another name.`);
  const source = openSource(settings);
  // Under another name until it is whole, so that a backup cut short is never taken for one.
  const unfinished = `${file}.${process.pid}.part`;
  let target: Database | undefined;
  try {
    if (await readFormat(source) !== FORMAT_VERSION)
      throw new StartupError(OTHER_FORMAT);
    closeSync(openSync(unfinished, 'wx', 0o600));
    const copy = target = openSqlite(unfinished);
    await migrate(copy);
    await inTransaction(source, async (snapshot) => {
      if (snapshot.shared)
        await sql`set transaction isolation level repeatable read`.execute(snapshot.sql);
      await inTransaction(copy, tx => copyData(snapshot, tx));
    });
    await copy.sql.destroy();
    renameSync(unfinished, file);
  }
  catch (error) {
    await target?.sql.destroy();
    rmSync(unfinished, { force: true });
    throw error instanceof StartupError ? error : new StartupError(`The backup failed: ${messageOf(error)}`);
  }
  finally {
    await source.sql.destroy();
  }
}
