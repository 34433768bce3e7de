import type { Machine } from '@scent/core';
import type { Wifi } from '@scent/core/provisioning';
import type { PairingFailure, Stage } from '../pair-machine';
import type { NearbyMachine, RadioState } from '@/lib/radio/types';
import { getRandomBytes } from 'expo-crypto';
import { useCallback, useEffect, useRef, useState } from 'react';
import { machinesApi } from '@/lib/api/machines';
import { monotonicClock } from '@/lib/clock';
import { phoneTimeZone } from '@/lib/dates';
import { radio } from '@/lib/radio/radio';
import { pairMachine } from '../pair-machine';

export type Step
  = | { name: 'permission'; blocked?: Exclude<RadioState, 'ready'> }
    | { name: 'scan' }
    | { name: 'wifi'; target: NearbyMachine }
    | { name: 'progress'; target: NearbyMachine; stage: Stage; failure?: PairingFailure }
    | { name: 'details'; machine: Machine };

const PARTS = { radio, clock: monotonicClock, randomBytes: getRandomBytes, server: machinesApi };

/** With a serial, only that machine is paired, and `onRepaired` ends the flow instead of the last step. */
export function usePairingSteps(serial: string | undefined, onRepaired: (machine: Machine) => void) {
  const [step, setStep] = useState<Step>({ name: 'permission' });
  // In memory only, for a retry and for the next machine.
  const [wifi, setWifi] = useState<Wifi>({ ssid: '', password: '' });
  const attemptRef = useRef<AbortController>(undefined);
  useEffect(() => () => attemptRef.current?.abort(), []);

  const takeRadioState = useCallback((state: RadioState) => setStep(state === 'ready' ? { name: 'scan' } : { name: 'permission', blocked: state }), []);

  async function pair(target: NearbyMachine, typed: Wifi) {
    attemptRef.current?.abort();
    const { signal } = attemptRef.current = new AbortController();
    let stage: Stage = 'sending';
    setWifi(typed);
    try {
      const onStage = (reached: Stage) => setStep({ name: 'progress', target, stage: stage = reached });
      const machine = await pairMachine(PARTS, { radioId: target.id, wifi: typed, timeZone: phoneTimeZone(), serial, signal, onStage });
      if (serial)
        onRepaired(machine);
      else
        setStep({ name: 'details', machine });
    }
    catch (failure) {
      if (!signal.aborted)
        setStep({ name: 'progress', target, stage, failure: failure as PairingFailure });
    }
  }

  function goTo(next: Step) {
    attemptRef.current?.abort();
    setStep(next);
  }

  return { step, wifi, goTo, pair, takeRadioState, prepare: () => radio.prepare().then(takeRadioState) };
}
