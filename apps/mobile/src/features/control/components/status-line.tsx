import type { Status } from '../machine-status';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';

const DOTS = { online: 'bg-good', faulty: 'bg-danger', not_responding: 'bg-warn-dot', offline: 'border border-edge' };

type StatusLineProps = { status: Status; large?: boolean; lines?: number };

export function StatusLine({ status: { text, tone, condition, active }, large = false, lines }: StatusLineProps) {
  // Green beside "Off" would read as on.
  const dot = condition === 'online' && !active ? 'bg-edge' : DOTS[condition];
  return (
    <View className="flex-row items-center gap-1">
      <View testID="dot" className={`rounded-full ${large ? 'mr-1 size-2' : 'size-1.5'} ${dot}`} />
      <Text variant={large ? 'label' : 'small'} tone={tone} numberOfLines={lines} className="shrink">{text}</Text>
    </View>
  );
}
