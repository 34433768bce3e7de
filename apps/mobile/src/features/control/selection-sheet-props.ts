/** A sheet that acts on a selection. It tells the outcome itself, and is open while it is mounted. */
export type SelectionSheetProps = {
  machineIds: string[];
  /** It was applied. */
  onDone: () => void;
  /** It was cancelled. */
  onClose: () => void;
};
