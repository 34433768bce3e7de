import type { Machine } from '@scent/core';
import type { Place } from '@/lib/places';
import type { MachinesState } from '@/stores/machines/machines-state';
import { foldText } from '@/lib/fold-text';
import { compareNames, placesOf } from '@/lib/places';
import { searchTextOf } from './search';

export type Entries = MachinesState['entries'];

type Label = Pick<Machine, 'id' | 'name' | 'place' | 'serial' | 'ownerId' | 'grant'>;

/** Who has shared machines with the user, and until when if that is the same for all of them. */
export type Host = { ownerId: string; endsAt?: string };

/** What the list needs to place and find a machine. Switching changes none of it. */
export type Listing = Pick<Machine, 'id' | 'serial'> & {
  place: Place;
  /** Only for a machine that is shared with the user. */
  host?: Host;
  /** The same for one owner's machines in one place. */
  section: string;
  searchText: string;
};

/** The listings are in the order of the list: the user's own and then each host's, by place, then by name. */
export type Catalog = { places: Place[]; listings: Listing[]; ids: string[] };

export const idsOf = (listings: Listing[]): string[] => listings.map(({ id }) => id);

function hostsOf(machines: Label[]): Map<string, Host> {
  const hosts = new Map<string, Host>();
  for (const { ownerId, grant } of machines) {
    const differs = hosts.has(ownerId) && hosts.get(ownerId)?.endsAt !== grant?.endsAt;
    if (grant)
      hosts.set(ownerId, { ownerId, endsAt: differs ? undefined : grant.endsAt });
  }
  return hosts;
}

/** Takes the machines oldest first, as a place is spelled the way its oldest machine has it. */
export function catalogOf(machines: Label[]): Catalog {
  const spellings = new Set(machines.map(({ place }) => place));
  const keyOf = new Map(Array.from(spellings, spelling => [spelling, foldText(spelling)]));
  const places = placesOf(spellings);
  const hosts = hostsOf(machines);
  const byPlace = new Map(places.map(({ key }) => [key, [] as Label[]]));
  for (const machine of [...machines].sort((left, right) => compareNames(left.name, right.name)))
    byPlace.get(keyOf.get(machine.place)!)!.push(machine);

  const all = places.flatMap(place => byPlace.get(place.key)!.map(({ id, serial, name, ownerId, grant }): Listing => {
    const host = grant ? hosts.get(ownerId) : undefined;
    const searchText = searchTextOf([foldText(name), place.key]);
    return { id, serial, place, host, section: `${host?.ownerId ?? 'own'}:${place.key}`, searchText };
  }));
  const listings = [undefined, ...hosts.values()].flatMap(host => all.filter(listing => listing.host === host));
  return { places, listings, ids: idsOf(listings) };
}

function hasLabels(entries: Entries, labels: Label[]): boolean {
  return entries.size === labels.length && labels.every(({ id, name, place, grant }) => {
    const machine = entries.get(id)?.confirmed;
    return machine?.name === name && machine.place === place && machine.grant?.endsAt === grant?.endsAt;
  });
}

/** Keeps its catalog while the machines, names and places stay, so that switching folds and sorts nothing. */
export function catalogSelector(): (state: Pick<MachinesState, 'entries'>) => Catalog {
  let seen: Entries | undefined;
  let labels: Label[] = [];
  let catalog = catalogOf(labels);
  return ({ entries }) => {
    if (entries !== seen && !hasLabels(entries, labels)) {
      labels = Array.from(entries.values(), entry => entry.confirmed);
      catalog = catalogOf(labels);
    }
    seen = entries;
    return catalog;
  };
}
