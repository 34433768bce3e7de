import type { Catalog, Listing } from '../catalog';
import type { Condition } from '../conditions';
import type { Layout } from '../layout';
import type { Place } from '@/lib/places';
import { useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useMachines } from '@/stores/machines/use-machines';
import { idsOf } from '../catalog';
import { causeOf, CAUSES, conditionOf } from '../conditions';
import { hasPlaces, layoutOf } from '../layout';
import { rowsByCause, rowsByOwner } from '../rows';
import { searchIn } from '../search';
import { steadyFilter } from '../steady-filter';
import { tallySelector } from '../tally';
import { useUnfolded } from './use-unfolded';

const SEARCH_FROM = 12;

export type Tab = 'all' | Place;
export type Filter = Condition | 'attention';

export const tabKey = (tab: Tab): string => (tab === 'all' ? tab : `place:${tab.key}`);

/** What narrows the list. Only the user changes it: a place that loses its last machine stays, as an empty tab. */
export type Scope = {
  tab: Tab;
  /** Null while the search box is closed. */
  search: string | null;
  filter: Filter | null;
};

const EVERYTHING: Scope = { tab: 'all', search: null, filter: null };

/** The layout that fits, or while the user is `busy`, the one that they began in. */
function useLayout(catalog: Catalog, busy: boolean): Layout {
  const fitting = layoutOf(catalog);
  const [layout, setLayout] = useState(fitting);
  if (!busy && layout !== fitting)
    setLayout(fitting);
  return layout;
}

/** The machines that the scope's filter lets through, by condition or by cause. Each scope starts afresh. */
function useFiltered(listings: Listing[], scope: Scope) {
  const { byCondition, byCause } = useMemo(() => {
    const { filter } = scope;
    if (filter === 'attention')
      return { byCause: steadyFilter(CAUSES, causeOf) };
    return { byCondition: filter ? steadyFilter([filter], conditionOf) : undefined };
  }, [scope]);
  return {
    inCondition: useMachines(state => byCondition?.(listings, state)),
    troubled: useMachines(state => byCause?.(listings, state)),
  };
}

/** Which machines are in view. It changes with the scope, names and places, and not when a machine is switched. */
export function useListView(catalog: Catalog, selecting: boolean) {
  const [scope, setScope] = useState(EVERYTHING);
  const { tab, search, filter } = scope;
  const { places, listings } = catalog;
  const layout = useLayout(catalog, selecting || tab !== 'all' || search !== null || filter !== null);
  const { unfolded, toggleFold } = useUnfolded();

  // A key that narrows nothing leaves the rows as they are.
  const unlessSame = useShallow((found: Listing[]) => found);
  const counted = unlessSame(useMemo(() => {
    const inTab = tab === 'all' ? listings : listings.filter(({ place }) => place.key === tab.key);
    return searchIn(inTab, search ?? '');
  }, [listings, tab, search]));
  const { inCondition, troubled } = useFiltered(counted, scope);
  const shown = troubled ?? inCondition ?? counted;

  const byPlace = hasPlaces(layout) && tab === 'all' && listings[0]?.section !== listings.at(-1)?.section;
  // What a search finds is never folded away.
  const folds = layout === 'folded' && !search?.trim();
  const rows = useMemo(() => {
    if (troubled)
      return rowsByCause(troubled);
    // A count's machines have no headings, since a card that joined a section would push the later ones down.
    return inCondition ?? rowsByOwner(counted, { byPlace, unfolded: folds ? unfolded : undefined });
  }, [troubled, inCondition, counted, byPlace, folds, unfolded]);

  return {
    ...scope,
    layout,
    places,
    rows,
    toggleFold,
    searchable: listings.length >= SEARCH_FROM,
    allIds: catalog.ids,
    /** Those in folded sections too. */
    shownIds: useMemo(() => idsOf(shown), [shown]),
    /** Of the tab and the search, so that the other counts stay on offer while one is the filter. */
    tally: useMemo(() => tallySelector(counted), [counted]),
    setTab: (tab: Tab) => setScope({ tab, search, filter: null }),
    setSearch: (search: string | null) => setScope({ ...scope, search }),
    setFilter: (filter: Filter | null) => setScope({ ...scope, filter }),
    showAll: () => setScope(EVERYTHING),
  };
}

export type ListView = ReturnType<typeof useListView>;
