import type { Session, User } from '@scent/core';
import { sessionSchema } from '@scent/core';
import { z } from 'zod';
import { create } from 'zustand';
import { callAs } from '@/lib/api/client';
import { DEFAULT_SERVER } from '@/lib/server-address';
import { accountStorage, deviceStorage, stored } from '@/lib/storage';

// A token is stored with the server that gave it, and is never sent to another.
const storedSession = stored(accountStorage, 'session', sessionSchema.extend({ server: z.string() }));
const storedServer = stored(deviceStorage, 'server', z.string());

type SessionState = {
  server: string;
  session: Session | null;
  /** The address of the account whose sign-in the server has just refused. */
  expiredFor: string | null;
};

export const useSession = create<SessionState>(() => {
  const session = storedSession.read() ?? null;
  return { server: session?.server ?? storedServer.read() ?? DEFAULT_SERVER, session, expiredFor: null };
});

function keepSession(session: Session): void {
  storedSession.write({ ...session, server: useSession.getState().server });
  useSession.setState({ session, expiredFor: null });
}

export function startSession(session: Session): void {
  accountStorage.clearAll();
  keepSession(session);
}

export function updateUser(user: User): void {
  const { session } = useSession.getState();
  if (session?.user.id === user.id)
    keepSession({ token: session.token, user });
}

/** Clears everything cached along with the token. */
export function endSession({ expired } = { expired: false }): void {
  useSession.setState(({ session }) => ({ session: null, expiredFor: expired ? session?.user.email ?? null : null }));
  accountStorage.clearAll();
}

/** The server refused this token. A late refusal of an earlier one signs nobody out. */
export function expireToken(token: string): void {
  if (useSession.getState().session?.token === token)
    endSession({ expired: true });
}

export function changeServer(server: string): void {
  endSession();
  storedServer.write(server);
  useSession.setState({ server });
}

callAs({
  account() {
    const { server, session } = useSession.getState();
    return { server, token: session?.token };
  },
  onTokenRefused: expireToken,
});
