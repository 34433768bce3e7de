import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/base/empty-state';
import { PageFrame } from '@/components/layout/page';
import { Button } from '@/components/ui/button';
import { RoundButton } from '@/components/ui/round-button';
import { Skeleton } from '@/components/ui/skeleton';
import { ConfirmAddressBanner } from '@/features/account/components/confirm-address';
import { OfflineBanner } from '@/features/control/components/offline-banner';
import { t } from '@/lib/i18n';
import { useMachines, useServerUnreachable } from '@/stores/machines/use-machines';
import { GroupActions } from './components/group-actions';
import { GroupResult } from './components/group-result';
import { ListToolbar } from './components/list-toolbar';
import { MachineGrid } from './components/machine-grid';
import { useListView } from './hooks/use-list-view';
import { useSelection } from './hooks/use-selection';

/** Room under the last card for the buttons and a result, so that one appearing moves nothing. */
const DOCK_HEIGHT = 150;

function Bell() {
  const navigation = useNavigation();
  const count = useMachines(state => state.unreadAlerts);
  return <RoundButton icon="bell" badge={count} label={t('alerts.open', { count })} onPress={() => navigation.navigate('Alerts')} />;
}

function NoMachines({ onAdd }: { onAdd: () => void }) {
  const loaded = useMachines(state => state.loaded);
  return (
    <ScrollView contentContainerClassName="p-4 pb-40">
      {loaded
        ? <EmptyState title={t('list.empty')} help={t('list.emptyHelp')}><Button icon="plus" label={t('add.title')} onPress={onAdd} /></EmptyState>
        : <Skeleton height={160} />}
    </ScrollView>
  );
}

export function MachineListScreen() {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const view = useListView();
  const selection = useSelection(view.inView.all);
  const unreachable = useServerUnreachable();
  const [dockHeight, setDockHeight] = useState(DOCK_HEIGHT + bottom);
  const add = () => navigation.navigate('AddMachine');

  return (
    <PageFrame
      title={t('list.title')}
      left={<RoundButton icon="user" label={t('account.title')} onPress={() => navigation.navigate('Account')} />}
      right={(
        <>
          <Bell />
          <RoundButton icon="plus" label={t('add.title')} onPress={add} />
        </>
      )}
    >
      {view.total === 0
        ? <NoMachines onAdd={add} />
        : (
            <>
              <ListToolbar view={view} selection={selection} />
              <MachineGrid key={view.tab} inView={view.inView} chosen={selection.chosen} toggle={selection.toggle} dockHeight={dockHeight} />
            </>
          )}
      <View
        pointerEvents="box-none"
        className="absolute inset-x-0 bottom-0 gap-2 px-4 pt-2"
        style={{ paddingBottom: bottom + 12 }}
        onLayout={({ nativeEvent }) => setDockHeight(Math.max(DOCK_HEIGHT + bottom, nativeEvent.layout.height))}
      >
        <ConfirmAddressBanner />
        <GroupResult />
        {unreachable ? <OfflineBanner /> : view.total > 0 && <GroupActions inView={view.inView.all} selection={selection} />}
      </View>
    </PageFrame>
  );
}
