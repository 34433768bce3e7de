import type { ReactNode } from 'react';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useId, useLayoutEffect } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { outOfReach } from '@/lib/focus';

/** The ids of the open sheets, the front one last. */
const useOpenSheets = create<{ ids: string[] }>(() => ({ ids: [] }));

export const useAnySheetOpen = (): boolean => useOpenSheets(({ ids }) => ids.length > 0);

/** Counts a sheet as open while its caller is mounted, and says whether it is the one in front. */
export function useOpenSheet(): boolean {
  const id = useId();
  useLayoutEffect(() => {
    useOpenSheets.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOpenSheets.setState(({ ids }) => ({ ids: ids.filter(other => other !== id) }));
  }, [id]);
  return useOpenSheets(({ ids }) => ids.at(-1) === id);
}

/** Sheets are drawn here, over the screens, and so get the contexts that are provided above it. */
export function SheetHost({ children }: { children: ReactNode }) {
  return (
    <BottomSheetModalProvider>
      <View collapsable={false} className="flex-1" {...outOfReach(useAnySheetOpen())}>{children}</View>
    </BottomSheetModalProvider>
  );
}
