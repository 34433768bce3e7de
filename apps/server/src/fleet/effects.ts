import type { Database } from '../db/database';
import type { Effect, NewAlert, Outgoing, UserOutcome } from '../machine/change';
import type { Records } from './workspace';
import { newAlertId } from '../db/alert-ids';
import { saveOutcomes } from '../db/command-queries';
import { insertMany, keyList } from '../db/many';

/** A transaction's effects by kind, so that each kind takes one statement however many machines there are. */
export type SortedEffects = {
  outgoing: Outgoing[];
  outcomes: UserOutcome[];
  alerts: NewAlert[];
  disownedIds: string[];
  warnings: Extract<Effect, { type: 'warning' }>[];
};

export function sortEffects(effects: Effect[], records: Records): SortedEffects {
  const sorted: SortedEffects = { outgoing: [], outcomes: [], alerts: [], disownedIds: [], warnings: [] };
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
      case 'alert':
        sorted.alerts.push(effect.alert);
        break;
      case 'disowned':
        sorted.disownedIds.push(effect.machineId);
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
  await saveOutcomes(tx, effects.outcomes);
  const alerts = effects.alerts.map(alert => ({ id: newAlertId(now), at: now, read: 0 as const, ...alert }));
  await insertMany(tx, 'alerts', { rows: alerts });

  // Last, so that it also takes what this transaction has added.
  if (effects.disownedIds.length > 0) {
    for (const table of ['grants', 'alerts'] as const)
      await tx.sql.deleteFrom(table).where('machineId', 'in', keyList(tx, effects.disownedIds)).execute();
  }
}

/** The users whose held requests should look again. */
export function usersTold({ outcomes, alerts }: SortedEffects): string[] {
  return [...outcomes, ...alerts].map(({ userId }) => userId);
}
