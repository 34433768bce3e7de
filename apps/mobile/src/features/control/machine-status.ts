import type { Machine } from '@scent/core';
import type { MachineEntry } from '@/stores/machines/machine-entry';
import { runStatus } from '@scent/core';
import { formatWallTime } from '@/lib/dates';
import { t } from '@/lib/i18n';
import { reachOf } from '@/stores/machines/machine-entry';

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
