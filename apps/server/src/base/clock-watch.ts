import type { ProcessClock } from './clock';
import { randomBytes } from 'node:crypto';

/** A smaller step is lost in the second that every deadline keeps in hand. */
const SMALLEST_STEP_MS = 100;

/** Names one setting of one process's wall clock. `origin` is the wall time at which its monotonic clock read 0. */
export type ClockSetting = Readonly<{ process: string; origin: number }>;

/** A time, and the setting of the clock that it is stated on. */
export type StatedTime = { at: number; setting: ClockSetting };

export type ClockReading = {
  now: number;
  setting: ClockSetting;
  /** When this process started, on this setting. */
  startedAt: number;
  /** What to add to a time stated on an earlier setting. Undefined if that can't be known. */
  stepSince: (earlier: ClockSetting) => number | undefined;
};

/** Notices steps of the wall clock, by holding it against the monotonic one. */
export class ClockWatch {
  private setting: ClockSetting;
  private readonly startedAtMonotonic: number;
  private readonly listeners = new Set<(stepMs: number) => void>();

  /** With `amongOthers`, other servers state times too, and their clocks are trusted to agree with this one. */
  constructor(private readonly clock: ProcessClock, private readonly amongOthers: boolean) {
    this.startedAtMonotonic = clock.monotonic();
    this.setting = { process: randomBytes(4).toString('hex'), origin: this.measure().origin };
  }

  read(): ClockReading {
    const { now, origin } = this.measure();
    const stepMs = origin - this.setting.origin;
    if (Math.abs(stepMs) >= SMALLEST_STEP_MS) {
      this.setting = { process: this.setting.process, origin };
      this.clock.soon(() => this.listeners.forEach(listener => listener(stepMs)));
    }
    const { setting } = this;
    const startedAt = Math.floor(setting.origin + this.startedAtMonotonic) - SMALLEST_STEP_MS;
    return { now, setting, startedAt, stepSince: earlier => this.stepBetween(earlier, setting) };
  }

  onStep(listener: (stepMs: number) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private stepBetween(earlier: ClockSetting, later: ClockSetting): number | undefined {
    const stepMs = later.origin - earlier.origin;
    if (earlier.process === later.process)
      return stepMs;
    // The monotonic clock runs on through a restart of the server, but not through one of its host.
    return this.amongOthers || Math.abs(stepMs) < SMALLEST_STEP_MS ? 0 : undefined;
  }

  private measure(): { now: number; origin: number } {
    const before = this.clock.monotonic();
    const now = this.clock.now();
    // A pause between the two readings would look like a step.
    return this.clock.monotonic() - before > 5 ? this.measure() : { now, origin: Math.round(now - before) };
  }
}

/** For the `Server-Clock` header, which a client may send back with a deadline. */
export function nameOfSetting({ process, origin }: ClockSetting): string {
  return `${process}_${origin}`;
}

export function settingNamed(name: string): ClockSetting {
  const [process = '', origin] = name.split('_');
  return { process, origin: Number(origin) };
}

/**
 * A deadline on the clock as it is set now, never later than it was meant. A step forward may have been
 * a sleep of the host, so it counts as time gone by.
 */
export function restate({ at, setting }: StatedTime, reading: ClockReading): number {
  const stepMs = reading.stepSince(setting);
  return stepMs === undefined || Number.isNaN(stepMs) ? -Infinity : at + Math.min(0, stepMs);
}
