import type { Ack, Report } from '@scent/core';
import type { MachineSession } from '../fleet/admission';
import type { MachineProblem, ProblemLog } from './problem-log';
import { reportSchema } from '@scent/core';
import { z } from 'zod';
import { messageOf } from '../base/startup-error';
import { MAX_REPORTED_SEQ } from '../machine/counters';

const compiledReportSchema = z.compile(reportSchema);

/** One or two are ordinary, after a restart or a stall. */
const EXPIRIES_IN_A_ROW = 5;

/** Parses machines' reports, and logs the mistakes in them that would otherwise pass in silence. */
export class ReportReader {
  /** By connection, for those whose latest answer was `expired`. */
  private readonly expiries = new Map<string, number>();

  constructor(private readonly problems: ProblemLog) {}

  read({ serial, link }: MachineSession, json: string): Report | undefined {
    const note = (problem: MachineProblem['problem'], reason: string) => {
      this.problems.note({ problem, reason, serial, link });
    };
    let sent: Record<string, unknown>;
    try {
      sent = JSON.parse(json);
    }
    catch (error) {
      return void note('malformed', `It is not JSON: ${messageOf(error)}`);
    }
    const { data: report, error } = compiledReportSchema.safeParse(sent);
    if (!report) {
      const issues = error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
      return void note('malformed', issues.join('; '));
    }

    const dropped = Object.keys(sent).filter(field => (
      field === 'timer' ? report.timer === 'unknown' : report[field as keyof Report] === undefined
    ));
    if (dropped.length > 0)
      note('dropped_field', `Unknown, out of range or of the wrong type: ${dropped.join(', ')}`);
    if (report.seq > MAX_REPORTED_SEQ)
      note('seq', 'Its seq is above 2^52, and can\'t be one that it was sent');
    if (report.ack && this.countExpiries(link, report.ack) === EXPIRIES_IN_A_ROW)
      note('deadlines', 'Check that uptimeMs is in ms, and on the clock that applyBy is compared with');
    return report;
  }

  forget({ link }: MachineSession): void {
    this.expiries.delete(link);
  }

  private countExpiries(link: string, { ok, reason }: Ack): number {
    const count = !ok && reason === 'expired' ? (this.expiries.get(link) ?? 0) + 1 : 0;
    if (count > 0)
      this.expiries.set(link, count);
    else
      this.expiries.delete(link);
    return count;
  }
}
