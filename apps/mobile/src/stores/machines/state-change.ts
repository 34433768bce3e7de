import type { Machine, MachineList, MachinePatch, SettingType } from '@scent/core';
import type { Attempt, AttemptEvent } from './attempt';
import type { ByType, MachineEntry, MachineFacts } from './machine-entry';
import type { MachinesState } from './machines-state';
import type { Moment } from './verdict';
import { COMMAND_LIFETIME_MS, SETTING_TYPES } from '@scent/core';
import { dequal } from 'dequal';
import { shallow } from 'zustand/vanilla/shallow';
import { advance } from './attempt';
import { RESULT_LASTS_MS, withoutGone } from './group';
import { makeEntry, offForUnsentTimer } from './machine-entry';
import { inListOrder } from './machines-state';
import { isMissed } from './verdict';

type Addressee = { machineId: string; type: SettingType; tapId?: string };

/**
 * Gathers edits into one new state, so that an overlay goes in the very update that brings the
 * confirmed state. Whatever it doesn't touch keeps its identity, and so isn't drawn again.
 */
export class StateChange {
  readonly state: MachinesState;
  readonly touched = new Set<string>();
  private anyGone = false;

  constructor(private readonly before: MachinesState, readonly moment: Moment & { wallNow: number }) {
    this.state = { ...before };
  }

  /** It replaces the machine's older attempt of its type. */
  setAttempt(machineId: string, attempt: Attempt): void {
    this.edit(machineId, ({ attempts }) => ({ attempts: { ...attempts, [attempt.setting.type]: attempt } }));
  }

  /** Tells a machine's attempt what has happened. With `tapId`, not if a newer tap has replaced that one. */
  tell({ machineId, type, tapId }: Addressee, event: AttemptEvent): void {
    const attempt = this.state.entries.get(machineId)?.attempts[type];
    const next = attempt && (tapId ?? attempt.tap.id) === attempt.tap.id ? advance(attempt, event) : attempt;
    if (next && next !== attempt)
      this.setAttempt(machineId, next);
  }

  tellAll(eventFor: (entry: MachineEntry, type: SettingType) => AttemptEvent | undefined): void {
    for (const [machineId, entry] of this.state.entries) {
      for (const { setting: { type } } of Object.values(entry.attempts)) {
        const event = eventFor(entry, type);
        if (event)
          this.tell({ machineId, type }, event);
      }
    }
  }

  /** Only a list adds a machine: a late answer to a command must not bring back one that has gone. */
  takePatch(machineId: string, patch: MachinePatch): void {
    const known = this.state.entries.get(machineId)?.confirmed;
    if (!known || !(patch.version > known.version))
      return;
    const { newLatest, ...fields } = patch;
    const confirmed = { ...known, ...fields };
    if (newLatest)
      confirmed.latest = { ...known.latest, ...newLatest };
    this.edit(machineId, () => ({ confirmed }));
    if (this.state.activityStamp === this.before.activityStamp && !dequal(confirmed.latest, known.latest))
      this.state.activityStamp++;
  }

  takeList({ machines, patches = [], partial, removed, commands: _commands, ...extras }: MachineList): void {
    const { entries, unlisted, loaded } = this.state;
    const listed = new Set(machines.map(({ id }) => id));
    (partial ? removed : [...entries.keys()].filter(id => !listed.has(id))).forEach(id => this.remove(id));
    [...patches, ...machines].forEach(patch => this.takePatch(patch.id, patch));

    const added = machines.filter(({ id }) => !entries.has(id))
      .map(confirmed => this.entryOf({ confirmed, attempts: unlisted.get(confirmed.id) ?? {}, dismissed: [] }));
    if (added.length > 0)
      this.state.entries = inListOrder([...this.state.entries.values(), ...added]);
    if (!loaded) {
      Object.assign(this.state, { loaded: true, unlisted: new Map() });
      this.anyGone = true;
    }
    if (!dequal(extras, this.state.extras))
      this.state.extras = extras;
  }

