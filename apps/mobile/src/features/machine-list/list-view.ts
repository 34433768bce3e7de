import type { MachineEntry } from '@/stores/machines/machine-entry';
import { joinCounts } from '@/lib/counts';
import { t } from '@/lib/i18n';
import { reachOf } from '@/stores/machines/machine-entry';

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
