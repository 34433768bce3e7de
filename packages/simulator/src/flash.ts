import type { Claim, Power, Slot, Timer } from '@scent/core';
import { FACTORY_SETTINGS } from '@scent/core';

/** All that a diffuser keeps through a power cut. */
export type Flash = {
  secret: string;
  /** Whether its firmware keeps timers, which is optional. */
  hasTimers: boolean;
  boot: number;
  /** Where it connects to, and its password there. */
  binding: Claim | null;
  pairing: boolean;
  power: Power;
  intensity: number;
  slots: Slot[];
  timer: Timer | null;
  name: string;
  mlPerWorkSecAtLevel1: number;
  /** Lifetime totals for levels 1 to 10. */
  workSec: number[];
  /** The last command that it carried out, of each type. */
  done: Record<string, { id: string; seq: number }>;
};

/** What a `reset` command puts back. */
export function factorySettings() {
  return { binding: null, pairing: false, name: '', ...FACTORY_SETTINGS } satisfies Partial<Flash>;
}

export function newFlash(secret: string): Flash {
  const workSec = Array.from<number>({ length: 10 }).fill(0);
  return { secret, hasTimers: true, boot: 0, mlPerWorkSecAtLevel1: 0.001, workSec, done: {}, ...factorySettings() };
}
