import type { ActivityDetail, ActivityEntry, ActivityPage } from '@scent/core';
import type { Caller } from '../accounts/caller';
import type { ActionRow } from '../db/tables';
import type { Context } from '../fleet/context';
import type { Sharing } from '../sharing/access';
import { addTo, isoTime, RESULTS, SETTINGS } from '@scent/core';
import { sql } from 'kysely';
import { ApiError, invalid } from '../base/api-error';
import { keyList } from '../db/many';
import { loadSharing } from '../sharing/access';
import { readMachine } from '../sharing/guarded-machines';
import { putBackFor } from './put-back';

const NAMES_GIVEN = 3;
/** A page of very large actions is cut short, as each of their commands is counted. */
const MAX_COMMANDS_PER_PAGE = 10_000;

type Viewer = { context: Context; caller: Caller; sharing: Sharing; machineId?: string };
type PageRequest = { machineId?: string; before?: string; limit: number };

async function viewerOf(context: Context, caller: Caller, machineId?: string): Promise<Viewer> {
  return { context, caller, machineId, sharing: await loadSharing(context.db, caller, context.clock.now()) };
}

/** The commands to the viewer's own machines, and to shared ones since their access began. */
function visibleCommands({ context: { db }, caller, sharing, machineId }: Viewer) {
  const shown = db.sql.selectFrom('commands').where('result', 'is not', null);
  const commands = shown.where(({ or, exists, selectFrom }) => or([
    exists(selectFrom('machines')
      .select('machines.id')
      .whereRef('machines.id', '=', 'commands.machineId')
      .where('machines.ownerId', '=', caller.id)),
    exists(selectFrom('grants')
      .select('grants.id')
      .whereRef('grants.machineId', '=', 'commands.machineId')
      .where('grants.guestEmail', '=', caller.email)
      .where(sql<string>`grants.id || ''`, 'in', keyList(db, sharing.grantIds))
      .whereRef('grants.startsAt', '<=', 'commands.createdAt')),
  ]));
  return machineId ? commands.where('commands.machineId', '=', machineId) : commands;
}

/** An action has a row for each owner of its machines. These are the rows that the viewer sees a part of. */
function visibleActions(viewer: Viewer, ownerId: string) {
  const parts = visibleCommands(viewer).select('commands.id').where('actionId', '=', sql.ref<string>('actions.id'));
  return viewer.context.db.sql.selectFrom('actions').selectAll().where('ownerId', '=', ownerId).where(
    ({ exists }) => exists(parts),
  );
}

async function nameOfAsker({ context: { db }, caller }: Viewer, rows: ActionRow[]): Promise<string | null> {
  const { userId, source } = rows[0]!;
  // A guest learns the names of their hosts, and of no other guest.
  const mayKnow = userId === caller.id || rows.some(({ ownerId }) => ownerId === caller.id || ownerId === userId);
  if (source !== 'user' || !mayKnow)
    return null;
  const user = await db.sql.selectFrom('users').select('displayName').where('id', '=', userId).executeTakeFirst();
  return user?.displayName ?? null;
}

async function entryOf(viewer: Viewer, rows: ActionRow[]): Promise<ActivityEntry> {
  const { id, type, source, cause } = rows[0]!;
  const parts = visibleCommands(viewer).where('actionId', '=', id);
  const counts = await parts
    .select(({ fn }) => ['result', 'payload', fn.countAll<number>().as('count'), fn.max('createdAt').as('at')])
    .groupBy(['result', 'payload'])
    .execute();
  const first = await parts.select('machineId').orderBy('machineId').limit(NAMES_GIVEN).execute();
  const machines = await viewer.context.fleet.read(first.map(({ machineId }) => machineId));

  const total = (some: typeof counts) => some.reduce((sum, { count }) => sum + count, 0);
  const shared = <Value>(values: Value[]) => (new Set(values).size === 1 ? values[0] : undefined);
  const totalOf = (kind: string) => total(counts.filter(({ result }) => result === kind));
  const results = Object.fromEntries(RESULTS.map(kind => [kind, totalOf(kind)]));
  return {
    id,
    at: isoTime(Math.max(0, ...counts.map(({ at }) => at))),
    type,
    payload: JSON.parse(shared(counts.map(({ payload }) => payload)) ?? '{}') as ActivityEntry['payload'],
    source,
    cause,
    by: await nameOfAsker(viewer, rows),
    count: total(counts),
    names: machines.map(({ name }) => name).sort(),
    place: shared(rows.map(({ place }) => place)) || null,
    results: results as ActivityEntry['results'],
    canPutBack: source === 'user' && SETTINGS[type].canBePutBack && total(counts) > 1,
  };
}

