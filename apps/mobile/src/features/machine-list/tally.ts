import type { Listing } from './catalog';
import type { Cause, Condition } from './conditions';
import type { ListState } from './steady-filter';
import type { MachineEntry } from '@/stores/machines/machine-entry';
import { powerAt } from '@scent/core';
import { reachOf } from '@/stores/machines/machine-entry';
import { causeOf, conditionOf } from './conditions';

export type Counts = Partial<Record<Condition, number>>;

export type SectionTally = {
  entries: MachineEntry[];
  counts: Counts;
  causes: Partial<Record<Cause, number>>;
  switchedOn: boolean;
};

export type Tally = { counts: Counts; attention: number; sections: Map<string, SectionTally> };

/** A machine that was on when it went silent doesn't count, or its section could never be switched on again. */
function holdsSwitchOn({ shown, open }: MachineEntry, now: number): boolean {
  return powerAt(shown, now) === 'on' && (open.power !== undefined || reachOf(shown) === 'online');
}

function countIn<Key extends string>(counts: Partial<Record<Key, number>>, key: Key): void {
  counts[key] = (counts[key] ?? 0) + 1;
}

function tallyOf(listings: Listing[], { entries, now }: ListState): Tally {
  const tally: Tally = { counts: {}, attention: 0, sections: new Map() };
  for (const { id, section: key } of listings) {
    const entry = entries.get(id);
    if (!entry)
      continue;
    const section = tally.sections.get(key) ?? { entries: [], counts: {}, causes: {}, switchedOn: false };
    tally.sections.set(key, section);
    section.entries.push(entry);
    section.switchedOn ||= holdsSwitchOn(entry, now);
    const [condition, cause] = [conditionOf(entry, now), causeOf(entry)];
    countIn(tally.counts, condition);
    countIn(section.counts, condition);
    if (cause) {
      tally.attention++;
      countIn(section.causes, cause);
    }
  }
  return tally;
}

export type TallySelector = (state: ListState) => Tally;

/** Counts these machines, in all and by section. It makes one pass for each change of the store, however many ask. */
export function tallySelector(listings: Listing[]): TallySelector {
  let last: ListState & { tally: Tally } | undefined;
  return ({ entries, now }) => {
    if (last?.entries !== entries || last.now !== now)
      last = { entries, now, tally: tallyOf(listings, { entries, now }) };
    return last.tally;
  };
}
