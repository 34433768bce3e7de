import type { Database } from '../database';

/** One statement that both databases understand, or a function for what SQL can't say on both. */
export type MigrationStep = string | ((tx: Database) => Promise<unknown>);
