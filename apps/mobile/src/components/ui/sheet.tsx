import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { Keyboard, Modal, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/lib/i18n';
import { Button, IconButton } from './button';
import { InSheetContext } from './in-sheet';
import { Text } from './text';

const SLIDE = { duration: 220 };

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={style} className="pointer-events-none rounded-t-3xl bg-raised" />;
}

function Handle() {
  return <View className="items-center py-2"><View className="h-1 w-12 rounded-full bg-edge" /></View>;
}

type SheetProps = {
  title: string;
  onClose: () => void;
  /** While it holds changes, it can't be swiped away, and any other way of closing it asks first. */
  edited?: boolean;
  /** For content with vertical gestures of its own. */
  fixed?: boolean;
  children: ReactNode;
};

/** Open while it is mounted. The Modal keeps focus and screen readers inside, and takes Android's back button. */
export function Sheet({ title, onClose, edited = false, fixed = false, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const [asking, setAsking] = useState(false);
  function askToClose() {
    if (!edited)
      return onClose();
    Keyboard.dismiss();
    setAsking(!asking);
  }
  return (
    <Modal aria-label={title} transparent statusBarTranslucent navigationBarTranslucent onRequestClose={askToClose}>
      <GestureHandlerRootView style={{ flex: 1 }}>
        <Pressable aria-hidden tabIndex={-1} className="absolute inset-0 bg-scrim" onPress={askToClose} />
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={SLIDE}
          topInset={insets.top + 16}
          enablePanDownToClose={!edited}
          enableContentPanningGesture={!fixed}
          keyboardBlurBehavior="restore"
          backgroundComponent={Background}
          handleComponent={Handle}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View className="w-full max-w-140 gap-4 self-center px-4" style={{ paddingBottom: insets.bottom + 20 }}>
              <View className="flex-row items-center">
                <Text role="heading" aria-level={2} variant="title" className="flex-1">
                  {asking ? t('common.discardTitle') : title}
                </Text>
                <IconButton icon="x" label={t('common.close')} onPress={askToClose} />
              </View>
              {asking && (
                <>
                  <Text tone="muted">{t('common.discardHelp')}</Text>
                  <Button variant="danger" label={t('common.discard')} onPress={onClose} />
                  <Button variant="secondary" label={t('common.keepEditing')} onPress={() => setAsking(false)} />
                </>
              )}
              <View className={asking ? 'hidden' : 'gap-4'}><InSheetContext value>{children}</InSheetContext></View>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}
