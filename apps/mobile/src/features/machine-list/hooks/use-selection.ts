import { useCallback, useMemo, useState } from 'react';

/** How each machine came into the selection. */
type Chosen = ReadonlyMap<string, 'picked' | 'by_select_all'>;

/** The machines that the user has picked, on whichever tabs and in whichever searches. It lasts until it is ended. */
export function useSelection(allIds: string[]) {
  // Null while not selecting.
  const [chosen, setChosen] = useState<Chosen | null>(null);
  const ids = useMemo(() => (chosen ? allIds.filter(id => chosen.has(id)) : []), [allIds, chosen]);

  /** Picks these machines, or drops them if all are picked already. */
  const toggle = useCallback((machineIds: string | string[]) => setChosen((before) => {
    const toggled = [machineIds].flat();
    const next = new Map(before);
    const drop = toggled.every(id => next.has(id));
    toggled.forEach(id => (drop ? next.delete(id) : next.set(id, 'picked')));
    return next;
  }), []);

  function selectAll(shownIds: string[]) {
    setChosen(new Map([...shownIds.map(id => [id, 'by_select_all'] as const), ...chosen ?? []]));
  }

  /** Drops those in view that Select all added, or all in view if it added none. */
  function selectNone(shownIds: string[]) {
    const added = shownIds.filter(id => chosen?.get(id) === 'by_select_all');
    toggle(added.length > 0 ? added : shownIds);
  }

  return { chosen, ids, toggle, selectAll, selectNone, begin: () => setChosen(new Map()), end: () => setChosen(null) };
}

export type Selection = ReturnType<typeof useSelection>;
