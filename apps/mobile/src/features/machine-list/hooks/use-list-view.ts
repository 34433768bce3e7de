import type { Machine } from '@scent/core';
import type { MachinesState } from '@/stores/machines/machines-state';
import { useMemo, useState } from 'react';
import { foldText } from '@/lib/fold-text';
import { placesOf } from '@/lib/places';
import { needsAttention } from '@/stores/machines/machine-entry';
import { useMachines } from '@/stores/machines/use-machines';

const SEARCH_FROM = 12;

export type Tab = 'all' | 'attention' | `place:${string}`;

type Label = Pick<Machine, 'id' | 'name' | 'place' | 'role'>;

/** Keeps its result while ids, names and places stay, so that a tap doesn't lay the list out again. */
function labelSelector(): (state: MachinesState) => Label[] {
  let labels: Label[] = [];
  return ({ entries }) => {
    const machines = Array.from(entries.values(), entry => entry.confirmed);
    const same = machines.length === labels.length
      && machines.every(({ id, name, place }, index) => labels[index]?.id === id && labels[index].name === name && labels[index].place === place);
    return labels = same ? labels : machines;
  };
}

function idsNeedingAttention({ entries }: MachinesState): string[] {
  return [...entries.values()].filter(needsAttention).map(entry => entry.confirmed.id);
}

export function useAttentionCount(): number {
  return useMachines(state => idsNeedingAttention(state).length);
}

/** Who has needed attention since the tab was opened. A card that is put right stays, so that none moves under the finger. */
function attentionSelector(active: boolean): (state: MachinesState) => string[] {
  let ids: string[] = [];
  return (state) => {
    const grown = active ? new Set([...ids, ...idsNeedingAttention(state)]) : undefined;
    return ids = grown && grown.size > ids.length ? [...grown] : ids;
  };
}

/** Which machines are in view, by tab and search. */
export function useListView() {
  const [chosenTab, setChosenTab] = useState<Tab>('all');
  // Null while the search box is closed.
  const [search, setSearch] = useState<string | null>(null);
  const labels = useMachines(useMemo(() => labelSelector(), []));
  const places = useMemo(() => placesOf(labels.map(({ place }) => place)), [labels]);
  const placeIsGone = chosenTab.startsWith('place:') && (places.length < 2 || !places.some(({ key }) => `place:${key}` === chosenTab));
  const tab = placeIsGone ? 'all' : chosenTab;
  const attentionIds = useMachines(useMemo(() => attentionSelector(tab === 'attention'), [tab]));

  const inView = useMemo(() => {
    const byId = new Map(labels.map(label => [label.id, label]));
    const inTab = tab === 'attention'
      ? attentionIds.flatMap(id => byId.get(id) ?? [])
      : labels.filter(({ place }) => tab === 'all' || `place:${foldText(place)}` === tab);
    const wanted = foldText(search ?? '');
    const found = wanted ? inTab.filter(({ name }) => foldText(name).includes(wanted)) : inTab;
    const idsOf = (role: Label['role']) => found.filter(label => label.role === role).map(({ id }) => id);
    return { own: idsOf('owner'), shared: idsOf('guest'), all: found.map(({ id }) => id) };
  }, [labels, tab, attentionIds, search]);

  return { total: labels.length, places, tab, setTab: setChosenTab, search, setSearch, searchable: labels.length >= SEARCH_FROM, inView };
}

export type ListView = ReturnType<typeof useListView>;
