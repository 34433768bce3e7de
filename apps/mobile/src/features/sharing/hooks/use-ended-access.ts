import type { MachinesState } from '@/stores/machines/machines-state';
import { useState } from 'react';
import { useControl, useMachines } from '@/stores/machines/use-machines';

type Lost = { id: string; name: string };
type Seen = { entries: MachinesState['entries']; lost: Lost[] };

function lostBy(entries: Seen['entries'], seen: Seen): Lost[] {
  const shared = Array.from(seen.entries.values(), entry => entry.confirmed).filter(({ role }) => role === 'guest');
  return [...seen.lost, ...shared].filter(({ id }) => !entries.has(id));
}

/** The shared machines that have left the list, also while the app was closed, until they return or are dismissed. */
export function useEndedAccess(): { lost: Lost[]; dismiss: () => void } {
  const { store } = useControl();
  const entries = useMachines(state => state.entries);
  // From the cached list, as the first one from the server may come before the first screen.
  const [seen, setSeen] = useState<Seen>({ entries: store.getInitialState().entries, lost: [] });
  if (seen.entries !== entries)
    setSeen({ entries, lost: lostBy(entries, seen) });
  return { lost: seen.lost, dismiss: () => setSeen({ entries, lost: [] }) };
}
