import type { Machine } from '@scent/core';
import type { Status } from '../machine-status';
import type { MachineEntry } from '@/stores/machines/machine-entry';
import { MINUTE, timerEdges } from '@scent/core';
import { useMachines } from '@/stores/machines/use-machines';
import { statusOf } from '../machine-status';

/** The last time at which the clock can have changed a machine's status, so that it is drawn again only then. */
function lastTick({ confirmed, shown }: MachineEntry, now: number): number {
  const edges = [...timerEdges(confirmed.timer), ...timerEdges(shown.timer)];
  const followsSlots = ({ power, slots }: Machine) => power === 'on' && slots.length > 0;
  if (edges.length === 0 && !followsSlots(confirmed))
    return 0;
  return Math.max(now - (now % MINUTE), ...edges.filter(edge => edge <= now));
}

export function useStatus(entry: MachineEntry): Status {
  return statusOf(entry, useMachines(state => lastTick(entry, state.minute)));
}
