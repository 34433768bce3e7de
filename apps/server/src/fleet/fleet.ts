import type { Logger } from 'pino';
import type { ProcessClock } from '../base/clock';
import type { ClockWatch } from '../base/clock-watch';
import type { Pacer } from '../base/pacer';
import type { Database } from '../db/database';
import type { Outgoing } from '../machine/change';
import type { MachineEvent, ResultOf } from '../machine/events';
import type { MachineRecord } from '../machine/record';
import type { ChangeFeed } from './change-feed';
import type { HistoryKeeper } from './history-keeper';
import type { Lane } from './job-queue';
import type { Committed, Work } from './transaction';
import type { Workspace } from './workspace';
import { SECOND } from '@scent/core';
import { StorageError } from '../base/storage-error';
import { inTransaction } from '../db/database';
import { inSlices, JobQueue } from './job-queue';
import { MachineStore } from './machine-store';
import { StorageHealth, trialWrite } from './storage-health';
import { loadStepStore } from './transaction';

export type SendToMachines = (commands: Outgoing[]) => void;

type FleetParts = {
  db: Database;
  clock: ProcessClock;
  clockWatch: ClockWatch;
  feed: ChangeFeed;
  history: HistoryKeeper;
  log: Logger;
  pacer: Pacer;
  send: SendToMachines;
};
type Job = Work & { lane: Lane; resolve: (result: never) => void; reject: (error: unknown) => void };
type Run<Result> = (workspace: Workspace) => Result | Promise<Result>;
type Sliced<Item> = { account: string; items: readonly Item[]; machineIdOf: (item: Item) => string };

/** For the server's own upkeep, and for whatever names no account. */
const COMMON_LANE: Lane = { account: '' };
/** Another server holds a machine for milliseconds. A job waits this long for one that is locked. */
const LOCK_PATIENCE_MS = SECOND;
const LOCK_RETRY_MS = 30;

/**
 * The one way in which machines change. Jobs that wait together share a transaction, and so one
 * sync to disk. Nothing is sent or answered before that commit.
 */
export class Fleet {
  readonly health: StorageHealth;
  private readonly store = new MachineStore();
  private readonly queue = new JobQueue<Job>();
  /** Jobs that met a lock. They go first in the next transaction. */
  private blocked: Job[] = [];
  private running = false;
  private readonly whenIdle: (() => void)[] = [];

  /** Told after each commit when its machines next fall due. */
  onDue?: (dueAt: number) => void;

  constructor(private readonly parts: FleetParts) {
    const logFailure = ({ message }: StorageError) => parts.log.error({ reason: message }, 'Commands can\'t be stored');
    this.health = new StorageHealth(parts.clock, () => this.change([], ({ tx }) => trialWrite(tx)), logFailure);
  }

  /** A job that may query and step its machines. If it throws, nothing changes. It may run again after a rollback. */
  change<Result>(ids: string[], run: Run<Result>, account = COMMON_LANE.account): Promise<Result> {
    return this.enqueue({ ids, run, queries: true }, { account });
  }

  /** Work on any number of machines, as one job for each slice. Resolves with their results, in order. */
  changeInSlices<Item, Result>(
    { account, items, machineIdOf }: Sliced<Item>,
    run: (workspace: Workspace, slice: Item[]) => Result | Promise<Result>,
  ): Promise<Result[]> {
    const { pacer } = this.parts;
    const slices = inSlices(items);
    const change = (slice: Item[]) => this.change(slice.map(machineIdOf), workspace => run(workspace, slice), account);
    // Alone, an account's slices share transactions. Among others, they leave gaps for their taps.
    const paced = slices.length > 1 && pacer.othersArePresent(account);
    const changeInTurn = (slice: Item[]) => pacer.run(account, () => change(slice), 'changes');
    return Promise.all(slices.map(paced ? changeInTurn : change));
  }

  /** One event for one machine. Resolves with undefined if there is no such machine. */
  apply<Event extends MachineEvent>(id: string, event: Event, lane = COMMON_LANE) {
    const run = (workspace: Workspace) => workspace.find(id) && workspace.apply(id, event);
    return this.enqueue<ResultOf<Event> | undefined>({ ids: [id], run }, lane);
  }

