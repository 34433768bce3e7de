import { sql } from 'kysely';
import { pino } from 'pino';
import { expect, it, onTestFinished } from 'vitest';
import { sharedServices } from '../../testing/services';
import { openStorage } from '../storage';
import { FORMAT_1 } from './format-1';
import { migrate } from './migrate';

it('keeps a code that was mailed before the upgrade, for its account\'s address', async () => {
  const { DATABASE_URL: databaseUrl } = await sharedServices();
  const { db, close } = await openStorage({ dataDir: null, databaseUrl }, pino({ level: 'silent' }));
  onTestFinished(close);
  const tables = new Set((await db.sql.introspection.getTables()).map(({ name }) => name));
  const drop = name => `drop table if exists "${name}" ${databaseUrl ? 'cascade' : ''}`;
  const format1 = [
    ...[...tables].filter(name => name !== 'format').map(drop),
    ...FORMAT_1,
    'update format set version = 1',
    `insert into users values ('anna', 'anna@example.com', 0, '', 'Anna', 'UTC', null, 1, 0)`,
    `insert into "mailedCodes" values ('anna', 'reset', 'hash', 99, 2)`,
  ];
  for (const statement of format1)
    await sql.raw(statement).execute(db.sql);

  await migrate(db);
  expect(await db.sql.selectFrom('mailedCodes').selectAll().execute()).toEqual([
    { userId: 'anna', purpose: 'reset', codeHash: 'hash', email: 'anna@example.com', expiresAt: 99, attempts: 2 },
  ]);
});
