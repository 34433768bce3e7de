import { BackHandler } from 'react-native';

/** Takes Android's Back from all who listened before. Returns what gives it back. */
export function takeBackButton(onBack: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}
