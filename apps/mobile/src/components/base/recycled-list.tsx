import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import type { ViewProps } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { createContext, use, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';

/** How far out of sight rows are kept drawn. A list that has never been scrolled needs only the next row's edge. */
const DRAW_DISTANCE = { untouched: 1, scrolled: 250 };
/** The first screenful is drawn together. By default it comes two rows at a time, with a layout after each. */
const AT_ONCE = { initialDrawBatchSize: 12 };

const RowCountContext = createContext({ current: 0 });

/** A row's size can arrive after the list has shrunk past it, and FlashList then throws (Shopify/flash-list#2291). */
function Cell({ index, onLayout, ...props }: ViewProps & { index: number }) {
  const rowCount = use(RowCountContext);
  return <View {...props} onLayout={event => index < rowCount.current && onLayout?.(event)} />;
}

export function RecycledList<Row>(props: Omit<FlashListProps<Row>, 'onScroll'> & { ref?: Ref<FlashListRef<Row>> }) {
  const [scrolled, setScrolled] = useState(false);
  const rowCountRef = useRef(0);
  useLayoutEffect(() => {
    rowCountRef.current = props.data?.length ?? 0;
  }, [props.data]);
  return (
    <RowCountContext value={rowCountRef}>
      <FlashList
        {...props}
        CellRendererComponent={Cell}
        overrideProps={AT_ONCE}
        drawDistance={DRAW_DISTANCE[scrolled ? 'scrolled' : 'untouched']}
        onScroll={() => setScrolled(true)}
      />
    </RowCountContext>
  );
}
