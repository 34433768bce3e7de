import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import type { ListView } from '../hooks/use-list-view';
import type { ListRow } from '../rows';
import type { SelectingProps } from './section-heading';
import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useLayoutEffect, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { RecycledList } from '@/components/base/recycled-list';
import { useTextScale } from '@/lib/hooks/use-text-scale';
import { CauseHeading } from './cause-heading';
import { HostHeading } from './host-heading';
import { MachineCard } from './machine-card';
import { PlaceHeading } from './place-heading';

/** Below this width, counted at the user's text size, two cards side by side would cut their words. */
const TWO_COLUMNS_FROM = 310;
const KEEP_POSITION = { disabled: true };

const keyOf = (row: ListRow) => (row.kind ? row.key : row.id);
const kindOf = (row: ListRow) => row.kind ?? 'card';

type MachineGridProps = Pick<ListView, 'rows' | 'tally' | 'toggleFold'> & SelectingProps & {
  /** A single machine has the whole width, and can't be selected. */
  single: boolean;
  /** When it changes, the list starts at the top. */
  scopeKey: string;
  dockHeight: number;
};

export const MachineGrid = memo((props: MachineGridProps) => {
  const { rows, tally, toggleFold, chosen, toggle, single, scopeKey, dockHeight } = props;
  const navigation = useNavigation();
  const width = useWindowDimensions().width / useTextScale();
  const columns = width >= TWO_COLUMNS_FROM && !single ? 2 : 1;
  const room = width / columns;
  const open = useCallback((machineId: string) => navigation.navigate('MachineDetail', { machineId }), [navigation]);
  const listRef = useRef<FlashListRef<ListRow>>(null);
  useLayoutEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [scopeKey]);

  const renderItem = useCallback(({ item: row }: ListRenderItemInfo<ListRow>) => {
    if (row.kind === 'place')
      return <PlaceHeading row={row} tally={tally} onFold={toggleFold} chosen={chosen} toggle={toggle} />;
    if (row.kind === 'host')
      return <HostHeading row={row} chosen={chosen} toggle={toggle} />;
    if (row.kind === 'cause')
      return <CauseHeading row={row} selectable={!single} chosen={chosen} toggle={toggle} />;
    return (
      <MachineCard
        id={row.id}
        selected={chosen?.has(row.id)}
        saysUntil={!row.host?.endsAt}
        room={room}
        onOpen={open}
        onSelect={single ? open : toggle}
      />
    );
  }, [chosen, room, open, single, tally, toggle, toggleFold]);

  return (
    <View className="flex-1 px-2.5">
      <RecycledList
        key={columns}
        ref={listRef}
        data={rows}
        numColumns={columns}
        keyExtractor={keyOf}
        getItemType={kindOf}
        overrideItemLayout={(layout, row) => layout.span = row.kind ? columns : 1}
        renderItem={renderItem}
        maintainVisibleContentPosition={KEEP_POSITION}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListFooterComponent={<View style={{ height: dockHeight }} />}
      />
    </View>
  );
});
