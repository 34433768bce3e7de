import type { Logger } from 'pino';
import type { ProcessClock } from '../base/clock';
import type { Period } from '../db/action-queries';
import type { Database } from '../db/database';
import { LRUCache } from 'lru-cache';
import { pruneSomeActions } from '../db/action-queries';

const CHECK_EVERY_COMMANDS = 10_000;
const NO_PERIOD: Period = { after: 0, before: 0 };

/** Holds each account to its cap of stored commands. A busy one could go far past it between two prunings. */
export class CommandCap {
  private readonly unchecked = new LRUCache<string, number>({ max: 20_000 });

  constructor(private readonly db: Database, private readonly clock: ProcessClock, private readonly log: Logger) {}

  count(userId: string, commands: number): void {
    const total = (this.unchecked.get(userId) ?? 0) + commands;
    this.unchecked.set(userId, total % CHECK_EVERY_COMMANDS);
    if (total >= CHECK_EVERY_COMMANDS)
      this.prune(userId).catch((error: unknown) => this.log.error({ err: error }, 'Pruning failed'));
  }

  /** A few at a time, so that switching never waits behind one long delete. */
  async prune(userId: string, tooOld = NO_PERIOD): Promise<void> {
    do
      await new Promise<void>(resolve => this.clock.soon(resolve));
    while (await pruneSomeActions(this.db, userId, tooOld));
  }
}
