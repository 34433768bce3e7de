import type { Clock, ClockReading } from '@scent/core';
import { MINUTE, onReceiverClock } from '@scent/core';

/** Tells the server's time from its `Server-Time` headers and a monotonic clock, never the phone's date. */
export class ServerClock {
  private reading: ClockReading | undefined;

  constructor(private readonly clock: Clock) {}

  /** The least delayed reading is kept, until the two clocks may have drifted. */
  note(theirs: number | undefined): void {
    const arrivedAt = this.clock.now();
    const { reading } = this;
    if (theirs !== undefined && (!reading || theirs >= onReceiverClock(reading, arrivedAt) || arrivedAt - reading.arrivedAt > MINUTE))
      this.reading = { theirs, arrivedAt };
  }

  /** A phone's monotonic clock stands still while the phone sleeps. */
  forget(): void {
    this.reading = undefined;
  }

  at(monotonicTime: number): number | undefined {
    return this.reading && onReceiverClock(this.reading, monotonicTime);
  }
}
