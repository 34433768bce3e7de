import type { Guest } from '@scent/core';
import type { Extendable } from './hooks/use-access-forms';
import { useState } from 'react';
import { EmptyState } from '@/components/base/empty-state';
import { QueryStatus } from '@/components/base/query-status';
import { Page } from '@/components/layout/page';
import { DateTimeField } from '@/components/ui/date-time-field';
import { FormSheet } from '@/components/ui/form';
import { Row, RowGroup } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { useFormField } from '@/components/ui/use-schema-form';
import { sharingApi } from '@/lib/api/sharing';
import { formatDateTime } from '@/lib/dates';
import { t } from '@/lib/i18n';
import { GuestRow } from './components/guest-row';
import { useExtensionForm } from './hooks/use-access-forms';
import { useGuests } from './hooks/use-sharing';
import { machinesText, windowText } from './wording';

function ExtendSheet({ access, onClose }: { access: Extendable; onClose: () => void }) {
  const form = useExtensionForm(access, onClose);
  const [start, end] = [access.startsAt, access.endsAt].map(time => formatDateTime(time));
  const facts = { email: access.guestEmail, machines: machinesText(access), start, end };
  return (
    <FormSheet form={form} title={t('sharing.extendTitle')} action={t('sharing.extend')} onClose={onClose}>
      <Text tone="muted">{t('sharing.extendHelp', facts)}</Text>
      <DateTimeField label={t('sharing.newEnd')} {...useFormField(form, 'endsAt')} />
    </FormSheet>
  );
}

function GuestCard({ guest, onExtend }: { guest: Guest; onExtend: (access: Extendable) => void }) {
  const { guestEmail, windows } = guest;
  return (
    <RowGroup>
      <GuestRow
        guest={guest}
        warning={t('sharing.guests.revokeHelp', { email: guestEmail, machines: machinesText(guest) })}
        revoke={() => sharingApi.revokeGuest(guestEmail)}
      />
      {windows.map(window => (
        <Row
          key={window.startsAt + window.endsAt}
          icon="calendar"
          tile="grey"
          title={`${t(`sharing.state.${window.state}`)} · ${machinesText(window)}`}
          details={[windowText(window)]}
          label={`${t('sharing.extend')}, ${guestEmail}`}
          onPress={() => onExtend({ ...window, guestEmail })}
        />
      ))}
    </RowGroup>
  );
}

/** Everyone who has, or will have, access to any of the account's machines. */
export function GuestsScreen() {
  const query = useGuests();
  const guests = query.data?.guests;
  const [extending, setExtending] = useState<Extendable>();
  return (
    <Page title={t('sharing.guests.title')}>
      <QueryStatus query={query} />
      {guests?.length === 0 && (
        <EmptyState icon="users" title={t('sharing.guests.empty')} help={t('sharing.guests.emptyHelp')} />
      )}
      {guests?.[0] && <Text variant="note" tone="muted" className="px-1">{t('sharing.guests.help')}</Text>}
      {guests?.map(guest => <GuestCard key={guest.guestEmail} guest={guest} onExtend={setExtending} />)}
      {extending && <ExtendSheet access={extending} onClose={() => setExtending(undefined)} />}
    </Page>
  );
}
