import { copyFileSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { freshSettings, running } from './command-line';

it('says in the log when it upgrades the database, and only then', async () => {
  const settings = await freshSettings();
  async function linesOfAStart(env) {
    const { stdout } = await (await running(['serve'], env)).stop('SIGTERM');
    return stdout.match(/Upgrad\w+ the database/g) ?? [];
  }
  mkdirSync(settings.DATA_DIR);
  copyFileSync(new URL('fixtures/format-1.db', import.meta.url), join(settings.DATA_DIR, 'scent.db'));
  expect(await linesOfAStart(settings)).toEqual(['Upgrading the database', 'Upgraded the database']);
  expect(await linesOfAStart(settings)).toEqual([]);
  expect(await linesOfAStart(await freshSettings())).toEqual([]);
});
