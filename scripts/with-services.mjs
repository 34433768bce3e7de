// node scripts/with-services.mjs <command> [arguments]
// Runs a command with a throw-away PostgreSQL and Redis on loopback, named in TEST_DATABASE_URL and TEST_REDIS_URL.
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { installFromDebian, run } from './run.mjs';

const DEBIAN_POSTGRES = '/usr/lib/postgresql';
const isRoot = process.getuid() === 0;

function findPostgres() {
  const versions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES) : [];
  const folders = [...versions.map(version => join(DEBIAN_POSTGRES, version, 'bin')), ...process.env.PATH.split(':')];
  return folders.find(folder => existsSync(join(folder, 'initdb')));
}

const runs = program => !spawnSync(program, ['--version']).error;

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

const installed = {
  'postgresql': findPostgres(),
  'redis-server': runs('redis-server'),
  'pgbouncer': runs('pgbouncer') || runs('/usr/sbin/pgbouncer'),
};
const missing = Object.keys(installed).filter(name => !installed[name]);
if (missing.length > 0) {
  if (!isRoot)
    throw new Error(`Install ${missing.join(' and ')} first`);
  installFromDebian(missing);
}

const folder = mkdtempSync(join(tmpdir(), 'scent-services-'));
const data = join(folder, 'postgres');
const [postgresPort, redisPort] = [await freePort(), await freePort()];

// PostgreSQL refuses to run as root.
function postgres(program, args) {
  const asUser = isRoot ? ['runuser', '-u', 'postgres', '--'] : [];
  const command = [...asUser, join(findPostgres(), program), '-D', data, ...args];
  run(command[0], command.slice(1), { cwd: folder, stdio: ['ignore', 'ignore', 'inherit'] });
}

if (isRoot)
  run('chown', ['postgres', folder]);
chmodSync(folder, 0o700);
postgres('initdb', ['--username=scent', '--auth=trust', '--encoding=UTF8', '--no-locale']);
const postgresOptions = `-h 127.0.0.1 -p ${postgresPort} -k ${folder}`;
postgres('pg_ctl', ['start', '--wait', '--log', join(folder, 'postgres.log'), '-o', postgresOptions]);
const redisOptions = ['--bind', '127.0.0.1', '--port', String(redisPort), '--save', ''];
const redis = spawn('redis-server', redisOptions, { cwd: folder, stdio: 'ignore' });

const [command, ...args] = process.argv.slice(2);
const env = {
  ...process.env,
  TEST_DATABASE_URL: `postgres://scent@127.0.0.1:${postgresPort}/postgres`,
  TEST_REDIS_URL: `redis://127.0.0.1:${redisPort}`,
};
// Ctrl-C reaches the command too. This script stays to clean up.
process.on('SIGINT', () => {});
const { status } = spawnSync(command, args, { env, stdio: 'inherit' });

redis.kill();
postgres('pg_ctl', ['stop', '--mode=immediate']);
rmSync(folder, { recursive: true, force: true });
process.exit(status ?? 1);
