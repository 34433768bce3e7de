import type { ActionRequest, Clock, MachineCommand, PutBackRequest } from '@scent/core';
import type { Answer, Dismissal } from '../apps/mobile/src/stores/machines/transport';
import type { Caller } from '../apps/server/src/accounts/caller';
import type { ActionContext } from '../apps/server/src/control/actions';
import type { Database } from '../apps/server/src/db/database';
import type { UserOutcome } from '../apps/server/src/machine/change';
import { actionRequestSchema, putBackRequestSchema, SECOND } from '@scent/core';
import { pino } from 'pino';
import { ZodError } from 'zod';
import { ApiError } from '../apps/server/src/base/api-error';
import { nameOfSetting } from '../apps/server/src/base/clock-watch';
import { actionStanding, submitAction, submitPutBack } from '../apps/server/src/control/actions';
import { MachineLists } from '../apps/server/src/control/machine-list';
import { dismissMiss } from '../apps/server/src/control/misses';
import { createContext, startFleet } from '../apps/server/src/fleet/start-fleet';

/** Unlike TCP, the links here repeat and reorder reports, of which the server rightly warns. */
const OVERTAKEN_REPORT = '"problem":"rev"';

export type Request = { waitSec?: number } & (
  | { kind: 'ping' }
  | { kind: 'poll'; etag?: string }
  | { kind: 'send'; body: ActionRequest | PutBackRequest }
  | { kind: 'lookUp'; id: string }
  | ({ kind: 'dismiss' } & Dismissal)
);

async function route(context: ActionContext, caller: Caller, request: Request): Promise<Answer<unknown>> {
  const waitMs = (request.waitSec ?? 0) * SECOND;
  switch (request.kind) {
    case 'ping':
      return { status: 200 };
    case 'poll': {
      const { etag, list } = await context.lists.poll({ caller, etag: request.etag, waitMs, only: 'fields' });
      return { status: list ? 200 : 304, etag, body: list };
    }
    case 'send': {
      const body = 'action' in request.body
        ? await submitPutBack(context, caller, { ...putBackRequestSchema.parse(request.body), waitMs })
        : await submitAction(context, caller, { ...actionRequestSchema.parse(request.body), waitMs });
      return { status: 200, body };
    }
    case 'lookUp':
      return { status: 200, body: await actionStanding(context, caller, request.id) };
    case 'dismiss':
      await dismissMiss(context, { caller, id: request.machineId }, request);
      return { status: 204 };
  }
}

/** The real server logic on a real SQLite database, with plain calls in place of HTTP and MQTT. */
export class SimServer {
  /** Undefined while it is down. */
  context: ActionContext | undefined;
  /** How far its clock has been stepped from the true time. */
  skewMs = 0;
  readonly errors: string[] = [];
  onOutcome: (outcome: UserOutcome) => void = () => {};
  private run = 0;
  private overdue: (() => void)[] | undefined;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock & { advance: (ms: number) => Promise<void> },
    private readonly send: (serial: string, command: MachineCommand) => void,
  ) {}

  noteError = (error: unknown): void => void this.errors.push(String(error));

  async start(): Promise<void> {
    // Whatever a killed server still had to do never happens.
    const run = ++this.run;
    const after: Clock['after'] = (delayMs, work) => {
      let isCancelled = false;
      const fire = () => this.run === run && !isCancelled && work();
      const cancel = this.clock.after(delayMs, () => (this.overdue ? this.overdue.push(fire) : fire()));
      return () => {
        isCancelled = true;
        cancel();
      };
    };
    const log = pino({ level: 'warn' }, { write: line => line.includes(OVERTAKEN_REPORT) || this.errors.push(line) });
    const context = createContext({
      db: this.db,
      log,
      send: commands => commands.forEach(({ serial, command }) => this.send(serial, command)),
      clock: { now: () => this.now(), monotonic: this.clock.now, after, soon: work => void after(0, work) },
    });
    context.feed.relay = ({ outcomes }) => outcomes.forEach(this.onOutcome);
    this.context = { ...context, lists: new MachineLists(context) };
    await Promise.all([startFleet(context), this.clock.advance(0)]);
  }

  /** By its own clock. */
  now(): number {
    return this.clock.now() + this.skewMs;
  }

  /** What the headers of an answer say. */
  stamp(): Pick<Answer<unknown>, 'serverTime' | 'serverClock'> {
    const reading = this.context?.clockWatch.read();
    return reading ? { serverTime: reading.now, serverClock: nameOfSetting(reading.setting) } : {};
  }

  /** Its timers wait, as on a host that is asleep. */
  async suspendDuring(meanwhile: () => Promise<void>): Promise<void> {
    const overdue: (() => void)[] = this.overdue = [];
    await meanwhile();
    this.overdue = undefined;
    overdue.forEach(fire => fire());
  }

  kill(): void {
    this.context = undefined;
    this.run++;
  }

  /** Undefined while it is down. */
  async answer(caller: Caller, request: Request): Promise<Answer<unknown> | undefined> {
    try {
      return this.context && await route(this.context, caller, request);
    }
    catch (error) {
      if (error instanceof ApiError)
        return { status: error.statusCode };
      if (error instanceof ZodError)
        return { status: 400 };
      this.noteError(error);
      return { status: 500 };
    }
  }
}
