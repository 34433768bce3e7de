import { sql } from 'kysely';
import { pino } from 'pino';
import { expect, it } from 'vitest';
import { scratchFolder } from '../testing/scratch';
import { openStorage } from './storage';

const FULL = 2;

// `kill -9` can't show this, as the system's cache outlives the process.
it('syncs every commit to disk, also once the file has been opened again', async () => {
  const dataDir = scratchFolder();
  for (const opening of ['first', 'second']) {
    const { db, close } = await openStorage({ dataDir }, pino({ level: 'silent' }));
    const { rows } = await sql`select * from pragma_journal_mode, pragma_synchronous`.execute(db.sql).finally(close);
    expect(rows, opening).toEqual([{ journal_mode: 'wal', synchronous: FULL }]);
  }
});
