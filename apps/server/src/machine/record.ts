import type {
  AlertKind,
  AskResult,
  DailyUse,
  Latest,
  Outcome,
  Power,
  Reason,
  Setting,
  SettingType,
  Slot,
  Timer,
  ZoneOffset,
} from '@scent/core';
import { DEFAULT_CAPACITY_ML, isSettingType, serialEnding } from '@scent/core';

/** What the server tells a machine on its own account. The payload is made at each sending. */
export type OwnCommandType = 'time' | 'name' | 'reset';

/** A reason that a machine gave for refusing. Newer firmware may have words of its own. */
export type MachinesReason = string & { readonly saidBy: 'machine' };
export type Failure = Reason | MachinesReason;

/** Names an ask: the action that it is part of, and its place among the machine's asks. */
export type AskKey = Readonly<{ actionId: string; order: number }>;

/** "Switch off when it's back", or on. */
export type Order = Readonly<{ userId: string; givenAt: number; until: number }>;

/** The last thing of one type that was asked of the machine, and how that stands. */
export type Ask = AskKey & Readonly<Pick<Latest, 'otherOrder' | 'cause'> & {
  setting: Setting;
  result: AskResult;
  reason?: Failure;
  from?: NonNullable<Latest['own']> & { userId: string };
  /** Earlier actions that were still trying for the same value. They end as this does. */
  followers?: readonly string[];
  /** It took the place of an open command or a miss for the same value. */
  inherited?: true;
  /** It is not known to have taken effect, and nobody has dismissed that. */
  marked?: true;
  alerted?: true;
  /** The clock has gone back since, so a timer may have ended although its time seems yet to come. */
  clockWentBack?: true;
  /** The server keeps trying it. */
  whenBack?: Order;
}>;

/** `userId` is absent for the server's own. */
export type SentCommand = Readonly<{
  setting: Setting;
  ask?: AskKey;
  userId?: string;
  seq: number;
  boot: number;
  applyBy: number;
}>;

export type OpenCommand = Readonly<{
  what: Setting | { type: OwnCommandType };
  /** Clients' ids are only unique per user, so the machine is given an id of the server's, with `seq`. */
  wireId: string;
  /** Names the stored command. Null for the server's own. */
  from: { userId: string; id: string; actionId: string } | null;
  /** The ask that it delivers, if any. */
  ask?: AskKey;
  /** 0 until it is first sent. */
  seq: number;
  sendings: number;
  expiresAt: number;
  failsAs: 'timeout' | 'access_expired';
  sendAt: number;
  /** It may still be answered, but is not sent again. */
  silenced?: boolean;
}>;

/** One phone's latest tap of one type: it orders that phone's taps, and the poll tells how it ended. */
export type LatestTap = Readonly<Omit<Outcome, 'machineId'> & {
  userId: string;
  clientId: string | null;
  clientSeq: number | null;
  type: SettingType;
  at: number;
}>;

export type OilLedger = Readonly<{
  capacityMl: number;
  usedMl: number;
  rate: number;
  lastResetAt: number;
  /** The machine was cut off at the last reset, so its next totals span that reset. */
  resetWhileAway: boolean;
  totals: readonly number[] | null;
  /** From a restore until the next refill: when the level was last known. */
  levelAsOf?: number;
  history: Readonly<DailyUse>;
  trackedSince: number;
}>;

/** A moment on both clocks: the machine's uptime in a boot, and the server's time. */
export type Moment = Readonly<{ boot: number; uptimeMs: number; at: number }>;

export type WorkReading = Moment & Readonly<{ totals: readonly number[] }>;

/** What it takes to judge the next work totals. */
export type WorkMeter = Readonly<{
  /** When the totals that were last believed first came. */
  since: Moment | null;
  /** The latest totals, if they were impossible. */
  doubted: WorkReading | null;
}>;

/** What seldom changes. */
export type MachineProfile = {
  id: string;
  serial: string;
  /** Null from joining until it is registered, and again from removal until it is reset. */
  ownerId: string | null;
  claim: Readonly<{ hash: string; userId: string }>;
  createdAt: number;
  name: string;
  place: string;
  lat: number | null;
  lng: number | null;
  timeZone: string;
  offset: Readonly<ZoneOffset>;
  firmware: string;
  slots: Slot[];
  oil: OilLedger;
  meter: WorkMeter;
};

