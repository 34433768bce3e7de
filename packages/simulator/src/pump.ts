import type { Slot, ZoneOffset } from '@scent/core';
import type { Flash } from './flash';
import { ALL_DAY_RHYTHM, SECOND, slotAt, wallTime } from '@scent/core';

type Rhythm = Pick<Slot, 'workSec' | 'pauseSec'>;

/** The time as the server told it, and the uptime at which it did. A restart forgets it. */
export type LearnedTime = ZoneOffset & { utcMs: number; atUptimeMs: number };

/** Follows the slots and their work and pause times, second by second, and counts the work. */
export class Pump {
  time: LearnedTime | undefined;
  /** A pump or fan fault stops it. */
  jammed = false;

  private countedSec = 0;
  private rhythm: Rhythm | undefined;
  private rhythmSec = 0;

  constructor(private readonly flash: Flash) {}

  /** Call it before any setting changes, so that past seconds count under the old one. */
  runUntil(uptimeMs: number): void {
    const second = Math.floor(uptimeMs / SECOND);
    if (this.flash.power === 'off') {
      this.countedSec = second;
      this.rhythm = undefined;
    }
    for (; this.countedSec < second; this.countedSec++) {
      if (this.worksDuring(this.countedSec))
        this.flash.workSec[this.flash.intensity - 1]!++;
    }
  }

  /** For a leap in uptime: the wall clock and the rhythm carry on where they were. */
  skip(seconds: number): void {
    this.countedSec += seconds;
    this.rhythmSec += seconds;
    this.time &&= { ...this.time, atUptimeMs: this.time.atUptimeMs + seconds * SECOND };
  }

  /** `working` and `pausing` are the two halves of a slot's rhythm. */
  activity(uptimeMs: number): 'idle' | 'working' | 'pausing' {
    this.runUntil(uptimeMs);
    if (!this.rhythmAt(this.countedSec))
      return 'idle';
    return this.worksDuring(this.countedSec) ? 'working' : 'pausing';
  }

  private rhythmAt(second: number): Rhythm | undefined {
    const { power, slots } = this.flash;
    if (power === 'off' || this.jammed)
      return;
    if (slots.length === 0)
      return ALL_DAY_RHYTHM;
    return this.time && slotAt(slots, wallTime(this.time, this.time.utcMs + second * SECOND - this.time.atUptimeMs));
  }

  private worksDuring(second: number): boolean {
    const rhythm = this.rhythmAt(second);
    if (rhythm !== this.rhythm) {
      // Each slot, and each switching on, starts with work.
      this.rhythm = rhythm;
      this.rhythmSec = second;
    }
    return rhythm !== undefined && (second - this.rhythmSec) % (rhythm.workSec + rhythm.pauseSec) < rhythm.workSec;
  }
}
