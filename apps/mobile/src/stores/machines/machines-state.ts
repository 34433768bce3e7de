import type { Machine, MachineList } from '@scent/core';
import type { Group } from './group';
import type { ByType, MachineEntry } from './machine-entry';
import type { OwnAttempt, Tap } from './own-attempt';
import { COMMAND_LIFETIME_MS, MINUTE } from '@scent/core';
import { makeEntry } from './machine-entry';

export type ListExtras = Omit<MachineList, 'machines' | 'patches' | 'partial' | 'removed' | 'commands'>;

export type MachinesState = {
  /** Oldest first. */
  entries: Map<string, MachineEntry>;
  group: Group | null;
  /** What else the last list said of the account. */
  extras: ListExtras | null;
  /** False until the cache or the server has given a list. */
  loaded: boolean;
  /** While it is unknown, the list may be stale, and switches still work. */
  server: 'unknown' | 'reachable' | 'unreachable';
  /** The machines that wait for an answer, or did when the user left. `deadline` is by the phone's date. */
  unconfirmed: { count: number; deadline: number } | null;
  /** Rises whenever a machine's latest command changes. */
  activityStamp: number;
  /** The current minute in Unix ms, by the server's clock where that is known. */
  minute: number;
};

type SavedAttempt = Omit<OwnAttempt, 'tap'> & { tap: Omit<Tap, 'deadline'> };

/** What outlasts the app: the machines, and the taps and the result that only this phone knows of. */
export type Saved = { machines?: Machine[]; attempts?: Record<string, ByType<SavedAttempt>>; group?: Group | null };

export const minuteOf = (time: number): number => Math.floor(time / MINUTE) * MINUTE;

export function inListOrder(entries: Iterable<MachineEntry>): Map<string, MachineEntry> {
  const keyOf = ({ confirmed }: MachineEntry) => confirmed.createdAt + confirmed.id;
  const sorted = [...entries].sort((left, right) => (keyOf(left) < keyOf(right) ? -1 : 1));
  return new Map(sorted.map(entry => [entry.confirmed.id, entry]));
}

/** Nothing repeats a tap from before the app was closed. The server is asked how it ended. */
function afterRestart(attempts: ByType<SavedAttempt> | undefined, deadline: number): ByType<OwnAttempt> {
  return Object.fromEntries(Object.entries(attempts ?? {}).map(([type, attempt]) => {
    const state = attempt.state === 'open' ? 'unheard' : attempt.state;
    return [type, { ...attempt, tap: { ...attempt.tap, deadline }, state, left: false }];
  }));
}

/** `now` is by the monotonic clock, which says nothing of the time before this start. */
export function initialState(saved: Saved, { minute, now }: { minute: number; now: number }): MachinesState {
  const { machines, group = null } = saved;
  const entries = (machines ?? []).map((confirmed) => {
    const attempts = afterRestart(saved.attempts?.[confirmed.id], now + COMMAND_LIFETIME_MS);
    return makeEntry({ confirmed, attempts, dismissed: [] }, Infinity);
  });
  return {
    entries: inListOrder(entries),
    group,
    extras: null,
    loaded: machines !== undefined,
    server: 'unknown',
    unconfirmed: null,
    activityStamp: 0,
    minute,
  };
}

/** The taps that a restart must not lose: those of the result, and those that the server may not know of. */
export function tapsToSave({ entries, group }: MachinesState): Pick<Saved, 'attempts' | 'group'> {
  const attempts: NonNullable<Saved['attempts']> = {};
  for (const [machineId, entry] of entries) {
    for (const attempt of Object.values(entry.attempts)) {
      const { type } = attempt.setting;
      const marked = entry.missed[type] !== undefined && entry.missed[type].at === undefined;
      if (attempt.tap.actionId === group?.actionId || entry.open[type] || marked)
        attempts[machineId] = { ...attempts[machineId], [type]: attempt };
    }
  }
  return { attempts, group };
}

export const unreadAlertsIn = ({ extras }: MachinesState): number => extras?.unreadAlerts ?? 0;

/** Changes whenever an alert comes or is read, on any phone. */
export function alertStanding(state: MachinesState): string {
  return `${state.extras?.newestAlertId ?? ''} ${unreadAlertsIn(state)}`;
}
