import type { MessageComponentProps, MessageOptions } from 'react-native-flash-message';
import { SECOND } from '@scent/core';
import { View } from 'react-native';
import FlashMessage, { hideMessage, showMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { announce } from '@/lib/announce';
import { t } from '@/lib/i18n';
import { Button, IconButton } from './button';
import { Icon } from './icon';
import { Text } from './text';

type Toast = { title: string; detail?: string; kind?: 'good' | 'warn'; action?: { label: string; run: () => void } };

export function showToast(toast: Toast): void {
  announce([toast.title, toast.detail].filter(Boolean).join('. '));
  showMessage({ message: toast.title, duration: (toast.action ? 8 : 5) * SECOND, toast } as MessageOptions);
}

function ToastCard({ message }: MessageComponentProps) {
  const { title, detail, kind = 'good', action } = (message as typeof message & { toast: Toast }).toast;
  // Below the header, whose buttons stay in reach.
  const top = useSafeAreaInsets().top + 56;
  return (
    <View pointerEvents="box-none" className="w-full max-w-140 self-center px-4" style={{ paddingTop: top }}>
      <View testID="toast" className="flex-row items-center gap-1 rounded-2xl border border-line bg-raised py-1 pr-1 pl-4 shadow-lg">
        <Icon name={kind === 'good' ? 'check-circle' : 'alert-circle'} tone={kind} />
        <View className="flex-1 py-2 pl-2">
          <Text variant="name">{title}</Text>
          {detail && <Text variant="note" tone="muted" numberOfLines={3}>{detail}</Text>}
        </View>
        {action && (
          <Button
            variant="link"
            label={action.label}
            onPress={() => {
              hideMessage();
              action.run();
            }}
          />
        )}
        <IconButton icon="x" label={t('common.close')} onPress={() => hideMessage()} />
      </View>
    </View>
  );
}

export function ToastHost() {
  return <FlashMessage position="top" MessageComponent={ToastCard} />;
}
