const nextTurn = () => new Promise(resolve => setImmediate(resolve));

/** A clock that moves only when told. */
export class FakeClock {
  private timers = [];

  constructor(public time = Date.parse('2027-01-06T12:00:00Z')) {}

  now = () => this.time;

  after = (delayMs, run) => {
    const timer = { at: this.time + Math.max(0, Math.ceil(delayMs)), run };
    this.timers.splice(this.timers.findLastIndex(({ at }) => at <= timer.at) + 1, 0, timer);
    return () => {
      const index = this.timers.indexOf(timer);
      if (index >= 0)
        this.timers.splice(index, 1);
    };
  };

  /** Fires the timers on the way in order, and lets `settle` finish what each one starts. */
  async advance(ms, settle = nextTurn) {
    const end = this.time + ms;
    await settle();
    while (this.timers[0]?.at <= end) {
      const { at, run } = this.timers.shift();
      this.time = Math.max(this.time, at);
      run();
      await settle();
    }
    this.time = end;
  }

  /** Moves without firing anything, as time does for a process that is not running. */
  skip(ms) {
    this.time += ms;
  }
}
