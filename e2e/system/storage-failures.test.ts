import { execFileSync } from 'node:child_process';
import { closeSync, mkdirSync, openSync, readFileSync, writeFileSync, writeSync } from 'node:fs';
import { join } from 'node:path';
import { DAY, SECOND, serialOf } from '@scent/core';
import Sqlite from 'better-sqlite3';
import { describe, expect, it, onTestFinished } from 'vitest';
import { httpClient } from '../../apps/server/src/testing/http-client';
import { BUILT, freshSettings, launch, oneLine, running } from './command-line';
import { ownerWithMachine } from './one-machine';

async function scene() {
  const settings = await freshSettings();
  const server = await running(['serve'], settings);
  const file = join(settings.DATA_DIR, 'scent.db');
  const outside = new Sqlite(file);
  onTestFinished(() => outside.close());
  const health = () => httpClient(server.url).get('/health');
  return { settings, server, file, outside, health, ...await ownerWithMachine(server.url, { power: 'on' }) };
}

const failing = cause => ({ status: 503, body: { code: 'unavailable', message: expect.stringMatching(cause) } });

// A limit of 0 on the size of its files makes every write of that one process fail.
describe.runIf(process.platform === 'linux')('a full disk', () => {
  it('is told by /health, lets reads go on, and costs no report', async () => {
    const { server, outside, health, machine, view, tap } = await scene();
    const pid = /"pid":(\d+)/.exec(server.stdout)[1];
    const limitFiles = size => execFileSync('prlimit', ['--pid', pid, `--fsize=${size}:unlimited`]);
    outside.prepare('update sessions set "expiresAt" = ?').run(Date.now() + DAY);

    limitFiles(0);
    expect(await health()).toMatchObject(failing(/disk is full/));
    expect(await tap('off')).toBe('unavailable');
    machine.diffuser.pressButton();
    expect(await view(), 'with a token that is due for renewal').toMatchObject({ power: 'on' });

    limitFiles('unlimited');
    await expect.poll(view, { timeout: 5 * SECOND }).toMatchObject({ power: 'off' });
    await expect.poll(health, { interval: 200 }).toMatchObject({ status: 200 });
    expect(await tap('on')).toBe('acked');
  });

  it('ends a start with one line, and the next start works', async () => {
    const settings = await freshSettings();
    const cramped = launch(['--fsize=8192', BUILT, 'serve'], settings, { command: 'prlimit' });
    expect(await cramped.ended).toMatchObject(oneLine('disk is full'));
    await running(['serve'], settings);
  });
});

it('lets reads go on while another program holds the write lock, and finishes a tap after a short one', async () => {
  const { outside, health, owner, tap } = await scene();
  outside.exec('begin immediate');
  const refused = tap('off');
  const startedAt = performance.now();
  for (let reads = 0; reads < 10; reads++)
    expect((await owner.get('/machines')).status).toBe(200);
  expect(performance.now() - startedAt).toBeLessThan(3 * SECOND);
  expect(await refused).toBe('unavailable');
  expect(await health()).toMatchObject(failing(/locked/));

  setTimeout(() => outside.exec('rollback'), 200);
  expect(await tap('off')).toBe('acked');
});

it('names a damaged page, and goes on with what is whole', async () => {
  const { settings, server, file, outside, health, owner } = await scene();
  const page = outside.prepare('select rootpage from sqlite_master where name = ?').pluck().get('claims');
  const pageSize = outside.pragma('page_size', { simple: true });
  outside.close();
  await server.stop('SIGTERM');
  const descriptor = openSync(file, 'r+');
  writeSync(descriptor, Buffer.alloc(pageSize, 0xFF), 0, pageSize, (page - 1) * pageSize);
  closeSync(descriptor);

  await running(['serve'], settings);
  const secret = 'a new machine';
  expect(await owner.post('/claims', { secret, serial: serialOf(secret) })).toMatchObject(failing(/damaged/));
  expect(await health()).toMatchObject(failing(/Restore a backup/));
  expect((await owner.get('/machines')).body.machines).toHaveLength(1);
});

it('refuses a database of 0 bytes, and leaves the log beside it alone', async () => {
  const settings = await freshSettings();
  const file = join(settings.DATA_DIR, 'scent.db');
  mkdirSync(settings.DATA_DIR);
  writeFileSync(file, '');
  writeFileSync(`${file}-wal`, 'the last commits');
  expect(await launch(['serve'], settings).ended).toMatchObject(oneLine('is empty. Restore a backup'));
  expect([file, `${file}-wal`].map(path => readFileSync(path, 'utf8'))).toEqual(['', 'the last commits']);
});
