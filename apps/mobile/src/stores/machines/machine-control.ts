import type { BatchAnswer, BatchItem, Clock, FailureReason, Machine, MachineList, Outcome, Setting, SettingType } from '@scent/core';
import type { StoreApi } from 'zustand/vanilla';
import type { Tap } from './machine-entry';
import type { MachinesState, NamedSetting, Notice } from './machines-state';
import type { BatchParts } from './tap-batch';
import type { Answer, Transport } from './transport';
import { isSettled, MINUTE } from '@scent/core';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { initialState, membersIn } from './machines-state';
import { Poller } from './poller';
import { ServerClock } from './server-clock';
import { StateChange } from './state-change';
import { TapBatch } from './tap-batch';

/** One failed poll is a blip. The offline banner needs two. */
const FAILURES_UNTIL_UNREACHABLE = 2;

export type ControlParts = {
  transport: Transport;
  /** Monotonic. */
  clock: Clock;
  wallNow: () => number;
  random: () => number;
  /** Gives a tap its place in this install's order, and an id for each of its commands. */
  numberTap: (commands: number) => { clientId: string; seq: number; ids: string[] };
  cached?: Machine[];
  onNotice: (notice: Notice) => void;
  onSignedOut: () => void;
};

/** A tap whose ending the user has not been shown yet. */
type Pending = { machineId: string; tap: Tap; batch: TapBatch };

const keyOf = (machineId: string, { type }: Setting): string => `${machineId} ${type}`;

/** Switches machines and keeps the store true to them. Plain TypeScript: its clocks and transport are passed in. */
export class MachineControl {
  readonly store: StoreApi<MachinesState>;

  private readonly serverClock: ServerClock;
  private readonly poller: Poller;
  private readonly batchParts: BatchParts;
  private readonly pending = new Map<string, Pending>();
  private readonly batches = new Set<TapBatch>();
  /** Batches that ran out while the app was away. They may have succeeded, so the server is asked first. */
  private overdue: TapBatch[] = [];
  private caughtUp = true;
  private active = false;
  private pollFailed = false;

  constructor(private readonly parts: ControlParts) {
    const { transport, clock, wallNow, random } = parts;
    this.serverClock = new ServerClock(clock);
    this.store = createStore(() => initialState(parts.cached, this.currentMinute()));
    this.poller = new Poller({ transport, clock, random, onAnswer: answer => this.takePoll(answer), onFailure: inARow => this.takePollFailure(inARow) });
    this.batchParts = {
      transport,
      clock,
      wallNow,
      serverClock: this.serverClock,
      onAnswer: (batch, answer) => this.takeAnswer(batch, answer),
      onDeadline: batch => this.takeDeadline(batch),
    };
    this.update(change => this.dropEndedGrants(change));
  }

  /** Call it at the start, and on each return from the background. */
  resume(): void {
    if (this.active)
      return;
    this.active = true;
    this.serverClock.forget();
    this.update(change => change.state.server = 'unknown');
    [...this.batches].forEach(batch => batch.returnFromBackground());
    this.poller.start();
  }

  pause(): void {
    this.active = false;
    this.caughtUp = false;
    this.poller.stop();
    this.batches.forEach(batch => batch.enterBackground());
  }

  /** Ends everything: overlays drop, and nothing is sent again. */
  stop(): void {
    this.pause();
    this.overdue = [];
    this.update((change) => {
      for (const pending of [...this.pending.values()]) {
        change.dropOverlay(pending.machineId, pending.tap);
        this.release(pending);
      }
      change.state.group = null;
    });
  }

  set(machineIds: string | string[], setting: Setting): void {
    this.tap([machineIds].flat(), setting, 'none');
  }

  setGroup(machineIds: string[], setting: Setting): void {
    this.tap(machineIds, setting, 'new');
  }

  /** Addresses only the machines of the group that failed. */
  retryGroup(): void {
    const { group } = this.store.getState();
    if (group)
      this.tap(membersIn(group, 'failed'), group.setting, 'same');
  }

  /** Asks again for what these machines missed. It is only ever the user who calls for this. */
  retry(missed: Pick<NamedSetting, 'machineId' | 'setting'>[]): void {
    const { entries, group } = this.store.getState();
    const bySetting = new Map<Setting, string[]>();
    for (const { machineId, setting } of missed) {
      if (entries.get(machineId)?.missed[setting.type]?.setting !== setting)
        continue;
      const machineIds = bySetting.get(setting) ?? [];
      machineIds.push(machineId);
      bySetting.set(setting, machineIds);
    }
    bySetting.forEach((machineIds, setting) => this.tap(machineIds, setting, setting === group?.setting ? 'same' : 'none'));
  }

  dismissMiss(machineId: string, type: SettingType): void {
    this.update(change => change.dropMiss(machineId, type));
  }

  dismissGroup(): void {
    this.store.setState({ group: null });
  }

  /** For a machine that another call has answered with. */
  takeMachine(machine: Machine): void {
    this.update(change => change.takeMachine(machine));
  }

  /** For a machine that this phone has removed. */
  forgetMachine(machineId: string): void {
    this.update(change => change.remove(machineId));
    this.refresh();
  }

  refresh(): void {
    if (this.active)
      this.poller.start();
  }

  /** Unix ms, by the server's clock where that is known. */
  now(): number {
    return this.serverClock.at(this.parts.clock.now()) ?? this.parts.wallNow();
  }

