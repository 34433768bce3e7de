import { useEffect } from 'react';
import { animatedParts } from '@/components/ui/animated-parts.web';
import { useMachines } from '@/stores/machines/use-machines';
import { otherScreens } from './other-screens.web';

/** Someone who came only to switch has tapped by then. */
const QUIET_MS = 500;

/** Fetches the rest of the app when no tap needs the link, and tries again whenever the link is back. */
export function FetchAhead() {
  const isQuiet = useMachines(({ server, unconfirmed }) => server === 'reachable' && !unconfirmed);
  useEffect(() => {
    if (!isQuiet)
      return;
    const timer = setTimeout(() => [otherScreens, animatedParts].forEach(part => part.load()), QUIET_MS);
    return () => clearTimeout(timer);
  }, [isQuiet]);
  return null;
}
