import type { Shared } from '../hooks/use-access-forms';
import { useState } from 'react';
import { View } from 'react-native';
import { DateTimeField } from '@/components/ui/date-time-field';
import { EMAIL_INPUT, FormInput, FormSubmit } from '@/components/ui/form';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Toggle } from '@/components/ui/toggle';
import { useFormField } from '@/components/ui/use-schema-form';
import { t } from '@/lib/i18n';
import { useShareForm } from '../hooks/use-access-forms';
import { ShareOutcome } from './share-outcome';

function ShareFields({ form }: { form: ReturnType<typeof useShareForm> }) {
  const canEdit = useFormField(form, 'canEditSchedule');
  return (
    <>
      <FormInput form={form} name="guestEmail" label={t('sharing.email')} {...EMAIL_INPUT} autoComplete="off" />
      <DateTimeField label={t('sharing.start')} {...useFormField(form, 'startsAt')} />
      <DateTimeField label={t('sharing.end')} {...useFormField(form, 'endsAt')} />
      <View className="flex-row items-center gap-3">
        <Text aria-hidden variant="label" className="flex-1">{t('sharing.canEdit')}</Text>
        <Toggle label={t('sharing.canEdit')} value={canEdit.value} onChange={canEdit.onChange} />
      </View>
      <FormSubmit form={form} label={t('sharing.share')} />
    </>
  );
}

type ShareSheetProps = {
  machineIds: string[];
  onClose: () => void;
  /** Runs just before `onClose`, if anything was shared. */
  onDone?: () => void;
};

/** Shares one machine or many with one guest, and then offers the invitation. */
export function ShareSheet({ machineIds, onClose, onDone }: ShareSheetProps) {
  const [shared, setShared] = useState<Shared>();
  const form = useShareForm(machineIds, setShared);
  function close() {
    if (shared)
      onDone?.();
    onClose();
  }
  const title = shared ? t('sharing.sharedTitle') : t('sharing.formTitle', { count: machineIds.length });
  return (
    <Sheet title={title} edited={form.edited && !shared} onClose={close}>
      {shared ? <ShareOutcome shared={shared} onDone={close} /> : <ShareFields form={form} />}
    </Sheet>
  );
}
