import type { Report, SettingValues } from '@scent/core';
import type { Change } from './change';
import { currentSetting, hasSetting, SETTING_TYPES } from '@scent/core';
import { nextOrder, noteProgress } from './asks';

/**
 * Credits each value that a report has changed to the command that set it, so that a later All off which found
 * the machine off is not said to have switched it. Call it while that command is still among the unanswered.
 */
export function creditChanges(change: Change, before: SettingValues, { seq }: Report): void {
  const { machine } = change;
  for (const type of SETTING_TYPES) {
    if (hasSetting(before, currentSetting(machine, type)))
      continue;
    const sent = machine.unanswered.findLast(each => (
      each.setting.type === type && each.seq <= seq && hasSetting(machine, each.setting)
    ));
    if (type === 'timer')
      machine.timerSetBy = sent?.userId ?? '';
    if (!sent?.ask)
      continue;
    const order = sent.userId === undefined ? machine.latest[type]?.whenBack : undefined;
    const byOrder = order && { at: nextOrder(change), orderedBy: order.userId, orderedAt: order.givenAt };
    noteProgress(change, [sent.ask.actionId], { madeChange: 1, ...byOrder });
  }
}
