import { useNavigation } from '@react-navigation/native';
import { RoundButton } from '@/components/ui/round-button';
import { t } from '@/lib/i18n';
import { unreadAlertsIn } from '@/stores/machines/machines-state';
import { useMachines } from '@/stores/machines/use-machines';

export function LeftButtons() {
  const navigation = useNavigation();
  return (
    <>
      <RoundButton icon="user" label={t('account.title')} onPress={() => navigation.navigate('Account')} />
      <RoundButton icon="activity" label={t('activity.title')} onPress={() => navigation.navigate('Activity')} />
    </>
  );
}

export function RightButtons() {
  const navigation = useNavigation();
  const count = useMachines(unreadAlertsIn);
  return (
    <>
      <RoundButton
        icon="bell"
        badge={count}
        label={t('alerts.open', { count })}
        onPress={() => navigation.navigate('Alerts')}
      />
      <RoundButton icon="plus" label={t('add.title')} onPress={() => navigation.navigate('AddMachine')} />
    </>
  );
}
