import type { Database } from '../db/database';
import type { StorageSettings } from '../db/storage';
import type { MachineProfile } from '../machine/record';
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { isoTime } from '@scent/core';
import { sql } from 'kysely';
import { pino } from 'pino';
import { systemClock } from '../base/clock';
import { messageOf, StartupError } from '../base/startup-error';
import { copyData, deleteAllData } from '../db/copy';
import { inTransaction } from '../db/database';
import { migrate, readFormat } from '../db/migrations/migrate';
import { openSqlite } from '../db/sqlite';
import { openStorage } from '../db/storage';
import { createContext } from '../fleet/start-fleet';

export type RestoredGrant = { machine: string; owner: string; guestEmail: string; endsAt: string };

type Options = { replace: boolean };

const HAS_DATA = 'The database has data, which a restore would replace. Back it up first, then add --replace.';

const log = pino({ level: 'silent' });

async function bringUpToDate(backup: Database): Promise<void> {
  await migrate(backup);
  const { fleet } = createContext({ db: backup, clock: systemClock, log, send: () => {} });
  await fleet.applyToAll({ type: 'restoreFromBackup' });
}

async function liveGrants(db: Database): Promise<RestoredGrant[]> {
  const rows = await db.sql.selectFrom('grants')
    .innerJoin('machines', 'machines.id', 'grants.machineId')
    .innerJoin('users', 'users.id', 'grants.ownerId')
    .select(['machines.profile', 'users.email as owner', 'guestEmail', 'endsAt'])
    .where('revoked', '=', 0)
    .where('endsAt', '>', systemClock.now())
    .orderBy('owner')
    .execute();
  return rows.map(({ profile, owner, guestEmail, endsAt }) => {
    const { name } = JSON.parse(profile) as MachineProfile;
    return { machine: name, owner, guestEmail, endsAt: isoTime(endsAt) };
  });
}

async function replaceData(settings: StorageSettings, backup: Database, { replace }: Options): Promise<void> {
  const storage = await openStorage(settings, log, { restoring: true });
  try {
    await inTransaction(storage.db, async (tx) => {
      if (!replace && await tx.sql.selectFrom('users').select('id').limit(1).executeTakeFirst())
        throw new StartupError(HAS_DATA);
      await deleteAllData(tx);
      await copyData(backup, tx);
    });
  }
  finally {
    await storage.close();
  }
}

/** Replaces all data with a backup's, or changes nothing. Resolves with the grants that are in force again. */
export async function restore(settings: StorageSettings, file: string, options: Options): Promise<RestoredGrant[]> {
  // The work is done on a copy, so the backup itself stays as it is.
  const scratch = mkdtempSync(join(tmpdir(), 'scent-restore-'));
  let backup: Database | undefined;
  try {
    try {
      copyFileSync(file, join(scratch, 'backup.db'));
      backup = openSqlite(join(scratch, 'backup.db'));
      const { rows: [check] } = await sql<{ integrity_check: string }>`pragma integrity_check`.execute(backup.sql);
      if (check?.integrity_check !== 'ok' || await readFormat(backup) === 0)
        throw new Error('it is empty or damaged');
    }
    catch (error) {
      if (error instanceof StartupError)
        throw error;
      throw new StartupError(`Can't read ${file} as a backup: ${messageOf(error)}`);
    }
    await bringUpToDate(backup);
    await replaceData(settings, backup, options);
    return await liveGrants(backup);
  }
  finally {
    await backup?.sql.destroy();
    rmSync(scratch, { recursive: true, force: true });
  }
}
