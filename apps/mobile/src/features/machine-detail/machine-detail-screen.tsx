import type { MachineProps } from '@/features/control/machine-screen';
import { useNavigation } from '@react-navigation/native';
import { wallTime } from '@scent/core';
import { View } from 'react-native';
import { DiffuserPicture } from '@/components/base/diffuser-picture';
import { Page } from '@/components/layout/page';
import { Card, Row, RowGroup } from '@/components/ui/rows';
import { Slider } from '@/components/ui/slider';
import { Text } from '@/components/ui/text';
import { MissedBanner } from '@/features/control/components/missed-banner';
import { OfflineBanner } from '@/features/control/components/offline-banner';
import { PowerButton } from '@/features/control/components/power-button';
import { StatusLine } from '@/features/control/components/status-line';
import { useStatus } from '@/features/control/hooks/use-status';
import { machineScreen } from '@/features/control/machine-screen';
import { OilCard } from '@/features/oil/components/oil-card';
import { formatDateTime, formatWallTime } from '@/lib/dates';
import { t } from '@/lib/i18n';
import { reachOf } from '@/stores/machines/machine-entry';
import { useControl, useMachines, useServerUnreachable } from '@/stores/machines/use-machines';
import { ConditionBanners } from './components/condition-banners';

function PowerCard({ entry }: MachineProps) {
  const control = useControl();
  const { shown } = entry;
  const reach = reachOf(shown);
  const minute = useMachines(state => state.minute);
  const notes = [shown.place, t('detail.machineTime', { time: formatWallTime(wallTime(shown.offset, minute)) })];
  return (
    <Card className="gap-4 p-4">
      <View className="flex-row items-center justify-around">
        <DiffuserPicture size={128} on={shown.power === 'on' && reach === 'online'} faded={reach === 'offline'} />
        <PowerButton entry={entry} size="large" />
      </View>
      <View accessible className="items-center gap-1">
        <StatusLine large status={useStatus(entry)} />
        <Text variant="note" tone="muted" className="text-center">{notes.filter(Boolean).join(' · ')}</Text>
        {shown.grant && <Text variant="note" tone="muted">{t('machine.until', { when: formatDateTime(shown.grant.endsAt) })}</Text>}
      </View>
      <Slider
        label={t('detail.intensity')}
        value={shown.intensity}
        disabled={useServerUnreachable()}
        onRelease={intensity => control.set(shown.id, { type: 'intensity', payload: { intensity } })}
      />
    </Card>
  );
}

export const MachineDetailScreen = machineScreen(({ entry }) => {
  const navigation = useNavigation();
  const { shown, missed } = entry;
  const machineId = shown.id;
  const open = (screen: 'Schedule' | 'Oil' | 'Sharing' | 'MachineSettings') => () => navigation.navigate(screen, { machineId });
  return (
    <Page title={shown.name}>
      <PowerCard entry={entry} />
      {/* Banners come below the controls, so that one appearing never moves them. */}
      {useServerUnreachable() && <OfflineBanner />}
      {Object.values(missed).map(miss => <MissedBanner key={miss.id} machineId={machineId} miss={miss} />)}
      <ConditionBanners machine={shown} />
      <OilCard machine={shown} onPress={open('Oil')} />
      <RowGroup>
        <Row icon="clock" tile="sky" title={t('schedule.title')} value={t('detail.slots', { count: shown.slots.length })} onPress={open('Schedule')} />
        {shown.role === 'owner' && (
          <>
            <Row icon="users" tile="violet" title={t('sharing.title')} onPress={open('Sharing')} />
            <Row icon="settings" tile="grey" title={t('settings.title')} onPress={open('MachineSettings')} />
          </>
        )}
      </RowGroup>
    </Page>
  );
});
