import type { Cancel, Machine } from '@scent/core';
import type { StoreApi } from 'zustand/vanilla';
import type { MachinesState, Saved } from './machines-state';
import { machineSchema, SECOND, settingSchema, settingTypeSchema } from '@scent/core';
import { z } from 'zod';
import { shallow } from 'zustand/vanilla/shallow';
import { accountStorage, stored } from '@/lib/storage';
import { useSession } from '@/stores/session/session-store';
import { tapsToSave } from './machines-state';

const AFTER_A_FRAME_MS = 50;

const settingOnly = settingSchema({});

const attemptSchema = z.object({
  tap: z.object({
    id: z.string(),
    clientId: z.string(),
    actionId: z.string(),
    wallAt: z.number(),
    serverAt: z.number().optional(),
  }),
  setting: settingOnly,
  state: z.enum(['open', 'confirmed', 'failed', 'unanswered', 'unheard', 'not_sent', 'changed']),
  reason: z.string().optional(),
  order: z.number().optional(),
  after: z.number(),
  before: settingOnly.nullish(),
  dismissed: z.boolean().optional(),
});

const groupSchema = z.object({
  actionId: z.string(),
  type: settingTypeSchema,
  setting: settingOnly.nullable(),
  machineIds: z.array(z.string()),
  skipped: z.object({ changed: z.number(), unknown: z.number() }),
  gone: z.number(),
});

const cachedMachines = stored(accountStorage, 'machines-2', z.array(machineSchema));
const savedTaps = stored(accountStorage, 'taps-2', z.object({
  attempts: z.record(z.string(), z.partialRecord(settingTypeSchema, attemptSchema)).optional(),
  group: groupSchema.nullish(),
}));

const FORMAT_1_KEY = 'machines';
const NEW_IN_FORMAT_2 = { latest: {}, missed: [], offWhenBack: null };

function migrateFormat1(): void {
  const asFormat2 = z.looseObject({}).transform((machine): unknown => ({ ...NEW_IN_FORMAT_2, ...machine }));
  const machines = stored(accountStorage, FORMAT_1_KEY, z.array(asFormat2.pipe(machineSchema))).read();
  if (machines)
    cachedMachines.write(machines);
  accountStorage.remove(FORMAT_1_KEY);
}

export function readSaved(): Saved {
  migrateFormat1();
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
  let timer: ReturnType<typeof setTimeout> | undefined;

  function write(): void {
    clearTimeout(timer);
    timer = undefined;
    const state = store.getState();
    // A write that comes after the sign-out would leave the machines behind.
    if (useSession.getState().session?.token !== token || !state.loaded)
      return;
    const machines = confirmedIn(state);
    if (!shallow(machines, written))
      cachedMachines.write(written = machines);
    savedTaps.write(tapsToSave(state));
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
