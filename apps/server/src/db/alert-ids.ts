import { randomBytes } from 'node:crypto';

let alertsMade = 0;

/** Ids sort by time, so one index serves order, paging and pruning. */
export function alertIdFloor(at: number): string {
  return at.toString(16).padStart(12, '0');
}

export function newAlertId(at: number): string {
  return alertIdFloor(at) + (alertsMade++ % 2 ** 24).toString(16).padStart(6, '0') + randomBytes(7).toString('hex');
}
