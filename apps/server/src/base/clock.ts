import type { Cancel, Clock } from '@scent/core';

export type ProcessClock = Clock & {
  /** Runs after whatever else the event loop has ready. */
  soon: (run: () => void) => void;
};

export const systemClock: ProcessClock = {
  now: Date.now,
  soon: run => void setImmediate(run),
  after: (delayMs, run): Cancel => {
    const timer = setTimeout(run, Math.max(0, delayMs));
    return () => clearTimeout(timer);
  },
};
