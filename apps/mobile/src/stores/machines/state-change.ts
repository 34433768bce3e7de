import type { Machine, MachineList, MachinePatch, SettingType } from '@scent/core';
import type { MachineEntry, MachineFacts } from './machine-entry';
import type { MachinesState } from './machines-state';
import type { OwnAttempt } from './own-attempt';
import { COMMAND_LIFETIME_MS, SETTING_TYPES } from '@scent/core';
import { shallow } from 'zustand/vanilla/shallow';
import { withoutGone } from './group';
import { makeEntry } from './machine-entry';
import { inListOrder } from './machines-state';

type AttemptEdit = (attempt: OwnAttempt, entry: MachineEntry) => OwnAttempt;

const sameJson = (left: unknown, right: unknown): boolean => JSON.stringify(left) === JSON.stringify(right);

/**
 * Gathers edits into one new state, so that an overlay goes in the very update that brings the
 * confirmed state. Whatever it doesn't touch keeps its identity, and so isn't drawn again.
 */
export class StateChange {
  readonly state: MachinesState;
  readonly touched = new Set<string>();
  private anyRemoved = false;

  /** `now` is on the server's clock. */
  constructor(private readonly before: MachinesState, private readonly now: number) {
    this.state = { ...before };
  }

  /** A new tap replaces the older one of its type. */
  setAttempt(machineId: string, attempt: OwnAttempt): void {
    this.edit(machineId, ({ attempts }) => ({ attempts: { ...attempts, [attempt.setting.type]: attempt } }));
  }

  /** Does nothing if a newer tap has replaced this one. */
  editAttempt({ machineId, type, tapId }: { machineId: string; type: SettingType; tapId: string }, edit: AttemptEdit) {
    const entry = this.state.entries.get(machineId);
    const attempt = entry?.attempts[type];
    const edited = entry && attempt?.tap.id === tapId ? edit(attempt, entry) : attempt;
    if (edited && edited !== attempt)
      this.setAttempt(machineId, edited);
  }

  editEveryAttempt(edit: AttemptEdit): void {
    for (const [machineId, { attempts }] of this.state.entries) {
      for (const { setting: { type }, tap } of Object.values(attempts))
        this.editAttempt({ machineId, type, tapId: tap.id }, edit);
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
    const mayBeNews = confirmed.latest !== known.latest && this.state.activityStamp === this.before.activityStamp;
    if (mayBeNews && !sameJson(confirmed.latest, known.latest))
      this.state.activityStamp++;
  }

  takeList({ machines, patches = [], partial, removed, commands: _commands, ...extras }: MachineList): void {
    const { entries } = this.state;
    const listed = new Set(machines.map(({ id }) => id));
    (partial ? removed : [...entries.keys()].filter(id => !listed.has(id))).forEach(id => this.remove(id));
    patches.forEach(patch => this.takePatch(patch.id, patch));
    machines.forEach(machine => this.takeListed(machine));

    const added = machines.filter(({ id }) => !entries.has(id))
      .map(confirmed => makeEntry({ confirmed, attempts: {}, dismissed: [] }, this.now));
    if (added.length > 0)
      this.state.entries = inListOrder([...this.state.entries.values(), ...added]);
    this.state.loaded = true;
    if (!sameJson(extras, this.state.extras))
      this.state.extras = extras;
  }

  remove(machineId: string): void {
    if (this.state.entries.has(machineId))
      this.ownEntries().delete(machineId);
    this.touched.add(machineId);
    this.anyRemoved = true;
  }

  edit(machineId: string, changes: (entry: MachineEntry) => Partial<MachineFacts>): void {
    const entry = this.state.entries.get(machineId);
    if (!entry)
      return;
    const { confirmed = entry.confirmed, attempts = entry.attempts, dismissed = entry.dismissed } = changes(entry);
    this.ownEntries().set(machineId, makeEntry({ confirmed, attempts, dismissed }, this.now));
    this.touched.add(machineId);
  }

  /** For verdicts that time alone can change: those that wait on someone else's command. */
  judgeAgain(): void {
    for (const [machineId, { verdicts, open }] of this.state.entries) {
      if (SETTING_TYPES.some(type => verdicts[type]?.kind === 'waiting' && !open[type]))
        this.edit(machineId, () => ({}));
    }
  }

  /** Works out what is derived from all machines together. */
  finish(): MachinesState {
    const { state, before } = this;
    if (state.group && this.anyRemoved)
      state.group = withoutGone(state.group, state.entries);
    const unconfirmed = state.entries === before.entries ? before.unconfirmed : unconfirmedIn(state);
    state.unconfirmed = shallow(unconfirmed, before.unconfirmed) ? before.unconfirmed : unconfirmed;
    return shallow(state, before) ? before : state;
  }

  /** The user's access can change without the machine's version. Lists come in order, so theirs is the newest. */
  private takeListed(machine: Machine): void {
    const known = this.state.entries.get(machine.id)?.confirmed;
    if (!known || machine.version > known.version)
      return this.takePatch(machine.id, machine);
    const { role, grant } = machine;
    const news = machine.version === known.version ? { ...machine, lastSeen: known.lastSeen } : { role, grant };
    const confirmed = { ...known, ...news };
    if (!sameJson(confirmed, known))
      this.edit(machine.id, () => ({ confirmed }));
  }

  private ownEntries(): Map<string, MachineEntry> {
    if (this.state.entries === this.before.entries)
      this.state.entries = new Map(this.before.entries);
    return this.state.entries;
  }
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
