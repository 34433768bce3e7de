import type { ReactNode } from 'react';
import { useState } from 'react';
import { View } from 'react-native';
import { outOfReach } from '@/lib/focus';
import { SheetLayer } from './animated-parts';
import { useAnySheetOpen } from './open-sheets';

/** Sheets are drawn here, over the screens, and so get the contexts that are provided above it. */
export function SheetHost({ children }: { children: ReactNode }) {
  const anyOpen = useAnySheetOpen();
  // The library starts with the first sheet, and stays, as it takes a sheet away after that has unmounted.
  const [needed, setNeeded] = useState(false);
  if (anyOpen && !needed)
    setNeeded(true);
  return (
    <>
      <View collapsable={false} className="flex-1" {...outOfReach(anyOpen)}>{children}</View>
      {needed && <SheetLayer />}
    </>
  );
}
