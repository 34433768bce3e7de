import type { Condition } from './conditions';
import type { Scope, Tab } from './hooks/use-list-view';
import type { Counts, SectionTally } from './tally';
import type { Place } from '@/lib/places';
import { sameTimer, timerAt } from '@scent/core';
import { joinCounts } from '@/lib/counts';
import { isolate, t } from '@/lib/i18n';
import { timerText } from '@/lib/timer-wording';
import { clockOf } from '@/lib/wall-clock';
import { CAUSES, CONDITIONS, isTrouble } from './conditions';

export const placeName = ({ name }: Place): string => name || t('list.noPlace');

export const tabName = (tab: Tab): string => (tab === 'all' ? t('list.all') : placeName(tab));

export function countText(condition: Condition, counts: Counts): string {
  return t(`list.summary.${condition}`, { count: counts[condition] ?? 0 });
}

/** "1 not responding", "all 12 offline". */
function unreachedTexts({ entries, counts }: SectionTally): string[] {
  return CONDITIONS.filter(condition => isTrouble(condition) && counts[condition]).map((condition) => {
    const counted = countText(condition, counts);
    return entries.length > 1 && counts[condition] === entries.length ? t('list.allAre', { counted }) : counted;
  });
}

/** A folded section also speaks for its cards: "2 low on oil", or "3 need attention" if their causes differ. */
export function troubleText(section: SectionTally, folded = false): string {
  const { entries, causes } = section;
  const unreached = unreachedTexts(section);
  const [cause, ...others] = CAUSES.filter(each => causes[each]);
  if (!folded || !cause || entries.every(({ confirmed }) => !confirmed.connected))
    return joinCounts(unreached);
  const count = Object.values(causes).reduce((sum, each) => sum + each);
  if (others.length > 0)
    return t('list.trouble.several', { count });
  return joinCounts(cause === 'unreachable' ? unreached : [t(`list.trouble.${cause}`, { count }), ...unreached]);
}

/** "5 on · 2 off". A timer that all of them have is told in full: "Paused until 18:00", "8 on · Off at 23:00". */
export function stateText({ entries, counts }: SectionTally, now: number): string {
  const machines = entries.map(({ confirmed }) => confirmed);
  const timers = machines.flatMap(({ timer }) => timerAt(timer, now) ?? []);
  const common = timers.length === machines.length && timers[0];
  const told = common && timers.every(timer => sameTimer(timer, common)) && timerText(common, clockOf(machines), now);
  const untold = told ? 0 : timers.length - (counts.paused ?? 0);
  return joinCounts([
    ...CONDITIONS
      .filter(condition => counts[condition] && !isTrouble(condition) && !(told && condition === 'paused'))
      .map(condition => countText(condition, counts)),
    ...told ? [told] : [],
    ...untold > 0 ? [t('list.withTimer', { count: untold })] : [],
  ]);
}

/** Names all that narrows the list, or is empty. */
export function scopeText({ tab, search, filter }: Scope): string {
  const words = search?.trim();
  return [
    tab !== 'all' && isolate(tabName(tab)),
    words && t('list.scope.search', { words }),
    filter && t(`list.scope.${filter}`),
  ].filter(Boolean).join(' · ');
}
