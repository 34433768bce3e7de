import type { FailureReason, Machine, Setting } from '@scent/core';
import type { MachineEntry } from '@/stores/machines/machine-entry';
import type { Group } from '@/stores/machines/machines-state';
import { runStatus } from '@scent/core';
import { joinCounts } from '@/lib/counts';
import { formatWallTime } from '@/lib/dates';
import { t } from '@/lib/i18n';
import { reachOf } from '@/stores/machines/machine-entry';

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

function runStatusText(machine: Machine, now: number): string {
  const status = runStatus(machine, now);
  return t(`machine.status.${status.kind}`, { when: status.kind === 'next_run' && formatWallTime(status.wallMs) });
}

export type Status = { text: string; tone: 'good' | 'muted' | 'warn' | 'danger' };

/** The one line that says most about a machine right now. */
export function statusOf({ confirmed, open }: MachineEntry, now: number): Status {
  const waitingFor = (open.power ?? open.intensity ?? open.schedule)?.setting;
  if (waitingFor)
    return { text: t(`control.waiting.${waitingFor.type}`, { ...waitingFor.payload }), tone: 'muted' };
  const reach = reachOf(confirmed);
  if (reach !== 'online')
    return { text: t(`machine.reach.${reach}`), tone: reach === 'offline' ? 'muted' : 'warn' };
  const fault = confirmed.fault === 'none' && confirmed.unknownFault ? 'unknown' : confirmed.fault;
  if (fault !== 'none' && fault !== 'offline')
    return { text: t(`machine.fault.${fault}`), tone: 'danger' };
  return { text: runStatusText(confirmed, now), tone: confirmed.power === 'on' ? 'good' : 'muted' };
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
