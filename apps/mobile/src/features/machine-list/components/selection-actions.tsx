import type { Setting } from '@scent/core';
import type { Selection } from '../hooks/use-selection';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '@/components/ui/button';
import { EndTimersButton } from '@/features/timer/components/end-timers-button';
import { TimerSheet } from '@/features/timer/timer-sheet';
import { tick } from '@/lib/haptics';
import { useBack } from '@/lib/hooks/use-back';
import { t } from '@/lib/i18n';
import { useControl, useMachines, useServerUnreachable } from '@/stores/machines/use-machines';
import { offersFor } from '../selection-tasks';
import { ActionBar } from './action-bar';
import { LevelSheet } from './level-sheet';
import { SelectionMenu } from './selection-menu';

const SHEETS = { level: LevelSheet, timer: TimerSheet, more: SelectionMenu };

type SelectionActionsProps = { selection: Selection; shownIds: string[] };

/**
 * They address all that is selected, and say how much of that a tab or a filter now hides. They stay after an action,
 * as All on and All off would otherwise come to lie under the finger.
 */
export function SelectionActions({ selection: { ids, chosen, end }, shownIds }: SelectionActionsProps) {
  const control = useControl();
  useBack(end);
  const [sheet, setSheet] = useState<keyof typeof SHEETS>();
  const hidden = ids.length - shownIds.filter(id => chosen?.has(id)).length;
  const machines = useMachines(useShallow(({ entries }) => ids.flatMap(id => entries.get(id)?.confirmed ?? [])));
  const isEmpty = ids.length === 0;
  const disabled = useServerUnreachable() || isEmpty;
  const OpenSheet = sheet && SHEETS[sheet];
  const close = () => setSheet(undefined);
  const opener = (name: keyof typeof SHEETS) =>
    ({ variant: 'link', className: 'grow', disabled, onPress: () => setSheet(name) }) as const;

  function apply(setting: Setting) {
    control.setGroup(ids, setting);
    tick();
  }

  return (
    <>
      <ActionBar
        labels={{ on: t('group.on'), off: t('group.off') }}
        caption={hidden > 0 ? t('group.hidden', { count: hidden }) : ''}
        disabled={disabled}
        onSet={apply}
      >
        <Button label={t('group.level')} {...opener('level')} />
        {(isEmpty || machines.some(({ hasTimers }) => hasTimers)) && (
          <Button label={t('timer.title')} {...opener('timer')} />
        )}
        <EndTimersButton machineIds={ids} className="grow" />
        {(isEmpty || offersFor(machines).length > 0) && <Button label={t('group.more')} {...opener('more')} />}
      </ActionBar>
      {OpenSheet && <OpenSheet machineIds={ids} onDone={close} onClose={close} />}
    </>
  );
}
