import type { Power, Timer } from '@scent/core';
import type { MachineEvent, SimMachine } from '../sim-machine';
import type { Evidence } from './evidence';
import { ALL_DAY_RHYTHM, sameTimer, SECOND } from '@scent/core';

const { workSec: WORK_SEC, pauseSec: REST_SEC } = ALL_DAY_RHYTHM;

/** A time in which the pump should work at one level, or not at all. */
type Stretch = { from: number; level: number | undefined; beginsWithWork: boolean; totals: number[] };

/**
 * Promise 14. It works out what one machine should be doing from the commands that it took, its button and its
 * power cuts, and holds the pump's work against that. It expects a machine with no enabled slot.
 */
export class PumpWatch {
  timersEnded = 0;

  private power: Power;
  private intensity: number;
  private timer: Timer | null = null;
  private plugged = true;
  /** How far its clock is ahead, while it knows the time. */
  private aheadMs: number | undefined;
  private ranUntil: number;
  private stretch: Stretch;
  private cancelAlarm: (() => void) | undefined;

  constructor(private readonly evidence: Evidence, private readonly machine: SimMachine) {
    const { power, intensity } = machine.flash;
    [this.power, this.intensity] = [power, intensity];
    this.aheadMs = machine.diffuser!.status.utcMs! - this.now;
    this.ranUntil = this.now;
    this.stretch = this.newStretch(false);
    machine.onEvent = event => this.follow(event);
  }

  /** Judges the work so far. */
  follow(event?: MachineEvent): void {
    this.checkWork();
    if (this.stretch.level !== undefined)
      this.ranUntil = this.now;
    this.endTimerIfDue();
    if (event)
      this.take(event);
    this.endTimerIfDue();
    const isNewBoost = event?.type === 'timer' && this.timer?.kind === 'boost' && this.utcMs !== undefined;
    this.stretch = this.newStretch(isNewBoost);
    this.awaitTurn();
  }

  private get now(): number {
    return this.evidence.world.clock.now();
  }

  private get utcMs(): number | undefined {
    return this.aheadMs === undefined ? undefined : this.now + this.aheadMs;
  }

  private take(event: MachineEvent): void {
    switch (event.type) {
      case 'power': return void (this.power = event.payload.power);
      case 'intensity': return void (this.intensity = event.payload.intensity);
      case 'timer': return void (this.timer = event.payload.timer);
      case 'time': return void (this.aheadMs = event.payload.utcMs - this.now);
      case 'pressed': return void (this.power = this.power === 'on' ? 'off' : 'on');
      case 'plugged': return void (this.plugged = true);
      case 'unplugged': return void ([this.plugged, this.aheadMs] = [false, undefined]);
    }
  }

  /** Its start, if that is still to come, and its end. */
  private turns(): number[] {
    const { timer } = this;
    if (timer?.kind === 'pause')
      return [timer.fromUtcMs, timer.untilUtcMs];
    return timer ? [timer.kind === 'off' ? timer.atUtcMs : timer.untilUtcMs] : [];
  }

  private endTimerIfDue(): void {
    const { utcMs = -Infinity, timer } = this;
    if (!timer || utcMs < this.turns().at(-1)!)
      return;
    this.timer = null;
    this.power = timer.kind === 'off' ? 'off' : this.power;
    this.timersEnded++;
    this.evidence.world.clock.after(SECOND, () => this.checkSettings());
  }

  private awaitTurn(): void {
    const { utcMs = Infinity } = this;
    const next = this.turns().find(turn => turn > utcMs);
    this.cancelAlarm?.();
    if (next !== undefined)
      this.cancelAlarm = this.evidence.world.clock.after(next - utcMs, () => this.follow());
  }

  private levelNow(): number | undefined {
    const { timer, utcMs } = this;
    const holdsBack = timer && timer.kind !== 'boost'
      && (utcMs === undefined || (timer.kind === 'pause' && utcMs >= timer.fromUtcMs));
    if (!this.plugged || this.power === 'off' || holdsBack)
      return undefined;
    if (timer?.kind === 'boost' && utcMs !== undefined)
      return timer.intensity;
    return this.machine.flash.slots.length === 0 ? this.intensity : undefined;
  }

  private newStretch(isNewBoost: boolean): Stretch {
    // A shorter halt may pass unseen by the pump, whose rhythm then goes on.
    const beginsWithWork = isNewBoost || this.now - this.ranUntil >= 2 * SECOND;
    return { from: this.now, level: this.levelNow(), beginsWithWork, totals: this.machine.workSec };
  }

  private checkSettings(): void {
    const { power, timer } = this.machine.flash;
    const isSettled = this.now >= this.stretch.from + SECOND;
    this.evidence.expect(14, !isSettled || sameTimer(timer, this.timer), 'a timer did not end on time');
    this.evidence.expect(14, !isSettled || power === this.power, 'a timer left the power wrong');
  }

  /** The pump counts whole seconds, so one may fall to either side of each end. */
  private checkWork(): void {
    const { from, level, beginsWithWork, totals } = this.stretch;
    const worked = this.machine.workSec.map((total, index) => total - totals[index]!);
    const seconds = Math.floor((this.now - from) / SECOND);
    const leastSec = Math.floor(seconds / (WORK_SEC + REST_SEC)) * WORK_SEC;
    const dueSec = Math.max(leastSec, beginsWithWork ? Math.min(seconds, WORK_SEC) : 0);
    const strayed = worked.some((sec, index) => index + 1 !== level && sec > 1);
    this.evidence.expect(14, !strayed, 'the pump worked when it should not, or at another level');
    this.evidence.expect(14, !level || worked[level - 1]! >= dueSec - 2, 'the pump did not work when it should');
  }
}
