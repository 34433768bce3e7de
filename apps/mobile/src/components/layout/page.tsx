import type { ReactNode } from 'react';
import type { HeaderProps } from '@/components/base/header';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header } from '@/components/base/header';
import { FormScrollView } from '@/lib/keyboard';
import { Glow } from './glow';

/** So that the last control can be scrolled clear of a toast. */
const TOAST_ROOM = 96;

type PageProps = HeaderProps & { children: ReactNode };

/** The frame of a screen that scrolls by itself, such as a long list. */
export function PageFrame({ children, ...header }: PageProps) {
  const insets = useSafeAreaInsets();
  return (
    <View role="main" className="flex-1 bg-page" style={{ paddingTop: insets.top }}>
      <Glow />
      <View className="w-full max-w-140 flex-1 self-center">
        <Header {...header} />
        {children}
      </View>
    </View>
  );
}

/** A screen that scrolls, and keeps the focused field above the keyboard. */
export function Page({ children, ...header }: PageProps) {
  const insets = useSafeAreaInsets();
  return (
    <PageFrame {...header}>
      <FormScrollView keyboardShouldPersistTaps="handled">
        <View className="gap-4 px-4 pt-2" style={{ paddingBottom: insets.bottom + TOAST_ROOM }}>{children}</View>
      </FormScrollView>
    </PageFrame>
  );
}
