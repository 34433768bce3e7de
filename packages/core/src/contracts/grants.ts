import { z } from 'zod';
import { GRANT_STATES } from '../rules/grants';
import { accountEmailSchema, emailSchema } from './email';
import { machineIdsSchema } from './many';
import { instantSchema } from './text';

export const grantRequestSchema = z.object({
  guestEmail: emailSchema,
  startsAt: instantSchema,
  endsAt: instantSchema,
  canEditSchedule: z.boolean('Must be true or false'),
});

export const manyGrantsRequestSchema = grantRequestSchema.extend({ machineIds: machineIdsSchema });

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

/** A person with current or future access to some of the caller's machines. */
export const guestSchema = z.object({
  guestEmail: z.string(),
  guestId: z.string().nullable().describe('Null until they have an account and have confirmed this address'),
  machineCount: z.number(),
  machineName: z.string().describe('Of one of these machines'),
  startsAt: z.string().describe('The earliest start'),
  firstEndsAt: z.string().describe('When they first lose a machine for good'),
  endsAt: z.string().describe('The latest end'),
  state: z.enum(GRANT_STATES).extract(['active', 'pending']),
});

export const guestChoiceSchema = z.object({ guestEmail: accountEmailSchema });
export const guestExtensionSchema = guestChoiceSchema.extend({ endsAt: instantSchema });

export type Guest = z.output<typeof guestSchema>;
export type GuestExtension = z.output<typeof guestExtensionSchema>;
export type ManyGrantsRequest = z.output<typeof manyGrantsRequestSchema>;
export type GrantRequest = z.output<typeof grantRequestSchema>;
export type Grant = z.output<typeof grantSchema>;
