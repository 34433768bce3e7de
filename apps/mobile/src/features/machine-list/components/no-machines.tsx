import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';
import { EmptyState } from '@/components/base/empty-state';
import { Button } from '@/components/ui/button';
import { Skeleton } from '@/components/ui/skeleton';
import { useUpcomingAccess } from '@/features/sharing/hooks/use-upcoming-access';
import { t } from '@/lib/i18n';
import { useMachines } from '@/stores/machines/use-machines';

export function NoMachines() {
  const navigation = useNavigation();
  const loaded = useMachines(state => state.loaded);
  const help = useUpcomingAccess().length > 0 ? t('sharing.upcoming.emptyHelp') : t('list.emptyHelp');
  return (
    <ScrollView contentContainerClassName="p-4 pb-40">
      {loaded
        ? (
            <EmptyState title={t('list.empty')} help={help}>
              <Button icon="plus" label={t('add.title')} onPress={() => navigation.navigate('AddMachine')} />
            </EmptyState>
          )
        : <Skeleton height={160} />}
    </ScrollView>
  );
}
