import type { FailureReason, Machine, Setting, SettingType } from '@scent/core';
import { sameSlots } from '@scent/core';

/** A tap that is not yet confirmed. */
export type Tap = { id: string; setting: Setting };

/** A tap that was rolled back. */
export type Miss = Tap & { reason: FailureReason };

export type MachineEntry = {
  /** What the machine last said. Taps never write to it. */
  confirmed: Machine;
  open: Partial<Record<SettingType, Tap>>;
  missed: Partial<Record<SettingType, Miss>>;
  /** What the screen shows: the confirmed state with the open taps laid over it. */
  shown: Machine;
};

export function makeEntry({ confirmed, open = {}, missed = {} }: Pick<MachineEntry, 'confirmed'> & Partial<MachineEntry>): MachineEntry {
  const shown = Object.values(open).reduce((machine, tap) => ({ ...machine, ...tap.setting.payload }), confirmed);
  return { confirmed, open, missed, shown };
}

export function without<Value>(record: Partial<Record<SettingType, Value>>, type: SettingType): Partial<Record<SettingType, Value>> {
  const { [type]: _dropped, ...rest } = record;
  return rest;
}

export function hasSetting(machine: Machine, { type, payload }: Setting): boolean {
  if (type === 'schedule')
    return sameSlots(machine.slots, payload.slots);
  return type === 'power' ? machine.power === payload.power : machine.intensity === payload.intensity;
}

export type Reach = 'online' | 'not_responding' | 'offline';

export function reachOf({ online, connected }: Machine): Reach {
  if (!online)
    return 'offline';
  return connected ? 'online' : 'not_responding';
}

/** The miss that a card shows when there are several. */
export function firstMiss({ missed }: MachineEntry): Miss | undefined {
  return missed.power ?? missed.intensity ?? missed.schedule;
}

export function needsAttention(entry: MachineEntry): boolean {
  const { connected, fault, unknownFault } = entry.confirmed;
  return !connected || fault !== 'none' || unknownFault !== null || firstMiss(entry) !== undefined;
}
