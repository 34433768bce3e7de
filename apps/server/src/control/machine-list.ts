import type { MachineList, Outcome } from '@scent/core';
import type { Caller } from '../accounts/caller';
import type { Watch } from '../fleet/change-feed';
import type { Context } from '../fleet/context';
import type { Outline } from './list-index';
import { isSettled } from '@scent/core';
import { LRUCache } from 'lru-cache';
import { machineView } from '../features/machines/machine-view';
import { OWNER } from '../sharing/access';
import { compareStamps, readOutline } from './list-index';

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

/** Answers `GET /machines`: holds it until something changes, and can send just the change. */
export class MachineLists {
  /** The stamps behind recent tags. A tag that has been forgotten gets the whole list. */
  private readonly sent = new LRUCache<string, string>({ maxSize: 24_000_000, sizeCalculation: stamps => stamps.length + 200 });

  constructor(private readonly context: Context) {}

  async poll({ caller, recheckCaller, etag, waitMs = 0, changesOnly, signal }: ListRequest): Promise<ListAnswer> {
    const { clock, feed } = this.context;
    const until = clock.now() + waitMs;
    const watch = feed.watch({ signal });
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
    const outline = await readOutline(this.context, caller, watch);
    this.sent.set(caller.id + outline.etag, outline.stamps);
    return outline;
  }

  private async list(caller: Caller, { stamps, activeGrants, extras }: Outline, previous: string | undefined): Promise<MachineList> {
    const { changed, removed } = compareStamps(stamps, previous);
    const records = (await this.context.fleet.read(changed)).filter(record => record.ownerId !== null);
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
    return { machines, partial: previous !== undefined, removed, commands, ...extras };
  }
}
