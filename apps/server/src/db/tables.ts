import type { ActivityEntry, AlertKind, Outcome, Result, SettingType } from '@scent/core';
import type { AlertMailTables } from './migrations/alert-mail';
import type { LeavingTables } from './migrations/leaving';

// The same queries run on SQLite and PostgreSQL: ids are text, times are Unix ms, flags are 0 or 1.
export type Flag = 0 | 1;

export type UserRow = {
  id: string;
  email: string;
  emailConfirmed: Flag;
  passwordHash: string;
  displayName: string;
  timeZone: string;
  pushToken: string | null;
  notifications: Flag;
  createdAt: number;
};

/** One gesture, or a change that no user asked for. It has a row for each owner of the machines that it addressed. */
export type ActionRow = {
  id: string;
  /** Empty for its commands that are in nobody's activity. */
  ownerId: string;
  /** Who asked or set the timer, or else the owner. */
  userId: string;
  /** Whose cap it counts towards. */
  pool: string;
  source: ActivityEntry['source'];
  cause: ActivityEntry['cause'];
  type: SettingType;
  /** The place that all its machines were in, if there was one. */
  place: string | null;
  /** How many commands it has. */
  size: number;
  at: number;
};

/** The id that a client gave a request. */
export type RequestRow = {
  userId: string;
  id: string;
  content: string;
  /** The action under which its commands are stored. */
  actionId: string;
  /** The earlier action that it tried again, if any. */
  joined: string | null;
  /** How many commands have been stored for it. If fewer are there, the cap has taken some. */
  stored: number;
  at: number;
  keptUntil: number;
};

/** One request's command to one machine. */
export type CommandRow = {
  userId: string;
  id: string;
  machineId: string;
  actionId: string;
  ownerId: string;
  type: SettingType;
  payload: string;
  state: Outcome['state'];
  reason: string | null;
  createdAt: number;
  /** Null for a command that was turned away. */
  order: number | null;
  /** The payload that was wanted of the machine just before the action. */
  before: string | null;

  // The rest is the machine's part in the action, which later tries and reports bring up to date.
  // It is null for a command that was turned away, or that was itself a later try.

  /** The order that stood before the action, as JSON. */
  beforeOrder: string | null;
  result: Result | null;
  missReason: string | null;
  madeChange: Flag;
  /** Its place in the machine's history: its `order`, or when it was retried or carried out by an order. */
  at: number | null;
  retriedBy: string | null;
  retriedAt: number | null;
  orderedBy: string | null;
  orderedAt: number | null;
};

/** For a new command. */
export const NOTHING_LEARNED = {
  missReason: null,
  madeChange: 0,
  retriedBy: null,
  retriedAt: null,
  orderedBy: null,
  orderedAt: null,
} satisfies Partial<CommandRow>;

export type GrantRow = {
  id: string;
  machineId: string;
  ownerId: string;
  guestEmail: string;
  startsAt: number;
  endsAt: number;
  canEditSchedule: Flag;
  revoked: Flag;
};

export type AlertRow = {
  id: string;
  userId: string;
  machineId: string;
  kind: AlertKind;
  message: string;
  at: number;
  read: Flag;
};

export type CodePurpose = 'reset' | 'confirm' | 'change';

export type MailedCodeRow = {
  userId: string;
  purpose: CodePurpose;
  codeHash: string;
  /** Where it was mailed to. */
  email: string;
  expiresAt: number;
  attempts: number;
};

export type Tables = LeavingTables & AlertMailTables & {
  format: { version: number };
  users: UserRow;
  sessions: { tokenHash: string; userId: string; expiresAt: number };
  mailedCodes: MailedCodeRow;
  /** Claims that no machine has used yet. */
  claims: { hash: string; serial: string; userId: string; expiresAt: number };
  // The two halves of a MachineRecord, as JSON. The other columns repeat what is searched by.
  machines: { id: string; serial: string; ownerId: string | null; profile: string };
  machineStates: { id: string; version: number; dueAt: number; state: string };
  actions: ActionRow;
  commands: CommandRow;
  requests: RequestRow;
  grants: GrantRow;
  alerts: AlertRow;
};

export const flag = (value: boolean): Flag => (value ? 1 : 0);
