import type { UpcomingAccess } from '@scent/core';
import { useState } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Row, RowGroup } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { formatDateTime } from '@/lib/dates';
import { t } from '@/lib/i18n';
import { useUpcomingAccess } from '../hooks/use-upcoming-access';
import { machinesText, windowText } from '../wording';

function UpcomingSheet({ upcoming, onClose }: { upcoming: UpcomingAccess[]; onClose: () => void }) {
  return (
    <Sheet title={t('sharing.upcoming.title')} onClose={onClose}>
      <RowGroup>
        {upcoming.map(access => (
          <Row
            key={JSON.stringify(access)}
            icon="calendar"
            tile="sky"
            title={machinesText(access)}
            details={[t('sharing.upcoming.from', { from: access.from }), windowText(access)]}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

/** Tells a guest what has been shared with them for later, and by whom. */
export function UpcomingAccessBanner() {
  const upcoming = useUpcomingAccess();
  const [open, setOpen] = useState(false);
  const [next] = upcoming;
  if (!next)
    return null;
  const facts = { from: next.from, machines: machinesText(next), start: formatDateTime(next.startsAt) };
  const more = upcoming.length > 1 ? t('sharing.upcoming.all') : t('sharing.upcoming.details');
  return (
    <Banner kind="info" icon="calendar" text={t('sharing.upcoming.banner', facts)}>
      <Button variant="link" label={more} onPress={() => setOpen(true)} />
      {open && <UpcomingSheet upcoming={upcoming} onClose={() => setOpen(false)} />}
    </Banner>
  );
}
