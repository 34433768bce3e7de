import type { Setting } from '@scent/core';
import type { Change, Progress } from './change';
import type { Ask, Failure, MachineRecord } from './record';
import { asOf, currentSetting, endOf, hasSetting, powerOf, sameSetting, SETTING_TYPES } from '@scent/core';

// The last thing that was asked of a machine, by type, and whether it took effect.

/** Past this, the oldest of the actions that wait on one answer is given up as unconfirmed. */
const MAX_FOLLOWERS = 8;

export const OFF = { type: 'power', payload: { power: 'off' } } as const;

export function latestAsks({ latest }: MachineRecord): Ask[] {
  return SETTING_TYPES.map(type => latest[type]).filter(ask => ask !== undefined);
}

export function setLatest({ machine }: Change, ask: Ask): void {
  machine.latest = { ...machine.latest, [ask.setting.type]: ask };
}

/** Brings this machine's part in these actions up to date. */
export function noteProgress({ machine, effects }: Change, actionIds: readonly string[], news: Progress['news']): void {
  for (const actionId of actionIds)
    effects.push({ type: 'progress', progress: { actionId, machineId: machine.id, news } });
}

/** Someone still waits for it to take effect. */
export function isOwed(ask: Ask): boolean {
  return ask.result === 'waiting' || ask.marked === true || ask.whenBack !== undefined;
}

/** What Put back would return the machine to. A missed On is left out, so that an old one never starts a machine. */
export function wanted(machine: MachineRecord, type: Setting['type'], now: number): Setting {
  const ask = machine.latest[type];
  const isTried = ask && (ask.result === 'waiting' || ask.whenBack);
  // A switch-off that fell due while the machine was away has no mark, as the machine keeps that timer itself.
  const isOwedOff = ask && powerOf(ask.setting) === 'off'
    && (ask.marked || (ask.cause === 'timer' && ask.result === 'unconfirmed'));
  return asOf(isTried || isOwedOff ? ask.setting : currentSetting(machine, type), now);
}

/** From the clock, so that it doesn't fall even when the database is restored. */
export function nextOrder({ machine, now }: Change): number {
  return latestAsks(machine).reduce((next, { order }) => Math.max(next, order + 1), now);
}

type NewAsk = Pick<Ask, 'setting' | 'actionId' | 'cause' | 'from'>;

/** Makes this the latest ask of its type. That ends the miss of the one before, and for another value its order. */
export function openAsk(change: Change, { setting, actionId, cause, from }: NewAsk): Ask {
  const previous = change.machine.latest[setting.type];
  const order = nextOrder(change);
  const continued = previous && cause !== 'button' && sameSetting(previous.setting, setting) ? previous : undefined;
  const earlier = previous ? [...previous.followers ?? [], previous.actionId].filter(id => id !== actionId) : [];

  // What was still being tried for the same value ends as this ask does.
  const followers = continued && (continued.result === 'waiting' || continued.whenBack) ? earlier : [];
  noteProgress(change, followers.slice(0, -MAX_FOLLOWERS), { result: 'unconfirmed' });
  if (!continued && previous?.result === 'waiting')
    noteProgress(change, earlier, { result: 'changed' });

  const ask: Ask = {
    setting,
    actionId,
    cause,
    from,
    order,
    otherOrder: cause === 'button' ? order : continued?.otherOrder ?? previous?.order ?? 0,
    result: 'waiting',
    reason: undefined,
    marked: undefined,
    followers: followers.length > 0 ? followers.slice(-MAX_FOLLOWERS) : undefined,
    inherited: (continued && (continued.result === 'waiting' || continued.marked)) || undefined,
    whenBack: continued?.whenBack,
  };
  setLatest(change, ask);
  if (setting.type === 'power')
    change.machine.nextTryAt = 0;
  return ask;
}

/** Connected and at this value, with no command under way that could have changed that unseen. */
export function restsAt(machine: MachineRecord, setting: Setting): boolean {
  const inDoubt = machine.unanswered.some(sent => (
    sent.setting.type === setting.type && !sameSetting(sent.setting, setting)
  ));
  const isOutdated = machine.switchOffIsDue && powerOf(setting) === 'on';
  return machine.link !== null && !inDoubt && !isOutdated && hasSetting(machine, setting);
}

export function updateAsk(change: Change, ask: Ask, news: Partial<Ask> & Pick<Ask, 'result'>): void {
  const updated = { ...ask, ...news };
  const { result, reason: missReason = null } = updated;
  if (result !== ask.result)
    noteProgress(change, [...ask.followers ?? [], ask.actionId], { result, missReason });
  setLatest(change, updated);
}

export function confirm(change: Change, ask: Ask): void {
  updateAsk(change, ask, { result: 'done', reason: undefined, marked: undefined, whenBack: undefined });
}

/** Ends an ask that the machine has not confirmed. */
export function miss(change: Change, ask: Ask, { result, reason }: Pick<Ask, 'result'> & { reason: Failure }): void {
  if (reason !== 'access_expired' && reason !== 'superseded')
    return updateAsk(change, ask, { result, reason, marked: true });
  // These leave no miss of their own, but must not wipe out what someone else had asked for.
  updateAsk(change, ask, { result, reason: ask.inherited ? 'timeout' : reason, marked: ask.inherited });
}

/** A new report may show that a change came about after all, or that it can't any more. */
export function reviewLatest(change: Change): void {
  const { machine } = change;
  for (const ask of latestAsks(machine)) {
    if (ask.result === 'waiting' || ask.result === 'done')
      continue;
    const mayStillHappen = machine.unanswered.some(sent => sent.setting.type === ask.setting.type)
      || (ask.cause === 'timer' && !ask.marked && machine.timer?.kind === 'off');
    // A report doesn't tell whether a timer that has ended since was ever there.
    const mayHaveRun = (endOf(ask.setting) <= change.now || ask.clockWentBack) && machine.timer === null;
    if (restsAt(machine, ask.setting))
      confirm(change, ask);
    else if (ask.result === 'unconfirmed' && !mayStillHappen && !mayHaveRun)
      updateAsk(change, ask, { result: 'failed' });
  }
}
