import type { Selection } from '../hooks/use-selection';
import type { Section } from '../sections';
import type { TallySelector } from '../tally';
import { memo } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { Toggle } from '@/components/ui/toggle';
import { t } from '@/lib/i18n';
import { useControl, useMachines, useServerUnreachable } from '@/stores/machines/use-machines';
import { countsText } from '../wording';

type SectionProps = { section: Section; tally: TallySelector };
type SelectingProps = Pick<Selection, 'chosen' | 'toggle'>;

/** On while any of its machines is, so that one tap always switches a place off. */
function SectionSwitch({ section: { key, title, ids }, tally }: SectionProps) {
  const control = useControl();
  const isOn = (state: Parameters<TallySelector>[0]) => tally(state).sections.get(key)?.switchedOn ?? false;

  function flip() {
    // From the store, as two taps can come before the screen is drawn again.
    control.setGroup(ids, { type: 'power', payload: { power: isOn(control.store.getState()) ? 'off' : 'on' } });
  }

  return (
    <Toggle
      label={t('list.sectionSwitch', { title, count: ids.length })}
      value={useMachines(isOn)}
      disabled={useServerUnreachable()}
      onChange={flip}
    />
  );
}

function SectionPicker({ section: { title, ids }, chosen, toggle }: SelectingProps & { section: Section }) {
  const label = t(ids.every(id => chosen?.has(id)) ? 'group.deselect' : 'group.select');
  return <Button variant="link" label={label} aria-label={`${label} ${title}`} onPress={() => toggle(ids)} />;
}

function SectionCounts({ section, tally }: SectionProps) {
  const counts = useMachines(useShallow(state => tally(state).sections.get(section.key)));
  return <Text variant="small" tone="muted" numberOfLines={1}>{counts && countsText(counts)}</Text>;
}

export const SectionHeader = memo(({ section, tally, chosen, toggle }: SectionProps & SelectingProps) => (
  <View testID="section" className="mt-1 min-h-12 flex-row items-center gap-3 pr-1.5 pl-2">
    <View className="flex-1">
      <View className="flex-row gap-1.5">
        <Text role="heading" aria-level={2} variant="name" numberOfLines={1} className="shrink">{section.title}</Text>
        <Text variant="label" tone="muted">{`(${section.ids.length})`}</Text>
      </View>
      <SectionCounts section={section} tally={tally} />
    </View>
    {/* The key keeps a recycled switch from sliding out of another section's state. */}
    {chosen
      ? <SectionPicker section={section} chosen={chosen} toggle={toggle} />
      : <SectionSwitch key={section.key} section={section} tally={tally} />}
  </View>
));
