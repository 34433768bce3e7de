import type { MessageComponentProps, MessageOptions } from 'react-native-flash-message';
import { SECOND } from '@scent/core';
import { View } from 'react-native';
import FlashMessage, { hideMessage, showMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { announce } from '@/lib/announce';
import { t } from '@/lib/i18n';
import { useKeyboardShown } from '@/lib/keyboard';
import { Button, IconButton } from './button';
import { HEADER_TEXT_SCALE, useHeaderHeight } from './header-height';
import { Icon } from './icon';
import { useAnySheetOpen } from './open-sheets';
import { Text } from './text';

type Toast = { title: string; detail?: string; kind?: 'good' | 'warn'; action?: { label: string; run: () => void } };

export function showToast(toast: Toast): void {
  announce([toast.title, toast.detail].filter(Boolean).join('. '));
  showMessage({ message: toast.title, duration: (toast.action ? 8 : 5) * SECOND, toast } as MessageOptions);
}

/** Three small lines at most, which is what the header's height holds. */
function ShortWords({ title, detail }: Toast) {
  const small = { variant: 'small', maxFontSizeMultiplier: HEADER_TEXT_SCALE } as const;
  return (
    <View className="flex-1 pl-2">
      <Text {...small} variant="strong" numberOfLines={detail ? 1 : 3}>{title}</Text>
      {detail && <Text {...small} tone="muted" numberOfLines={2}>{detail}</Text>}
    </View>
  );
}

function Words({ title, detail }: Toast) {
  return (
    <View className="flex-1 py-3 pl-2">
      <Text variant="name">{title}</Text>
      {detail && <Text variant="note" tone="muted" numberOfLines={3}>{detail}</Text>}
    </View>
  );
}

function ToastCard({ message, position }: MessageComponentProps & { position?: string }) {
  const { toast } = message as typeof message & { toast: Toast };
  const { kind = 'good', action } = toast;
  const insets = useSafeAreaInsets();
  const headerHeight = useHeaderHeight();
  const overHeader = position === 'top';
  function act() {
    hideMessage();
    action?.run();
  }
  return (
    <View
      pointerEvents="box-none"
      className="w-full max-w-140 self-center px-2.5"
      style={overHeader ? { paddingTop: insets.top + 2 } : { paddingBottom: insets.bottom + 12 }}
    >
      <View
        testID="toast"
        className="flex-row items-center rounded-2xl border border-line bg-raised pl-3 shadow-float"
        style={overHeader && { height: headerHeight - 4 }}
      >
        <Icon name={kind === 'good' ? 'check-circle' : 'alert-circle'} tone={kind} />
        {overHeader ? <ShortWords {...toast} /> : <Words {...toast} />}
        {action && <Button variant="link" label={action.label} className="max-w-2/5" onPress={act} />}
        <IconButton icon="x" label={t('common.close')} onPress={() => hideMessage()} />
      </View>
    </View>
  );
}

/**
 * Toasts lie at the foot of a page, clear of its Back button and of Detail's power button. Where the foot is taken,
 * by cards and the dock, a sheet or the keyboard, they lie over the header and no lower.
 */
export function ToastHost({ footTaken }: { footTaken: boolean }) {
  const sheetOpen = useAnySheetOpen();
  const typing = useKeyboardShown();
  return <FlashMessage position={footTaken || sheetOpen || typing ? 'top' : 'bottom'} MessageComponent={ToastCard} />;
}
