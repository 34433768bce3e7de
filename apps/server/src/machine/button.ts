import type { Report, Setting } from '@scent/core';
import type { Change } from './change';
import type { MachineRecord, SentCommand } from './record';
import { currentSetting, hasSetting, SECOND } from '@scent/core';
import { confirm, isOwed, nextOrder, noteProgress, openAsk, setLatest } from './asks';
import { hasForgottenCommands } from './counters';
import { newDeedId, noteDeed } from './deeds';

/** Presses that follow each other within this time share one entry, so a loose contact can't fill the activity. */
const FLICKER_MS = 10 * SECOND;

/** `after` is the command that the machine carried out just before, if that is known. */
export type Press = { after: SentCommand | undefined };

/**
 * Reports don't name the button: a press is a change of power that no sent command explains. Call it before
 * the report's state is taken. `okSeq` is the number of the command that it answers with `ok`.
 */
export function findPress(machine: MachineRecord, report: Report, okSeq: number | undefined): Press | undefined {
  const { power, seq } = report;
  if (!power || machine.ownerId === null || hasForgottenCommands(machine, report))
    return;
  const sent = machine.unanswered.filter(({ setting }) => setting.type === 'power');
  const after = sent.find(command => command.seq === seq && seq !== machine.reportedSeq);
  const couldBeDone = sent.filter(command => command.seq < seq || (command.seq === okSeq && okSeq !== seq));
  const explanations = after
    ? [after.setting]
    : [currentSetting(machine, 'power'), ...couldBeDone.map(({ setting }) => setting)];
  return explanations.some(setting => hasSetting({ ...machine, power }, setting)) ? undefined : { after };
}

export function takePress(change: Change, { after }: Press): void {
  const { machine, now } = change;
  const order = nextOrder(change);
  const setting: Setting = currentSetting(machine, 'power');
  const ask = machine.latest.power;
  if (ask && ask.order === after?.ask?.order && ask.result !== 'done')
    confirm(change, ask);

  const isFlicker = ask?.cause === 'button' && Math.abs(now - ask.order) < FLICKER_MS;
  const actionId = isFlicker ? ask.actionId : newDeedId(change, machine.rev.toString(36).padStart(4, '0'));
  if (isFlicker)
    noteProgress(change, [actionId], { payload: JSON.stringify(setting.payload), at: order });
  else
    noteDeed(change, { actionId, order, setting, cause: 'button', result: 'done' });

  // It is not known to have come after a change that is still owed, so it doesn't replace one.
  const owed = machine.latest.power;
  const leavesOwed = owed && isOwed(owed) && (owed.result === 'waiting' || !hasSetting(machine, owed.setting));
  if (!leavesOwed)
    setLatest(change, { ...openAsk(change, { setting, cause: 'button', actionId }), result: 'done' });
}
