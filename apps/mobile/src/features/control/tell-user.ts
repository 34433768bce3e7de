import type { MachineControl } from '@/stores/machines/machine-control';
import type { MachinesState } from '@/stores/machines/machines-state';
import type { Notice, Told } from '@/stores/machines/notices';
import { showToast } from '@/components/ui/toast';
import { announce } from '@/lib/announce';
import { buzz } from '@/lib/haptics';
import { t } from '@/lib/i18n';
import { namesOf } from '@/lib/machine-names';
import { onePerMachine } from '@/stores/machines/group';
import { groupResultText, marksText, reasonText, settingText, sharedMissedText, timingOf } from './wording';

type Entries = MachinesState['entries'];

function missedOn(told: Told[], entries: Entries): string {
  const machines = onePerMachine(told);
  const missed = machines.length === 1 ? marksText(told) : sharedMissedText(told);
  const names = namesOf(entries, machines);
  return missed ? t('control.missedOn', { names, missed }) : names;
}

/** A toast has one cause, so it names only the machines that share it. The others have their marks. */
function tellRollback(told: Told[], entries: Entries): void {
  const { verdict } = told.find(each => each.verdict.reason === 'timeout') ?? told[0]!;
  const alike = told.filter(each => each.verdict.reason === verdict.reason);
  const title = reasonText(verdict) ?? t('control.reason.other');
  buzz();
  showToast({ kind: 'warn', title, detail: missedOn(alike, entries) });
}

/** Turns a notice from the control logic into one toast, or one line for a screen reader. */
export function tellUser(notice: Notice, control: Pick<MachineControl, 'retry' | 'store'>): void {
  const state = control.store.getState();
  if (notice.kind === 'not_dismissed')
    return showToast({ kind: 'warn', title: t('control.notDismissed') });
  if (notice.kind === 'group_finished') {
    announce(groupResultText(notice.group, state));
    return notice.verdicts.failures.length > 0 ? buzz() : undefined;
  }
  const { entries } = state;
  const told = notice.machines;
  const machines = onePerMachine(told);
  const { setting, machineId } = told[0]!;
  const [count, names, timing] = [machines.length, namesOf(entries, machines), timingOf(state, [machineId])];

  switch (notice.kind) {
    case 'confirmed': {
      const title = settingText(setting, 'confirmed', { names, timing });
      // Any other change shows on the screen that made it.
      return setting.type === 'schedule' ? showToast({ title, detail: names }) : announce(title);
    }
    case 'after_all':
      return showToast(count > 1
        ? { title: t('control.afterAllMany', { count }), detail: names }
        : { title: settingText(setting, 'afterAll', { names, timing }) });
    case 'back': {
      const canRetry = told.some(each => entries.get(each.machineId)?.missed[each.setting.type]?.canRetry);
      return showToast({
        kind: 'warn',
        title: t('control.back', { count, names }),
        detail: count > 1 ? missedOn(told, entries) : marksText(told),
        action: canRetry ? { label: t('common.retry'), run: () => control.retry(told) } : undefined,
      });
    }
    case 'rolled_back':
      return tellRollback(told, entries);
  }
}
