import type { Clock } from '@scent/core';

/** Doesn't move when the user or the network sets the phone's date. */
export const monotonicClock: Clock = {
  now: () => performance.now(),
  after(delayMs, run) {
    const timer = setTimeout(run, delayMs);
    return () => clearTimeout(timer);
  },
};
