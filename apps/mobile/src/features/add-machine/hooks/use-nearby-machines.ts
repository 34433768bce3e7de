import type { Cancel } from '@scent/core';
import type { NearbyMachine, RadioState } from '@/lib/radio/types';
import { SECOND } from '@scent/core';
import { useEffect, useState } from 'react';
import { monotonicClock } from '@/lib/clock';
import { radio } from '@/lib/radio/radio';

const LOOK_FOR_MS = 8 * SECOND;
/** A machine in pairing mode is heard several times a second. */
const QUIET_AFTER_MS = 6 * SECOND;
/** Smaller changes of signal are noise, and would only shuffle the list. */
const NOTABLE_DBM = 5;

function withFound(known: NearbyMachine[], found: NearbyMachine): NearbyMachine[] {
  const before = known.find(({ id }) => id === found.id);
  if (!before)
    return [...known, found];
  if (Math.abs(before.rssi - found.rssi) < NOTABLE_DBM)
    return known;
  return known.map(machine => (machine === before ? found : machine));
}

/** Scans while it is mounted. Machines stay until they go quiet. */
export function useNearbyMachines(onBlocked: (state: RadioState) => void) {
  const [machines, setMachines] = useState<NearbyMachine[]>([]);
  const [lookedLongEnough, setLookedLongEnough] = useState(false);
  useEffect(() => {
    const cancelLooking = monotonicClock.after(LOOK_FOR_MS, () => setLookedLongEnough(true));
    const cancelDrops = new Map<string, Cancel>();
    const stop = radio.scan((found) => {
      const drop = () => setMachines(known => known.filter(({ id }) => id !== found.id));
      cancelDrops.get(found.id)?.();
      cancelDrops.set(found.id, monotonicClock.after(QUIET_AFTER_MS, drop));
      setMachines(known => withFound(known, found));
    }, onBlocked);
    return () => [stop, cancelLooking, ...cancelDrops.values()].forEach(cancel => cancel());
  }, [onBlocked]);
  return { machines, lookedLongEnough };
}
