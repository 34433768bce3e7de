import type { Cancel, Clock } from '@scent/core';
import type { MachinesState } from './machines-state';
import { endOf, MINUTE, SECOND, timerEdges } from '@scent/core';
import { RESULT_LASTS_MS } from './group';

/** How long until time alone may change what the screen says. */
export function untilNextChange({ entries, unconfirmed, group }: MachinesState, now: number, wallNow: number): number {
  // A machine may wait on someone else's command, whose time runs out without any message if the link is down.
  let next = unconfirmed ? now + SECOND : Infinity;
  const note = (time: number) => next = time > now && time < next ? time : next;
  note(now - (now % MINUTE) + MINUTE);
  if (group)
    note(now + group.at + RESULT_LASTS_MS - wallNow);
  for (const { shown, missed } of entries.values()) {
    if (shown.timer)
      timerEdges(shown.timer).forEach(note);
    if (missed.timer)
      note(endOf(missed.timer.setting));
  }
  return next - now;
}

/** Rings once, at the earliest time that it was asked to. */
export class Alarm {
  private set: { dueAt: number; cancel: Cancel } | undefined;

  constructor(private readonly clock: Clock, private readonly ring: () => void) {}

  ringWithin(delayMs: number): void {
    const dueAt = this.clock.now() + delayMs;
    if (this.set && this.set.dueAt <= dueAt)
      return;
    this.clear();
    const cancel = this.clock.after(delayMs, () => {
      this.set = undefined;
      this.ring();
    });
    this.set = { dueAt, cancel };
  }

  clear(): void {
    this.set?.cancel();
    this.set = undefined;
  }
}
