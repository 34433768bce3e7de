import type { ReactNode } from 'react';
import type { IconName } from './icon';
import { View } from 'react-native';
import { useTextScale } from '@/lib/hooks/use-text-scale';
import { Icon } from './icon';
import { Text } from './text';

const TEXT_ROOM = 180;
const LOOKS = {
  info: { box: 'bg-sky-soft', tone: 'ink', icon: 'info' },
  warn: { box: 'bg-warn-soft', tone: 'warn', icon: 'alert-circle' },
  danger: { box: 'bg-danger-soft', tone: 'danger', icon: 'alert-triangle' },
} as const;

type BannerProps = { kind: keyof typeof LOOKS; text: string; icon?: IconName; children?: ReactNode };

/** Children are its actions. They go below the text where they would squeeze it. */
export function Banner({ kind, text, icon, children }: BannerProps) {
  const look = LOOKS[kind];
  const scale = useTextScale();
  return (
    <View className={`flex-row flex-wrap items-center justify-end gap-x-3 rounded-2xl px-4 ${look.box}`}>
      <View className="min-h-12 shrink grow flex-row items-center gap-3" style={{ flexBasis: TEXT_ROOM * scale }}>
        <Icon name={icon ?? look.icon} tone={look.tone} />
        <Text variant="note" tone={look.tone} className="flex-1 py-3">{text}</Text>
      </View>
      {children && <View className="flex-row items-center gap-1">{children}</View>}
    </View>
  );
}
