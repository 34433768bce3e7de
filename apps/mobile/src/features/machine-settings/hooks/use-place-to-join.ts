import { placeToJoin } from '@/lib/places';
import { useControl } from '@/stores/machines/use-machines';

/** Gives the place to save for these machines, from what was typed. */
export function usePlaceToJoin(machineIds: string[]): (typed: string) => string {
  const { store } = useControl();
  return typed => placeToJoin(typed, Array.from(store.getState().entries.values(), each => each.confirmed), machineIds);
}
