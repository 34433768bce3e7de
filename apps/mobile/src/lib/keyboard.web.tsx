import type * as Native from './keyboard';
import { create } from 'zustand';

// A browser keeps the focused field in view by itself, and doesn't tell of its keyboard.
export { ScrollView as FormScrollView } from 'react-native';

export const useKeyboardShown: typeof Native.useKeyboardShown = create(() => false);
