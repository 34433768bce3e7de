import { useEffect, useRef, useState } from 'react';
import { t } from '@/lib/i18n';
import { showToast } from './toast';

export type Problem = { message: string; field?: string; code?: string };

type Attempt = {
  send: () => unknown;
  /** For a request that is refused when repeated. It succeeds, and does the rest, if the first one went through. */
  findOut?: () => Promise<unknown>;
  /** Not called if the user has left meanwhile, as it would close whatever they have opened since. */
  onDone?: () => void;
};

export const wasUnanswered = (error: unknown): boolean => (error as Problem).code === 'network';

/**
 * The tries at one change. A try without an answer may have gone through, so from then on no failure is told as
 * certain. With `harmless`, nothing changes on the server, and there is nothing to doubt.
 */
export function useAttempts({ harmless = false } = {}) {
  const [unanswered, setUnanswered] = useState(false);
  const shownRef = useRef(true);
  useEffect(() => {
    shownRef.current = true;
    return () => void (shownRef.current = false);
  }, []);

  async function sendOrFindOut({ send, findOut }: Attempt): Promise<void> {
    try {
      await send();
    }
    catch (error) {
      if (!unanswered || !findOut || wasUnanswered(error))
        throw error;
      await findOut().catch(() => Promise.reject(error));
    }
  }

  function explain(error: Problem): Problem {
    if (wasUnanswered(error) && !harmless) {
      setUnanswered(true);
      return { message: t('common.unanswered') };
    }
    const message = t('common.earlierTry', { refusal: error.message.replace(/\.$/, '') });
    return unanswered ? { message, field: error.field } : error;
  }

  /** Resolves with what went wrong, if anything did. */
  async function attempt(made: Attempt): Promise<Problem | undefined> {
    try {
      await sendOrFindOut(made);
    }
    catch (error) {
      const problem = explain(error as Problem);
      // A refused token leads to Sign in, which says so itself.
      if (!shownRef.current && (error as Problem).code !== 'unauthorized')
        showToast({ kind: 'warn', title: problem.message });
      return problem;
    }
    setUnanswered(false);
    if (shownRef.current)
      made.onDone?.();
  }

  return { attempt, unanswered };
}
