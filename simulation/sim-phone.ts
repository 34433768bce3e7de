import { MachineControl } from '../apps/mobile/src/stores/machines/machine-control';
import { createHop } from './hop';

let idsMade = 0;

/** The app's real control logic, with a clock that can be wrong and can sleep. */
export class SimPhone {
  hop;
  control;
  notices = [];
  signOuts = 0;
  /** How far the phone's date is from the true time. */
  skewMs = 0;
  /** Answers in the server's place, as a refusal by its HTTP layer would. */
  intercept = _request => undefined;
  onAnswered = (_request, _answer) => {};
  lastIds = [];
  asleepSince;

  private seq = 0;
  private sleptMs = 0;
  private frozen = [];

  constructor(private readonly world, readonly caller, clientId) {
    const { clock } = world;
    this.hop = createHop(clock);
    const now = () => (this.asleepSince ?? clock.now()) - this.sleptMs - 1.7e12;
    const after = (delayMs, run) => {
      const dueAt = now() + delayMs;
      let cancel;
      const fire = () => this.whenAwake(() => cancel && (now() >= dueAt ? run() : cancel = clock.after(dueAt - now(), fire)));
      cancel = clock.after(delayMs, fire);
      return () => cancel = void cancel?.();
    };
    this.control = new MachineControl({
      clock: { now, after },
      wallNow: () => clock.now() + this.skewMs,
      random: () => 0.5,
      numberTap: (count) => {
        this.lastIds = Array.from({ length: count }, () => `00000000-0000-4000-8000-${String(++idsMade).padStart(12, '0')}`);
        return { clientId, seq: ++this.seq, ids: this.lastIds };
      },
      transport: {
        poll: (request, signal) => this.call({ kind: 'poll', ...request }, signal),
        send: (body, signal) => this.call({ kind: 'send', body }, signal),
        ping: signal => this.call({ kind: 'ping' }, signal),
      },
      onNotice: notice => this.notices.push(notice),
      onSignedOut: () => this.signOuts++,
    });
  }

  get state() {
    return this.control.store.getState();
  }

  /** The notices that become toasts. */
  get toasts() {
    return this.notices.filter(({ kind }) => kind !== 'confirmed' && kind !== 'group_finished');
  }

  entry(machine) {
    return this.state.entries.get(machine.id);
  }

  switch(machine, power) {
    this.control.set(machine.id, { type: 'power', payload: { power } });
  }

  /** Every value that the machine's switch shows from now on. */
  watchSwitch(machine) {
    const shown = [this.entry(machine).shown.power];
    this.control.store.subscribe(() => shown.at(-1) !== this.entry(machine).shown.power && shown.push(this.entry(machine).shown.power));
    return shown;
  }

  /** With `asleep`, no code runs and the monotonic clock stands still, as on a locked phone. */
  leave({ asleep }) {
    this.control.pause();
    if (asleep)
      this.asleepSince ??= this.world.clock.now();
  }

  comeBack() {
    this.sleptMs += this.world.clock.now() - (this.asleepSince ?? this.world.clock.now());
    this.asleepSince = undefined;
    this.frozen.splice(0).forEach(run => run());
    this.control.resume();
  }

  private whenAwake(run) {
    return this.asleepSince === undefined ? run() : this.frozen.push(run);
  }

  /** Aborting only stops the waiting. A request that is on its way still arrives. */
  private call(sent, signal) {
    const { server, clock } = this.world;
    return new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error('aborted')));
      this.hop.up.carry(sent, async (request) => {
        const answer = server.context && (this.intercept(request) ?? await server.answer(this.caller, request));
        if (answer)
          this.onAnswered(request, answer);
        this.hop.down.carry({ kind: request.kind, answer: answer && { ...answer, serverTime: clock.now() } }, copy =>
          this.whenAwake(() => (copy.answer ? resolve(copy.answer) : reject(new Error('connection refused')))));
      });
    });
  }
}
