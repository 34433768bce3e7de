import { create } from 'zustand';
import { wasUnanswered } from '@/components/ui/use-attempts';
import { accountApi } from '@/lib/api/account';
import { endSession, useSession } from '@/stores/session/session-store';

/** Kept until the next sign-in, so that Sign in can say what happened. `asked` has had no answer. */
export const useDeletion = create<'asked' | 'done' | null>(() => null);

export async function deleteAccount(password: string): Promise<void> {
  const before = useDeletion.getState();
  useDeletion.setState('asked');
  await accountApi.delete(password).catch((error: unknown) => {
    if (!wasUnanswered(error))
      useDeletion.setState(before, true);
    throw error;
  });
  endSession();
  useDeletion.setState('done');
}

useSession.subscribe(({ session }, earlier) => session && !earlier.session && useDeletion.setState(null, true));
