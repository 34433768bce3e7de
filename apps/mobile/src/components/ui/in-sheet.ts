import { createContext, use, useEffect } from 'react';

/** Inside a sheet, the way to tell it that a request of its own may go through, or may have. */
export const InSheetContext = createContext<((inDoubt: boolean) => void) | undefined>(undefined);

export function useSheetInDoubt(inDoubt: boolean): void {
  const tellSheet = use(InSheetContext);
  useEffect(() => {
    tellSheet?.(inDoubt);
    return () => tellSheet?.(false);
  }, [tellSheet, inDoubt]);
}
