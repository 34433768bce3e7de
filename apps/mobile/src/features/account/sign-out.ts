import type { Cancel } from '@scent/core';
import { SECOND } from '@scent/core';
import { AppState } from 'react-native';
import { z } from 'zod';
import { endToken } from '@/lib/api/account';
import { signOutStorage, stored } from '@/lib/storage';
import { endSession, useSession } from '@/stores/session/session-store';

const RETRY_MS = 10 * SECOND;
/** A server that is gone for good never answers, so the oldest make way. */
const MAX_KEPT = 20;

const untold = stored(signOutStorage, 'untold', z.array(z.object({ server: z.string(), token: z.string() })));
const readUntold = () => untold.read() ?? [];

function tellServers(): void {
  readUntold().forEach(async (account) => {
    if (await endToken(account))
      untold.write(readUntold().filter(({ token }) => token !== account.token));
  });
}

/** Signs this phone out at once. The token is kept aside, only to be ended, until its server has been told. */
export function signOut(): void {
  const { server, session } = useSession.getState();
  if (session)
    untold.write([...readUntold(), { server, token: session.token }].slice(-MAX_KEPT));
  endSession();
  tellServers();
}

/** Keeps trying the sign-outs that no server has heard of yet, also those from before a restart. */
export function deliverSignOuts(): Cancel {
  tellServers();
  const timer = setInterval(tellServers, RETRY_MS);
  const returning = AppState.addEventListener('change', state => state === 'active' && tellServers());
  return () => {
    clearInterval(timer);
    returning.remove();
  };
}
