import type { MachinePatch } from './machine';
import { z } from 'zod';
import { commandStateSchema, tapFields } from './commands';
import { machinePatchSchema } from './machine';
import { machineIdsSchema } from './many';
import { beforeSchema, settingSchema } from './setting';
import { idSchema, uuidSchema } from './text';

const requestFields = {
  id: uuidSchema.describe('The id of the command to each of the machines'),
  machineIds: machineIdsSchema,
  ...tapFields,
  joins: idSchema.optional()
    .describe('The action that this tries again: the id of its first request, of its activity entry or of a miss'),
  since: z.string().max(100).optional().describe('The ETag of the caller\'s list. Only what differs from it is sent'),
};

export const actionRequestSchema = settingSchema(requestFields);

export const putBackRequestSchema = z.object({
  ...requestFields,
  action: idSchema.describe('The id of an activity entry, or of a request that the caller made'),
  includeChanged: z.boolean('Must be true or false').optional().describe('Asks every machine for its "before"'),
});

const resultSchema = z.object({
  state: commandStateSchema,
  reason: z.string().optional(),
  order: z.number().optional().describe('Its place among the machine\'s commands, unless it was turned away'),
  before: beforeSchema.optional(),
});

export const actionAnswerSchema = z.object({
  results: z.array(resultSchema.extend({
    machine: machinePatchSchema.nullable().describe('Null without access'),
  })).describe('In the order of `machineIds`'),
});

export const actionStandingSchema = z.object({ results: z.array(resultSchema.extend({ machineId: z.string() })) });

export type ActionRequest = z.output<typeof actionRequestSchema>;
export type PutBackRequest = z.output<typeof putBackRequestSchema>;
export type CommandResult = z.output<typeof resultSchema>;
export type ActionAnswer = { results: (CommandResult & { machine: MachinePatch | null })[] };
export type ActionStanding = z.output<typeof actionStandingSchema>;