  remove(machineId: string): void {
    if (this.state.entries.has(machineId))
      this.ownEntries().delete(machineId);
    this.touched.add(machineId);
    this.anyGone = true;
  }

  edit(machineId: string, changes: (entry: MachineEntry) => Partial<MachineFacts>): void {
    const entry = this.state.entries.get(machineId);
    if (!entry)
      return;
    const { confirmed = entry.confirmed, attempts = entry.attempts, dismissed = entry.dismissed } = changes(entry);
    this.ownEntries().set(machineId, this.entryOf({ confirmed, attempts, dismissed }));
    this.touched.add(machineId);
  }

  /** For what time alone changes: the result's stay, a wait on someone else's command, and the mark of a timer. */
  passTime(): void {
    const { state, moment: { now, wallNow } } = this;
    state.now = now;
    if (state.group && Math.abs(wallNow - state.group.at) >= RESULT_LASTS_MS)
      state.group = null;
    for (const [machineId, entry] of state.entries) {
      const { confirmed, verdicts, open } = entry;
      const waitsOnOthers = SETTING_TYPES.some(type => verdicts[type]?.kind === 'waiting' && !open[type]);
      const missedTimer = confirmed.missed.some(({ type }) => type === 'timer')
        || (verdicts.timer !== undefined && isMissed(verdicts.timer));
      if (waitsOnOthers || missedTimer)
        this.edit(machineId, () => ({}));
    }
    this.takeUnsentSwitchOffs();
  }

  /** Both time and the news that a switch-off was never sent can make it a missed Off. */
  takeUnsentSwitchOffs(): void {
    const { now, byServer } = this.moment;
    for (const [machineId, entry] of this.state.entries) {
      const off = byServer && offForUnsentTimer(entry, now);
      if (off) {
        this.tell({ machineId, type: 'timer' }, { type: 'dismissed' });
        this.setAttempt(machineId, off);
      }
    }
  }

  /** Works out what is derived from all machines together. */
  finish(): MachinesState {
    const { state, before, moment: { now } } = this;
    if (state.group && this.anyGone)
      state.group = withoutGone(state.group, state.entries);
    const unconfirmed = state.entries === before.entries ? before.unconfirmed : unconfirmedIn(state);
    state.unconfirmed = shallow(unconfirmed, before.unconfirmed) ? before.unconfirmed : unconfirmed;
    return shallow(state, before) ? before : { ...state, now };
  }

  /** A tap's answer and its machine's news come in either order, so the machine is heard again after every edit. */
  private entryOf(facts: MachineFacts): MachineEntry {
    return makeEntry({ ...facts, attempts: following(facts.confirmed, facts.attempts) }, this.moment);
  }

  private ownEntries(): Map<string, MachineEntry> {
    if (this.state.entries === this.before.entries)
      this.state.entries = new Map(this.before.entries);
    return this.state.entries;
  }
}

function following(machine: Machine, attempts: ByType<Attempt>): ByType<Attempt> {
  const next: ByType<Attempt> = {};
  for (const attempt of Object.values(attempts))
    next[attempt.setting.type] = advance(attempt, { type: 'machine_changed', machine });
  return next;
}

function unconfirmedIn({ entries }: MachinesState): MachinesState['unconfirmed'] {
  let [count, lastTapAt] = [0, 0];
  for (const { attempts, verdicts } of entries.values()) {
    let waits = false;
    for (const { setting, tap, left } of Object.values(attempts)) {
      const kind = verdicts[setting.type]?.kind;
      if (kind === 'waiting' || (left && kind !== 'done' && kind !== 'changed')) {
        waits = true;
        lastTapAt = Math.max(lastTapAt, tap.wallAt);
      }
    }
    count += Number(waits);
  }
  return count > 0 ? { count, deadline: lastTapAt + COMMAND_LIFETIME_MS } : null;
}
