import type { StatedTime } from '../base/clock-watch';
import type { Context } from '../fleet/context';
import { COMMAND_LIFETIME_MS } from '@scent/core';
import { restate, settingNamed } from '../base/clock-watch';

/** `clock` is the `Server-Clock` that came with the `Server-Time` on which `expiresAt` is stated. */
type Asked = { expiresAt?: string; clock?: string };

/** Until when a request that arrives now counts. A job reads it with `workspace.timeOf`. */
export function deadlineOf({ clockWatch }: Context, { expiresAt, clock }: Asked): StatedTime {
  const reading = clockWatch.read();
  const { now, setting } = reading;
  const stated = { at: expiresAt ? Date.parse(expiresAt) : Infinity, setting: clock ? settingNamed(clock) : setting };
  return { at: Math.min(now + COMMAND_LIFETIME_MS, restate(stated, reading)), setting };
}
