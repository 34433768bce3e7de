import type { Logger } from 'pino';
import type { ProcessClock } from '../base/clock';
import type { Database } from '../db/database';
import type { Condition, Round } from '../db/rounds';
import type { ActionRow, Tables } from '../db/tables';
import { sleep } from '@scent/core';
import { LRUCache } from 'lru-cache';
import { deleteExcess, sizeOfPool } from '../db/action-pools';
import { deleteRows } from '../db/rounds';
import { copyLogBack } from '../db/sqlite';

/** A pool is checked each time that this much of its size has been added. */
const CHECK_EVERY = 1 / 10;
const LONGEST_REST_MS = 500;

/** All deleting that grows with an account's history goes through here, so that together it stalls nobody. */
export class HistoryKeeper {
  private readonly unchecked = new LRUCache<string, number>({ max: 20_000 });
  private lastTurn: Promise<unknown> = Promise.resolve();

  constructor(private readonly db: Database, private readonly clock: ProcessClock, private readonly log: Logger) {}

  /** For actions that were just stored, or grew by `size`. A busy pool could get far too large between prunings. */
  count(actions: Pick<ActionRow, 'pool' | 'size'>[]): void {
    for (const { pool, size } of actions) {
      const added = (this.unchecked.get(pool) ?? 0) + size;
      const isDue = added >= sizeOfPool(pool) * CHECK_EVERY;
      this.unchecked.set(pool, isDue ? 0 : added);
      if (isDue)
        this.trim(pool).catch((error: unknown) => this.log.error({ err: error }, 'Pruning failed'));
    }
  }

  /** The rounds of all jobs take turns. */
  async inRounds(round: Round): Promise<void> {
    for (let more = true; more;)
      more = await this.takeTurn(round);
  }

  async inOneRound(work: () => Promise<void>): Promise<void> {
    await this.takeTurn(() => work().then(() => true));
  }

  delete<Table extends keyof Tables>(table: Table, where: Condition<Table>): Promise<void> {
    return this.inRounds(deleteRows(this.db, table, where));
  }

  deleteOldIds(): Promise<void> {
    const now = this.clock.now();
    return this.delete('requests', row => row('keptUntil', '<=', now));
  }

  private takeTurn(round: Round): Promise<boolean> {
    const turn = this.lastTurn.then(async () => {
      const more = await this.thenRest(round);
      if (more)
        await this.thenRest(() => copyLogBack(this.db));
      return more;
    });
    this.lastTurn = turn.catch(() => {});
    return turn;
  }

  /** For as long as the work took. A tap needs several turns of the event loop, and each would wait for a round. */
  private async thenRest<Result>(work: () => Promise<Result>): Promise<Result> {
    const startedAt = this.clock.monotonic();
    const result = await work();
    const tookMs = Math.min(this.clock.monotonic() - startedAt, LONGEST_REST_MS);
    await (tookMs < 1 ? new Promise<void>(resolve => this.clock.soon(resolve)) : sleep(this.clock, tookMs));
    return result;
  }

  private async trim(pool: string): Promise<void> {
    // After the commands that filled it are on their way.
    await new Promise<void>(resolve => this.clock.soon(resolve));
    await this.inRounds(deleteExcess(this.db, pool));
    await this.deleteOldIds();
  }
}
