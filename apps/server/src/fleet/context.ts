import type { Logger } from 'pino';
import type { ProcessClock } from '../base/clock';
import type { ClockWatch } from '../base/clock-watch';
import type { Pacer } from '../base/pacer';
import type { Database } from '../db/database';
import type { ChangeFeed } from './change-feed';
import type { Fleet } from './fleet';
import type { HistoryKeeper } from './history-keeper';
import type { ReportIntake } from './report-intake';

/** What the services work with. */
export type Context = {
  db: Database;
  clock: ProcessClock;
  clockWatch: ClockWatch;
  log: Logger;
  feed: ChangeFeed;
  fleet: Fleet;
  intake: ReportIntake;
  pacer: Pacer;
  history: HistoryKeeper;
};
