import type { Cancel, Clock, Power } from '@scent/core';
import type { MachineEntry } from '../apps/mobile/src/stores/machines/machine-entry';
import type { MachinesState, Saved } from '../apps/mobile/src/stores/machines/machines-state';
import type { Notice } from '../apps/mobile/src/stores/machines/notices';
import type { Answer } from '../apps/mobile/src/stores/machines/transport';
import type { Caller } from '../apps/server/src/accounts/caller';
import type { Hop, Lane } from './hop';
import type { Request } from './sim-server';
import type { World } from './world';
import { SECOND } from '@scent/core';
import { verdictsOf } from '../apps/mobile/src/stores/machines/group';
import { MachineControl } from '../apps/mobile/src/stores/machines/machine-control';
import { tapsToSave } from '../apps/mobile/src/stores/machines/machines-state';
import { createHop } from './hop';

/** As the app's HTTP client has it, for a call that the control logic doesn't time itself. */
const CALL_TIMEOUT_MS = 15 * SECOND;

/** TCP's handshake and TLS 1.2's. */
const ROUND_TRIPS_TO_CONNECT = 3;
const NO_ANSWER = new Error('No answer');

type Reply = { kind: Request['kind']; answer: Answer<unknown> | undefined };
type Listener = (state: MachinesState, before: MachinesState) => void;

let idsMade = 0;

/** The app's real control logic, with a clock that can be wrong and can sleep. */
export class SimPhone {
  readonly hop: Hop<Request, Reply>;
  control: MachineControl;
  readonly notices: Notice[] = [];
  readonly tapIds: string[] = [];
  signOuts = 0;
  /** How far the phone's date is from the true time. */
  skewMs = 0;
  inFront = false;
  /** Of a slow link, on top of whatever its lanes do. */
  roundTripMs = 0;
  /** An answered call leaves its connection open for the next. A failed or aborted one doesn't. */
  idleConnections = 0;
  /** Answers in the server's place, as a refusal by its HTTP layer would. */
  intercept: (request: Request) => Answer<unknown> | undefined = () => undefined;
  onAnswered: (request: Request, answer: Answer<unknown>) => void = () => {};

  private readonly listeners: Listener[] = [];
  private run = 0;
  private asleepSince: number | undefined;
  private sleptMs = 0;
  private frozen: (() => void)[] = [];

  constructor(private readonly world: World, readonly caller: Caller, private readonly clientId: string) {
    this.hop = createHop(world.clock);
    this.control = this.launch({});
  }

  get state(): MachinesState {
    return this.control.store.getState();
  }

  /** What its two clocks say: one stands still in its sleep, and the other can be set. */
  get clocks(): { awakeMs: number; date: number } {
    const now = this.world.clock.now();
    return { awakeMs: (this.asleepSince ?? now) - this.sleptMs - 1.7e12, date: now + this.skewMs };
  }

  /** The notices that become toasts. */
  get toasts(): Notice[] {
    return this.notices.filter(({ kind }) => kind !== 'confirmed' && kind !== 'group_finished');
  }

  /** What the result bar counts. */
  get result() {
    const { group, entries } = this.state;
    return group && verdictsOf(group, entries, this.control.now());
  }

  entry(machine: { id: string }): MachineEntry | undefined {
    return this.state.entries.get(machine.id);
  }

  switch(machine: { id: string }, power: Power): void {
    this.control.set(machine.id, { type: 'power', payload: { power } });
  }

  /** Also through restarts of the app. */
  watch(listener: Listener): void {
    this.listeners.push(listener);
  }

  /** Every value that the machine's switch shows from now on. */
  watchSwitch(machine: { id: string }): (Power | undefined)[] {
    const shown = [this.entry(machine)?.shown.power];
    this.watch(() => {
      const power = this.entry(machine)?.shown.power;
      if (power !== shown.at(-1))
        shown.push(power);
    });
    return shown;
  }

  /** With `asleep`, no code runs and the monotonic clock stands still, as on a locked phone. */
  leave({ asleep }: { asleep: boolean }): void {
    this.inFront = false;
    this.idleConnections = 0;
    this.control.pause();
    if (asleep)
      this.asleepSince ??= this.world.clock.now();
  }

  comeBack(): void {
    const now = this.world.clock.now();
    this.sleptMs += now - (this.asleepSince ?? now);
    this.asleepSince = undefined;
    this.frozen.splice(0).forEach(run => run());
    this.control.resume();
    this.inFront = true;
  }

