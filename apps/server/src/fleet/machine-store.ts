import type { Database } from '../db/database';
import type { Tables } from '../db/tables';
import type { MachineProfile, MachineRecord, MachineState } from '../features/machines/machine-record';
import { LRUCache } from 'lru-cache';
import { insertMany, queryByKeys } from '../db/bulk';
import { newMachineRecord } from '../features/machines/machine-record';

/** A record, with what the database holds for it: its profile, and its state as JSON. */
export type StoredMachine = { record: MachineRecord; profile: MachineProfile; state: string };

export type MachineWrite = StoredMachine & { dueAt: number; profileChanged: boolean };

function selectMachines(db: Database) {
  return db.sql.selectFrom('machines').innerJoin('machineStates', 'machineStates.id', 'machines.id').select(['profile', 'state']);
}

const readRecords = queryByKeys((db, ids) => selectMachines(db).where('machines.id', 'in', ids));
// Every server locks in the same order, so none waits for another in a circle.
const lockRecords = queryByKeys((db, ids) => selectMachines(db).where('machines.id', 'in', ids).orderBy('machines.id').forUpdate());
const deleteProfiles = queryByKeys((db, ids) => db.sql.deleteFrom('machines').where('id', 'in', ids));
const deleteStates = queryByKeys((db, ids) => db.sql.deleteFrom('machineStates').where('id', 'in', ids));
const saveProfiles = insertMany('machines', ['id', 'serial', 'ownerId', 'profile'], ['ownerId', 'profile']);
const saveStates = insertMany('machineStates', ['id', 'version', 'dueAt', 'state'], ['version', 'dueAt', 'state']);

function parseRecord(row: { profile: string; state: string }): MachineRecord {
  const profile = JSON.parse(row.profile) as MachineProfile;
  // Laid over a new record, so that all records have one shape. V8 reads spread objects many times slower.
  return Object.assign(newMachineRecord(profile.serial, profile.claim, 0), profile, JSON.parse(row.state) as MachineState);
}

function profileOf({ id, serial, ownerId, claim, createdAt, name, place, lat, lng, timeZone, offset, firmware, slots, oil }: MachineRecord): MachineProfile {
  return { id, serial, ownerId, claim, createdAt, name, place, lat, lng, timeZone, offset, firmware, slots, oil };
}

function stateOf({ version, link, online, lastSeen, boot, rev, uptimeMs, power, intensity, fault, alerted, quietUntil, seq, open, owed, taps }: MachineRecord): MachineState {
  return { version, link, online, lastSeen, boot, rev, uptimeMs, power, intensity, fault, alerted, quietUntil, seq, open, owed, taps };
}

/** What must be written to bring the database up to the record, if anything. */
export function writeFor(record: MachineRecord, before: StoredMachine | undefined, dueAt: number): MachineWrite | undefined {
  const profile = profileOf(record);
  const state = JSON.stringify(stateOf(record));
  const old = Object.values(before?.profile ?? {});
  const profileChanged = Object.values(profile).some((value, index) => value !== old[index]);
  return profileChanged || state !== before?.state ? { record, profile, state, dueAt, profileChanged } : undefined;
}

export async function findBySerial(db: Database, serial: string): Promise<MachineRecord | undefined> {
  const row = await selectMachines(db).where('serial', '=', serial).executeTakeFirst();
  return row && parseRecord(row);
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
    for (const row of await select(db, missing.sort())) {
      const record = parseRecord(row);
      found.set(record.id, { record, profile: profileOf(record), state: row.state });
    }
    return found;
  }

  async save(tx: Database, writes: MachineWrite[], deletedIds: string[]): Promise<void> {
    await deleteProfiles(tx, deletedIds);
    await deleteStates(tx, deletedIds);
    await saveProfiles(tx, writes.filter(write => write.profileChanged).map(({ profile }): Tables['machines'] => (
      { id: profile.id, serial: profile.serial, ownerId: profile.ownerId, profile: JSON.stringify(profile) }
    )));
    await saveStates(tx, writes.map(({ record: { id, version }, dueAt, state }) => ({ id, version, dueAt, state })));
    this.forget(deletedIds);
    for (const write of tx.shared ? [] : writes)
      this.cache.set(write.record.id, write);
  }

  /** After a rollback, the records in memory may hold edits that the database doesn't. */
  forget(ids: Iterable<string>): void {
    for (const id of ids)
      this.cache.delete(id);
  }
}
