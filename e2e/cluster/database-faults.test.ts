import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, writeFileSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@scent/core';
import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { httpClient, power, WAIT } from '../../apps/server/src/testing/http-client';
import { pairedMachine } from '../../apps/server/src/testing/machines';
import { freePort, scratchFolder } from '../../apps/server/src/testing/scratch';
import { sharedServices } from '../../apps/server/src/testing/services';
import { freshSettings, running } from '../system/command-line';
import { ownerWithMachine } from '../system/one-machine';

const serve = async services => running(['serve'], { ...await freshSettings(), ...services });

function onPort(services, port) {
  return { ...services, DATABASE_URL: Object.assign(new URL(services.DATABASE_URL), { port }).href };
}

async function openTransaction({ DATABASE_URL }) {
  const client = new pg.Client(DATABASE_URL);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin');
  return client;
}

/** A server whose way to PostgreSQL the test can break. */
async function serverBehindRelay() {
  const services = await sharedServices();
  const { hostname, port } = new URL(services.DATABASE_URL);
  const sockets = new Set();
  const way = { open: true };
  const relay = createServer({ allowHalfOpen: true }, (near) => {
    if (!way.open)
      return near.destroy();
    const far = connect(port, hostname);
    [near, far].forEach(socket => sockets.add(socket.on('error', () => {})));
    near.pipe(far).pipe(near);
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  const cut = () => sockets.forEach(socket => socket.destroy());
  onTestFinished(() => relay.close() && cut());

  const server = await serve(onPort(services, relay.address().port));
  const silence = () => sockets.forEach(socket => socket.unpipe().pause());
  const health = () => httpClient(server.url).get('/health');
  return { server, way, cut, silence, health, ...await ownerWithMachine(server.url, { power: 'on' }) };
}

it('fails only the machine whose row is locked, on both servers and within its own group', async () => {
  const services = await sharedServices();
  const servers = await Promise.all([serve(services), serve(services)]);
  const neighbours = await Promise.all(servers.map(({ url }) => ownerWithMachine(url)));
  const { owner, machine: locked, tap, view } = await ownerWithMachine(servers[0].url);
  const sibling = await pairedMachine(owner);

  const outside = await openTransaction(services);
  await outside.query('select from "machineStates" where id = $1 for update', [locked.id]);

  locked.diffuser.setFault('pump');
  const commands = [locked, sibling].map(({ id }) => power('on', { machineId: id }));
  const group = owner.post('/commands', { commands }, WAIT);
  expect(await Promise.all(neighbours.map(neighbour => neighbour.tap('on')))).toEqual(['acked', 'acked']);
  expect((await group).body.commands.map(({ state }) => state)).toEqual(['failed', 'acked']);
  expect((await httpClient(servers[0].url).get('/health')).status).toBe(200);

  await outside.query('rollback');
  await expect.poll(view).toMatchObject({ fault: 'pump', power: 'off' });
  expect(await tap('on')).toBe('acked');
});

it('goes on for a neighbour while the row of another account\'s open command is locked', async () => {
  const services = await sharedServices();
  const { url } = await serve(services);
  const [{ owner, machine }, neighbour] = await Promise.all([ownerWithMachine(url), ownerWithMachine(url)]);
  machine.conditions.withholdAcks = true;
  await owner.post(`${machine.path}/commands`, power('on'));
  const outside = await openTransaction(services);
  await outside.query('select from commands for update');
  machine.conditions.withholdAcks = false;

  // The command is repeated after 2 s, and from then on its acknowledgement can't be stored.
  const until = Date.now() + 5 * SECOND;
  for (let count = 0; Date.now() < until; count++)
    expect(await neighbour.tap(count % 2 ? 'off' : 'on')).toBe('acked');
  expect(machine.flash.power).toBe('on');
});

it('recovers by itself when its connections go silent', async () => {
  const { silence, tap } = await serverBehindRelay();
  silence();
  expect(await Promise.race([tap('off'), sleep(9 * SECOND, 'hangs')])).toBe('unavailable');
  await expect.poll(() => tap('off')).toBe('acked');
});

it('stops on SIGTERM while its connections are silent', async () => {
  const { server, silence, tap } = await serverBehindRelay();
  silence();
  tap('off').catch(() => {});
  await sleep(200);
  expect(await Promise.race([server.stop('SIGTERM'), sleep(15 * SECOND, 'runs on')])).toMatchObject({ status: 0 });
});

it('says that PostgreSQL is away, and takes the newest report when it is back', async () => {
  const { way, cut, health, machine, view } = await serverBehindRelay();
  way.open = false;
  cut();
  for (let presses = 0; presses < 3; presses++)
    machine.diffuser.pressButton();
  expect(await health()).toMatchObject({ status: 503, body: { message: 'PostgreSQL can\'t be reached' } });
  await sleep(SECOND);

  way.open = true;
  await expect.poll(view, { timeout: 5 * SECOND }).toMatchObject({ power: 'off', connected: true });
  await expect.poll(health, { interval: 200 }).toMatchObject({ status: 200 });
});

it.each(['session', 'transaction'])('works through PgBouncer in %s mode', async (mode) => {
  const services = await sharedServices();
  const { hostname, port, username } = new URL(services.DATABASE_URL);
  const [folder, listenPort] = [scratchFolder(), await freePort()];
  const config = join(folder, 'pgbouncer.ini');
  chmodSync(folder, 0o755);
  writeFileSync(config, [
    '[databases]',
    `* = host=${hostname} port=${port} user=${username}`,
    '[pgbouncer]',
    'listen_addr = 127.0.0.1',
    `listen_port = ${listenPort}`,
    'unix_socket_dir =',
    'auth_type = any',
    `pool_mode = ${mode}`,
  ].join('\n'));
  // It refuses to run as root.
  const asUser = process.getuid() === 0 ? ['--user', 'postgres'] : [];
  const bouncer = spawn('pgbouncer', [...asUser, config], { env: { PATH: `${process.env.PATH}:/usr/sbin` } });
  onTestFinished(() => bouncer.kill('SIGKILL'));
  await new Promise(resolve => bouncer.stderr.on('data', text => String(text).includes('process up') && resolve()));

  const { tap } = await ownerWithMachine((await serve(onPort(services, listenPort))).url);
  expect(await tap('on')).toBe('acked');
});
