import type { Status } from '../machine-status';
import type { Reach } from '@/stores/machines/machine-entry';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';

const DOTS = { online: 'bg-good', not_responding: 'bg-warn-dot', offline: 'bg-edge' };

export function StatusLine({ reach, status, large = false }: { reach: Reach; status: Status; large?: boolean }) {
  return (
    <View className="flex-row items-center gap-1">
      <View className={`rounded-full ${large ? 'mr-1 size-2' : 'size-1.5'} ${DOTS[reach]}`} />
      <Text variant={large ? 'label' : 'small'} tone={status.tone} numberOfLines={large ? undefined : 1} className="shrink">{status.text}</Text>
    </View>
  );
}
