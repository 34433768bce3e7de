import type { MigrationStep } from './step';

export type LeavingTables = Record<never, never>;

/** The tables that a backup holds, with their keys. */
export const LEAVING_KEPT = {};

export const LEAVING: MigrationStep[] = [];
