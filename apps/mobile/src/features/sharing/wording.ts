import type { Guest, ManyResults } from '@scent/core';
import { formatDateTime } from '@/lib/dates';
import { t } from '@/lib/i18n';

const SKIP_REASONS = ['forbidden', 'grant_overlaps', 'limit_reached', 'unavailable', 'not_found'] as const;

/** "Hall", or "Hall and 39 more". */
export function machinesText({ machineName, machineCount }: { machineName: string; machineCount: number }): string {
  return machineCount > 1 ? t('sharing.andMore', { name: machineName, count: machineCount - 1 }) : machineName;
}

export function windowText({ startsAt, endsAt }: Record<'startsAt' | 'endsAt', string | number>): string {
  return t('sharing.window', { start: formatDateTime(startsAt), end: formatDateTime(endsAt) });
}

/** A guest's machines may have different ends. */
export function guestPeriodText(guest: Guest): string {
  const facts = { window: windowText(guest), end: formatDateTime(guest.firstEndsAt) };
  return guest.firstEndsAt === guest.endsAt ? facts.window : t('sharing.guests.someEarlier', facts);
}

/** A line for each reason: "2 skipped: only their owner can share them". */
export function skippedLines({ results }: ManyResults): string[] {
  const reasons = results.filter(({ ok }) => !ok)
    .map(({ reason }) => SKIP_REASONS.find(known => known === reason) ?? 'not_found');
  return [...new Set(reasons)].map((reason) => {
    const count = reasons.filter(other => other === reason).length;
    const why = t(`sharing.skip.${reason}`, { count });
    return results.length === 1 ? t('sharing.notShared', { why }) : t('sharing.skipped', { count, why });
  });
}
