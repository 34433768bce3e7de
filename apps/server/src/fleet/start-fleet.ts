import type { Context } from './context';
import type { SendToMachines } from './fleet';
import { ClockWatch } from '../base/clock-watch';
import { Pacer } from '../base/pacer';
import { asStartupError } from '../db/storage';
import { ChangeFeed } from './change-feed';
import { followClockSteps } from './clock-steps';
import { CommandCap } from './command-cap';
import { startDueTimer } from './due-timer';
import { Fleet } from './fleet';
import { ReportIntake } from './report-intake';

type Parts = Pick<Context, 'db' | 'clock' | 'log'> & { send: SendToMachines };

export function createContext({ db, clock, log, send }: Parts): Context {
  const clockWatch = new ClockWatch(clock, db.shared);
  const feed = new ChangeFeed(clock, clockWatch);
  const pacer = new Pacer(clock);
  const fleet = new Fleet({ db, clock, clockWatch, feed, log, pacer, send });
  const intake = new ReportIntake(fleet, clock);
  const commandCap = new CommandCap(db, clock, log);
  return { db, clock, clockWatch, log, feed, fleet, intake, commandCap, pacer };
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
