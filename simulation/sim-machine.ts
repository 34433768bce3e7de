import { Diffuser } from '@scent/simulator';
import { admitMachine } from '../apps/server/src/fleet/admission';
import { linkClosed, takeReport } from '../apps/server/src/fleet/reports';
import { createHop } from './hop';

const RECONNECT_MS = 500;

/** The real simulated diffuser, on a link whose faults a test controls. */
export class SimMachine {
  hop;
  diffuser;
  /** How far its clock is from the true time. */
  skewMs = 0;
  /** Every state that it has been in, in order. */
  history = [];
  carriedOut = [];
  private link;
  private cutOff = false;

  constructor(private readonly world, readonly id, readonly flash) {
    this.hop = createHop(world.clock);
  }

  plugIn() {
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

  unplug() {
    this.dropLink();
    this.diffuser = undefined;
  }

  reboot() {
    this.unplug();
    this.plugIn();
  }

  /** It keeps its power and loses its network, until `reconnect`. */
  disconnect() {
    this.cutOff = true;
    this.dropLink();
  }

  reconnect() {
    this.cutOff = false;
    this.dropLink();
    this.connect();
  }

  serverDied() {
    this.dropLink();
    this.connect(RECONNECT_MS);
  }

  /** A command that was held up arrives even after a reconnection, which is harsher than TCP. */
  deliver(command) {
    if (this.link)
      this.hop.down.carry(command, copy => this.diffuser?.receive(copy));
  }

  private noteState() {
    const { power, intensity } = this.flash;
    if (this.history.at(-1) !== `${power} ${intensity}`)
      this.history.push(`${power} ${intensity}`);
    return this.history.length - 1;
  }

  private connect(delayMs = 5) {
    this.world.clock.after(delayMs, async () => {
      const { diffuser } = this;
      const { context } = this.world.server;
      if (!diffuser || this.cutOff || this.link)
        return;
      if (!context)
        return this.connect(RECONNECT_MS);
      const link = this.link = { context, session: await admitMachine(context, diffuser.serial, this.flash.binding.claim) };
      diffuser.connected(report => this.hop.up.carry(report, copy => this.link === link && takeReport(context, link.session, JSON.stringify(copy))));
    });
  }

  private dropLink() {
    if (this.link)
      void linkClosed(this.link.context, this.link.session);
    this.link = undefined;
    this.diffuser?.disconnected();
  }
}
