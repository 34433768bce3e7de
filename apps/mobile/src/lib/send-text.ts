import { Share } from 'react-native';

/** Hands text to the phone's share sheet, where the user picks the app and the person. */
export async function sendText(message: string): Promise<'offered' | 'copied'> {
  await Share.share({ message });
  return 'offered';
}
