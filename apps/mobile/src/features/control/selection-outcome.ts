import type { ManyResults } from '@scent/core';
import { joinCounts } from '@/lib/counts';
import { t } from '@/lib/i18n';

/** The toast for an owner's request on many machines: how many it changed, and how many it skipped and why. */
export function selectionOutcome({ results }: ManyResults, doneText: (count: number) => string) {
  const done = results.filter(({ ok }) => ok).length;
  const shared = results.filter(({ reason }) => reason === 'forbidden').length;
  const gone = results.length - done - shared;
  const counts = [doneText(done)];
  if (shared > 0)
    counts.push(t('settings.skipped.shared', { count: shared }));
  if (gone > 0)
    counts.push(t('settings.skipped.gone', { count: gone }));
  return { title: joinCounts(counts), kind: done === results.length ? 'good' : 'warn' } as const;
}
