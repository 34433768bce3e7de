import type { Clock } from '@scent/core';
import { SECOND } from '@scent/core';

/** More than a busy server needs for a group whose machines all answer. */
const MS_PER_MACHINE = 1;
const LONGEST_MS = SECOND;

type HeldAction = { machines: number; answered?: Promise<void> };

/**
 * Keeps an account's polls back while its held action is about to be answered. They would say the same at
 * greater length, and take the server's time and the phone's link from that answer.
 */
export class HeadStarts {
  private readonly running = new Map<string, Promise<void>>();

  constructor(private readonly clock: Clock) {}

  /** It lasts until the answer has gone out, but not as long as a silent machine can hold that up. */
  give(accountId: string, { machines, answered }: HeldAction): void {
    if (machines === 1)
      return;
    const headStart = new Promise<void>((end) => {
      const cancel = this.clock.after(Math.min(machines * MS_PER_MACHINE, LONGEST_MS), end);
      void answered?.then(cancel).then(end);
    });
    this.running.set(accountId, headStart);
    void headStart.then(() => this.running.get(accountId) === headStart && this.running.delete(accountId));
  }

  async waitOut(accountId: string): Promise<void> {
    await this.running.get(accountId);
  }
}
