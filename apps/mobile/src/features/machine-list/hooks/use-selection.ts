import { useCallback, useMemo, useState } from 'react';
import { useBack } from '@/lib/hooks/use-back';

/** The machines that the user has picked, on whichever tabs and in whichever searches. */
export function useSelection(allIds: string[]) {
  // Null while not selecting.
  const [chosen, setChosen] = useState<ReadonlySet<string> | null>(null);
  const ids = useMemo(() => (chosen ? allIds.filter(id => chosen.has(id)) : []), [allIds, chosen]);
  const clear = () => setChosen(new Set());
  const end = useCallback(() => setChosen(null), []);
  useBack(chosen !== null && end);

  /** Picks these machines, or drops them if all are picked already. */
  const toggle = useCallback((machineIds: string | string[]) => setChosen((before) => {
    const toggled = [machineIds].flat();
    const next = new Set(before);
    const drop = toggled.every(id => next.has(id));
    toggled.forEach(id => (drop ? next.delete(id) : next.add(id)));
    return next;
  }), []);

  return { chosen, ids, toggle, clear, end };
}

export type Selection = ReturnType<typeof useSelection>;
