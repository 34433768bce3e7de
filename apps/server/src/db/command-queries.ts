import type { Database } from './database';
import type { CommandRow } from './tables';
import { DAY } from '@scent/core';
import { PairMap } from '../base/pair-map';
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

type Kind = { progress: Progress; machineIds: string[] };

function isAlike(left: Progress, right: Progress): boolean {
  return left.actionId === right.actionId
    && left.state === right.state
    && left.reason === right.reason
    && left.result === right.result;
}

/** What the news comes to for each command, and then the machines for which that is the same. */
function kindsOf(news: Progress[]): Kind[] {
  const byCommand = new PairMap<number, string, Progress>();
  for (const { actionId, order, machineId, state, reason, result } of news) {
    const known = byCommand.get(order, machineId);
    byCommand.set(order, machineId, {
      actionId,
      order,
      machineId,
      state: state ?? known?.state,
      reason: reason ?? known?.reason,
      result: result ?? known?.result,
    });
  }
  return byCommand.groups().flatMap((ofOneOrder) => {
    const kinds: Kind[] = [];
    for (const progress of ofOneOrder) {
      const kind = kinds.find(other => isAlike(other.progress, progress));
      if (kind)
        kind.machineIds.push(progress.machineId);
      else
        kinds.push({ progress, machineIds: [progress.machineId] });
    }
    return kinds;
  });
}

/** One statement for each kind of news, which for a group is usually one. */
export async function saveProgress(tx: Database, news: Progress[]): Promise<void> {
  for (const { progress: { actionId, order, state, reason, result }, machineIds } of kindsOf(news)) {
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
