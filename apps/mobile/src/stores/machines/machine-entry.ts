import type { Machine, Setting, SettingType, Verdict } from '@scent/core';
import type { OwnAttempt } from './own-attempt';
import { asSetting, guestMayAsk, isMissed, OIL_LOW_FRACTION, SETTING_TYPES, verdictOf, withSetting } from '@scent/core';
import { followMachine, isLocal } from './own-attempt';

export type ByType<Value> = Partial<Record<SettingType, Value>>;

/** A change that didn't take effect. With `at` it is the server's; without, only this phone knows of it. */
export type Mark = { setting: Setting; verdict: Verdict; at?: string };

/** What the phone knows of a machine. */
export type MachineFacts = {
  /** What the machine last said. Taps never write to it. */
  confirmed: Machine;
  attempts: ByType<OwnAttempt>;
  /** The `at` of misses that the user has dismissed, which the server may not have heard yet. */
  dismissed: string[];
};

/** The facts, and all that the screen works out from them. */
export type MachineEntry = MachineFacts & {
  verdicts: ByType<Verdict>;
  /** The attempts that still lie over the confirmed state. */
  open: ByType<OwnAttempt>;
  missed: ByType<Mark>;
  /** This phone's latest taps that the server turned away. They leave no mark. */
  refused: ByType<{ setting: Setting; reason: string }>;
  shown: Machine;
};

function serversMark({ confirmed, dismissed }: MachineFacts, type: SettingType, now: number): Mark | undefined {
  const miss = confirmed.missed.find(each => each.type === type);
  const latest = confirmed.latest[type];
  if (!miss || !latest || dismissed.includes(miss.at))
    return;
  const setting = asSetting(type, miss.payload);
  return { setting, verdict: verdictOf(confirmed, { ...latest, setting }, now), at: miss.at };
}

/** The phone marks a tap itself until the server has something as new to say of that setting. */
function ownMark({ confirmed }: MachineFacts, attempt: OwnAttempt, verdict: Verdict): Mark | undefined {
  const latest = confirmed.latest[attempt.setting.type];
  const serverKnows = latest !== undefined && latest.order >= (attempt.order ?? Infinity)
    && (latest.state !== 'open' || isLocal(attempt));
  const unresolved = attempt.state === 'unheard' || attempt.state === 'not_sent';
  if (unresolved && !serverKnows && !attempt.dismissed && isMissed(verdict))
    return { setting: attempt.setting, verdict };
}

/** `now` is on the server's clock. */
export function makeEntry(facts: MachineFacts, now: number): MachineEntry {
  const { confirmed, dismissed } = facts;
  const entry: MachineEntry = {
    confirmed,
    dismissed,
    attempts: {},
    verdicts: {},
    open: {},
    missed: {},
    refused: {},
    shown: confirmed,
  };
  for (const type of SETTING_TYPES) {
    let mark: Mark | undefined;
    if (facts.attempts[type]) {
      const attempt = entry.attempts[type] = followMachine(facts.attempts[type], confirmed);
      const verdict = entry.verdicts[type] = verdictOf(confirmed, attempt, now);
      if (attempt.state === 'open' && verdict.kind === 'waiting') {
        entry.open[type] = attempt;
        entry.shown = withSetting(entry.shown, attempt.setting);
        continue;
      }
      if (attempt.state === 'failed' && attempt.order === undefined && attempt.reason && !attempt.dismissed)
        entry.refused[type] = { setting: attempt.setting, reason: attempt.reason };
      mark = ownMark(facts, attempt, verdict);
    }
    mark ??= serversMark(facts, type, now);
    if (mark)
      entry.missed[type] = mark;
  }
  return entry;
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

/** "Switch off when it's back" is only for an Off that the server knows to have been missed. */
export function canOrderOff({ missed: { power }, confirmed }: MachineEntry): boolean {
  const isOff = power?.setting.type === 'power' && power.setting.payload.power === 'off';
  return isOff && power.at !== undefined && confirmed.offWhenBack === null;
}

export function needsAttention(entry: MachineEntry): boolean {
  const { connected, fault, unknownFault, oilPercent } = entry.confirmed;
  const hasFault = fault !== 'none' || unknownFault !== null;
  return !connected || hasFault || oilPercent <= OIL_LOW_FRACTION * 100 || firstMiss(entry) !== undefined;
}

export function mayAsk({ grant }: Machine, setting: Setting): boolean {
  return !grant || guestMayAsk({ ...grant, endsAt: Date.parse(grant.endsAt) }, setting);
}

/** A guest sees every mark, but retries or dismisses only what they may ask for. */
export function canActOn(machine: Machine | undefined, type: SettingType): boolean {
  return !machine?.grant || type !== 'schedule' || machine.grant.canEditSchedule;
}
