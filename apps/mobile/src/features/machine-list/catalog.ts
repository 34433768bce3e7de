import type { Machine } from '@scent/core';
import type { Place } from '@/lib/places';
import type { MachinesState } from '@/stores/machines/machines-state';
import { foldText } from '@/lib/fold-text';
import { compareNames, placesOf } from '@/lib/places';

/** Fewer digits than these are in almost every serial. */
const SERIAL_DIGITS = /^[0-9A-F]{4,}$/;

export type Entries = MachinesState['entries'];

type Label = Pick<Machine, 'id' | 'name' | 'place' | 'role' | 'serial'>;

/** What the list needs to place and find a machine. Switching changes none of it. */
export type Listing = Pick<Machine, 'id' | 'serial'> & { place: Place; shared: boolean; searchText: string };

/** The listings are in the order of the list: own before shared, then by place, then by name. */
export type Catalog = { places: Place[]; listings: Listing[] };

/** Takes the machines oldest first, as a place is spelled the way its oldest machine has it. */
export function catalogOf(machines: Label[]): Catalog {
  const spellings = new Set(machines.map(({ place }) => place));
  const keyOf = new Map(Array.from(spellings, spelling => [spelling, foldText(spelling)]));
  const places = placesOf(spellings);
  const byPlace = new Map(places.map(({ key }) => [key, [] as Label[]]));
  for (const machine of [...machines].sort((left, right) => compareNames(left.name, right.name)))
    byPlace.get(keyOf.get(machine.place)!)!.push(machine);

  const listings = places.flatMap(place => byPlace.get(place.key)!.map(({ id, serial, name, role }): Listing => {
    const foldedName = foldText(name);
    // The name twice, so that both "lobby lift" and "lift lobby" are found.
    return { id, serial, place, shared: role === 'guest', searchText: `${foldedName} ${place.key} ${foldedName}` };
  }));
  return { places, listings: listings.sort((left, right) => Number(left.shared) - Number(right.shared)) };
}

function hasLabels(entries: Entries, labels: Label[]): boolean {
  return entries.size === labels.length && labels.every(({ id, name, place, role }) => {
    const machine = entries.get(id)?.confirmed;
    return machine?.name === name && machine.place === place && machine.role === role;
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

/** By name and place, or else by serial: "1204" must not bring a stray machine into view beside Room 1204. */
export function searchListings(listings: Listing[], search: string): Listing[] {
  const wanted = foldText(search);
  if (!wanted)
    return listings;
  const named = listings.filter(({ searchText }) => searchText.includes(wanted));
  const digits = wanted.replace(/[ :-]/g, '');
  if (named.length > 0 || !SERIAL_DIGITS.test(digits))
    return named;
  return listings.filter(({ serial }) => serial.includes(digits));
}
