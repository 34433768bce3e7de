import type { Cancel } from '@scent/core';
import type { Context } from './context';
import { MINUTE, SECOND } from '@scent/core';
import { StorageError } from '../base/storage-error';

/** Each look reads every machine's row, so machines that fall due close together share one. */
const SHORTEST_WAIT_MS = 50;
const MACHINES_PER_LOOK = 1000;

/** Steps each machine when it falls due: a repeat, a timeout, going offline, a change of offset. */
export function startDueTimer({ db, clock, clockWatch, fleet, log }: Context): Cancel {
  // With several servers, one may die before its machines fall due. The others take them over.
  const longestWait = db.shared ? SECOND : MINUTE;
  let setFor = Infinity;
  let cancel: Cancel | undefined;
  let stopped = false;

  function wakeBy(time: number): void {
    if (time >= setFor || stopped)
      return;
    cancel?.();
    setFor = Math.min(time, clock.now() + longestWait);
    cancel = clock.after(setFor - clock.now(), () => {
      setFor = Infinity;
      serveDue().then(wakeBy, (error: unknown) => {
        if (error instanceof StorageError)
          fleet.health.note(error);
        else
          log.error({ err: error }, 'Upkeep failed');
        wakeBy(clock.now() + SECOND);
      });
    });
  }

  /** Resolves with when to look again. */
  async function serveDue(): Promise<number> {
    const states = db.sql.selectFrom('machineStates');
    const overdue = states.select('id').where('dueAt', '<=', clock.now()).orderBy('dueAt').limit(MACHINES_PER_LOOK);
    await fleet.applyToEach((await overdue.execute()).map(({ id }) => id), { type: 'due' });
    const earliest = states.select(({ fn }) => fn.min('dueAt').as('dueAt'));
    const first = stopped ? undefined : await earliest.executeTakeFirst();
    return Math.max(first?.dueAt ?? Number.MAX_SAFE_INTEGER, clock.now() + SHORTEST_WAIT_MS);
  }

  fleet.onDue = wakeBy;
  wakeBy(clock.now());
  const stopFollowing = clockWatch.onStep(() => {
    setFor = Infinity;
    wakeBy(clock.now());
  });
  return () => {
    stopFollowing();
    stopped = true;
    cancel?.();
  };
}
