import type { Database } from '../db/database';
import type { ActionRow, CommandRow } from '../db/tables';
import type { Deed } from '../machine/change';
import { saveActions } from '../db/action-queries';
import { insertMany } from '../db/many';

/** Stores what a machine's button or the server did as an action on that one machine, in its owner's account. */
export async function saveDeeds(tx: Database, deeds: Deed[], now: number): Promise<void> {
  const actions: ActionRow[] = [];
  const commands: CommandRow[] = [];
  for (const { actionId, ownerId, machineId, setting, source, cause, place, order, result } of deeds) {
    const shared = { id: actionId, userId: ownerId, type: setting.type, payload: JSON.stringify(setting.payload) };
    const state = result === 'done' ? 'acked' : 'sent';
    actions.push({ ...shared, ownerId, source, cause, place, size: 1, startedAt: now, at: now });
    commands.push({ ...shared, machineId, actionId, order, state, result, before: null, reason: null, createdAt: now });
  }
  await saveActions(tx, actions);
  await insertMany(tx, 'commands', { rows: commands });
}
