import { randomUUID } from 'node:crypto';
import { DAY } from '@scent/core';
import { CompiledQuery } from 'kysely';
import { poolOf } from '../db/action-pools';
import { insertMany } from '../db/many';
import { NOTHING_LEARNED } from '../db/tables';
import { newTimeId } from '../db/time-ids';
import { MachineStore } from '../fleet/machine-store';
import { newMachineRecord } from '../machine/record';

const DONE = { ...NOTHING_LEARNED, state: 'acked', reason: null, result: 'done', before: null, beforeOrder: null };

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** Writes machines, grants and past actions straight into a test server's database. */
export function longHistory(rig) {
  const { db } = rig.context();

  return {
    async machines({ id: ownerId }, count) {
      const machines = times(count, () => {
        const identity = { id: randomUUID(), serial: randomUUID(), claim: { hash: '', userId: ownerId } };
        return { ...newMachineRecord(identity, rig.clock.now()), ownerId };
      });
      await new MachineStore().save(db, new Map(machines.map(machine => [machine.id, machine])), new Map());
      return machines;
    },

    share(machines, { email }, startsAt = 1) {
      const terms = { guestEmail: email, startsAt, endsAt: rig.clock.now() + DAY, canEditSchedule: 0, revoked: 0 };
      const rows = machines.map(({ id, ownerId }) => ({ ...terms, id: randomUUID(), machineId: id, ownerId }));
      return insertMany(db, 'grants', { rows });
    },

    /** Each action is `{machines, at}`, and may have a `userId` and `part`, which gives a machine's other columns. */
    async add(actions) {
      const [rows, commands] = [[], []];
      for (const { machines, at, userId = machines[0].ownerId, part } of actions) {
        const [id, actionId] = [randomUUID(), newTimeId(at)];
        for (const ownerId of new Set(machines.map(machine => machine.ownerId))) {
          const author = { ownerId, userId, source: 'user', cause: null };
          const size = machines.filter(machine => machine.ownerId === ownerId).length;
          rows.push({ ...author, id: actionId, pool: poolOf(author), type: 'power', place: null, size, at });
        }
        const asked = { id, actionId, userId, type: 'power', payload: '{"power":"off"}', createdAt: at, order: at, at };
        machines.forEach(({ id: machineId, ownerId }, index) => (
          commands.push({ ...asked, ...DONE, machineId, ownerId, ...part?.(index) })
        ));
      }
      await insertMany(db, 'actions', { rows });
      await insertMany(db, 'commands', { rows: commands });
    },
  };
}

/** The same database, with a note of each statement: its text, the rows that it gave or changed, and its plan. */
export function watched(db) {
  const statements = [];
  const running = new WeakMap();
  const plugin = {
    transformQuery({ node, queryId }) {
      running.set(queryId, db.sql.getExecutor().compileQuery(node, queryId));
      return node;
    },
    async transformResult({ result, queryId }) {
      const { sql: text, parameters } = running.get(queryId);
      const explain = () => db.sql.executeQuery(CompiledQuery.raw(`explain query plan ${text}`, parameters));
      const plan = async () => (await explain()).rows.map(({ detail }) => detail);
      statements.push({ text, given: result.rows.length, changed: Number(result.numAffectedRows ?? 0), plan });
      return result;
    },
  };
  return { db: { ...db, sql: db.sql.withPlugin(plugin) }, statements };
}
