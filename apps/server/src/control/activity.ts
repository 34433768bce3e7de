import type { ActivityDetail, ActivityPage } from '@scent/core';
import type { Caller } from '../accounts/caller';
import type { Part } from '../db/command-queries';
import type { ActionRow } from '../db/tables';
import type { Context } from '../fleet/context';
import type { Sharing } from '../sharing/access';
import type { Seen, Summary } from './activity-entries';
import { addTo, asOf, asSetting } from '@scent/core';
import { ApiError, invalid } from '../base/api-error';
import { firstHolding } from '../db/action-pools';
import { findActions } from '../db/action-queries';
import { partsOf } from '../db/command-queries';
import { loadSharing } from '../sharing/access';
import { entryOf, loadNames, namedIn, onMachineOf } from './activity-entries';
import { isInWindow, parsePayload } from './joins';
import { putBackFor } from './put-back';

/** A page of very large actions is cut short, as each of their commands is counted. */
const MAX_COMMANDS_PER_PAGE = 10_000;
/** What is read at one go, before others get their turn. */
const ACTIONS_PER_ROUND = 500;
const COMMANDS_PER_ROUND = 2000;

export type PageRequest = { before?: string; limit: number };
export type Cursor = { at: number; id: string };

export function parseCursor(cursor: string): Cursor {
  const [, at, id] = /^(\d{1,15})-([\w-]+)$/.exec(cursor) ?? [];
  if (!at || !id)
    throw invalid('before', 'Must be the `next` of an earlier page');
  return { at: Number(at), id };
}

function sees({ accessTo }: Sharing, action: ActionRow, { machineId, ownerId }: Summary): boolean {
  const access = accessTo({ id: machineId, ownerId });
  return typeof access === 'object' && isInWindow(action, access);
}

/** By owner, the time from which the caller may see something of theirs. */
async function windowsOf({ fleet }: Context, caller: Caller, sharing: Sharing): Promise<Map<string, number>> {
  const since = new Map([[caller.id, 0]]);
  for (const machine of await fleet.read(sharing.machineIds)) {
    const access = sharing.accessTo(machine);
    if (typeof access === 'object' && access.grant && machine.ownerId)
      since.set(machine.ownerId, Math.min(since.get(machine.ownerId) ?? Infinity, access.grant.startsAt));
  }
  return since;
}

const newestFirst = (left: ActionRow, right: ActionRow) => right.at - left.at || (left.id < right.id ? 1 : -1);

type Round = { windows: Map<string, number>; cursor: Cursor | undefined; count: number };

/** The next actions on these owners' machines, each with its rows. */
async function nextActions({ db }: Context, { windows, cursor, count }: Round): Promise<ActionRow[][]> {
  const found: ActionRow[] = [];
  for (const [ownerId, since] of windows) {
    const theirs = db.sql.selectFrom('actions').selectAll().where('ownerId', '=', ownerId).where('at', '>=', since);
    const older = cursor
      ? theirs.where(({ eb, refTuple, tuple }) => eb(refTuple('at', 'id'), '<', tuple(cursor.at, cursor.id)))
      : theirs;
    found.push(...await older.orderBy('at', 'desc').orderBy('id', 'desc').limit(count).execute());
  }
  const actions = new Map<string, ActionRow[]>();
  found.sort(newestFirst).forEach(row => addTo(actions, row.id, row));
  const sized = Array.from(actions.values(), rows => ({ rows, size: rows.reduce((sum, { size }) => sum + size, 0) }));
  return firstHolding(sized.slice(0, count), COMMANDS_PER_ROUND).map(({ rows }) => rows);
}

/** The actions that the caller sees a part of, newest first. A guest may have to pass over many. */
async function* actionsSeen(context: Context, caller: Caller, { before, limit }: PageRequest): AsyncGenerator<Seen> {
  const { db, clock } = context;
  const cursor = before ? parseCursor(before) : undefined;
  const sharing = await loadSharing(db, caller, clock.now());
  const round: Round = { cursor, count: limit + 1, windows: await windowsOf(context, caller, sharing) };

  for (;;) {
    const actions = await nextActions(context, round);
    if (actions.length === 0)
      return;
    const summaries = partsOf(db, actions.map(rows => rows[0]!.id))
      .select(['actionId', 'machineId', 'ownerId', 'result', 'payload'])
      .$castTo<Summary & Pick<Part, 'actionId'>>();
    const partsBy = new Map<string, Summary[]>();
    (await summaries.execute()).forEach(part => addTo(partsBy, part.actionId, part));
    for (const rows of actions) {
      const parts = partsBy.get(rows[0]!.id)?.filter(part => sees(sharing, rows[0]!, part)) ?? [];
      if (parts.length > 0)
        yield { rows, parts };
    }
    round.cursor = actions.at(-1)![0];
    round.count = Math.min(round.count * 2, ACTIONS_PER_ROUND);
    await new Promise<void>(resolve => clock.soon(resolve));
  }
}

export async function listActivity(context: Context, caller: Caller, request: PageRequest): Promise<ActivityPage> {
  const page: Seen[] = [];
  let counted = 0;
  let next: string | null = null;
  for await (const seen of actionsSeen(context, caller, request)) {
    if (page.length === request.limit || counted >= MAX_COMMANDS_PER_PAGE) {
      const { at, id } = page.at(-1)!.rows[0]!;
      next = `${at}-${id}`;
      break;
    }
    page.push(seen);
    counted += seen.parts.length;
  }
  const nameOf = await loadNames(context, caller, page.map(({ rows }) => rows[0]!.userId));
  return { entries: await Promise.all(page.map(seen => entryOf(context, seen, nameOf))), next };
}

export async function activityDetail(context: Context, caller: Caller, id: string): Promise<ActivityDetail> {
  const { db, fleet, clock } = context;
  const now = clock.now();
  const sharing = await loadSharing(db, caller, now);
  const rows = await findActions(db, [id]);
  const action = rows[0];
  const all = action ? await partsOf(db, [id]).selectAll().$castTo<Part>().execute() : [];
  const parts = all.filter(part => sees(sharing, action!, part));
  if (!action || parts.length === 0)
    throw new ApiError('not_found');

  const records = new Map((await fleet.read(parts.map(part => part.machineId))).map(each => [each.id, each]));
  const nameOf = await loadNames(context, caller, [action.userId, ...parts.flatMap(namedIn)]);
  const machines = parts.flatMap((part): ActivityDetail['machines'] => {
    const machine = records.get(part.machineId);
    const access = sharing.accessTo(machine);
    if (!machine || typeof access === 'string')
      return [];
    const before = parsePayload(part.before);
    const putBack = putBackFor({ action, part, machine, access }, { now });
    return [{
      ...onMachineOf(part, nameOf),
      machineId: machine.id,
      payload: parsePayload(part.payload)!,
      before: before && asOf(asSetting(part.type, before), now).payload,
      putBack: typeof putBack === 'string' ? putBack : putBack.payload,
    }];
  });
  return { entry: await entryOf(context, { rows, parts }, nameOf), machines };
}
