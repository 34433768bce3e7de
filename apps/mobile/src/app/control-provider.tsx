import type { QueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { tellUser } from '@/features/control/tell-user';
import { ApiProblem, linkPace } from '@/lib/api/client';
import { monotonicClock } from '@/lib/clock';
import { httpTransport } from '@/stores/machines/http-transport';
import { keepCached, readSaved } from '@/stores/machines/machine-cache';
import { MachineControl } from '@/stores/machines/machine-control';
import { numberTap } from '@/stores/machines/tap-numbers';
import { ControlContext } from '@/stores/machines/use-machines';
import { expireToken, useSession } from '@/stores/session/session-store';

/** The list has just been answered, so the link works again for every screen that it had failed. */
function refetchUnanswered(queries: QueryClient): void {
  void queries.refetchQueries(
    { type: 'active', predicate: ({ state: { error } }) => error instanceof ApiProblem && error.code === 'network' },
    { cancelRefetch: false },
  );
}

function createControl(token: string, queries: QueryClient): MachineControl {
  const control: MachineControl = new MachineControl({
    transport: httpTransport({ server: useSession.getState().server, token }),
    clock: monotonicClock,
    wallNow: Date.now,
    random: Math.random,
    numberTap,
    saved: readSaved(),
    pace: linkPace,
    onListAnswer: () => refetchUnanswered(queries),
    onNotice: notice => tellUser(notice, control),
    onSignedOut: () => expireToken(token),
  });
  return control;
}

/** Runs the control logic for one sign-in, and tells it when the app leaves and returns. */
export function ControlProvider({ token, children }: { token: string; children: ReactNode }) {
  const queries = useQueryClient();
  const [control] = useState(() => createControl(token, queries));
  useEffect(() => {
    const cache = keepCached(control.store, token);
    const follow = (state: string | null) => {
      focusManager.setFocused(state !== 'background');
      if (state !== 'background')
        return control.resume();
      control.pause();
      cache.flush();
    };
    const subscription = AppState.addEventListener('change', follow);
    follow(AppState.currentState);
    return () => {
      subscription.remove();
      cache.stop();
      control.stop();
    };
  }, [control, token]);
  return <ControlContext value={control}>{children}</ControlContext>;
}
