import type { Context } from '../../context';
import type { SendToMachines } from './fleet';
import { News } from '../../news';
import { awaitReconnection } from '../reports/presence';
import { startDueTimer } from './due-timer';
import { changeEveryMachine } from './every-machine';
import { Fleet } from './fleet';

type Parts = Pick<Context, 'db' | 'clock' | 'log'> & { send: SendToMachines };

export function createContext({ db, clock, log, send }: Parts): Context {
  const news = new News(clock);
  return { db, clock, log, news, fleet: new Fleet({ db, clock, news, send }) };
}

/** Picks up where the last run left off. Returns what stops it again. */
export async function startFleet(context: Context): Promise<() => Promise<void>> {
  if (!context.db.shared)
    await changeEveryMachine(context, awaitReconnection);
  const stopTimer = startDueTimer(context);
  return async () => {
    stopTimer();
    await context.fleet.idle();
  };
}
