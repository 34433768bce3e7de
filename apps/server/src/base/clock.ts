import type { Cancel, Clock } from '@scent/core';

export type ProcessClock = Clock & {
  /** Milliseconds from a clock that is never set. */
  monotonic: () => number;
  /** Runs after whatever else the event loop has ready. */
  soon: (run: () => void) => void;
};

export const systemClock: ProcessClock = {
  now: () => Date.now(),
  monotonic: () => Number(process.hrtime.bigint()) / 1e6,
  soon: run => void setImmediate(run),
  after: (delayMs, run): Cancel => {
    const timer = setTimeout(run, Math.max(0, delayMs));
    return () => clearTimeout(timer);
  },
};
