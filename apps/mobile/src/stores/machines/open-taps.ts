import type { ActionAnswer } from '@scent/core';
import type { Attempt, AttemptEvent } from './attempt';
import type { MachinesState } from './machines-state';
import type { StateChange } from './state-change';
import type { SenderParts, TapRequest } from './tap-sender';
import type { Answer } from './transport';
import { SECOND } from '@scent/core';
import { isUnanswered } from './attempt';
import { HOLD_MS } from './poller';
import { TapSender } from './tap-sender';

/** Polls and repeats are answered within this and a round trip, unless the link is down. */
const SILENCE_MS = HOLD_MS + SECOND;
/** The poll has one connection, and a later tap must find one free. */
const HELD_TAPS_AT_ONCE = 2;

type Parts = Pick<SenderParts, 'transport' | 'clock' | 'pace' | 'serverTime' | 'wallNow' | 'listTag'> & {
  update: (edit: (change: StateChange) => void) => void;
  onListOutdated: () => void;
  /** A tap ran out before the phone had learned how it ended. */
  onOverdue: (how: { linkIsDown: boolean }) => void;
  onSignedOut: () => void;
};

/** The taps that are under 10 s old and not yet answered: sends them, and takes their answers and deadlines. */
export class OpenTaps {
  private readonly senders = new Set<TapSender>();
  private readonly senderParts: SenderParts;
  private lastAnswerAt = -Infinity;
  /** False from leaving the app until the next list. A tap may have succeeded meanwhile, so nothing is blamed. */
  private caughtUp = true;

  constructor(private readonly parts: Parts) {
    this.senderParts = {
      ...parts,
      mayHold: () => this.senders.size <= HELD_TAPS_AT_ONCE,
      onAnswer: (sender, machineIds, answer) => this.takeAnswer(sender, machineIds, answer),
      onDeadline: sender => this.takeDeadline(sender),
    };
  }

  send(request: TapRequest, machineIds: string[]): void {
    const sender = new TapSender(this.senderParts, request, new Set(machineIds));
    this.senders.add(sender);
    sender.send();
  }

  /** Nothing is sent again once it has settled, or a newer tap has replaced it. */
  dropSettled({ entries }: MachinesState): void {
    for (const sender of this.senders) {
      const { id, type } = sender.request;
      for (const machineId of sender.open) {
        if (entries.get(machineId)?.open[type]?.tap.id !== id)
          sender.open.delete(machineId);
      }
      if (sender.open.size === 0) {
        sender.stop();
        this.senders.delete(sender);
      }
    }
  }

  noteSignOfLife(): void {
    this.lastAnswerAt = this.parts.clock.now();
    this.senders.forEach(sender => sender.sendIfFirstReading());
  }

  notePollAnswer({ reconnected }: { reconnected: boolean }): void {
    this.caughtUp = true;
    if (reconnected)
      this.senders.forEach(sender => sender.send());
  }

  enterBackground(): void {
    this.caughtUp = false;
    this.senders.forEach(sender => sender.enterBackground());
  }

  returnFromBackground(): void {
    this.senders.forEach(sender => sender.returnFromBackground());
  }

  stop(): void {
    this.senders.forEach(sender => sender.stop());
    this.senders.clear();
  }

  private takeAnswer(sender: TapSender, machineIds: string[], { status, body }: Answer<ActionAnswer>): void {
    this.noteSignOfLife();
    if (status === 401)
      return this.parts.onSignedOut();
    // Asking again can't cure these. Any other status is worth the next repeat.
    if (status === 400 || status === 404 || status === 413)
      return this.end(sender, () => ({ type: 'never_taken', reason: 'invalid' }));

    const { id: tapId, type } = sender.request;
    this.parts.update(change => body?.results.forEach((result, index) => {
      const machineId = machineIds[index]!;
      // The user may no longer see this machine, so its cached state must not be uncovered.
      if (!result.machine)
        return change.remove(machineId);
      change.takePatch(machineId, result.machine);
      change.tell({ machineId, type, tapId }, { type: 'answered', result });
    }));
    if (body?.results.some(({ machine }) => !machine))
      this.parts.onListOutdated();
  }

  private takeDeadline(sender: TapSender): void {
    const { clock, pace } = this.parts;
    const linkIsDown = this.caughtUp && clock.now() - this.lastAnswerAt >= SILENCE_MS + pace.roundTripMs;
    const blameFor = ({ progress }: Attempt) => {
      if (linkIsDown)
        return 'network';
      return this.caughtUp && isUnanswered(progress) ? sender.trouble : undefined;
    };
    this.end(sender, attempt => (sender.sent
      ? { type: 'ran_out', reason: blameFor(attempt) }
      : { type: 'never_taken', reason: this.caughtUp ? sender.trouble : 'left' }
    ), { linkIsDown });
    this.parts.onOverdue({ linkIsDown });
  }

  private end(sender: TapSender, eventFor: (attempt: Attempt) => AttemptEvent, { linkIsDown } = { linkIsDown: false }) {
    const { id: tapId, type } = sender.request;
    this.parts.update((change) => {
      for (const machineId of sender.open) {
        const attempt = change.state.entries.get(machineId)?.attempts[type];
        if (attempt)
          change.tell({ machineId, type, tapId }, eventFor(attempt));
      }
      if (linkIsDown)
        change.state.server = 'unreachable';
    });
  }
}
