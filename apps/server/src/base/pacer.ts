import type { ProcessClock } from './clock';
import { sleep } from '@scent/core';
import { LRUCache } from 'lru-cache';

/** An account's large work runs at full speed for this long, */
const BURST_MS = 200;
/** and after that for this share of the time. */
const SHARE = 1 / 3;
const LONGEST_PAUSE_MS = 500;
/** An account counts as present for this long after a request. */
const PRESENT_MS = 5000;
const FEW_MACHINES = 100;

type Account = { id: string; last: Promise<unknown>; creditMs: number; countedAt: number };

/** Runs each account's large work one piece at a time, and pauses an account that keeps the server from others. */
export class Pacer {
  private readonly accounts = new LRUCache<string, Account>({ max: 20_000 });
  private latest = { accountId: '', at: -Infinity };
  /** When an account other than the latest one last called. */
  private otherAt = -Infinity;

  constructor(private readonly clock: ProcessClock) {}

  noteRequest(accountId: string): void {
    if (accountId !== this.latest.accountId)
      this.otherAt = this.latest.at;
    this.latest = { accountId, at: this.clock.monotonic() };
  }

  othersArePresent(accountId: string): boolean {
    const at = accountId === this.latest.accountId ? this.otherAt : this.latest.at;
    return this.clock.monotonic() - at < PRESENT_MS;
  }

  /** Like `run`, but work on a few machines doesn't wait behind the account's large work. */
  runIfLarge<Result>(accountId: string, machines: number, work: () => Promise<Result>): Promise<Result> {
    return machines > FEW_MACHINES ? this.run(accountId, work) : work();
  }

  /** `work` must not wait for anything but the database, nor come back here. Each kind has a share of its own. */
  run<Result>(accountId: string, work: () => Promise<Result>, kind: 'reads' | 'changes' = 'reads'): Promise<Result> {
    const key = `${kind} ${accountId}`;
    const account = this.accounts.get(key)
      ?? { id: accountId, last: Promise.resolve(), creditMs: BURST_MS, countedAt: this.clock.monotonic() };
    this.accounts.set(key, account);

    let startedAt = 0;
    const result = account.last.then(() => {
      startedAt = this.clock.monotonic();
      return work();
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
    if (account.creditMs < 0 && this.othersArePresent(account.id))
      await sleep(this.clock, -account.creditMs / SHARE);
  }
}
