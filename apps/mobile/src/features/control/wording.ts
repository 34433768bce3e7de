import type { Machine, Setting } from '@scent/core';
import type { Failure, Group, GroupAction } from '@/stores/machines/group';
import type { Missed } from '@/stores/machines/machine-entry';
import type { MachinesState } from '@/stores/machines/machines-state';
import { runStatus } from '@scent/core';
import { joinCounts } from '@/lib/counts';
import { t } from '@/lib/i18n';
import { nameOf } from '@/lib/machine-names';
import { askedTimerText } from '@/lib/timer-wording';
import { clockOf } from '@/lib/wall-clock';
import { onePerMachine, OTHER_COUNTS, verdictsOf } from '@/stores/machines/group';
import { wasNotSent } from '@/stores/machines/verdict';
import { en } from '@/translations/en';

/** With more failures than this, the bar counts them. */
const FAILURES_NAMED = 2;

const FAILURE_KINDS = ['timeout', 'offline', 'oil_empty', 'passed', 'refused', 'unconfirmed', 'not_sent'] as const;

type Known = Pick<MachinesState, 'entries' | 'now'>;

/** Whose clock a timer's time is told on. Without this, a timer is told briefly, by its kind. */
export type Timing = { machines: Machine[]; now: number };

export function timingOf({ entries, now }: Known, machineIds: string[]): Timing {
  return { machines: machineIds.flatMap(id => entries.get(id)?.confirmed ?? []), now };
}

const isIn = <Words extends object>(words: Words, key: string): key is keyof Words & string => key in words;

/** What is to blame. Nothing, as long as that is not known. */
export function reasonText({ reason }: { reason?: string }): string | undefined {
  return reason && t(`control.reason.${isIn(en.control.reason, reason) ? reason : 'other'}`);
}

/** As `reasonText`, in words that stay true once the cause has passed: "Machine was offline". */
export function pastReasonText({ reason = '' }: { reason?: string }): string | undefined {
  return isIn(en.control.pastReason, reason) ? t(`control.pastReason.${reason}`) : reasonText({ reason }) || undefined;
}

/** Which row of words tells of this setting. */
function rowOf({ type, payload }: Setting): keyof typeof en.control.asked {
  if (type === 'power')
    return payload.power;
  return type === 'timer' && !payload.timer ? 'noTimer' : type;
}

/** "Off", "Level 8", "Pause until 18:00". */
function valueText(setting: Setting, timing?: Timing): string {
  const timer = setting.type === 'timer' && setting.payload.timer;
  if (!timer)
    return t(`control.asked.${rowOf(setting)}.value`, { ...setting.payload });
  return timing ? askedTimerText(timer, clockOf(timing.machines), timing.now) : t(`control.timerKind.${timer.kind}`);
}

type Phrase = 'waiting' | 'failed' | 'confirmed' | 'afterAll' | 'done';
type Details = { timing?: Timing; names?: string; count?: number };

export function settingText(setting: Setting, phrase: Phrase, { timing, ...details }: Details = {}): string {
  const value = valueText(setting, timing);
  return t(`control.asked.${rowOf(setting)}.${phrase}`, { ...setting.payload, ...details, value });
}

/** "Didn't switch off", "Off not confirmed". It names the value, which is what a Retry would ask for. */
export function missedText({ setting, verdict }: Missed, timing?: Timing): string {
  if (wasNotSent(verdict))
    return t('control.notSent', { value: valueText(setting, timing) });
  return verdict.kind === 'failed'
    ? settingText(setting, 'failed', { timing })
    : t('control.unconfirmed', { value: valueText(setting, timing) });
}

/** "Didn't switch off. Machine was offline." */
export function missedSentences(missed: Missed, timing: Timing): string {
  const sentences = [missedText(missed, timing), pastReasonText(missed.verdict)];
  return sentences.filter(Boolean).map(sentence => `${sentence}.`).join(' ');
}

/** One line for all that one machine missed: "On, Schedule missed". */
export function marksText(marks: Missed[]): string {
  if (marks.length === 1)
    return missedText(marks[0]!);
  const values = marks.map(({ setting }) => valueText(setting)).join(', ');
  const allFailed = marks.every(({ verdict }) => verdict.kind === 'failed');
  return t(`control.several.${allFailed ? 'failed' : 'unconfirmed'}`, { values });
}

/** The words that are true of all of these: that a change failed is only said if it is known of each. */
export function sharedMissedText(missed: Missed[]): string | undefined {
  const texts = new Set(missed.map(each => missedText(each)));
  if (texts.size === 1)
    return [...texts][0];
  const unconfirmed = new Set(missed.map(({ setting }) => missedText({ setting, verdict: { kind: 'unconfirmed' } })));
  return unconfirmed.size === 1 ? [...unconfirmed][0] : undefined;
}

/** A machine that is back, or refilled, is no longer called offline or out of oil. */
function failureKind({ verdict }: Failure, machine: Machine | undefined): typeof FAILURE_KINDS[number] {
  const { kind, reason } = verdict;
  const refilled = reason === 'oil_empty' && machine?.faults.includes(reason) === false;
  if (refilled || (reason === 'offline' && machine?.online))
    return 'passed';
  if (wasNotSent(verdict))
    return 'not_sent';
  if (reason === 'timeout' || reason === 'offline' || reason === 'oil_empty')
    return reason;
  return kind === 'failed' ? 'refused' : 'unconfirmed';
}

function failureTexts(failures: Failure[], { entries }: Known): string[] {
  return FAILURE_KINDS.flatMap((kind) => {
    const alike = failures.filter(each => failureKind(each, entries.get(each.machineId)?.confirmed) === kind);
    const [first, second] = failures.length <= FAILURES_NAMED ? alike.map(each => nameOf(entries, each)) : [];
    const who = second === undefined ? first : t('control.pair', { first, second });
    return alike.length > 0 ? t(`control.result.failed.${kind}`, { who: who ?? alike.length }) : [];
  });
}

/** "37 off", and for an On how many of them give no scent all the same. */
function doneTexts({ setting, machineIds }: GroupAction, count: number, known: Known): string[] {
  if (count === 0)
    return [];
  if (!setting)
    return [t('control.result.putBackDone', { count })];
  const timing = timingOf(known, machineIds);
  const isPaused = (machine: Machine) => runStatus(machine, known.now).kind === 'paused';
  const paused = rowOf(setting) === 'on' ? timing.machines.filter(isPaused).length : 0;
  const done = settingText(setting, 'done', { timing, count });
  return paused > 0 ? [done, t('control.result.paused', { count: paused })] : [done];
}

/** "37 off · 3 didn't respond". */
export function groupResultText(group: Group, known: Known): string {
  const verdicts = verdictsOf(group, known.entries);
  const [first, ...others] = group.actions;
  const doneOf = (action: GroupAction) => verdictsOf({ ...group, actions: [action] }, known.entries).done;
  return joinCounts([
    ...doneTexts(first, verdicts.done, known),
    ...others.flatMap(action => doneTexts(action, doneOf(action), known)),
    ...failureTexts(onePerMachine(verdicts.failures), known),
    ...OTHER_COUNTS.flatMap(kind => (verdicts[kind] > 0 ? t(`control.result.${kind}`, { count: verdicts[kind] }) : [])),
  ]);
}
