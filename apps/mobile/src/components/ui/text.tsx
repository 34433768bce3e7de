import type { TextProps as NativeTextProps } from 'react-native';
import type { VariantProps } from 'tailwind-variants/lite';
import { Text as NativeText } from 'react-native';
import { tv } from 'tailwind-variants/lite';

const text = tv({
  variants: {
    variant: {
      display: 'font-heavy text-3xl',
      title: 'font-heavy text-xl',
      heading: 'font-heavy text-lg',
      name: 'font-heavy text-name',
      body: 'font-regular text-base',
      label: 'font-strong text-name',
      note: 'font-regular text-sm',
      small: 'font-strong text-xs',
      strong: 'font-heavy text-sm leading-[1.0625rem]',
      section: 'font-heavy text-xs tracking-wider uppercase',
    },
    tone: {
      'ink': 'text-ink',
      'muted': 'text-muted',
      'on-ink': 'text-on-ink',
      'on-accent': 'text-on-accent',
      'accent-ink': 'text-accent-ink',
      'good': 'text-good',
      'warn': 'text-warn',
      'danger': 'text-danger',
    },
  },
  defaultVariants: { variant: 'body', tone: 'ink' },
});

export function Text({ variant, tone, className, ...props }: NativeTextProps & VariantProps<typeof text>) {
  return <NativeText className={text({ variant, tone, className })} {...props} />;
}

/** The title of a group of rows or cards. */
export function SectionTitle({ children }: { children: string }) {
  return <Text role="heading" aria-level={2} variant="section" tone="muted" className="px-1">{children}</Text>;
}
