import type { Machine, MachineList } from '@scent/core';
import type { Attempt, Tap } from './attempt';
import type { Group } from './group';
import type { ByType, MachineEntry } from './machine-entry';
import { COMMAND_LIFETIME_MS } from '@scent/core';
import { advance } from './attempt';
import { hasAction } from './group';
import { hasOwnMark, makeEntry } from './machine-entry';

export type ListExtras = Omit<MachineList, 'machines' | 'patches' | 'partial' | 'removed' | 'commands'>;

export type MachinesState = {
  /** Oldest first. */
  entries: Map<string, MachineEntry>;
  group: Group | null;
  /** What else the last list said of the account. */
  extras: ListExtras | null;
  /** False until the cache or the server has given a list. */
  loaded: boolean;
  /** Saved attempts that wait for their machines, as the cache had no room for those. */
  unlisted: Map<string, ByType<Attempt>>;
  /** While it is unknown, the list may be stale, and switches still work. */
  server: 'unknown' | 'reachable' | 'unreachable';
  /** The machines that wait for an answer, or did when the user left. `deadline` is by the phone's date. */
  unconfirmed: { count: number; deadline: number } | null;
  /** Rises whenever a machine's latest command changes. */
  activityStamp: number;
  /** Unix ms, by the server's clock where that is known. It moves with each change, minute and edge of a timer. */
  now: number;
};

/** One tap's attempts for one value, by machine, so that a schedule for thousands is saved once. */
export type SavedTap = Pick<Attempt, 'setting'> & {
  tap: Omit<Tap, 'deadline'>;
  attempts: Record<string, Omit<Attempt, 'tap' | 'setting' | 'left'>>;
};

/** What outlasts the app: the machines, and the taps and the result that only this phone knows of. */
export type Saved = { machines?: Machine[]; taps?: SavedTap[]; group?: Group | null };

export function inListOrder(entries: Iterable<MachineEntry>): Map<string, MachineEntry> {
  const keyOf = ({ confirmed }: MachineEntry) => confirmed.createdAt + confirmed.id;
  const sorted = [...entries].sort((left, right) => (keyOf(left) < keyOf(right) ? -1 : 1));
  return new Map(sorted.map(entry => [entry.confirmed.id, entry]));
}

/** Nothing repeats a tap from before the app was closed. The server is asked how it ended. */
function afterRestart(taps: SavedTap[], deadline: number): MachinesState['unlisted'] {
  const byMachine: MachinesState['unlisted'] = new Map();
  for (const { tap: saved, setting, attempts } of taps) {
    const tap = { ...saved, deadline };
    for (const [machineId, rest] of Object.entries(attempts)) {
      const attempt = advance({ ...rest, tap, setting }, { type: 'ran_out' });
      byMachine.set(machineId, { ...byMachine.get(machineId), [setting.type]: attempt });
    }
  }
  return byMachine;
}

/** `now` is by the monotonic clock, which says nothing of the time before this start. */
export function initialState(saved: Saved, { wallNow, now }: { wallNow: number; now: number }): MachinesState {
  const { machines, taps = [], group = null } = saved;
  const attempts = afterRestart(taps, now + COMMAND_LIFETIME_MS);
  const moment = { now: wallNow, byServer: false };
  const entries = (machines ?? []).map(confirmed => (
    makeEntry({ confirmed, attempts: attempts.get(confirmed.id) ?? {}, dismissed: [] }, moment)
  ));
  return {
    entries: inListOrder(entries),
    group,
    extras: null,
    loaded: machines !== undefined,
    unlisted: machines ? new Map() : attempts,
    server: 'unknown',
    unconfirmed: null,
    activityStamp: 0,
    now: wallNow,
  };
}

/** The taps that a restart must not lose: those of the result, and those that the server may not know of. */
export function tapsToSave({ entries, group }: MachinesState): Required<Pick<Saved, 'taps' | 'group'>> {
  const taps = new Map<string, SavedTap>();
  for (const [machineId, entry] of entries) {
    const { attempts, open } = entry;
    for (const { tap, setting, left: _left, ...attempt } of Object.values(attempts)) {
      const marked = hasOwnMark(entry, setting.type);
      if (!(hasAction(group, attempt.countsFor) || open[setting.type] || marked))
        continue;
      const key = tap.id + JSON.stringify(setting);
      const saved = taps.get(key) ?? { tap, setting, attempts: {} };
      saved.attempts[machineId] = attempt;
      taps.set(key, saved);
    }
  }
  return { taps: [...taps.values()], group };
}

export const unreadAlertsIn = ({ extras }: MachinesState): number => extras?.unreadAlerts ?? 0;

/** Changes whenever an alert comes or is read, on any phone. */
export function alertStanding(state: MachinesState): string {
  return `${state.extras?.newestAlertId ?? ''} ${unreadAlertsIn(state)}`;
}
