import type { AlertKind, Outcome, SettingType } from '@scent/core';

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

export type CommandRow = {
  userId: string;
  id: string;
  machineId: string;
  type: SettingType;
  payload: string;
  state: Outcome['state'];
  reason: string | null;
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

export type Tables = {
  format: { version: number };
  users: UserRow;
  sessions: { tokenHash: string; userId: string; expiresAt: number };
  mailedCodes: MailedCodeRow;
  /** Claims that no machine has used yet. */
  claims: { hash: string; serial: string; userId: string; expiresAt: number };
  // The two halves of a MachineRecord, as JSON. The other columns repeat what is searched by.
  machines: { id: string; serial: string; ownerId: string | null; profile: string };
  machineStates: { id: string; version: number; dueAt: number; state: string };
  commands: CommandRow;
  grants: GrantRow;
  alerts: AlertRow;
};

export const flag = (value: boolean): Flag => (value ? 1 : 0);
