import type { Machine } from '@scent/core';
import type { MachineEntry, Reach } from '@/stores/machines/machine-entry';
import { runStatus } from '@scent/core';
import { formatWallTime } from '@/lib/dates';
import { t } from '@/lib/i18n';
import { reachOf } from '@/stores/machines/machine-entry';

export type Status = {
  text: string;
  /** For a narrow card, where the end of the text would be cut off. */
  brief?: string;
  tone: 'good' | 'muted' | 'warn' | 'danger';
  /** Only a machine that is connected and has no fault is `online`. */
  condition: Reach | 'faulty';
  /** It is known to give scent now, and this phone is not switching it. */
  diffusing: boolean;
};

type Words = Pick<Status, 'text' | 'brief' | 'tone'>;

function faultOf({ fault, unknownFault }: Machine) {
  if (fault === 'none' || fault === 'offline')
    return unknownFault ? 'unknown' : undefined;
  return fault;
}

function waitingWords({ open }: MachineEntry): Words | undefined {
  const setting = (open.power ?? open.intensity ?? open.schedule)?.setting;
  return setting && { text: t(`control.waiting.${setting.type}`, { ...setting.payload }), tone: 'muted' };
}

function nextRunWords(wallMs: number): Words {
  const when = formatWallTime(wallMs);
  return { text: t('machine.nextRun', { when }), brief: t('machine.nextRunBrief', { when }), tone: 'muted' };
}

/** It may have switched, and only its answer be lost. */
export function isPowerInDoubt({ missed }: MachineEntry): boolean {
  return missed.power?.verdict.kind === 'unconfirmed';
}

/** The one line that says most about a machine right now. */
export function statusOf(entry: MachineEntry, now: number): Status {
  const { confirmed, open } = entry;
  const reach = reachOf(confirmed);
  const fault = faultOf(confirmed);
  const run = runStatus(confirmed, now);
  const condition = reach === 'online' && fault ? 'faulty' : reach;
  const inDoubt = isPowerInDoubt(entry);
  const diffusing = condition === 'online' && !inDoubt && run.kind === 'diffusing' && !open.power;

  function settledWords(): Words {
    if (reach !== 'online')
      return { text: t(`machine.reach.${reach}`), tone: reach === 'offline' ? 'muted' : 'warn' };
    if (fault)
      return { text: t(`machine.fault.${fault}`), tone: 'danger' };
    if (inDoubt)
      return { text: t('control.lastKnownPower', { power: confirmed.power }), tone: 'muted' };
    if (run.kind === 'next_run')
      return nextRunWords(run.wallMs);
    return { text: t(`machine.status.${run.kind}`), tone: diffusing ? 'good' : 'muted' };
  }

  return { ...waitingWords(entry) ?? settledWords(), condition, diffusing };
}
