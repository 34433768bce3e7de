import type { Database } from './database';
import type { CommandRow } from './tables';
import { addTo, DAY } from '@scent/core';
import { PairMap } from '../base/pair-map';
import { keyList } from './many';

/** For this long, the same id means the same command. */
export const ID_REMEMBERED_MS = DAY;

type Progress = Pick<CommandRow, 'actionId' | 'machineId'> & { news: Partial<CommandRow> };

export const parsePayload = (json: string | null) => JSON.parse(json ?? 'null') as Record<string, unknown> | null;

/** With `now`, only those that the ids still stand for. */
export function commandsById(db: Database, { userId, ids, now }: { userId: string; ids: string[]; now?: number }) {
  const all = db.sql.selectFrom('commands').where('id', 'in', keyList(db, ids)).where('userId', '=', userId);
  return now === undefined ? all : all.where('createdAt', '>', now - ID_REMEMBERED_MS);
}

/** A machine's part in an action: the command that first asked it, which also holds what became of the ask. */
export type Part = CommandRow & { [Field in 'order' | 'result' | 'at']: NonNullable<CommandRow[Field]> };

export function partsOf(db: Database, actionIds: string[]) {
  return db.sql.selectFrom('commands').where('actionId', 'in', keyList(db, actionIds)).where('result', 'is not', null);
}

export function partsOn(db: Database, actionIds: string[], machineIds: string[]): Promise<Part[]> {
  return partsOf(db, actionIds).where('machineId', 'in', keyList(db, machineIds)).selectAll().$castTo<Part>().execute();
}

/** What the news comes to for each part, by action and then by what is said, which for a group is usually the same. */
function gather(progress: Progress[]): Progress[][] {
  const byPart = new PairMap<string, string, Progress>();
  for (const { actionId, machineId, news } of progress) {
    const gathered = byPart.get(actionId, machineId) ?? { actionId, machineId, news: {} };
    Object.assign(gathered.news, news);
    byPart.set(actionId, machineId, gathered);
  }
  return byPart.groups().flatMap((ofAction) => {
    const alike = new Map<string, Progress[]>();
    ofAction.forEach(each => addTo(alike, JSON.stringify(each.news), each));
    return [...alike.values()];
  });
}

export async function saveProgress(tx: Database, progress: Progress[]): Promise<void> {
  for (const alike of gather(progress)) {
    const { actionId, news } = alike[0]!;
    await tx.sql.updateTable('commands')
      .set(news)
      .where('actionId', '=', actionId)
      .where('machineId', 'in', keyList(tx, alike.map(({ machineId }) => machineId)))
      .execute();
  }
}
