import type { AlertRow, CurrentAlert } from './alert-rows';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/base/empty-state';
import { PagedList } from '@/components/base/paged-list';
import { SomeRows } from '@/components/base/some-rows';
import { PageFrame } from '@/components/layout/page';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { t } from '@/lib/i18n';
import { unreadAlertsIn } from '@/stores/machines/machines-state';
import { useMachines } from '@/stores/machines/use-machines';
import { rowWords } from './alert-rows';
import { AlertLine } from './components/alert-line';
import { useAlerts } from './hooks/use-alerts';

export function AlertsScreen() {
  const navigation = useNavigation();
  const { query, rows, markRead, markAllRead } = useAlerts();
  const unread = useMachines(unreadAlertsIn);
  const entries = useMachines(state => state.entries);
  const onlyGuest = entries.size > 0 && [...entries.values()].every(({ confirmed }) => confirmed.role === 'guest');
  const help = t(onlyGuest ? 'alerts.guestHelp' : 'alerts.emptyHelp');
  const [outageId, setOutageId] = useState<string>();
  const outage = outageId && rows.find(row => row.some(({ id }) => id === outageId));

  function openMachine({ machineId }: CurrentAlert) {
    setOutageId(undefined);
    navigation.navigate('MachineDetail', { machineId });
  }

  function open(row: AlertRow<CurrentAlert>) {
    markRead(row);
    if (row.length > 1)
      setOutageId(row[0].id);
    else
      openMachine(row[0]);
  }

  return (
    <PageFrame title={t('alerts.title')}>
      {rows.length > 0 && (
        <View className="items-end px-2">
          <Button variant="link" label={t('alerts.markAllRead')} disabled={unread === 0} onPress={markAllRead} />
        </View>
      )}
      <PagedList
        query={query}
        data={rows}
        keyExtractor={([newest]) => newest.id}
        renderItem={({ item }) => (
          <View className="px-4 py-1"><RowGroup><AlertLine row={item} onPress={() => open(item)} /></RowGroup></View>
        )}
        empty={<EmptyState icon="bell" title={t('alerts.empty')} help={help} />}
      />
      {outage && (
        <Sheet title={rowWords(outage, entries).title} onClose={() => setOutageId(undefined)}>
          <SomeRows
            items={[...outage].sort((left, right) => Number(left.over) - Number(right.over))}
            row={alert => <AlertLine key={alert.id} row={[alert]} onPress={() => openMachine(alert)} />}
          />
        </Sheet>
      )}
    </PageFrame>
  );
}