function parseCursor(cursor: string): { at: number; id: string } {
  const [, at, id] = /^(\d{1,15})-([\w-]+)$/.exec(cursor) ?? [];
  if (!at || !id)
    throw invalid('before', 'Must be the `next` of an earlier page');
  return { at: Number(at), id };
}

const newestFirst = (left: ActionRow, right: ActionRow) => right.at - left.at || (left.id < right.id ? 1 : -1);

export async function listActivity(context: Context, caller: Caller, request: PageRequest): Promise<ActivityPage> {
  const { machineId, before, limit } = request;
  const cursor = before && parseCursor(before);
  const viewer = await viewerOf(context, caller, machineId);
  const machine = machineId && (await readMachine(context, caller, machineId)).record;
  const ownerIds = machine ? [machine.ownerId ?? ''] : new Set([caller.id, ...viewer.sharing.ownerIds]);

  const found: ActionRow[] = [];
  for (const ownerId of ownerIds) {
    const newest = visibleActions(viewer, ownerId).orderBy('at', 'desc').orderBy('id', 'desc').limit(limit + 1);
    const page = cursor
      ? newest.where(({ eb, refTuple, tuple }) => eb(refTuple('at', 'id'), '<', tuple(cursor.at, cursor.id)))
      : newest;
    found.push(...await page.execute());
  }
  const actions = new Map<string, ActionRow[]>();
  for (const row of found.sort(newestFirst))
    addTo(actions, row.id, row);

  const entries: ActivityEntry[] = [];
  let counted = 0;
  let next: string | null = null;
  for (const rows of actions.values()) {
    if (entries.length === limit || counted >= MAX_COMMANDS_PER_PAGE)
      return { entries, next };
    const entry = await entryOf(viewer, rows);
    entries.push(entry);
    counted += entry.count;
    next = `${rows[0]!.at}-${entry.id}`;
  }
  return { entries, next: null };
}

export async function activityDetail(context: Context, caller: Caller, id: string): Promise<ActivityDetail> {
  const viewer = await viewerOf(context, caller);
  const parts = await visibleCommands(viewer).selectAll('commands').where('actionId', '=', id).execute();
  const records = new Map((await context.fleet.read(parts.map(part => part.machineId))).map(each => [each.id, each]));
  const ownerIds = new Set([...records.values()].map(({ ownerId }) => ownerId));
  const stored = context.db.sql.selectFrom('actions').selectAll().where('id', '=', id);
  const all = await stored.orderBy('startedAt').execute();
  const rows = all.filter(({ ownerId }) => ownerIds.has(ownerId));
  if (rows.length === 0)
    throw new ApiError('not_found');

  const machines = parts.flatMap((part): ActivityDetail['machines'] => {
    const machine = records.get(part.machineId);
    const access = viewer.sharing.accessTo(machine);
    if (!machine || typeof access === 'string' || !part.result)
      return [];
    const putBack = putBackFor({ action: all[0]!, part, machine, access }, context.clock.now());
    return [{
      machineId: machine.id,
      payload: JSON.parse(part.payload) as ActivityEntry['payload'],
      result: part.result,
      at: isoTime(part.createdAt),
      madeChange: part.result === 'done' && part.before !== part.payload,
      before: null,
      reason: part.reason ?? undefined,
      putBack: typeof putBack === 'string' ? putBack : putBack.payload,
    }];
  });
  return { entry: await entryOf(viewer, rows), machines };
}
