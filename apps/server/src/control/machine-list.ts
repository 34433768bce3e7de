import type { MachineList, MachinePatch, Outcome } from '@scent/core';
import type { Caller } from '../accounts/caller';
import type { Watch } from '../fleet/change-feed';
import type { Context } from '../fleet/context';
import type { MachineRecord } from '../machine/record';
import type { ListEntries, ListIndex } from './list-index';
import { isSettled } from '@scent/core';
import { LRUCache } from 'lru-cache';
import { patchSince } from '../machine/patch';
import { machineView } from '../machine/view';
import { loadAccess } from '../sharing/access';
import { compareEntries, readListIndex } from './list-index';

const MAX_ENTRIES_REMEMBERED = 200_000;

export type ListRequest = {
  caller: Caller;
  recheckCaller?: () => Promise<Caller>;
  /** The tag of the list that the caller has. */
  etag?: string;
  waitMs?: number;
  /** Asks for just the machines that changed, or just their fields that did. */
  only?: 'changes' | 'fields';
  signal?: AbortSignal;
  /** Told how many machines the answer will hold. It may refuse. */
  charge?: (machines: number) => Promise<void>;
};

/** Without `list`, nothing changed. */
export type ListAnswer = { etag: string; list?: MachineList };

type PatchRequest = { machineIds: string[]; etag?: string };
type Comparison = Pick<ListRequest, 'only'> & ReturnType<typeof compareEntries> & { earlier: ListEntries | undefined };

/** Answers `GET /machines`: holds it until something changes, and can send just the change. */
export class MachineLists {
  /** The entries behind recent tags. A tag that has been forgotten gets the whole list. */
  private readonly sent = new LRUCache<string, ListEntries>({
    maxSize: MAX_ENTRIES_REMEMBERED,
    sizeCalculation: entries => entries.size + 4,
  });

  constructor(private readonly context: Context) {}

  async poll({ caller, recheckCaller, etag, waitMs = 0, only, signal, charge }: ListRequest): Promise<ListAnswer> {
    const { clock, feed, pacer } = this.context;
    const until = clock.now() + waitMs;
    const watch = feed.watch({ signal });
    watch.follow(caller.id);
    try {
      let index = await this.index(caller, watch);
      while (index.etag === etag && clock.now() < until) {
        await watch.next(Math.min(until, index.sharing.changesAt));
        // At the end of a hold nothing is read again, since the next poll starts with that.
        if (watch.ended() || clock.now() >= until)
          break;
        index = await this.index(await recheckCaller?.() ?? caller, watch);
      }
      if (index.etag === etag)
        return { etag };
      const earlier = only && etag ? this.sent.get(caller.id + etag) : undefined;
      const comparison = { ...compareEntries(index.entries, earlier), earlier, only };
      const size = comparison.changed.length;
      await charge?.(size);
      const list = await pacer.runIfLarge(caller.id, size, () => this.list(caller, index, comparison));
      return { etag: index.etag, list };
    }
    finally {
      watch.close();
    }
  }

  /** What has changed in these machines since the list with this tag. Those without access are left out. */
  patchesSince(caller: Caller, asked: PatchRequest): Promise<Map<string, MachinePatch>> {
    return this.context.pacer.runIfLarge(caller.id, asked.machineIds.length, () => this.patches(caller, asked));
  }

  private async patches(caller: Caller, { machineIds, etag }: PatchRequest) {
    const { db, fleet, clock } = this.context;
    const earlier = etag ? this.sent.get(caller.id + etag) : undefined;
    const records = await fleet.read(machineIds);
    const accessTo = await loadAccess(db, caller, { records, now: clock.now() });
    const patches = new Map<string, MachinePatch>();
    for (const record of records) {
      const [access, had] = [accessTo(record), earlier?.get(record.id)];
      if (typeof access !== 'string')
        patches.set(record.id, had ? patchSince(record, access, had.version) : machineView(record, access));
    }
    return patches;
  }

  private async index(caller: Caller, watch: Watch): Promise<ListIndex> {
    const index = await this.context.pacer.run(caller.id, () => readListIndex(this.context, caller, watch));
    this.sent.set(caller.id + index.etag, index.entries);
    return index;
  }

  private async list(caller: Caller, index: ListIndex, comparison: Comparison): Promise<MachineList> {
    const { changed, removed, earlier, only } = comparison;
    const records = await this.context.fleet.read(changed);
    records.sort((left, right) => left.createdAt - right.createdAt || (left.id < right.id ? -1 : 1));

    const list: MachineList = { machines: [], partial: earlier !== undefined, removed, commands: [], ...index.extras };
    const patches: NonNullable<MachineList['patches']> = [];
    for (const record of records) {
      const access = index.sharing.accessTo(record);
      if (typeof access === 'string')
        continue;
      const had = earlier?.get(record.id);
      if (only === 'fields' && had && had.grant === index.entries.get(record.id)?.grant)
        patches.push({ id: record.id, ...patchSince(record, access, had.version) });
      else
        list.machines.push(machineView(record, access));
      if (only !== 'fields')
        list.commands.push(...endedTaps(record, caller));
    }
    return only === 'fields' ? { ...list, patches } : list;
  }
}

function endedTaps({ id: machineId, taps }: MachineRecord, caller: Caller): Outcome[] {
  return taps
    .filter(tap => tap.userId === caller.id && isSettled(tap))
    .map(({ id, state, reason }) => ({ id, machineId, state, reason }));
}
