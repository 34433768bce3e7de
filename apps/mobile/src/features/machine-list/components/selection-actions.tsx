import type { Setting } from '@scent/core';
import type { Selection } from '../hooks/use-selection';
import { useState } from 'react';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { tick } from '@/lib/haptics';
import { t } from '@/lib/i18n';
import { useControl, useServerUnreachable } from '@/stores/machines/use-machines';
import { ActionBar } from './action-bar';
import { LevelSheet } from './level-sheet';
import { SelectionMenu } from './selection-menu';

type SelectionActionsProps = { selection: Selection; shownIds: string[] };

/** They address all that is selected, and say how much of that a tab or a filter now hides. */
export function SelectionActions({ selection: { ids, chosen, end }, shownIds }: SelectionActionsProps) {
  const control = useControl();
  const [sheet, setSheet] = useState<'level' | 'menu' | null>(null);
  const hidden = ids.length - shownIds.filter(id => chosen?.has(id)).length;
  const disabled = useServerUnreachable() || ids.length === 0;

  function apply(setting: Setting) {
    control.setGroup(ids, setting);
    tick();
    end();
  }

  return (
    <>
      <ActionBar
        labels={{ on: t('group.on'), off: t('group.off') }}
        caption={hidden > 0 ? t('group.hidden', { count: hidden }) : ''}
        disabled={disabled}
        onSet={apply}
      >
        <Button
          variant="secondary"
          label={t('group.level')}
          className="min-w-20"
          disabled={disabled}
          onPress={() => setSheet('level')}
        />
        <Touchable
          aria-label={t('group.more')}
          disabled={disabled}
          onPress={() => setSheet('menu')}
          className={`min-h-12 w-12 items-center justify-center rounded-full bg-fill ${disabled ? 'opacity-40' : ''}`}
        >
          <Icon name="more-horizontal" />
        </Touchable>
      </ActionBar>
      {sheet === 'level' && (
        <LevelSheet
          machineIds={ids}
          onSet={intensity => apply({ type: 'intensity', payload: { intensity } })}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'menu' && <SelectionMenu machineIds={ids} onDone={end} onClose={() => setSheet(null)} />}
    </>
  );
}
