import type { Logger } from 'pino';
import type { ProcessClock } from '../base/clock';
import type { Database } from '../db/database';
import type { ActionRow } from '../db/tables';
import { sleep } from '@scent/core';
import { LRUCache } from 'lru-cache';
import { deleteSomeExcess, sizeOfPool } from '../db/action-pools';
import { deleteSomeIds } from '../db/request-queries';

/** A pool is checked each time that this much of its size has been added. */
const CHECK_EVERY = 1 / 10;
/** A tap takes several turns of the event loop, and without a pause each of them would wait for a round. */
const PAUSE_MS = 10;

/** Holds the pools of stored actions to their sizes. A busy one could go far past it between two prunings. */
export class HistoryKeeper {
  private readonly unchecked = new LRUCache<string, number>({ max: 20_000 });

  constructor(private readonly db: Database, private readonly clock: ProcessClock, private readonly log: Logger) {}

  /** For actions that have just been stored, or have grown by `size`. */
  count(actions: Pick<ActionRow, 'pool' | 'size'>[]): void {
    for (const { pool, size } of actions) {
      const added = (this.unchecked.get(pool) ?? 0) + size;
      const isDue = added >= sizeOfPool(pool) * CHECK_EVERY;
      this.unchecked.set(pool, isDue ? 0 : added);
      if (isDue)
        this.trim(pool).catch((error: unknown) => this.log.error({ err: error }, 'Pruning failed'));
    }
  }

  /** A little at a time, so that switching never waits behind one long statement. */
  async inRounds(round: () => Promise<boolean | void>): Promise<void> {
    await new Promise<void>(resolve => this.clock.soon(resolve));
    while (await round())
      await sleep(this.clock, PAUSE_MS);
  }

  private async trim(pool: string): Promise<void> {
    await this.inRounds(() => deleteSomeExcess(this.db, pool));
    await this.inRounds(() => deleteSomeIds(this.db, { now: this.clock.now() }));
  }
}
