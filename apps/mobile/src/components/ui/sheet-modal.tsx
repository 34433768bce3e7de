import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import type { StoreApi } from 'zustand';
import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';

const SLIDE = { duration: 220 };
const AT_ONCE = { duration: 1 };

type Parts = { backdrop?: ReactNode; content?: ReactNode };

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={style} className="pointer-events-none rounded-t-3xl bg-raised" />;
}

function Handle() {
  return <View className="items-center py-2"><View className="h-1 w-12 rounded-full bg-edge" /></View>;
}

function Part({ parts, name }: { parts: StoreApi<Parts>; name: keyof Parts }) {
  return useStore(parts, state => state[name]);
}

type SheetModalProps = {
  backdrop: ReactNode;
  /** Without it, a swipe doesn't close the sheet. */
  onSwipedAway?: () => void;
  fixed: boolean;
  children: ReactNode;
};

/** The library's modal, presented for as long as this is mounted. */
export function SheetModal({ backdrop, onSwipedAway, fixed, children }: SheetModalProps) {
  const modalRef = useRef<BottomSheetModal>(null);
  const { top } = useSafeAreaInsets();
  // The library's portal hands children on a frame late, which makes a field's caret jump. A store does it at once.
  const [parts] = useState(() => createStore<Parts>(() => ({})));
  useLayoutEffect(() => parts.setState({ backdrop, content: children }));
  const renderBackdrop = useCallback(() => <Part parts={parts} name="backdrop" />, [parts]);

  useLayoutEffect(() => {
    const presented = modalRef.current;
    presented?.present();
    return () => {
      parts.setState({}, true);
      // Unmounting alone would leave one that has not begun to slide in on the screen for good.
      presented?.dismiss(AT_ONCE);
    };
  }, [parts]);

  return (
    <BottomSheetModal
      ref={modalRef}
      stackBehavior="push"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={SLIDE}
      topInset={top + 16}
      enablePanDownToClose={Boolean(onSwipedAway)}
      enableContentPanningGesture={!fixed}
      keyboardBlurBehavior="restore"
      backdropComponent={renderBackdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={() => modalRef.current && onSwipedAway?.()}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Part parts={parts} name="content" />
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
