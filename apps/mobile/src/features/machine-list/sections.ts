import type { Listing } from './catalog';
import { t } from '@/lib/i18n';

/** Machines under one heading, or, without a title, under none. */
export type Section = { key: string; title?: string; ids: string[] };

const UNTITLED = 'untitled';

export const placeName = ({ name }: Listing['place']): string => name || t('list.noPlace');

export const idsOf = (listings: Listing[]): string[] => listings.map(({ id }) => id);

export function oneSection(listings: Listing[]): Section[] {
  return [{ key: UNTITLED, ids: idsOf(listings) }];
}

/** The user's own machines, by place or all together, and then those shared with the user. */
export function sectionsOf(listings: Listing[], { byPlace }: { byPlace: boolean }): Section[] {
  const sections: Section[] = [];
  for (const { id, place, shared } of listings) {
    const key = shared ? 'shared' : byPlace ? `place:${place.key}` : UNTITLED;
    if (sections.at(-1)?.key !== key)
      sections.push({ key, title: shared ? t('list.shared') : byPlace ? placeName(place) : undefined, ids: [] });
    sections.at(-1)!.ids.push(id);
  }
  return sections;
}
