import { useEffect } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { announce } from '@/lib/announce';

export function StepTitle({ title, help }: { title: string; help?: string }) {
  useEffect(() => announce(title), [title]);
  return (
    <View className="gap-1">
      <Text role="heading" aria-level={2} variant="title">{title}</Text>
      {help && <Text tone="muted">{help}</Text>}
    </View>
  );
}
