import { z } from 'zod';
import { LATEST_STATES } from '../rules/outcome';
import { slotsSchema } from './slots';
import { intensitySchema, timerSchema } from './timer';

export const powerSchema = z.enum(['on', 'off'], 'Must be "on" or "off"');

const TYPE_MESSAGE = 'Must be "power", "intensity", "schedule" or "timer"';

export const settingTypeSchema = z.enum(['power', 'intensity', 'schedule', 'timer'], TYPE_MESSAGE);

/** The things that a client may ask for, each with the given extra fields. */
export function settingSchema<Extra extends z.ZodRawShape>(extra: Extra) {
  return z.discriminatedUnion('type', [
    z.object({ ...extra, type: z.literal('power'), payload: z.object({ power: powerSchema }) }),
    z.object({ ...extra, type: z.literal('intensity'), payload: z.object({ intensity: intensitySchema }) }),
    z.object({ ...extra, type: z.literal('schedule'), payload: z.object({ slots: slotsSchema }) }),
    z.object({ ...extra, type: z.literal('timer'), payload: z.object({ timer: timerSchema.nullable() }) }),
  ], TYPE_MESSAGE);
}

export const payloadSchema = z.record(z.string(), z.unknown());

export const beforeSchema = payloadSchema.nullable()
  .describe('The payload that was wanted of the machine just before the action, or null if that is not known');

/** The last thing of one type that was asked of a machine, by anyone or by its button, and how that stands. */
export const latestSchema = settingSchema({
  order: z.number().describe('When it was asked, in Unix ms. On one machine it is unique, and only rises'),
  otherOrder: z.number().describe('The `order` of the last ask for another value or press of the button, or 0'),
  state: z.enum(Object.values(LATEST_STATES)),
  reason: z.string().optional(),
  cause: z.enum(['button', 'oil_empty', 'timer']).optional().describe('If no user asked for it'),
  unmarked: z.literal(true).optional().describe('It is unanswered, and its miss was dismissed or has run out'),
  own: z.object({ id: z.string(), clientId: z.string().nullable(), before: beforeSchema })
    .optional()
    .describe('Only for the user who asked'),
});

export const missSchema = settingSchema({
  reason: z.string(),
  at: z.string(),
  action: z.string().optional().describe('The action that it missed, for `joins`'),
});

export type Power = z.output<typeof powerSchema>;
export type Setting = z.output<ReturnType<typeof settingSchema<Record<never, never>>>>;
export type SettingType = Setting['type'];
export type Latest = z.output<typeof latestSchema>;
export type Miss = z.output<typeof missSchema>;
