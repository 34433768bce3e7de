import type { ProcessClock } from '../base/clock';
import type { Database } from '../db/database';
import { SECOND } from '@scent/core';
import { StorageError } from '../base/storage-error';

/** A small trial write may fit where commands don't, so a failure counts for this long. */
const FAILURE_COUNTS_MS = 3 * SECOND;
/** Anyone may ask, and each trial costs a sync to disk. */
const TRIAL_EVERY_MS = SECOND;

/** Changes nothing, but has to reach the disk. */
export async function trialWrite(tx: Database): Promise<void> {
  for (const by of [1, -1])
    await tx.sql.updateTable('format').set(eb => ({ version: eb('version', '+', by) })).execute();
}

/** Whether commands can be stored, from the failures that were met and from a trial. */
export class StorageHealth {
  private failure: { error: StorageError; at: number } | undefined;
  private trial: { done: Promise<unknown>; at: number } | undefined;

  constructor(
    private readonly clock: ProcessClock,
    private readonly tryWriting: () => Promise<unknown>,
    private readonly onFirstFailure: (error: StorageError) => void,
  ) {}

  note(error: unknown): void {
    if (!(error instanceof StorageError) || this.failure?.error.fault === 'damaged')
      return;
    if (!this.recentFailure())
      this.onFirstFailure(error);
    this.failure = { error, at: this.clock.monotonic() };
  }

  /** Why they can't, if they can't. */
  async problem(): Promise<string | undefined> {
    if (!this.recentFailure()) {
      if (!this.trial || this.clock.monotonic() - this.trial.at > TRIAL_EVERY_MS) {
        const done = this.tryWriting().catch((error: unknown) => {
          this.note(error instanceof StorageError ? error : new StorageError('failing', 'A trial write failed'));
        });
        this.trial = { done, at: this.clock.monotonic() };
      }
      await this.trial.done;
    }
    return this.recentFailure()?.message;
  }

  private recentFailure(): StorageError | undefined {
    const { failure } = this;
    if (failure && (failure.error.fault === 'damaged' || this.clock.monotonic() - failure.at < FAILURE_COUNTS_MS))
      return failure.error;
  }
}
