import type { Cancel } from '@scent/core';
import type { Context } from './context';
import { SECOND } from '@scent/core';

/** After a step, held requests answer with the new time, and every machine is told it. */
export function followClockSteps({ clockWatch, feed, fleet, log }: Context): Cancel {
  return clockWatch.onStep((stepMs) => {
    log.info({ stepMs }, 'The clock has stepped');
    feed.wakeAll();
    fleet.applyToAll({ type: 'due' }).catch((error: unknown) => log.error({ err: error }, 'Upkeep failed'));
  });
}

/** Any request or report notices a step. This is for a server that has none. */
export function keepReadingClock({ clock, clockWatch }: Context): Cancel {
  let cancel: Cancel;
  const read = () => {
    clockWatch.read();
    cancel = clock.after(SECOND, read);
  };
  read();
  return () => cancel();
}
