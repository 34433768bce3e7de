import type { Entries, Listing } from './catalog';
import type { MachineEntry } from '@/stores/machines/machine-entry';

export type SteadyFilter = (listings: Listing[], entries: Entries) => Listing[];

/**
 * Filters by a machine's state without moving a card under the finger: one that has matched stays, and one
 * that comes to match joins at the end. The result keeps its identity until it changes.
 */
export function steadyFilter(matches: (entry: MachineEntry) => boolean): SteadyFilter {
  const matched = new Set<string>();
  let last: { listings: Listing[]; entries: Entries; result: Listing[] } | undefined;
  return (listings, entries) => {
    if (last?.listings === listings && last.entries === entries)
      return last.result;
    const before = matched.size;
    for (const { id } of listings) {
      const entry = entries.get(id);
      if (entry && matches(entry))
        matched.add(id);
    }
    const kept = last?.listings === listings && matched.size === before ? last.result : undefined;
    last = { listings, entries, result: kept ?? inOrderOf(matched, listings) };
    return last.result;
  };
}

function inOrderOf(ids: Set<string>, listings: Listing[]): Listing[] {
  const byId = new Map(listings.map(listing => [listing.id, listing]));
  return [...ids].flatMap(id => byId.get(id) ?? []);
}
