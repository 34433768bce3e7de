import type { ActionAnswer, Cancel, Clock, Setting, SettingType } from '@scent/core';
import type { LinkPace } from '../../lib/api/link-pace';
import type { Expiry, ServerTime } from './server-time';
import type { Answer, CallOptions, Transport } from './transport';
import type { Trouble } from './verdict';
import {
  ACK_MARGIN_MS,
  COMMAND_LIFETIME_MS,
  MAX_MACHINES_PER_REQUEST,
  REPEAT_EVERY_MS,
  RETRY_EXPIRED_MS,
} from '@scent/core';

/** A phone opens only a few connections to one server, and stalled tries must not use them up. */
const TRIES_AT_ONCE = 2;
/** What each machine may add to a request's way up, its work and its hold, before it is taken for lost. */
const ALLOWANCE_PER_MACHINE_MS = 0.8;
const MACHINES_PER_HELD_SECOND = 2000;

export type SenderParts = {
  transport: Transport;
  clock: Clock;
  pace: LinkPace;
  serverTime: ServerTime;
  /** The phone's own date. Only used to notice that the phone has slept. */
  wallNow: () => number;
  listTag: () => string | undefined;
  /** Whether a connection can be spared for a request that waits for its machines. */
  mayHold: () => boolean;
  onAnswer: (sender: TapSender, machineIds: string[], answer: Answer<ActionAnswer>) => void;
  onDeadline: (sender: TapSender) => void;
};

export type TapRequest = { id: string; clientId: string; seq: number; joins?: string } & (
  (Setting & { basedOn?: number }) | { type: SettingType; action: string; includeChanged?: boolean }
);

/** Sends one tap, and repeats it for the machines that are still open until its ten seconds are up. */
export class TapSender {
  /** What to blame if the server never takes it. */
  trouble: Trouble = 'network';
  /** False as long as nothing has left the phone. */
  sent = false;

  private readonly deadline: number;
  private readonly wallDeadline: number;
  /** The latest tries, newest first. */
  private readonly tries: AbortController[] = [];
  private readonly cancelDeadline: Cancel;
  private cancelRepeat: Cancel | undefined;
  private expiry: Expiry | undefined;
  private mayHaveSlept = false;
  private stopped = false;

  constructor(private readonly parts: SenderParts, readonly request: TapRequest, readonly open: Set<string>) {
    this.deadline = parts.clock.now() + COMMAND_LIFETIME_MS;
    this.wallDeadline = parts.wallNow() + COMMAND_LIFETIME_MS;
    this.cancelDeadline = parts.clock.after(COMMAND_LIFETIME_MS, () => this.expire());
  }

  send(): void {
    if (this.stopped)
      return;
    this.repeatIn(REPEAT_EVERY_MS + Math.floor(this.open.size * ALLOWANCE_PER_MACHINE_MS));
    this.tries.unshift(new AbortController());
    // On a slow link no try would last long enough to connect, so the first has as long as the link needs.
    const age = this.parts.clock.now() - (this.deadline - COMMAND_LIFETIME_MS);
    const stalled = this.tries.length - TRIES_AT_ONCE - Number(age < this.parts.pace.patienceMs);
    this.tries.splice(TRIES_AT_ONCE, stalled).forEach(each => each.abort());
    if (!this.mayHaveSlept)
      this.expiry = this.parts.serverTime.expiry(this.deadline) ?? this.expiry;

    if (!this.expiry)
      return this.call(this.parts.transport.ping, () => this.sendIfFirstReading());
    // The first try waits for the machines, so that one round trip usually tells all.
    const waitSec = !this.sent && this.parts.mayHold() ? Math.ceil(this.open.size / MACHINES_PER_HELD_SECOND) : 0;
    this.sent = true;
    const machineIds = [...this.open];
    for (let from = 0; from < machineIds.length; from += MAX_MACHINES_PER_REQUEST)
      this.sendTo(machineIds.slice(from, from + MAX_MACHINES_PER_REQUEST), waitSec);
  }

  /** A tap can't state its expiry, and so can't leave, before some answer has told the server's time. */
  sendIfFirstReading(): void {
    if (!this.sent && this.parts.serverTime.now() !== undefined)
      this.send();
  }

  /** The monotonic clock may stand still from here on, so the expiry can never be worked out again. */
  enterBackground(): void {
    this.mayHaveSlept = true;
    if (!this.sent)
      this.expire();
  }

  returnFromBackground(): void {
    if (this.parts.wallNow() >= this.wallDeadline || this.parts.clock.now() >= this.deadline)
      this.expire();
  }

  stop(): void {
    this.cancelDeadline();
    this.cancelRepeat?.();
    this.stopped = true;
    this.tries.splice(0).forEach(pending => pending.abort());
  }

  private sendTo(machineIds: string[], waitSec: number): void {
    const { transport, clock, listTag, onAnswer } = this.parts;
    const request = { ...this.request, ...this.expiry, machineIds, since: listTag() };
    // An answer that is still arriving is not asked for again.
    const onProgress = () => this.repeatIn(REPEAT_EVERY_MS);
    this.call(options => transport.send(request, { ...options, waitSec, onProgress }), (answer) => {
      onAnswer(this, machineIds, answer);
      // The refusal came with a fresh reading of the server's clock, so another try may be in time.
      const refusedAsLate = answer.body?.results.some(({ reason }) => reason === 'expired');
      if (refusedAsLate && !this.mayHaveSlept && clock.now() < this.deadline - ACK_MARGIN_MS)
        this.repeatIn(RETRY_EXPIRED_MS);
    });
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

  private call<Body>(start: (options: CallOptions) => Promise<Answer<Body>>, take: (answer: Answer<Body>) => unknown) {
    const { signal } = this.tries[0]!;
    start({ signal }).then((answer) => {
      if (signal.aborted)
        return;
      this.parts.serverTime.note(answer);
      this.trouble = troubleOf(answer.status);
      take(answer);
    }, () => {
      if (!signal.aborted)
        this.trouble = 'network';
    });
  }
}

/** A tap that the server answered without taking it came too late, which is the link's doing. */
function troubleOf(status: number): Trouble {
  if (status === 429)
    return 'rate_limited';
  return status === 200 ? 'network' : 'server_error';
}
