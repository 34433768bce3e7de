import type { ActivityDetail, Clock, Machine, Setting, SettingType } from '@scent/core';
import type { StoreApi } from 'zustand/vanilla';
import type { Tap } from './attempt';
import type { Wish } from './gestures';
import type { PutBackPlan, Skipped, Target } from './group';
import type { MachinesState, Saved } from './machines-state';
import type { Notice } from './notices';
import type { TapRequest } from './tap-sender';
import type { Transport } from './transport';
import { asSetting, COMMAND_LIFETIME_MS } from '@scent/core';
import { createStore } from 'zustand/vanilla';
import { LinkPace } from '../../lib/api/link-pace';
import { Alarm, untilNextChange } from './alarm';
import { idOf, LastGesture, newAttempt, newGroup, retriesOfMarks, retriesOfResult } from './gestures';
import { planOf, putBackPlan } from './group';
import { LiveList } from './live-list';
import { initialState } from './machines-state';
import { noticesOf } from './notices';
import { OpenTaps } from './open-taps';
import { ServerTime } from './server-time';
import { StateChange } from './state-change';

export type ControlParts = {
  transport: Transport;
  /** Monotonic. */
  clock: Clock;
  wallNow: () => number;
  random: () => number;
  /** Gives a tap its id, and its place in this install's order. */
  numberTap: () => Pick<TapRequest, 'id' | 'clientId' | 'seq'>;
  saved?: Saved;
  /** Given if other calls time themselves by it too. */
  pace?: LinkPace;
  /** The server has answered for the list, which it does every few seconds. */
  onListAnswer?: () => void;
  onNotice: (notice: Notice) => void;
  onSignedOut: () => void;
};

/** Switches machines and keeps the store true to them. Plain TypeScript: its clocks and transport are passed in. */
export class MachineControl {
  readonly store: StoreApi<MachinesState>;

  private readonly serverTime: ServerTime;
  private readonly list: LiveList;
  private readonly openTaps: OpenTaps;
  private readonly lastGesture: LastGesture;
  private readonly alarm: Alarm;

  constructor(private readonly parts: ControlParts) {
    const { transport, clock, wallNow, random, saved = {}, pace = new LinkPace() } = parts;
    this.serverTime = new ServerTime(clock);
    this.lastGesture = new LastGesture(clock, wallNow);
    this.alarm = new Alarm(clock, () => this.update(change => change.passTime()));
    this.store = createStore(() => initialState(saved, { wallNow: wallNow(), now: clock.now() }));
    const shared = {
      transport,
      clock,
      wallNow,
      pace,
      serverTime: this.serverTime,
      update: (edit: (change: StateChange) => void) => this.update(edit),
      onSignedOut: () => this.signOut(),
    };
    const list = this.list = new LiveList({
      ...shared,
      random,
      state: this.store.getState,
      onSignOfLife: () => this.openTaps.noteSignOfLife(),
      onAnswer: (how) => {
        this.openTaps.notePollAnswer(how);
        parts.onListAnswer?.();
      },
    });
    this.openTaps = new OpenTaps({
      ...shared,
      listTag: () => list.tag,
      onListOutdated: () => list.reload(),
      onOverdue: ({ linkIsDown }) => (linkIsDown ? list.refresh() : list.askAboutUnheardTaps()),
    });
    this.update((change) => {
      list.dropEndedGrants(change);
      change.passTime();
    });
  }

  /** Call it at the start, and on each return from the background. */
  resume(): void {
    if (this.list.running)
      return;
    this.serverTime.forget();
    this.list.start();
    this.update((change) => {
      change.state.server = 'unknown';
      change.tellAll(() => ({ type: 'returned' }));
      change.passTime();
    });
    this.openTaps.returnFromBackground();
  }

  pause(): void {
    this.list.stop();
    this.update(change => change.tellAll(({ verdicts }, type) => (
      verdicts[type]?.kind === 'waiting' ? { type: 'left' } : undefined
    )));
    this.openTaps.enterBackground();
  }

  /** Ends everything: overlays drop, and nothing is sent again. */
  stop(): void {
    this.list.stop();
    this.openTaps.stop();
    this.update((change) => {
      change.state.entries.forEach((_entry, machineId) => change.edit(machineId, () => ({ attempts: {} })));
      change.state.group = null;
    });
  }

  /** `basedOn` is the `order` of the ask that an edit was made from. The server refuses it if that is outdated. */
  set(machineIds: string | string[], setting: Setting, terms: { basedOn?: number } = {}): void {
    this.gesture([{ targets: targetsOf([machineIds].flat(), setting), terms }]);
  }

  /** As `set`, with a result for the bar. `also` asks more of some of these machines, within that one result. */
  setGroup(machineIds: string[], setting: Setting, also?: { machineIds: string[]; setting: Setting }): void {
    const asked = [{ machineIds, setting }, ...also ? [also] : []];
    const wishes = asked.map(each => ({ targets: targetsOf(each.machineIds, each.setting), terms: {} }));
    this.gesture(wishes, { changed: 0, unknown: 0 });
  }

  /** Addresses only the machines of the result that missed it. */
  retryGroup(): void {
    this.gesture(retriesOfResult(this.store.getState(), this.now()));
  }

