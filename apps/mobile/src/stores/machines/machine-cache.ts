import type { Cancel, Machine } from '@scent/core';
import type { StoreApi } from 'zustand/vanilla';
import type { MachinesState } from './machines-state';
import { machineSchema, SECOND } from '@scent/core';
import { z } from 'zod';
import { shallow } from 'zustand/vanilla/shallow';
import { accountStorage, stored } from '@/lib/storage';
import { useSession } from '@/stores/session/session-store';

export const cachedMachines = stored(accountStorage, 'machines', z.array(machineSchema));

const confirmedIn = ({ entries }: MachinesState): Machine[] => Array.from(entries.values(), entry => entry.confirmed);

/** Keeps the confirmed state on disk, never an open tap. Writing waits a moment, so that it stays out of a tap's frame. */
export function keepCached(store: StoreApi<MachinesState>, token: string): Cancel {
  let written = store.getState().loaded ? confirmedIn(store.getState()) : undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function write(): void {
    clearTimeout(timer);
    timer = undefined;
    const machines = confirmedIn(store.getState());
    // A write that comes after the sign-out would leave the machines behind.
    if (useSession.getState().session?.token === token && store.getState().loaded && !shallow(machines, written))
      cachedMachines.write(written = machines);
  }

  const unsubscribe = store.subscribe(({ entries, loaded }, before) => {
    // A machine that has left the list leaves the disk at once.
    if (entries.size < before.entries.size || loaded !== before.loaded)
      write();
    else if (entries !== before.entries)
      timer ??= setTimeout(write, SECOND);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
