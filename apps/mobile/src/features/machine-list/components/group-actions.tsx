import type { Power, Setting } from '@scent/core';
import type { Selection } from '../hooks/use-selection';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Slider } from '@/components/ui/slider';
import { tick } from '@/lib/haptics';
import { t } from '@/lib/i18n';
import { useControl } from '@/stores/machines/use-machines';

function LevelSheet({ ids, onSet, onClose }: { ids: string[]; onSet: (level: number) => void; onClose: () => void }) {
  const { store } = useControl();
  const [level, setLevel] = useState(() => store.getState().entries.get(ids[0] ?? '')?.shown.intensity ?? 1);
  return (
    <Sheet fixed title={t('group.selected', { count: ids.length })} onClose={onClose}>
      <Slider label={t('detail.intensity')} value={level} onRelease={setLevel} />
      <Button label={t('group.setLevel', { level })} onPress={() => onSet(level)} />
    </Sheet>
  );
}

/** Acts on the selection, or without one on all machines in view. */
export function GroupActions({ inView, selection }: { inView: string[]; selection: Selection }) {
  const control = useControl();
  const [choosingLevel, setChoosingLevel] = useState(false);
  const selecting = selection.chosen !== null;
  const ids = selecting ? selection.ids : inView;
  const count = ids.length;

  function apply(setting: Setting) {
    control.setGroup(ids, setting);
    tick();
    setChoosingLevel(false);
    selection.end();
  }
  const button = (power: Power) => ({ className: 'flex-1', disabled: count === 0, onPress: () => apply({ type: 'power', payload: { power } }) });

  return (
    <View className="flex-row gap-1.5 rounded-[30px] border border-line bg-raised p-1.5 shadow-lg">
      <Button label={selecting ? t('group.on') : t('group.allOn', { count })} {...button('on')} />
      <Button variant="strong" label={selecting ? t('group.off') : t('group.allOff', { count })} {...button('off')} />
      {selecting && <Button variant="secondary" label={t('group.level')} className="flex-1" disabled={count === 0} onPress={() => setChoosingLevel(true)} />}
      {choosingLevel && <LevelSheet ids={ids} onSet={intensity => apply({ type: 'intensity', payload: { intensity } })} onClose={() => setChoosingLevel(false)} />}
    </View>
  );
}
