import type { Entries } from './catalog';
import type { Section } from './sections';
import type { MachineEntry } from '@/stores/machines/machine-entry';
import type { MachinesState } from '@/stores/machines/machines-state';
import { isPowerInDoubt } from '@/features/control/machine-status';
import { needsAttention, reachOf } from '@/stores/machines/machine-entry';

/** Each machine is counted as exactly one of these. */
export const CONDITIONS = ['on', 'off', 'waiting', 'unconfirmed', 'not_responding', 'offline'] as const;

export type Condition = typeof CONDITIONS[number];

export type Counts = Record<Condition, number>;

export type SectionTally = Counts & { switchedOn: boolean };

export type Tally = { counts: Counts; sections: Map<string, SectionTally>; attention: number };

/** Only what a reachable machine has confirmed counts as on or off. */
export function conditionOf(entry: MachineEntry): Condition {
  const reach = reachOf(entry.confirmed);
  if (reach !== 'online')
    return reach;
  if (entry.open.power)
    return 'waiting';
  return isPowerInDoubt(entry) ? 'unconfirmed' : entry.confirmed.power;
}

/** A machine that was on when it went silent doesn't count, or its section could never be switched on again. */
function holdsSwitchOn({ shown, open }: MachineEntry): boolean {
  return shown.power === 'on' && (open.power !== undefined || reachOf(shown) === 'online');
}

const noCounts = (): Counts => ({ on: 0, off: 0, waiting: 0, unconfirmed: 0, not_responding: 0, offline: 0 });

function tallyOf(entries: Entries, sectionOf: Map<string, string>): Tally {
  const tally: Tally = { counts: noCounts(), sections: new Map(), attention: 0 };
  for (const [id, entry] of entries) {
    if (needsAttention(entry))
      tally.attention++;
    const key = sectionOf.get(id);
    if (key === undefined)
      continue;
    const section = tally.sections.get(key) ?? { ...noCounts(), switchedOn: false };
    const condition = conditionOf(entry);
    tally.counts[condition]++;
    section[condition]++;
    section.switchedOn ||= holdsSwitchOn(entry);
    tally.sections.set(key, section);
  }
  return tally;
}

export type TallySelector = (state: Pick<MachinesState, 'entries'>) => Tally;

/**
 * Counts the machines of these sections, and all that need attention. It makes one pass for each change of
 * the store, however many ask.
 */
export function tallySelector(sections: Section[]): TallySelector {
  const sectionOf = new Map(sections.flatMap(({ key, ids }) => ids.map(id => [id, key] as const)));
  let last: { entries: Entries; tally: Tally } | undefined;
  return ({ entries }) => {
    if (last?.entries !== entries)
      last = { entries, tally: tallyOf(entries, sectionOf) };
    return last.tally;
  };
}
