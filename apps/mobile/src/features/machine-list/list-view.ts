import type { MachineEntry } from '@/stores/machines/machine-entry';
import { tidyText } from '@scent/core';
import { joinCounts } from '@/lib/counts';
import { t } from '@/lib/i18n';
import { reachOf } from '@/stores/machines/machine-entry';

export type Place = { key: string; name: string };

/** `Lobby` and `lobby ` are one place. */
export function placeKey(place: string): string {
  return tidyText(place).toLowerCase();
}

/** In alphabetical order, each in the spelling of its oldest machine. */
export function placesOf(placeNames: Iterable<string>): Place[] {
  const places = new Map<string, Place>();
  for (const name of new Set(placeNames)) {
    const key = placeKey(name);
    if (!places.has(key))
      places.set(key, { key, name: tidyText(name) });
  }
  return [...places.values()].sort((left, right) => Number(!left.key) - Number(!right.key) || left.key.localeCompare(right.key, undefined, { numeric: true }));
}

/** Search ignores case, spacing and accents. */
export function searchKey(text: string): string {
  return placeKey(text).normalize('NFD').replace(/[\u0300-\u036F]/g, '');
}

/** "5 on · 2 off · 1 offline". Only what a reachable machine has confirmed counts as on or off. */
export function summaryOf(entries: Iterable<MachineEntry | undefined>): string {
  const counts = { on: 0, off: 0, waiting: 0, not_responding: 0, offline: 0 };
  for (const entry of entries) {
    if (!entry)
      continue;
    const reach = reachOf(entry.confirmed);
    counts[reach !== 'online' ? reach : entry.open.power ? 'waiting' : entry.confirmed.power]++;
  }
  const present = (Object.keys(counts) as (keyof typeof counts)[]).filter(kind => counts[kind] > 0);
  return joinCounts(present.map(kind => t(`list.summary.${kind}`, { count: counts[kind] })));
}
