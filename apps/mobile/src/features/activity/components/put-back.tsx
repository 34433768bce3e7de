import type { ActivityDetail } from '@scent/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { tick } from '@/lib/haptics';
import { t } from '@/lib/i18n';
import { useControl, useServerUnreachable } from '@/stores/machines/use-machines';

const TOLD_SKIPS = ['changed_since', 'before_unknown'] as const;

/** Says what Put back would do now. Its result shows on the list, as that of any group action does. */
export function PutBack({ detail, onDone }: { detail: ActivityDetail; onDone: () => void }) {
  const control = useControl();
  const navigation = useNavigation();
  const disabled = useServerUnreachable();
  const plans = detail.machines.map(({ putBack }) => putBack);
  const count = plans.filter(plan => typeof plan === 'object').length;
  const skips = TOLD_SKIPS.flatMap((skip) => {
    const skipped = plans.filter(plan => plan === skip).length;
    return skipped > 0 ? t(`activity.skipped.${skip}`, { count: skipped }) : [];
  });
  const note = [...(count === 0 ? [t('activity.nothingToPutBack')] : []), ...skips].join(' ');

  function putBack() {
    control.putBackActivity(detail);
    tick();
    onDone();
    navigation.dispatch(StackActions.popTo('MachineList'));
  }

  return (
    <>
      {count > 0 && (
        <Button icon="rotate-ccw" label={t('activity.putBack', { count })} disabled={disabled} onPress={putBack} />
      )}
      {note !== '' && <Text variant="note" tone="muted" className="text-center">{note}</Text>}
    </>
  );
}
