import { z } from 'zod';
import { GRANT_STATES } from '../rules/grants';
import { emailSchema } from './account';
import { instantSchema } from './text';

export const grantRequestSchema = z.object({
  guestEmail: emailSchema,
  startsAt: instantSchema,
  endsAt: instantSchema,
  canEditSchedule: z.boolean('Must be true or false'),
});

export const grantSchema = z.object({
  id: z.string(),
  machineId: z.string(),
  ownerId: z.string(),
  guestEmail: z.string(),
  guestId: z.string().nullable(),
  startsAt: z.string(),
  endsAt: z.string(),
  canEditSchedule: z.boolean(),
  state: z.enum(GRANT_STATES),
});

export type GrantRequest = z.output<typeof grantRequestSchema>;
export type Grant = z.output<typeof grantSchema>;
