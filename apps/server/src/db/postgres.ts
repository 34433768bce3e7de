import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type { Duplex } from 'node:stream';
import type { Database } from './database';
import type { Tables } from './tables';
import { SECOND } from '@scent/core';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { StorageError } from '../base/storage-error';

/** A connection that says nothing for this long is taken for dead, as it is after a failover. */
const SILENCE_MS = 4 * SECOND;
const CLOSE_GRACE_MS = SECOND;

// Set in each transaction, since PgBouncer refuses them at start-up and shares sessions. The last one
// keeps a frozen server from holding machines locked against the others.
const BEGIN_WITH_LIMITS = `begin;
  set local lock_timeout = 250;
  set local statement_timeout = 3000;
  set local idle_in_transaction_session_timeout = 5000`;

type Options = {
  onLostConnection?: (error: Error) => void;
  /** For migrations, backups and restores, which may take any time. */
  patient?: boolean;
};

/** By the class of PostgreSQL's error code. An error without one comes from the connection. */
function asFault(error: unknown): unknown {
  const options = { cause: error };
  if (!(error instanceof pg.DatabaseError))
    return new StorageError('failing', 'PostgreSQL can\'t be reached', options);
  const code = error.code ?? '';
  if (code === '55P03' || code === '40P01')
    return new StorageError('locked', 'Another program has locked the database', options);
  if (code === 'XX001' || code === 'XX002')
    return new StorageError('damaged', 'The database is damaged. Restore a backup', options);
  return /^(?:08|25006|25P03|53|57|58)/.test(code)
    ? new StorageError('failing', `PostgreSQL says: ${error.message}`, options)
    : error;
}

export function openPostgres(url: string, { onLostConnection = () => {}, patient }: Options = {}): Database {
  const types = new pg.TypeOverrides();
  // Every bigint here is a time in ms or a count, well inside a double.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString: url, types, connectionTimeoutMillis: SILENCE_MS });
  const sockets = new Set<Duplex>();
  const socketsInUse = new Set<Duplex>();
  pool.on('error', onLostConnection);
  pool.on('connect', (client) => {
    // A connection that is in use reports its loss to the query, and must not throw as well.
    client.on('error', () => {});
    const { stream } = client.connection;
    sockets.add(stream.once('close', () => sockets.delete(stream)));
  });

  /** The idle ones go too, or each would cost another request its wait. */
  function cutSilent(silent: Duplex): void {
    for (const socket of sockets) {
      if (socket === silent || !socketsInUse.has(socket))
        socket.destroy();
    }
  }

  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect().catch((error: unknown) => Promise.reject(asFault(error)));
    const { stream } = client.connection;
    socketsInUse.add(stream);
    const query = async (text: string, values: unknown[]) => {
      const timer = patient ? undefined : setTimeout(cutSilent, SILENCE_MS, stream);
      return client.query(text === 'begin' && !patient ? BEGIN_WITH_LIMITS : text, values)
        .catch((error: unknown) => Promise.reject(asFault(error)))
        .finally(() => clearTimeout(timer));
    };
    const release = () => {
      socketsInUse.delete(stream);
      client.release(stream.destroyed);
    };
    // Kysely's type also takes a cursor, which nothing here uses.
    return { query: query as unknown as PostgresPoolClient['query'], release };
  }

  async function end(): Promise<void> {
    setTimeout(() => sockets.forEach(socket => socket.destroy()), CLOSE_GRACE_MS).unref();
    await pool.end();
  }

  const guarded: PostgresPool = { connect, end };
  return { sql: new Kysely<Tables>({ dialect: new PostgresDialect({ pool: guarded }) }), shared: true };
}
