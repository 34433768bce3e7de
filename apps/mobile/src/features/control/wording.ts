import type { Setting, Verdict } from '@scent/core';
import type { Failure, Group, GroupVerdicts } from '@/stores/machines/group';
import type { MachineEntry } from '@/stores/machines/machine-entry';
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

/** These name a state, which may be over by the time that a mark is read. */
const PASSING_REASONS = ['offline', 'oil_empty', 'network', 'server_error', 'rate_limited'] as const;

const FAILURE_KINDS = ['timeout', 'offline', 'oil_empty', 'passed', 'refused', 'unconfirmed', 'not_sent'] as const;

type Entries = Map<string, MachineEntry>;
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

/** As `reasonText`, in words that stay true: "Machine was offline". */
export function pastReasonText({ reason }: Pick<Verdict, 'reason'>): string | undefined {
  const passing = PASSING_REASONS.find(known => known === reason);
  return passing ? t(`control.pastReason.${passing}`) : reasonText({ reason });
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

/** "Didn't switch off. Machine was offline." */
export function missedSentences(missed: Missed): string {
  const sentences = [missedText(missed), pastReasonText(missed.verdict)];
  return sentences.filter(Boolean).map(sentence => `${sentence}.`).join(' ');
}

/** The words that are true of all of these: that a change failed is only said if it is known of each. */
export function sharedMissedText(missed: Missed[]): string | undefined {
  const texts = new Set(missed.map(missedText));
  if (texts.size === 1)
    return [...texts][0];
  const unconfirmed = new Set(missed.map(({ setting }) => missedText({ setting, verdict: { kind: 'unconfirmed' } })));
  return unconfirmed.size === 1 ? [...unconfirmed][0] : undefined;
}

function failureKind(failure: Failure, entries: Entries | undefined): typeof FAILURE_KINDS[number] {
  const { kind, reason } = failure.verdict;
  const machine = entries?.get(failure.machineId)?.confirmed;
  const refilled = reason === 'oil_empty' && machine?.faults.includes(reason) === false;
  if (refilled || (reason === 'offline' && machine?.online))
    return 'passed';
  if (kind === 'not_sent')
    return kind;
  if (reason === 'timeout' || reason === 'offline' || reason === 'oil_empty')
    return reason;
  return kind === 'failed' ? 'refused' : 'unconfirmed';
}

function failureTexts(failures: Failure[], entries: Entries | undefined): string[] {
  return FAILURE_KINDS.flatMap((kind) => {
    const alike = failures.filter(failure => failureKind(failure, entries) === kind);
    const [first, second] = alike.map(({ name }) => name);
    if (first === undefined)
      return [];
    const named = second === undefined ? first : t('control.pair', { first, second });
    return t(`control.result.failed.${kind}`, { who: failures.length <= FAILURES_NAMED ? named : alike.length });
  });
}

/** "37 off · 3 didn't respond". With `entries`, a machine that is back is no longer called offline. */
export function groupResultText({ setting }: Group, verdicts: GroupVerdicts, entries?: Entries): string {
  const { done: count, failures } = verdicts;
  const done = setting
    ? t(`control.result.done.${setting.type}`, { ...setting.payload, count })
    : t('control.result.putBackDone', { count });
  const others = (['changed', 'unknown', 'notAllowed', 'gone'] as const).filter(kind => verdicts[kind] > 0);
  return joinCounts([
    ...(count > 0 ? [done] : []),
    ...failureTexts(failures, entries),
    ...others.map(kind => t(`control.result.${kind}`, { count: verdicts[kind] })),
  ]);
}
