import { z } from 'zod';
import { intensitySchema, machineSchema, powerSchema } from './machine';
import { firstRepeat, sizedList } from './many';
import { slotsSchema } from './slots';
import { idSchema, instantSchema, uuidSchema } from './text';

export const MAX_BATCH = 1000;

const TYPE_MESSAGE = 'Must be "power", "intensity" or "schedule"';

export const settingTypeSchema = z.enum(['power', 'intensity', 'schedule'], TYPE_MESSAGE);

/** The three things that a client may ask for, each with the given extra fields. */
export function settingSchema<Extra extends z.ZodRawShape>(extra: Extra) {
  return z.discriminatedUnion('type', [
    z.object({ ...extra, type: z.literal('power'), payload: z.object({ power: powerSchema }) }),
    z.object({ ...extra, type: z.literal('intensity'), payload: z.object({ intensity: intensitySchema }) }),
    z.object({ ...extra, type: z.literal('schedule'), payload: z.object({ slots: slotsSchema }) }),
  ], TYPE_MESSAGE);
}

const tapFields = {
  clientId: z.string().regex(/^[\x20-\x7E]{1,64}$/, 'Must be 1 to 64 ASCII characters').optional(),
  seq: z.int('Must be a whole number').min(0).optional(),
  expiresAt: instantSchema.optional(),
};

export const commandRequestSchema = settingSchema({ id: uuidSchema, ...tapFields });
export const scheduleRequestSchema = z.object({ slots: slotsSchema, id: uuidSchema.optional(), ...tapFields });

const batchItemSchema = settingSchema({ id: uuidSchema, machineId: idSchema });

export const batchRequestSchema = z.object({
  commands: sizedList(
    z.array(batchItemSchema).superRefine((commands, context) => {
      const repeated = firstRepeat(commands.map(({ id }) => id));
      if (repeated >= 0)
        context.addIssue({ code: 'custom', path: [repeated, 'id'], message: 'This id is repeated in the batch' });
    }),
    z.array(z.unknown(), 'Must be a list of commands')
      .min(1, 'A batch needs at least one command')
      .max(MAX_BATCH, `A batch has at most ${MAX_BATCH} commands`),
  ),
  ...tapFields,
});

const outcomeSchema = z.object({
  id: z.string(),
  machineId: z.string(),
  state: z.enum(['queued', 'sent', 'acked', 'failed']),
  reason: z.string().optional(),
});

const commandSchema = outcomeSchema.extend({
  type: settingTypeSchema,
  payload: z.record(z.string(), z.unknown()),
  createdAt: z.string(),
});

export const commandAnswerSchema = z.object({ command: commandSchema, machine: machineSchema });
export const batchAnswerSchema = z.object({ commands: z.array(commandSchema), machines: z.array(machineSchema) });

export const machineListSchema = z.object({
  machines: z.array(machineSchema),
  partial: z.boolean().describe('True when `machines` holds only what changed since the If-None-Match tag'),
  removed: z.array(z.string()).describe('In a partial answer, the ids that have left the list'),
  commands: z.array(outcomeSchema).describe('How the caller\'s latest commands on these machines ended'),
  unreadAlerts: z.number(),
  newestAlertId: z.string().nullable(),
  awaitingConfirmation: z.boolean().describe('A machine is shared with the caller, who has not confirmed their address'),
});

export type Setting = z.output<ReturnType<typeof settingSchema<Record<never, never>>>>;
export type SettingType = Setting['type'];
export type BatchItem = z.output<typeof batchItemSchema>;
export type BatchRequest = z.output<typeof batchRequestSchema>;
export type BatchAnswer = z.output<typeof batchAnswerSchema>;
export type Outcome = z.output<typeof outcomeSchema>;
export type Command = z.output<typeof commandSchema>;
export type MachineList = z.output<typeof machineListSchema>;

export function isSettled({ state }: Pick<Outcome, 'state'>): boolean {
  return state === 'acked' || state === 'failed';
}
