import { z } from 'zod';
import { idSchema } from './text';

const alertSchema = z.object({
  id: z.string(),
  machineId: z.string(),
  kind: z.enum(['pump', 'fan', 'oil_low', 'oil_empty', 'offline', 'missed']),
  message: z.string(),
  at: z.string(),
  read: z.boolean(),
});

export const alertPageSchema = z.object({
  alerts: z.array(alertSchema),
  next: z.string().nullable().describe('Pass it as `before` for the following page'),
});

export const alertRangeSchema = z.object({
  upTo: idSchema,
  from: idSchema.optional().describe('The oldest to mark. Without it, all older ones are marked'),
  kind: alertSchema.shape.kind.optional(),
});

export type AlertRange = z.output<typeof alertRangeSchema>;
export type Alert = z.output<typeof alertSchema>;
export type AlertKind = Alert['kind'];
export type AlertPage = z.output<typeof alertPageSchema>;
