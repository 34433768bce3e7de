import type { ReactNode } from 'react';
import { useEffect } from 'react';
import { View } from 'react-native';
import { announce } from '@/lib/announce';
import { Text } from './text';

export function ErrorText({ children }: { children: string | undefined }) {
  useEffect(() => {
    if (children)
      announce(children);
  }, [children]);
  return children ? <Text variant="note" tone="danger">{children}</Text> : null;
}

export type FieldProps = { label: string; error?: string; hint?: string; className?: string };

/** A control with its label above, and its error or hint below. */
export function Field({ label, error, hint, className = '', children }: FieldProps & { children: ReactNode }) {
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="label">{label}</Text>
      {children}
      {!error && hint && <Text variant="note" tone="muted">{hint}</Text>}
      <ErrorText>{error}</ErrorText>
    </View>
  );
}

export function FieldBox({ invalid, children }: { invalid: boolean; children: ReactNode }) {
  return <View className={`min-h-12 flex-row items-center rounded-xl border bg-raised ${invalid ? 'border-danger' : 'border-edge'}`}>{children}</View>;
}
