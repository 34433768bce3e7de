import { View } from 'react-native';
import { DateTimeField } from '@/components/ui/date-time-field';
import { EMAIL_INPUT, FormInput, FormSheet } from '@/components/ui/form';
import { Text } from '@/components/ui/text';
import { Toggle } from '@/components/ui/toggle';
import { useFormField } from '@/components/ui/use-schema-form';
import { t } from '@/lib/i18n';
import { useGrantForm } from '../hooks/use-grant-form';

export function GrantSheet({ machineId, onShared, onClose }: { machineId: string; onShared: () => Promise<unknown>; onClose: () => void }) {
  const form = useGrantForm(machineId, () => onShared().then(onClose));
  const canEdit = useFormField(form, 'canEditSchedule');
  return (
    <FormSheet form={form} title={t('sharing.add')} action={t('sharing.share')} onClose={onClose}>
      <FormInput form={form} name="guestEmail" label={t('sharing.email')} {...EMAIL_INPUT} autoComplete="off" />
      <DateTimeField label={t('sharing.start')} {...useFormField(form, 'startsAt')} />
      <DateTimeField label={t('sharing.end')} {...useFormField(form, 'endsAt')} />
      <View className="flex-row items-center gap-3">
        <Text aria-hidden variant="label" className="flex-1">{t('sharing.canEdit')}</Text>
        <Toggle label={t('sharing.canEdit')} value={canEdit.value} onChange={canEdit.onChange} />
      </View>
    </FormSheet>
  );
}
