import type { ProcessClock } from './clock';
import { sleep } from '@scent/core';
import { LRUCache } from 'lru-cache';

/** An account's reads run at full speed for this long, */
const BURST_MS = 200;
/** and after that for this share of the time. */
const SHARE = 1 / 3;
const LONGEST_PAUSE_MS = 500;

type Account = { last: Promise<unknown>; creditMs: number; countedAt: number };

/** Runs each account's large reads one at a time, and pauses an account that keeps the server busy with them. */
export class Pacer {
  private readonly accounts = new LRUCache<string, Account>({ max: 20_000 });

  constructor(private readonly clock: ProcessClock) {}

  /** `read` must not wait for anything but the database, nor come back here. */
  run<Result>(accountId: string, read: () => Promise<Result>): Promise<Result> {
    const account = this.accounts.get(accountId)
      ?? { last: Promise.resolve(), creditMs: BURST_MS, countedAt: this.clock.monotonic() };
    this.accounts.set(accountId, account);

    let startedAt = 0;
    const result = account.last.then(() => {
      startedAt = this.clock.monotonic();
      return read();
    });
    const rest = () => this.rest(account, startedAt);
    account.last = result.then(rest, rest);
    return result;
  }

  private async rest(account: Account, startedAt: number): Promise<void> {
    // Lets other accounts in, and counts the writing of the answer too.
    await new Promise<void>(resolve => this.clock.soon(resolve));
    const now = this.clock.monotonic();
    const earned = Math.min(BURST_MS, account.creditMs + (now - account.countedAt) * SHARE);
    account.creditMs = Math.max(earned - (now - startedAt), -LONGEST_PAUSE_MS * SHARE);
    account.countedAt = now;
    if (account.creditMs < 0)
      await sleep(this.clock, -account.creditMs / SHARE);
  }
}
