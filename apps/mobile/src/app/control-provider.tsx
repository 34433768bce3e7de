import type { ReactNode } from 'react';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { tellUser } from '@/features/control/tell-user';
import { monotonicClock } from '@/lib/clock';
import { httpTransport } from '@/stores/machines/http-transport';
import { keepCached, readSaved } from '@/stores/machines/machine-cache';
import { MachineControl } from '@/stores/machines/machine-control';
import { numberTap } from '@/stores/machines/tap-numbers';
import { ControlContext } from '@/stores/machines/use-machines';
import { expireToken, useSession } from '@/stores/session/session-store';

function createControl(token: string): MachineControl {
  const control: MachineControl = new MachineControl({
    transport: httpTransport({ server: useSession.getState().server, token }),
    clock: monotonicClock,
    wallNow: Date.now,
    random: Math.random,
    numberTap,
    saved: readSaved(),
    onNotice: notice => tellUser(notice, control),
    onSignedOut: () => expireToken(token),
  });
  return control;
}

/** Runs the control logic for one sign-in, and tells it when the app leaves and returns. */
export function ControlProvider({ token, children }: { token: string; children: ReactNode }) {
  const [control] = useState(() => createControl(token));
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
