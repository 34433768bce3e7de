import type { Status } from '../machine-status';
import type { MachineEntry } from '@/stores/machines/machine-entry';
import { useMachines } from '@/stores/machines/use-machines';
import { statusOf } from '../machine-status';

export function useStatus(entry: MachineEntry): Status {
  // Only a machine that follows slots needs drawing again as the minutes pass.
  const followsSlots = entry.confirmed.power === 'on' && entry.confirmed.slots.length > 0;
  return statusOf(entry, useMachines(state => (followsSlots ? state.minute : 0)));
}
