import type { AccountExtras, UpcomingAccess } from '@scent/core';
import { MAX_MACHINES_PER_REQUEST, MAX_UPCOMING, MINUTE } from '@scent/core';

type News = Pick<AccountExtras, 'upcomingAccess' | 'sharedBy'>;
export type Revoked = UpcomingAccess & { machinesLeft: number };

/** Not the end, which the owner may extend. */
export const keyOf = ({ ownerId, startsAt }: UpcomingAccess): string => `${ownerId} ${startsAt}`;

function byKey(upcoming: UpcomingAccess[]): Map<string, UpcomingAccess> {
  const merged = new Map<string, UpcomingAccess>();
  for (const access of upcoming) {
    const machineCount = access.machineCount + (merged.get(keyOf(access))?.machineCount ?? 0);
    merged.set(keyOf(access), { ...access, machineCount });
  }
  return merged;
}

/** A full list of what is coming says nothing sure about its last start, or a later one. */
function mayBeLeftOut({ startsAt }: UpcomingAccess, upcoming: UpcomingAccess[]): boolean {
  const machines = upcoming.reduce((sum, { machineCount }) => sum + machineCount, 0);
  const isFull = upcoming.length >= MAX_UPCOMING || machines >= MAX_MACHINES_PER_REQUEST;
  return isFull && startsAt >= upcoming.at(-1)!.startsAt;
}

/** Holds what a guest was promised against what is coming now. A promise that was revoked is kept, to be told of. */
export function reviewPromises(earlier: UpcomingAccess[], { upcomingAccess, sharedBy }: News, now: number) {
  const promised = byKey(upcomingAccess);
  const revoked: Revoked[] = [];
  for (const access of earlier) {
    const machinesLeft = promised.get(keyOf(access))?.machineCount ?? 0;
    // The phone's idea of the server's time may lag a little.
    const hasBegun = Date.parse(access.startsAt) <= now + MINUTE
      && sharedBy.some(({ ownerId }) => ownerId === access.ownerId);
    const isOver = Date.parse(access.endsAt) <= now;
    if (machinesLeft < access.machineCount && !hasBegun && !isOver && !mayBeLeftOut(access, upcomingAccess)) {
      revoked.push({ ...access, machinesLeft });
      promised.set(keyOf(access), access);
    }
  }
  return { promised: [...promised.values()], revoked };
}
