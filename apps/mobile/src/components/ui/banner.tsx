import type { ReactNode } from 'react';
import type { IconName } from './icon';
import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';

const LOOKS = {
  info: { box: 'bg-sky-soft', tone: 'ink', icon: 'info' },
  warn: { box: 'bg-warn-soft', tone: 'warn', icon: 'alert-circle' },
  danger: { box: 'bg-danger-soft', tone: 'danger', icon: 'alert-triangle' },
} as const;

type BannerProps = { kind: keyof typeof LOOKS; text: string; icon?: IconName; children?: ReactNode };

/** Children are its actions. */
export function Banner({ kind, text, icon, children }: BannerProps) {
  const look = LOOKS[kind];
  return (
    <View className={`min-h-12 flex-row items-center gap-3 rounded-2xl px-4 ${look.box}`}>
      <Icon name={icon ?? look.icon} tone={look.tone} />
      <Text variant="note" tone={look.tone} className="flex-1 py-3">{text}</Text>
      {children}
    </View>
  );
}
