import type { MachinesState } from '@/stores/machines/machines-state';
import { useEffect, useState } from 'react';
import { useControl } from '@/stores/machines/use-machines';

type Lost = { id: string; name: string };

/** The shared machines that have left the list, also while the app was closed, until they return or are dismissed. */
export function useEndedAccess(): { lost: Lost[]; dismiss: () => void } {
  const { store } = useControl();
  const [lost, setLost] = useState<Lost[]>([]);
  useEffect(() => {
    function note({ entries }: MachinesState, before: MachinesState): void {
      if (entries === before.entries)
        return;
      const isGone = ({ id }: Lost) => !entries.has(id);
      const gone: Lost[] = [];
      for (const { confirmed } of before.entries.values()) {
        if (confirmed.role === 'guest' && isGone(confirmed))
          gone.push(confirmed);
      }
      setLost(earlier => (gone.length === 0 && earlier.every(isGone) ? earlier : [...earlier.filter(isGone), ...gone]));
    }
    // The first list may come before the first screen.
    note(store.getState(), store.getInitialState());
    return store.subscribe(note);
  }, [store]);
  return { lost, dismiss: () => setLost([]) };
}
