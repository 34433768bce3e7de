import type { ActivityEntry, OnMachine, Result, Setting } from '@scent/core';
import type { KnownMachines } from '@/lib/machine-names';
import { asSetting, RESULTS } from '@scent/core';
import { scheduleSummary } from '@/features/schedule/slot-wording';
import { joinCounts } from '@/lib/counts';
import { formatDateTime } from '@/lib/dates';
import { isolate, t } from '@/lib/i18n';
import { nameOf } from '@/lib/machine-names';
import { askedTimerText } from '@/lib/timer-wording';
import { PHONE_CLOCK } from '@/lib/wall-clock';

/** `at` is when it was asked, which a timer's times are told from. */
export type Change = Pick<ActivityEntry, 'type' | 'payload' | 'at' | 'cause'>;

/** Which words a value takes, and what they are filled with. Like all times here, a timer's are the phone's. */
function wordsFor(setting: Setting, at: string) {
  switch (setting.type) {
    case 'power':
      return { kind: setting.payload.power, value: '' };
    case 'intensity':
      return { kind: setting.type, value: setting.payload.intensity };
    case 'schedule':
      return { kind: setting.type, value: scheduleSummary(setting.payload.slots) };
    case 'timer': {
      const { timer } = setting.payload;
      return { kind: timer ? 'timer' : 'noTimer', value: askedTimerText(timer, PHONE_CLOCK, Date.parse(at)) } as const;
    }
  }
}

type Form = 'asked' | 'done' | 'already' | 'was';

export function valueText(form: Form, { type, payload, at }: Omit<Change, 'cause'>): string {
  const { kind, value } = wordsFor(asSetting(type, payload), at);
  return t(`activity.${form}.${kind}`, { value });
}

/** "Off", "Switched off". A Put back has no one value if it gave its machines different ones. */
function changeText(form: Exclude<Form, 'was'>, change: Change): string {
  if (change.cause !== 'put_back')
    return valueText(form, change);
  if (Object.keys(change.payload).length === 0)
    return t(form === 'asked' ? 'activity.putBack.asked' : 'activity.putBack.done');
  return t('activity.putBack.withValue', { value: valueText(form, change) });
}

/** "Switched off" only if that is what happened, and otherwise "Already off" or "Off: not confirmed". */
export function resultText(change: Change, { result, madeChange }: Pick<OnMachine, 'result' | 'madeChange'>): string {
  if (result === 'done')
    return changeText(madeChange ? 'done' : 'already', change);
  return `${changeText('asked', change)}: ${t(`activity.result.${result}`)}`;
}

function resultsOf({ results, onMachine }: ActivityEntry): Result[] {
  return onMachine ? [onMachine.result] : RESULTS.filter(result => results[result] > 0);
}

/** As `resultText` if all its machines ended alike, and otherwise "Off: 37 done · 3 failed". */
export function outcomeText(entry: ActivityEntry): string {
  const results = resultsOf(entry);
  const [only] = results;
  if (only && results.length === 1)
    return resultText(entry, entry.onMachine ?? { result: only, madeChange: true });
  const counts = results.map(result => `${entry.results[result]} ${t(`activity.result.${result}`)}`);
  return `${changeText('asked', entry)}: ${joinCounts(counts)}`;
}

export function isTrouble(result: Result): boolean {
  return result === 'failed' || result === 'unconfirmed';
}

export const hadTrouble = (entry: ActivityEntry): boolean => resultsOf(entry).some(isTrouble);

/** In a machine's own history, a Retry or an order makes this later than the entry's time. */
export const happenedAt = ({ at, onMachine }: ActivityEntry): string => onMachine?.at ?? at;

/** "Bar", "Lobby, 5 machines", "Bar, Hall" or "40 machines". */
export function subjectText({ count, names, place }: ActivityEntry, known: KnownMachines): string {
  if (count > 1 && place)
    return t('activity.inPlace', { place, count });
  if (count > names.length)
    return t('activity.machines', { count });
  return names.map(name => nameOf(known, { name, place: place ?? '' })).join(', ');
}

const person = (name: string | null): string => (name === null ? t('activity.by.unnamed') : isolate(name));

const AUTHORS: Record<NonNullable<ActivityEntry['cause']> | 'button' | 'user', (by: string | null) => string> = {
  user: person,
  put_back: person,
  button: () => t('activity.by.button'),
  oil_empty: () => t('activity.by.oil_empty'),
  timer: name => (name === null ? t('activity.by.timer') : t('activity.by.timerOf', { name })),
  order: name => (name === null ? t('activity.by.order') : t('activity.by.orderOf', { name })),
};

export function authorText({ source, cause, by }: ActivityEntry): string {
  return AUTHORS[cause ?? (source === 'machine' ? 'button' : 'user')](by);
}

export const authorAndTime = (entry: ActivityEntry): string => `${authorText(entry)} · ${formatDateTime(entry.at)}`;

/** Who had it tried again, and when, the earlier first. */
export function followUpTexts(onMachine: OnMachine | undefined): string[] {
  return (['retried', 'ordered'] as const)
    .flatMap(how => (onMachine?.[how] ? { how, ...onMachine[how] } : []))
    .sort((left, right) => Date.parse(left.at) - Date.parse(right.at))
    .map(({ how, by, at }) => t(`activity.${how}`, { name: person(by), when: formatDateTime(at) }));
}
