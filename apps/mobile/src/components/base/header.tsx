import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { HEADER_TEXT_SCALE, useHeaderHeight } from '@/components/ui/header-height';
import { RoundButton } from '@/components/ui/round-button';
import { Text } from '@/components/ui/text';
import { t } from '@/lib/i18n';

/** Without `left`, it has a back button wherever there is a screen to go back to. */
export type HeaderProps = { title?: string; left?: ReactNode; right?: ReactNode; onBack?: () => void };

export function HeaderTitle({ children }: { children: string }) {
  return (
    <Text
      role="heading"
      aria-level={1}
      variant="heading"
      numberOfLines={1}
      adjustsFontSizeToFit
      minimumFontScale={0.7}
      maxFontSizeMultiplier={HEADER_TEXT_SCALE}
      className="shrink"
    >
      {children}
    </Text>
  );
}

export function Header({ title, left, right, onBack }: HeaderProps) {
  const navigation = useNavigation();
  const back = navigation.canGoBack() && (
    <RoundButton icon="arrow-left" label={t('common.back')} onPress={onBack ?? navigation.goBack} />
  );
  return (
    <View className="flex-row items-center gap-1 px-3.5" style={{ minHeight: useHeaderHeight() }}>
      <View className={`grow basis-0 flex-row ${left ? 'min-w-22' : 'min-w-11'}`}>{left ?? back}</View>
      {title && <HeaderTitle>{title}</HeaderTitle>}
      <View className={`flex-row justify-end ${title ? 'grow basis-0' : ''} ${right ? 'min-w-22' : 'min-w-11'}`}>
        {right}
      </View>
    </View>
  );
}
