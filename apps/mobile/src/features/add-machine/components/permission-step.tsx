import type { RadioState } from '@/lib/radio/types';
import { useMutation } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { EmptyState } from '@/components/base/empty-state';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/field';
import { t } from '@/lib/i18n';

type PermissionStepProps = { blocked?: Exclude<RadioState, 'ready'>; onContinue: () => Promise<void> };

export function PermissionStep({ blocked, onContinue }: PermissionStepProps) {
  const { mutate, isPending, error } = useMutation({ mutationFn: onContinue });
  return (
    <EmptyState icon="bluetooth" title={t('add.permissionTitle')} help={t('add.permissionHelp')}>
      <ErrorText>{error?.message ?? (blocked && t(`add.blocked.${blocked}`))}</ErrorText>
      {(blocked === 'denied' || blocked === 'location_denied') && (
        <Button
          variant="secondary"
          role="link"
          label={t('common.openSettings')}
          onPress={() => void Linking.openSettings()}
        />
      )}
      <Button label={t(blocked ? 'common.tryAgain' : 'add.continue')} busy={isPending} onPress={mutate} />
    </EmptyState>
  );
}
