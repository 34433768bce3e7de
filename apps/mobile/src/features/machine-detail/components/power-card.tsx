import type { MachineProps } from '@/features/control/machine-screen';
import { timerAt } from '@scent/core';
import { View } from 'react-native';
import { DiffuserPicture } from '@/components/base/diffuser-picture';
import { Slider } from '@/components/ui/animated-parts';
import { Card } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { PowerButton } from '@/features/control/components/power-button';
import { StatusLine } from '@/features/control/components/status-line';
import { lastTick, useStatus } from '@/features/control/hooks/use-status';
import { TimerButtons } from '@/features/timer/components/timer-buttons';
import { formatDateTime, formatWallTime } from '@/lib/dates';
import { isolate, t } from '@/lib/i18n';
import { clockOf, zoneText } from '@/lib/wall-clock';
import { useControl, useMachines, useServerUnreachable } from '@/stores/machines/use-machines';
import { outlookText } from '../wording';

export function PowerCard({ entry }: MachineProps) {
  const control = useControl();
  const { shown } = entry;
  const status = useStatus(entry);
  const now = useMachines(state => lastTick(entry, state.now));
  const boosted = timerAt(shown.timer, now)?.kind === 'boost';
  const clock = clockOf([shown]);
  const machineTime = zoneText(clock, now) && t('detail.machineTime', { time: formatWallTime(clock.read(now)) });
  const whereabouts = [isolate(shown.place), machineTime].filter(Boolean).join(' · ');
  const until = shown.grant && t('machine.until', { when: formatDateTime(shown.grant.endsAt) });
  return (
    <Card className="gap-4 p-4">
      <View className="flex-row items-end">
        <View className="flex-1 items-center">
          <DiffuserPicture size={128} on={status.diffusing} faded={status.condition === 'offline'} />
        </View>
        <View className="-mb-0.5 flex-1 items-center"><PowerButton entry={entry} size="large" /></View>
      </View>
      <View accessible className="-mb-2 items-center gap-1">
        {whereabouts !== '' && <Text variant="note" tone="muted" className="text-center">{whereabouts}</Text>}
        {until && <Text variant="note" tone="muted">{until}</Text>}
        <StatusLine large status={{ ...status, text: status.doing }} />
        {/* It keeps its room when empty, so that the slider stays where it is. */}
        <Text variant="note" tone="muted" className="min-h-5 text-center">{outlookText(shown, status, now)}</Text>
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
