import type { ActivityPage } from '@scent/core';
import type { Caller } from '../accounts/caller';
import type { Part } from '../db/command-queries';
import type { Context } from '../fleet/context';
import type { PageRequest } from './activity';
import { findActions } from '../db/action-queries';
import { isInWindow } from '../sharing/access';
import { readMachine } from '../sharing/guarded-machines';
import { parseCursor } from './activity';
import { entryOf, loadNames, namedIn, onMachineOf } from './activity-entries';

/** A program may send the same Off every minute for a month, and a page must not cost all of those. */
const SEARCHED_FOR_CHANGES = 1000;

type HistoryRequest = PageRequest & { machineId: string; changesOnly?: boolean };

/** One machine's activity, in the order in which things happened to it. */
export async function machineHistory(context: Context, caller: Caller, request: HistoryRequest): Promise<ActivityPage> {
  const { machineId, before, limit, changesOnly } = request;
  const { db } = context;
  const cursor = before && parseCursor(before);
  const { access } = await readMachine(context, caller, machineId);

  const all = db.sql.selectFrom('commands')
    .selectAll()
    .where('machineId', '=', machineId)
    .where('at', '>=', access.grant?.startsAt ?? 0)
    .orderBy('at', 'desc')
    .orderBy('actionId', 'desc');
  const older = cursor
    ? all.where('at', '<=', cursor.at).where(({ eb }) => eb('at', '<', cursor.at).or('actionId', '<', cursor.id))
    : all;
  const found = await older.limit(changesOnly ? SEARCHED_FOR_CHANGES : limit + 1).$castTo<Part>().execute();
  const wanted = changesOnly ? found.filter(({ madeChange }) => madeChange === 1) : found;
  const page = wanted.slice(0, limit);
  const searchedUpTo = found.length === SEARCHED_FOR_CHANGES ? found.at(-1) : undefined;
  const last = wanted.length > limit ? page.at(-1) : searchedUpTo;

  const actions = await findActions(db, page.map(({ actionId }) => actionId));
  const nameOf = await loadNames(context, caller, [...actions.map(({ userId }) => userId), ...page.flatMap(namedIn)]);
  const entries: ActivityPage['entries'] = [];
  for (const part of page) {
    const rows = actions.filter(({ id }) => id === part.actionId);
    const onMachine = onMachineOf(part, nameOf);
    if (rows[0] && isInWindow(rows[0], access))
      entries.push({ ...await entryOf(context, { rows, parts: [part] }, nameOf), onMachine });
  }
  return { entries, next: last ? `${last.at}-${last.actionId}` : null };
}
