import type { Compilable } from 'kysely';
import type { Database } from './database';
import type { Tables } from './tables';
import { CompiledQuery, sql } from 'kysely';

// Queries over many rows are the hot path of a group command. They come in a few sizes, all powers
// of two, so that each is compiled once here and prepared once by the database.

const MAX_KEYS = 1024;
const MAX_ROWS = 128;

function compiledBySize<Row>(build: (db: Database, size: number) => Compilable<Row>) {
  const texts = new Map<number, string>();
  return async (db: Database, size: number, parameters: unknown[]): Promise<Row[]> => {
    const key = db.shared ? -size : size;
    const text = texts.get(key) ?? build(db, size).compile().sql;
    texts.set(key, text);
    return (await db.sql.executeQuery<Row>(CompiledQuery.raw(text, parameters))).rows;
  };
}

/** A query that is compiled once. `build` uses stand-in values; the real ones are passed in the same order. */
export function preparedQuery<Row>(build: (db: Database) => Compilable<Row>) {
  const run = compiledBySize(build);
  return (db: Database, parameters: unknown[]): Promise<Row[]> => run(db, 1, parameters);
}

/**
 * A query whose last parameters are a list of keys. `build` is given stand-in keys and may use
 * stand-in values before them; the real ones are passed in the same order as `leading`.
 */
export function queryByKeys<Row>(build: (db: Database, keys: string[]) => Compilable<Row>) {
  const run = compiledBySize((db, size) => build(db, Array.from<string>({ length: size }).fill('')));
  return async (db: Database, keys: string[], leading: unknown[] = []): Promise<Row[]> => {
    const rows: Row[] = [];
    for (let from = 0; from < keys.length; from += MAX_KEYS) {
      const parameters = [...leading, ...keys.slice(from, from + MAX_KEYS)];
      const size = 2 ** Math.ceil(Math.log2(parameters.length - leading.length));
      while (parameters.length < leading.length + size)
        parameters.push(null);
      rows.push(...await run(db, size, parameters));
    }
    return rows;
  };
}

type Column<Table extends keyof Tables> = keyof Tables[Table] & string;

/** Inserts rows. A row whose `id` exists has its `overwrite` columns replaced instead, if any are named. */
export function insertMany<Table extends keyof Tables>(table: Table, columns: Column<Table>[], overwrite: Column<Table>[] = []) {
  const run = compiledBySize((db, size) => {
    const row = sql`(${sql.join(columns.map(() => null))})`;
    const replacements = overwrite.map(column => sql`${sql.id(column)} = excluded.${sql.id(column)}`);
    const query = sql`insert into ${sql.id(table)} (${sql.join(columns.map(column => sql.id(column)))})
      values ${sql.join(Array.from({ length: size }).fill(row))}
      ${overwrite.length > 0 ? sql`on conflict (id) do update set ${sql.join(replacements)}` : sql``}`;
    return { compile: () => query.compile(db.sql) };
  });
  return async (db: Database, rows: Tables[Table][]): Promise<void> => {
    for (let from = 0, size = MAX_ROWS; from < rows.length; from += size) {
      while (from + size > rows.length)
        size /= 2;
      const parameters: unknown[] = [];
      for (const row of rows.slice(from, from + size)) {
        for (const column of columns)
          parameters.push(row[column]);
      }
      await run(db, size, parameters);
    }
  };
}
