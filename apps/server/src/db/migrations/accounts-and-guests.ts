import type { MigrationStep } from './step';

export const ACCOUNTS_AND_GUESTS: MigrationStep[] = [
  // Several codes can be valid at once, and each knows the address that it went to.
  `create table "severalCodes" (
    "userId" text not null, purpose text not null, "codeHash" text not null, email text not null,
    "expiresAt" bigint not null, attempts integer not null, primary key ("userId", purpose, "codeHash"))`,
  `insert into "severalCodes"
    select "userId", purpose, "codeHash", email, "expiresAt", attempts
    from "mailedCodes" join users on users.id = "userId"`,
  `drop table "mailedCodes"`,
  `alter table "severalCodes" rename to "mailedCodes"`,
  `create index grants_by_owner on grants ("ownerId", "guestEmail")`,
  // With it, a poll reads neither a guest's ended grants nor their future ones.
  `drop index grants_by_guest`,
  `create index grants_by_guest on grants ("guestEmail", revoked, "startsAt", "endsAt")`,
];
