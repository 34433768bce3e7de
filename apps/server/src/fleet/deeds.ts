import type { Database } from '../db/database';
import type { ActionRow, CommandRow } from '../db/tables';
import type { Deed } from '../machine/change';
import { poolOf } from '../db/action-pools';
import { saveActions } from '../db/action-queries';
import { insertMany } from '../db/many';
import { flag, NOTHING_LEARNED } from '../db/tables';

function actionOf({ actionId, ownerId, userId, setting, cause, place, at }: Deed): ActionRow {
  const author = { ownerId, userId, source: cause === 'button' ? 'machine' : 'server' } as const;
  const kind = { type: setting.type, cause: cause === 'button' ? null : cause };
  return { id: actionId, ...author, pool: poolOf(author), ...kind, place, size: 1, at };
}

function partOf({ actionId, ownerId, userId, machineId, setting, order, result, at }: Deed): CommandRow {
  return {
    ...NOTHING_LEARNED,
    userId,
    id: actionId,
    machineId,
    actionId,
    ownerId,
    type: setting.type,
    payload: JSON.stringify(setting.payload),
    state: 'acked',
    reason: null,
    createdAt: at,
    order,
    before: null,
    beforeOrder: null,
    result,
    madeChange: flag(result === 'done'),
    at: order,
  };
}

/** Stores each as an action on its one machine. */
export async function saveDeeds(tx: Database, deeds: Deed[]): Promise<ActionRow[]> {
  const actions = deeds.map(actionOf);
  await saveActions(tx, actions);
  // A switch-off's id comes from its time, which faulty firmware could report again long after.
  await insertMany(tx, 'commands', { rows: deeds.map(partOf), orIgnore: true });
  return actions;
}
