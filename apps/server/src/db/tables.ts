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

/** One tap, press of a button or Off of the server's. It has a row for each owner of the machines that it addressed. */
export type ActionRow = {
  id: string;
  /** Empty for the commands that were turned away. */
  ownerId: string;
  /** Who asked, or else the owner. It counts towards this account's cap. */
  userId: string;
  source: ActivityEntry['source'];
  cause: ActivityEntry['cause'];
  type: SettingType;
  payload: string;
  /** The place that all its machines were in, if there was one. */
  place: string | null;
  /** How many commands it has. */
  size: number;
  startedAt: number;
  /** When it was last tried. */
  at: number;
};

/** One try of an action on one machine. */
export type CommandRow = {
  userId: string;
  id: string;
  machineId: string;
  actionId: string;
  type: SettingType;
  payload: string;
  /** The payload that the machine had before the action, if it was connected. */
  before: string | null;
  /** Null for a command that was turned away. */
  order: number | null;
  state: Outcome['state'];
  reason: string | null;
  /** Unlike `state`, it follows what is learned later. Null if it was turned away, or tried again. */
  result: Result | null;
  createdAt: number;
};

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
  grants: GrantRow;
  alerts: AlertRow;
};

export const flag = (value: boolean): Flag => (value ? 1 : 0);
