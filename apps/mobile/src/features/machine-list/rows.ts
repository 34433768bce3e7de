import type { Host, Listing } from './catalog';
import type { Cause } from './conditions';
import type { Match } from './steady-filter';
import type { Place } from '@/lib/places';
import { idsOf } from './catalog';

type Heading = { key: string; ids: string[] };

/** `folded` is undefined where sections don't fold. */
export type PlaceRow = Heading & { kind: 'place'; place: Place; folded?: boolean };
export type HostRow = Heading & { kind: 'host'; host: Host };
export type CauseRow = Heading & { kind: 'cause'; cause: Cause };

/** A card, or a heading over the machines that it names. */
export type ListRow = Listing & { kind?: undefined } | PlaceRow | HostRow | CauseRow;

type Run<Item> = [Item, ...Item[]];

/** Splits items wherever their key changes. */
function runsOf<Item>(items: Item[], keyOf: (item: Item) => unknown): Run<Item>[] {
  const runs: Run<Item>[] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && keyOf(run[0]) === keyOf(item))
      run.push(item);
    else
      runs.push([item]);
  }
  return runs;
}

/** With `unfolded`, the other sections are folded to their headings. */
type Grouping = { byPlace: boolean; unfolded?: ReadonlySet<string> };

function placeRows(listings: Listing[], unfolded: Grouping['unfolded']): ListRow[] {
  return runsOf(listings, ({ section }) => section).flatMap((run) => {
    const [{ section: key, place }] = run;
    const folded = unfolded && !unfolded.has(key);
    return [{ kind: 'place', key, ids: idsOf(run), place, folded }, ...folded ? [] : run];
  });
}

/** The user's own machines, and then each host's under a heading. */
export function rowsByOwner(listings: Listing[], { byPlace, unfolded }: Grouping): ListRow[] {
  return runsOf(listings, ({ host }) => host).flatMap((run) => {
    const [{ host }] = run;
    const rows = byPlace ? placeRows(run, unfolded) : run;
    return host ? [{ kind: 'host', key: host.ownerId, ids: idsOf(run), host }, ...rows] : rows;
  });
}

/** A machine that joins at the end gets a heading there, as its cause's earlier section would push cards down. */
export function rowsByCause(matches: Match<Cause>[]): ListRow[] {
  return runsOf(matches, ({ group }) => group).flatMap((run, index) =>
    [{ kind: 'cause', key: `cause:${index}`, ids: idsOf(run), cause: run[0].group }, ...run]);
}
