import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import type { ViewProps } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { createContext, use, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

const RowCountContext = createContext({ current: 0 });

/** A row's size can arrive after the list has shrunk past it, and FlashList then throws (Shopify/flash-list#2291). */
function Cell({ index, onLayout, ...props }: ViewProps & { index: number }) {
  const rowCount = use(RowCountContext);
  return <View {...props} onLayout={event => index < rowCount.current && onLayout?.(event)} />;
}

export function RecycledList<Row>(props: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> }) {
  const rowCountRef = useRef(0);
  useLayoutEffect(() => {
    rowCountRef.current = props.data?.length ?? 0;
  }, [props.data]);
  return (
    <RowCountContext value={rowCountRef}>
      <FlashList {...props} CellRendererComponent={Cell} />
    </RowCountContext>
  );
}
