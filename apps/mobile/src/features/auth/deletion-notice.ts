import { create } from 'zustand';
import { endSession, useSession } from '@/stores/session/session-store';

/** True from an account's deletion until the next sign-in, so that Sign in can say what happened. */
export const useJustDeleted = create(() => false);

export function endDeletedAccount(): void {
  endSession();
  useJustDeleted.setState(true);
}

useSession.subscribe(({ session }) => session && useJustDeleted.setState(false));
