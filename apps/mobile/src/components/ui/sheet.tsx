import type { ReactNode } from 'react';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { takeBackButton } from '@/lib/back-button';
import { outOfReach, takeFocus } from '@/lib/focus';
import { t } from '@/lib/i18n';
import { Button, IconButton } from './button';
import { InSheetContext } from './in-sheet';
import { useOpenSheet } from './sheet-host';
import { SheetModal } from './sheet-modal';
import { Text } from './text';
import { TouchCover } from './touchable';

function TitleBar({ title, onClose }: { title: string; onClose: () => void }) {
  const headingRef = useRef<View>(null);
  useEffect(() => takeFocus(headingRef.current!), []);
  return (
    <View className="flex-row items-center">
      <View ref={headingRef} accessible role="heading" aria-level={2} className="flex-1 web:outline-none">
        <Text variant="title">{title}</Text>
      </View>
      <IconButton icon="x" label={t('common.close')} onPress={onClose} />
    </View>
  );
}

function DiscardQuestion({ onDiscard, onKeep }: { onDiscard: () => void; onKeep: () => void }) {
  return (
    <>
      <Text tone="muted">{t('common.discardHelp')}</Text>
      <Button variant="danger" label={t('common.discard')} onPress={onDiscard} />
      <Button variant="secondary" label={t('common.keepEditing')} onPress={onKeep} />
    </>
  );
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

/** Open while it is mounted. Its children get their screen's navigation, but no context that the screen provides. */
export function Sheet({ title, onClose, edited = false, fixed = false, children }: SheetProps) {
  const { bottom } = useSafeAreaInsets();
  const inFront = useOpenSheet();
  const [asking, setAsking] = useState(false);
  const shownTitle = asking ? t('common.discardTitle') : title;

  function askToClose() {
    if (!edited)
      return onClose();
    Keyboard.dismiss();
    setAsking(!asking);
  }
  const onBack = useEffectEvent(askToClose);
  useEffect(() => takeBackButton(() => onBack()), []);

  return (
    <SheetModal
      fixed={fixed}
      backdrop={<TouchCover className="bg-scrim" onPress={askToClose} />}
      onSwipedAway={edited ? undefined : onClose}
    >
      <View
        role="dialog"
        aria-label={shownTitle}
        // React Native drops a view that only lays out, and its escape handler with it.
        collapsable={false}
        onAccessibilityEscape={askToClose}
        className="w-full max-w-140 gap-4 self-center px-4"
        style={{ paddingBottom: bottom + 20 }}
        {...outOfReach(!inFront)}
      >
        <TitleBar key={String(asking)} title={shownTitle} onClose={askToClose} />
        {asking && <DiscardQuestion onDiscard={onClose} onKeep={() => setAsking(false)} />}
        <NavigationContext value={use(NavigationContext)}>
          <NavigationRouteContext value={use(NavigationRouteContext)}>
            <InSheetContext value><View className={asking ? 'hidden' : 'gap-4'}>{children}</View></InSheetContext>
          </NavigationRouteContext>
        </NavigationContext>
      </View>
    </SheetModal>
  );
}
