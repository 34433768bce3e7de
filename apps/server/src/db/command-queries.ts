import type { Outcome } from '@scent/core';
import type { Database } from './database';
import type { CommandRow } from './tables';
import { keyList } from './many';

type Ending = Pick<Outcome, 'id' | 'state' | 'reason'> & { userId: string };

export function findCommands(db: Database, userId: string, ids: string[]): Promise<CommandRow[]> {
  return db.sql.selectFrom('commands')
    .selectAll()
    .where('userId', '=', userId)
    .where('id', 'in', keyList(db, ids))
    .execute();
}

/** One statement for each kind of outcome. A command that was sent and settled at one go ends as settled. */
export async function saveOutcomes(tx: Database, outcomes: Ending[]): Promise<void> {
  const kinds = new Map<string, Ending & { ids: string[] }>();
  for (const outcome of outcomes) {
    const key = `${outcome.userId} ${outcome.state} ${outcome.reason}`;
    const kind = kinds.get(key) ?? { ...outcome, ids: [] };
    kinds.set(key, kind);
    kind.ids.push(outcome.id);
  }
  for (const { userId, state, reason = null, ids } of kinds.values()) {
    await tx.sql.updateTable('commands')
      .set({ state, reason })
      .where('userId', '=', userId)
      .where('id', 'in', keyList(tx, ids))
      .where('state', 'not in', ['acked', 'failed'])
      .execute();
  }
}
