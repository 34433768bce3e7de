import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SwitchesManyContext } from '@/components/ui/use-tap-guard';

/** Holds controls that switch many machines, and gives them the longer guard against a second tap. */
export function SwitchesMany({ className, children }: { className?: string; children: ReactNode }) {
  return (
    <View testID="switches-many" className={className}>
      <SwitchesManyContext value>{children}</SwitchesManyContext>
    </View>
  );
}
