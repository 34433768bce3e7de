import type { NearbyMachine, RadioState } from '@/lib/radio/types';
import { SECOND } from '@scent/core';
import { useEffect, useState } from 'react';
import { radio } from '@/lib/radio/radio';

const LOOK_FOR_MS = 8 * SECOND;
/** Smaller changes of signal are noise. */
const NOTABLE_DBM = 5;

/** Scans while it is mounted. Machines stay in the order in which they were found. */
export function useNearbyMachines(onBlocked: (state: RadioState) => void) {
  const [machines, setMachines] = useState<NearbyMachine[]>([]);
  const [lookedLongEnough, setLookedLongEnough] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setLookedLongEnough, LOOK_FOR_MS, true);
    const stop = radio.scan(found => setMachines((known) => {
      const before = known.find(({ id }) => id === found.id);
      if (!before)
        return [...known, found];
      return Math.abs(before.rssi - found.rssi) < NOTABLE_DBM ? known : known.map(machine => (machine === before ? found : machine));
    }), onBlocked);
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [onBlocked]);
  return { machines, lookedLongEnough };
}
