import type { MachineProps } from '@/features/control/machine-screen';
import { timerAt } from '@scent/core';
import { View } from 'react-native';
import { DiffuserPicture } from '@/components/base/diffuser-picture';
import { Card } from '@/components/ui/rows';
import { Slider } from '@/components/ui/slider';
import { Text } from '@/components/ui/text';
import { PowerButton } from '@/features/control/components/power-button';
import { StatusLine } from '@/features/control/components/status-line';
import { useStatus } from '@/features/control/hooks/use-status';
import { TimerButtons } from '@/features/timer/components/timer-buttons';
import { formatDateTime, formatWallTime } from '@/lib/dates';
import { t } from '@/lib/i18n';
import { clockOf, zoneText } from '@/lib/wall-clock';
import { useControl, useMachines, useServerUnreachable } from '@/stores/machines/use-machines';
import { detailedText } from '../wording';

export function PowerCard({ entry }: MachineProps) {
  const control = useControl();
  const { shown } = entry;
  const status = useStatus(entry);
  const minute = useMachines(state => state.minute);
  const boosted = timerAt(shown.timer, minute)?.kind === 'boost';
  const clock = clockOf([shown]);
  const machineTime = zoneText(clock, minute) && t('detail.machineTime', { time: formatWallTime(clock.read(minute)) });
  const until = shown.grant && t('machine.until', { when: formatDateTime(shown.grant.endsAt) });
  return (
    <Card className="gap-4 p-4">
      <View className="flex-row items-end">
        <View className="flex-1 items-center">
          <DiffuserPicture size={128} on={status.diffusing} faded={status.condition === 'offline'} />
        </View>
        <View className="-mb-0.5 flex-1 items-center"><PowerButton entry={entry} size="large" /></View>
      </View>
      <View accessible className="items-center gap-1">
        <StatusLine large status={{ ...status, text: detailedText(entry, status, minute) }} />
        <Text variant="note" tone="muted" className="text-center">
          {[shown.place, machineTime].filter(Boolean).join(' · ')}
        </Text>
        {until && <Text variant="note" tone="muted">{until}</Text>}
      </View>
      <Slider
        label={t(boosted ? 'detail.levelAfterBoost' : 'detail.intensity')}
        value={shown.intensity}
        disabled={useServerUnreachable()}
        onRelease={intensity => control.set(shown.id, { type: 'intensity', payload: { intensity } })}
      />
      <TimerButtons machine={shown} />
    </Card>
  );
}
