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
import { LeaveButton } from './leave-button';

type UpcomingSheetProps = { upcoming: UpcomingAccess[]; onHide: () => void; onClose: () => void };

function UpcomingSheet({ upcoming, onHide, onClose }: UpcomingSheetProps) {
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
          >
            <LeaveButton ownerId={access.ownerId} />
          </Row>
        ))}
      </RowGroup>
      <Button variant="secondary" label={t('sharing.upcoming.hide')} onPress={onHide} />
    </Sheet>
  );
}

/** Tells a guest what has been shared with them for later, and by whom. */
export function UpcomingAccessBanner() {
  const upcoming = useUpcomingAccess();
  const [open, setOpen] = useState(false);
  // It can be months away. Hidden, it returns with any news of it, or with the app's next start.
  const [hidden, setHidden] = useState<string>();
  const [next] = upcoming;
  if (!next && open)
    setOpen(false);
  if (!next || hidden === JSON.stringify(upcoming))
    return null;
  function hide() {
    setOpen(false);
    setHidden(JSON.stringify(upcoming));
  }
  const facts = { from: next.from, machines: machinesText(next), start: formatDateTime(next.startsAt) };
  const more = upcoming.length > 1 ? t('sharing.upcoming.all') : t('sharing.upcoming.details');
  return (
    <Banner kind="info" icon="calendar" text={t('sharing.upcoming.banner', facts)}>
      <Button variant="link" label={more} onPress={() => setOpen(true)} />
      {open && <UpcomingSheet upcoming={upcoming} onHide={hide} onClose={() => setOpen(false)} />}
    </Banner>
  );
}
