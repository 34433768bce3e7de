import type { UpcomingAccess } from '@scent/core';
import { useMachines } from '@/stores/machines/use-machines';

const NONE: UpcomingAccess[] = [];

/** What others have shared with this account for later, soonest first. */
export function useUpcomingAccess(): UpcomingAccess[] {
  return useMachines(state => state.extras?.upcomingAccess ?? NONE);
}
