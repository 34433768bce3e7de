import type { Power, Setting } from '@scent/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { SwitchesMany } from './switches-many';

type ActionBarProps = {
  labels: Record<Power, string>;
  /** Says which machines the buttons address, where their labels don't. */
  caption: string;
  disabled: boolean;
  onSet: (setting: Setting) => void;
  /** Further buttons, in a row above. */
  children?: ReactNode;
};

/** The dock's On and Off. */
export function ActionBar({ labels, caption, disabled, onSet, children }: ActionBarProps) {
  const button = (power: Power) => ({
    label: labels[power],
    className: 'grow basis-0',
    disabled,
    onPress: () => onSet({ type: 'power', payload: { power } }),
  });
  return (
    <View className="gap-1.5 rounded-[30px] border border-line bg-raised p-1.5 shadow-float">
      {caption !== '' && (
        <Text testID="addressed" variant="small" tone="muted" numberOfLines={2} className="px-4 pt-1 text-center">
          {caption}
        </Text>
      )}
      {children && <View className="-mb-1 flex-row flex-wrap px-1">{children}</View>}
      <SwitchesMany className="flex-row gap-1.5">
        <Button {...button('on')} />
        <Button variant="strong" {...button('off')} />
      </SwitchesMany>
    </View>
  );
}
