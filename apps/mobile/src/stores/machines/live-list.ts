import type { Clock, MachineList } from '@scent/core';
import type { MachinesState } from './machines-state';
import type { ServerTime } from './server-time';
import type { StateChange } from './state-change';
import type { Answer, Transport } from './transport';
import { minuteOf } from './machines-state';
import { isNeedless, placeInTime } from './own-attempt';
import { Poller } from './poller';
import { UnheardTaps } from './unheard-taps';

/** One failed poll is a blip. The offline banner needs two. */
const FAILURES_UNTIL_UNREACHABLE = 2;

type Parts = {
  transport: Transport;
  clock: Clock;
  random: () => number;
  wallNow: () => number;
  serverTime: ServerTime;
  /** By the server's clock where that is known. */
  now: () => number;
  state: () => MachinesState;
  update: (edit: (change: StateChange) => void) => void;
  onSignOfLife: () => void;
  onAnswer: (how: { reconnected: boolean }) => void;
  onSignedOut: () => void;
};

/** Keeps the store's list up with the server's while the app is in front, and settles overdue taps against it. */
export class LiveList {
  running = false;

  private readonly poller: Poller;
  private readonly unheardTaps: UnheardTaps;
  private pollFailed = false;
  /** When the poll was sent whose answer the store has. */
  private askedAt = -Infinity;

  constructor(private readonly parts: Parts) {
    const { transport, clock, random } = parts;
    this.poller = new Poller({
      transport,
      clock,
      random,
      onAnswer: (answer, askedAt) => this.takeAnswer(answer, askedAt),
      onProgress: parts.onSignOfLife,
      onFailure: inARow => this.takeFailure(inARow),
    });
    this.unheardTaps = new UnheardTaps({ transport, clock, update: edit => this.updateAndReview(edit) });
  }

  get tag(): string | undefined {
    return this.poller.tag;
  }

  start(): void {
    this.running = true;
    this.poller.start();
  }

  stop(): void {
    this.running = false;
    this.poller.stop();
  }

  refresh(): void {
    if (this.running)
      this.poller.start();
  }

  /** For when the store's list no longer is the one that the tag stands for. */
  reload(): void {
    this.poller.forgetTag();
    this.refresh();
  }

  askAboutUnheardTaps(): void {
    this.unheardTaps.ask(this.parts.state());
  }

  /** The server takes these off the list. Without it, the phone must. */
  dropEndedGrants(change: StateChange): void {
    for (const { confirmed: { id, grant } } of [...change.state.entries.values()]) {
      if (grant && Date.parse(grant.endsAt) <= this.parts.now()) {
        change.remove(id);
        this.poller.forgetTag();
      }
    }
  }

  private takeAnswer(answer: Answer<MachineList>, askedAt: number): void {
    const { status, body } = answer;
    if (status === 401)
      return this.parts.onSignedOut();
    this.parts.serverTime.note(answer);
    const isFresh = status !== 429;
    if (isFresh)
      this.askedAt = askedAt;
    const { entries } = this.parts.state();
    this.updateAndReview((change) => {
      change.state.server = isFresh ? 'reachable' : 'unknown';
      change.state.minute = minuteOf(this.parts.now());
      if (body)
        change.takeList(body);
    });
    if (body?.patches?.some(({ id }) => !entries.has(id)))
      this.reload();
    this.askAboutUnheardTaps();
    this.parts.onAnswer({ reconnected: this.pollFailed });
    this.pollFailed = false;
  }

  private takeFailure(inARow: number): void {
    this.pollFailed = true;
    if (inARow < FAILURES_UNTIL_UNREACHABLE)
      return;
    this.parts.update((change) => {
      change.state.server = 'unreachable';
      change.state.minute = minuteOf(this.parts.now());
      this.dropEndedGrants(change);
      change.editEveryAttempt(attempt => (
        attempt.state === 'unheard' && !attempt.reason ? { ...attempt, reason: 'network' } : attempt
      ));
    });
  }

  /** Whatever is learned from the server may place a tap that was never sent, or make it needless. */
  private updateAndReview(edit: (change: StateChange) => void): void {
    const { serverTime, wallNow, update } = this.parts;
    const serverNow = serverTime.now();
    update((change) => {
      edit(change);
      if (serverNow === undefined)
        return;
      change.editEveryAttempt(attempt => placeInTime(attempt, { wallNow: wallNow(), serverNow }));
      change.editEveryAttempt((attempt, { confirmed, verdicts }) => {
        const isUnsent = verdicts[attempt.setting.type]?.kind === 'not_sent';
        return isUnsent && isNeedless(attempt, confirmed, this.askedAt) ? { ...attempt, state: 'confirmed' } : attempt;
      });
    });
  }
}
