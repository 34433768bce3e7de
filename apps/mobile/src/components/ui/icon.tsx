import type { ComponentProps } from 'react';
import type { ColorName } from './colors';
import Feather from '@expo/vector-icons/Feather';
import { memo } from 'react';
import { useColors } from './colors';

export type IconName = ComponentProps<typeof Feather>['name'];

export const ICON_FONT = Feather.font;

/** Always beside words or inside a labelled control, so a screen reader skips it. */
export const Icon = memo(({ name, size = 20, tone = 'ink' }: { name: IconName; size?: number; tone?: ColorName }) => (
  <Feather aria-hidden name={name} size={size} color={useColors()[tone]} />
));
