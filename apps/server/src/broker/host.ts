import type { MachineSession } from '../fleet/admission';
import type { Context } from '../fleet/context';
import type { BrokerHost } from './contract';
import { messageOf } from '../base/startup-error';
import { admitMachine } from '../fleet/admission';
import { linkClosed, takeReport } from '../fleet/reports';

/** The server's side of the broker. `drop` is told of a session that no longer speaks for a machine. */
export function brokerHost(context: Context, drop: (session: MachineSession) => void): BrokerHost {
  const { log, feed } = context;
  const logFailure = (error: unknown) => log.error({ reason: messageOf(error) }, 'A machine\'s message could not be handled');

  return {
    admit: (serial, claim) => admitMachine(context, serial, claim).catch((error: unknown) => {
      logFailure(error);
      throw error;
    }),
    async take(arrivals) {
      for (const { session, report } of arrivals) {
        if (report === null)
          linkClosed(context, session).catch(logFailure);
        else
          takeReport(context, session, report).then(stillKnown => stillKnown || drop(session), logFailure);
      }
    },
    hearChanges: notice => (notice ? feed.hear(notice) : feed.wakeAll()),
    warn: (details, message) => log.warn(details, message),
  };
}
