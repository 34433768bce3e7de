import type { Logger } from 'pino';
import type { ProcessClock } from '../base/clock';
import type { Database } from '../db/database';
import type { Outgoing } from '../machine/change';
import type { MachineEvent, ResultOf } from '../machine/events';
import type { MachineRecord } from '../machine/record';
import type { ChangeFeed } from './change-feed';
import type { Committed, Work } from './transaction';
import type { Workspace } from './workspace';
import { inTransaction } from '../db/database';
import { MachineStore } from './machine-store';
import { loadStepStore } from './transaction';

export type SendToMachines = (commands: Outgoing[]) => void;

type FleetParts = { db: Database; clock: ProcessClock; feed: ChangeFeed; send: SendToMachines; log: Logger };
type Job = Work & { resolve: (result: never) => void; reject: (error: unknown) => void };

/** Work on very many machines goes in jobs of this size, so that commands get in between. */
export const MACHINES_PER_JOB = 1000;

/**
 * The one way in which machines change. Jobs that arrive together share a transaction, and so one
 * sync to disk. Nothing is sent or answered before that commit.
 */
export class Fleet {
  private readonly store = new MachineStore();
  private waiting: Job[] = [];
  private busy = false;

  /** Told after each commit when its machines next fall due. */
  onDue?: (dueAt: number) => void;

  constructor(private readonly parts: FleetParts) {}

  /** A job that may query and step its machines. If it throws, nothing changes. It may run again after a rollback. */
  change<Result>(ids: string[], run: (workspace: Workspace) => Result | Promise<Result>): Promise<Result> {
    return this.enqueue({ ids, run, queries: true });
  }

  /** One event for one machine. Resolves with undefined if there is no such machine. */
  apply<Event extends MachineEvent>(id: string, event: Event): Promise<ResultOf<Event> | undefined> {
    return this.enqueue({ ids: [id], run: workspace => workspace.find(id) && workspace.apply(id, event) });
  }

  /** The same event for each of these machines that exists. */
  async applyToEach(ids: string[], event: MachineEvent): Promise<void> {
    for (let from = 0; from < ids.length; from += MACHINES_PER_JOB) {
      const some = ids.slice(from, from + MACHINES_PER_JOB);
      const run = (workspace: Workspace) => some.forEach(id => workspace.find(id) && workspace.apply(id, event));
      await this.enqueue({ ids: some, run });
    }
  }

  async applyToAll(event: MachineEvent): Promise<void> {
    const rows = await this.parts.db.sql.selectFrom('machines').select('id').execute();
    await this.applyToEach(rows.map(({ id }) => id), event);
  }

  /** Committed records. */
  async read(ids: string[]): Promise<MachineRecord[]> {
    return [...(await this.store.load(this.parts.db, ids, { lock: false })).values()];
  }

  /** Resolves when all work asked for so far is done. */
  async idle(): Promise<void> {
    if (this.busy)
      await this.enqueue({ ids: [], run: () => {} }).catch(() => {});
  }

  private enqueue<Result>(work: Work): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.waiting.push({ ids: work.ids, run: work.run, queries: work.queries, resolve, reject });
      if (!this.busy)
        this.runSoon();
    });
  }

  private runSoon(): void {
    this.busy = true;
    this.parts.clock.soon(async () => {
      await this.run(this.waiting.splice(0));
      this.busy = false;
      if (this.waiting.length > 0)
        this.runSoon();
    });
  }

  private async run(jobs: Job[], { lastTry } = { lastTry: false }): Promise<void> {
    const { db, clock, feed, send, log } = this.parts;
    let committed: Committed;
    try {
      committed = await inTransaction(db, tx => loadStepStore({ tx, clock, store: this.store }, jobs));
    }
    catch (error) {
      // Each is tried once more alone, so that one bad job doesn't take the others with it.
      for (const job of jobs)
        await (lastTry ? job.reject(error) : this.run([job], { lastTry: true }));
      return;
    }

    const { saved, outgoing, warnings, notice, dueAt, answers } = committed;
    this.store.remember(db, saved);
    if (outgoing.length > 0)
      send(outgoing);
    if (notice.userIds.length > 0)
      feed.publish(notice);
    warnings.forEach(({ fields, message }) => log.warn(fields, message));
    this.onDue?.(dueAt);
    answers.forEach((answer, index) => {
      const { resolve, reject } = jobs[index]!;
      return 'refusal' in answer ? reject(answer.refusal) : resolve(answer.result as never);
    });
  }
}
