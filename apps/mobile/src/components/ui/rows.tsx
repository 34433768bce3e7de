import type { ReactNode } from 'react';
import type { IconName } from './icon';
import { View } from 'react-native';
import { Icon } from './icon';
import { SectionTitle, Text } from './text';
import { Touchable } from './touchable';

const TILES = {
  lime: 'bg-accent-soft',
  sky: 'bg-sky-soft',
  violet: 'bg-violet-soft',
  amber: 'bg-warn-soft',
  rose: 'bg-danger-soft',
  grey: 'bg-fill',
};

export type Tile = keyof typeof TILES;

export function Card({ className = '', children }: { className?: string; children: ReactNode }) {
  return <View className={`overflow-hidden rounded-2xl border border-line bg-card ${className}`}>{children}</View>;
}

export function RowGroup({ title, note, children }: { title?: string; note?: string; children: ReactNode }) {
  return (
    <View className="gap-2">
      {title && <SectionTitle>{title}</SectionTitle>}
      {/* Every row has a line on top. The first one's is pulled out of sight. */}
      <Card><View className="-mt-px">{children}</View></Card>
      {note && <Text variant="note" tone="muted" className="px-1">{note}</Text>}
    </View>
  );
}

type RowProps = {
  icon: IconName;
  tile: Tile;
  title: string;
  /** Lines under the title. */
  details?: (string | false | undefined)[];
  value?: string;
  /** Its name for a screen reader, where its own words don't say what a tap does. */
  label?: string;
  onPress?: () => void;
  /** A control of its own, at the right. */
  children?: ReactNode;
};

export function Row({ icon, tile, title, details = [], value, label, onPress, children }: RowProps) {
  const lines = details.filter(line => typeof line === 'string');
  const destructive = tile === 'rose' && onPress && lines.length === 0;
  const spoken = [label, title, value, ...lines].filter(Boolean).join(', ');
  const content = (
    <>
      <View className={`size-9 items-center justify-center rounded-xl ${TILES[tile]}`}>
        <Icon name={icon} size={18} />
      </View>
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full shrink">
          <Text variant="label" tone={destructive ? 'danger' : 'ink'}>{title}</Text>
          {lines.map(line => <Text key={line} variant="note" tone="muted">{line}</Text>)}
        </View>
        {value !== undefined && <Text variant="note" tone="muted" className="max-w-full shrink">{value}</Text>}
      </View>
      {onPress && !children && <Icon name="chevron-right" size={18} tone="muted" />}
    </>
  );
  const layout = 'min-h-15 flex-1 flex-row items-center gap-3 px-4 py-3';
  return (
    <View className={`flex-row items-center border-t border-line ${children ? 'pr-3' : ''}`}>
      {onPress
        ? <Touchable aria-label={spoken} onPress={onPress} className={layout}>{content}</Touchable>
        : <View accessible className={layout}>{content}</View>}
      {children}
    </View>
  );
}
