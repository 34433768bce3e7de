import { z } from 'zod';
import { ownerSchema } from './grants';

export const MAX_UPCOMING = 10;

/** Machines that one owner has shared with the caller, for one window that has not begun. */
export const upcomingAccessSchema = z.object({
  ownerId: z.string(),
  from: z.string().describe('The owner\'s display name'),
  machineCount: z.number(),
  machineName: z.string().describe('Of one of these machines'),
  startsAt: z.string(),
  endsAt: z.string(),
});

/** What the list says about the account itself, so that a held poll notices when it changes. */
export const accountExtrasSchema = z.object({
  awaitingConfirmation: z.boolean()
    .describe('A machine is shared with the caller, who has not confirmed their address'),
  sharedBy: z.array(ownerSchema).describe('Who shares machines with the caller now'),
  listIsCut: z.boolean().describe('The list is full, and leaves out the machines that were shared last'),
  upcomingAccess: z.array(upcomingAccessSchema)
    .describe(`Soonest first, at most ${MAX_UPCOMING}. Empty until the address is confirmed`),
  profileStamp: z.string().describe('Changes whenever `GET /me` would give another answer'),
});

export type UpcomingAccess = z.output<typeof upcomingAccessSchema>;
export type AccountExtras = z.output<typeof accountExtrasSchema>;
