import type { MachineControl } from './machine-control';
import type { MachinesState } from './machines-state';
import { createContext, use } from 'react';
import { useStore } from 'zustand';

export const ControlContext = createContext<MachineControl | null>(null);

export function useControl(): MachineControl {
  const control = use(ControlContext);
  if (!control)
    throw new Error('Machines are only there while someone is signed in');
  return control;
}

export function useMachines<Selected>(select: (state: MachinesState) => Selected): Selected {
  return useStore(useControl().store, select);
}

/** Without the server nothing can be switched, and the switches say so. */
export function useServerUnreachable(): boolean {
  return useMachines(state => state.server === 'unreachable');
}
