import type { TextInput } from 'react-native';
import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { withUniwind } from 'uniwind';

/** Lifts its sheet above the keyboard. Its ref is the plain input, though its type names the gesture library's. */
export const SheetInput = withUniwind(BottomSheetTextInput) as unknown as typeof TextInput;
