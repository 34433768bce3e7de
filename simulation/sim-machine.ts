import type { MachineCommand, Power, Report, Timer } from '@scent/core';
import type { Flash } from '@scent/simulator';
import type { MachineSession } from '../apps/server/src/fleet/admission';
import type { Context } from '../apps/server/src/fleet/context';
import type { Hop } from './hop';
import type { World } from './world';
import { sameTimer, serialOf } from '@scent/core';
import { Diffuser } from '@scent/simulator';
import { admitMachine } from '../apps/server/src/fleet/admission';
import { linkClosed, takeReport } from '../apps/server/src/fleet/reports';
import { CLEAR_DELAY_MS, createHop } from './hop';

const RECONNECT_MS = 500;

export type State = { power: Power; intensity: number; timer: Timer | null };
export type Moment = State & { at: number };

/** What can change a machine from outside. */
export type MachineEvent = MachineCommand | { type: 'pressed' } | { type: 'plugged' } | { type: 'unplugged' };

export function isSameState(left: State, right: State): boolean {
  return left.power === right.power && left.intensity === right.intensity && sameTimer(left.timer, right.timer);
}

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
  readonly reported: (Moment & Pick<Report, 'boot' | 'rev'> & { madeAt: number; workSec: number[] })[] = [];
  readonly carriedOut: { command: MachineCommand; at: number }[] = [];
  readonly pressedAt: number[] = [];
  onEvent: (event: MachineEvent) => void = () => {};
  cutOff = false;
  private link: { context: Context; session: MachineSession } | undefined;

  constructor(private readonly world: World, readonly id: string, readonly flash: Flash) {
    this.serial = serialOf(flash.secret);
    this.hop = createHop(world.clock);
  }

  get history(): string[] {
    return this.timeline.map(({ power, intensity }) => `${power} ${intensity}`);
  }

  /** Its work totals, counted up to this second. */
  get workSec(): number[] {
    void this.diffuser?.status;
    return [...this.flash.workSec];
  }

  /** It has power and a network, whatever becomes of its messages. */
  get isThere(): boolean {
    return this.diffuser !== undefined && !this.cutOff;
  }

  plugIn(): void {
    const { clock } = this.world;
    const { skewMs } = this;
    this.diffuser ??= new Diffuser({
      flash: this.flash,
      clock: { now: () => clock.now() + skewMs, after: clock.after },
      store: () => this.noteState(),
      onCarriedOut: (command) => {
        this.carriedOut.push({ command, at: clock.now() });
        this.noteState();
        this.onEvent(command);
      },
    });
    this.onEvent({ type: 'plugged' });
    this.connect();
  }

  unplug(): void {
    this.dropLink();
    this.diffuser?.unplugged();
    this.diffuser = undefined;
    this.onEvent({ type: 'unplugged' });
  }

  reboot(): void {
    this.unplug();
    this.plugIn();
  }

  pressButton(): void {
    if (!this.diffuser)
      return;
    this.pressedAt.push(this.world.clock.now());
    this.diffuser.pressButton();
    this.onEvent({ type: 'pressed' });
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

  private noteState(): void {
    const { power, intensity, timer } = this.flash;
    const last = this.timeline.at(-1);
    if (!last || !isSameState(last, this.flash))
      this.timeline.push({ power, intensity, timer, at: this.world.clock.now() });
  }

  private noteReported({ boot, rev, power, intensity, timer: said, workSec = [] }: Report, madeAt: number): void {
    const timer = typeof said === 'object' ? said : null;
    const last = this.reported.at(-1);
    if (power && intensity && (!last || boot > last.boot || (boot === last.boot && rev > last.rev)))
      this.reported.push({ boot, rev, power, intensity, timer, workSec, madeAt, at: this.world.clock.now() });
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
      diffuser.connected((report) => {
        const madeAt = this.world.clock.now();
        this.hop.up.carry(report, (copy) => {
          if (this.link !== link)
            return;
          this.noteReported(copy, madeAt);
          takeReport(context, session, copy).catch(this.world.server.noteError);
        });
      });
    });
  }

  private dropLink(): void {
    if (this.link)
      linkClosed(this.link.context, this.link.session).catch(this.world.server.noteError);
    this.link = undefined;
    this.diffuser?.disconnected();
  }
}
