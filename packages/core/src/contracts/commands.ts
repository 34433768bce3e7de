import { z } from 'zod';
import { accountExtrasSchema } from './account-extras';
import { machinePatchSchema, machineSchema } from './machine';
import { firstRepeat, sizedList } from './many';
import { payloadSchema, settingSchema, settingTypeSchema } from './setting';
import { slotsSchema } from './slots';
import { idSchema, instantSchema, uuidSchema } from './text';

export const MAX_BATCH = 1000;

export const tapFields = {
  clientId: z.string().regex(/^[\x20-\x7E]{1,64}$/, 'Must be 1 to 64 ASCII characters').optional(),
  seq: z.int('Must be a whole number').min(0).optional(),
  expiresAt: instantSchema.optional(),
  clock: z.string().max(64).optional().describe('The `Server-Clock` of the reading on which `expiresAt` is stated'),
  basedOn: z.int('Must be a whole number').min(0).optional().describe(
    'The `order` of the latest ask of this type that the caller knew of, or 0. A newer one refuses this as `outdated`',
  ),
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

export const commandStateSchema = z.enum(['queued', 'sent', 'acked', 'failed']);

const outcomeSchema = z.object({
  id: z.string(),
  machineId: z.string(),
  state: commandStateSchema,
  reason: z.string().optional(),
});

const commandSchema = outcomeSchema.extend({
  type: settingTypeSchema,
  payload: payloadSchema,
  createdAt: z.string(),
});

export const commandAnswerSchema = z.object({ command: commandSchema, machine: machineSchema });
export const batchAnswerSchema = z.object({ commands: z.array(commandSchema), machines: z.array(machineSchema) });

export const machineListSchema = z.object({
  machines: z.array(machineSchema),
  patches: z.array(machinePatchSchema.required({ id: true }))
    .optional()
    .describe('With `only=fields`, the changed fields of machines that the caller has'),
  partial: z.boolean().describe('True when `machines` holds only what changed since the If-None-Match tag'),
  removed: z.array(z.string()).describe('In a partial answer, the ids that have left the list'),
  commands: z.array(outcomeSchema).describe('How the caller\'s latest commands on these machines ended'),
  unreadAlerts: z.number(),
  newestAlertId: z.string().nullable(),
  ...accountExtrasSchema.shape,
});

export type BatchItem = z.output<typeof batchItemSchema>;
export type BatchRequest = z.output<typeof batchRequestSchema>;
export type BatchAnswer = z.output<typeof batchAnswerSchema>;
export type Outcome = z.output<typeof outcomeSchema>;
export type Command = z.output<typeof commandSchema>;
export type MachineList = z.output<typeof machineListSchema>;

export function isSettled({ state }: Pick<Outcome, 'state'>): boolean {
  return state === 'acked' || state === 'failed';
}
