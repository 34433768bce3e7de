import type { FailureReason, Machine, MachineList, Setting } from '@scent/core';
import type { MachineEntry } from './machine-entry';
import { makeEntry } from './machine-entry';

export type GroupMember = { tapId: string; state: 'open' | 'done' | 'failed'; reason?: FailureReason };

/** The latest group action. A machine that another tap has taken over is no longer in it. */
export type Group = { setting: Setting; members: Map<string, GroupMember> };

export type MachinesState = Pick<MachineList, 'unreadAlerts' | 'newestAlertId' | 'awaitingConfirmation'> & {
  /** In the order of the list: oldest first, so a new machine moves no card. */
  entries: Map<string, MachineEntry>;
  group: Group | null;
  /** False until the cache or the server has given a list. */
  loaded: boolean;
  /** While it is unknown, the list may be stale, and switches still work. */
  server: 'unknown' | 'reachable' | 'unreachable';
  /** The current minute in Unix ms, by the server's clock where that is known. */
  minute: number;
};

export type NamedSetting = { machineId: string; name: string; setting: Setting };

/** Something to tell the user. What happens together is one notice. */
export type Notice
  = | { kind: 'rolled_back'; machines: (NamedSetting & { reason: FailureReason })[] }
    | { kind: 'confirmed' | 'after_all' | 'back'; machines: NamedSetting[] }
    | { kind: 'group_finished'; group: Group };

export function inListOrder(entries: Iterable<MachineEntry>): Map<string, MachineEntry> {
  const keyOf = ({ confirmed }: MachineEntry) => confirmed.createdAt + confirmed.id;
  return new Map([...entries].sort((left, right) => (keyOf(left) < keyOf(right) ? -1 : 1)).map(entry => [entry.confirmed.id, entry]));
}

export function initialState(cached: Machine[] | undefined, minute: number): MachinesState {
  return {
    entries: inListOrder((cached ?? []).map(confirmed => makeEntry({ confirmed }))),
    group: null,
    loaded: cached !== undefined,
    server: 'unknown',
    minute,
    unreadAlerts: 0,
    newestAlertId: null,
    awaitingConfirmation: false,
  };
}

export function membersIn({ members }: Group, state: GroupMember['state']): string[] {
  return [...members].filter(([, member]) => member.state === state).map(([machineId]) => machineId);
}

/** Changes whenever an alert comes or is read, on any phone. */
export function alertStanding({ newestAlertId, unreadAlerts }: MachinesState): string {
  return `${newestAlertId} ${unreadAlerts}`;
}
