import type { Report } from '@scent/core';
import type { MachineSession } from './admission';
import type { Context } from './context';
import { reportSchema } from '@scent/core';
import { z } from 'zod';
import { messageOf } from '../base/startup-error';

const compiledReportSchema = z.compile(reportSchema);

/** The report, or what is wrong with it. */
function parseReport(json: string): Report | string {
  try {
    const { data, error } = compiledReportSchema.safeParse(JSON.parse(json));
    return data ?? error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('; ');
  }
  catch (error) {
    return messageOf(error);
  }
}

/** Resolves false if the session no longer speaks for a machine. */
export async function takeReport({ intake, log }: Context, session: MachineSession, json: string): Promise<boolean> {
  const { serial, link, claimHash } = session;
  const report = parseReport(json);
  if (typeof report === 'string') {
    log.warn({ serial, problem: report }, 'Ignored a malformed report');
    return true;
  }
  return intake.take(session, { type: 'report', report, link, claimHash });
}

export async function linkClosed({ intake }: Context, session: MachineSession): Promise<void> {
  await intake.take(session, { type: 'closeLink', link: session.link });
}
