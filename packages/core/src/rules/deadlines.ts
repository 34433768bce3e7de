import { MINUTE, SECOND } from '../clock';

/** A tap is confirmed or rolled back within this time. */
export const COMMAND_LIFETIME_MS = 10 * SECOND;
/** The end of that time is kept for the acknowledgement's way back. */
export const ACK_MARGIN_MS = SECOND;
/** Both hops repeat an open command this often. */
export const REPEAT_EVERY_MS = 2 * SECOND;
/** After an `expired` refusal the sender tries again sooner, but never in a tight loop. */
export const RETRY_EXPIRED_MS = 200;

export const KEEP_ALIVE_SEC = 15;
export const HEARTBEAT_MS = MINUTE;
export const OFFLINE_AFTER_MS = 10 * MINUTE;

/** What the receiver's clock said, and when that news arrived on the sender's clock. */
export type ClockReading = { theirs: number; arrivedAt: number };

/**
 * States a time of the sender's on the receiver's clock. The reading's time on the way is left
 * out on purpose: a delayed reading can only make a deadline earlier, never later.
 */
export function onReceiverClock(reading: ClockReading, senderTime: number): number {
  return Math.floor(reading.theirs + (senderTime - reading.arrivedAt));
}
