import type { Database } from '../db/database';
import type { ActionRow } from '../db/tables';
import type { Deed, Effect, NewAlert, Outgoing, Progress, UserOutcome } from '../machine/change';
import type { Records } from './workspace';
import { saveProgress } from '../db/command-queries';
import { insertMany, keyList } from '../db/many';
import { newTimeId } from '../db/time-ids';
import { saveDeeds } from './deeds';

/** A transaction's effects by kind, so that each kind takes one statement however many machines there are. */
export type SortedEffects = {
  outgoing: Outgoing[];
  outcomes: UserOutcome[];
  progress: Progress[];
  deeds: Deed[];
  alerts: NewAlert[];
  /** The ids of machines that were removed. */
  disowned: string[];
  warnings: Extract<Effect, { type: 'warning' }>[];
};

export function sortEffects(effects: Effect[], records: Records): SortedEffects {
  const sorted: SortedEffects = {
    outgoing: [],
    outcomes: [],
    progress: [],
    deeds: [],
    alerts: [],
    disowned: [],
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
        sorted.disowned.push(effect.machineId);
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

/** Resolves with the actions that it stored. */
export async function storeEffects(tx: Database, effects: SortedEffects, now: number): Promise<ActionRow[]> {
  const actions = await saveDeeds(tx, effects.deeds);
  await saveProgress(tx, effects.progress);
  const alerts = effects.alerts.map(alert => ({ id: newTimeId(now), at: now, read: 0 as const, ...alert }));
  await insertMany(tx, 'alerts', { rows: alerts });
  await insertMany(tx, 'alertsToMail', { rows: alerts.map(({ id, userId, at }) => ({ id, userId, at })) });

  // Last, so that it also takes what this transaction has added.
  if (effects.disowned.length > 0) {
    for (const table of ['commands', 'grants', 'alerts'] as const)
      await tx.sql.deleteFrom(table).where('machineId', 'in', keyList(tx, effects.disowned)).execute();
  }
  return actions;
}
