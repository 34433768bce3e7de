import type { AccountExtras, MachineList } from '@scent/core';
import type { Caller } from '../accounts/caller';
import type { Database } from '../db/database';
import type { Watch } from '../fleet/change-feed';
import type { Context } from '../fleet/context';
import type { Access } from '../machine/view';
import type { Sharing } from '../sharing/access';
import { keyList } from '../db/many';
import { loadSharing, MAX_MACHINES_LISTED } from '../sharing/access';
import { accountExtras } from '../sharing/account-extras';
import { summariseAlerts } from './alerts';
import { listTag } from './list-tag';

/** By machine id: its version, and the grant by which a guest sees it. */
export type ListEntries = Map<string, { version: number; grant: string | undefined }>;

/** What a list would hold, without reading any machine whole. */
export type ListIndex = {
  etag: string;
  entries: ListEntries;
  sharing: Sharing;
  extras: Pick<MachineList, 'unreadAlerts' | 'newestAlertId'> & AccountExtras;
};

const termsOf = ({ grant }: Access) => (grant ? JSON.stringify(grant) : undefined);

/** Shared machines get the room that the caller's own leave. */
async function readEntries(db: Database, caller: Caller, { machineIds, accessTo }: Sharing) {
  const versions = db.sql.selectFrom('machines')
    .innerJoin('machineStates', 'machineStates.id', 'machines.id')
    .select(['machines.id', 'ownerId', 'version'])
    .orderBy('machines.id');
  const own = await versions.where('ownerId', '=', caller.id).execute();
  const sharedIds = machineIds.slice(0, Math.max(0, MAX_MACHINES_LISTED - own.length));
  const sharedOnes = versions.where('machines.id', 'in', keyList(db, sharedIds));
  const shared = sharedIds.length > 0 ? await sharedOnes.execute() : [];

  const entries: ListEntries = new Map();
  for (const machine of [...own, ...shared]) {
    const access = accessTo(machine);
    if (typeof access !== 'string')
      entries.set(machine.id, { version: machine.version, grant: termsOf(access) });
  }
  return { entries, listIsCut: sharedIds.length < machineIds.length };
}

export async function readListIndex(context: Context, caller: Caller, watch: Watch): Promise<ListIndex> {
  const { db, clock } = context;
  const sharing = await loadSharing(db, caller, clock.now());
  // A shared machine's changes go out under its owner. Following comes before reading, so none is missed.
  sharing.ownerIds.forEach(watch.follow);

  const { entries, listIsCut } = await readEntries(db, caller, sharing);
  const alerts = await summariseAlerts(db, caller.id);
  const extras = { ...alerts, ...await accountExtras(context, caller, sharing), listIsCut };
  // Weak, because `lastSeen` moves without a new version.
  const etag = listTag([[...entries], extras]);
  return { etag, entries, sharing, extras };
}

/** The machines that are new or changed since the earlier entries, and those that have gone. */
export function compareEntries(entries: ListEntries, earlier: ListEntries = new Map()) {
  const changed: string[] = [];
  for (const [id, { version, grant }] of entries) {
    const had = earlier.get(id);
    if (had?.version !== version || had.grant !== grant)
      changed.push(id);
  }
  return { changed, removed: [...earlier.keys()].filter(id => !entries.has(id)) };
}
