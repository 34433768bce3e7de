import type { UserOutcome } from '../fleet/change-feed';
import type { Database } from './database';
import type { CommandRow } from './tables';
import { insertMany, queryByKeys } from './bulk';

export const insertCommands = insertMany('commands', ['userId', 'id', 'machineId', 'type', 'payload', 'state', 'reason', 'createdAt']);

const selectCommands = queryByKeys((db, ids) => db.sql.selectFrom('commands').selectAll().where('userId', '=', '').where('id', 'in', ids));

const updateCommands = queryByKeys((db, ids) => db.sql.updateTable('commands')
  .set({ state: 'failed', reason: '' })
  .where('userId', '=', '')
  .where('id', 'in', ids));

export function findCommands(db: Database, userId: string, ids: string[]): Promise<CommandRow[]> {
  return selectCommands(db, ids, [userId]);
}

/** One statement for each run of like outcomes, in order. A group's acknowledgements are one run. */
export async function saveOutcomes(tx: Database, outcomes: UserOutcome[]): Promise<void> {
  let ids: string[] = [];
  for (const [index, { id, userId, state, reason }] of outcomes.entries()) {
    ids.push(id);
    const next = outcomes[index + 1];
    if (next?.userId !== userId || next.state !== state || next.reason !== reason) {
      await updateCommands(tx, ids, [state, reason ?? null, userId]);
      ids = [];
    }
  }
}
