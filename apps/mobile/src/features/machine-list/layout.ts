import type { Catalog } from './catalog';

const GRID_UP_TO = 6;
const UNFOLDED_UP_TO = 50;

/** One card; a grid without places; tabs and sections; or sections that start folded. */
export type Layout = 'single' | 'grid' | 'sections' | 'folded';

export function layoutOf({ listings: { length }, places }: Catalog): Layout {
  if (length <= GRID_UP_TO)
    return length > 1 ? 'grid' : 'single';
  return length > UNFOLDED_UP_TO && places.length > 1 ? 'folded' : 'sections';
}

export const hasPlaces = (layout: Layout): boolean => layout === 'sections' || layout === 'folded';
