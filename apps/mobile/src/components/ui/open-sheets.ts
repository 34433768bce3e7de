import type { ReactNode } from 'react';
import { useLayoutEffect } from 'react';
import { create } from 'zustand';

type SheetParts = {
  backdrop: ReactNode;
  /** Without it, a swipe doesn't close the sheet. */
  onSwipedAway?: () => void;
  fixed: boolean;
  children: ReactNode;
};

/** The open sheets by id, the front one last. */
export const useOpenSheets = create<{ sheets: Map<string, SheetParts> }>(() => ({ sheets: new Map() }));

export const useAnySheetOpen = (): boolean => useOpenSheets(({ sheets }) => sheets.size > 0);

export const useIsInFront = (id: string): boolean => useOpenSheets(({ sheets }) => [...sheets.keys()].at(-1) === id);

function changeSheets(change: (sheets: Map<string, SheetParts>) => unknown): void {
  const sheets = new Map(useOpenSheets.getState().sheets);
  change(sheets);
  useOpenSheets.setState({ sheets });
}

/** Hands a sheet to the host, for as long as this is mounted. */
export function OpenSheet({ id, ...parts }: SheetParts & { id: string }) {
  useLayoutEffect(() => changeSheets(sheets => sheets.set(id, parts)));
  useLayoutEffect(() => () => changeSheets(sheets => sheets.delete(id)), [id]);
  return null;
}
