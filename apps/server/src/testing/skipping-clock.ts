import { setTimeout as sleep } from 'node:timers/promises';

const STEP_MS = 20_000;

/** Real time, for tests over real sockets, that can also skip ahead. */
export class SkippingClock {
  private offset;
  private wallOffset = 0;
  private readonly timers = new Set();

  constructor(start) {
    this.offset = start ? Date.parse(start) - Date.now() : 0;
  }

  now = () => this.monotonic() + this.wallOffset;
  monotonic = () => Date.now() + this.offset;
  soon = run => void setImmediate(run);

  after = (delayMs, run) => {
    const timer = { at: this.monotonic() + delayMs, run };
    this.timers.add(timer);
    this.arm(timer);
    return () => this.timers.delete(timer) && clearTimeout(timer.handle);
  };

  /** In steps, so that the heartbeats on the way get through. */
  async skip(ms) {
    for (let left = ms; left > 0; left -= STEP_MS) {
      this.jump(Math.min(left, STEP_MS));
      await sleep(25);
    }
  }

  jump(ms) {
    this.offset += ms;
    this.timers.forEach(timer => this.arm(timer));
  }

  /** Sets the wall clock, as NTP does. No time passes. */
  step(ms) {
    this.wallOffset += ms;
  }

  private arm(timer) {
    clearTimeout(timer.handle);
    const fire = () => this.timers.delete(timer) && timer.run();
    timer.handle = setTimeout(fire, Math.max(0, timer.at - this.monotonic()));
  }
}
