import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { Database } from './database';
import type { Tables } from './tables';
import { expressionBuilder, sql } from 'kysely';

/** Does a little of a long job at each call, and resolves true if there may be more to do. */
export type Round = () => Promise<boolean>;

/** Each may lie on pages of its own in every index. */
export const ROWS_PER_ROUND = 250;

export type Condition<Table extends keyof Tables> = (row: ExpressionBuilder<Tables, Table>) => Expression<SqlBool>;

export function deleteRows<Table extends keyof Tables>(db: Database, table: Table, where: Condition<Table>): Round {
  const [name, address] = [sql.table(table), sql.ref(db.shared ? 'ctid' : 'rowid')];
  const some = sql`select ${address} from ${name} where ${where(expressionBuilder())} limit ${sql.lit(ROWS_PER_ROUND)}`;
  const deletion = sql`delete from ${name} where ${address} in (${some})`;
  return async () => Boolean((await deletion.execute(db.sql)).numAffectedRows);
}
