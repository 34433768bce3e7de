import type { Cancel, Clock, MachineList } from '@scent/core';
import type { Answer, Transport } from './transport';
import { SECOND } from '@scent/core';

const HOLD_SEC = 5;
/** How long a poll may bring nothing, beyond its hold. The first is allowed more, as it is for the whole list. */
const SLACK_MS = { held: 4 * SECOND, first: 9 * SECOND };
const LONGEST_BACKOFF_MS = 5 * SECOND;

export type PollerParts = {
  transport: Transport;
  clock: Clock;
  random: () => number;
  onAnswer: (answer: Answer<MachineList>, askedAt: number) => void;
  /** Part of an answer has come. */
  onProgress: () => void;
  onFailure: (inARow: number) => void;
};

type Timing = { askedAt: number; cameQuickly: boolean };

/** Keeps one `GET /machines` in flight, which the server holds until something changes. */
export class Poller {
  private etag: string | undefined;
  private failures = 0;
  private cancel: Cancel | undefined;

  constructor(private readonly parts: PollerParts) {}

  /** Drops any poll in flight, and asks for an answer without a hold. */
  start(): void {
    this.stop();
    this.poll(0);
  }

  stop(): void {
    this.cancel?.();
    this.cancel = undefined;
  }

  /** Names the list that the phone has. */
  get tag(): string | undefined {
    return this.etag;
  }

  /** For when the list here no longer is the one that the tag stands for. */
  forgetTag(): void {
    this.etag = undefined;
  }

  private poll(waitSec: number): void {
    const { transport, clock } = this.parts;
    const request = new AbortController();
    const askedAt = clock.now();
    let cancelTimeout: Cancel;
    const cancel = this.cancel = () => {
      cancelTimeout();
      request.abort();
    };
    const finish = (answer?: Answer<MachineList>) => {
      if (this.cancel !== cancel)
        return;
      this.stop();
      this.take(answer, { askedAt, cameQuickly: waitSec > 0 && clock.now() - askedAt < SECOND });
    };
    const slackMs = this.etag ? SLACK_MS.held : SLACK_MS.first;
    // A long list on a slow link is given all the time that it takes.
    const onProgress = () => {
      if (this.cancel !== cancel)
        return;
      cancelTimeout();
      cancelTimeout = clock.after(slackMs, finish);
      this.parts.onProgress();
    };
    cancelTimeout = clock.after(waitSec * SECOND + slackMs, finish);
    transport.poll({ etag: this.etag }, { waitSec, onProgress, signal: request.signal }).then(finish, () => finish());
  }

  // The next poll is lined up before anyone is told, so that they can stop it.
  private take(answer: Answer<MachineList> | undefined, { askedAt, cameQuickly }: Timing): void {
    const { clock, random, onAnswer, onFailure } = this.parts;
    const pollIn = (delayMs: number, waitSec: number) => this.cancel = clock.after(delayMs, () => this.poll(waitSec));

    if (!answer || ![200, 304, 401, 429].includes(answer.status)) {
      const backoff = Math.min(LONGEST_BACKOFF_MS, 250 * 2 ** this.failures++);
      pollIn(backoff * (0.5 + random() / 2), 0);
      onFailure(this.failures);
      return;
    }
    this.failures = 0;
    const unchanged = answer.etag === undefined || answer.etag === this.etag;
    if (answer.status === 200)
      this.etag = answer.etag;
    if (answer.status === 429)
      pollIn(answer.retryAfterMs ?? LONGEST_BACKOFF_MS, 0);
    // Something on the way may not pass holding on. That must not become a busy loop.
    else if (unchanged && cameQuickly)
      pollIn(SECOND, HOLD_SEC);
    else
      this.poll(HOLD_SEC);
    onAnswer(answer, askedAt);
  }
}
