import type { SelectionSheetProps } from '@/features/control/selection-sheet-props';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Slider } from '@/components/ui/animated-parts';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { tick } from '@/lib/haptics';
import { t } from '@/lib/i18n';
import { useControl, useMachines, useServerUnreachable } from '@/stores/machines/use-machines';

export function LevelSheet({ machineIds, onDone, onClose }: SelectionSheetProps) {
  const control = useControl();
  const [lowest = 1, ...higher] = useMachines(useShallow(({ entries }) => {
    const levels = new Set(machineIds.flatMap(id => entries.get(id)?.shown.intensity ?? []));
    return [...levels].sort((left, right) => left - right);
  }));
  const [level, setLevel] = useState(lowest);
  const unreachable = useServerUnreachable();

  function apply() {
    control.setGroup(machineIds, { type: 'intensity', payload: { intensity: level } });
    tick();
    onDone();
  }

  return (
    <Sheet fixed title={t('group.levelTitle', { count: machineIds.length })} onClose={onClose}>
      {higher.length > 0 && <Banner kind="info" text={t('group.levelsDiffer', { lowest, highest: higher.at(-1) })} />}
      <Slider label={t('group.level')} value={level} onRelease={setLevel} />
      <Button label={t('group.setLevel', { level })} disabled={unreachable} onPress={apply} />
    </Sheet>
  );
}
