import type { Alert, AlertKind } from '@scent/core';
import type { IconName } from '@/components/ui/icon';
import type { Tile } from '@/components/ui/rows';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/base/empty-state';
import { QueryStatus } from '@/components/base/query-status';
import { PageFrame } from '@/components/layout/page';
import { Button } from '@/components/ui/button';
import { Row, RowGroup } from '@/components/ui/rows';
import { formatDateTime } from '@/lib/dates';
import { t } from '@/lib/i18n';
import { useMachines } from '@/stores/machines/use-machines';
import { useAlerts } from './hooks/use-alerts';

const LOOKS: Record<AlertKind, { icon: IconName; tile: Tile }> = {
  pump: { icon: 'alert-triangle', tile: 'rose' },
  fan: { icon: 'wind', tile: 'rose' },
  oil_low: { icon: 'droplet', tile: 'amber' },
  oil_empty: { icon: 'droplet', tile: 'rose' },
  offline: { icon: 'wifi-off', tile: 'amber' },
};

function AlertRow({ alert, onPress }: { alert: Alert; onPress: () => void }) {
  const { icon, tile } = LOOKS[alert.kind] ?? LOOKS.pump;
  const when = [!alert.read && t('alerts.unread'), formatDateTime(alert.at)].filter(Boolean).join(' · ');
  return (
    <View className="px-4 py-1">
      <RowGroup><Row icon={icon} tile={alert.read ? 'grey' : tile} title={alert.message} details={[when]} onPress={onPress} /></RowGroup>
    </View>
  );
}

export function AlertsScreen() {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const { query, alerts, markRead, markAllRead } = useAlerts();
  const unread = useMachines(state => state.unreadAlerts);

  function open(alert: Alert) {
    markRead(alert);
    navigation.navigate('MachineDetail', { machineId: alert.machineId });
  }

  return (
    <PageFrame title={t('alerts.title')}>
      {alerts.length > 0 && <View className="items-end px-2"><Button variant="link" label={t('alerts.markAllRead')} disabled={unread === 0} onPress={markAllRead} /></View>}
      <FlashList
        data={alerts}
        keyExtractor={alert => alert.id}
        renderItem={({ item }) => <AlertRow alert={item} onPress={() => open(item)} />}
        maintainVisibleContentPosition={{ autoscrollToTopThreshold: 1 }}
        onEndReached={() => query.hasNextPage && !query.isFetching && void query.fetchNextPage()}
        ListEmptyComponent={query.isSuccess ? <EmptyState icon="bell" title={t('alerts.empty')} help={t('alerts.emptyHelp')} /> : null}
        ListFooterComponent={<View className="p-4" style={{ marginBottom: bottom }}><QueryStatus query={query} /></View>}
      />
    </PageFrame>
  );
}
