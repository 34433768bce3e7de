import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { withUniwind } from 'uniwind';

/** Lifts its sheet above the keyboard. */
export const SheetInput = withUniwind(BottomSheetTextInput);
