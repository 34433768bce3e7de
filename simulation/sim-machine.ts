import type { MachineCommand, Power, Report } from '@scent/core';
import type { Flash } from '@scent/simulator';
import type { MachineSession } from '../apps/server/src/fleet/admission';
import type { Context } from '../apps/server/src/fleet/context';
import type { Hop } from './hop';
import type { World } from './world';
import { serialOf } from '@scent/core';
import { Diffuser } from '@scent/simulator';
import { admitMachine } from '../apps/server/src/fleet/admission';
import { linkClosed, takeReport } from '../apps/server/src/fleet/reports';
import { CLEAR_DELAY_MS, createHop } from './hop';

const RECONNECT_MS = 500;

export type State = { power: Power; intensity: number };
export type Moment = State & { at: number };

export const nameOf = ({ power, intensity }: State): string => `${power} ${intensity}`;

/** The real simulated diffuser, on a link whose faults a test controls. */
export class SimMachine {
  readonly serial: string;
  readonly hop: Hop<Report, MachineCommand>;
  diffuser: Diffuser | undefined;
  /** How far its clock is from the true time. */
  skewMs = 0;
  /** Every state that it has been in, from when. */
  readonly timeline: Moment[] = [];
  /** The newest state that had reached the server, from when. */
  readonly reported: (Moment & Pick<Report, 'boot' | 'rev'>)[] = [];
  readonly carriedOut: { command: MachineCommand; at: number; stateIndex: number }[] = [];
  readonly pressedAt: number[] = [];
  private link: { context: Context; session: MachineSession } | undefined;
  private cutOff = false;

  constructor(private readonly world: World, readonly id: string, readonly flash: Flash) {
    this.serial = serialOf(flash.secret);
    this.hop = createHop(world.clock);
  }

  get history(): string[] {
    return this.timeline.map(nameOf);
  }

  plugIn(): void {
    const { clock } = this.world;
    const { skewMs } = this;
    this.diffuser ??= new Diffuser({
      flash: this.flash,
      clock: { now: () => clock.now() + skewMs, after: clock.after },
      store: () => this.noteState(),
      onCarriedOut: command => this.carriedOut.push({ command, at: clock.now(), stateIndex: this.noteState() }),
    });
    this.connect();
  }

  unplug(): void {
    this.dropLink();
    this.diffuser?.unplugged();
    this.diffuser = undefined;
  }

  reboot(): void {
    this.unplug();
    this.plugIn();
  }

  pressButton(): void {
    this.pressedAt.push(this.world.clock.now());
    this.diffuser?.pressButton();
  }

  /** It keeps its power and loses its network, until `reconnect`. */
  disconnect(): void {
    this.cutOff = true;
    this.dropLink();
  }

  reconnect(): void {
    this.cutOff = false;
    this.dropLink();
    this.connect();
  }

  serverDied(): void {
    this.dropLink();
    this.connect(RECONNECT_MS);
  }

  /** A command that was held up arrives even after a reconnection, which is harsher than TCP. */
  deliver(command: MachineCommand): void {
    if (this.link)
      this.hop.down.carry(command, copy => this.diffuser?.receive(copy));
  }

  private noteState(): number {
    const { power, intensity } = this.flash;
    const last = this.timeline.at(-1);
    if (last?.power !== power || last.intensity !== intensity)
      this.timeline.push({ power, intensity, at: this.world.clock.now() });
    return this.timeline.length - 1;
  }

  private noteReported({ boot, rev, power, intensity }: Report): void {
    const last = this.reported.at(-1);
    if (power && intensity && (!last || boot > last.boot || (boot === last.boot && rev > last.rev)))
      this.reported.push({ boot, rev, power, intensity, at: this.world.clock.now() });
  }

  private connect(delayMs = CLEAR_DELAY_MS): void {
    this.world.clock.after(delayMs, async () => {
      const { diffuser } = this;
      const { context } = this.world.server;
      if (!diffuser || this.cutOff || this.link)
        return;
      const session = context && await admitMachine(context, this.serial, this.flash.binding?.claim ?? '');
      if (!context || !session)
        return this.connect(RECONNECT_MS);
      const link = this.link = { context, session };
      diffuser.connected(report => this.hop.up.carry(report, (copy) => {
        if (this.link !== link)
          return;
        this.noteReported(copy);
        void takeReport(context, session, copy);
      }));
    });
  }

  private dropLink(): void {
    if (this.link)
      void linkClosed(this.link.context, this.link.session);
    this.link = undefined;
    this.diffuser?.disconnected();
  }
}
