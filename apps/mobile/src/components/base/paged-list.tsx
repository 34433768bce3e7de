import type { FlashListProps } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { QueryStatus } from './query-status';
import { RecycledList } from './recycled-list';

const FOLLOW_THE_TOP = { autoscrollToTopThreshold: 1 };

type PagedListProps<Item> = Pick<FlashListProps<Item>, 'data' | 'keyExtractor' | 'getItemType' | 'renderItem'> & {
  query: UseInfiniteQueryResult<unknown>;
  empty: ReactElement;
};

/** A list that is newest first, and fetches older pages as its end comes near. */
export function PagedList<Item>({ query, empty, ...list }: PagedListProps<Item>) {
  const { bottom } = useSafeAreaInsets();
  return (
    <RecycledList
      {...list}
      maintainVisibleContentPosition={FOLLOW_THE_TOP}
      onEndReached={() => query.hasNextPage && !query.isFetching && void query.fetchNextPage()}
      ListEmptyComponent={query.isSuccess ? empty : null}
      ListFooterComponent={<View className="p-4" style={{ marginBottom: bottom }}><QueryStatus query={query} /></View>}
    />
  );
}
