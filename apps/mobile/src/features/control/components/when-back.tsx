import type { Machine, Power } from '@scent/core';
import { useShallow } from 'zustand/react/shallow';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { formatDateTime } from '@/lib/dates';
import { t } from '@/lib/i18n';
import { whenBackOf, whenBackOffer } from '@/stores/machines/machine-entry';
import { useMachines, useServerUnreachable } from '@/stores/machines/use-machines';
import { useWhenBack } from '../hooks/use-when-back';

type ButtonsProps = {
  machineIds: string[];
  /** A short link, for a bar. */
  compact?: boolean;
  onGiven?: () => void;
};

function WhenBackButton({ power, machineIds: among, compact, onGiven }: ButtonsProps & { power: Power }) {
  const { give } = useWhenBack();
  const disabled = useServerUnreachable();
  const machineIds = useMachines(useShallow(({ entries }) => among.filter((id) => {
    const entry = entries.get(id);
    return entry && whenBackOffer(entry) === power;
  })));
  const count = machineIds.length;
  const label = t(`control.whenBack.${power}.give`, { count });
  return count > 0 && (
    <Button
      variant={compact ? 'link' : 'secondary'}
      icon={compact ? undefined : 'clock'}
      label={compact ? t(`control.whenBack.${power}.short`, { count }) : label}
      aria-label={label}
      className="shrink"
      busy={give.isPending}
      disabled={disabled}
      // Not `onSuccess`: the poll may take this button away before the answer comes. The hook tells of a failure.
      onPress={() => void give.mutateAsync({ power, machineIds }).then(onGiven, () => {})}
    />
  );
}

/** "Switch off when they're back" and its twin for On, each for those of these machines that missed it. */
export function WhenBackButtons(props: ButtonsProps) {
  return (['off', 'on'] as const).map(power => <WhenBackButton key={power} power={power} {...props} />);
}

export function WhenBackBanner({ machine }: { machine: Machine }) {
  const { cancel } = useWhenBack();
  const disabled = useServerUnreachable();
  const whenBack = whenBackOf(machine);
  if (!whenBack)
    return null;
  const { power, until, canCancel } = whenBack;
  return (
    <Banner kind="info" icon="clock" text={t(`control.whenBack.${power}.stands`, { until: formatDateTime(until) })}>
      {canCancel && (
        <Button
          variant="link"
          label={t('control.whenBack.cancel')}
          busy={cancel.isPending}
          disabled={disabled}
          onPress={() => cancel.mutate({ power, machineId: machine.id })}
        />
      )}
    </Banner>
  );
}
