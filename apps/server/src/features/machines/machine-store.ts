import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';
import type { MachineRecord } from './machine-record';
import { LRUCache } from 'lru-cache';
import { insertMany, queryByKeys } from '../../db/bulk';

/** A record with the JSON that the database holds for it. */
export type StoredMachine = { record: MachineRecord; json: string };

const selectRecords = (db: Database, ids: string[]) => db.sql.selectFrom('machines').select('record').where('id', 'in', ids);
const readRecords = queryByKeys(selectRecords);
// Every server locks in the same order, so none waits for another in a circle.
const lockRecords = queryByKeys((db, ids) => selectRecords(db, ids).orderBy('id').forUpdate());
const deleteRecords = queryByKeys((db, ids) => db.sql.deleteFrom('machines').where('id', 'in', ids));
// `ownerId` is left to `setOwner`: naming it here would rewrite its index on every report.
const saveRecords = insertMany('machines', ['id', 'serial', 'ownerId', 'version', 'dueAt', 'record'], ['version', 'dueAt', 'record']);

export function parseRecord(json: string): MachineRecord {
  return JSON.parse(json) as MachineRecord;
}

export async function setOwner(tx: Database, record: MachineRecord, ownerId: string | null): Promise<void> {
  record.ownerId = ownerId;
  await tx.sql.updateTable('machines').set({ ownerId }).where('id', '=', record.id).execute();
}

export async function findBySerial(db: Database, serial: string): Promise<MachineRecord | undefined> {
  const row = await db.sql.selectFrom('machines').select('record').where('serial', '=', serial).executeTakeFirst();
  return row && parseRecord(row.record);
}

/** Loads and saves records. A server that has the database to itself keeps them parsed in memory. */
export class MachineStore {
  private readonly cache = new LRUCache<string, StoredMachine>({ max: 20_000 });

  async load(db: Database, ids: Iterable<string>, { lock }: { lock: boolean }): Promise<Map<string, StoredMachine>> {
    const found = new Map<string, StoredMachine>();
    const missing: string[] = [];
    for (const id of ids) {
      const cached = this.cache.get(id);
      if (cached)
        found.set(id, cached);
      else
        missing.push(id);
    }
    const select = lock && db.shared ? lockRecords : readRecords;
    for (const { record: json } of await select(db, missing.sort())) {
      const record = parseRecord(json);
      found.set(record.id, { record, json });
    }
    return found;
  }

  async save(tx: Database, changed: (StoredMachine & { dueAt: number })[], deletedIds: string[]): Promise<void> {
    await deleteRecords(tx, deletedIds);
    await saveRecords(tx, changed.map(({ record: { id, serial, ownerId, version }, dueAt, json }): Tables['machines'] => (
      { id, serial, ownerId, version, dueAt, record: json }
    )));
    this.forget(deletedIds);
    for (const stored of tx.shared ? [] : changed)
      this.cache.set(stored.record.id, stored);
  }

  /** After a rollback, the records in memory may hold edits that the database doesn't. */
  forget(ids: Iterable<string>): void {
    for (const id of ids)
      this.cache.delete(id);
  }
}
