import type { FailureReason, Machine, MachineList, Outcome, SettingType } from '@scent/core';
import type { MachineEntry, Miss, Tap } from './machine-entry';
import type { GroupMember, MachinesState, NamedSetting, Notice } from './machines-state';
import { hasSetting, makeEntry, without } from './machine-entry';
import { inListOrder, membersIn } from './machines-state';

/** After these the machine may have acted all the same. */
const UNKNOWN_ENDINGS: FailureReason[] = ['timeout', 'network'];

/**
 * Gathers edits into one new state, so that an overlay goes in the very update that brings the
 * confirmed state. Whatever it doesn't touch keeps its identity, and so isn't drawn again.
 */
export class StateChange {
  readonly state: MachinesState;

  private readonly rolledBack: (NamedSetting & { reason: FailureReason })[] = [];
  private readonly confirmed: NamedSetting[] = [];
  private readonly afterAll: NamedSetting[] = [];
  private readonly back: NamedSetting[] = [];

  constructor(private readonly before: MachinesState) {
    this.state = { ...before };
  }

  get notices(): Notice[] {
    const { group } = this.state;
    const wasOpen = this.before.group !== null && membersIn(this.before.group, 'open').length > 0;
    const notices: Notice[] = [
      { kind: 'confirmed', machines: this.confirmed },
      { kind: 'after_all', machines: this.afterAll },
      { kind: 'back', machines: this.back },
      { kind: 'rolled_back', machines: this.rolledBack },
    ];
    const told = notices.filter(notice => 'machines' in notice && notice.machines.length > 0);
    return group && wasOpen && membersIn(group, 'open').length === 0 ? [...told, { kind: 'group_finished', group }] : told;
  }

  /** A new tap replaces the older one of its type, and its mark. */
  openTap(machineId: string, tap: Tap, { inGroup }: { inGroup: boolean }): void {
    const { type } = tap.setting;
    this.edit(machineId, ({ open, missed }) => ({ open: { ...open, [type]: tap }, missed: without(missed, type) }));
    if (inGroup)
      this.setMember(machineId, { tapId: tap.id, state: 'open' });
    else if (this.state.group?.setting.type === type)
      this.setMember(machineId, undefined);
  }

  /** Rolling back is only ever this: no old value is written. */
  dropOverlay(machineId: string, { id, setting: { type } }: Tap): void {
    if (this.state.entries.get(machineId)?.open[type]?.id === id)
      this.edit(machineId, ({ open }) => ({ open: without(open, type) }));
  }

  endTap(tap: Tap, { machineId, state, reason = 'timeout' }: Outcome): void {
    this.dropOverlay(machineId, tap);
    const confirmed = this.state.entries.get(machineId)?.confirmed;
    if (!confirmed || reason === 'superseded') {
      this.endMember(machineId, tap.id, undefined);
      return;
    }
    const named = { machineId, name: confirmed.name, setting: tap.setting };
    if (state === 'acked') {
      if (!this.endMember(machineId, tap.id, { state: 'done' }))
        this.confirmed.push(named);
      return;
    }
    if (!(confirmed.connected && hasSetting(confirmed, tap.setting)))
      this.edit(machineId, ({ missed }) => ({ missed: { ...missed, [tap.setting.type]: { ...tap, reason } } }));
    if (!this.endMember(machineId, tap.id, { state: 'failed', reason }))
      this.rolledBack.push({ ...named, reason });
  }

  /** The server had its acknowledgement in time, and only the news of it was late. */
  takeLateAck({ id, machineId }: Outcome): void {
    const miss = Object.values(this.state.entries.get(machineId)?.missed ?? {}).find(missed => missed.id === id);
    if (miss)
      this.clearMiss(machineId, miss);
    this.endMember(machineId, id, { state: 'done' });
  }

  /** Only a list adds a machine: a late answer to a command must not bring back one that has gone. */
  takeMachine(machine: Machine): void {
    const entry = this.state.entries.get(machine.id);
    if (!entry || !isNews(machine, entry.confirmed))
      return;
    this.edit(machine.id, () => ({ confirmed: machine }));
    for (const miss of machine.connected ? Object.values(entry.missed) : []) {
      const named = { machineId: machine.id, name: machine.name, setting: miss.setting };
      if (hasSetting(machine, miss.setting)) {
        this.clearMiss(machine.id, miss);
        if (UNKNOWN_ENDINGS.includes(miss.reason) && !hasSetting(entry.confirmed, miss.setting))
          this.afterAll.push(named);
      }
      else if (!entry.confirmed.connected) {
        this.back.push(named);
      }
    }
  }

  takeList({ machines, partial, removed, unreadAlerts, newestAlertId, awaitingConfirmation }: MachineList): void {
    const { entries } = this.state;
    const listed = new Set(machines.map(({ id }) => id));
    (partial ? removed : [...entries.keys()].filter(id => !listed.has(id))).forEach(id => this.remove(id));
    machines.forEach(machine => this.takeMachine(machine));
    const added = machines.filter(({ id }) => !entries.has(id));
    if (added.length > 0)
      this.state.entries = inListOrder([...this.state.entries.values(), ...added.map(confirmed => makeEntry({ confirmed }))]);
    Object.assign(this.state, { loaded: true, unreadAlerts, newestAlertId, awaitingConfirmation });
  }

  remove(machineId: string): void {
    const entry = this.state.entries.get(machineId);
    if (!entry)
      return;
    const reason = entry.confirmed.grant ? 'access_expired' : 'not_found';
    // Out of the group first: with its card gone, only a toast can say what became of its tap.
    this.setMember(machineId, undefined);
    for (const tap of Object.values(entry.open))
      this.endTap(tap, { id: tap.id, machineId, state: 'failed', reason });
    this.ownEntries().delete(machineId);
  }

  dropMiss(machineId: string, type: SettingType): void {
    this.edit(machineId, ({ missed }) => ({ missed: without(missed, type) }));
  }

  private clearMiss(machineId: string, miss: Miss): void {
    this.dropMiss(machineId, miss.setting.type);
    this.endMember(machineId, miss.id, { state: 'done' });
  }

  /** False if the tap is not the group's. */
  private endMember(machineId: string, tapId: string, ending: Omit<GroupMember, 'tapId'> | undefined): boolean {
    const member = this.state.group?.members.get(machineId);
    if (member?.tapId === tapId && member.state !== ending?.state)
      this.setMember(machineId, ending && { tapId, ...ending });
    return member?.tapId === tapId;
  }

  private setMember(machineId: string, member: GroupMember | undefined): void {
    let { group } = this.state;
    if (!group || (!member && !group.members.has(machineId)))
      return;
    if (group === this.before.group)
      group = { ...group, members: new Map(group.members) };
    if (member)
      group.members.set(machineId, member);
    else
      group.members.delete(machineId);
    this.state.group = group.members.size > 0 ? group : null;
  }

  private edit(machineId: string, changes: (entry: MachineEntry) => Partial<MachineEntry>): void {
    const entry = this.state.entries.get(machineId);
    if (entry)
      this.ownEntries().set(machineId, makeEntry({ ...entry, ...changes(entry) }));
  }

  private ownEntries(): Map<string, MachineEntry> {
    if (this.state.entries === this.before.entries)
      this.state.entries = new Map(this.before.entries);
    return this.state.entries;
  }
}

/** One grant can follow another without the machine itself changing. */
function isNews(machine: Machine, known: Machine): boolean {
  if (machine.version !== known.version)
    return machine.version > known.version;
  return machine.grant !== null && machine.grant.endsAt !== known.grant?.endsAt;
}
