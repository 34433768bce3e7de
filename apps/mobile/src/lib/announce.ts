import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say this, after whatever it is saying. */
export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}
