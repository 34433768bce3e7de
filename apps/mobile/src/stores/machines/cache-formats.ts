import type { Progress } from './attempt';
import type { Saved, SavedTap } from './machines-state';
import { asReason, machineSchema, settingSchema, settingTypeSchema } from '@scent/core';
import { z } from 'zod';
import { accountStorage, stored } from '@/lib/storage';
import { TROUBLES, verdictOfLatest } from './verdict';

// What the control logic keeps on the phone, and how the formats of earlier releases become today's.

const setting = settingSchema({});
const order = z.number();
const trouble = z.enum(TROUBLES);
const reason = z.string().transform(asReason);
const skipped = z.object({ changed: z.number(), unknown: z.number() });
const asked = { type: settingTypeSchema, setting: setting.nullable(), machineIds: z.array(z.string()) };
const action = z.object({ id: z.string(), ...asked });

const tap = z.object({
  id: z.string(),
  clientId: z.string(),
  actionId: z.string(),
  wallAt: z.number(),
  serverAt: z.number().optional(),
});

const terms = z.union([
  z.object({ action: z.string(), includeChanged: z.boolean().optional() }),
  z.object({ basedOn: order.optional() }),
]);

const verdict = z.union([
  z.object({ kind: z.literal('done') }),
  z.object({ kind: z.enum(['failed', 'unconfirmed']), reason }),
]);

const progress = z.discriminatedUnion('stage', [
  z.object({ stage: z.literal('open'), order: order.optional() }),
  z.object({ stage: z.literal('overdue'), order: order.optional(), reason: trouble.optional() }),
  z.object({ stage: z.literal('ended'), order, verdict }),
  z.object({ stage: z.literal('turned_away'), reason }),
  z.object({ stage: z.literal('not_sent'), reason: trouble, follows: order.optional() }),
  z.object({ stage: z.literal('needless'), follows: order }),
]);

const learned = { before: setting.nullish(), dismissed: z.boolean().optional() };
const attempt = z.object({ progress, knewOrder: order, countsFor: z.string(), ...learned });

const MACHINES_KEY = 'machines-2';

export const cachedMachines = stored(accountStorage, MACHINES_KEY, z.array(machineSchema));
export const forgetMachines = (): unknown => accountStorage.remove(MACHINES_KEY);

export const savedTaps = stored<Omit<Saved, 'machines'>>(accountStorage, 'taps-3', z.object({
  taps: z.array(z.object({ tap: tap.extend({ terms }), setting, attempts: z.record(z.string(), attempt) })),
  group: z.object({
    actions: z.tuple([action], action),
    at: z.number(),
    skipped,
    gone: z.number(),
    followsMix: z.boolean().optional(),
  }).nullable(),
}));

const machines1 = z.array(z.looseObject({})
  .transform((machine): unknown => ({ latest: {}, missed: [], offWhenBack: null, ...machine }))
  .pipe(machineSchema));

const attempt2 = z.object({
  tap,
  setting,
  state: z.enum(['open', 'confirmed', 'failed', 'unanswered', 'unheard', 'not_sent', 'changed']),
  reason: z.string().optional(),
  order: order.optional(),
  after: order,
  ...learned,
});

/** Format 2 placed a tap that was never sent half an order after the last ask before it. */
function progressOf({ state, reason = 'refused', order }: z.output<typeof attempt2>): Progress {
  const blamed = trouble.safeParse(reason).data;
  if (state === 'open' || state === 'unheard')
    return { stage: 'overdue', order, reason: blamed };
  if (state === 'not_sent')
    return { stage: 'not_sent', reason: blamed ?? 'network', follows: order && Math.floor(order) };
  if (state === 'changed' || order === undefined)
    return { stage: 'turned_away', reason: asReason(reason) };
  return Number.isInteger(order)
    ? { stage: 'ended', order, verdict: verdictOfLatest({ state, reason }) }
    : { stage: 'needless', follows: Math.floor(order) };
}

const taps2 = z.object({
  attempts: z.record(z.string(), z.partialRecord(settingTypeSchema, attempt2)).default({}),
  group: z.object({ actionId: z.string(), ...asked, skipped, gone: z.number() }).nullish(),
}).transform(({ attempts, group }): Omit<Saved, 'machines'> => {
  const taps = Object.entries(attempts).flatMap(([machineId, byType]) => Object.values(byType).map((old): SavedTap => {
    const { tap, setting, after: knewOrder, before, dismissed } = old;
    const attempt = { progress: progressOf(old), knewOrder, countsFor: tap.actionId, before, dismissed };
    return { tap: { ...tap, terms: {} }, setting, attempts: { [machineId]: attempt } };
  }));
  const at = taps.find(({ tap }) => tap.actionId === group?.actionId)?.tap.wallAt;
  if (!group || at === undefined)
    return { taps, group: null };
  const { actionId: id, skipped, gone, ...rest } = group;
  return { taps, group: { actions: [{ id, ...rest }], at, skipped, gone } };
});

function migrate<Value>(key: string, schema: z.ZodType<Value>, write: (value: Value) => void): void {
  const value = stored(accountStorage, key, schema).read();
  // First, so that a full storage has room.
  accountStorage.remove(key);
  if (value)
    write(value);
}

export function migrateCache(): void {
  migrate('machines', machines1, cachedMachines.write);
  migrate('taps-2', taps2, savedTaps.write);
}
