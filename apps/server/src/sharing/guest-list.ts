import type { Guest, GuestWindow } from '@scent/core';
import type { Caller } from '../accounts/caller';
import type { Context } from '../fleet/context';
import { addTo, isoTime, readableEmail } from '@scent/core';
import { liveGrants } from './grants';
import { loadMachineNames } from './machine-names';

// An owner's grants, seen by person instead of by machine.

const MAX_GUESTS_LISTED = 1000;
const MAX_WINDOWS_LISTED = 2000;

type Span = { machineId: string; machineCount: number; startsAt: number; endsAt: number };

function readGuests({ db }: Context, ownerId: string, now: number) {
  const byMachine = liveGrants(db, now)
    .where('ownerId', '=', ownerId)
    .groupBy(['guestEmail', 'machineId'])
    .select(({ fn }) => ['guestEmail', 'machineId', fn.min('startsAt').as('startsAt'), fn.max('endsAt').as('endsAt')]);
  return db.sql.selectFrom(byMachine.as('shared'))
    .leftJoin('users', join => join.onRef('users.email', '=', 'guestEmail').on('users.emailConfirmed', '=', 1))
    .groupBy(['guestEmail', 'users.id'])
    .select(({ fn }) => [
      'guestEmail',
      'users.id as guestId',
      fn.countAll<number>().as('machineCount'),
      fn.min('machineId').as('machineId'),
      fn.min('startsAt').as('startsAt'),
      fn.min('endsAt').as('firstEndsAt'),
      fn.max('endsAt').as('endsAt'),
    ])
    .orderBy('guestEmail')
    .limit(MAX_GUESTS_LISTED)
    .execute();
}

/** Soonest first. Grants that have begun are one window if they end together, as in `isSameWindow`. */
function readWindows({ db }: Context, ownerId: string, now: number) {
  const grants = liveGrants(db, now)
    .where('ownerId', '=', ownerId)
    .select(['guestEmail', 'machineId', 'startsAt', 'endsAt'])
    .select(row => row.case().when('startsAt', '>', now).then(row.ref('startsAt')).else(0).end().as('comesAt'));
  return db.sql.selectFrom(grants.as('shared'))
    .groupBy(['comesAt', 'endsAt', 'guestEmail'])
    .select(({ fn }) => [
      'guestEmail',
      'endsAt',
      fn.min('startsAt').as('startsAt'),
      fn.countAll<number>().as('machineCount'),
      fn.min('machineId').as('machineId'),
    ])
    .orderBy('comesAt')
    .orderBy('endsAt')
    .orderBy('guestEmail')
    .limit(MAX_WINDOWS_LISTED)
    .execute();
}

export async function listGuests(context: Context, caller: Caller): Promise<Guest[]> {
  const now = context.clock.now();
  const guests = await readGuests(context, caller.id, now);
  const windows = await readWindows(context, caller.id, now);
  const nameOf = await loadMachineNames(context, [...guests, ...windows]);
  const viewOf = (row: Span, guestId: string | null): GuestWindow => ({
    machineCount: row.machineCount,
    machineName: nameOf(row),
    startsAt: isoTime(row.startsAt),
    endsAt: isoTime(row.endsAt),
    state: guestId !== null && row.startsAt <= now ? 'active' : 'pending',
  });
  const windowsOf = new Map<string, Span[]>();
  windows.forEach(window => addTo(windowsOf, window.guestEmail, window));
  return guests.map(guest => ({
    guestEmail: readableEmail(guest.guestEmail),
    guestId: guest.guestId,
    ...viewOf(guest, guest.guestId),
    firstEndsAt: isoTime(guest.firstEndsAt),
    windows: (windowsOf.get(guest.guestEmail) ?? []).map(window => viewOf(window, guest.guestId)),
  }));
}
