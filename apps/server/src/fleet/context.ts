import type { Logger } from 'pino';
import type { ProcessClock } from '../base/clock';
import type { Database } from '../db/database';
import type { ChangeFeed } from './change-feed';
import type { Fleet } from './fleet';

/** What the services work with. */
export type Context = {
  db: Database;
  clock: ProcessClock;
  log: Logger;
  feed: ChangeFeed;
  fleet: Fleet;
};
