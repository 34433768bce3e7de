import type { Machine, Power, Reason, Setting, SettingType } from '@scent/core';
import type { Attempt } from './attempt';
import type { Moment, Verdict } from './verdict';
import {
  asReason,
  asSetting,
  endOf,
  guestMayAsk,
  isOilLow,
  needsOil,
  SETTING_TYPES,
  withSetting,
} from '@scent/core';
import { isMissed, latestSince, verdictOf, verdictOfLatest, wasNotSent } from './verdict';

export type ByType<Value> = Partial<Record<SettingType, Value>>;

export type Missed = { setting: Setting; verdict: Verdict };

/** A change that didn't take effect. With `at` it is the server's; without, only this phone knows of it. */
export type Mark = Missed & { canRetry: boolean; at?: string; action?: string };

/** What the phone knows of a machine. */
export type MachineFacts = {
  /** What the machine last said. Taps never write to it. */
  confirmed: Machine;
  attempts: ByType<Attempt>;
  /** The `at` of misses that the user has dismissed, which the server may not have heard yet. */
  dismissed: string[];
};

/** The facts, and all that the screen works out from them. */
export type MachineEntry = MachineFacts & {
  verdicts: ByType<Verdict>;
  /** The attempts that still lie over the confirmed state. */
  open: ByType<Attempt>;
  missed: ByType<Mark>;
  /** The attempts that the server turned away, which leave no mark. */
  refused: ByType<{ setting: Setting; reason: Reason }>;
  shown: Machine;
};

export function mayAsk({ grant }: Machine, setting: Setting): boolean {
  return !grant || guestMayAsk({ ...grant, endsAt: Date.parse(grant.endsAt) }, setting);
}

/** Whether asking again can do any good. A tap that was never sent at least tells the server what is wanted. */
export function canRetry(machine: Machine, { setting, verdict }: Missed, now: number): boolean {
  if (!mayAsk(machine, setting) || endOf(setting) <= now || verdict.reason === 'invalid')
    return false;
  return wasNotSent(verdict) || (machine.online && !(needsOil(setting) && machine.faults.includes('oil_empty')));
}

function serversMark({ confirmed, dismissed }: MachineFacts, type: SettingType): Omit<Mark, 'canRetry'> | undefined {
  const miss = confirmed.missed.find(each => each.type === type);
  const latest = confirmed.latest[type];
  if (!miss || !latest || dismissed.includes(miss.at))
    return;
  const said = verdictOfLatest(latest);
  // The server may be trying again, for an order.
  const verdict: Verdict = isMissed(said) ? said : { kind: 'unconfirmed', reason: asReason(miss.reason) };
  return { setting: asSetting(type, miss.payload), verdict, at: miss.at, action: miss.action };
}

/** The phone marks a tap itself until the server has something as new to say of that setting. */
function ownMark(machine: Machine, attempt: Attempt, verdict: Verdict): Missed | undefined {
  const { setting, progress: { stage }, dismissed } = attempt;
  const latest = latestSince(machine, attempt);
  const serverKnows = latest && (stage === 'not_sent' || verdictOfLatest(latest).kind !== 'waiting');
  const unresolved = stage === 'overdue' || stage === 'not_sent';
  return unresolved && !serverKnows && !dismissed && isMissed(verdict) ? { setting, verdict } : undefined;
}

/** Also once its timer has ended, as that may yet become a missed Off. */
export function hasOwnMark({ confirmed, attempts, verdicts }: MachineEntry, type: SettingType): boolean {
  const [attempt, verdict] = [attempts[type], verdicts[type]];
  return Boolean(attempt && verdict && ownMark(confirmed, attempt, verdict));
}

export function makeEntry(facts: MachineFacts, moment: Moment): MachineEntry {
  const { confirmed, attempts } = facts;
  const entry: MachineEntry = { verdicts: {}, open: {}, missed: {}, refused: {}, shown: confirmed, ...facts };
  for (const type of SETTING_TYPES) {
    const attempt = attempts[type];
    let own: Missed | undefined;
    if (attempt) {
      const { setting, progress } = attempt;
      const verdict = entry.verdicts[type] = verdictOf(confirmed, attempt, moment);
      if (progress.stage === 'open' && verdict.kind === 'waiting') {
        entry.open[type] = attempt;
        entry.shown = withSetting(entry.shown, setting);
        continue;
      }
      if (progress.stage === 'turned_away' && isMissed(verdict) && !attempt.dismissed)
        entry.refused[type] = { setting, reason: progress.reason };
      own = ownMark(confirmed, attempt, verdict);
    }
    const mark = [own, serversMark(facts, type)].find(each => each && endOf(each.setting) > moment.now);
    if (mark)
      entry.missed[type] = { ...mark, canRetry: canRetry(confirmed, mark, moment.now) };
  }
  return entry;
}

/** At its time, a switch-off that was never sent becomes an Off that was never sent, unless a tap has come since. */
export function offForUnsentTimer({ attempts, verdicts }: MachineEntry, now: number): Attempt | undefined {
  const { timer, power } = attempts;
  if (timer?.setting.type !== 'timer' || timer.setting.payload.timer?.kind !== 'off' || timer.dismissed)
    return;
  const dueAt = timer.setting.payload.timer.atUtcMs;
  const tappedSince = power !== undefined && (power.tap.serverAt ?? power.tap.wallAt) >= dueAt;
  if (timer.progress.stage !== 'not_sent' || !wasNotSent(verdicts.timer!) || dueAt > now || tappedSince)
    return;
  const setting: Setting = { type: 'power', payload: { power: 'off' } };
  // A phone whose date is behind can name a time from before the tap.
  const follows = Math.max(dueAt, timer.progress.follows ?? timer.knewOrder);
  return { ...timer, setting, progress: { ...timer.progress, follows } };
}

export type Reach = 'online' | 'not_responding' | 'offline';

export function reachOf({ online, connected }: Machine): Reach {
  if (!online)
    return 'offline';
  return connected ? 'online' : 'not_responding';
}

/** The one that a card shows when there are several. */
export function firstOf<Value>(byType: ByType<Value>): Value | undefined {
  return SETTING_TYPES.map(type => byType[type]).find(value => value !== undefined);
}

export function firstMiss({ missed }: MachineEntry): Mark | undefined {
  return firstOf(missed);
}

/** A standing "Switch off when it's back", or its twin for On. */
export type WhenBack = { power: Power; until: string; canCancel: boolean };

export function whenBackOf({ offWhenBack, onWhenBack }: Machine): WhenBack | undefined {
  if (offWhenBack)
    return { power: 'off', ...offWhenBack };
  return onWhenBack ? { power: 'on', ...onWhenBack } : undefined;
}

/** What the server could be told to go on trying: a switch that it knows was missed, and that has the oil it needs. */
export function whenBackOffer({ missed: { power: mark }, confirmed }: MachineEntry): Power | undefined {
  if (mark?.setting.type !== 'power' || mark.at === undefined || whenBackOf(confirmed))
    return;
  return needsOil(mark.setting) && confirmed.faults.includes('oil_empty') ? undefined : mark.setting.payload.power;
}

export function needsAttention(entry: MachineEntry): boolean {
  const { connected, fault, unknownFault, oilPercent } = entry.confirmed;
  const hasFault = fault !== 'none' || unknownFault !== null;
  return !connected || hasFault || isOilLow(oilPercent) || firstMiss(entry) !== undefined;
}

/** Whether the user may ask for any value of this type. */
export function canActOn(machine: Machine | undefined, type: SettingType): boolean {
  return !machine?.grant || type !== 'schedule' || machine.grant.canEditSchedule;
}
