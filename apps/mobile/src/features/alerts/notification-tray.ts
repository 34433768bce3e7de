import type { StoreApi } from 'zustand';
import type { NotificationSubject } from '@/lib/notifications';
import type { MachinesState } from '@/stores/machines/machines-state';
import { dismissNotifications } from '@/lib/notifications';

function lostAMachine({ entries }: MachinesState, before: MachinesState): boolean {
  return entries !== before.entries && [...before.entries.keys()].some(id => !entries.has(id));
}

/** A removed machine's alerts are deleted, so their notifications go too. Returns what stops it. */
export function tidyTrayAfterRemovals(store: StoreApi<MachinesState>): () => void {
  const isOfRemovedMachine = ({ machineId }: NotificationSubject) => (
    machineId !== undefined && !store.getState().entries.has(machineId)
  );
  return store.subscribe((state, before) => {
    // A cached list may lack a new machine that the background check has told of.
    if (state.server === 'reachable' && (before.server !== 'reachable' || lostAMachine(state, before)))
      dismissNotifications(isOfRemovedMachine).catch(() => {});
  });
}
