import type { ActivityDetail } from '@scent/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { formatDateTime, formatTime } from '@/lib/dates';
import { tick } from '@/lib/haptics';
import { t } from '@/lib/i18n';
import { daysBetween, PHONE_CLOCK } from '@/lib/wall-clock';
import { useControl, useMachines, useServerUnreachable } from '@/stores/machines/use-machines';

const TOLD_SKIPS = ['changed_since', 'before_unknown'] as const;

/** Says what Put back would do now. Its result shows on the list, as that of any group action does. */
export function PutBack({ detail, onDone }: { detail: ActivityDetail; onDone: () => void }) {
  const control = useControl();
  const navigation = useNavigation();
  const disabled = useServerUnreachable();
  const { entry: { at }, machines } = detail;
  const wasToday = useMachines(state => daysBetween(PHONE_CLOCK, Date.parse(at), state.now) === 0);
  const count = machines.filter(({ putBack }) => typeof putBack === 'object').length;
  const known = machines.filter(({ before }) => before !== null);
  const offersAll = known.some(({ putBack }) => putBack === 'changed_since');
  const notes = TOLD_SKIPS.flatMap((skip) => {
    const skipped = machines.filter(({ putBack }) => putBack === skip).length;
    return skipped > 0 ? t(`activity.${count > 0 ? 'skipped' : 'leftAlone'}.${skip}`, { count: skipped }) : [];
  });
  const note = count === 0 && !offersAll ? [t('activity.putBack.nothing'), ...notes].join(' ') : notes.join(' ');

  const putBack = (includeChanged: boolean) => () => {
    control.putBackActivity(detail, { includeChanged });
    tick();
    onDone();
    navigation.dispatch(StackActions.popTo('MachineList'));
  };

  const all = { count: known.length, when: wasToday ? formatTime(at) : formatDateTime(at) };
  return (
    <>
      {count > 0 && (
        <Button
          icon="rotate-ccw"
          label={t('activity.putBack.some', { count })}
          disabled={disabled}
          onPress={putBack(false)}
        />
      )}
      {note !== '' && <Text variant="note" tone="muted" className="text-center">{note}</Text>}
      {offersAll && (
        <Button
          variant="secondary"
          label={t(known.length === machines.length ? 'activity.putBack.all' : 'activity.putBack.allKnown', all)}
          disabled={disabled}
          onPress={putBack(true)}
        />
      )}
    </>
  );
}
