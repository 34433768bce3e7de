import type { ManyResults } from '@scent/core';
import { joinCounts } from '@/lib/counts';
import { t } from '@/lib/i18n';

/** The toast for an owner's request on many machines: how many it changed, and how many were gone by then. */
export function selectionOutcome({ results }: ManyResults, doneText: (count: number) => string) {
  const done = results.filter(({ ok }) => ok).length;
  const gone = results.length - done;
  const counts = gone > 0 ? [doneText(done), t('group.gone', { count: gone })] : [doneText(done)];
  return { title: joinCounts(counts), kind: gone > 0 ? 'warn' : 'good' } as const;
}
