import type { Cancel, Clock } from '@scent/core';
import type { MachineEvent } from '../machine/events';
import type { MachineSession } from './admission';
import type { Fleet } from './fleet';
import { ApiError } from '../base/api-error';
import { StorageError } from '../base/storage-error';

const RETRY_MS = 500;

type LinkEvent = Extract<MachineEvent, { type: 'report' | 'closeLink' }>;
type Kept = { session: MachineSession; events: LinkEvent[] };

function mayPass(error: unknown): boolean {
  return error instanceof StorageError || (error instanceof ApiError && error.body.code === 'unavailable');
}

/**
 * Takes what machines say into the fleet. A machine doesn't repeat a report, so while storage fails its
 * newest one is kept here, with the end of its link if that followed.
 */
export class ReportIntake {
  private readonly kept = new Map<string, Kept>();
  private cancelRetry: Cancel | undefined;
  private stopped = false;

  constructor(private readonly fleet: Fleet, private readonly clock: Clock) {}

  /** Resolves false if the session no longer speaks for a machine. */
  async take(session: MachineSession, event: LinkEvent): Promise<boolean> {
    if (this.kept.has(session.machineId))
      return this.keep(session, event);
    const lane = { account: session.account, fromMachines: true };
    try {
      return Boolean(await this.fleet.apply(session.machineId, event, lane));
    }
    catch (error) {
      if (!mayPass(error))
        throw error;
      return this.keep(session, event);
    }
  }

  stop(): void {
    this.stopped = true;
    this.cancelRetry?.();
  }

  private keep(session: MachineSession, event: LinkEvent): true {
    const events = [...this.kept.get(session.machineId)?.events ?? [], event];
    this.kept.set(session.machineId, { session, events: worthKeeping(events) });
    if (!this.stopped)
      this.cancelRetry ??= this.clock.after(RETRY_MS, () => this.retry());
    return true;
  }

  private retry(): void {
    this.cancelRetry = undefined;
    const all = [...this.kept.values()];
    this.kept.clear();
    for (const { session, events } of all)
      events.forEach(event => void this.take(session, event).catch(() => {}));
  }
}

/** The newest report, and then the end of the link that it came by. Without a report, the first end of a link. */
function worthKeeping(events: LinkEvent[]): LinkEvent[] {
  const reports = events.filter(event => event.type === 'report');
  const closes = events.filter(event => event.type === 'closeLink');
  reports.sort(({ report: left }, { report: right }) => left.boot - right.boot || left.rev - right.rev);
  const newest = reports.at(-1);
  return newest ? [newest, ...closes.filter(({ link }) => link === newest.link)] : closes.slice(0, 1);
}
