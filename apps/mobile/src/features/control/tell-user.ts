import type { MachineControl } from '@/stores/machines/machine-control';
import type { Notice } from '@/stores/machines/machines-state';
import { showToast } from '@/components/ui/toast';
import { announce } from '@/lib/announce';
import { buzz } from '@/lib/haptics';
import { t } from '@/lib/i18n';
import { membersIn } from '@/stores/machines/machines-state';
import { groupResultText, listNames, missedText, reasonText } from './wording';

/** Turns a notice from the control logic into one toast, or one line for a screen reader. */
export function tellUser(notice: Notice, control: Pick<MachineControl, 'retry'>): void {
  if (notice.kind === 'group_finished') {
    // The bar shows it, so no toast.
    announce(groupResultText(notice.group));
    if (membersIn(notice.group, 'failed').length > 0)
      buzz();
    return;
  }
  const [first] = notice.machines;
  if (!first)
    return;
  const { setting } = first;
  const count = notice.machines.length;
  const names = listNames(notice.machines.map(({ name }) => name));
  const missedOn = t('control.missedOn', { names, missed: missedText(setting) });

  switch (notice.kind) {
    case 'confirmed':
      if (setting.type === 'schedule')
        return showToast({ title: t('control.confirmed.schedule'), detail: names });
      return announce(t(`control.confirmed.${setting.type}`, { ...setting.payload, names }));
    case 'after_all':
      return showToast(count > 1
        ? { title: t('control.afterAllMany', { count }), detail: names }
        : { title: t(`control.afterAll.${setting.type}`, { ...setting.payload, names }) });
    case 'back':
      return showToast({
        kind: 'warn',
        title: t('control.back', { count, names }),
        detail: count > 1 ? missedOn : missedText(setting),
        action: { label: t('common.retry'), run: () => control.retry(notice.machines) },
      });
    case 'rolled_back':
      buzz();
      return showToast({ kind: 'warn', title: reasonText(notice.machines[0]?.reason), detail: missedOn });
  }
}
