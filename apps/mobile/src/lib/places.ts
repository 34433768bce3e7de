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
