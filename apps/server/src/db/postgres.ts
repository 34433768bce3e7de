import type { Database } from './database';
import type { Tables } from './tables';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

export function openPostgres(url: string, onLostConnection: (error: Error) => void): Database {
  const types = new pg.TypeOverrides();
  // Every bigint here is a time in ms or a count, well inside a double.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: url,
    types,
    connectionTimeoutMillis: 5000,
    // A frozen server must not keep machines locked against the others.
    idle_in_transaction_session_timeout: 5000,
  });
  pool.on('error', onLostConnection);
  // A connection that is in use reports its loss to the query, and must not throw as well.
  pool.on('connect', client => client.on('error', () => {}));
  return { sql: new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) }), shared: true };
}
