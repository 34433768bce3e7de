import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import type { ListView } from '../hooks/use-list-view';
import type { Selection } from '../hooks/use-selection';
import type { Section } from '../sections';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useLayoutEffect, useMemo, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTextScale } from '@/lib/hooks/use-text-scale';
import { MachineCard } from './machine-card';
import { SectionHeader } from './section-header';

/** Below this width, counted at the user's text size, two cards side by side would cut their words. */
const TWO_COLUMNS_FROM = 310;
/** A column of this width, counted likewise, holds "Next run Wed 10:00 AM". */
const FULL_STATUS_FROM = 195;
/** What phones have by default. A browser would keep twice as many cards out of sight, for a group action to draw. */
const DRAW_DISTANCE = 250;
const KEEP_POSITION = { disabled: true };

/** A machine's id, or a heading. */
type Item = string | Section;

const isCard = (item: Item) => typeof item === 'string';
const keyOf = (item: Item) => (isCard(item) ? item : item.key);
const kindOf = (item: Item) => (isCard(item) ? 'card' : 'heading');
const itemsOf = (section: Section): Item[] => (section.title ? [section, ...section.ids] : section.ids);

type MachineGridProps = Pick<ListView, 'sections' | 'tally'> & Pick<Selection, 'chosen' | 'toggle'> & {
  /** When it changes, the list starts at the top. */
  scopeKey: string;
  dockHeight: number;
};

export const MachineGrid = memo(({ sections, tally, chosen, toggle, scopeKey, dockHeight }: MachineGridProps) => {
  const navigation = useNavigation();
  const width = useWindowDimensions().width / useTextScale();
  const columns = width >= TWO_COLUMNS_FROM ? 2 : 1;
  const narrow = width / columns < FULL_STATUS_FROM;
  const items = useMemo(() => sections.flatMap(itemsOf), [sections]);
  const open = useCallback((machineId: string) => navigation.navigate('MachineDetail', { machineId }), [navigation]);
  const listRef = useRef<FlashListRef<Item>>(null);
  useLayoutEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [scopeKey]);

  const renderItem = useCallback(({ item }: ListRenderItemInfo<Item>) => (isCard(item)
    ? <MachineCard id={item} selected={chosen?.has(item)} narrow={narrow} onOpen={open} onSelect={toggle} />
    : <SectionHeader section={item} tally={tally} chosen={chosen} toggle={toggle} />
  ), [chosen, narrow, open, tally, toggle]);

  return (
    <View className="flex-1 px-2.5">
      <FlashList
        key={columns}
        ref={listRef}
        data={items}
        numColumns={columns}
        drawDistance={DRAW_DISTANCE}
        keyExtractor={keyOf}
        getItemType={kindOf}
        overrideItemLayout={(layout, item) => layout.span = isCard(item) ? 1 : columns}
        renderItem={renderItem}
        maintainVisibleContentPosition={KEEP_POSITION}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListFooterComponent={<View style={{ height: dockHeight }} />}
      />
    </View>
  );
});
