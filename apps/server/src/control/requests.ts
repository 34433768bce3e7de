import type { Database } from '../db/database';
import type { CommandRow, RequestRow } from '../db/tables';
import type { Workspace } from '../fleet/workspace';
import type { Item } from './accept-commands';
import { MINUTE } from '@scent/core';
import { PairMap } from '../base/pair-map';
import { commandsById, ID_REMEMBERED_MS } from '../db/command-queries';
import { keyList } from '../db/many';
import { actionsOfRetries, claimIds, findRequests, updateRequests } from '../db/request-queries';
import { newTimeId } from '../db/time-ids';

// What a client's id stands for: whether it has come before, and which action it names.

/** Long enough for the repeats of a tap. */
const ID_REMEMBERED_BRIEFLY_MS = MINUTE;

/** `idsOverLimit` is for an Off from a sender who has used up the day's ids. */
export type Sender = { userId: string; idsOverLimit?: boolean };

type Named = { userId: string; id: string; now: number };

/** The actions that an id may mean: it is an action's own, or that of one of the user's requests. */
export async function actionsNamed(db: Database, { userId, id, now }: Named): Promise<string[]> {
  const [request] = await findRequests(db, { userId, ids: [id] }, now);
  // The history outlasts the day for which the id itself is kept.
  const newest = commandsById(db, { userId, ids: [id] }).select('actionId').orderBy('createdAt', 'desc').limit(1);
  const { actionId = id } = request ?? await newest.executeTakeFirst() ?? {};
  if (!request?.joined)
    return [actionId];
  // A request that never arrived may have been tried again for one machine after another.
  const named = [actionId, request.joined];
  return request.stored > 0 ? named : [...named, ...await actionsOfRetries(db, userId, named)];
}

/** The ids of one slice of a request, with what is stored under them already. */
export class Requests {
  private readonly rows = new Map<string, RequestRow>();
  private readonly commands = new PairMap<string, string, CommandRow>();
  private readonly commandsLeft = new Map<string, number>();

  private constructor(private readonly workspace: Workspace, private readonly userId: string) {}

  static async claim(workspace: Workspace, { userId, idsOverLimit }: Sender, items: Item[]): Promise<Requests> {
    const { tx, now } = workspace;
    const keptUntil = now + (idsOverLimit ? ID_REMEMBERED_BRIEFLY_MS : ID_REMEMBERED_MS);
    const wanted = Array.from(new Map(items.map(({ id, action }) => [id, action])), ([id, action]): RequestRow => (
      { userId, id, content: action.content, actionId: action.id, joined: null, stored: 0, at: now, keptUntil }
    ));
    const requests = new Requests(workspace, userId);
    for (const row of await claimIds(tx, wanted, now))
      requests.rows.set(row.id, row);
    await requests.loadEarlier(items);
    return requests;
  }

  of({ id }: Item): RequestRow {
    return this.rows.get(id)!;
  }

  /** The command that this one repeats, or why it can't go ahead. Undefined if it is new. */
  earlier(item: Item): CommandRow | 'id_reused' | 'expired' | undefined {
    const { content, stored } = this.of(item);
    if (content !== item.action.content)
      return 'id_reused';
    const first = this.commands.get(item.id, item.machineId);
    if (first)
      return first;
    // The cap has taken results of this id, and this machine's may have been among them.
    if ((this.commandsLeft.get(item.id) ?? 0) < stored)
      return 'expired';
    return item.action.hasIdPerMachine && stored > 0 ? 'id_reused' : undefined;
  }

  /** `joined` has, by id, the action that a request has tried again. */
  async settle(stored: CommandRow[], joined: Map<string, string>): Promise<void> {
    const added = new Map<string, number>();
    stored.forEach(({ id }) => added.set(id, (added.get(id) ?? 0) + 1));
    await updateRequests(this.workspace.tx, this.userId, Array.from(this.rows.values(), request => (
      { request, added: added.get(request.id) ?? 0, joined: joined.get(request.id) ?? null }
    )));
  }

  /** The request that this one tries again never arrived. Its id comes to name this one's action all the same. */
  async standIn(item: Item, forId: string): Promise<void> {
    const { tx, now } = this.workspace;
    const request = this.of(item);
    const first = { ...request, id: forId, actionId: newTimeId(now), joined: request.actionId, stored: 0 };
    await claimIds(tx, [first], now);
  }

  private async loadEarlier(items: Item[]): Promise<void> {
    const { tx, now } = this.workspace;
    const ids = [...this.rows.values()].filter(({ stored }) => stored > 0).map(({ id }) => id);
    if (ids.length === 0)
      return;
    const earlier = commandsById(tx, { userId: this.userId, ids, now });
    const counts = earlier.select(({ fn }) => ['id', fn.countAll<number>().as('count')]).groupBy('id');
    for (const { id, count } of await counts.execute())
      this.commandsLeft.set(id, count);
    // One id has a row for each machine of its earlier slices too.
    const machineIds = keyList(tx, items.map(({ machineId }) => machineId));
    const here = ids.length === 1 ? earlier.where('machineId', 'in', machineIds) : earlier;
    for (const row of await here.selectAll().execute())
      this.commands.set(row.id, row.machineId, row);
  }
}
