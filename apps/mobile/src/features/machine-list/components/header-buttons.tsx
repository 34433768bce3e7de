import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { HeaderTitle } from '@/components/base/header';
import { IconButton } from '@/components/ui/button';
import { RoundButton } from '@/components/ui/round-button';
import { Row, RowGroup } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { t } from '@/lib/i18n';
import { unreadAlertsIn } from '@/stores/machines/machines-state';
import { useMachines } from '@/stores/machines/use-machines';

function MenuSheet({ onClose }: { onClose: () => void }) {
  const navigation = useNavigation();
  const goTo = (screen: 'Activity' | 'Account') => () => {
    onClose();
    navigation.navigate(screen);
  };
  return (
    <Sheet title={t('list.menu')} onClose={onClose}>
      <RowGroup>
        <Row icon="list" tile="lime" title={t('activity.title')} onPress={goTo('Activity')} />
        <Row icon="user" tile="sky" title={t('account.title')} onPress={goTo('Account')} />
      </RowGroup>
    </Sheet>
  );
}

export const MenuAndTitle = memo(() => {
  const [open, setOpen] = useState(false);
  return (
    <View className="-ml-2 shrink flex-row items-center">
      <IconButton icon="menu" label={t('list.menu')} onPress={() => setOpen(true)} />
      <HeaderTitle>{t('list.title')}</HeaderTitle>
      {open && <MenuSheet onClose={() => setOpen(false)} />}
    </View>
  );
});

export const HeaderButtons = memo(() => {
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
});
