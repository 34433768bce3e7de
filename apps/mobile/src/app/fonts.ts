import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { FontDisplay, loadAsync } from 'expo-font';
import { Platform } from 'react-native';
import { ICON_FONT } from '@/components/ui/icon';

const swapped = (uri: number) => ({ uri, display: FontDisplay.SWAP });

/** Resolves when text may be drawn. A browser redraws it when its font arrives, but a phone never does. */
export async function loadFonts(): Promise<void> {
  const loading = loadAsync({
    Inter_400Regular: swapped(Inter_400Regular),
    Inter_500Medium: swapped(Inter_500Medium),
    Inter_700Bold: swapped(Inter_700Bold),
    ...ICON_FONT,
  }).catch(() => {});
  if (Platform.OS !== 'web')
    await loading;
}
