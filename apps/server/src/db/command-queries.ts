import type { Database } from './database';
import type { CommandRow } from './tables';
import { DAY } from '@scent/core';
import { keyList } from './many';

/** For this long, the same id means the same command. */
const ID_REMEMBERED_MS = DAY;

/** News of a command that its machine has taken up. */
export type Progress = Pick<CommandRow, 'actionId' | 'machineId'> & { order: number } & ProgressFields;
type ProgressFields = Partial<Pick<CommandRow, 'state' | 'reason' | 'result'>>;

export function commandsById(db: Database, { userId, ids, now }: { userId: string; ids: string[]; now: number }) {
  return db.sql.selectFrom('commands')
    .selectAll()
    .where('id', 'in', keyList(db, ids))
    .where('userId', '=', userId)
    .where('createdAt', '>', now - ID_REMEMBERED_MS);
}

/** For each of these machines, the command that now stands for it in the action. */
export function partsOfAction(db: Database, actionId: string, machineIds: string[]): Promise<CommandRow[]> {
  return db.sql.selectFrom('commands')
    .selectAll()
    .where('actionId', '=', actionId)
    .where('machineId', 'in', keyList(db, machineIds))
    .where('result', 'is not', null)
    .execute();
}

/** For machines on which the action is being tried again. */
export async function retireParts(tx: Database, actionId: string, machineIds: string[]): Promise<void> {
  if (machineIds.length === 0)
    return;
  await tx.sql.updateTable('commands')
    .set({ result: null })
    .where('actionId', '=', actionId)
    .where('machineId', 'in', keyList(tx, machineIds))
    .execute();
}

/** One statement for each kind of news, which for a group is usually one. */
export async function saveProgress(tx: Database, news: Progress[]): Promise<void> {
  const byCommand = new Map<string, Progress>();
  for (const progress of news) {
    const key = `${progress.actionId} ${progress.order} ${progress.machineId}`;
    byCommand.set(key, Object.assign(byCommand.get(key) ?? {}, progress));
  }
  const kinds = new Map<string, { progress: Progress; machineIds: string[] }>();
  for (const progress of byCommand.values()) {
    const key = `${progress.actionId} ${progress.order} ${progress.state} ${progress.reason} ${progress.result}`;
    const kind = kinds.get(key) ?? { progress, machineIds: [] };
    kinds.set(key, kind);
    kind.machineIds.push(progress.machineId);
  }
  for (const { progress: { actionId, order, state, reason, result }, machineIds } of kinds.values()) {
    await tx.sql.updateTable('commands')
      .set(row => ({
        state,
        reason,
        // One that a later try has replaced stays without a result.
        result: result && row.case().when('result', 'is', null).then(null).else(result).end(),
      }))
      .where('actionId', '=', actionId)
      .where('machineId', 'in', keyList(tx, machineIds))
      .where('order', '=', order)
      .execute();
  }
}
