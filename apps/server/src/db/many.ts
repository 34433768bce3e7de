import type { RawBuilder } from 'kysely';
import type { Database } from './database';
import type { Tables } from './tables';
import { CompiledQuery, sql } from 'kysely';

/** For `where(column, 'in', keyList(db, keys))`. Any number of keys travel as one parameter. */
export function keyList(db: Database, keys: readonly string[]): RawBuilder<string> {
  return db.shared
    ? sql`(select unnest(${keys}::text[]))`
    : sql`(select value from json_each(${JSON.stringify(keys)}))`;
}

type Insertion<Row> = {
  rows: readonly Row[];
  /** A row whose `id` exists has these columns replaced instead. */
  orReplace?: (keyof Row & string)[];
  /** A row whose key exists is left out. */
  orIgnore?: boolean;
};

/** SQLite keeps each statement that it has prepared, so they come in few sizes. */
const ROWS_PER_STATEMENT = 32;

const quoted = (name: string) => `"${name}"`;
const times = (count: number, text: string) => Array.from({ length: count }).fill(text).join();

/** PostgreSQL gets all rows as one JSON value, in one round trip. SQLite has none to save, and binds each value. */
export async function insertMany<Table extends keyof Tables>(
  db: Database,
  table: Table,
  { rows, orReplace, orIgnore }: Insertion<Tables[Table]>,
): Promise<void> {
  if (!rows[0])
    return;
  const names = Object.keys(rows[0]) as (keyof Tables[Table] & string)[];
  const columns = names.map(quoted).join();
  const replacements = orReplace?.map(quoted).map(column => `${column} = excluded.${column}`).join();
  const ignoring = orIgnore ? 'on conflict do nothing' : '';
  const onConflict = replacements ? `on conflict (id) do update set ${replacements}` : ignoring;
  const insert = (source: string, values: unknown[]) =>
    db.sql.executeQuery(CompiledQuery.raw(`insert into "${table}" (${columns}) ${source} ${onConflict}`, values));

  if (db.shared) {
    await insert(`select ${columns} from json_populate_recordset(null::"${table}", $1)`, [JSON.stringify(rows)]);
    return;
  }
  for (let from = 0; from < rows.length; from += ROWS_PER_STATEMENT) {
    const some = rows.slice(from, from + ROWS_PER_STATEMENT);
    const values: unknown[] = [];
    some.forEach(row => names.forEach(name => values.push(row[name])));
    await insert(`values ${times(some.length, `(${times(names.length, '?')})`)}`, values);
  }
}
