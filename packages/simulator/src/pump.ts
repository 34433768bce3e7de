import type { Slot, Timer, ZoneOffset } from '@scent/core';
import type { Flash } from './flash';
import { ALL_DAY_RHYTHM, MINUTE, SECOND, slotAt, timerEnd, wallTime } from '@scent/core';

type Rhythm = Pick<Slot, 'workSec' | 'pauseSec'>;
type Boost = Extract<Timer, { kind: 'boost' }>;

/** The time as the server told it, and the uptime at which it did. A restart forgets it. */
export type LearnedTime = ZoneOffset & { utcMs: number; atUptimeMs: number };

/** When a timer next starts or ends. */
export function nextTurnOf(timer: Timer, utcMs: number): number {
  return timer.kind === 'pause' && utcMs < timer.fromUtcMs ? timer.fromUtcMs : timerEnd(timer);
}

/** Without the time, a pause or a switch-off may be due, and is taken to be. */
function withholdsScent(timer: Timer | null, utcMs: number | undefined): boolean {
  if (timer?.kind === 'pause')
    return utcMs === undefined || (timer.fromUtcMs <= utcMs && utcMs < timer.untilUtcMs);
  return timer?.kind === 'off' && (utcMs === undefined || timer.atUtcMs <= utcMs);
}

function workWithin({ workSec, pauseSec }: Rhythm, seconds: number): number {
  const cycleSec = workSec + pauseSec;
  return Math.floor(seconds / cycleSec) * workSec + Math.min(seconds % cycleSec, workSec);
}

/** Follows the timer, the slots and their work and pause times, in whole seconds, and counts the work. */
export class Pump {
  time: LearnedTime | undefined;
  /** A pump or fan fault stops it. */
  jammed = false;

  private countedSec = 0;
  private rhythm: Rhythm | undefined;
  private boost: Boost | undefined;
  private rhythmSec = 0;

  constructor(private readonly flash: Flash) {}

  utcAt(uptimeMs: number): number | undefined {
    return this.time && this.time.utcMs + uptimeMs - this.time.atUptimeMs;
  }

  /** Call it before any setting changes, so that past seconds count under the old one. */
  runUntil(uptimeMs: number): void {
    const second = Math.floor(uptimeMs / SECOND);
    while (this.countedSec < second) {
      this.takeUpRhythm();
      const end = Math.min(second, this.nextTurnSec());
      if (this.rhythm)
        this.flash.workSec[this.level - 1]! += this.workUntil(end);
      this.countedSec = end;
    }
    if (this.flash.power === 'off')
      this.rhythm = undefined;
  }

  /** For a leap in uptime: the wall clock and the rhythm carry on where they were. */
  skip(seconds: number): void {
    this.countedSec += seconds;
    this.rhythmSec += seconds;
    this.time &&= { ...this.time, atUptimeMs: this.time.atUptimeMs + seconds * SECOND };
  }

  /** `working` and `pausing` are the two halves of a rhythm. */
  status(uptimeMs: number): { activity: 'idle' | 'working' | 'pausing'; level: number } {
    this.runUntil(uptimeMs);
    this.takeUpRhythm();
    const half = this.workUntil(this.countedSec + 1) > 0 ? 'working' : 'pausing';
    return { activity: this.rhythm ? half : 'idle', level: this.level };
  }

  private get level(): number {
    return (this.boost ?? this.flash).intensity;
  }

  private workUntil(second: number): number {
    const { rhythm, rhythmSec, countedSec } = this;
    return rhythm ? workWithin(rhythm, second - rhythmSec) - workWithin(rhythm, countedSec - rhythmSec) : 0;
  }

  /** The first second that may differ from this one. Slots and offsets change on whole minutes. */
  private nextTurnSec(): number {
    const utcMs = this.utcAt(this.countedSec * SECOND);
    if (utcMs === undefined)
      return Infinity;
    const { timer, slots } = this.flash;
    const timerTurn = timer ? nextTurnOf(timer, utcMs) : Infinity;
    const untilSlotsTurn = slots.some(({ enabled }) => enabled) ? MINUTE - (utcMs % MINUTE) : Infinity;
    const waitMs = Math.min(untilSlotsTurn, timerTurn > utcMs ? timerTurn - utcMs : Infinity);
    return this.countedSec + Math.ceil(waitMs / SECOND);
  }

  private takeUpRhythm(): void {
    const { timer } = this.flash;
    const utcMs = this.utcAt(this.countedSec * SECOND);
    const boost = timer?.kind === 'boost' && utcMs !== undefined && utcMs < timer.untilUtcMs ? timer : undefined;
    const rhythm = this.rhythmAt(utcMs, boost);
    // Each slot, each boost and each switching on starts with work.
    if (rhythm !== this.rhythm || (boost && boost !== this.boost))
      this.rhythmSec = this.countedSec;
    this.rhythm = rhythm;
    this.boost = boost;
  }

  private rhythmAt(utcMs: number | undefined, boost: Boost | undefined): Rhythm | undefined {
    const { power, slots, timer } = this.flash;
    if (power === 'off' || this.jammed || withholdsScent(timer, utcMs))
      return;
    const slot = this.time && utcMs !== undefined ? slotAt(slots, wallTime(this.time, utcMs)) : undefined;
    return slot ?? (boost || slots.length === 0 ? ALL_DAY_RHYTHM : undefined);
  }
}
