import type { Machine } from '@scent/core';
import type { Wifi } from '@scent/core/provisioning';
import type { EarlierAttempt, PairingFailure, Stage } from '../pair-machine';
import type { NearbyMachine, RadioState } from '@/lib/radio/types';
import { getRandomBytes } from 'expo-crypto';
import { useCallback, useEffect, useRef, useState } from 'react';
import { monotonicClock } from '@/lib/clock';
import { radio } from '@/lib/radio/radio';
import { useControl, useMachines } from '@/stores/machines/use-machines';
import { pairMachine } from '../pair-machine';
import { pairingServer } from '../pairing-server';

export type Step
  = | { name: 'permission'; blocked?: Exclude<RadioState, 'ready'> }
    | { name: 'scan' }
    | { name: 'wifi'; target: NearbyMachine }
    | { name: 'progress'; target: NearbyMachine; stage: Stage; failure?: PairingFailure }
    | { name: 'details' | 'changed'; machine: Machine };

const PARTS = { radio, clock: monotonicClock, randomBytes: getRandomBytes };

/** The first step has none, and by the last the work is done: there, Back leaves. */
function stepBefore(step: Step): Step | undefined {
  switch (step.name) {
    case 'scan': return { name: 'permission' };
    case 'wifi': return { name: 'scan' };
    case 'progress': return { name: 'wifi', target: step.target };
    default: return undefined;
  }
}

/** With a serial it changes that machine's Wi-Fi, and then that of any other of the user's own. */
export function usePairingSteps(serial: string | undefined) {
  const control = useControl();
  const entries = useMachines(state => state.entries);
  const own = Array.from(entries.values(), ({ confirmed }) => confirmed).filter(({ role }) => role === 'owner');
  // Once the details have worked, the next machines get them without another look.
  const [proven, setProven] = useState(false);
  const serials = serial === undefined ? undefined : proven ? own.map(machine => machine.serial) : [serial];
  const [step, setStep] = useState<Step>({ name: 'permission' });
  // In memory only, for a retry and for the next machine.
  const [wifi, setWifi] = useState<Wifi>({ ssid: '', password: '' });
  const [unfinished] = useState(() => new Map<NearbyMachine['id'], EarlierAttempt>());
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
        serials,
        signal,
        earlier: unfinished.get(target.id),
        onClaimed: claimed => unfinished.set(target.id, { claimed, wifi: typed }),
        onStage: reached => setStep({ name: 'progress', target, stage: stage = reached }),
      });
      unfinished.delete(target.id);
      setProven(serial !== undefined);
      setStep({ name: serial ? 'changed' : 'details', machine });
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
    own,
    serials,
    choose: (target: NearbyMachine) => (proven ? void pair(target, wifi) : goTo({ name: 'wifi', target })),
    wifi,
    setWifi,
    goTo,
    goBack: previous && (() => goTo(previous)),
    pair,
    takeRadioState,
    prepare: () => radio.prepare().then(takeRadioState),
  };
}
