import type { MigrationStep } from './step';

export type AlertMailTables = Record<never, never>;

/** The tables that a backup holds, with their keys. */
export const ALERT_MAIL_KEPT = {};

export const ALERT_MAIL: MigrationStep[] = [];
