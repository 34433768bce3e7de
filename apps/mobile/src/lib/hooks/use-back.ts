import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { takeBackButton } from '@/lib/back-button';

/** While its screen is in front and it is given a step back, Android's Back takes that step and stays on the screen. */
export function useBack(stepBack: (() => void) | false | undefined): void {
  const taken = useIsFocused() && Boolean(stepBack);
  const onBack = useEffectEvent(() => stepBack && stepBack());
  useEffect(() => (taken ? takeBackButton(() => onBack()) : undefined), [taken]);
}
