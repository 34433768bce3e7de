import type { Slot } from '@scent/core';
import { slotsSchema } from '@scent/core';

/** An index one past the last adds a slot. */
export function withSlot(slots: Slot[], index: number, slot: Slot): Slot[] {
  return [...slots.slice(0, index), slot, ...slots.slice(index + 1)];
}

export const withoutSlot = (slots: Slot[], index: number): Slot[] => slots.filter((_slot, other) => other !== index);

export const canBeSaved = (slots: Slot[]): boolean => slotsSchema.safeParse(slots).success;

export const hasEnabledSlot = (slots: Slot[]): boolean => slots.some(slot => slot.enabled);
