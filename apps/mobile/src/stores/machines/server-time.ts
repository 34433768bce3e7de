import type { Clock, ClockReading } from '@scent/core';
import type { Answer } from './transport';
import { isoTime, MINUTE, onReceiverClock } from '@scent/core';

export type Expiry = { expiresAt: string; clock: string | undefined };

/** Tells the server's time from its `Server-Time` headers and a monotonic clock, never the phone's date. */
export class ServerTime {
  private reading: (ClockReading & { clockName: string | undefined }) | undefined;

  constructor(private readonly clock: Clock) {}

  /** The least delayed reading is kept, until the two clocks may have drifted or the server's has been set. */
  note({ serverTime: theirs, serverClock: clockName }: Answer<unknown>): void {
    if (theirs === undefined)
      return;
    const arrivedAt = this.clock.now();
    const { reading } = this;
    const stillHolds = reading && reading.clockName === clockName && arrivedAt - reading.arrivedAt <= MINUTE;
    if (!stillHolds || theirs >= onReceiverClock(reading, arrivedAt))
      this.reading = { theirs, arrivedAt, clockName };
  }

  /** A phone's monotonic clock stands still while the phone sleeps. */
  forget(): void {
    this.reading = undefined;
  }

  now(): number | undefined {
    return this.reading && onReceiverClock(this.reading, this.clock.now());
  }

  /** A deadline on the phone's monotonic clock, as a request states it. */
  expiry(monotonicTime: number): Expiry | undefined {
    const { reading } = this;
    return reading && { expiresAt: isoTime(onReceiverClock(reading, monotonicTime)), clock: reading.clockName };
  }
}
