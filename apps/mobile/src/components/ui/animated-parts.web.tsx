import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/lib/i18n';
import { Button } from './button';
import { laterPart } from './later-part';
import { useOpenSheets } from './open-sheets';

export const animatedParts = laterPart(() => import('./animated-parts.tsx'));

/** The screen behind an open sheet is out of reach, so one that can't be drawn yet must still close. */
function InPlainSheet({ children }: { children: ReactNode }) {
  const sheet = useOpenSheets(({ sheets }) => [...sheets.values()].at(-1));
  return sheet && (
    <View className="absolute inset-0 justify-end">
      {sheet.backdrop}
      <View className="rounded-t-3xl bg-raised px-4 py-5">
        <View className="w-full max-w-140 gap-4 self-center">
          {children}
          <Button variant="secondary" label={t('common.close')} onPress={() => sheet.onSwipedAway?.()} />
        </View>
      </View>
    </View>
  );
}

export const Ripples = animatedParts.component('Ripples', () => null);
export const SheetLayer = animatedParts.component('SheetLayer', InPlainSheet);
export const Slider = animatedParts.component('Slider');
