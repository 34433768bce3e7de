import type { MigrationStep } from './step';

export type LeavingTables = {
  /** The guest has left this owner's machines, and takes no new access from them. */
  declines: { guestId: string; ownerId: string };
};

/** The tables that a backup holds, with their keys. */
export const LEAVING_KEPT = { declines: ['guestId', 'ownerId'] };

export const LEAVING: MigrationStep[] = [
  `create table declines (
    "guestId" text not null references users (id) on delete cascade,
    "ownerId" text not null references users (id) on delete cascade,
    primary key ("guestId", "ownerId"))`,
  `create index declines_by_owner on declines ("ownerId")`,
];
