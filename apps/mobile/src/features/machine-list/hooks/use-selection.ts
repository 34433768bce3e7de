import { useCallback, useMemo, useState } from 'react';

export function useSelection(inView: string[]) {
  // Null while not selecting.
  const [chosen, setChosen] = useState<ReadonlySet<string> | null>(null);
  // An action must never reach a machine that the tab or the search now hides.
  const ids = useMemo(() => inView.filter(id => chosen?.has(id)), [inView, chosen]);

  const toggle = useCallback((id: string) => setChosen((before) => {
    const next = new Set(before);
    return next.delete(id) ? next : next.add(id);
  }), []);

  return {
    chosen,
    ids,
    toggle,
    choose: (all: string[]) => setChosen(new Set(all)),
    end: () => setChosen(null),
  };
}

export type Selection = ReturnType<typeof useSelection>;
