import type { ProcessClock } from '../base/clock';
import type { Database } from '../db/database';
import type { MachineRecord } from '../features/machines/machine-record';
import type { Outgoing, Turn } from '../features/machines/turn';
import type { ChangeFeed } from './change-feed';
import type { MachineWrite } from './machine-store';
import { ApiError } from '../base/api-error';
import { insertAlerts } from '../control/alerts';
import { saveOutcomes } from '../db/command-queries';
import { inTransaction } from '../db/database';
import { visibleState } from '../features/machines/machine-view';
import { catchUp, followUp, nextDue } from '../features/machines/upkeep';
import { MachineStore, writeFor } from './machine-store';

export type SendToMachines = (commands: Outgoing[]) => void;

type FleetParts = { db: Database; clock: ProcessClock; feed: ChangeFeed; send: SendToMachines };

type Job = {
  ids: string[];
  work: (turn: Turn) => unknown;
  endsTurn: boolean;
  resolve: (result: never) => void;
  reject: (error: unknown) => void;
};

type Committed = { turn: Turn; results: unknown[]; userIds: Set<string>; dueAt: number };

/**
 * The one way in which machines change. Work that arrives together shares a transaction, and so
 * one sync to disk. Nothing is sent or answered before that commit.
 */
export class Fleet {
  private readonly store = new MachineStore();
  private waiting: Job[] = [];
  private running: Promise<void> | undefined;

  /** Told after each commit when its machines next need a turn. */
  onDue?: (dueAt: number) => void;

  constructor(private readonly parts: FleetParts) {}

  /**
   * Work is done in the order asked. It may refuse by throwing an ApiError before it changes
   * anything, and may be run again after a rollback. With `endsTurn`, it doesn't wait for later work.
   */
  change<Result>(ids: string[], work: (turn: Turn) => Result | Promise<Result>, { endsTurn } = { endsTurn: false }): Promise<Result> {
    return new Promise((resolve, reject) => {
      if (this.waiting.push({ ids, work, endsTurn, resolve, reject }) === 1 && !this.running)
        this.schedule();
    });
  }

  /** Committed records, for reading only. */
  async read(ids: string[]): Promise<MachineRecord[]> {
    // Records in memory are edited in place, so they are only read between turns.
    if (this.running && !this.parts.db.shared)
      await this.running;
    const stored = await this.store.load(this.parts.db, ids, { lock: false });
    return Array.from(stored.values(), ({ record }) => record);
  }

  /** Resolves when all work asked for so far is done. */
  async idle(): Promise<void> {
    if (this.running || this.waiting.length > 0)
      await this.change([], () => {}).catch(() => {});
  }

  private schedule(): void {
    this.parts.clock.soon(() => {
      const jobs = this.waiting.splice(0, this.waiting.findIndex(job => job.endsTurn) + 1 || Infinity);
      this.running = this.run(jobs).then(() => {
        this.running = undefined;
        if (this.waiting.length > 0)
          this.schedule();
      });
    });
  }

  private async run(jobs: Job[], { lastTry } = { lastTry: false }): Promise<void> {
    const ids = new Set<string>();
    for (const job of jobs)
      job.ids.forEach(id => ids.add(id));
    let committed: Committed;
    try {
      committed = await inTransaction(this.parts.db, tx => this.takeTurn(tx, ids, jobs));
    }
    catch (error) {
      this.store.forget(ids);
      // Each is tried once more alone, so that one bad job doesn't take the others with it.
      for (const job of jobs)
        await (lastTry ? job.reject(error) : this.run([job], { lastTry: true }));
      return;
    }
    const { turn, results, userIds, dueAt } = committed;
    if (turn.outgoing.length > 0)
      this.parts.send(turn.outgoing);
    if (userIds.size > 0)
      this.parts.feed.publish({ userIds: [...userIds], outcomes: turn.outcomes });
    this.onDue?.(dueAt);
    jobs.forEach((job, index) => (results[index] instanceof ApiError ? job.reject : job.resolve)(results[index] as never));
  }

  private async takeTurn(tx: Database, ids: Set<string>, jobs: Job[]): Promise<Committed> {
    const stored = await this.store.load(tx, ids, { lock: true });
    const turn: Turn = { tx, now: this.parts.clock.now(), machines: new Map(), outcomes: [], tapsEnded: new Set(), alerts: [], outgoing: [] };
    const before = new Map<string, unknown[]>();
    for (const [id, { record }] of stored) {
      turn.machines.set(id, record);
      before.set(id, visibleState(record));
      catchUp(turn, record);
    }

    const results: unknown[] = [];
    for (const job of jobs) {
      try {
        const result = job.work(turn);
        results.push(result instanceof Promise ? await result : result);
      }
      catch (error) {
        if (!(error instanceof ApiError))
          throw error;
        results.push(error);
      }
    }

    const userIds = new Set<string>();
    const writes: MachineWrite[] = [];
    for (const record of turn.machines.values()) {
      followUp(turn, record);
      const seenBefore = before.get(record.id);
      if (turn.tapsEnded.has(record.id) || visibleState(record).some((value, index) => value !== seenBefore?.[index])) {
        // From the clock, so that it doesn't fall even when the database is restored.
        record.version = Math.max(record.version + 1, turn.now);
        userIds.add(record.ownerId ?? record.claim.userId);
      }
      const write = writeFor(record, stored.get(record.id), nextDue(record));
      if (write)
        writes.push(write);
    }
    for (const { userId } of [...turn.outcomes, ...turn.alerts])
      userIds.add(userId);

    await saveOutcomes(tx, turn.outcomes);
    await insertAlerts(tx, turn.alerts);
    await this.store.save(tx, writes, [...stored.keys()].filter(id => !turn.machines.has(id)));
    return { turn, results, userIds, dueAt: writes.reduce((first, { dueAt }) => Math.min(first, dueAt), Infinity) };
  }
}
