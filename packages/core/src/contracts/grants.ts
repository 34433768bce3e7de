import { z } from 'zod';
import { GRANT_STATES } from '../rules/grants';
import { accountEmailSchema, emailSchema } from './email';
import { machineIdsSchema } from './many';
import { idSchema, instantSchema } from './text';

export const grantRequestSchema = z.object({
  guestEmail: emailSchema,
  startsAt: instantSchema.describe('A time that has passed means now'),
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

/** The machines that one guest has from one start to one end. */
const guestWindowSchema = z.object({
  machineCount: z.number(),
  machineName: z.string().describe('Of one of these machines'),
  startsAt: z.string().describe('The earliest start'),
  endsAt: z.string().describe('The latest end'),
  state: z.enum(GRANT_STATES).extract(['active', 'pending']),
});

/** A person with current or future access to some of the caller's machines. */
export const guestSchema = guestWindowSchema.extend({
  guestEmail: z.string(),
  guestId: z.string().nullable().describe('Null until they have an account and have confirmed this address'),
  firstEndsAt: z.string().describe('When they first lose a machine for good'),
  windows: z.array(guestWindowSchema).describe('Soonest first'),
});

export const guestChoiceSchema = z.object({ guestEmail: accountEmailSchema });
export const guestExtensionSchema = guestChoiceSchema.extend({
  endsAt: instantSchema,
  window: z.object({ startsAt: instantSchema, endsAt: instantSchema }, 'Must be one of the guest\'s windows')
    .optional()
    .describe('One of the guest\'s `windows`. Without it, the last one on each machine'),
});

export const ownerChoiceSchema = z.object({ ownerId: idSchema });
export const ownerSchema = z.object({ ownerId: z.string(), displayName: z.string() });

export type Guest = z.output<typeof guestSchema>;
export type GuestWindow = z.output<typeof guestWindowSchema>;
export type Owner = z.output<typeof ownerSchema>;
export type GuestExtension = z.output<typeof guestExtensionSchema>;
export type ManyGrantsRequest = z.output<typeof manyGrantsRequestSchema>;
export type GrantRequest = z.output<typeof grantRequestSchema>;
export type Grant = z.output<typeof grantSchema>;
