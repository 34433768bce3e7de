import type { MigrationStep } from './step';

export const FORMAT_1: MigrationStep[] = [
  `create table users (
    id text primary key, email text not null unique, "emailConfirmed" integer not null, "passwordHash" text not null,
    "displayName" text not null, "timeZone" text not null, "pushToken" text, notifications integer not null,
    "createdAt" bigint not null)`,
  `create table sessions ("tokenHash" text primary key, "userId" text not null, "expiresAt" bigint not null)`,
  `create index sessions_by_user on sessions ("userId")`,
  `create table "mailedCodes" (
    "userId" text not null, purpose text not null, "codeHash" text not null, "expiresAt" bigint not null,
    attempts integer not null, primary key ("userId", purpose))`,
  `create table claims (
    hash text primary key, serial text not null, "userId" text not null, "expiresAt" bigint not null)`,
  `create table machines (
    id text primary key, serial text not null unique, "ownerId" text, profile text not null)`,
  `create index machines_by_owner on machines ("ownerId", id)`,
  // `dueAt` has no index: it changes with every write, and is searched far less often.
  `create table "machineStates" (
    id text primary key, version bigint not null, "dueAt" bigint not null, state text not null)`,
  `create table commands (
    "userId" text not null, id text not null, "machineId" text not null, type text not null, payload text not null,
    state text not null, reason text, "createdAt" bigint not null, primary key (id, "userId"))`,
  `create index commands_by_age on commands ("createdAt")`,
  `create table grants (
    id text primary key, "machineId" text not null, "ownerId" text not null, "guestEmail" text not null,
    "startsAt" bigint not null, "endsAt" bigint not null, "canEditSchedule" integer not null,
    revoked integer not null)`,
  `create index grants_by_machine on grants ("machineId", "guestEmail")`,
  `create index grants_by_guest on grants ("guestEmail", "endsAt")`,
  `create table alerts (
    id text primary key, "userId" text not null, "machineId" text not null, kind text not null, message text not null,
    at bigint not null, read integer not null)`,
  `create index alerts_by_user on alerts ("userId", id)`,
  `create index alerts_unread on alerts ("userId", read)`,
  `create index alerts_by_machine on alerts ("machineId")`,
];
