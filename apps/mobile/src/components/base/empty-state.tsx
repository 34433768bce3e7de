import type { ReactNode } from 'react';
import type { IconName } from '@/components/ui/icon';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { DiffuserPicture } from './diffuser-picture';

type EmptyStateProps = { title: string; help: string; icon?: IconName; children?: ReactNode };

/** Without an icon it shows a diffuser. Children are what to do next. */
export function EmptyState({ title, help, icon, children }: EmptyStateProps) {
  return (
    <View className="items-center gap-2 px-4 py-10">
      <View className="mb-3 size-28 items-center justify-center rounded-full bg-accent-soft">
        {icon ? <Icon name={icon} size={40} tone="accent-ink" /> : <DiffuserPicture size={76} on />}
      </View>
      <Text role="heading" aria-level={2} variant="title" className="text-center">{title}</Text>
      <Text tone="muted" className="text-center">{help}</Text>
      {children && <View className="mt-4 w-full gap-3">{children}</View>}
    </View>
  );
}
