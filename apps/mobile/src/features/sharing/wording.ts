import type { ManyResults } from '@scent/core';
import { formatDateTime } from '@/lib/dates';
import { t } from '@/lib/i18n';
import { phoneTimeZone } from '@/lib/phone-zone';

const SKIP_REASONS = ['declined', 'grant_overlaps', 'limit_reached', 'unavailable', 'not_found'] as const;

/** "Hall", or "Hall and 39 more". */
export function machinesText({ machineName, machineCount }: { machineName: string; machineCount: number }): string {
  return machineCount > 1 ? t('sharing.andMore', { name: machineName, count: machineCount - 1 }) : machineName;
}

export function windowText({ startsAt, endsAt }: Record<'startsAt' | 'endsAt', string | number>): string {
  return t('sharing.window', { start: formatDateTime(startsAt), end: formatDateTime(endsAt) });
}

/** The zone that `windowText` is in, for a reader elsewhere: "America/New York", or "UTC+02:00" if it has no name. */
export function zoneText(): string {
  return phoneTimeZone().replace(/^[+-]/, 'UTC$&').replaceAll('_', ' ');
}

/** A line for each reason: "2 skipped: this guest already has access for part of that time". */
export function skippedLines({ results }: ManyResults): string[] {
  const reasons = results.filter(({ ok }) => !ok)
    .map(({ reason }) => SKIP_REASONS.find(known => known === reason) ?? 'not_found');
  return [...new Set(reasons)].map((reason) => {
    const count = reasons.filter(other => other === reason).length;
    const why = t(`sharing.skip.${reason}`);
    return count === results.length ? t('sharing.notShared', { why }) : t('sharing.skipped', { count, why });
  });
}
