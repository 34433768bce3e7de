import type { Machine, RunStatus } from '@scent/core';
import type { MachineEntry, Reach } from '@/stores/machines/machine-entry';
import { isPausedAt, levelAt, powerAt, runStatus, timerAt } from '@scent/core';
import { formatWallTime } from '@/lib/dates';
import { t } from '@/lib/i18n';
import { timerText } from '@/lib/timer-wording';
import { clockOf, dayText, whenText, withZone } from '@/lib/wall-clock';
import { firstOf, reachOf } from '@/stores/machines/machine-entry';

export type Status = {
  /** For a card. */
  text: string;
  /** For a narrow card, where the end of the text would be cut off. */
  brief?: string;
  /** Where there is room for all of it. */
  full: string;
  tone: 'good' | 'muted' | 'warn' | 'danger';
  /** Only a machine that is connected and has no fault is `online`. */
  condition: Reach | 'faulty';
  /** It is switched on, and no pause holds it back. */
  active: boolean;
  /** It is known to give scent now, and this phone is not stopping it. */
  diffusing: boolean;
  /** The level to show, which is a boost's while that lasts. */
  level: number;
};

type Words = Pick<Status, 'text' | 'brief' | 'tone'> & { full?: string };

function faultOf({ fault, unknownFault }: Machine) {
  if (fault === 'none' || fault === 'offline')
    return unknownFault ? 'unknown' : undefined;
  return fault;
}

function waitingWords({ open }: MachineEntry): Words | undefined {
  const setting = firstOf(open)?.setting;
  return setting && { text: t(`machine.waiting.${setting.type}`, { ...setting.payload }), tone: 'muted' };
}

/** "today 18:00", "next Sun 18:00". */
export function startText(machine: Machine, startUtcMs: number, now: number): string {
  const clock = clockOf([machine]);
  return withZone(`${dayText(clock, startUtcMs, now)} ${formatWallTime(clock.read(startUtcMs))}`, clock, startUtcMs);
}

function timerWords(machine: Machine, now: number): string | undefined {
  const timer = timerAt(machine.timer, now);
  return timer ? timerText(timer, clockOf([machine]), now) : undefined;
}

/** What a machine with no trouble does. A card has one line, and its timer is the news. */
function runWords(machine: Machine, run: RunStatus, now: number): Omit<Words, 'tone'> {
  const timed = timerWords(machine, now);
  if (run.kind === 'paused' || run.kind === 'boosting')
    return { text: timed! };
  const text = run.kind === 'next_run'
    ? t('machine.nextRun', { when: startText(machine, run.atUtcMs, now) })
    : t(`machine.status.${run.kind}`);
  if (timed) {
    const full = `${text} · ${timed}`;
    // "Off" must stay on the card, where a switch-off would add nothing to it.
    const whileOff = machine.timer?.kind === 'off' ? text : full;
    return { text: run.kind === 'off' ? whileOff : timed, full };
  }
  if (run.kind !== 'next_run')
    return { text };
  const clock = clockOf([machine]);
  const when = withZone(whenText(clock, run.atUtcMs, now), clock, run.atUtcMs);
  return { text, brief: t('machine.nextRunBrief', { when }) };
}

/** It may have switched, and only its answer be lost. */
export function isPowerInDoubt({ missed }: MachineEntry): boolean {
  return missed.power?.verdict.kind === 'unconfirmed';
}

/** It is switched on, and gives no scent because of a pause. */
export function isPaused({ power, timer }: Machine, now: number): boolean {
  return power === 'on' && isPausedAt(timer, now);
}

/** The one line that says most about a machine right now. */
export function statusOf(entry: MachineEntry, now: number): Status {
  const { confirmed, shown, open } = entry;
  const reach = reachOf(confirmed);
  const fault = faultOf(confirmed);
  const run = runStatus(confirmed, now);
  const condition = reach === 'online' && fault ? 'faulty' : reach;
  const inDoubt = isPowerInDoubt(entry);
  const active = powerAt(shown, now) === 'on' && !isPaused(shown, now);
  const runs = run.kind === 'diffusing' || run.kind === 'boosting';
  const diffusing = condition === 'online' && !inDoubt && runs && active && !open.power;

  function troubleWords(): Words | undefined {
    if (reach !== 'online')
      return { text: t(`machine.reach.${reach}`), tone: reach === 'offline' ? 'muted' : 'warn' };
    if (fault)
      return { text: t(`machine.fault.${fault}`), tone: 'danger' };
    return inDoubt ? { text: t('machine.lastKnownPower', { power: confirmed.power }), tone: 'muted' } : undefined;
  }

  function settledWords(): Words {
    const trouble = troubleWords();
    if (trouble)
      return { ...trouble, full: [trouble.text, timerWords(confirmed, now)].filter(Boolean).join(' · ') };
    return { ...runWords(confirmed, run, now), tone: diffusing ? 'good' : 'muted' };
  }

  const words = waitingWords(entry) ?? settledWords();
  return { ...words, full: words.full ?? words.text, condition, active, diffusing, level: levelAt(shown, now) };
}
