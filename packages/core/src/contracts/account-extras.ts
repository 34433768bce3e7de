import { z } from 'zod';

/** Machines that one owner has shared with the caller, for one window that has not begun. */
const upcomingAccessSchema = z.object({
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
  upcomingAccess: z.array(upcomingAccessSchema)
    .describe('Soonest first, at most 10. Empty until the address is confirmed'),
  profileStamp: z.string().describe('Changes whenever `GET /me` would give another answer'),
});

export type UpcomingAccess = z.output<typeof upcomingAccessSchema>;
export type AccountExtras = z.output<typeof accountExtrasSchema>;
