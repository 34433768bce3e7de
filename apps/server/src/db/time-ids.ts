import { randomBytes } from 'node:crypto';

// Ids that sort by time, so that one index serves order, paging and pruning.

let idsMade = 0;

/** It sorts before every id of that time, and after all earlier ones. */
export function timeIdFloor(at: number): string {
  return at.toString(16).padStart(12, '0');
}

/** Those of one millisecond sort in the order in which they were made. */
export function newTimeId(at: number): string {
  return timeIdFloor(at) + (idsMade++ % 2 ** 24).toString(16).padStart(6, '0') + randomBytes(7).toString('hex');
}
