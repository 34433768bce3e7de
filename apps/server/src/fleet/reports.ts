import type { Report } from '@scent/core';
import type { MachineSession } from './admission';
import type { Context } from './context';

/** Resolves false if the session no longer speaks for a machine. */
export function takeReport({ intake }: Context, session: MachineSession, report: Report): Promise<boolean> {
  return intake.take(session, { type: 'report', report, link: session.link, claimHash: session.claimHash });
}

export async function linkClosed({ intake }: Context, session: MachineSession): Promise<void> {
  await intake.take(session, { type: 'closeLink', link: session.link });
}
