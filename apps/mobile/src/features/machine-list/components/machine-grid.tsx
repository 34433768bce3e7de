import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ListView } from '../hooks/use-list-view';
import type { Selection } from '../hooks/use-selection';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { EmptyState } from '@/components/base/empty-state';
import { SectionTitle } from '@/components/ui/text';
import { useTextScale } from '@/lib/hooks/use-text-scale';
import { t } from '@/lib/i18n';
import { MachineCard } from './machine-card';

const SHARED_HEADING = 'shared-heading';
/** Below this width, counted at the user's text size, two cards side by side would cut their words. */
const TWO_COLUMNS_FROM = 310;
/** What phones have by default. A browser would keep twice as many cards out of sight, and a group action draws them all. */
const DRAW_DISTANCE = 250;
const KEEP_POSITION = { disabled: true };

const kindOf = (item: string) => (item === SHARED_HEADING ? 'heading' : 'card');

type MachineGridProps = Pick<Selection, 'chosen' | 'toggle'> & { inView: ListView['inView']; dockHeight: number };

export const MachineGrid = memo(({ inView: { own, shared }, chosen, toggle, dockHeight }: MachineGridProps) => {
  const navigation = useNavigation();
  const columns = useWindowDimensions().width / useTextScale() >= TWO_COLUMNS_FROM ? 2 : 1;
  const items = useMemo(() => (shared.length > 0 ? [...own, SHARED_HEADING, ...shared] : own), [own, shared]);
  const open = useCallback((machineId: string) => navigation.navigate('MachineDetail', { machineId }), [navigation]);

  const renderItem = useCallback(({ item }: ListRenderItemInfo<string>) => (item === SHARED_HEADING
    ? <View className="px-1 pt-4 pb-1"><SectionTitle>{t('list.shared')}</SectionTitle></View>
    : <MachineCard id={item} selected={chosen?.has(item)} onOpen={open} onSelect={toggle} />
  ), [chosen, open, toggle]);

  return (
    <View className="flex-1 px-2.5">
      <FlashList
        key={columns}
        data={items}
        numColumns={columns}
        drawDistance={DRAW_DISTANCE}
        keyExtractor={String}
        getItemType={kindOf}
        overrideItemLayout={(layout, item) => layout.span = item === SHARED_HEADING ? columns : 1}
        renderItem={renderItem}
        maintainVisibleContentPosition={KEEP_POSITION}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={<EmptyState icon="search" title={t('list.noMatch')} help={t('list.noMatchHelp')} />}
        ListFooterComponent={<View style={{ height: dockHeight }} />}
      />
    </View>
  );
});
