import type { ActivityDetail, Clock, Machine, Setting, SettingType } from '@scent/core';
import type { StoreApi } from 'zustand/vanilla';
import type { Group, PutBackPlan, Target } from './group';
import type { MachinesState, Saved } from './machines-state';
import type { Notice } from './notices';
import type { Tap } from './own-attempt';
import type { TapRequest } from './tap-sender';
import type { Transport } from './transport';
import { addTo, asSetting, COMMAND_LIFETIME_MS, sameSetting, SECOND } from '@scent/core';
import { createStore } from 'zustand/vanilla';
import { isInGroup, planOf, putBackPlan, verdictsOf } from './group';
import { LiveList } from './live-list';
import { initialState, minuteOf } from './machines-state';
import { noticesOf } from './notices';
import { OpenTaps } from './open-taps';
import { ServerTime } from './server-time';
import { StateChange } from './state-change';

const NONE_SKIPPED = { changed: 0, unknown: 0 };

export type ControlParts = {
  transport: Transport;
  /** Monotonic. */
  clock: Clock;
  wallNow: () => number;
  random: () => number;
  /** Gives a tap its id, and its place in this install's order. */
  numberTap: () => Pick<TapRequest, 'id' | 'clientId' | 'seq'>;
  saved?: Saved;
  onNotice: (notice: Notice) => void;
  onSignedOut: () => void;
};

type NewTap = {
  targets: Target[];
  request: (Setting & { joins?: string; basedOn?: number })
    | { type: SettingType; action: string; includeChanged?: boolean };
  /** Makes it the result that the bar shows. */
  shownAs?: Pick<Group, 'setting' | 'skipped'>;
};

/** Switches machines and keeps the store true to them. Plain TypeScript: its clocks and transport are passed in. */
export class MachineControl {
  readonly store: StoreApi<MachinesState>;

  private readonly serverTime: ServerTime;
  private readonly list: LiveList;
  private readonly openTaps: OpenTaps;
  private ticking = false;

  constructor(private readonly parts: ControlParts) {
    const { transport, clock, wallNow, random, saved = {} } = parts;
    this.serverTime = new ServerTime(clock);
    this.store = createStore(() => initialState(saved, { minute: minuteOf(wallNow()), now: clock.now() }));
    const shared = {
      transport,
      clock,
      wallNow,
      serverTime: this.serverTime,
      update: (edit: (change: StateChange) => void) => this.update(edit),
      onSignedOut: () => this.signOut(),
    };
    const list = this.list = new LiveList({
      ...shared,
      random,
      now: () => this.now(),
      state: this.store.getState,
      onSignOfLife: () => this.openTaps.noteSignOfLife(),
      onAnswer: how => this.openTaps.notePollAnswer(how),
    });
    this.openTaps = new OpenTaps({
      ...shared,
      listTag: () => list.tag,
      onListOutdated: () => list.reload(),
      onOverdue: ({ linkIsDown }) => (linkIsDown ? list.refresh() : list.askAboutUnheardTaps()),
    });
    this.update(change => list.dropEndedGrants(change));
  }

  /** Call it at the start, and on each return from the background. */
  resume(): void {
    if (this.list.running)
      return;
    this.serverTime.forget();
    this.update((change) => {
      change.state.server = 'unknown';
      change.editEveryAttempt(attempt => (attempt.left ? { ...attempt, left: false } : attempt));
    });
    this.openTaps.returnFromBackground();
    this.list.start();
    this.keepJudging();
  }

