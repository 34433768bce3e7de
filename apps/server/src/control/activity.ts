import type { ActivityDetail, ActivityPage } from '@scent/core';
import type { Caller } from '../accounts/caller';
import type { Cursor } from '../db/action-queries';
import type { Part } from '../db/command-queries';
import type { Context } from '../fleet/context';
import type { Seen } from './activity-entries';
import { asOf, asSetting } from '@scent/core';
import { ApiError, invalid } from '../base/api-error';
import { findActions } from '../db/action-queries';
import { parsePayload, partsOf } from '../db/command-queries';
import { loadSharing } from '../sharing/access';
import { entryOf, loadNames, namedIn, onMachineOf } from './activity-entries';
import { actionsSeen, sees } from './activity-search';
import { putBackFor } from './put-back';

/** A page of very large actions is cut short, as each of their commands is counted. */
const MAX_COMMANDS_PER_PAGE = 10_000;

export type PageRequest = { before?: string; limit: number };

export function parseCursor(cursor: string): Cursor {
  const [, at, id] = /^(\d{1,15})-([\w-]+)$/.exec(cursor) ?? [];
  if (!at || !id)
    throw invalid('before', 'Must be the `next` of an earlier page');
  return { at: Number(at), id };
}

export async function listActivity(context: Context, caller: Caller, request: PageRequest): Promise<ActivityPage> {
  const page: Seen[] = [];
  let counted = 0;
  let next: string | null = null;
  const cursor = request.before ? parseCursor(request.before) : undefined;
  for await (const seen of actionsSeen(context, caller, { cursor, count: request.limit + 1 })) {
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
