import { z } from 'zod';
import { payloadSchema, settingTypeSchema } from './setting';

/** How a change ended on one machine. `changed` means that something else was asked before it could. */
export const RESULTS = ['waiting', 'done', 'failed', 'unconfirmed', 'changed'] as const;

const activityEntrySchema = z.object({
  id: z.string(),
  at: z.string(),
  type: settingTypeSchema,
  payload: payloadSchema.describe('Empty for a Put back that gave its machines different values'),
  source: z.enum(['user', 'machine', 'server']).describe('`machine` is its button'),
  cause: z.enum(['put_back', 'oil_empty', 'order']).nullable(),
  by: z.string().nullable().describe('A display name. A guest is not told that of another guest'),
  count: z.number().describe('How many of the caller\'s machines it addressed'),
  names: z.array(z.string()).describe('The first three of them'),
  place: z.string().nullable().describe('The place that they were all in, if there was one'),
  results: z.record(z.enum(RESULTS), z.number()),
  canPutBack: z.boolean().describe('It is a user\'s change of power or level on several machines'),
});

export const activityPageSchema = z.object({
  entries: z.array(activityEntrySchema),
  next: z.string().nullable().describe('Pass it as `before` for the following page'),
});

export const activityDetailSchema = z.object({
  entry: activityEntrySchema,
  machines: z.array(z.object({
    machineId: z.string(),
    payload: payloadSchema,
    result: z.enum(RESULTS),
    reason: z.string().optional(),
    putBack: z.union([payloadSchema, z.enum(['changed_since', 'before_unknown', 'no_change'])])
      .describe('The payload that Put back would send now, or why it would skip this machine'),
  })),
});

export type ActivityResult = typeof RESULTS[number];
export type ActivityEntry = z.output<typeof activityEntrySchema>;
export type ActivityPage = z.output<typeof activityPageSchema>;
export type ActivityDetail = z.output<typeof activityDetailSchema>;