  pause(): void {
    this.list.stop();
    this.update(change => change.editEveryAttempt((attempt, { verdicts }) => (
      verdicts[attempt.setting.type]?.kind === 'waiting' ? { ...attempt, left: true } : attempt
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

  set(machineIds: string | string[], setting: Setting, { basedOn }: { basedOn?: number } = {}): void {
    const targets = this.listed([machineIds].flat(), setting);
    const { entries, group } = this.store.getState();
    const triesAgain = targets.every(({ machineId }) => {
      const entry = entries.get(machineId);
      return isInGroup(entry, group) && sameSetting(entry!.attempts[group!.type]!.setting, setting);
    });
    this.tap({ targets, request: { ...setting, basedOn, joins: triesAgain ? group?.actionId : undefined } });
  }

  /** The same tap again, while its result shows, joins that action. */
  setGroup(machineIds: string[], setting: Setting, also?: { machineIds: string[]; setting: Setting }): void {
    const targets = this.listed(machineIds, setting);
    const { group } = this.store.getState();
    const addressed = new Set(group?.setting && sameSetting(group.setting, setting) ? group.machineIds : []);
    if (targets.every(({ machineId }) => addressed.has(machineId)))
      this.tap({ targets, request: { ...setting, joins: group?.actionId } });
    else
      this.tap({ targets, request: setting, shownAs: { setting, skipped: NONE_SKIPPED } });
    if (also)
      this.set(also.machineIds, also.setting);
  }

  /** Addresses only the machines of the group that failed. */
  retryGroup(): void {
    const { group, entries } = this.store.getState();
    if (group)
      this.askAgain(verdictsOf(group, entries).failures);
  }

  /** Asks again for what these machines are still marked for. It is only ever the user who calls for this. */
  retry(missed: Target[]): void {
    const { entries } = this.store.getState();
    this.askAgain(missed.filter(({ machineId, setting }) => {
      const mark = entries.get(machineId)?.missed[setting.type];
      return mark && sameSetting(mark.setting, setting);
    }));
  }

  putBackGroup(): void {
    const { group, entries } = this.store.getState();
    const plan = group && putBackPlan(group, entries);
    if (plan)
      this.putBack(plan);
  }

  putBackActivity({ entry: { id, type }, machines }: ActivityDetail, { includeChanged = false } = {}): void {
    this.putBack(planOf({ action: id, type }, machines.map(({ machineId, before, putBack: unlessChanged }) => {
      const putBack = includeChanged ? before ?? 'before_unknown' : unlessChanged;
      return { machineId, putBack: typeof putBack === 'string' ? putBack : asSetting(type, putBack) };
    })), includeChanged);
  }

  /** The mark goes at once, and comes back if the server can't be told. */
  dismissMiss(machineId: string, type: SettingType): void {
    const entry = this.store.getState().entries.get(machineId);
    const attempt = entry?.attempts[type];
    const at = entry?.confirmed.missed.find(miss => miss.type === type)?.at;
    this.update((change) => {
      if (attempt && !entry.open[type])
        change.setAttempt(machineId, { ...attempt, dismissed: true });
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

  private listed(machineIds: string[], setting: Setting): Target[] {
    const { entries } = this.store.getState();
    return machineIds.filter(id => entries.has(id)).map(machineId => ({ machineId, setting }));
  }

  /** One tap for each value, and apart for the machines of the result, which join its action. */
  private askAgain(targets: Target[]): void {
    const { entries, group } = this.store.getState();
    const taps = new Map<string, Target[]>();
    for (const target of targets) {
      const key = JSON.stringify([target.setting, isInGroup(entries.get(target.machineId), group)]);
      addTo(taps, key, target);
    }
    taps.forEach(alike => this.set(alike.map(({ machineId }) => machineId), alike[0]!.setting));
  }

  private putBack({ action, type, targets, skipped }: PutBackPlan, includeChanged?: boolean): void {
    const { entries } = this.store.getState();
    const listed = targets.filter(({ machineId }) => entries.has(machineId));
    this.tap({ targets: listed, request: { type, action, includeChanged }, shownAs: { setting: null, skipped } });
  }

  private tap({ targets, request, shownAs }: NewTap): void {
    if (targets.length === 0)
      return;
    const numbers = this.parts.numberTap();
    const actionId = ('joins' in request ? request.joins : undefined) ?? numbers.id;
    const tap: Tap = {
      id: numbers.id,
      clientId: numbers.clientId,
      actionId,
      wallAt: this.parts.wallNow(),
      serverAt: this.serverTime.now(),
      deadline: this.parts.clock.now() + COMMAND_LIFETIME_MS,
    };
    const machineIds = targets.map(({ machineId }) => machineId);
    this.update((change) => {
      if (shownAs)
        change.state.group = { ...shownAs, actionId, type: request.type, machineIds, gone: 0 };
      for (const { machineId, setting } of targets) {
        const after = change.state.entries.get(machineId)?.confirmed.latest[setting.type]?.order ?? 0;
        change.setAttempt(machineId, { tap, setting, after, state: 'open' });
      }
    });
    this.openTaps.send({ ...numbers, ...request }, machineIds);
  }

  private signOut(): void {
    this.stop();
    this.parts.onSignedOut();
  }

  private update(edit: (change: StateChange) => void): void {
    const before = this.store.getState();
    const change = new StateChange(before, this.serverTime.now() ?? Infinity);
    edit(change);
    const after = change.finish();
    if (after === before)
      return;
    this.store.setState(after, true);
    this.openTaps.dropSettled(after);
    noticesOf(before, after, change.touched).forEach(this.parts.onNotice);
    this.keepJudging();
  }

  /** A machine may wait on someone else's command, whose time runs out without any message if the link is down. */
  private keepJudging(): void {
    if (this.ticking || !this.list.running || !this.store.getState().unconfirmed)
      return;
    this.ticking = true;
    this.parts.clock.after(SECOND, () => {
      this.ticking = false;
      this.update(change => change.judgeAgain());
      this.keepJudging();
    });
  }
}
