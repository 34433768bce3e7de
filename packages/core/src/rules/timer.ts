import { DAY, HOUR } from '../clock';

export type Timer
  = | { kind: 'pause'; fromUtcMs: number; untilUtcMs: number }
    | { kind: 'boost'; untilUtcMs: number; intensity: number }
    | { kind: 'off'; atUtcMs: number };

const LONGEST = {
  pause: { ms: 31 * DAY, message: 'A pause can end at most 31 days from now' },
  boost: { ms: 12 * HOUR, message: 'A boost can last at most 12 hours' },
  off: { ms: 31 * DAY, message: 'A switch-off can be at most 31 days from now' },
};

export function timerEnd(timer: Timer): number {
  return timer.kind === 'off' ? timer.atUtcMs : timer.untilUtcMs;
}

/** A machine that is away goes on showing the timer that it last reported, also after that has ended. */
export function timerAt(timer: Timer | null, utcMs: number): Timer | null {
  return timer && timerEnd(timer) > utcMs ? timer : null;
}

/** Why a timer ends too far ahead, if it does. */
export function timerTooLong(timer: Timer, utcMs: number): string | undefined {
  const { ms, message } = LONGEST[timer.kind];
  return timerEnd(timer) > utcMs + ms ? message : undefined;
}

export function sameTimer(left: Timer | null, right: Timer | null): boolean {
  const identity = (timer: Timer | null) => timer && [
    timer.kind,
    timerEnd(timer),
    timer.kind === 'pause' && timer.fromUtcMs,
    timer.kind === 'boost' && timer.intensity,
  ].join();
  return identity(left) === identity(right);
}
