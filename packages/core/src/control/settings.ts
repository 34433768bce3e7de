import type { Instruction } from '../contracts/machine-link';
import type { Power, Setting, SettingType } from '../contracts/setting';
import type { Slot } from '../rules/schedule';
import type { Timer } from '../rules/timer';
import { sameSlots } from '../rules/schedule';
import { sameTimer, timerEnd } from '../rules/timer';

/** The fields of a machine that settings change. */
export type SettingValues = { power: Power; intensity: number; slots: Slot[]; timer: Timer | null };

type Firmware = { hasTimers: boolean };

export type PayloadOf<Type extends SettingType> = { [Each in Setting as Each['type']]: Each['payload'] }[Type];

/** A setting whose payload the compiler ties to its type, so that it can index a table of types. */
export type SettingOf<Type extends SettingType> = { [Each in Type]: { type: Each; payload: PayloadOf<Each> } }[Type];

type SettingRules<Payload> = {
  /** The payload that would leave the machine as it is. */
  read: (machine: SettingValues) => Payload;
  /** The fields that it sets. */
  apply: (payload: Payload) => Partial<SettingValues>;
  same: (left: Payload, right: Payload) => boolean;
  canBePutBack: boolean;
  needsOil?: (payload: Payload) => boolean;
  /** It changes when the machine works, so a guest's access must allow schedules. */
  overridesSchedule?: (payload: Payload) => boolean;
  /** For a type that not all firmware has. */
  isSupported?: (machine: Firmware) => boolean;
  /** For a type that runs out: when it does, and what the machine has afterwards. */
  runsOut?: { at: (payload: Payload) => number; leaves: Payload };
};

/** One row per type. A card shows the earliest type's news first. */
export const SETTINGS: { [Type in SettingType]: SettingRules<PayloadOf<Type>> } = {
  power: {
    read: ({ power }) => ({ power }),
    apply: ({ power }) => ({ power }),
    same: (left, right) => left.power === right.power,
    canBePutBack: true,
    needsOil: ({ power }) => power === 'on',
  },
  intensity: {
    read: ({ intensity }) => ({ intensity }),
    apply: ({ intensity }) => ({ intensity }),
    same: (left, right) => left.intensity === right.intensity,
    canBePutBack: true,
  },
  schedule: {
    read: ({ slots }) => ({ slots }),
    apply: ({ slots }) => ({ slots }),
    same: (left, right) => sameSlots(left.slots, right.slots),
    canBePutBack: false,
    overridesSchedule: () => true,
  },
  timer: {
    read: ({ timer }) => ({ timer }),
    apply: ({ timer }) => ({ timer }),
    same: (left, right) => sameTimer(left.timer, right.timer),
    canBePutBack: true,
    needsOil: ({ timer }) => timer?.kind === 'boost',
    overridesSchedule: ({ timer }) => timer?.kind === 'boost',
    isSupported: ({ hasTimers }) => hasTimers,
    runsOut: { at: ({ timer }) => (timer ? timerEnd(timer) : Infinity), leaves: { timer: null } },
  },
};

export const SETTING_TYPES = Object.keys(SETTINGS) as SettingType[];

export function isSettingType(type: string): type is SettingType {
  return type in SETTINGS;
}

export function currentSetting<Type extends SettingType>(machine: SettingValues, type: Type): SettingOf<Type> {
  return { type, payload: SETTINGS[type].read(machine) };
}

export function withSetting<Machine extends SettingValues, Type extends SettingType>(
  machine: Machine,
  { type, payload }: SettingOf<Type>,
): Machine {
  return { ...machine, ...SETTINGS[type].apply(payload) };
}

export function hasSetting<Type extends SettingType>(machine: SettingValues, setting: SettingOf<Type>): boolean {
  const rules = SETTINGS[setting.type];
  return rules.same(rules.read(machine), setting.payload);
}

export function sameSetting<Type extends SettingType>(left: SettingOf<Type>, right: SettingOf<Type>): boolean {
  return left.type === right.type && SETTINGS[left.type].same(left.payload, right.payload);
}

/** What it switches the machine to, if it is a switch at all. */
export function powerOf(asked?: Setting | { type: Exclude<Instruction['type'], SettingType> }): Power | undefined {
  return asked?.type === 'power' ? asked.payload.power : undefined;
}

export function needsOil<Type extends SettingType>({ type, payload }: SettingOf<Type>): boolean {
  return SETTINGS[type].needsOil?.(payload) ?? false;
}

export function supports(machine: Firmware, type: SettingType): boolean {
  return SETTINGS[type].isSupported?.(machine) ?? true;
}

/** When it runs out by itself, which most never do. */
export function endOf<Type extends SettingType>({ type, payload }: SettingOf<Type>): number {
  return SETTINGS[type].runsOut?.at(payload) ?? Infinity;
}

/** The setting itself, or what it has left behind by then. */
export function asOf(setting: Setting, utcMs: number): Setting {
  const { runsOut } = SETTINGS[setting.type];
  return runsOut && endOf(setting) <= utcMs ? asSetting(setting.type, runsOut.leaves) : setting;
}

/** `endsAt` is in Unix ms. What a guest asks for must not outlast their access. */
export function guestMayAsk<Type extends SettingType>(
  { canEditSchedule, endsAt }: { canEditSchedule: boolean; endsAt: number },
  setting: SettingOf<Type>,
): boolean {
  const end = endOf(setting);
  const outlastsAccess = end > endsAt && end < Infinity;
  return !outlastsAccess && (canEditSchedule || !SETTINGS[setting.type].overridesSchedule?.(setting.payload));
}

/** For a payload that was checked against its type before it was stored or sent. */
export function asSetting(type: SettingType, payload: object): Setting {
  return { type, payload } as Setting;
}
