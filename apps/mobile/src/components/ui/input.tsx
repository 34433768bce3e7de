import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import type { FieldProps } from './field';
import { use, useState } from 'react';
import { TextInput } from 'react-native';
import { t } from '@/lib/i18n';
import { IconButton } from './button';
import { useColors } from './colors';
import { Field, FieldBox } from './field';
import { InSheetContext } from './in-sheet';
import { SheetInput } from './sheet-input';

export type InputProps = FieldProps & Omit<TextInputProps, 'secureTextEntry'> & {
  secret?: boolean;
  accessory?: ReactNode;
  /** For a field whose error is shown elsewhere. */
  invalid?: boolean;
};

export function Input({ label, error, hint, className, secret = false, accessory, invalid = Boolean(error), ...props }: InputProps) {
  const [revealed, setRevealed] = useState(false);
  const Control = use(InSheetContext) ? SheetInput : TextInput;
  return (
    <Field label={label} error={error} hint={hint} className={className}>
      <FieldBox invalid={invalid}>
        <Control
          aria-label={label}
          aria-invalid={invalid}
          accessibilityHint={error ?? hint}
          className="min-h-12 w-0 flex-1 rounded-xl px-3.5 font-regular text-[1rem] text-ink"
          placeholderTextColor={useColors().muted}
          autoCorrect={false}
          autoCapitalize={secret ? 'none' : undefined}
          secureTextEntry={secret && !revealed}
          {...props}
        />
        {secret && <IconButton icon={revealed ? 'eye-off' : 'eye'} label={t(revealed ? 'common.hidePassword' : 'common.showPassword')} onPress={() => setRevealed(!revealed)} />}
        {accessory}
      </FieldBox>
    </Field>
  );
}
