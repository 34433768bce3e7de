import type { Machine } from '@scent/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Page } from '@/components/layout/page';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { FormSheet } from '@/components/ui/form';
import { Row, RowGroup } from '@/components/ui/rows';
import { machineScreen } from '@/features/control/machine-screen';
import { machinesApi } from '@/lib/api/machines';
import { t } from '@/lib/i18n';
import { phoneTimeZone, withPhoneZone } from '@/lib/phone-zone';
import { useControl } from '@/stores/machines/use-machines';
import { coordinatesText, DetailsFields } from './components/details-fields';
import { useDetailsForm } from './hooks/use-details-form';

function DetailsSheet({ machine, onClose }: { machine: Machine; onClose: () => void }) {
  const form = useDetailsForm(machine, onClose);
  return (
    <FormSheet form={form} title={t('settings.details')} action={t('common.save')} onClose={onClose}>
      <DetailsFields form={form} />
    </FormSheet>
  );
}

export const MachineSettingsScreen = machineScreen(({ entry: { confirmed: machine } }) => {
  const navigation = useNavigation();
  const control = useControl();
  const [sheet, setSheet] = useState<'details' | 'zone' | 'remove'>();
  const close = () => setSheet(undefined);
  const edit = () => setSheet('details');
  const { id, name, place, lat, lng, serial } = machine;
  const phoneZone = phoneTimeZone();
  const moveZone = () => withPhoneZone(timeZone => machinesApi.update(id, { timeZone }));

  return (
    <Page title={t('settings.title')}>
      <RowGroup title={t('settings.details')}>
        <Row icon="edit-2" tile="lime" title={t('settings.name')} value={name} onPress={edit} />
        <Row
          icon="map-pin"
          tile="amber"
          title={t('settings.place')}
          value={place || t('settings.notSet')}
          details={[lat !== null && lng !== null && coordinatesText({ lat, lng })]}
          onPress={edit}
        />
      </RowGroup>
      <RowGroup title={t('settings.machine')}>
        <Row icon="globe" tile="sky" title={t('settings.timeZone')} value={machine.timeZone} />
        {phoneZone !== machine.timeZone && (
          <Row
            icon="smartphone"
            tile="sky"
            title={t('settings.usePhoneZone')}
            details={[phoneZone]}
            onPress={() => setSheet('zone')}
          />
        )}
        <Row
          icon="wifi"
          tile="violet"
          title={t('settings.changeWifi')}
          onPress={() => navigation.navigate('AddMachine', { serial })}
        />
        <Row icon="hash" tile="grey" title={t('settings.serial')} value={serial} />
        <Row icon="cpu" tile="grey" title={t('settings.firmware')} value={machine.firmware} />
      </RowGroup>
      <RowGroup>
        <Row icon="trash-2" tile="rose" title={t('settings.remove')} onPress={() => setSheet('remove')} />
      </RowGroup>

      {sheet === 'details' && <DetailsSheet machine={machine} onClose={close} />}
      {sheet === 'zone' && (
        <ConfirmSheet
          destructive={false}
          title={t('settings.zoneTitle')}
          message={t('settings.zoneHelp', { name, from: machine.timeZone, to: phoneZone })}
          action={t('settings.zoneAction')}
          onConfirm={() => moveZone().then(moved => control.takeMachine(moved))}
          onClose={close}
        />
      )}
      {sheet === 'remove' && (
        <ConfirmSheet
          title={t('settings.removeTitle', { name })}
          message={t('settings.removeHelp')}
          action={t('settings.remove')}
          onConfirm={() => machinesApi.remove(id).then(() => control.forgetMachine(id))}
          onClose={close}
        />
      )}
    </Page>
  );
});
