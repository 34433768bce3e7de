import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { freePort } from './scratch';

async function onPostgres(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function startRedis(port) {
  const redis = spawn('redis-server', ['--bind', '127.0.0.1', '--port', port, '--save', '']);
  onTestFinished(() => redis.kill('SIGKILL'));
  await new Promise(resolve => redis.stdout.on('data', text => String(text).includes('Ready to accept') && resolve()));
  return { kill: () => once(redis.kill('SIGKILL') && redis, 'exit') };
}

/**
 * With TEST_DATABASE_URL set, a test gets a PostgreSQL database of its own. It gets its own Redis too, since all
 * users of one hear each other's messages. Otherwise nothing.
 */
export async function sharedServices() {
  if (!process.env.TEST_DATABASE_URL)
    return {};
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onPostgres(`create database ${name}`);
  onTestFinished(() => onPostgres(`drop database ${name} with (force)`));
  const port = await freePort();
  await startRedis(port);
  return { DATABASE_URL: new URL(name, process.env.TEST_DATABASE_URL).href, REDIS_URL: `redis://127.0.0.1:${port}` };
}
