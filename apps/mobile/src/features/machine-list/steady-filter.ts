import type { Listing } from './catalog';
import type { MachineEntry } from '@/stores/machines/machine-entry';
import type { MachinesState } from '@/stores/machines/machines-state';

/** `group` is the one that the machine was in when it first matched. */
export type Match<Group> = Listing & { group: Group };

export type ListState = Pick<MachinesState, 'entries' | 'now'>;

/**
 * Finds the machines that are in one of these groups, group by group, without moving a card under the finger: one that
 * has matched stays, and one that comes to match joins at the end. The result keeps its identity until it changes.
 */
export function steadyFilter<Group>(
  groups: readonly Group[],
  groupOf: (entry: MachineEntry, now: number) => Group | undefined,
) {
  const matched = new Map<string, Group>();
  let last: ListState & { listings: Listing[]; result: Match<Group>[] } | undefined;
  return (listings: Listing[], { entries, now }: ListState): Match<Group>[] => {
    if (last?.listings === listings && last.entries === entries && last.now === now)
      return last.result;
    const before = matched.size;
    const found = listings.flatMap(({ id }) => {
      const entry = matched.has(id) ? undefined : entries.get(id);
      return entry ? { id, group: groupOf(entry, now) } : [];
    });
    for (const group of groups)
      found.filter(each => each.group === group).forEach(({ id }) => matched.set(id, group));
    const kept = last?.listings === listings && matched.size === before ? last.result : undefined;
    last = { listings, entries, now, result: kept ?? inOrderOf(matched, listings) };
    return last.result;
  };
}

function inOrderOf<Group>(matched: Map<string, Group>, listings: Listing[]): Match<Group>[] {
  const byId = new Map(listings.map(listing => [listing.id, listing]));
  return [...matched].flatMap(([id, group]) => {
    const listing = byId.get(id);
    return listing ? { ...listing, group } : [];
  });
}
