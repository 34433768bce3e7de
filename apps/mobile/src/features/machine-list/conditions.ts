import type { MachineEntry } from '@/stores/machines/machine-entry';
import { isOilLow, powerAt } from '@scent/core';
import { isPaused, isPowerInDoubt } from '@/features/control/machine-status';
import { firstMiss, needsAttention, reachOf } from '@/stores/machines/machine-entry';

/** Each machine is counted as exactly one of these. */
export const CONDITIONS = ['on', 'paused', 'off', 'waiting', 'unconfirmed', 'not_responding', 'offline'] as const;

export type Condition = typeof CONDITIONS[number];

export const isTrouble = (condition: Condition) => ['unconfirmed', 'not_responding', 'offline'].includes(condition);

/** Only what a reachable machine has confirmed counts as on, paused or off. */
export function conditionOf(entry: MachineEntry, now: number): Condition {
  const reach = reachOf(entry.confirmed);
  if (reach !== 'online')
    return reach;
  if (entry.open.power)
    return 'waiting';
  if (isPowerInDoubt(entry))
    return 'unconfirmed';
  return isPaused(entry.confirmed, now) ? 'paused' : powerAt(entry.confirmed, now);
}

/** Why a machine needs attention. One with several causes has the first. */
export const CAUSES = ['missed', 'fault', 'oil', 'unreachable'] as const;

export type Cause = typeof CAUSES[number];

export function causeOf(entry: MachineEntry): Cause | undefined {
  if (!needsAttention(entry))
    return;
  const { faults, unknownFault, oilPercent } = entry.confirmed;
  if (firstMiss(entry))
    return 'missed';
  if (unknownFault !== null || faults.some(fault => fault !== 'oil_empty'))
    return 'fault';
  return isOilLow(oilPercent) || faults.includes('oil_empty') ? 'oil' : 'unreachable';
}
