import type { Listing } from '../catalog';
import type { SteadyFilter } from '../steady-filter';
import type { Condition } from '../tally';
import type { Place } from '@/lib/places';
import { useMemo, useState } from 'react';
import { needsAttention } from '@/stores/machines/machine-entry';
import { useMachines } from '@/stores/machines/use-machines';
import { catalogSelector, searchListings } from '../catalog';
import { idsOf, oneSection, sectionsOf } from '../sections';
import { steadyFilter } from '../steady-filter';
import { conditionOf, tallySelector } from '../tally';

const SEARCH_FROM = 12;

export type Tab = 'all' | 'attention' | Place;

export const tabKey = (tab: Tab): string => (typeof tab === 'string' ? tab : `place:${tab.key}`);

/** What narrows the list. Only the user changes it: a place that loses its last machine stays, as an empty tab. */
export type Scope = {
  tab: Tab;
  /** Null while the search box is closed. */
  search: string | null;
  condition: Condition | null;
};

const EVERYTHING: Scope = { tab: 'all', search: null, condition: null };

function useFiltered(listings: Listing[], filter: SteadyFilter | undefined): Listing[] {
  return useMachines(({ entries }) => filter?.(listings, entries) ?? listings);
}

/** Which machines are in view. It changes with the scope, names and places, and not when a machine is switched. */
export function useListView() {
  const [scope, setScope] = useState(EVERYTHING);
  const { tab, search, condition } = scope;
  const { places, listings } = useMachines(useMemo(() => catalogSelector(), []));

  const byAttention = useMemo(() => (tab === 'attention' ? steadyFilter(needsAttention) : undefined), [tab]);
  const candidates = useFiltered(listings, byAttention);
  const counted = useMemo(() => {
    const inTab = typeof tab === 'string' ? candidates : candidates.filter(({ place }) => place.key === tab.key);
    return searchListings(inTab, search ?? '');
  }, [candidates, tab, search]);
  const byCondition = useMemo(
    () => (scope.condition ? steadyFilter(entry => conditionOf(entry) === scope.condition) : undefined),
    [scope],
  );
  const shown = useFiltered(counted, byCondition);

  // Filters by state have no headings, since a card that joined a section would push the later ones down.
  const byState = tab === 'attention' || condition !== null;
  const byPlace = tab === 'all' && places.length > 1;
  const countedSections = useMemo(
    () => (byState ? oneSection(counted) : sectionsOf(counted, { byPlace })),
    [counted, byState, byPlace],
  );

  return {
    ...scope,
    places,
    searchable: listings.length >= SEARCH_FROM,
    allIds: useMemo(() => idsOf(listings), [listings]),
    shownIds: useMemo(() => idsOf(shown), [shown]),
    sections: useMemo(() => (condition ? oneSection(shown) : countedSections), [condition, shown, countedSections]),
    /** Of the tab and the search, so that the other counts stay on offer while one is the filter. */
    tally: useMemo(() => tallySelector(countedSections), [countedSections]),
    setTab: (tab: Tab) => setScope({ tab, search, condition: null }),
    setSearch: (search: string | null) => setScope({ ...scope, search }),
    setCondition: (condition: Condition | null) => setScope({ ...scope, condition }),
    showAll: () => setScope(EVERYTHING),
  };
}

export type ListView = ReturnType<typeof useListView>;