  private tap(machineIds: string[], setting: Setting, group: 'none' | 'new' | 'same'): void {
    const { entries } = this.store.getState();
    const listed = machineIds.filter(id => entries.has(id));
    if (listed.length === 0)
      return;
    const { ids, ...order } = this.parts.numberTap(listed.length);
    const items = listed.map((machineId, index): BatchItem => ({ id: ids[index]!, machineId, ...setting }));
    const batch = new TapBatch(this.batchParts, items, order);
    this.batches.add(batch);
    this.update((change) => {
      if (group === 'new')
        change.state.group = { setting, members: new Map() };
      for (const { id, machineId } of items) {
        const older = this.pending.get(keyOf(machineId, setting));
        if (older)
          this.release(older);
        const tap = { id, setting };
        this.pending.set(keyOf(machineId, setting), { machineId, tap, batch });
        change.openTap(machineId, tap, { inGroup: group !== 'none' });
      }
    });
    batch.send();
  }

  /** Nothing is sent again once it has settled. */
  private release({ machineId, tap, batch }: Pending): void {
    this.pending.delete(keyOf(machineId, tap.setting));
    batch.open.delete(tap.id);
    if (batch.open.size === 0) {
      batch.stop();
      this.batches.delete(batch);
    }
  }

  private pendingFor({ id, machineId }: Pick<Outcome, 'id' | 'machineId'>): Pending | undefined {
    for (const batch of this.batches) {
      const item = batch.open.get(id);
      if (item)
        return this.pending.get(keyOf(machineId, item));
    }
  }

  private takeOutcome(change: StateChange, outcome: Outcome): void {
    const pending = this.pendingFor(outcome);
    if (pending && isSettled(outcome) && outcome.reason !== 'expired') {
      this.release(pending);
      change.endTap(pending.tap, outcome);
    }
    else if (!pending && outcome.state === 'acked') {
      change.takeLateAck(outcome);
    }
  }

  private fail(change: StateChange, batch: TapBatch, reason: FailureReason): void {
    for (const { id, machineId } of [...batch.open.values()])
      this.takeOutcome(change, { id, machineId, state: 'failed', reason });
  }

  private takeDeadline(batch: TapBatch): void {
    this.update((change) => {
      if (this.caughtUp)
        return this.fail(change, batch, batch.trouble);
      this.overdue.push(batch);
      for (const item of batch.open.values())
        change.dropOverlay(item.machineId, { id: item.id, setting: item });
    });
  }

  private takeAnswer(batch: TapBatch, { status, body }: Answer<BatchAnswer>): void {
    if (status === 401)
      return this.signOut();
    // An answer leaves out the machines that the user may no longer see. Their cached state must not be uncovered.
    const answered = new Set(body?.machines.map(({ id }) => id));
    const gone = body?.commands.filter(({ machineId }) => !answered.has(machineId)) ?? [];
    this.update((change) => {
      body?.machines.forEach(machine => change.takeMachine(machine));
      gone.forEach(({ machineId }) => change.remove(machineId));
      body?.commands.forEach(outcome => this.takeOutcome(change, outcome));
      // Asking again can't cure these. Any other status is worth the next repeat.
      if (status === 400 || status === 413)
        this.fail(change, batch, 'invalid');
    });
    if (gone.length > 0) {
      this.poller.forgetTag();
      this.refresh();
    }
  }

  private takePoll({ status, body, serverTime }: Answer<MachineList>): void {
    if (status === 401)
      return this.signOut();
    this.serverClock.note(serverTime);
    const reconnected = this.pollFailed;
    this.pollFailed = false;
    this.update((change) => {
      change.state.server = status === 429 ? 'unknown' : 'reachable';
      if (body) {
        change.takeList(body);
        body.commands.forEach(outcome => this.takeOutcome(change, outcome));
      }
      this.finishCatchingUp(change);
    });
    if (reconnected)
      this.batches.forEach(batch => batch.send());
  }

  private takePollFailure(inARow: number): void {
    this.pollFailed = true;
    if (inARow < FAILURES_UNTIL_UNREACHABLE)
      return;
    this.update((change) => {
      change.state.server = 'unreachable';
      this.dropEndedGrants(change);
      this.finishCatchingUp(change, 'network');
    });
  }

  private finishCatchingUp(change: StateChange, reason?: FailureReason): void {
    this.caughtUp = true;
    change.state.minute = this.currentMinute();
    this.overdue.splice(0).forEach(batch => this.fail(change, batch, reason ?? batch.trouble));
  }

  /** The server takes these off the list. Without it, the phone must. */
  private dropEndedGrants(change: StateChange): void {
    for (const { confirmed: { id, grant } } of [...change.state.entries.values()]) {
      if (grant && Date.parse(grant.endsAt) <= this.now()) {
        change.remove(id);
        this.poller.forgetTag();
      }
    }
  }

  private signOut(): void {
    this.stop();
    this.parts.onSignedOut();
  }

  private currentMinute(): number {
    return Math.floor(this.now() / MINUTE) * MINUTE;
  }

  private update(edit: (change: StateChange) => void): void {
    const before = this.store.getState();
    const change = new StateChange(before);
    edit(change);
    if (shallow(change.state, before))
      return;
    this.store.setState(change.state, true);
    change.notices.forEach(this.parts.onNotice);
  }
}
