import type { FailureReason, Setting } from '@scent/core';
import type { Group } from '@/stores/machines/machines-state';
import { joinCounts } from '@/lib/counts';
import { t } from '@/lib/i18n';

const NAMES_LISTED = 3;
const REASONS = ['timeout', 'offline', 'oil_empty', 'network', 'access_expired', 'forbidden', 'not_found'] as const;
const GROUP_REASONS = ['timeout', 'offline', 'oil_empty', 'network', 'other'] as const;

export function listNames(names: string[]): string {
  const listed = names.slice(0, NAMES_LISTED).join(', ');
  return names.length > NAMES_LISTED ? t('control.more', { names: listed, count: names.length - NAMES_LISTED }) : listed;
}

export function reasonText(reason: FailureReason | undefined): string {
  return t(`control.reason.${REASONS.find(known => known === reason) ?? 'other'}`);
}

/** "Didn't switch off". */
export function missedText({ type, payload }: Setting): string {
  return t(`control.missed.${type}`, { ...payload });
}

/** "37 off · 3 didn't respond". */
export function groupResultText({ setting, members }: Group): string {
  const all = [...members.values()];
  const done = all.filter(({ state }) => state === 'done').length;
  const failures = all.filter(({ state }) => state === 'failed').map(({ reason }) => GROUP_REASONS.find(known => known === reason) ?? 'other');
  const counted = GROUP_REASONS.map(reason => ({ reason, count: failures.filter(failure => failure === reason).length }));
  return joinCounts([
    ...(done > 0 ? [t(`group.done.${setting.type}`, { ...setting.payload, count: done })] : []),
    ...counted.filter(({ count }) => count > 0).map(({ reason, count }) => t(`group.failed.${reason}`, { count })),
  ]);
}
