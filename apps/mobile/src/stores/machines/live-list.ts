import type { Clock, MachineList } from '@scent/core';
import type { LinkPace } from '../../lib/api/link-pace';
import type { MachinesState } from './machines-state';
import type { ServerTime } from './server-time';
import type { StateChange } from './state-change';
import type { Answer, Transport } from './transport';
import { Poller } from './poller';
import { UnheardTaps } from './unheard-taps';

/** One failed poll is a blip. The offline banner needs two. */
const FAILURES_UNTIL_UNREACHABLE = 2;

type Parts = {
  transport: Transport;
  clock: Clock;
  pace: LinkPace;
  random: () => number;
  serverTime: ServerTime;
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
    const { transport, clock, pace, random } = parts;
    this.poller = new Poller({
      transport,
      clock,
      pace,
      random,
      onAnswer: (answer, askedAt) => this.takeAnswer(answer, askedAt),
      onProgress: parts.onSignOfLife,
      onFailure: inARow => this.takeFailure(inARow),
    });
    this.unheardTaps = new UnheardTaps({ transport, clock, pace, update: edit => this.updateAndReview(edit) });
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
      if (grant && Date.parse(grant.endsAt) <= change.moment.now) {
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
    this.parts.onSignOfLife();
    const isFresh = status !== 429;
    if (isFresh)
      this.askedAt = askedAt;
    const { entries, server } = this.parts.state();
    this.updateAndReview((change) => {
      change.state.server = isFresh ? 'reachable' : 'unknown';
      if (body)
        change.takeList(body);
      // Until now, the time may have been the phone's own.
      if (server !== 'reachable')
        change.passTime();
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
      this.dropEndedGrants(change);
      change.tellAll(() => ({ type: 'server_unreachable' }));
    });
  }

  /** Whatever is learned from the server may place a tap that was never sent, or make it needless. */
  private updateAndReview(edit: (change: StateChange) => void): void {
    this.parts.update((change) => {
      edit(change);
      const { now: serverNow, wallNow, byServer } = change.moment;
      const { askedAt } = this;
      change.takeUnsentSwitchOffs();
      if (byServer)
        change.tellAll(({ confirmed: machine }) => ({ type: 'listed', machine, askedAt, wallNow, serverNow }));
    });
  }
}
