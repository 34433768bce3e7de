import type { Database } from '../db/database';
import type { Tables } from '../db/tables';
import type { MachineRecord } from '../machine/record';
import type { Records } from './workspace';
import { LRUCache } from 'lru-cache';
import { insertMany, keyList } from '../db/many';
import { nextDue } from '../machine/step';
import { parseRecord, profileOf, stateOf } from './stored-record';

function selectMachines(db: Database) {
  return db.sql.selectFrom('machines')
    .innerJoin('machineStates', 'machineStates.id', 'machines.id')
    .select(['profile', 'state']);
}

export async function findBySerial(db: Database, serial: string): Promise<MachineRecord | undefined> {
  const row = await selectMachines(db).where('serial', '=', serial).executeTakeFirst();
  return row && parseRecord(row);
}

/** Records are never edited, so a field that holds the same object as before has not changed. */
function differs(half: Partial<MachineRecord>, before: MachineRecord | undefined): boolean {
  let field: keyof MachineRecord;
  for (field in half) {
    if (half[field] !== before?.[field])
      return true;
  }
  return false;
}

function profileRow(record: MachineRecord): Tables['machines'] {
  return { id: record.id, serial: record.serial, ownerId: record.ownerId, profile: JSON.stringify(profileOf(record)) };
}

function stateRow(record: MachineRecord): Tables['machineStates'] {
  return { id: record.id, version: record.version, dueAt: nextDue(record), state: JSON.stringify(stateOf(record)) };
}

/** Loads and saves records. A server that has the database to itself keeps the committed ones in memory. */
export class MachineStore {
  private readonly cache = new LRUCache<string, MachineRecord>({ max: 20_000 });

  async read(db: Database, ids: Iterable<string>): Promise<Map<string, MachineRecord>> {
    const found = new Map<string, MachineRecord>();
    const missing: string[] = [];
    for (const id of ids) {
      const cached = this.cache.get(id);
      if (cached)
        found.set(id, cached);
      else
        missing.push(id);
    }
    if (missing.length === 0)
      return found;

    const rows = await selectMachines(db).where('machines.id', 'in', keyList(db, missing)).execute();
    for (const record of rows.map(parseRecord))
      found.set(record.id, record);
    return found;
  }

  /** Never waits for a machine that something else has locked: that one is only read. */
  async lock(tx: Database, ids: Set<string>) {
    if (!tx.shared || ids.size === 0)
      return { loaded: await this.read(tx, ids), lockedElsewhere: new Set<string>() };

    const wanted = selectMachines(tx).where('machines.id', 'in', keyList(tx, [...ids]));
    const ours = (await wanted.orderBy('machines.id').forUpdate().skipLocked().execute()).map(parseRecord);
    const loaded = new Map(ours.map(record => [record.id, record]));
    const others = await this.read(tx, [...ids].filter(id => !loaded.has(id)));
    others.forEach((record, id) => loaded.set(id, record));
    return { loaded, lockedElsewhere: new Set(others.keys()) };
  }

  /** Writes what differs from `loaded`, and returns the records that it wrote. */
  async save(tx: Database, records: Records, loaded: Map<string, MachineRecord>): Promise<MachineRecord[]> {
    const deletedIds: string[] = [];
    const saved: MachineRecord[] = [];
    const profiles: Tables['machines'][] = [];
    for (const [id, record] of records) {
      const before = loaded.get(id);
      if (!record) {
        deletedIds.push(id);
      }
      else if (differs(profileOf(record), before)) {
        profiles.push(profileRow(record));
        saved.push(record);
      }
      else if (differs(stateOf(record), before)) {
        saved.push(record);
      }
    }

    // Until `remember`, readers go to the database, so none gets a record older than the commit.
    deletedIds.forEach(id => this.cache.delete(id));
    saved.forEach(({ id }) => this.cache.delete(id));

    if (deletedIds.length > 0) {
      for (const table of ['machines', 'machineStates'] as const)
        await tx.sql.deleteFrom(table).where('id', 'in', keyList(tx, deletedIds)).execute();
    }
    await insertMany(tx, 'machines', { rows: profiles, orReplace: ['ownerId', 'profile'] });
    await insertMany(tx, 'machineStates', { rows: saved.map(stateRow), orReplace: ['version', 'dueAt', 'state'] });
    return saved;
  }

  /** For records whose transaction has committed. */
  remember(db: Database, records: MachineRecord[]): void {
    if (!db.shared)
      records.forEach(record => this.cache.set(record.id, record));
  }
}
