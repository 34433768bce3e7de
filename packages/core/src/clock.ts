export type Cancel = () => void;

/** Time and timers are passed in, so that tests never sleep through a wait. */
export type Clock = {
  now: () => number;
  after: (delayMs: number, run: () => void) => Cancel;
};

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const isoTime = (unixMs: number): string => new Date(unixMs).toISOString();

export function sleep(clock: Clock, delayMs: number): Promise<void> {
  return new Promise(resolve => clock.after(delayMs, resolve));
}
