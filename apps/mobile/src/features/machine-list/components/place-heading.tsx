import type { PlaceRow } from '../rows';
import type { TallySelector } from '../tally';
import type { SelectingProps } from './section-heading';
import { memo } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Toggle } from '@/components/ui/toggle';
import { Touchable } from '@/components/ui/touchable';
import { t } from '@/lib/i18n';
import { useControl, useMachines, useServerUnreachable } from '@/stores/machines/use-machines';
import { placeName, stateText, troubleText } from '../wording';
import { HEADING_ROW, SectionName, SectionPicker } from './section-heading';
import { SwitchesMany } from './switches-many';

const FOLDING_ROW = 'mx-1.5 my-1 min-h-15 flex-row items-center gap-2 rounded-xl border pr-3';

type PlaceProps = { row: PlaceRow; tally: TallySelector };
type FoldProps = { onFold: (section: string) => void };

/** On while any of its machines is, so that one tap always switches a place off. */
function PlaceSwitch({ row: { key, place, ids }, tally }: PlaceProps) {
  const control = useControl();
  const isOn = useMachines(state => tally(state).sections.get(key)?.switchedOn ?? false);
  return (
    <SwitchesMany>
      <Toggle
        label={t('list.sectionSwitch', { title: placeName(place), count: ids.length })}
        value={isOn}
        disabled={useServerUnreachable()}
        onChange={on => control.setGroup(ids, { type: 'power', payload: { power: on ? 'on' : 'off' } })}
      />
    </SwitchesMany>
  );
}

function PlaceName({ row: { key, place, ids, folded }, tally, onFold }: PlaceProps & FoldProps) {
  const [trouble, state] = useMachines(useShallow((store) => {
    const section = tally(store).sections.get(key);
    return section ? [troubleText(section, folded), stateText(section, store.now)] : [];
  }));
  const title = placeName(place);
  const name = (
    <SectionName title={title} count={ids.length}>
      {/* Trouble comes first, as the end of the line may be cut off. */}
      <Text variant="small" tone="muted" numberOfLines={1}>
        {trouble ? <Text variant="small" tone="warn">{trouble}</Text> : null}
        {trouble && state ? ` · ${state}` : state}
      </Text>
    </SectionName>
  );
  if (folded === undefined)
    return name;
  return (
    <Touchable
      aria-label={[t(folded ? 'list.unfold' : 'list.fold', { title }), trouble, state].filter(Boolean).join(', ')}
      aria-expanded={!folded}
      onPress={() => onFold(key)}
      className="flex-1 flex-row items-center gap-2 self-stretch py-1 pl-2"
    >
      <Icon name={folded ? 'chevron-right' : 'chevron-down'} tone="muted" />
      {name}
    </Touchable>
  );
}

function frameOf({ folded }: PlaceRow): string {
  if (folded === undefined)
    return `mt-1 ${HEADING_ROW}`;
  return `${FOLDING_ROW} ${folded ? 'border-card bg-card shadow-card' : 'border-transparent'}`;
}

export const PlaceHeading = memo(({ row, tally, onFold, ...selecting }: PlaceProps & FoldProps & SelectingProps) => (
  <View testID="section" className={frameOf(row)}>
    <PlaceName row={row} tally={tally} onFold={onFold} />
    {/* A place of one has its card's button. The key keeps a recycled switch from sliding out of another's state. */}
    {selecting.chosen
      ? <SectionPicker title={placeName(row.place)} ids={row.ids} {...selecting} />
      : (row.ids.length > 1 || row.folded) && <PlaceSwitch key={row.key} row={row} tally={tally} />}
  </View>
));
