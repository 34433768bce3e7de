import type { Cancel, Clock } from '../clock';

const nextTurn = () => new Promise<void>(resolve => setImmediate(resolve));

/** A clock that moves only when told. */
export class FakeClock implements Clock {
  private readonly timers: { at: number; run: () => void }[] = [];

  constructor(public time = Date.parse('2027-01-06T12:00:00Z')) {}

  now = (): number => this.time;

  after = (delayMs: number, run: () => void): Cancel => {
    const timer = { at: this.time + Math.max(0, Math.ceil(delayMs)), run };
    this.timers.splice(this.timers.findLastIndex(({ at }) => at <= timer.at) + 1, 0, timer);
    return () => {
      const index = this.timers.indexOf(timer);
      if (index >= 0)
        this.timers.splice(index, 1);
    };
  };

  /** Fires the timers on the way in order, and lets `settle` finish what each one starts. */
  async advance(ms: number, settle = nextTurn): Promise<void> {
    const end = this.time + ms;
    await settle();
    for (let timer = this.timers[0]; timer && timer.at <= end; timer = this.timers[0]) {
      this.timers.shift();
      this.time = Math.max(this.time, timer.at);
      timer.run();
      await settle();
    }
    this.time = end;
  }

  /** Moves without firing anything, as time does for a process that is not running. */
  skip(ms: number): void {
    this.time += ms;
  }
}
