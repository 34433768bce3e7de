import type { Power, Setting, SettingType } from '../contracts/setting';
import type { Slot } from '../rules/schedule';
import { sameSlots } from '../rules/schedule';

/** The fields of a machine that settings change. */
export type SettingValues = { power: Power; intensity: number; slots: Slot[] };

export type PayloadOf<Type extends SettingType> = { [Each in Setting as Each['type']]: Each['payload'] }[Type];

/** A setting whose payload the compiler ties to its type, so that it can index a table of types. */
export type SettingOf<Type extends SettingType> = { [Each in Type]: { type: Each; payload: PayloadOf<Each> } }[Type];

type SettingRules<Payload> = {
  /** The payload that would leave the machine as it is. */
  read: (machine: SettingValues) => Payload;
  /** The fields that it sets. */
  apply: (payload: Payload) => Partial<SettingValues>;
  same: (left: Payload, right: Payload) => boolean;
  /** The types whose open commands it replaces. */
  supersedes: SettingType[];
  needsOil: (payload: Payload) => boolean;
  /** What a guest's access must allow, beyond being active. */
  guestNeeds: 'canEditSchedule' | null;
  canBePutBack: boolean;
};

/** One row per type. A card shows the earliest type's news first. */
export const SETTINGS: { [Type in SettingType]: SettingRules<PayloadOf<Type>> } = {
  power: {
    read: ({ power }) => ({ power }),
    apply: ({ power }) => ({ power }),
    same: (left, right) => left.power === right.power,
    supersedes: ['power'],
    needsOil: ({ power }) => power === 'on',
    guestNeeds: null,
    canBePutBack: true,
  },
  intensity: {
    read: ({ intensity }) => ({ intensity }),
    apply: ({ intensity }) => ({ intensity }),
    same: (left, right) => left.intensity === right.intensity,
    supersedes: ['intensity'],
    needsOil: () => false,
    guestNeeds: null,
    canBePutBack: true,
  },
  schedule: {
    read: ({ slots }) => ({ slots }),
    apply: ({ slots }) => ({ slots }),
    same: (left, right) => sameSlots(left.slots, right.slots),
    supersedes: ['schedule'],
    needsOil: () => false,
    guestNeeds: 'canEditSchedule',
    canBePutBack: false,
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

export function needsOil<Type extends SettingType>({ type, payload }: SettingOf<Type>): boolean {
  return SETTINGS[type].needsOil(payload);
}
