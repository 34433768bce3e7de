import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { onTestFinished } from 'vitest';

async function onPostgres(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** With TEST_DATABASE_URL and TEST_REDIS_URL set, a test gets a PostgreSQL database of its own. Otherwise nothing. */
export async function sharedServices() {
  if (!process.env.TEST_DATABASE_URL)
    return {};
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onPostgres(`create database ${name}`);
  onTestFinished(() => onPostgres(`drop database ${name} with (force)`));
  return { DATABASE_URL: new URL(name, process.env.TEST_DATABASE_URL).href, REDIS_URL: process.env.TEST_REDIS_URL };
}
