import type { Clock } from '@scent/core';

export const CLEAR_DELAY_MS = 5;

type Filter<Message> = (message: Message) => boolean;

/** One direction of one link. */
export class Lane<Message> {
  /** Says what becomes of a message: a delay for each copy that arrives, so none loses it. */
  fate: (message: Message) => number[] = () => [CLEAR_DELAY_MS];
  /** Everything put on the lane. */
  readonly sent: Message[] = [];
  private readonly held: (() => void)[] = [];
  private holds: Filter<Message> = () => false;

  constructor(private readonly clock: Clock) {}

  carry(message: Message, deliver: (copy: Message) => unknown): void {
    const json = JSON.stringify(message);
    const arrive = () => void deliver(JSON.parse(json) as Message);
    this.sent.push(message);
    if (this.holds(message))
      this.held.push(arrive);
    else
      this.fate(message).forEach(delay => this.clock.after(delay, arrive));
  }

  /** Stalls messages until they are released. */
  hold(which: Filter<Message> = () => true): void {
    this.holds = which;
  }

  /** Lets new messages by, while those held stay held. */
  stopHolding(): void {
    this.holds = () => false;
  }

  release({ reversed } = { reversed: false }): void {
    this.stopHolding();
    const held = this.held.splice(0);
    (reversed ? held.reverse() : held).forEach((deliver, index) => this.clock.after(index * 20, deliver));
  }

  lose(which: Filter<Message> = () => true): void {
    this.fate = message => (which(message) ? [] : [CLEAR_DELAY_MS]);
  }

  clear(): void {
    this.lose(() => false);
  }
}

/** `up` leads to the server, and `down` away from it. */
export type Hop<Up, Down> = { up: Lane<Up>; down: Lane<Down> };

export function createHop<Up, Down>(clock: Clock): Hop<Up, Down> {
  return { up: new Lane(clock), down: new Lane(clock) };
}
