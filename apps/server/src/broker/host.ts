import type { MachineSession } from '../fleet/admission';
import type { Context } from '../fleet/context';
import type { MachineProblem } from './problem-log';
import { messageOf } from '../base/startup-error';
import { admitMachine } from '../fleet/admission';
import { linkClosed, takeReport } from '../fleet/reports';
import { ProblemLog } from './problem-log';
import { ReportReader } from './report-reader';

/** What machines' connections ask of the rest of the server. */
export type BrokerHost = {
  admit: (serial: string, claim: string) => Promise<MachineSession | undefined>;
  /** Resolves once the report has been dealt with: false if the session no longer speaks for a machine. */
  take: (session: MachineSession, json: string) => Promise<boolean>;
  closed: (session: MachineSession) => void;
  noteProblem: (problem: MachineProblem) => void;
};

export function brokerHost(context: Context): BrokerHost {
  const problems = new ProblemLog(context.log);
  const reader = new ReportReader(problems);

  function noteFailure(serial: string, error: unknown): void {
    problems.note({ problem: 'server', reason: messageOf(error), serial });
  }

  return {
    admit: (serial, claim) => admitMachine(context, serial, claim).catch((error: unknown) => {
      noteFailure(serial, error);
      throw error;
    }),
    async take(session, json) {
      try {
        const report = reader.read(session, json);
        return !report || await takeReport(context, session, report);
      }
      catch (error) {
        noteFailure(session.serial, error);
        return true;
      }
    },
    closed(session) {
      reader.forget(session);
      linkClosed(context, session).catch((error: unknown) => noteFailure(session.serial, error));
    },
    noteProblem: problem => problems.note(problem),
  };
}