/** What each command and report changes. It is stored apart, so that they don't rewrite the profile. */
export type MachineState = {
  version: number;
  /** The setting of the server's clock on which the times here are stated. */
  clock: Readonly<{ process: string; origin: number }>;
  /** The version at which each field of the view last changed. */
  changedAt: Readonly<Record<string, number>>;
  /** The connection that its newest report came by, while that is up. */
  link: string | null;
  online: boolean;
  lastSeen: number;

  /** -1 until the first report under the claim. */
  boot: number;
  rev: number;
  /** Which counter last had a report ignored, and on what connection. */
  wentBack: Readonly<{ counter: 'boot' | 'rev'; link: string }> | null;
  uptimeMs: number;
  power: Power;
  intensity: number;
  timer: Timer | null;
  hasTimers: boolean;
  /** The user whose command set it, if that is known. */
  timerSetBy: string;
  /** The times of the last switch-offs that were put in the activity. */
  bookedSwitchOffs: readonly number[];
  /** The switch-off in its last report has fallen due, so that report's power is out of date. */
  switchOffIsDue: boolean;
  fault: string;

  /** Incidents that the owner has been told of. */
  alerted: readonly AlertKind[];
  /** When each kind of incident last stopped holding. */
  clearedAt: Readonly<Partial<Record<AlertKind, number>>>;
  /** No offline alert before this, as the silence may be the server's own downtime. */
  quietUntil: number;

  /** The highest number that the server has given out or the machine has reported. */
  seq: number;
  open: readonly OpenCommand[];
  owed: readonly OwnCommandType[];
  /** Settings that may still be an earlier owner's. It can't be registered until there are none. */
  leftovers: readonly SettingType[];
  /** When it last refused a command of the server's own, by type, until it takes one. */
  refusedAt: Readonly<Partial<Record<OwnCommandType | SettingType, number>>>;
  taps: readonly LatestTap[];

  latest: Readonly<Partial<Record<SettingType, Ask>>>;
  unanswered: readonly SentCommand[];
  /** The `seq` of its newest report. */
  reportedSeq: number;
  /** The server doesn't try the latest power ask again before this. */
  nextTryAt: number;
};

/** Everything about one machine. Both halves are stored as JSON, so a change to their shape needs a migration. */
export type MachineRecord = Readonly<MachineProfile & MachineState>;

export type MachineIdentity = Pick<MachineRecord, 'id' | 'serial' | 'claim'>;

export function newMachineRecord({ id, serial, claim }: MachineIdentity, now: number): MachineRecord {
  return {
    id,
    serial,
    ownerId: null,
    claim,
    version: now,
    clock: { process: '', origin: 0 },
    changedAt: {},
    createdAt: now,
    name: `Diffuser ${serialEnding(serial)}`,
    place: '',
    lat: null,
    lng: null,
    timeZone: 'UTC',
    offset: { offsetMinutes: 0, next: null },
    link: null,
    online: true,
    lastSeen: now,
    boot: -1,
    rev: 0,
    wentBack: null,
    uptimeMs: 0,
    firmware: '',
    power: 'off',
    intensity: 1,
    slots: [],
    timer: null,
    hasTimers: false,
    timerSetBy: '',
    bookedSwitchOffs: [],
    switchOffIsDue: false,
    fault: 'none',
    oil: fullBottle(now),
    meter: { since: null, doubted: null },
    alerted: [],
    clearedAt: {},
    quietUntil: 0,
    seq: 0,
    open: [],
    owed: [],
    leftovers: [],
    refusedAt: {},
    taps: [],
    latest: {},
    unanswered: [],
    reportedSeq: 0,
    nextTryAt: 0,
  };
}

export function fullBottle(now: number): OilLedger {
  return {
    capacityMl: DEFAULT_CAPACITY_ML,
    usedMl: 0,
    rate: 0,
    lastResetAt: now,
    resetWhileAway: false,
    totals: null,
    history: {},
    trackedSince: now,
  };
}

export function isSetting(what: OpenCommand['what']): what is Setting {
  return isSettingType(what.type);
}

export function isRemoved(record: MachineRecord): boolean {
  return record.owed.includes('reset');
}
