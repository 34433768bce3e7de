import type { Clock } from '@scent/core';
import { SECOND, sleep } from '@scent/core';

/** Enough for machines that all answer. A silent one must not keep the others off the screen for long. */
const LONGEST_MS = 250;
const LONGER_PER_MACHINE_MS = 1;
/** For the answer to cross the link and be drawn. */
const LEAD_MS = 100;

type HeldTap = { machines: number; answered: Promise<unknown> };

/**
 * Keeps a phone's poll back while its own tap is about to be answered. The poll would say the same at greater
 * length, and take the server's time, the link and the phone's processor from that answer.
 */
export class HeadStarts {
  /** By sign-in token. */
  private readonly running = new Map<string, Promise<void>>();

  constructor(private readonly clock: Clock) {}

  give(token: string, { machines, answered }: HeldTap): void {
    const longestMs = Math.min(SECOND, LONGEST_MS + machines * LONGER_PER_MACHINE_MS);
    const headStart = Promise.race([answered.then(() => sleep(this.clock, LEAD_MS)), sleep(this.clock, longestMs)]);
    this.running.set(token, headStart);
    void headStart.then(() => this.running.get(token) === headStart && this.running.delete(token));
  }

  async waitOut(token: string): Promise<void> {
    await this.running.get(token);
  }
}
