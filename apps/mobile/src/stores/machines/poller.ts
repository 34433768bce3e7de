import type { Cancel, Clock, MachineList } from '@scent/core';
import type { LinkPace } from '../../lib/api/link-pace';
import type { Answer, Transport } from './transport';
import { SECOND } from '@scent/core';

export const HOLD_MS = 5 * SECOND;
const LONGEST_BACKOFF_MS = 5 * SECOND;
/** How long a poll that was given up may still answer. */
const OVERDUE_MS = 30 * SECOND;

export type PollerParts = {
  transport: Transport;
  clock: Clock;
  pace: LinkPace;
  random: () => number;
  onAnswer: (answer: Answer<MachineList>, askedAt: number) => void;
  /** Part of an answer has come. */
  onProgress: () => void;
  onFailure: (inARow: number) => void;
};

type Poll = { request: AbortController; askedAt: number; holdMs: number; firstHeardAt?: number };

/** Keeps one `GET /machines` in flight, which the server holds until something changes. */
export class Poller {
  private etag: string | undefined;
  private failures = 0;
  private current: Poll | undefined;
  /** A link may be slower than it has shown so far. So one poll that took too long is left to finish. */
  private overdue: Poll | undefined;
  private cancelTimer: Cancel | undefined;

  constructor(private readonly parts: PollerParts) {}

  /** Drops any poll in flight, and asks for an answer without a hold. */
  start(): void {
    this.stop();
    this.poll(0);
  }

  stop(): void {
    this.cancelTimer?.();
    this.waitOnlyFor(undefined);
  }

  /** Names the list that the phone has. */
  get tag(): string | undefined {
    return this.etag;
  }

  /** For when the list here no longer is the one that the tag stands for. */
  forgetTag(): void {
    this.etag = undefined;
    this.waitOnlyFor(this.current);
  }

  private waitOnlyFor(poll: Poll | undefined): void {
    [this.current, this.overdue].forEach(each => each !== poll && each?.request.abort());
    this.current = poll;
    this.overdue = undefined;
  }

  private setTimer(delayMs: number, run: () => void): void {
    this.cancelTimer?.();
    this.cancelTimer = this.parts.clock.after(delayMs, run);
  }

  private poll(holdMs: number): void {
    const { transport, clock, pace } = this.parts;
    const poll: Poll = this.current = { request: new AbortController(), askedAt: clock.now(), holdMs };
    const { signal } = poll.request;
    // The whole list takes the server longer.
    const patienceMs = pace.patienceMs + (this.etag ? 0 : HOLD_MS);
    // A long list on a slow link is given all the time that it takes.
    const onProgress = () => {
      if (signal.aborted)
        return;
      poll.firstHeardAt ??= clock.now();
      this.waitOnlyFor(poll);
      this.setTimer(patienceMs, () => this.giveUp(poll));
      this.parts.onProgress();
    };
    const finish = (answer?: Answer<MachineList>) => {
      if (signal.aborted)
        return;
      if (answer && [200, 304, 401, 429].includes(answer.status))
        return this.take(poll, answer);
      poll.request.abort();
      if (poll === this.current)
        this.fail();
    };
    this.setTimer(holdMs + patienceMs, () => this.giveUp(poll));
    transport.poll({ etag: this.etag }, { waitSec: holdMs / SECOND, onProgress, signal }).then(finish, () => finish());
  }

  private giveUp(poll: Poll): void {
    const { overdue } = this;
    if (overdue && this.parts.clock.now() - overdue.askedAt >= OVERDUE_MS)
      overdue.request.abort();
    // A held poll that stays silent is probably on a connection that has died.
    if (poll.holdMs === 0 && (!overdue || overdue.request.signal.aborted))
      this.overdue = poll;
    else
      poll.request.abort();
    this.fail();
  }

  // Here and in `take`, the next poll is lined up before anyone is told, so that they can stop it.
  private fail(): void {
    const backoff = Math.min(LONGEST_BACKOFF_MS, 250 * 2 ** this.failures++);
    this.current = undefined;
    this.setTimer(backoff * (0.5 + this.parts.random() / 2), () => this.poll(0));
    this.parts.onFailure(this.failures);
  }

  private take({ askedAt, holdMs, firstHeardAt }: Poll, answer: Answer<MachineList>): void {
    const { clock, pace, onAnswer } = this.parts;
    const tookMs = (firstHeardAt ?? clock.now()) - askedAt;
    const unchanged = answer.etag === undefined || answer.etag === this.etag;
    this.stop();
    this.failures = 0;
    // News ends a hold at a time that the phone doesn't know.
    if (holdMs === 0 || unchanged)
      pace.roundTripMs = Math.max(0, tookMs - holdMs);
    if (answer.status === 200)
      this.etag = answer.etag;
    if (answer.status === 429)
      this.setTimer(answer.retryAfterMs ?? LONGEST_BACKOFF_MS, () => this.poll(0));
    // Something on the way may not pass holding on. That must not become a busy loop.
    else if (unchanged && holdMs > 0 && tookMs < SECOND)
      this.setTimer(SECOND, () => this.poll(HOLD_MS));
    else
      this.poll(HOLD_MS);
    onAnswer(answer, askedAt);
  }
}
