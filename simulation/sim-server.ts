import { batchRequestSchema } from '@scent/core';
import { pino } from 'pino';
import { MachineLists } from '../apps/server/src/control/machine-list';
import { submitCommands } from '../apps/server/src/control/submit-commands';
import { createContext, startFleet } from '../apps/server/src/fleet/start-fleet';

/** The real server logic on a real SQLite database, with plain calls in place of HTTP and MQTT. */
export class SimServer {
  /** Undefined while it is down. */
  context;
  errors = [];
  onOutcome = (_outcome) => {};
  private lists;

  constructor(private readonly db, private readonly clock, private readonly send) {}

  async start() {
    // Whatever a killed server still had to do never happens.
    const run = {};
    const after = (delayMs, work) => this.clock.after(delayMs, () => this.context === run.context && work());
    const log = pino({ level: 'warn' }, { write: line => this.errors.push(line) });
    this.context = run.context = createContext({ db: this.db, log, send: commands => commands.forEach(({ serial, command }) => this.send(serial, command)), clock: { now: this.clock.now, monotonic: this.clock.now, after, soon: work => after(0, work) } });
    this.context.feed.relay = ({ outcomes }) => outcomes.forEach(this.onOutcome);
    this.lists = new MachineLists(this.context);
    await Promise.all([startFleet(this.context), this.clock.advance(0)]);
  }

  kill() {
    this.context = undefined;
  }

  async answer(caller, request) {
    if (request.kind === 'send')
      return { status: 200, body: await submitCommands(this.context, caller, batchRequestSchema.parse(request.body)) };
    if (request.kind === 'ping')
      return { status: 200 };
    const { etag, list } = await this.lists.poll({ caller, etag: request.etag, waitMs: request.waitSec * 1000, changesOnly: true });
    return { status: list ? 200 : 304, etag, body: list };
  }
}
