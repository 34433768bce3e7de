import type { Context } from './context';
import type { SendToMachines } from './fleet';
import { ChangeFeed } from './change-feed';
import { startDueTimer } from './due-timer';
import { Fleet } from './fleet';

type Parts = Pick<Context, 'db' | 'clock' | 'log'> & { send: SendToMachines };

export function createContext({ db, clock, log, send }: Parts): Context {
  const feed = new ChangeFeed(clock);
  return { db, clock, log, feed, fleet: new Fleet({ db, clock, feed, send, log }) };
}

/** Picks up where the last run left off. Returns what stops it again. */
export async function startFleet(context: Context): Promise<() => Promise<void>> {
  if (!context.db.shared)
    await context.fleet.applyToAll({ type: 'serverStarted' });
  const stopTimer = startDueTimer(context);
  return async () => {
    stopTimer();
    await context.fleet.idle();
  };
}
