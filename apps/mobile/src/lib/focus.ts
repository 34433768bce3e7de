import type { View, ViewProps } from 'react-native';
import { AccessibilityInfo } from 'react-native';

/** Props that keep a screen reader out of what a sheet covers. */
export const outOfReach = (covered: boolean): ViewProps => ({ 'aria-hidden': covered });

/** Brings a screen reader to the view. In a browser it returns what gives the focus back. */
export function takeFocus(view: View): void | (() => void) {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
