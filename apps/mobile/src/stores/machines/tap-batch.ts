import type { BatchAnswer, BatchItem, Cancel, Clock, FailureReason } from '@scent/core';
import type { ServerClock } from './server-clock';
import type { Answer, Transport } from './transport';
import { ACK_MARGIN_MS, COMMAND_LIFETIME_MS, isoTime, MAX_BATCH, REPEAT_EVERY_MS, RETRY_EXPIRED_MS } from '@scent/core';

/** A phone opens only a few connections to one server, and stalled attempts must not use them up. */
const ATTEMPTS_AT_ONCE = 2;

export type BatchParts = {
  transport: Transport;
  clock: Clock;
  serverClock: ServerClock;
  /** The phone's own date. Only used to notice that the phone has slept. */
  wallNow: () => number;
  onAnswer: (batch: TapBatch, answer: Answer<BatchAnswer>) => void;
  onDeadline: (batch: TapBatch) => void;
};

/** The commands of one tap, one machine's or many. It repeats those still open until its ten seconds are up. */
export class TapBatch {
  readonly open: Map<string, BatchItem>;
  /** What to blame if the deadline comes first. */
  trouble: FailureReason = 'timeout';

  private readonly deadline: number;
  private readonly wallDeadline: number;
  /** The latest attempts, newest first. */
  private readonly attempts: AbortController[] = [];
  private readonly cancelDeadline: Cancel;
  private cancelRepeat: Cancel | undefined;
  private expiresAt: number | undefined;
  private mayHaveSlept = false;
  private stopped = false;

  constructor(private readonly parts: BatchParts, items: BatchItem[], private readonly order: { clientId: string; seq: number }) {
    this.open = new Map(items.map(item => [item.id, item]));
    this.deadline = parts.clock.now() + COMMAND_LIFETIME_MS;
    this.wallDeadline = parts.wallNow() + COMMAND_LIFETIME_MS;
    this.cancelDeadline = parts.clock.after(COMMAND_LIFETIME_MS, () => this.expire());
  }

  /** Sends what is still open now, and again every two seconds. */
  send(): void {
    const { clock, serverClock, transport } = this.parts;
    if (this.stopped)
      return;
    this.repeatIn(REPEAT_EVERY_MS);
    this.attempts.unshift(new AbortController());
    this.attempts.splice(ATTEMPTS_AT_ONCE).forEach(attempt => attempt.abort());
    if (!this.mayHaveSlept)
      this.expiresAt = serverClock.at(this.deadline) ?? this.expiresAt;

    if (this.expiresAt === undefined) {
      if (!this.mayHaveSlept)
        this.request(transport.ping, ({ serverTime }) => serverTime && this.expiresAt === undefined && this.send());
      return;
    }
    const items = [...this.open.values()];
    const expiresAt = isoTime(this.expiresAt);
    for (let from = 0; from < items.length; from += MAX_BATCH) {
      this.request(signal => transport.send({ commands: items.slice(from, from + MAX_BATCH), ...this.order, expiresAt }, signal), (answer) => {
        this.parts.onAnswer(this, answer);
        // The refusal came with a fresh reading of the server's clock, so another try may be in time.
        const refusedAsLate = answer.body?.commands.some(({ id, reason }) => reason === 'expired' && this.open.has(id));
        if (refusedAsLate && !this.mayHaveSlept && clock.now() < this.deadline - ACK_MARGIN_MS)
          this.repeatIn(RETRY_EXPIRED_MS);
      });
    }
  }

  /** The monotonic clock may stand still from here on, so the expiry must never be worked out again. */
  enterBackground(): void {
    this.mayHaveSlept = true;
  }

  returnFromBackground(): void {
    if (this.parts.wallNow() >= this.wallDeadline || this.parts.clock.now() >= this.deadline)
      this.expire();
  }

  stop(): void {
    this.cancelDeadline();
    this.cancelRepeat?.();
    this.stopped = true;
    this.attempts.splice(0).forEach(attempt => attempt.abort());
  }

  private expire(): void {
    this.stop();
    this.parts.onDeadline(this);
  }

  private repeatIn(delayMs: number): void {
    this.cancelRepeat?.();
    if (!this.stopped)
      this.cancelRepeat = this.parts.clock.after(delayMs, () => this.send());
  }

  private request<Body>(call: (signal: AbortSignal) => Promise<Answer<Body>>, onAnswer: (answer: Answer<Body>) => unknown): void {
    const { signal } = this.attempts[0]!;
    call(signal).then((answer) => {
      if (signal.aborted)
        return;
      this.parts.serverClock.note(answer.serverTime);
      this.trouble = answer.status === 200 ? 'timeout' : 'network';
      onAnswer(answer);
    }, () => {
      if (!signal.aborted)
        this.trouble = 'network';
    });
  }
}
