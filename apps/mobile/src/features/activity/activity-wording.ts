import type { ActivityEntry, Result } from '@scent/core';
import { RESULTS } from '@scent/core';
import { joinCounts } from '@/lib/counts';
import { t } from '@/lib/i18n';

type Change = Pick<ActivityEntry, 'type' | 'payload'> & Partial<Pick<ActivityEntry, 'cause'>>;

export function kindOf({ type, payload, cause }: Change) {
  if (cause === 'put_back')
    return 'put_back';
  if (type === 'power')
    return payload.power === 'on' ? 'on' : 'off';
  return type;
}

/** "Off", "Level 8". */
export function askedText(change: Change): string {
  return t(`activity.asked.${kindOf(change)}`, { intensity: change.payload.intensity });
}

/** "Switched off" only if it is done, and otherwise "Off: not confirmed". */
export function resultText(change: Change, result: Result): string {
  if (result === 'done')
    return t(`activity.done.${kindOf(change)}`, { intensity: change.payload.intensity });
  return `${askedText(change)}: ${t(`activity.result.${result}`)}`;
}

/** As `resultText` if all its machines ended alike, and otherwise "Off: 37 done · 3 failed". */
export function outcomeText(entry: ActivityEntry): string {
  const results = RESULTS.filter(result => entry.results[result] > 0);
  const [only] = results;
  if (only && results.length === 1)
    return resultText(entry, only);
  const counts = results.map(result => `${entry.results[result]} ${t(`activity.result.${result}`)}`);
  return `${askedText(entry)}: ${joinCounts(counts)}`;
}

export function isTrouble(result: Result): boolean {
  return result === 'failed' || result === 'unconfirmed';
}

export function hadTrouble({ results }: ActivityEntry): boolean {
  return RESULTS.some(result => isTrouble(result) && results[result] > 0);
}

/** "Bar", "Lobby, 5 machines", "Bar, Hall" or "40 machines". */
export function subjectText({ count, names, place }: ActivityEntry): string {
  if (count > 1 && place)
    return t('activity.inPlace', { place, count });
  return count > names.length ? t('activity.machines', { count }) : names.join(', ');
}

export function authorText({ source, cause, by }: ActivityEntry): string {
  if (source === 'machine')
    return t('activity.by.machine');
  if (cause === 'order')
    return by ? t('activity.by.orderOf', { name: by }) : t('activity.by.order');
  if (source === 'server')
    return t('activity.by.oil_empty');
  return by ?? t('activity.by.unnamed');
}
