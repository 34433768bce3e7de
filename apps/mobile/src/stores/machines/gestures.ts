import type { Clock } from '@scent/core';
import type { Attempt, Tap, Terms } from './attempt';
import type { Group, GroupAction, Target } from './group';
import type { MachineEntry } from './machine-entry';
import type { MachinesState } from './machines-state';
import { addTo, COMMAND_LIFETIME_MS, sameSetting } from '@scent/core';
import { hasAction, verdictsOf } from './group';

/** A request that is yet to be made. Its targets are of one type, and of one value unless it is a Put back. */
export type Wish = { targets: Target[]; terms: Terms; joins?: string };

/** A Put back's values are the server's to choose, so they are no part of its request. */
function requestKey({ terms, joins }: Omit<Wish, 'targets'>, { setting }: Target): string {
  return JSON.stringify([terms, joins, terms.action ? null : setting]);
}

type Retry = Omit<Wish, 'targets'> & { target: Target };

/** As few requests as can say it. */
function gather(retries: Retry[]): Wish[] {
  const alike = new Map<string, Retry[]>();
  retries.forEach(retry => addTo(alike, requestKey(retry, retry.target), retry));
  return Array.from(alike.values(), (all) => {
    const { terms, joins } = all[0]!;
    return { terms, joins, targets: all.map(({ target }) => target) };
  });
}

function repeatOf({ tap: { terms, actionId }, setting }: Attempt, machineId: string): Retry {
  return { terms, joins: actionId, target: { machineId, setting } };
}

export function retriesOfResult({ group, entries }: MachinesState, now: number): Wish[] {
  const failures = group ? verdictsOf(group, entries, now).failures.filter(({ canRetry }) => canRetry) : [];
  return gather(failures.map(({ machineId, setting }) => (
    repeatOf(entries.get(machineId)!.attempts[setting.type]!, machineId)
  )));
}

/** The server's mark may be of anyone's action, and names it. The phone's own mark has its request. */
export function retriesOfMarks({ entries }: MachinesState, targets: Target[]): Wish[] {
  return gather(targets.flatMap(({ machineId, setting }) => {
    const entry = entries.get(machineId);
    const [mark, attempt] = [entry?.missed[setting.type], entry?.attempts[setting.type]];
    if (!mark?.canRetry || !sameSetting(mark.setting, setting))
      return [];
    if (attempt && mark.at === undefined)
      return repeatOf(attempt, machineId);
    // Typed slots must not overwrite newer ones that this phone hasn't heard of. A request has only one `basedOn`.
    const guardsSlots = setting.type === 'schedule' && targets.every(each => each.machineId === machineId);
    const terms = guardsSlots ? { basedOn: entry?.confirmed.latest.schedule?.order } : {};
    return { terms, joins: mark.action, target: { machineId, setting } };
  }));
}

export const idOf = ({ machineId }: Target): string => machineId;

type Gesture = { key: string; at: number; wallAt: number; actionIds: string[] };

/** Knows the very same tap again: on the same machines, within ten seconds of the first, and with none between. */
export class LastGesture {
  private last: Gesture | undefined;

  constructor(private readonly clock: Clock, private readonly wallNow: () => number) {}

  /** The gesture that these wishes are: the last one again, or a new one whose actions have these ids. */
  take(wishes: Wish[], actionIds: string[]): Gesture {
    const [at, wallAt] = [this.clock.now(), this.wallNow()];
    const key = wishes.map(wish => [requestKey(wish, wish.targets[0]!), ...wish.targets.map(idOf).sort()]).join();
    const { last } = this;
    // The monotonic clock may have stood still in the background.
    const isSame = last?.key === key && Math.max(at - last.at, wallAt - last.wallAt) <= COMMAND_LIFETIME_MS;
    return this.last = isSame ? last : { key, at, wallAt, actionIds };
  }
}

type Made = { tap: Tap; targets: Target[] };

/** Whether these machines differed before the result that is shown now, or before one that it replaced. */
function hadMix({ group, entries }: MachinesState, { type, machineIds }: GroupAction): boolean {
  const befores = machineIds.flatMap((machineId) => {
    const attempt = entries.get(machineId)?.attempts[type];
    return (hasAction(group, attempt?.countsFor) && attempt?.before) || [];
  });
  return befores.some(before => group?.followsMix || !sameSetting(before, befores[0]!));
}

/** `state` is from before the gesture. */
export function newGroup(taps: Made[], made: Pick<Group, 'at' | 'skipped'>, state: MachinesState): Group {
  const actions = taps.map(({ tap: { actionId, terms }, targets }): GroupAction => {
    const { setting } = targets[0]!;
    const machineIds = targets.map(idOf);
    return { id: actionId, type: setting.type, setting: terms.action ? null : setting, machineIds };
  }) as Group['actions'];
  const followsMix = hasAction(state.group, actions[0].id) ? state.group?.followsMix : hadMix(state, actions[0]);
  return { ...made, actions, gone: 0, followsMix };
}

type Asked = Pick<Attempt, 'tap' | 'setting'>;

/** `group` is the result that is shown from this tap on. */
export function newAttempt(entry: MachineEntry, { tap, setting }: Asked, group: Group | null): Attempt {
  const { type } = setting;
  const earlier = entry.attempts[type];
  // Asking for the same from a card is an action of its own, but it settles how the result ends on that machine.
  const continues = earlier && hasAction(group, earlier.countsFor) && sameSetting(earlier.setting, setting)
    && entry.verdicts[type]?.kind !== 'changed';
  const countsFor = continues ? earlier.countsFor : tap.actionId;
  return {
    tap,
    setting,
    progress: { stage: 'open' },
    knewOrder: Math.max(0, ...Object.values(entry.confirmed.latest).map(({ order }) => order)),
    countsFor,
    before: earlier?.countsFor === countsFor ? earlier.before : undefined,
  };
}
