import type { ZoneOffset } from '../rules/run-status';
import type { Setting } from './setting';
import { z } from 'zod';
import { MAX_SLOTS } from '../rules/schedule';
import { powerSchema } from './setting';
import { slotShapeSchema } from './slots';
import { intensitySchema, timerSchema } from './timer';

export const MAX_MQTT_MESSAGE_BYTES = 16 * 1024;

export const reportsTopic = (serial: string): string => `machines/${serial}/reports`;
export const commandsTopic = (serial: string): string => `machines/${serial}/commands`;

/** What a new machine has, and what a `reset` leaves. */
export const FACTORY_SETTINGS = { power: 'off' as const, intensity: 5, slots: [], timer: null };

const counterSchema = z.int().min(0);
const wordSchema = z.string().regex(/^[\x20-\x7E]{1,64}$/);

/** A value that this server doesn't know counts as not said, so newer firmware stays controllable. */
function ifKnown<Schema extends z.ZodType>(schema: Schema) {
  return schema.optional().catch(undefined);
}

export const reportSchema = z.object({
  boot: counterSchema,
  rev: counterSchema,
  uptimeMs: z.number().min(0).max(Number.MAX_SAFE_INTEGER),
  seq: counterSchema,
  firmware: ifKnown(wordSchema),
  // Any word will do, but without one the message is no report of a machine's state.
  power: z.string().transform(word => powerSchema.options.find(known => known === word)),
  intensity: ifKnown(intensitySchema),
  slots: ifKnown(z.array(slotShapeSchema).max(MAX_SLOTS)),
  // Firmware without timers leaves it out, which is not the same as a timer that this server can't read.
  timer: z.union([timerSchema, z.null(), z.literal('unknown')]).optional().catch('unknown'),
  fault: ifKnown(wordSchema),
  mlPerWorkSecAtLevel1: ifKnown(z.number().min(0).max(1000)),
  workSec: ifKnown(z.array(z.number().min(0).max(Number.MAX_SAFE_INTEGER)).length(10)),
  ack: z.object({ id: wordSchema, ok: z.boolean(), reason: ifKnown(wordSchema) }).nullish(),
});

export type Report = z.output<typeof reportSchema>;
export type Ack = NonNullable<Report['ack']>;

/** Everything that the server may tell a machine to do. */
export type Instruction
  = | Setting
    | { type: 'time'; payload: ZoneOffset & { utcMs: number } }
    | { type: 'name'; payload: { name: string } }
    | { type: 'reset'; payload: Record<string, never> };

export type MachineCommand = Instruction & { id: string; seq: number; boot: number; applyBy: number };
