import type { Status } from '../machine-status';
import type { MachineEntry } from '@/stores/machines/machine-entry';
import { MINUTE, timerEdges } from '@scent/core';
import { useMachines } from '@/stores/machines/use-machines';
import { statusOf } from '../machine-status';

/** The last whole minute, or its timer's start or end if that is later. Nothing about a machine changes between. */
export function lastTick({ confirmed, shown }: MachineEntry, now: number): number {
  const edges = [...timerEdges(confirmed.timer), ...timerEdges(shown.timer)];
  return Math.max(now - (now % MINUTE), ...edges.filter(edge => edge <= now));
}

export function useStatus(entry: MachineEntry): Status {
  const { confirmed, shown } = entry;
  // Other machines need no drawing again as the minutes pass.
  const followsClock = confirmed.timer || shown.timer || (confirmed.power === 'on' && confirmed.slots.length > 0);
  return statusOf(entry, useMachines(state => (followsClock ? lastTick(entry, state.now) : 0)));
}
