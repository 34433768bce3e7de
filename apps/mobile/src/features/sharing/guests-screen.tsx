import type { Guest } from '@scent/core';
import { useState } from 'react';
import { EmptyState } from '@/components/base/empty-state';
import { QueryStatus } from '@/components/base/query-status';
import { Page } from '@/components/layout/page';
import { DateTimeField } from '@/components/ui/date-time-field';
import { FormSheet } from '@/components/ui/form';
import { RowGroup } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { useFormField } from '@/components/ui/use-schema-form';
import { sharingApi } from '@/lib/api/sharing';
import { t } from '@/lib/i18n';
import { GuestRow } from './components/guest-row';
import { useExtensionForm } from './hooks/use-access-forms';
import { useGuests } from './hooks/use-sharing';
import { guestPeriodText, machinesText } from './wording';

const factsOf = (guest: Guest) => ({ email: guest.guestEmail, machines: machinesText(guest) });

function ExtendSheet({ guest, onClose }: { guest: Guest; onClose: () => void }) {
  const form = useExtensionForm(guest, onClose);
  return (
    <FormSheet form={form} title={t('sharing.extendTitle')} action={t('sharing.extend')} onClose={onClose}>
      <Text tone="muted">{t('sharing.extendHelp', { ...factsOf(guest), period: guestPeriodText(guest) })}</Text>
      <DateTimeField label={t('sharing.newEnd')} {...useFormField(form, 'endsAt')} />
    </FormSheet>
  );
}

/** Everyone who has, or will have, access to any of the account's machines. */
export function GuestsScreen() {
  const query = useGuests();
  const guests = query.data?.guests;
  const [extending, setExtending] = useState<Guest>();
  return (
    <Page title={t('sharing.guests.title')}>
      <QueryStatus query={query} />
      {guests?.length === 0 && (
        <EmptyState icon="users" title={t('sharing.guests.empty')} help={t('sharing.guests.emptyHelp')} />
      )}
      {guests && guests.length > 0 && (
        <RowGroup note={t('sharing.guests.help')}>
          {guests.map(guest => (
            <GuestRow
              key={guest.guestEmail}
              guest={guest}
              summary={machinesText(guest)}
              period={guestPeriodText(guest)}
              warning={t('sharing.guests.revokeHelp', factsOf(guest))}
              revoke={() => sharingApi.revokeGuest(guest.guestEmail)}
              onExtend={() => setExtending(guest)}
            />
          ))}
        </RowGroup>
      )}
      {extending && <ExtendSheet guest={extending} onClose={() => setExtending(undefined)} />}
    </Page>
  );
}
