import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { BottomSheetModal, BottomSheetModalProvider, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';
import { useOpenSheets } from './open-sheets';

const SLIDE = { duration: 220 };
const AT_ONCE = { duration: 1 };

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={style} className="pointer-events-none rounded-t-3xl bg-raised" />;
}

function Handle() {
  return <View className="items-center py-2"><View className="h-1 w-12 rounded-full bg-edge" /></View>;
}

/** The library's portal hands children on a frame late, which makes a field's caret jump. The store does it at once. */
function Part({ id, name }: { id: string; name: 'backdrop' | 'children' }) {
  return useOpenSheets(({ sheets }) => sheets.get(id)?.[name]);
}

/** The library's modal, presented for as long as this is mounted. */
function SheetModal({ id }: { id: string }) {
  const modalRef = useRef<BottomSheetModal>(null);
  const { top } = useSafeAreaInsets();
  const fixed = useOpenSheets(({ sheets }) => sheets.get(id)?.fixed);
  const swipes = useOpenSheets(({ sheets }) => Boolean(sheets.get(id)?.onSwipedAway));
  const renderBackdrop = useCallback(() => <Part id={id} name="backdrop" />, [id]);

  useLayoutEffect(() => {
    const presented = modalRef.current;
    presented?.present();
    // Unmounting alone would leave one that has not begun to slide in on the screen for good.
    return () => presented?.dismiss(AT_ONCE);
  }, []);

  return (
    <BottomSheetModal
      ref={modalRef}
      stackBehavior="push"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={SLIDE}
      topInset={top + 16}
      enablePanDownToClose={swipes}
      enableContentPanningGesture={!fixed}
      keyboardBlurBehavior="restore"
      backdropComponent={renderBackdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={() => useOpenSheets.getState().sheets.get(id)?.onSwipedAway?.()}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Part id={id} name="children" />
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

export function SheetLayer() {
  const ids = useOpenSheets(useShallow(({ sheets }) => [...sheets.keys()]));
  return <BottomSheetModalProvider>{ids.map(id => <SheetModal key={id} id={id} />)}</BottomSheetModalProvider>;
}
