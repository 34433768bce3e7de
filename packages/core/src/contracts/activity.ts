import { z } from 'zod';
import { PUT_BACK_SKIPS, RESULTS } from '../rules/outcome';
import { beforeSchema, payloadSchema, settingTypeSchema } from './setting';

const nameSchema = z.string().nullable().describe('A display name. A guest is not told that of another guest');
const whoAndWhenSchema = z.object({ by: nameSchema, at: z.string() });

/** What became of an action on one machine. */
const onMachineSchema = z.object({
  at: z.string().describe('When it was last tried, or carried out by an order'),
  result: z.enum(RESULTS),
  reason: z.string().optional(),
  madeChange: z.boolean().describe('False if it did not take effect, or the machine had that value already'),
  retried: whoAndWhenSchema.optional().describe('The last Retry'),
  ordered: whoAndWhenSchema.optional().describe('Who had it tried again when the machine was back'),
});

const activityEntrySchema = z.object({
  id: z.string(),
  at: z.string().describe('When it was first asked. It never changes'),
  type: settingTypeSchema,
  payload: payloadSchema.describe('Empty for a Put back that gave its machines different values'),
  source: z.enum(['user', 'machine', 'server']).describe('`machine` is its button'),
  cause: z.enum(['put_back', 'oil_empty', 'timer', 'order']).nullable(),
  by: nameSchema,
  count: z.number().describe('How many of the caller\'s machines it addressed'),
  names: z.array(z.string()).describe('The first three of them'),
  place: z.string().nullable().describe('The place that they were all in, if there was one'),
  results: z.record(z.enum(RESULTS), z.number()),
  canPutBack: z.boolean().describe('It is a Put back, or a change of power, level or timer on several machines'),
  onMachine: onMachineSchema.optional().describe('In the activity of one machine'),
});

export const activityPageSchema = z.object({
  entries: z.array(activityEntrySchema),
  next: z.string().nullable().describe('Pass it as `before` for the following page'),
});

export const activityDetailSchema = z.object({
  entry: activityEntrySchema,
  machines: z.array(onMachineSchema.extend({
    machineId: z.string(),
    payload: payloadSchema,
    before: beforeSchema,
    putBack: z.union([payloadSchema, z.enum(PUT_BACK_SKIPS)])
      .describe('The payload that Put back would send now, or why it would skip this machine'),
  })),
});

export type OnMachine = z.output<typeof onMachineSchema>;
export type ActivityEntry = z.output<typeof activityEntrySchema>;
export type ActivityPage = z.output<typeof activityPageSchema>;
export type ActivityDetail = z.output<typeof activityDetailSchema>;