  /** Asks again for what these machines are still marked for. It is only ever the user who calls for this. */
  retry(missed: Target[]): void {
    this.gesture(retriesOfMarks(this.store.getState(), missed));
  }

  putBackGroup(): void {
    const { group, entries } = this.store.getState();
    const plan = group && putBackPlan(group, entries, this.now());
    if (plan)
      this.putBack(plan);
  }

  /** With `includeChanged`, every machine is asked for what it had before, whatever has happened since. */
  putBackActivity({ entry: { id, type }, machines }: ActivityDetail, terms: { includeChanged?: boolean } = {}): void {
    this.putBack(planOf(id, machines.map(({ machineId, before, putBack: unlessChanged }) => {
      const putBack = terms.includeChanged ? before ?? 'before_unknown' : unlessChanged;
      return { machineId, putBack: typeof putBack === 'string' ? putBack : asSetting(type, putBack) };
    })), terms);
  }

  /** The mark goes at once, and comes back if the server can't be told. */
  dismissMiss(machineId: string, type: SettingType): void {
    const at = this.store.getState().entries.get(machineId)?.confirmed.missed.find(miss => miss.type === type)?.at;
    this.update((change) => {
      change.tell({ machineId, type }, { type: 'dismissed' });
      if (at)
        change.edit(machineId, ({ dismissed }) => ({ dismissed: [...dismissed, at] }));
    });
    if (!at)
      return;
    void this.parts.transport.dismiss({ machineId, type, at }).catch(() => undefined).then((answer) => {
      if (answer?.status === 204)
        return;
      this.update(change => change.edit(machineId, ({ dismissed }) => (
        { dismissed: dismissed.filter(each => each !== at) }
      )));
      this.parts.onNotice({ kind: 'not_dismissed' });
    });
  }

  dismissRefusal(machineId: string, type: SettingType): void {
    this.update(change => change.tell({ machineId, type }, { type: 'dismissed' }));
  }

  dismissGroup(): void {
    this.store.setState({ group: null });
  }

  /** For a machine that another call has answered with. */
  takeMachine(machine: Machine): void {
    this.update(change => change.takePatch(machine.id, machine));
  }

  /** For a machine that this phone has removed. */
  forgetMachine(machineId: string): void {
    this.update(change => change.remove(machineId));
    this.refresh();
  }

  refresh(): void {
    this.list.refresh();
  }

  /** Unix ms, by the server's clock where that is known. */
  now(): number {
    return this.serverTime.now() ?? this.parts.wallNow();
  }

  private putBack({ action, targets, skipped }: PutBackPlan, terms: { includeChanged?: boolean } = {}): void {
    this.gesture([{ targets, terms: { action, ...terms } }], skipped);
  }

  /** Makes one request of each wish. With `skipped`, they become the result that the bar shows. */
  private gesture(wished: Wish[], skipped?: Skipped): void {
    const { entries } = this.store.getState();
    const requests = wished
      .map(wish => ({ ...wish, targets: wish.targets.filter(({ machineId }) => entries.has(machineId)) }))
      .filter(({ targets }) => targets.length > 0)
      .map(wish => ({ ...wish, numbers: this.parts.numberTap() }));
    if (requests.length === 0)
      return;
    const { actionIds, wallAt } = this.lastGesture.take(requests, requests.map(each => each.joins ?? each.numbers.id));
    const times = {
      wallAt: this.parts.wallNow(),
      serverAt: this.serverTime.now(),
      deadline: this.parts.clock.now() + COMMAND_LIFETIME_MS,
    };
    const taps = requests.map(({ numbers: { id, clientId, seq }, terms, targets }, index) => {
      const tap: Tap = { id, clientId, terms, actionId: actionIds[index]!, ...times };
      return { tap, seq, targets };
    });
    this.update((change) => {
      const { state } = change;
      if (skipped)
        state.group = newGroup(taps, { at: wallAt, skipped }, state);
      for (const { tap, targets } of taps) {
        for (const { machineId, setting } of targets)
          change.setAttempt(machineId, newAttempt(entries.get(machineId)!, { tap, setting }, state.group));
      }
    });
    for (const { tap: { id, clientId, actionId, terms }, seq, targets } of taps) {
      const { setting } = targets[0]!;
      const what = terms.action === undefined ? { ...setting, ...terms } : { type: setting.type, ...terms };
      const joins = actionId === id ? undefined : actionId;
      this.openTaps.send({ id, clientId, seq, joins, ...what }, targets.map(idOf));
    }
  }

  private signOut(): void {
    this.stop();
    this.parts.onSignedOut();
  }

  private update(edit: (change: StateChange) => void): void {
    const before = this.store.getState();
    const [now, wallNow] = [this.now(), this.parts.wallNow()];
    const change = new StateChange(before, { now, wallNow, byServer: this.serverTime.now() !== undefined });
    edit(change);
    const after = change.finish();
    if (this.list.running)
      this.alarm.ringWithin(untilNextChange(after, now, wallNow));
    else
      this.alarm.clear();
    if (after === before)
      return;
    this.store.setState(after, true);
    this.openTaps.dropSettled(after);
    noticesOf(before, after, change.touched).forEach(this.parts.onNotice);
  }
}

function targetsOf(machineIds: string[], setting: Setting): Target[] {
  return machineIds.map(machineId => ({ machineId, setting }));
}
