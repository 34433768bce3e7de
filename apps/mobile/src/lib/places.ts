import { tidyText } from '@scent/core';
import { foldText } from './fold-text';

/** Spellings that fold to one key are one place. Machines without a place have the empty key. */
export type Place = { key: string; name: string };

/** Natural order: Room 2 comes before Room 10. */
export const compareNames = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' }).compare;

/** In natural order with the empty place last, each in the first spelling given. */
export function placesOf(placeNames: Iterable<string>): Place[] {
  const places = new Map<string, Place>();
  for (const name of new Set(placeNames)) {
    const key = foldText(name);
    if (!places.has(key))
      places.set(key, { key, name: key && tidyText(name) });
  }
  return [...places.values()].sort((left, right) =>
    Number(!left.key) - Number(!right.key) || compareNames(left.name, right.name));
}

type Placed = { id: string; place: string };

/** A typed place as the machines already there spell it. Only retyping it for exactly those changes its spelling. */
export function placeToJoin(typed: string, machines: Placed[], movedIds: string[]): string {
  const key = foldText(typed);
  const moved = new Set(movedIds);
  const there = machines.filter(({ place }) => foldText(place) === key);
  const respelled = there.length === moved.size && there.every(({ id }) => moved.has(id));
  return respelled ? typed : there[0]?.place ?? typed;
}
