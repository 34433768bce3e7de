import type { Result, Setting } from '@scent/core';
import type { Change } from './change';
import type { Ask, CommandKey, MachineRecord } from './record';
import { currentSetting, hasSetting, sameSetting, SETTING_TYPES } from '@scent/core';

// The last thing that was asked of a machine, by type, and whether it took effect.

/** Past this, the oldest of the commands that wait on one answer is given up as unconfirmed. */
const MAX_FOLLOWERS = 8;

const RESULT_OF: Record<Ask['state'], Result> = {
  open: 'waiting',
  confirmed: 'done',
  failed: 'failed',
  unanswered: 'unconfirmed',
};

export function resultOf({ state }: Pick<Ask, 'state'>): Result {
  return RESULT_OF[state];
}

export function latestAsks({ latest }: MachineRecord): Ask[] {
  return SETTING_TYPES.map(type => latest[type]).filter(ask => ask !== undefined);
}

export function setLatest({ machine }: Change, ask: Ask): void {
  machine.latest = { ...machine.latest, [ask.setting.type]: ask };
}

function noteResult({ machine, effects }: Change, commands: readonly CommandKey[], result: Result): void {
  for (const { actionId, order } of commands)
    effects.push({ type: 'progress', progress: { actionId, order, machineId: machine.id, result } });
}

/** A disconnected machine may have been changed by its button, so its value is not known. */
export function valueBefore(machine: MachineRecord, type: Setting['type']): Setting['payload'] | null {
  return machine.link === null ? null : currentSetting(machine, type).payload;
}

/** From the clock, so that it doesn't fall even when the database is restored. */
export function nextOrder({ machine, now }: Change): number {
  return latestAsks(machine).reduce((next, { order }) => Math.max(next, order + 1), now);
}

type NewAsk = Pick<Ask, 'setting' | 'source' | 'actionId' | 'from'>;

/** Makes this the latest ask of its type, which ends the miss of the one before. */
export function openAsk(change: Change, { setting, source, actionId, from }: NewAsk): Ask {
  const previous = change.machine.latest[setting.type];
  const order = nextOrder(change);
  const continues = previous !== undefined && source !== 'machine' && sameSetting(previous.setting, setting);

  // A command that is replaced by one for the same value ends as that one does.
  const waiting = previous?.state === 'open' ? [...previous.followers ?? [], previous] : [];
  const followers = continues ? waiting.slice(-MAX_FOLLOWERS) : [];
  noteResult(change, waiting.slice(0, waiting.length - followers.length), continues ? 'unconfirmed' : 'changed');

  const ask: Ask = {
    setting,
    source,
    actionId,
    from,
    order,
    otherOrder: source === 'machine' ? order : (continues ? previous.otherOrder : previous?.order ?? 0),
    state: 'open',
    followers: followers.length > 0 ? followers.map(key => ({ actionId: key.actionId, order: key.order })) : undefined,
    inherited: (continues && (previous.state === 'open' || previous.marked)) || undefined,
    // Its ending sets these. On Node.js 20, a spread that adds a field slows all code that reads the copy.
    reason: undefined,
    marked: undefined,
  };
  setLatest(change, ask);
  return ask;
}

/** Connected and at this value, with no command under way that could have changed that unseen. */
export function restsAt(machine: MachineRecord, setting: Setting): boolean {
  const inDoubt = machine.unanswered.some(sent => (
    sent.setting.type === setting.type && !sameSetting(sent.setting, setting)
  ));
  return machine.link !== null && !inDoubt && hasSetting(machine, setting);
}

export function updateAsk(change: Change, ask: Ask, news: Partial<Ask> & Pick<Ask, 'state'>): void {
  if (news.state !== ask.state)
    noteResult(change, [...ask.followers ?? [], ask], resultOf(news));
  setLatest(change, { ...ask, ...news });
}

export function confirm(change: Change, ask: Ask): void {
  updateAsk(change, ask, { state: 'confirmed', reason: undefined, marked: undefined });
}

/** Ends an ask that the machine has not confirmed. `unanswered` means that it may have acted all the same. */
export function miss(change: Change, ask: Ask, { state, reason }: Pick<Ask, 'state'> & { reason: string }): void {
  if (reason !== 'access_expired' && reason !== 'superseded')
    return updateAsk(change, ask, { state, reason, marked: true });
  // These leave no miss of their own, but must not wipe out what someone else had asked for.
  updateAsk(change, ask, ask.inherited ? { state, reason: 'timeout', marked: true } : { state, reason });
}

/** A new report may show that a change came about after all, or that it can't any more. */
export function reviewLatest(change: Change): void {
  const { machine } = change;
  for (const ask of latestAsks(machine)) {
    if (ask.state === 'open' || ask.state === 'confirmed')
      continue;
    const mayStillHappen = machine.unanswered.some(sent => sent.setting.type === ask.setting.type);
    if (restsAt(machine, ask.setting))
      confirm(change, ask);
    else if (ask.state === 'unanswered' && !mayStillHappen)
      updateAsk(change, ask, { state: 'failed' });
  }
}
