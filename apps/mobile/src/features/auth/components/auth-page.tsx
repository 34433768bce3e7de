import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DiffuserPicture } from '@/components/base/diffuser-picture';
import { Page } from '@/components/layout/page';
import { FrostedCard } from '@/components/ui/frosted-card';
import { Text } from '@/components/ui/text';

type AuthPageProps = { title: string; help: string; footer?: ReactNode; children: ReactNode };

export function AuthPage({ title, help, footer, children }: AuthPageProps) {
  return (
    <Page>
      <View className="gap-1 px-1 pb-2">
        <View className="-ml-4"><DiffuserPicture size={88} on /></View>
        <Text role="heading" aria-level={1} variant="display" maxFontSizeMultiplier={1.5} className="mt-2">
          {title}
        </Text>
        <Text tone="muted">{help}</Text>
      </View>
      <FrostedCard>{children}</FrostedCard>
      {footer}
    </Page>
  );
}
