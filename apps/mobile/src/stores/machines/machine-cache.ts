import type { Cancel, Machine } from '@scent/core';
import type { StoreApi } from 'zustand/vanilla';
import type { MachinesState, Saved } from './machines-state';
import { SECOND } from '@scent/core';
import { shallow } from 'zustand/vanilla/shallow';
import { useSession } from '@/stores/session/session-store';
import { cachedMachines, forgetMachines, migrateCache, savedTaps } from './cache-formats';
import { tapsToSave } from './machines-state';

const AFTER_A_FRAME_MS = 50;

export function readSaved(): Saved {
  migrateCache();
  return { machines: cachedMachines.read(), ...savedTaps.read() };
}

const confirmedIn = ({ entries }: MachinesState): Machine[] => Array.from(entries.values(), entry => entry.confirmed);

/** What a kill of the app must not undo: a new tap, a new result, or the last answer to one. */
function isUrgent(state: MachinesState, before: MachinesState): boolean {
  return state.group !== before.group || state.unconfirmed?.deadline !== before.unconfirmed?.deadline;
}

export type Cache = { flush: () => void; stop: Cancel };

/** Keeps the machines and the phone's own taps on disk. Writing waits a moment, so it stays out of a tap's frame. */
export function keepCached(store: StoreApi<MachinesState>, token: string): Cache {
  let written = store.getState().loaded ? confirmedIn(store.getState()) : undefined;
  let tooMany = Infinity;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function write(): void {
    clearTimeout(timer);
    timer = undefined;
    const state = store.getState();
    // A write that comes after the sign-out would leave the machines behind.
    if (useSession.getState().session?.token !== token || !state.loaded)
      return;
    const [machines, taps] = [confirmedIn(state), tapsToSave(state)];
    try {
      savedTaps.write(taps);
      if (machines.length < tooMany && !shallow(machines, written))
        cachedMachines.write(written = machines);
    }
    catch {
      // A browser has room for about 5 MB. The server has the machines too, but only this phone has the taps.
      tooMany = machines.length;
      forgetMachines();
      savedTaps.write(taps);
    }
  }

  const unsubscribe = store.subscribe((state, before) => {
    // A machine that has left the list leaves the disk at once.
    if (state.entries.size < before.entries.size || state.loaded !== before.loaded)
      return write();
    if (isUrgent(state, before)) {
      clearTimeout(timer);
      timer = setTimeout(write, AFTER_A_FRAME_MS);
    }
    else if (state.entries !== before.entries) {
      timer ??= setTimeout(write, SECOND);
    }
  });
  return {
    flush: write,
    stop() {
      unsubscribe();
      clearTimeout(timer);
    },
  };
}
