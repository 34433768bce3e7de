import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import type { FieldProps } from './field';
import { use, useRef, useState } from 'react';
import { TextInput } from 'react-native';
import { t } from '@/lib/i18n';
import { IconButton } from './button';
import { useColors } from './colors';
import { FilledField, SecondTapCover, useFilledSize } from './field';
import { InSheetContext } from './in-sheet';
import { SheetInput } from './sheet-input';
import { useTapGuard } from './use-tap-guard';

/** Text entry with no box or label, for a search bar. Its parent should be no larger than it. */
export function BareInput({ className = '', onFocus, onBlur, ...props }: TextInputProps) {
  const inputRef = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  // The keyboard that a tap brings up may move a button under the finger.
  const noteTap = useTapGuard('searchbox', props['aria-label']);
  const Control = use(InSheetContext) ? SheetInput : TextInput;
  return (
    <>
      <Control
        ref={inputRef}
        className={`font-regular text-[1rem] text-ink web:outline-none ${className}`}
        placeholderTextColor={useColors().muted}
        autoCorrect={false}
        onPress={noteTap}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {!focused && <SecondTapCover onPress={() => inputRef.current?.focus()} />}
    </>
  );
}

export type InputProps = FieldProps & Omit<TextInputProps, 'secureTextEntry' | 'onFocus' | 'onBlur'> & {
  secret?: boolean;
  accessory?: ReactNode;
  /** For a field whose error is shown elsewhere. */
  invalid?: boolean;
};

export function Input({ label, error, hint, className, secret = false, accessory, ...props }: InputProps) {
  const { invalid = Boolean(error), placeholder, ...entry } = props;
  const [revealed, setRevealed] = useState(false);
  const [focused, setFocused] = useState(false);
  const reveal = (
    <IconButton
      icon={revealed ? 'eye-off' : 'eye'}
      label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
      onPress={() => setRevealed(!revealed)}
    />
  );
  return (
    <FilledField
      {...{ label, error, hint, className, invalid, focused }}
      empty={!entry.value}
      accessory={secret ? reveal : accessory}
    >
      <BareInput
        aria-label={label}
        aria-invalid={invalid}
        accessibilityHint={error ?? hint}
        className="w-full rounded-xl px-3.5"
        style={useFilledSize()}
        placeholder={focused ? placeholder : undefined}
        autoCapitalize={secret ? 'none' : undefined}
        secureTextEntry={secret && !revealed}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        {...entry}
      />
    </FilledField>
  );
}
