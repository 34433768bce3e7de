import type { Coordinates } from '@/lib/location';
import { SECOND } from '@scent/core';
import { useRef, useState } from 'react';
import { monotonicClock } from '@/lib/clock';
import { currentCoordinates } from '@/lib/location';

/** Indoors a phone may never get a fix, and a Save may be waiting for this. */
const GIVE_UP_MS = 30 * SECOND;

function coordinatesInTime(): Promise<Coordinates | null> {
  return new Promise((resolve) => {
    const cancel = monotonicClock.after(GIVE_UP_MS, () => resolve(null));
    void currentCoordinates().then(resolve).finally(cancel);
  });
}

export function useLocating(onFound: (coordinates: Coordinates) => void) {
  const [state, setState] = useState<'idle' | 'busy' | 'failed'>('idle');
  const comingRef = useRef<Promise<Coordinates | null>>(undefined);
  return {
    busy: state === 'busy',
    failed: state === 'failed',
    /** The answer that is on its way, if one is. Null means that the phone can't tell. */
    coming: () => comingRef.current,
    start() {
      setState('busy');
      comingRef.current = coordinatesInTime().then((coordinates) => {
        comingRef.current = undefined;
        setState(coordinates ? 'idle' : 'failed');
        if (coordinates)
          onFound(coordinates);
        return coordinates;
      });
    },
  };
}
