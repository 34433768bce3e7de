import type { ActivityEntry, OnMachine } from '@scent/core';
import type { Caller } from '../accounts/caller';
import type { Part } from '../db/command-queries';
import type { ActionRow } from '../db/tables';
import type { Context } from '../fleet/context';
import { isoTime, RESULTS, SETTINGS } from '@scent/core';
import { parsePayload } from '../db/command-queries';
import { keyList } from '../db/many';

const NAMES_GIVEN = 3;

export type Summary = Pick<Part, 'machineId' | 'ownerId' | 'result' | 'payload'>;

/** An action as one user sees it. It has a row for each owner of its machines. */
export type Seen<SomeOfPart = Summary> = { rows: ActionRow[]; parts: SomeOfPart[] };

/** A display name, as far as the reader may know it. `ownerIds` are those of the machines in question. */
export type NameOf = (userId: string | null, ownerIds: string[]) => string | null;

export async function loadNames({ db }: Context, caller: Caller, userIds: (string | null)[]): Promise<NameOf> {
  const ids = keyList(db, [...new Set(userIds)].filter(id => id !== null));
  const users = await db.sql.selectFrom('users').select(['id', 'displayName']).where('id', 'in', ids).execute();
  const names = new Map(users.map(({ id, displayName }) => [id, displayName]));
  return (userId, ownerIds) => {
    // A guest learns the names of their hosts, and of no other guest.
    const mayKnow = userId === caller.id || ownerIds.some(ownerId => ownerId === caller.id || ownerId === userId);
    return (mayKnow && names.get(userId ?? '')) || null;
  };
}

export const namedIn = ({ retriedBy, orderedBy }: Part) => [retriedBy, orderedBy];

export function onMachineOf(part: Part, nameOf: NameOf): OnMachine {
  const { result, missReason, retriedAt, orderedAt } = part;
  const whoAndWhen = (userId: string | null, at: number | null) => (
    at === null ? undefined : { by: nameOf(userId, [part.ownerId]), at: isoTime(at) }
  );
  return {
    // An order runs ahead of the clock after that was set back, so it is no date.
    at: isoTime(part.at === part.order ? part.createdAt : part.at),
    result,
    reason: result === 'failed' || result === 'unconfirmed' ? missReason ?? part.reason ?? undefined : undefined,
    madeChange: part.madeChange === 1,
    retried: whoAndWhen(part.retriedBy, retriedAt),
    ordered: whoAndWhen(part.orderedBy, orderedAt),
  };
}

function shared<Value>(values: Value[]): Value | undefined {
  return values.every(value => value === values[0]) ? values[0] : undefined;
}

export async function entryOf({ fleet }: Context, { rows, parts }: Seen, nameOf: NameOf): Promise<ActivityEntry> {
  const ownerIds = [...new Set(parts.map(({ ownerId }) => ownerId))];
  const { id, at, type, source, cause, userId } = rows[0]!;
  const first = await fleet.read(parts.map(({ machineId }) => machineId).sort().slice(0, NAMES_GIVEN));
  const results = Object.fromEntries(RESULTS.map(result => [result, 0])) as ActivityEntry['results'];
  parts.forEach(({ result }) => results[result]++);
  return {
    id,
    at: isoTime(at),
    type,
    payload: parsePayload(shared(parts.map(({ payload }) => payload)) ?? null) ?? {},
    source,
    cause,
    by: source === 'user' || cause === 'timer' ? nameOf(userId, ownerIds) : null,
    count: parts.length,
    names: first.map(({ name }) => name).sort(),
    place: shared(rows.filter(({ ownerId }) => ownerIds.includes(ownerId)).map(({ place }) => place)) || null,
    results,
    canPutBack: source === 'user' && SETTINGS[type].canBePutBack && (parts.length > 1 || cause === 'put_back'),
  };
}
