import type { Failure } from '@/stores/machines/group';
import type { MachineControl } from '@/stores/machines/machine-control';
import type { Notice } from '@/stores/machines/notices';
import { showToast } from '@/components/ui/toast';
import { announce } from '@/lib/announce';
import { buzz } from '@/lib/haptics';
import { t } from '@/lib/i18n';
import { groupResultText, listNames, reasonText, sharedMissedText } from './wording';

const namesOf = (machines: Failure[]): string => listNames(machines.map(({ name }) => name));

function missedOn(machines: Failure[]): string {
  const missed = sharedMissedText(machines);
  return missed ? t('control.missedOn', { names: namesOf(machines), missed }) : namesOf(machines);
}

/** A toast has one cause, so it names only the machines that share it. The others have their marks. */
function tellRollback(machines: Failure[]): void {
  const { verdict } = machines.find(each => each.verdict.reason === 'timeout') ?? machines[0]!;
  const alike = machines.filter(each => each.verdict.reason === verdict.reason);
  buzz();
  showToast({ kind: 'warn', title: reasonText(verdict) ?? t('control.reason.other'), detail: missedOn(alike) });
}

/** Turns a notice from the control logic into one toast, or one line for a screen reader. */
export function tellUser(notice: Notice, control: Pick<MachineControl, 'retry'>): void {
  if (notice.kind === 'not_dismissed')
    return showToast({ kind: 'warn', title: t('control.notDismissed') });
  if (notice.kind === 'group_finished') {
    announce(groupResultText(notice.group, notice.verdicts));
    return notice.verdicts.failures.length > 0 ? buzz() : undefined;
  }
  const { machines } = notice;
  const { type, payload } = machines[0]!.setting;
  const [count, names] = [machines.length, namesOf(machines)];

  switch (notice.kind) {
    case 'confirmed':
      if (type === 'schedule')
        return showToast({ title: t('control.confirmed.schedule'), detail: names });
      return announce(t(`control.confirmed.${type}`, { ...payload, names }));
    case 'after_all':
      return showToast(count > 1
        ? { title: t('control.afterAllMany', { count }), detail: names }
        : { title: t(`control.afterAll.${type}`, { ...payload, names }) });
    case 'back':
      return showToast({
        kind: 'warn',
        title: t('control.back', { count, names }),
        detail: count > 1 ? missedOn(machines) : sharedMissedText(machines),
        action: { label: t('common.retry'), run: () => control.retry(machines) },
      });
    case 'rolled_back':
      return tellRollback(machines);
  }
}
