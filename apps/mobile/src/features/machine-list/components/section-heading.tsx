import type { ReactNode } from 'react';
import type { Selection } from '../hooks/use-selection';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { t } from '@/lib/i18n';

export type SelectingProps = Pick<Selection, 'chosen' | 'toggle'>;

export const HEADING_ROW = 'min-h-12 flex-row items-center gap-2 pr-1.5 pl-2';

type SectionNameProps = { title: string; count: number; children?: ReactNode };

/** Children are its line of small type. */
export function SectionName({ title, count, children }: SectionNameProps) {
  return (
    <View className="flex-1">
      <View className="flex-row gap-1.5">
        <Text role="heading" aria-level={2} variant="name" numberOfLines={2} className="shrink">{title}</Text>
        <Text variant="label" tone="muted">{`(${count})`}</Text>
      </View>
      {children}
    </View>
  );
}

export function SectionPicker({ title, ids, chosen, toggle }: SelectingProps & { title: string; ids: string[] }) {
  const label = t(ids.every(id => chosen?.has(id)) ? 'group.deselect' : 'group.select');
  return <Button variant="link" label={label} aria-label={`${label} ${title}`} onPress={() => toggle(ids)} />;
}
