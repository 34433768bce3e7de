import type { Scope, Tab } from './hooks/use-list-view';
import type { Condition, Counts } from './tally';
import { joinCounts } from '@/lib/counts';
import { t } from '@/lib/i18n';
import { placeName } from './sections';
import { CONDITIONS } from './tally';

export function tabName(tab: Tab): string {
  return typeof tab === 'string' ? t(`list.${tab}`) : placeName(tab);
}

export function countText(condition: Condition, counts: Counts): string {
  return t(`list.summary.${condition}`, { count: counts[condition] });
}

/** "5 on · 2 off · 1 offline" */
export function countsText(counts: Counts): string {
  return joinCounts(CONDITIONS.filter(condition => counts[condition] > 0).map(present => countText(present, counts)));
}

/** Names all that narrows the list, or is empty. */
export function scopeText({ tab, search, condition }: Scope): string {
  const words = search?.trim();
  return [
    tab !== 'all' && tabName(tab),
    words && t('list.scope.search', { words }),
    condition && t(`list.scope.${condition}`),
  ].filter(Boolean).join(' · ');
}
