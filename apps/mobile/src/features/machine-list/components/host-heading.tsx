import type { HostRow } from '../rows';
import type { SelectingProps } from './section-heading';
import { memo } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { LeaveButton } from '@/features/sharing/components/leave-button';
import { useOwnerNames } from '@/features/sharing/hooks/use-owner-names';
import { formatDateTime } from '@/lib/dates';
import { t } from '@/lib/i18n';
import { HEADING_ROW, SectionName, SectionPicker } from './section-heading';

/** "Shared with me", once for each owner. */
export const HostHeading = memo(({ row: { host, ids }, ...selecting }: SelectingProps & { row: HostRow }) => {
  const name = useOwnerNames().get(host.ownerId);
  const terms = [
    name && t('list.sharedBy', { name }),
    host.endsAt && t('list.until', { when: formatDateTime(host.endsAt) }),
  ];
  return (
    <View testID="shared-heading" className={`py-1 ${HEADING_ROW}`}>
      <SectionName title={t('list.shared')} count={ids.length}>
        <Text variant="small" tone="muted">{terms.filter(Boolean).join(' · ') || ' '}</Text>
      </SectionName>
      {selecting.chosen
        ? <SectionPicker title={t('list.shared')} ids={ids} {...selecting} />
        : <LeaveButton key={host.ownerId} ownerId={host.ownerId} />}
    </View>
  );
});
