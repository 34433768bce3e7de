import type { Slot } from '@scent/core';
import { useState } from 'react';
import { Button } from '@/components/ui/button';
import { Row, RowGroup } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { t } from '@/lib/i18n';
import { compareNames } from '@/lib/places';
import { useControl } from '@/stores/machines/use-machines';
import { scheduleSummary } from '../slot-wording';

const PAGE_SIZE = 50;

export function CopyScheduleSheet({ onChoose, onClose }: { onChoose: (slots: Slot[]) => void; onClose: () => void }) {
  const { store } = useControl();
  // Read once, so that no row moves under a finger.
  const [machines] = useState(() => Array.from(store.getState().entries.values(), entry => entry.shown)
    .filter(({ slots }) => slots.length > 0)
    .sort((left, right) => compareNames(left.name, right.name)));
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  return (
    <Sheet title={t('schedule.copy')} onClose={onClose}>
      {machines.length === 0
        ? <Text tone="muted">{t('schedule.nothingToCopy')}</Text>
        : (
            <RowGroup>
              {machines.slice(0, shownCount).map(({ id, name, place, slots }) => (
                <Row
                  key={id}
                  icon="clock"
                  tile="sky"
                  title={name}
                  details={[place || undefined, scheduleSummary(slots)]}
                  onPress={() => onChoose(slots)}
                />
              ))}
            </RowGroup>
          )}
      {machines.length > shownCount && (
        <Button variant="link" label={t('common.showMore')} onPress={() => setShownCount(shownCount + PAGE_SIZE)} />
      )}
    </Sheet>
  );
}
