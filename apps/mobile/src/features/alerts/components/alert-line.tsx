import type { AlertKind } from '@scent/core';
import type { AlertRow, CurrentAlert } from '../alert-rows';
import type { IconName } from '@/components/ui/icon';
import type { Tile } from '@/components/ui/rows';
import { Row } from '@/components/ui/rows';
import { formatDateTime } from '@/lib/dates';
import { t } from '@/lib/i18n';
import { useMachines } from '@/stores/machines/use-machines';
import { rowWords } from '../alert-rows';

const LOOKS: Record<AlertKind, { icon: IconName; tile: Tile }> = {
  pump: { icon: 'alert-triangle', tile: 'rose' },
  fan: { icon: 'wind', tile: 'rose' },
  oil_low: { icon: 'droplet', tile: 'amber' },
  oil_empty: { icon: 'droplet', tile: 'rose' },
  missed: { icon: 'power', tile: 'amber' },
  offline: { icon: 'wifi-off', tile: 'amber' },
};

/** It keeps its colour while the trouble lasts, read or not. */
export function AlertLine({ row, onPress }: { row: AlertRow<CurrentAlert>; onPress: () => void }) {
  const [{ kind, at }] = row;
  const lasting = row.filter(({ over }) => !over).length;
  const { icon, tile } = lasting === 0 ? { icon: 'check', tile: 'grey' } as const : LOOKS[kind] ?? LOOKS.pump;
  const notes = [
    row.some(({ read }) => !read) && t('alerts.unread'),
    lasting === 0 && t('alerts.over'),
    lasting > 0 && lasting < row.length && t('alerts.stillOffline', { count: lasting }),
    formatDateTime(at),
  ];
  const { title, detail } = rowWords(row, useMachines(state => state.entries));
  const details = [notes.filter(Boolean).join(' · '), detail];
  return <Row icon={icon} tile={tile} title={title} details={details} onPress={onPress} />;
}
