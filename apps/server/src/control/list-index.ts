import type { MachineList } from '@scent/core';
import type { Caller } from '../accounts/caller';
import type { Database } from '../db/database';
import type { GrantRow } from '../db/tables';
import type { Watch } from '../fleet/change-feed';
import type { Context } from '../fleet/context';
import { sql } from 'kysely';
import { hashOf } from '../base/secrets';
import { preparedQuery, queryByKeys } from '../db/bulk';
import { stateOfGrant } from '../sharing/access';
import { summariseAlerts } from './alerts';

/** What a list would hold, without reading any machine whole. */
export type Outline = {
  etag: string;
  /** With commas between them: `id:version` for each machine, or `id:version:grant` for a shared one. */
  stamps: string;
  activeGrants: Map<string, GrantRow>;
  extras: Pick<MachineList, 'unreadAlerts' | 'newestAlertId' | 'awaitingConfirmation'>;
  /** When a grant next starts or ends. */
  changesAt: number;
};

const selectLiveGrants = preparedQuery(db => db.sql.selectFrom('grants')
  .selectAll()
  .where('guestEmail', '=', '')
  .where('endsAt', '>', 0)
  .where('revoked', '=', sql.lit(0))
  .orderBy('machineId'));

const selectVersions = queryByKeys((db, ids) => db.sql.selectFrom('machineStates').select(['id', 'version']).where('id', 'in', ids).orderBy('id'));

// Every poll does this, and the database joins the text several times faster than it hands over a row for each machine.
const selectOwnStamps = preparedQuery((db) => {
  const owned = db.sql.selectFrom('machines')
    .innerJoin('machineStates', 'machineStates.id', 'machines.id')
    .select(['machines.id', 'version'])
    .where('ownerId', '=', '')
    .orderBy('machines.id');
  return db.sql.selectFrom(owned.as('owned')).select(sql<string | null>`string_agg(id || ':' || version, ',')`.as('stamps'));
});

async function readStamps(db: Database, caller: Caller, activeGrants: Map<string, GrantRow>): Promise<string> {
  const [own] = await selectOwnStamps(db, [caller.id]);
  const shared = (await selectVersions(db, [...activeGrants.keys()])).map(({ id, version }) => `${id}:${version}:${activeGrants.get(id)?.id}`);
  return (own?.stamps ? [own.stamps, ...shared] : shared).join();
}

export async function readOutline({ db, clock }: Context, caller: Caller, watch: Watch): Promise<Outline> {
  const now = clock.now();
  const grants = await selectLiveGrants(db, [caller.email, now]);
  // A shared machine's news goes out under its owner. Following comes before reading, so none is missed.
  grants.forEach(grant => watch.follow(grant.ownerId));
  const activeGrants = new Map(grants.filter(grant => stateOfGrant(grant, caller.emailConfirmed, now) === 'active').map(grant => [grant.machineId, grant]));

  const stamps = await readStamps(db, caller, activeGrants);
  const extras = { ...await summariseAlerts(db, caller.id), awaitingConfirmation: !caller.emailConfirmed && grants.length > 0 };
  // Weak, because `lastSeen` moves without a new version.
  const etag = `W/"${hashOf(stamps + JSON.stringify(extras)).slice(0, 22)}"`;
  const changesAt = grants.reduce((first, { startsAt, endsAt }) => Math.min(first, startsAt > now ? startsAt : endsAt), Infinity);
  return { etag, stamps, activeGrants, extras, changesAt };
}

const idOf = (stamp: string): string => stamp.slice(0, stamp.indexOf(':'));

/** The machines that are new or changed since the earlier stamps, and those that have gone. */
export function compareStamps(stamps: string, earlier = ''): { changed: string[]; removed: string[] } {
  const had = new Set(earlier ? earlier.split(',') : []);
  const changed = (stamps ? stamps.split(',') : []).filter(stamp => !had.delete(stamp)).map(idOf);
  const gone = new Set(Array.from(had, idOf));
  changed.forEach(id => gone.delete(id));
  return { changed, removed: [...gone] };
}
