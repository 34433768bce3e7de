import type { RawBuilder } from 'kysely';
import type { Database } from './database';
import type { Tables } from './tables';
import { sql } from 'kysely';

// Any number of keys or rows travel as one parameter, so a group of any size is one short statement.

/** For `where(column, 'in', keyList(db, keys))`. */
export function keyList(db: Database, keys: readonly string[]): RawBuilder<string> {
  return db.shared
    ? sql`(select unnest(${keys}::text[]))`
    : sql`(select value from json_each(${JSON.stringify(keys)}))`;
}

type Insertion<Row> = {
  rows: readonly Row[];
  /** A row whose `id` exists has these columns replaced instead. */
  orReplace?: (keyof Row & string)[];
};

export async function insertMany<Table extends keyof Tables>(
  db: Database,
  table: Table,
  { rows, orReplace }: Insertion<Tables[Table]>,
): Promise<void> {
  if (!rows[0])
    return;
  const names = Object.keys(rows[0]);
  const columns = sql.join(names.map(name => sql.id(name)));
  const json = JSON.stringify(rows);
  // Without a `where`, SQLite would take `on conflict` for a join's condition.
  const source = db.shared
    ? sql`select ${columns} from json_populate_recordset(null::${sql.id(table)}, ${json})`
    : sql`select ${sql.join(names.map(name => sql`value ->> ${sql.lit(name)}`))} from jsonb_each(${json}) where true`;
  const replacements = orReplace?.map(name => sql`${sql.id(name)} = excluded.${sql.id(name)}`);
  const onConflict = replacements ? sql`on conflict (id) do update set ${sql.join(replacements)}` : sql``;
  await sql`insert into ${sql.id(table)} (${columns}) ${source} ${onConflict}`.execute(db.sql);
}
