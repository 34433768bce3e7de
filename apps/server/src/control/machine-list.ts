import type { AccountExtras, MachineList, Outcome } from '@scent/core';
import type { Caller } from '../accounts/caller';
import type { Watch } from '../fleet/change-feed';
import type { Context } from '../fleet/context';
import type { ListEntries, ListIndex } from './list-index';
import { isSettled } from '@scent/core';
import { LRUCache } from 'lru-cache';
import { viewsOf } from '../sharing/guarded-machines';
import { compareEntries, readListIndex } from './list-index';

const MAX_ENTRIES_REMEMBERED = 200_000;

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
export type ListAnswer = { etag: string; list?: MachineList & AccountExtras };

/** Answers `GET /machines`: holds it until something changes, and can send just the change. */
export class MachineLists {
  /** The entries behind recent tags. A tag that has been forgotten gets the whole list. */
  private readonly sent = new LRUCache<string, ListEntries>({
    maxSize: MAX_ENTRIES_REMEMBERED,
    sizeCalculation: entries => entries.size + 4,
  });

  constructor(private readonly context: Context) {}

  async poll({ caller, recheckCaller, etag, waitMs = 0, changesOnly, signal }: ListRequest): Promise<ListAnswer> {
    const { clock, feed } = this.context;
    const until = clock.now() + waitMs;
    const watch = feed.watch({ signal });
    watch.follow(caller.id);
    try {
      let index = await this.index(caller, watch);
      while (index.etag === etag && clock.now() < until) {
        await watch.next(Math.min(until, index.sharing.changesAt));
        if (watch.ended())
          break;
        index = await this.index(await recheckCaller?.() ?? caller, watch);
      }
      if (index.etag === etag)
        return { etag };
      const earlier = changesOnly && etag ? this.sent.get(caller.id + etag) : undefined;
      return { etag: index.etag, list: await this.list(caller, index, earlier) };
    }
    finally {
      watch.close();
    }
  }

  private async index(caller: Caller, watch: Watch): Promise<ListIndex> {
    const index = await readListIndex(this.context, caller, watch);
    this.sent.set(caller.id + index.etag, index.entries);
    return index;
  }

  private async list(caller: Caller, index: ListIndex, earlier: ListEntries | undefined): Promise<MachineList & AccountExtras> {
    const { changed, removed } = compareEntries(index.entries, earlier);
    const { accessTo } = index.sharing;
    const records = (await this.context.fleet.read(changed)).filter(record => typeof accessTo(record) !== 'string');
    records.sort((left, right) => left.createdAt - right.createdAt || (left.id < right.id ? -1 : 1));
    const commands: Outcome[] = [];
    for (const record of records) {
      for (const { userId, id, state, reason } of record.taps) {
        if (userId === caller.id && isSettled({ state }))
          commands.push({ id, machineId: record.id, state, reason });
      }
    }
    return { machines: viewsOf(records, accessTo), partial: earlier !== undefined, removed, commands, ...index.extras };
  }
}
