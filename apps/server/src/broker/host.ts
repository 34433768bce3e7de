import type { Context } from '../context';
import type { MachineSession } from '../features/pairing/admission';
import type { BrokerHost } from './contract';
import { admitMachine } from '../features/pairing/admission';
import { linkClosed } from '../features/reports/presence';
import { takeReport } from '../features/reports/take-report';
import { messageOf } from '../startup-error';

/** The server's side of the broker. `drop` is told of a session that no longer speaks for a machine. */
export function brokerHost(context: Context, drop: (session: MachineSession) => void): BrokerHost {
  const { log, news } = context;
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
    hearNews: bulletin => (bulletin ? news.hear(bulletin) : news.wakeAll()),
    warn: (details, message) => log.warn(details, message),
  };
}