  /** Upkeep: the same event for each of these machines. One that is gone or locked is passed over. */
  async applyToEach(ids: string[], event: MachineEvent): Promise<void> {
    for (const slice of inSlices(ids)) {
      const run = (workspace: Workspace) => slice
        .filter(id => workspace.find(id) && !workspace.isLocked(id))
        .forEach(id => workspace.apply(id, event));
      await this.enqueue({ ids: slice, run, waitsUntil: -Infinity }, COMMON_LANE);
    }
  }

  async applyToAll(event: MachineEvent): Promise<void> {
    const rows = await this.parts.db.sql.selectFrom('machines').select('id').execute();
    await this.applyToEach(rows.map(({ id }) => id), event);
  }

  /** Committed records. */
  async read(ids: string[]): Promise<MachineRecord[]> {
    return [...(await this.store.read(this.parts.db, ids)).values()];
  }

  /** Resolves when no work is left. */
  async idle(): Promise<void> {
    if (this.running || this.blocked.length > 0)
      await new Promise<void>(resolve => this.whenIdle.push(resolve));
  }

  private enqueue<Result>(work: Omit<Work, 'waitsUntil'> & Partial<Work>, lane: Lane): Promise<Result> {
    const { ids, run, queries, waitsUntil = this.parts.clock.monotonic() + LOCK_PATIENCE_MS } = work;
    return new Promise((resolve, reject) => {
      this.queue.add({ ids, run, queries, waitsUntil, lane, resolve, reject });
      this.runSoon();
    });
  }

  private runSoon(): void {
    const { clock } = this.parts;
    if (this.running)
      return;
    this.running = true;
    clock.soon(async () => {
      await this.run([...this.blocked.splice(0), ...this.queue.take()]);
      this.running = false;
      if (!this.queue.isEmpty)
        this.runSoon();
      // At random, so that two servers that each hold half of a group don't meet again.
      else if (this.blocked.length > 0)
        clock.after(LOCK_RETRY_MS * (0.5 + Math.random()), () => this.blocked.length > 0 && this.runSoon());
      else
        this.whenIdle.splice(0).forEach(resolve => resolve());
    });
  }

  private async run(jobs: Job[], { alone } = { alone: false }): Promise<void> {
    const { db, clock, clockWatch, feed, history, send, log } = this.parts;
    let committed: Committed;
    try {
      committed = await inTransaction(db, tx => loadStepStore({ tx, clock, clockWatch, store: this.store }, jobs));
    }
    catch (error) {
      return this.recover(jobs, error, alone);
    }

    const { saved, deeds, outgoing, warnings, wakeUp, dueAt, answers } = committed;
    this.store.remember(db, saved);
    if (outgoing.length > 0)
      send(outgoing);
    if (wakeUp.userIds.length > 0)
      feed.publish(wakeUp);
    warnings.forEach(({ fields, message }) => log.warn(fields, message));
    history.count(deeds);
    this.onDue?.(dueAt);
    answers.forEach((answer, index) => {
      const job = jobs[index]!;
      if (answer === 'blocked')
        this.blocked.push(job);
      else if ('refusal' in answer)
        job.reject(answer.refusal);
      else
        job.resolve(answer.result as never);
    });
  }

  private async recover(jobs: Job[], error: unknown, wasAlone: boolean): Promise<void> {
    const { clock, db } = this.parts;
    const fault = error instanceof StorageError ? error.fault : undefined;
    // SQLite locks the whole file, and PostgreSQL a row that only one of the jobs may need.
    const hitsAll = fault === 'failing' || (fault === 'locked' && !db.shared);
    for (const job of jobs) {
      if (!hitsAll && !wasAlone) {
        // So that one bad job doesn't take the others with it.
        await this.run([job], { alone: true });
      }
      else if (fault === 'locked' && clock.monotonic() < job.waitsUntil) {
        this.blocked.push(job);
      }
      else {
        this.health.note(error);
        job.reject(error);
      }
    }
  }
}