  /** The app is killed, and only what it has saved is left. `comeBack` opens it again. */
  close(): void {
    const { state } = this;
    const machines = Array.from(state.entries.values(), ({ confirmed }) => confirmed);
    this.inFront = false;
    this.idleConnections = 0;
    this.frozen = [];
    this.control = this.launch(JSON.parse(JSON.stringify({ machines, ...tapsToSave(state) })) as Saved);
    this.listeners.forEach(listener => listener(this.state, state));
  }

  private launch(saved: Saved): MachineControl {
    const run = ++this.run;
    const call = <Body>(request: Request, signal?: AbortSignal) => this.call<Body>(run, request, signal);
    const control = new MachineControl({
      saved,
      clock: this.monotonicClock(run),
      wallNow: () => this.clocks.date,
      random: () => 0.5,
      numberTap: () => {
        const id = `00000000-0000-4000-8000-${String(++idsMade).padStart(12, '0')}`;
        return { id, clientId: this.clientId, seq: this.tapIds.push(id) };
      },
      transport: {
        poll: ({ etag }, { waitSec, signal }) => call({ kind: 'poll', etag, waitSec }, signal),
        send: (body, { waitSec, signal }) => call({ kind: 'send', body, waitSec }, signal),
        lookUp: ({ id }, { signal }) => call({ kind: 'lookUp', id }, signal),
        dismiss: dismissal => call({ kind: 'dismiss', ...dismissal }),
        ping: ({ signal }) => call({ kind: 'ping' }, signal),
      },
      onNotice: notice => this.notices.push(notice),
      onSignedOut: () => this.signOuts++,
    });
    control.store.subscribe((state, before) => this.listeners.forEach(listener => listener(state, before)));
    return control;
  }

  private monotonicClock(run: number): Clock {
    const { clock } = this.world;
    const now = () => this.clocks.awakeMs;
    const after = (delayMs: number, work: () => void): Cancel => {
      const dueAt = now() + delayMs;
      let cancel: Cancel | undefined;
      const fire = () => this.whenAwake(run, () => {
        if (cancel && now() >= dueAt)
          work();
        else if (cancel)
          cancel = clock.after(dueAt - now(), fire);
      });
      cancel = clock.after(delayMs, fire);
      return () => cancel = void cancel?.();
    };
    return { now, after };
  }

  private whenAwake(run: number, work: () => void): void {
    if (run !== this.run)
      return;
    if (this.asleepSince === undefined)
      work();
    else
      this.frozen.push(work);
  }

  private later(delayMs: number, work: () => void): void {
    if (delayMs > 0)
      this.world.clock.after(delayMs, work);
    else
      work();
  }

  /** Once a request is on its way, aborting only stops the waiting: it still arrives. */
  private call<Body>(run: number, sent: Request, signal?: AbortSignal): Promise<Answer<Body>> {
    const { server, clock } = this.world;
    const connectMs = this.idleConnections > 0 ? 0 : ROUND_TRIPS_TO_CONNECT * this.roundTripMs;
    this.idleConnections = Math.max(0, this.idleConnections - 1);
    return new Promise((resolve, reject) => {
      let isOver = false;
      const end = (answer?: Answer<unknown>) => {
        this.idleConnections += Number(answer !== undefined && !isOver);
        isOver = true;
        return answer ? resolve(answer as Answer<Body>) : reject(NO_ANSWER);
      };
      const serve = async (request: Request) => {
        const answer = server.context && (this.intercept(request) ?? await server.answer(this.caller, request));
        if (answer)
          this.onAnswered(request, answer);
        const reply = { kind: request.kind, answer: answer && { ...answer, ...server.stamp() } };
        this.cross(this.hop.down, reply, copy => this.whenAwake(run, () => end(copy.answer)));
      };
      if (signal)
        signal.addEventListener('abort', () => end());
      else
        clock.after(CALL_TIMEOUT_MS, () => this.whenAwake(run, end));
      this.later(connectMs, () => isOver || run !== this.run || this.cross(this.hop.up, sent, serve));
    });
  }

  private cross<Message>(lane: Lane<Message>, message: Message, deliver: (copy: Message) => unknown): void {
    lane.carry(message, copy => this.later(this.roundTripMs / 2, () => deliver(copy)));
  }
}
