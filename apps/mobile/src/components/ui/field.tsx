import type { ReactNode } from 'react';
import { useEffect } from 'react';
import { View } from 'react-native';
import { announce } from '@/lib/announce';
import { useTextScale } from '@/lib/hooks/use-text-scale';
import { Lift } from './motion';
import { Text } from './text';
import { TouchCover } from './touchable';
import { useJustTapped } from './use-tap-guard';

export function ErrorText({ children }: { children: string | undefined }) {
  useEffect(() => {
    if (children)
      announce(children);
  }, [children]);
  return children ? <Text variant="note" tone="danger">{children}</Text> : null;
}

export type FieldProps = { label: string; error?: string; hint?: string; className?: string };

function WithNotes({ error, hint, className = '', children }: Omit<FieldProps, 'label'> & { children: ReactNode }) {
  return (
    <View className={`gap-1.5 ${className}`}>
      {children}
      {!error && hint && <Text variant="note" tone="muted">{hint}</Text>}
      <ErrorText>{error}</ErrorText>
    </View>
  );
}

/** A control that is no box, such as a row of chips, with its label above and its error or hint below. */
export function Field({ label, children, ...notes }: FieldProps & { children: ReactNode }) {
  return (
    <WithNotes {...notes}>
      <Text variant="label">{label}</Text>
      {children}
    </WithNotes>
  );
}

/** The system's own controls can't be asked to ignore a touch, so this takes it while it could be a second tap. */
export function SecondTapCover({ onPress = () => {} }: { onPress?: () => void }) {
  return useJustTapped() ? <TouchCover onPress={onPress} /> : null;
}

/** The size of a filled field's control, which leaves its label room on top. */
export function useFilledSize() {
  const scale = useTextScale();
  return { minHeight: 14 + 40 * scale, paddingTop: 6 + 16 * scale, paddingBottom: 6 };
}

type FilledFieldProps = FieldProps & {
  invalid?: boolean;
  focused?: boolean;
  /** Until it holds something, the label lies where the text will. */
  empty?: boolean;
  /** Buttons at its right end. */
  accessory?: ReactNode;
  children: ReactNode;
};

/** A filled box with a floating label. */
export function FilledField(props: FilledFieldProps) {
  const { label, focused, empty, invalid = Boolean(props.error), accessory, children, ...notes } = props;
  const scale = useTextScale();
  const resting = empty && !focused;
  const border = invalid ? 'border-danger' : focused ? 'border-ink' : 'border-line';
  return (
    <WithNotes {...notes}>
      <View className={`flex-row items-center rounded-xl border bg-fill ${border}`}>
        <View className="flex-1">
          <View aria-hidden className="pointer-events-none absolute right-1 left-3.5">
            <Lift y={resting ? 7 + 8 * scale : 7}>
              <Text variant={resting ? 'body' : 'small'} tone={invalid ? 'danger' : 'muted'} numberOfLines={1}>
                {label}
              </Text>
            </Lift>
          </View>
          {children}
        </View>
        {accessory}
      </View>
    </WithNotes>
  );
}
