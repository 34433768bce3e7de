import type { MachineList, Outcome } from '@scent/core';
import type { Caller, Context } from '../../context';
import type { GrantRow } from '../../db/tables';
import type { Watch } from '../../news';
import { isSettled } from '@scent/core';
import { LRUCache } from 'lru-cache';
import { hashOf } from '../../secrets';
import { summariseAlerts } from '../alerts/alert-queries';
import { OWNER, stateOfGrant } from '../grants/access';
import { machineView } from './machine-view';

export type ListRequest = {
  caller: Caller;
  recheckCaller?: () => Promise<Caller>;
  /** The tag of the list that the caller has. */
  etag?: string;
  waitMs?: number;
  changesOnly?: boolean;
  signal?: AbortSignal;
};

/** Without `list`, nothing changed. */
export type ListAnswer = { etag: string; list?: MachineList };

/** What a list would hold, without reading any machine whole. */
type Outline = {
  etag: string;
  /** `id:version`, or `id:version:grant` for a shared machine. */
  stamps: string[];
  activeGrants: Map<string, GrantRow>;
  extras: Pick<MachineList, 'unreadAlerts' | 'newestAlertId' | 'awaitingConfirmation'>;
  /** When a grant next starts or ends. */
  changesAt: number;
};

const idOf = (stamp: string): string => stamp.slice(0, stamp.indexOf(':'));

/** Answers `GET /machines`: holds it until something changes, and can send just the change. */
export class MachineLists {
  /** The stamps behind recent tags. A tag that has been forgotten gets the whole list. */
  private readonly sent = new LRUCache<string, string>({ maxSize: 24_000_000, sizeCalculation: stamps => stamps.length + 200 });

  constructor(private readonly context: Context) {}

  async poll({ caller, recheckCaller, etag, waitMs = 0, changesOnly, signal }: ListRequest): Promise<ListAnswer> {
    const { clock, news } = this.context;
    const until = clock.now() + waitMs;
    const watch = news.watch({ signal });
    watch.follow(caller.id);
    try {
      let outline = await this.outline(caller, watch);
      while (outline.etag === etag && clock.now() < until) {
        await watch.next(Math.min(until, outline.changesAt));
        if (watch.ended())
          break;
        outline = await this.outline(await recheckCaller?.() ?? caller, watch);
      }
      if (outline.etag === etag)
        return { etag };
      return { etag: outline.etag, list: await this.list(caller, outline, changesOnly && etag ? this.sent.get(caller.id + etag) : undefined) };
    }
    finally {
      watch.close();
    }
  }

  private async outline(caller: Caller, watch: Watch): Promise<Outline> {
    const { db, clock } = this.context;
    const now = clock.now();
    const liveGrants = db.sql.selectFrom('grants').where('guestEmail', '=', caller.email).where('endsAt', '>', now).where('revoked', '=', 0);
    const grants = await liveGrants.selectAll().execute();
    // A shared machine's news goes out under its owner. Following comes before reading, so none is missed.
    grants.forEach(grant => watch.follow(grant.ownerId));
    const activeGrants = new Map(grants.filter(grant => stateOfGrant(grant, caller.emailConfirmed, now) === 'active').map(grant => [grant.machineId, grant]));

    const versions = db.sql.selectFrom('machines').innerJoin('machineStates', 'machineStates.id', 'machines.id').select(['machines.id', 'version']).orderBy('machines.id');
    const owned = await versions.where('ownerId', '=', caller.id).execute();
    const shared = activeGrants.size > 0 ? await versions.where('machines.id', 'in', liveGrants.select('machineId')).execute() : [];
    const stamps = owned.map(({ id, version }) => `${id}:${version}`);
    for (const { id, version } of shared) {
      const grant = activeGrants.get(id);
      if (grant)
        stamps.push(`${id}:${version}:${grant.id}`);
    }

    const extras = { ...await summariseAlerts(db, caller.id), awaitingConfirmation: !caller.emailConfirmed && grants.length > 0 };
    const joined = stamps.join();
    // Weak, because `lastSeen` moves without a new version.
    const etag = `W/"${hashOf(joined + JSON.stringify(extras)).slice(0, 22)}"`;
    this.sent.set(caller.id + etag, joined);
    const changesAt = grants.reduce((first, { startsAt, endsAt }) => Math.min(first, startsAt > now ? startsAt : endsAt), Infinity);
    return { etag, stamps, activeGrants, extras, changesAt };
  }

  private async list(caller: Caller, { stamps, activeGrants, extras }: Outline, previous: string | undefined): Promise<MachineList> {
    const had = new Set(previous ? previous.split(',') : []);
    const changedIds = stamps.filter(stamp => !had.delete(stamp)).map(idOf);
    const gone = new Set(Array.from(had, idOf));
    changedIds.forEach(id => gone.delete(id));

    const records = (await this.context.fleet.read(changedIds)).filter(record => record.ownerId !== null);
    records.sort((left, right) => left.createdAt - right.createdAt || (left.id < right.id ? -1 : 1));
    const commands: Outcome[] = [];
    for (const record of records) {
      for (const { userId, id, state, reason } of record.taps) {
        if (userId === caller.id && isSettled({ state }))
          commands.push({ id, machineId: record.id, state, reason });
      }
    }
    const machines = records.map((record) => {
      const grant = activeGrants.get(record.id);
      return machineView(record, grant ? { grant } : OWNER);
    });
    return { machines, partial: previous !== undefined, removed: [...gone], commands, ...extras };
  }
}
