import { useEffect } from 'react';
import { animatedParts } from '@/components/ui/animated-parts.web';
import { useMachines } from '@/stores/machines/use-machines';
import { otherScreens } from './other-screens.web';

/** Someone who came only to switch has tapped by then. */
const QUIET_MS = 500;

/** Beside the fonts and the poll, these would take the last of a browser's six connections, and a tap would queue. */
async function fetchParts(): Promise<void> {
  await document.fonts.ready;
  otherScreens.load();
  animatedParts.load();
}

/** Fetches the rest of the app when no tap needs the link, and tries again whenever the link is back. */
export function FetchAhead() {
  const isQuiet = useMachines(({ server, unconfirmed }) => server === 'reachable' && !unconfirmed);
  useEffect(() => {
    if (!isQuiet)
      return;
    const timer = setTimeout(fetchParts, QUIET_MS);
    return () => clearTimeout(timer);
  }, [isQuiet]);
  return null;
}
