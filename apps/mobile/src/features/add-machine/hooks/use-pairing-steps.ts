import type { Machine } from '@scent/core';
import type { Wifi } from '@scent/core/provisioning';
import type { ClaimedMachine, PairingFailure, Stage } from '../pair-machine';
import type { NearbyMachine, RadioState } from '@/lib/radio/types';
import { getRandomBytes } from 'expo-crypto';
import { useCallback, useEffect, useRef, useState } from 'react';
import { monotonicClock } from '@/lib/clock';
import { radio } from '@/lib/radio/radio';
import { useControl } from '@/stores/machines/use-machines';
import { pairMachine } from '../pair-machine';
import { pairingServer } from '../pairing-server';

export type Step
  = | { name: 'permission'; blocked?: Exclude<RadioState, 'ready'> }
    | { name: 'scan' }
    | { name: 'wifi'; target: NearbyMachine }
    | { name: 'progress'; target: NearbyMachine; stage: Stage; failure?: PairingFailure }
    | { name: 'details'; machine: Machine };

const PARTS = { radio, clock: monotonicClock, randomBytes: getRandomBytes };

/** The first step has none, and by the last the machine is added: there, Back leaves. */
function stepBefore(step: Step): Step | undefined {
  switch (step.name) {
    case 'scan': return { name: 'permission' };
    case 'wifi': return { name: 'scan' };
    case 'progress': return { name: 'wifi', target: step.target };
    default: return undefined;
  }
}

/** With a serial, only that machine is paired, and `onRepaired` ends the flow instead of the last step. */
export function usePairingSteps(serial: string | undefined, onRepaired: (machine: Machine) => void) {
  const control = useControl();
  const [step, setStep] = useState<Step>({ name: 'permission' });
  // In memory only, for a retry and for the next machine.
  const [wifi, setWifi] = useState<Wifi>({ ssid: '', password: '' });
  const [unfinished] = useState(() => new Map<NearbyMachine['id'], ClaimedMachine>());
  const attemptRef = useRef<AbortController>(undefined);
  useEffect(() => () => attemptRef.current?.abort(), []);

  const takeRadioState = useCallback((state: RadioState) => {
    setStep(state === 'ready' ? { name: 'scan' } : { name: 'permission', blocked: state });
  }, []);

  async function pair(target: NearbyMachine, typed: Wifi) {
    attemptRef.current?.abort();
    const { signal } = attemptRef.current = new AbortController();
    let stage: Stage = 'sending';
    setWifi(typed);
    try {
      const machine = await pairMachine({ ...PARTS, server: pairingServer(control) }, {
        radioId: target.id,
        wifi: typed,
        serial,
        signal,
        earlier: unfinished.get(target.id),
        onClaimed: claimed => unfinished.set(target.id, claimed),
        onStage: reached => setStep({ name: 'progress', target, stage: stage = reached }),
      });
      unfinished.delete(target.id);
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

  const previous = stepBefore(step);
  return {
    step,
    wifi,
    setWifi,
    goTo,
    goBack: previous && (() => goTo(previous)),
    pair,
    takeRadioState,
    prepare: () => radio.prepare().then(takeRadioState),
  };
}
