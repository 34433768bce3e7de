import { useNavigation } from '@react-navigation/native';
import { Page } from '@/components/layout/page';
import { Row, RowGroup } from '@/components/ui/rows';
import { LatestActivity } from '@/features/activity/components/latest-activity';
import { MissedBanners } from '@/features/control/components/missed-banner';
import { OfflineBanner } from '@/features/control/components/offline-banner';
import { machineScreen } from '@/features/control/machine-screen';
import { OilCard } from '@/features/oil/components/oil-card';
import { scheduleSummary } from '@/features/schedule/slot-wording';
import { t } from '@/lib/i18n';
import { useServerUnreachable } from '@/stores/machines/use-machines';
import { ConditionBanners } from './components/condition-banners';
import { PowerCard } from './components/power-card';

type Subpage = 'Schedule' | 'Oil' | 'Sharing' | 'MachineSettings';

export const MachineDetailScreen = machineScreen(({ entry }) => {
  const navigation = useNavigation();
  const { shown } = entry;
  const machineId = shown.id;
  const open = (screen: Subpage) => () => navigation.navigate(screen, { machineId });
  const slots = scheduleSummary(shown.slots);
  return (
    <Page title={shown.name}>
      <PowerCard entry={entry} />
      {/* Banners come below the controls, so that one appearing never moves them. */}
      {useServerUnreachable() && <OfflineBanner />}
      <MissedBanners entry={entry} />
      <ConditionBanners machine={shown} />
      <OilCard machine={shown} onPress={open('Oil')} />
      <RowGroup>
        <Row icon="clock" tile="sky" title={t('schedule.title')} value={slots} onPress={open('Schedule')} />
        {shown.role === 'owner' && (
          <>
            <Row icon="users" tile="violet" title={t('sharing.title')} onPress={open('Sharing')} />
            <Row icon="settings" tile="grey" title={t('settings.title')} onPress={open('MachineSettings')} />
          </>
        )}
        {/* Last, as its lines come late and would move the rows below. */}
        <LatestActivity machineId={machineId} />
      </RowGroup>
    </Page>
  );
});
