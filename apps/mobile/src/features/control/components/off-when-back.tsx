import type { Machine } from '@scent/core';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { formatDateTime } from '@/lib/dates';
import { t } from '@/lib/i18n';
import { useServerUnreachable } from '@/stores/machines/use-machines';
import { useOffWhenBack } from '../hooks/use-off-when-back';

export function OffWhenBackButton({ machineIds, onGiven }: { machineIds: string[]; onGiven?: () => void }) {
  const { give } = useOffWhenBack();
  return (
    <Button
      variant="secondary"
      icon="clock"
      label={t('control.order.give', { count: machineIds.length })}
      busy={give.isPending}
      disabled={useServerUnreachable()}
      // Not `onSuccess`: the poll may take this button away before the answer comes. The hook tells of a failure.
      onPress={() => void give.mutateAsync(machineIds).then(onGiven, () => {})}
    />
  );
}

export function OffWhenBackBanner({ machine: { id, offWhenBack } }: { machine: Machine }) {
  const { cancel } = useOffWhenBack();
  const disabled = useServerUnreachable();
  return offWhenBack && (
    <Banner kind="info" icon="clock" text={t('control.order.stands', { until: formatDateTime(offWhenBack.until) })}>
      {offWhenBack.canCancel && (
        <Button
          variant="link"
          label={t('control.order.cancel')}
          busy={cancel.isPending}
          disabled={disabled}
          onPress={() => cancel.mutate(id)}
        />
      )}
    </Banner>
  );
}
