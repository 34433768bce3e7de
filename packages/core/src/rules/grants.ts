import { DAY } from '../clock';

export const GRANT_STATES = ['pending', 'active', 'expired', 'revoked'] as const;
export type GrantState = typeof GRANT_STATES[number];

type Window = { startsAt: number; endsAt: number };

/** Worked out from the time at each use, so no grant outlives its end. */
export function grantState(grant: Window & { revoked: boolean; guestConfirmed: boolean }, now: number): GrantState {
  if (grant.revoked)
    return 'revoked';
  if (now >= grant.endsAt)
    return 'expired';
  return now >= grant.startsAt && grant.guestConfirmed ? 'active' : 'pending';
}

/** What is wrong with a new grant's end, if anything. */
export function grantEndProblem({ startsAt, endsAt }: Window, now: number): string | undefined {
  if (endsAt <= startsAt)
    return 'End must be after start';
  if (endsAt <= now)
    return 'End must be in the future';
  if (endsAt > now + 365 * DAY)
    return 'End must be within 365 days';
}
