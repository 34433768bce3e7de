import type { Setting, Verdict } from '@scent/core';
import type { Failure, Group, GroupVerdicts } from '@/stores/machines/group';
import { joinCounts } from '@/lib/counts';
import { t } from '@/lib/i18n';

const NAMES_LISTED = 3;
/** With more failures than this, the bar counts them. */
const FAILURES_NAMED = 2;

const REASONS = [
  'timeout',
  'offline',
  'oil_empty',
  'unchanged',
  'network',
  'left',
  'server_error',
  'rate_limited',
  'invalid',
  'access_expired',
  'forbidden',
  'not_found',
] as const;

const FAILURE_KINDS = ['timeout', 'offline', 'oil_empty', 'refused', 'unconfirmed', 'not_sent'] as const;

type Missed = { setting: Setting; verdict: Verdict };

export function listNames(names: string[]): string {
  const listed = names.slice(0, NAMES_LISTED).join(', ');
  const count = names.length - NAMES_LISTED;
  return count > 0 ? t('control.more', { names: listed, count }) : listed;
}

/** What is to blame. Nothing, as long as that is not known. */
export function reasonText({ reason }: Pick<Verdict, 'reason'>): string | undefined {
  return reason && t(`control.reason.${REASONS.find(known => known === reason) ?? 'other'}`);
}

/** "Off", "Level 8". */
function valueText({ type, payload }: Setting): string {
  return t(`control.value.${type === 'power' ? payload.power : type}`, { ...payload });
}

/** "Didn't switch off", "Off not confirmed". It names the value, which is what a Retry would ask for. */
export function missedText({ setting, verdict }: Missed): string {
  if (verdict.kind === 'failed')
    return t(`control.failed.${setting.type}`, { ...setting.payload });
  return t(verdict.kind === 'not_sent' ? 'control.notSent' : 'control.unconfirmed', { value: valueText(setting) });
}

/** "Didn't switch off. Machine is offline." */
export function missedSentences(missed: Missed): string {
  return [missedText(missed), reasonText(missed.verdict)].filter(Boolean).map(sentence => `${sentence}.`).join(' ');
}

/** The words that are true of all of these: that a change failed is only said if it is known of each. */
export function sharedMissedText(missed: Missed[]): string | undefined {
  const texts = new Set(missed.map(missedText));
  if (texts.size === 1)
    return [...texts][0];
  const unconfirmed = new Set(missed.map(({ setting }) => missedText({ setting, verdict: { kind: 'unconfirmed' } })));
  return unconfirmed.size === 1 ? [...unconfirmed][0] : undefined;
}

function failureKind({ verdict: { kind, reason } }: Failure): typeof FAILURE_KINDS[number] {
  if (kind === 'not_sent')
    return kind;
  if (reason === 'timeout' || reason === 'offline' || reason === 'oil_empty')
    return reason;
  return kind === 'failed' ? 'refused' : 'unconfirmed';
}

function failureTexts(failures: Failure[]): string[] {
  return FAILURE_KINDS.flatMap((kind) => {
    const [first, second, ...more] = failures.filter(failure => failureKind(failure) === kind).map(({ name }) => name);
    if (first === undefined)
      return [];
    const named = second === undefined ? first : t('control.pair', { first, second });
    const count = more.length + (second === undefined ? 1 : 2);
    return t(`control.result.failed.${kind}`, { who: failures.length <= FAILURES_NAMED ? named : count });
  });
}

/** "37 off · 3 didn't respond". */
export function groupResultText({ setting }: Group, verdicts: GroupVerdicts): string {
  const { done: count, failures } = verdicts;
  const done = setting
    ? t(`control.result.done.${setting.type}`, { ...setting.payload, count })
    : t('control.result.putBackDone', { count });
  const others = (['changed', 'unknown', 'notAllowed', 'gone'] as const).filter(kind => verdicts[kind] > 0);
  return joinCounts([
    ...(count > 0 ? [done] : []),
    ...failureTexts(failures),
    ...others.map(kind => t(`control.result.${kind}`, { count: verdicts[kind] })),
  ]);
}
