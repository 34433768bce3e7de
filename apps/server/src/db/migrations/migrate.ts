import type { Logger } from 'pino';
import type { Database } from '../database';
import type { MigrationStep } from './step';
import { sql } from 'kysely';
import { StartupError } from '../../base/startup-error';
import { inTransaction } from '../database';
import { FORMAT_1 } from './format-1';
import { FORMAT_2 } from './format-2';
import { FORMAT_3 } from './format-3';

/** Each entry takes the format one version further. A released entry never changes. */
const FORMATS: MigrationStep[][] = [
  FORMAT_1,
  FORMAT_2,
  FORMAT_3,
];

export const FORMAT_VERSION = FORMATS.length;
const MIGRATION_LOCK = 0x5CE27;

/** 0 for an empty database. Only reads, so a database that it refuses stays untouched. */
export async function readFormat(db: Database): Promise<number> {
  const { rows } = await (db.shared
    ? sql`select 1 from pg_tables where schemaname = current_schema() and tablename = 'format'`
    : sql`select 1 from sqlite_master where name = 'format'`).execute(db.sql);
  if (rows.length === 0)
    return 0;
  const { version } = await db.sql.selectFrom('format').select('version').executeTakeFirstOrThrow();
  if (version > FORMAT_VERSION) {
    const remedy = `This server reads up to format ${FORMAT_VERSION}: upgrade it.`;
    throw new StartupError(`The database has format ${version}, from a newer release. ${remedy}`);
  }
  return version;
}

/** All steps share one transaction, so a failure leaves the old format whole. */
export async function migrate(db: Database, log?: Logger): Promise<void> {
  const upgraded = await inTransaction(db, async (tx) => {
    if (tx.shared)
      await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(tx.sql);
    const version = await readFormat(tx);
    if (version === FORMAT_VERSION)
      return false;
    if (version > 0)
      log?.info({ from: version, to: FORMAT_VERSION }, 'Upgrading the database. A large one takes minutes');
    await sql`create table if not exists format (version integer not null)`.execute(tx.sql);
    for (const step of FORMATS.slice(version).flat())
      await (typeof step === 'string' ? sql.raw(step).execute(tx.sql) : step(tx));
    await tx.sql.deleteFrom('format').execute();
    await tx.sql.insertInto('format').values({ version: FORMAT_VERSION }).execute();
    return version > 0;
  });
  if (upgraded)
    log?.info('Upgraded the database');
}
