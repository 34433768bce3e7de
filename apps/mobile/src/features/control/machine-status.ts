import type { Machine, RunStatus } from '@scent/core';
import type { MachineEntry, Reach } from '@/stores/machines/machine-entry';
import { isPausedAt, levelAt, powerAt, runStatus, timerAt } from '@scent/core';
import { formatWallTime } from '@/lib/dates';
import { t } from '@/lib/i18n';
import { briefTimerText, timerText } from '@/lib/timer-wording';
import { clockOf, dayText, whenText, withZone } from '@/lib/wall-clock';
import { firstOf, reachOf } from '@/stores/machines/machine-entry';
import { settingText } from './wording';

/** About how many letters a card's line holds. */
const ROOM = { card: 22, narrowCard: 16 };

export type Status = {
  /** What it does now. */
  doing: string;
  /** Its timer, unless `doing` tells of that. */
  timer?: string;
  /** Both of them. */
  full: string;
  /** As much as a card holds, and a narrow one. */
  text: string;
  brief: string;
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

/** `forCard` are ways to say it in one line, the longest first. */
type Words = Pick<Status, 'doing' | 'tone'> & { forCard?: string[] };

function faultOf({ fault, unknownFault }: Machine) {
  if (fault === 'none' || fault === 'offline')
    return unknownFault ? 'unknown' : undefined;
  return fault;
}

function waitingWords({ open }: MachineEntry): Words | undefined {
  const setting = firstOf(open)?.setting;
  return setting && { doing: settingText(setting, 'waiting'), tone: 'muted' };
}

/** "today 18:00", "next Sun 18:00". */
export function startText(machine: Machine, startUtcMs: number, now: number): string {
  const clock = clockOf([machine]);
  return withZone(`${dayText(clock, startUtcMs, now)} ${formatWallTime(clock.read(startUtcMs))}`, clock, startUtcMs);
}

function scheduleWords(machine: Machine, run: RunStatus, now: number): string[] {
  if (run.kind !== 'next_run')
    return run.kind === 'paused' || run.kind === 'boosting' ? [] : [t(`machine.status.${run.kind}`)];
  const clock = clockOf([machine]);
  const when = withZone(whenText(clock, run.atUtcMs, now), clock, run.atUtcMs);
  const spelledOut = startText(machine, run.atUtcMs, now);
  return [t('machine.nextRun', { when: spelledOut }), t('machine.nextRun', { when }), t('machine.nextRunAt', { when })];
}

function timerWords(machine: Machine, now: number): string[] {
  const timer = timerAt(machine.timer, now);
  return timer ? [timerText, briefTimerText].map(words => words(timer, clockOf([machine]), now)) : [];
}

/** What a machine with no trouble does. On a card its timer is the news, but never in place of "Off". */
function runWords(machine: Machine, run: RunStatus, now: number): Omit<Words, 'tone'> {
  const [scheduled, timed] = [scheduleWords(machine, run, now), timerWords(machine, now)];
  const doing = scheduled[0] ?? timed[0]!;
  if (timed.length === 0 || (run.kind === 'off' && machine.timer?.kind === 'off'))
    return { doing, forCard: scheduled };
  return { doing, forCard: run.kind === 'off' ? timed.map(text => `${doing} · ${text}`) : timed };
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

  function settledWords(): Words {
    if (reach !== 'online')
      return { doing: t(`machine.reach.${reach}`), tone: reach === 'offline' ? 'muted' : 'warn' };
    if (fault)
      return { doing: t(`machine.fault.${fault}`), tone: 'danger' };
    if (inDoubt)
      return { doing: t('machine.lastKnownPower', { power: confirmed.power }), tone: 'muted' };
    return { ...runWords(confirmed, run, now), tone: diffusing ? 'good' : 'muted' };
  }

  const { doing, tone, forCard = [doing] } = waitingWords(entry) ?? settledWords();
  const [timed] = timerWords(shown, now);
  const timer = timed === doing ? undefined : timed;
  const within = (letters: number) => forCard.find(text => text.length <= letters) ?? forCard.at(-1)!;
  return {
    doing,
    timer,
    full: timer ? `${doing} · ${timer}` : doing,
    text: within(ROOM.card),
    brief: within(ROOM.narrowCard),
    tone,
    condition,
    active,
    diffusing,
    level: levelAt(shown, now),
  };
}
