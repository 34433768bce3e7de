import type { IconName } from './icon';
import type { TouchableProps } from './touchable';
import { ActivityIndicator } from 'react-native';
import { tv } from 'tailwind-variants/lite';
import { useColors } from './colors';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const button = tv({
  base: 'flex-row items-center justify-center gap-2 rounded-full py-2',
  variants: {
    variant: {
      primary: 'min-h-12 bg-accent px-3',
      secondary: 'min-h-12 bg-fill px-3',
      strong: 'min-h-12 bg-ink px-3',
      danger: 'min-h-12 bg-danger-soft px-3',
      link: 'min-h-11 min-w-11 px-2',
    },
    disabled: { true: 'opacity-40' },
  },
});

const TONES = {
  primary: 'on-accent',
  secondary: 'ink',
  strong: 'on-ink',
  danger: 'danger',
  link: 'accent-ink',
} as const;

type ButtonProps = TouchableProps & { label: string; variant?: keyof typeof TONES; icon?: IconName; busy?: boolean };

export function Button({ label, variant = 'primary', icon, busy = false, disabled, className, ...props }: ButtonProps) {
  const tone = TONES[variant];
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={button({ variant, disabled: Boolean(disabled), className })}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {!busy && icon && <Icon name={icon} size={18} tone={tone} />}
      <Text variant="name" tone={tone} className="shrink text-center">{label}</Text>
    </Touchable>
  );
}

/** A bare icon with room for a thumb. */
export function IconButton({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }) {
  return (
    <Touchable aria-label={label} onPress={onPress} className="size-11 items-center justify-center rounded-full">
      <Icon name={icon} tone="muted" />
    </Touchable>
  );
}
