import { copyFileSync, existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { describe, expect, it } from 'vitest';
import { DEMO_ACCOUNT } from '../../apps/server/src/stand-in/demo-data';
import { heldAfter, power, signIn, signUp, WAIT } from '../../apps/server/src/testing/http-client';
import { pairedMachine } from '../../apps/server/src/testing/machines';
import { scratchFolder } from '../../apps/server/src/testing/scratch';
import { freshSettings, launch, oneLine, running } from './command-line';
import { ownerWithMachine } from './one-machine';

const demoUser = ({ url }) => signIn(url, DEMO_ACCOUNT);

async function statusesOf(count, call) {
  const calls = Array.from({ length: count }, () => call().then(({ status }) => status, () => 'cut off'));
  return [...new Set(await Promise.all(calls))];
}

describe('serve', () => {
  it('serves the app and its description, keeps its files private, and stops cleanly with a poll held', async () => {
    const settings = await freshSettings();
    const server = await running(['serve'], settings);
    const user = await signUp(server.url);
    expect((await user.get('/')).text).toContain('<div id="root">');
    expect((await user.get('/openapi.json')).body.paths).toHaveProperty('/commands');
    const files = ['.', ...readdirSync(settings.DATA_DIR)];
    expect(files.filter(name => statSync(join(settings.DATA_DIR, name)).mode & 0o077)).toEqual([]);

    const poll = user.get('/machines', heldAfter(await user.get('/machines'), 25));
    await Promise.all([user.get('/me'), user.get('/me')]);
    expect(await server.stop('SIGTERM')).toMatchObject({ status: 0, stderr: '' });
    expect((await poll).status).toBe(304);
    expect(readdirSync(settings.DATA_DIR)).not.toContain('scent.db-wal');
    expect(server.stdout).not.toContain(user.token);
  });

  it('refuses floods under a cap on memory, and still switches', async () => {
    const server = await running(['serve'], { ...await freshSettings(), NODE_OPTIONS: '--max-old-space-size=128' });
    const user = await signUp(server.url);
    const machine = await pairedMachine(user);
    const tooMany = JSON.stringify({ commands: Array.from({ length: 300_000 }).fill({}) });
    expect(await statusesOf(100, () => user.post('/commands', tooMany))).toEqual([400]);
    const tooLarge = await statusesOf(20, () => user.post('/commands', 'x'.repeat(20_000_000)));
    expect(tooLarge.filter(status => status !== 413 && status !== 'cut off')).toEqual([]);

    const held = heldAfter(await user.get('/machines'), 25);
    const polls = Array.from({ length: 200 }, () => user.get('/machines', held));
    expect((await Promise.race(polls)).status).toBe(429);
    expect((await user.post(`${machine.path}/commands`, power('on'), WAIT)).body.command.state).toBe('acked');
    await Promise.all(polls);
    expect((await user.get('/machines')).status).toBe(200);
  });

  it('gives one clear line for a port in use, a folder in use, or one that cannot be written', async () => {
    const taken = await freshSettings();
    await running(['serve'], taken);
    const attempt = async (changes, args = ['serve']) => launch(args, { ...await freshSettings(), ...changes }).ended;
    expect(await attempt({ PORT: taken.PORT })).toMatchObject(oneLine('in use.*set PORT'));
    expect(await attempt({ MQTT_PORT: taken.MQTT_PORT }, ['demo'])).toMatchObject(oneLine('in use.*set MQTT_PORT'));
    expect(await attempt({ DATA_DIR: taken.DATA_DIR })).toMatchObject(oneLine('Another server'));
    const belowAFile = join(taken.DATA_DIR, 'scent.db', 'below');
    expect(await attempt({ DATA_DIR: belowAFile })).toMatchObject(oneLine('Can\'t write to the data folder'));
    expect(await attempt({ HOST: '0.0.0.0' })).toMatchObject(oneLine('needs TLS'));
  });

  it('refuses a newer or a damaged database, and leaves it untouched', async () => {
    const settings = await freshSettings();
    const file = join(settings.DATA_DIR, 'scent.db');
    await (await running(['serve'], settings)).stop('SIGTERM');
    const makeNewer = () => new Sqlite(file).exec('update format set version = 99').close();
    const damage = () => writeFileSync(file, 'x'.repeat(5000));
    for (const [spoil, message] of [[makeNewer, 'newer release'], [damage, 'Can\'t open the database']]) {
      spoil();
      const before = readFileSync(file);
      expect(await launch(['serve'], settings).ended).toMatchObject(oneLine(message));
      expect(readFileSync(file).equals(before)).toBe(true);
    }
  });

  // The fixture is what release 1.0.0 stored. It never changes: a later release must open it whole.
  it('opens the database of release 1.0.0', async () => {
    const settings = await freshSettings();
    mkdirSync(settings.DATA_DIR);
    copyFileSync(new URL('fixtures/format-1.db', import.meta.url), join(settings.DATA_DIR, 'scent.db'));
    const user = await demoUser(await running(['serve'], settings));
    const { machines } = (await user.get('/machines')).body;
    const inBrief = ({ name, place, power, intensity, oilPercent, slots }) =>
      [name, place, power, intensity, oilPercent, slots.length].join();
    expect(machines.map(inBrief)).toEqual([
      'Reception,Lobby,on,6,82,0',
      'Entrance,Lobby,on,4,55,0',
      'Treatment room,Spa,on,3,94,0',
      'Sauna lounge,Spa,off,5,35,0',
      'Breakfast room,Restaurant,on,2,71,1',
      'Bar,Restaurant,off,7,100,0',
    ]);
    const { grants } = (await user.get(`/machines/${machines[0].id}/grants`)).body;
    expect(grants).toMatchObject([{ guestEmail: 'guest@example.com' }]);
    const { alerts } = (await user.get('/alerts')).body;
    expect(alerts.at(-1)).toMatchObject({ kind: 'pump', message: 'Bar has a pump fault' });
  });
});

describe('demo', () => {
  it('keeps its machines and their state across a kill, apart from a real server\'s data', async () => {
    const settings = await freshSettings();
    const first = await running(['demo'], settings);
    const user = await demoUser(first);
    const { id } = (await user.get('/machines')).body.machines.at(-1);
    await user.post(`/machines/${id}/commands`, power('on'), WAIT);
    await first.stop('SIGINT');
    await (await running(['demo'], settings)).stop('SIGKILL');

    await running(['demo'], settings);
    const connected = async () => (await user.get('/machines')).body.machines.filter(machine => machine.connected);
    await expect.poll(connected).toHaveLength(6);
    expect((await user.get('/machines')).body.machines.at(-1).power).toBe('on');
    expect((await user.post(`/machines/${id}/commands`, power('off'), WAIT)).body.command.state).toBe('acked');
    expect(readdirSync(settings.DATA_DIR)).toEqual(['demo']);
  });

  it('writes nothing with --memory', async () => {
    const settings = await freshSettings();
    const demo = await running(['demo', '--memory'], settings);
    expect(demo.stdout).toContain(`${DEMO_ACCOUNT.email} / ${DEMO_ACCOUNT.password}`);
    await demo.stop('SIGINT');
    expect(existsSync(settings.DATA_DIR)).toBe(false);
  });
});

it('backs up while the server runs, and restores once it has stopped, at no cost to oil or Activity', async () => {
  const settings = await freshSettings();
  const file = join(scratchFolder(), 'backup.db');
  const server = await running(['serve'], settings);
  const { owner, machine, view, tap } = await ownerWithMachine(server.url);
  machine.diffuser.addWork(10, 18_000);
  await expect.poll(view).toMatchObject({ oilPercent: 10 });
  expect(await launch(['backup', file], settings).ended).toMatchObject({ status: 0 });
  await owner.post(`${machine.path}/oil/reset`);
  machine.diffuser.addWork(10, 3000);
  await tap('on');

  expect(await launch(['restore', file, '--replace'], settings).ended).toMatchObject(oneLine('Another server'));
  await server.stop('SIGTERM');
  const restored = await launch(['restore', file, '--replace'], settings).ended;
  expect(restored).toMatchObject({ status: 0, stdout: expect.stringContaining('Everyone is signed out') });
  expect(restored.stdout).toContain('Oil levels date from the backup');

  const back = await signIn((await running(['serve'], settings)).url, owner);
  const listed = async () => (await back.get('/machines')).body.machines;
  await expect.poll(listed).toMatchObject([{ connected: true, power: 'on', oilPercent: 10 }]);
  expect((await back.get('/activity')).body.entries).toEqual([]);
});
