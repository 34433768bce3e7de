import type { NavigationAction } from '@react-navigation/native';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { t } from '@/lib/i18n';

type LeaveGuardProps = { unsent: boolean; message: string; onDiscard?: () => void };

/** Asks before the user leaves a screen with changes that were never sent. */
export function LeaveGuard({ unsent, message, onDiscard }: LeaveGuardProps) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsent, ({ data }) => setLeaving(data.action));
  return leaving && (
    <ConfirmSheet
      title={t('common.discardTitle')}
      message={message}
      action={t('common.discard')}
      onConfirm={() => {
        onDiscard?.();
        navigation.dispatch(leaving);
      }}
      onClose={() => setLeaving(undefined)}
    />
  );
}
