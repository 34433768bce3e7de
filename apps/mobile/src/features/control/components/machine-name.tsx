import { memo } from 'react';
import { Text } from '@/components/ui/text';

/** A name that is too long is cut in the middle, as names in one building tend to differ at the end. */
export const MachineName = memo(({ name }: { name: string }) => (
  <Text variant="name" numberOfLines={1} ellipsizeMode="middle">{name}</Text>
));
