import type { Entries } from '../catalog';
import type { CauseRow } from '../rows';
import type { SelectingProps } from './section-heading';
import { memo } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { t } from '@/lib/i18n';
import { useControl, useMachines, useServerUnreachable } from '@/stores/machines/use-machines';
import { HEADING_ROW, SectionName, SectionPicker } from './section-heading';
import { SwitchesMany } from './switches-many';

function retriesAmong(ids: string[], entries: Entries) {
  return ids.flatMap(machineId => Object.values(entries.get(machineId)?.missed ?? {})
    .filter(({ canRetry }) => canRetry)
    .map(({ setting }) => ({ machineId, setting })));
}

function RetryButton({ ids }: { ids: string[] }) {
  const control = useControl();
  const count = useMachines(({ entries }) => retriesAmong(ids, entries).length);
  const disabled = useServerUnreachable();
  const retry = () => control.retry(retriesAmong(ids, control.store.getState().entries));
  return count > 0 && (
    <SwitchesMany>
      <Button
        variant="link"
        label={t('common.retry')}
        aria-label={t('list.retryMissed', { count })}
        disabled={disabled}
        onPress={retry}
      />
    </SwitchesMany>
  );
}

type CauseHeadingProps = SelectingProps & { row: CauseRow; selectable: boolean };

/** A section of Needs attention. */
export const CauseHeading = memo(({ row: { cause, ids }, selectable, ...selecting }: CauseHeadingProps) => {
  const title = t(`list.cause.${cause}`);
  return (
    <View testID="section" className={HEADING_ROW}>
      <SectionName title={title} count={ids.length} />
      {cause === 'missed' && !selecting.chosen && <RetryButton ids={ids} />}
      {selectable && <SectionPicker title={title} ids={ids} {...selecting} />}
    </View>
  );
});
