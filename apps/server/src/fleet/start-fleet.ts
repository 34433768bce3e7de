import type { Context } from './context';
import type { SendToMachines } from './fleet';
import { ClockWatch } from '../base/clock-watch';
import { Pacer } from '../base/pacer';
import { asStartupError } from '../db/storage';
import { ChangeFeed } from './change-feed';
import { followClockSteps } from './clock-steps';
import { startDueTimer } from './due-timer';
import { Fleet } from './fleet';
import { HistoryKeeper } from './history-keeper';
import { ReportIntake } from './report-intake';

type Parts = Pick<Context, 'db' | 'clock' | 'log'> & { send: SendToMachines };

export function createContext({ db, clock, log, send }: Parts): Context {
  const clockWatch = new ClockWatch(clock, db.shared);
  const feed = new ChangeFeed(clock, clockWatch);
  const pacer = new Pacer(clock);
  const history = new HistoryKeeper(db, clock, log);
  const fleet = new Fleet({ db, clock, clockWatch, feed, history, log, pacer, send });
  const intake = new ReportIntake(fleet, clock);
  return { db, clock, clockWatch, log, feed, fleet, intake, history, pacer };
}

/** Picks up where the last run left off. Returns what stops it again. */
export async function startFleet(context: Context): Promise<() => Promise<void>> {
  if (!context.db.shared)
    await context.fleet.applyToAll({ type: 'serverStarted' }).catch(error => Promise.reject(asStartupError(error)));
  const stopTimer = startDueTimer(context);
  const stopFollowing = followClockSteps(context);
  return async () => {
    stopTimer();
    stopFollowing();
    context.intake.stop();
    await context.fleet.idle();
  };
}
