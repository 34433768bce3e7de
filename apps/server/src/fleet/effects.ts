import type { Database } from '../db/database';
import type { Deed, Effect, NewAlert, Outgoing, Progress, UserOutcome } from '../machine/change';
import type { Records } from './workspace';
import { addTo } from '@scent/core';
import { deleteActivityOf } from '../db/action-queries';
import { newAlertId } from '../db/alert-ids';
import { saveProgress } from '../db/command-queries';
import { insertMany, keyList } from '../db/many';
import { saveDeeds } from './deeds';

/** A transaction's effects by kind, so that each kind takes one statement however many machines there are. */
export type SortedEffects = {
  outgoing: Outgoing[];
  outcomes: UserOutcome[];
  progress: Progress[];
  deeds: Deed[];
  alerts: NewAlert[];
  /** Machine ids, by their former owner. */
  disowned: Map<string, string[]>;
  warnings: Extract<Effect, { type: 'warning' }>[];
};

export function sortEffects(effects: Effect[], records: Records): SortedEffects {
  const sorted: SortedEffects = {
    outgoing: [],
    outcomes: [],
    progress: [],
    deeds: [],
    alerts: [],
    disowned: new Map(),
    warnings: [],
  };
  for (const effect of effects) {
    switch (effect.type) {
      case 'send':
        // A command that a later step of the same transaction has ended never goes out.
        if (records.get(effect.machineId)?.open.some(({ wireId }) => wireId === effect.outgoing.command.id))
          sorted.outgoing.push(effect.outgoing);
        break;
      case 'outcome':
        sorted.outcomes.push(effect.outcome);
        break;
      case 'progress':
        sorted.progress.push(effect.progress);
        break;
      case 'deed':
        sorted.deeds.push(effect.deed);
        break;
      case 'alert':
        sorted.alerts.push(effect.alert);
        break;
      case 'disowned':
        addTo(sorted.disowned, effect.ownerId, effect.machineId);
        break;
      case 'warning':
        sorted.warnings.push(effect);
        break;
      default:
        effect satisfies never;
    }
  }
  return sorted;
}

export async function storeEffects(tx: Database, effects: SortedEffects, now: number): Promise<void> {
  await saveDeeds(tx, effects.deeds, now);
  await saveProgress(tx, effects.progress);
  const alerts = effects.alerts.map(alert => ({ id: newAlertId(now), at: now, read: 0 as const, ...alert }));
  await insertMany(tx, 'alerts', { rows: alerts });

  // Last, so that it also takes what this transaction has added.
  for (const [ownerId, machineIds] of effects.disowned) {
    await deleteActivityOf(tx, ownerId, machineIds);
    for (const table of ['grants', 'alerts'] as const)
      await tx.sql.deleteFrom(table).where('machineId', 'in', keyList(tx, machineIds)).execute();
  }
}
