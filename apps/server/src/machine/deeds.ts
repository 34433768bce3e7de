import type { Change, Deed } from './change';

/** `distinction` tells it from the machine's other deeds of the same moment. */
export function newDeedId({ machine, now }: Change, distinction: string): string {
  return `${machine.id}-${now.toString(36)}-${distinction}`;
}

type NewDeed = Omit<Deed, 'machineId' | 'ownerId' | 'place' | 'userId' | 'at'> & Partial<Pick<Deed, 'userId' | 'at'>>;

/** Puts a change that no user asked for in the owner's activity. */
export function noteDeed({ machine, now, effects }: Change, deed: NewDeed): void {
  const { id: machineId, ownerId, place } = machine;
  if (ownerId !== null)
    effects.push({ type: 'deed', deed: { userId: ownerId, at: now, ...deed, machineId, ownerId, place } });
}
