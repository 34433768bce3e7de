import type { Cancel, Clock } from '@scent/core';
import type { Logger } from 'pino';
import type { Database } from './db/database';
import type { Fleet } from './features/machines/fleet';
import type { News } from './news';

export type ServerClock = Clock & {
  /** Runs after whatever else has arrived in this turn of the event loop. */
  soon: (run: () => void) => void;
};

export const systemClock: ServerClock = {
  now: Date.now,
  soon: run => void setImmediate(run),
  after: (delayMs, run): Cancel => {
    const timer = setTimeout(run, Math.max(0, delayMs));
    return () => clearTimeout(timer);
  },
};

/** What the features work with. */
export type Context = {
  db: Database;
  clock: ServerClock;
  log: Logger;
  news: News;
  fleet: Fleet;
};

/** The signed-in user, as far as access goes. */
export type Caller = { id: string; email: string; emailConfirmed: boolean };
