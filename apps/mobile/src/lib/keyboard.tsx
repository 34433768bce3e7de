import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, useKeyboardState } from 'react-native-keyboard-controller';

export const useKeyboardShown = (): boolean => useKeyboardState(state => state.isVisible);

/** Keeps the focused field above the keyboard. */
export const FormScrollView = (props: ScrollViewProps) => <KeyboardAwareScrollView bottomOffset={80} {...props} />;
