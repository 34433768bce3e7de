const CLEAR_DELAY_MS = 5;

/** One direction of one link. */
export class Lane {
  /** Says what becomes of a message: a delay for each copy that arrives, so none loses it. */
  fate = _message => [CLEAR_DELAY_MS];
  /** Everything put on the lane. */
  sent = [];
  private held = [];
  private holds = _message => false;

  constructor(private readonly clock) {}

  carry(message, deliver) {
    const json = JSON.stringify(message);
    this.sent.push(message);
    if (this.holds(message)) {
      this.held.push(() => deliver(JSON.parse(json)));
      return;
    }
    for (const delay of this.fate(message))
      this.clock.after(delay, () => deliver(JSON.parse(json)));
  }

  /** Stalls messages until they are released. */
  hold(which = _message => true) {
    this.holds = which;
  }

  /** Lets new messages by, while those held stay held. */
  stopHolding() {
    this.holds = () => false;
  }

  release({ reversed } = { reversed: false }) {
    this.stopHolding();
    const held = this.held.splice(0);
    (reversed ? held.reverse() : held).forEach((deliver, index) => this.clock.after(index * 20, deliver));
  }

  lose(which = _message => true) {
    this.fate = message => (which(message) ? [] : [CLEAR_DELAY_MS]);
  }

  clear() {
    this.lose(() => false);
  }
}

/** `up` leads to the server, and `down` away from it. */
export function createHop(clock) {
  return { up: new Lane(clock), down: new Lane(clock) };
}
