import type { Caller } from '../accounts/caller';
import type { Cursor } from '../db/action-queries';
import type { Part } from '../db/command-queries';
import type { Database } from '../db/database';
import type { ActionRow } from '../db/tables';
import type { Context } from '../fleet/context';
import type { Sharing } from '../sharing/access';
import type { Seen, Summary } from './activity-entries';
import { addTo } from '@scent/core';
import { firstHolding } from '../db/action-pools';
import { actionsIn } from '../db/action-queries';
import { partsOf } from '../db/command-queries';
import { actionsGranted, hasFewAhead } from '../db/guest-queries';
import { keyList } from '../db/many';
import { isInWindow, loadSharing } from '../sharing/access';

/** What is read at one go, before others get their turn. */
const ACTIONS_PER_ROUND = 500;
const COMMANDS_PER_ROUND = 2000;
/** About this many entries of an index are looked up in the time that it takes to read a command. */
const LOOKUPS_PER_COMMAND = 4;

const NEWEST: Cursor = { at: Number.MAX_SAFE_INTEGER, id: '' };

/** `hosts` says for each from which time the reader may see something of theirs. */
type Reader = { id: string; sharing: Sharing; hosts: Map<string, number>; grantIds: string[]; machineIds: string[] };
type Place = { cursor: Cursor; count: number };
/** The next actions, none of them from before `since`. */
type Found = { rows: ActionRow[]; since: number };
/** `size` is how many commands must be read of it, and `isCut` that those are only the shared machines'. */
type Candidate = { rows: ActionRow[]; size: number; isCut: boolean };

export function sees({ accessTo }: Sharing, action: ActionRow, { machineId, ownerId }: Summary): boolean {
  const access = accessTo({ id: machineId, ownerId });
  return typeof access === 'object' && isInWindow(action, access);
}

async function loadReader({ db, clock }: Context, caller: Caller): Promise<Reader> {
  const sharing = await loadSharing(db, caller, clock.now());
  const reader: Reader = { id: caller.id, sharing, hosts: new Map(), grantIds: [], machineIds: [] };
  const owners = db.sql.selectFrom('machines').select(['id', 'ownerId']);
  for (const machine of await owners.where('id', 'in', keyList(db, sharing.machineIds)).execute()) {
    const access = sharing.accessTo(machine);
    if (typeof access === 'object' && access.grant && machine.ownerId) {
      reader.hosts.set(machine.ownerId, Math.min(reader.hosts.get(machine.ownerId) ?? Infinity, access.grant.startsAt));
      reader.grantIds.push(access.grant.id);
      reader.machineIds.push(machine.id);
    }
  }
  return reader;
}

function ownersNext(db: Database, [ownerId, since]: [string, number], { cursor, count }: Place): Promise<ActionRow[]> {
  const theirs = actionsIn(db, { cursor, since }).where('ownerId', '=', ownerId);
  return theirs.orderBy('at', 'desc').orderBy('id', 'desc').limit(count).execute();
}

/** It finds a guest's actions only among all of their hosts'. */
async function findByOwner(db: Database, reader: Reader, place: Place): Promise<Found> {
  const rows = await ownersNext(db, [reader.id, 0], place);
  for (const host of reader.hosts)
    rows.push(...await ownersNext(db, host, place));
  return { rows, since: 0 };
}

/** It passes over nothing of the hosts', but looks up each shared machine and all its parts ahead of the cursor. */
async function findByMachine(db: Database, reader: Reader, place: Place & { lookups: number }) {
  const { id, hosts, grantIds } = reader;
  const spare = place.lookups - grantIds.length;
  if (spare <= 0 || !await hasFewAhead(db, { ...place, grantIds }, spare))
    return;
  const { rows, since } = await actionsGranted(db, { ...place, grantIds });
  const ofHosts = rows.filter(({ ownerId, at }) => at >= (hosts.get(ownerId) ?? Infinity));
  return { since, rows: [...await ownersNext(db, [id, since], place), ...ofHosts] };
}

const newestFirst = (left: ActionRow, right: ActionRow) => right.at - left.at || (left.id < right.id ? 1 : -1);

function candidatesIn({ rows: found }: Found, { id, machineIds }: Reader): Candidate[] {
  const actions = new Map<string, ActionRow[]>();
  found.sort(newestFirst).forEach(row => addTo(actions, row.id, row));
  return Array.from(actions.values(), (rows) => {
    const whole = rows.reduce((sum, { size }) => sum + size, 0);
    const isCut = whole > machineIds.length && rows.every(({ ownerId }) => ownerId !== id);
    return { rows, isCut, size: isCut ? machineIds.length : whole };
  });
}

async function seenOf(db: Database, { sharing, machineIds }: Reader, candidates: Candidate[]): Promise<Seen[]> {
  const partsBy = new Map<string, Summary[]>();
  for (const isCut of new Set(candidates.map(each => each.isCut))) {
    const all = partsOf(db, candidates.filter(each => each.isCut === isCut).map(({ rows }) => rows[0]!.id));
    const parts = await (isCut ? all.where('machineId', 'in', keyList(db, machineIds)) : all)
      .select(['actionId', 'machineId', 'ownerId', 'result', 'payload'])
      .$castTo<Summary & Pick<Part, 'actionId'>>()
      .execute();
    parts.forEach(part => addTo(partsBy, part.actionId, part));
  }
  return candidates
    .map(({ rows }) => ({ rows, parts: partsBy.get(rows[0]!.id)?.filter(part => sees(sharing, rows[0]!, part)) ?? [] }))
    .filter(({ parts }) => parts.length > 0);
}

const sumOf = (counts: number[]) => counts.reduce((sum, count) => sum + count, 0);

/**
 * The actions that the caller sees a part of, newest first. The search goes by owner until it has read as much
 * in vain as going by machine costs, so it never costs much more than the cheaper of the two.
 */
export async function* actionsSeen(context: Context, caller: Caller, first: Partial<Place> & Pick<Place, 'count'>) {
  const { db, clock } = context;
  const reader = await loadReader(context, caller);
  const place = { cursor: first.cursor ?? NEWEST, count: first.count };
  let readInVain = Math.max(reader.hosts.size - 1, 0) * first.count;
  let mayGoByMachine = reader.hosts.size > 0;

  for (;;) {
    const lookups = mayGoByMachine ? readInVain * LOOKUPS_PER_COMMAND : 0;
    const byMachine = await findByMachine(db, reader, { cursor: place.cursor, count: first.count, lookups });
    const found = byMachine ?? await findByOwner(db, reader, place);
    const count = byMachine ? first.count : place.count;
    const candidates = firstHolding(candidatesIn(found, reader).slice(0, count), COMMANDS_PER_ROUND);
    if (candidates.length === 0 && found.since === 0)
      return;
    const seen = await seenOf(db, reader, candidates);
    yield* seen;

    readInVain += sumOf(candidates.map(({ size }) => size)) - sumOf(seen.map(({ parts }) => parts.length));
    // Having found nothing, it stands among the parts of one large action, which is then the owner's next.
    mayGoByMachine = reader.hosts.size > 0 && !(byMachine && candidates.length === 0);
    place.cursor = candidates.at(-1)?.rows[0] ?? { at: found.since, id: '' };
    place.count = Math.min(place.count * 2, ACTIONS_PER_ROUND);
    await new Promise<void>(resolve => clock.soon(resolve));
  }
}
