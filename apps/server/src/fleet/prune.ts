import type { Cancel } from '@scent/core';
import type { Period } from '../db/action-pools';
import type { Context } from './context';
import { DAY, HOUR, MINUTE } from '@scent/core';
import { deleteActions, deleteExcess, findPoolsToPrune } from '../db/action-pools';
import { timeIdFloor } from '../db/time-ids';

const PRUNE_EVERY_MS = 10 * MINUTE;
const ACTIONS_KEPT_MS = 30 * DAY;
const ALERTS_KEPT_MS = 400 * DAY;
const ENDED_GRANTS_KEPT_MS = 90 * DAY;

async function pruneActions({ db, history }: Context, tooOld: Period): Promise<void> {
  const pools: string[] = [];
  await history.inRounds(findPoolsToPrune(db, tooOld, pools));
  for (const pool of pools) {
    await history.inRounds(deleteActions(db, pool, tooOld));
    await history.inRounds(deleteExcess(db, pool));
  }
  await history.deleteOldIds();
}

/** Machines that joined and were never registered. */
async function pruneUnregistered({ db, fleet }: Context): Promise<void> {
  const unowned = await db.sql.selectFrom('machines').select('id').where('ownerId', 'is', null).execute();
  await fleet.applyToEach(unowned.map(({ id }) => id), { type: 'discardIfAbandoned' });
}

/** An earlier date is from a clock that had not been set, and says nothing of a row's age. */
const CLOCK_UNSET_BEFORE = Date.UTC(2020, 0);

export async function prune(context: Context): Promise<void> {
  const { history, clock } = context;
  const now = clock.now();
  for (const table of ['sessions', 'mailedCodes', 'claims'] as const)
    await history.delete(table, row => row('expiresAt', '<=', now));
  await history.delete('grants', row => row('endsAt', '<', now - ENDED_GRANTS_KEPT_MS));
  const [after, before] = [timeIdFloor(CLOCK_UNSET_BEFORE), timeIdFloor(now - ALERTS_KEPT_MS)];
  await history.delete('alerts', row => row('id', '>', after).and('id', '<', before));
  await pruneActions(context, { after: CLOCK_UNSET_BEFORE, before: now - ACTIONS_KEPT_MS });
  await pruneUnregistered(context);
}

export function startPruning(context: Context): Cancel {
  const { clock, clockWatch, log } = context;
  let cancel: Cancel | undefined;
  const pruneIn = (delayMs: number) => {
    cancel?.();
    cancel = clock.after(delayMs, () => {
      pruneIn(PRUNE_EVERY_MS);
      prune(context).catch((error: unknown) => log.error({ err: error }, 'Pruning failed'));
    });
  };
  pruneIn(PRUNE_EVERY_MS);
  // A leap forward makes everything look old, and may be a mistake that is soon put right.
  const stopFollowing = clockWatch.onStep(stepMs => stepMs > HOUR && pruneIn(DAY));
  return () => {
    stopFollowing();
    cancel?.();
  };
}
