import type { Database } from '../database';
import { insertMany } from '../many';

const MACHINES_PER_PAGE = 500;

type Json = Record<string, unknown>;

/**
 * A step that rewrites every machine's JSON. `Stored` names only the fields that the step touches, as
 * they were in its format: today's record type will move on. Columns that repeat a field stay as they are.
 */
export function rewriteMachines<Stored extends { profile: Json; state: Json }>(
  rewrite: (stored: Stored) => { profile: Json; state: Json },
) {
  return async (tx: Database): Promise<void> => {
    const pages = tx.sql.selectFrom('machines')
      .innerJoin('machineStates', 'machineStates.id', 'machines.id')
      .selectAll('machines')
      .selectAll('machineStates')
      .orderBy('machines.id')
      .limit(MACHINES_PER_PAGE);

    let page = await pages.execute();
    for (let last = page.at(-1); last; last = page.at(-1)) {
      const rows = page.map((row) => {
        const stored = { profile: JSON.parse(row.profile), state: JSON.parse(row.state) } as Stored;
        const { profile, state } = rewrite(stored);
        return { ...row, profile: JSON.stringify(profile), state: JSON.stringify(state) };
      });
      const profiles = rows.map(({ id, serial, ownerId, profile }) => ({ id, serial, ownerId, profile }));
      const states = rows.map(({ id, version, dueAt, state }) => ({ id, version, dueAt, state }));
      await insertMany(tx, 'machines', { rows: profiles, orReplace: ['profile'] });
      await insertMany(tx, 'machineStates', { rows: states, orReplace: ['state'] });
      page = await pages.where('machines.id', '>', last.id).execute();
    }
  };
}
