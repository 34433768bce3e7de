import { z } from 'zod';
import { latestSchema, missSchema, powerSchema, settingTypeSchema } from './setting';
import { slotShapeSchema } from './slots';
import { typedLine } from './text';
import { timeZoneSchema } from './time-zone';
import { timerSchema } from './timer';

const SERIAL_MESSAGE = 'Must be 20 hex digits';

export const serialSchema = z.string(SERIAL_MESSAGE).trim().toUpperCase().regex(/^[0-9A-F]{20}$/, SERIAL_MESSAGE);

export const zoneOffsetSchema = z.object({
  offsetMinutes: z.number(),
  next: z.object({ atUtcMs: z.number(), offsetMinutes: z.number() }).nullable(),
});

const orderSchema = z.object({ until: z.string(), canCancel: z.boolean() }).nullable();

export const machineSchema = z.object({
  id: z.string(),
  serial: z.string(),
  ownerId: z.string(),
  version: z.number().describe('Rises with every change that a user can see. Keep the highest'),
  name: z.string(),
  place: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  timeZone: z.string(),
  offset: zoneOffsetSchema,
  firmware: z.string(),
  connected: z.boolean(),
  online: z.boolean(),
  bootCounterFell: z.boolean().optional().describe('It connects, but is ignored until it is paired again'),
  lastSeen: z.string(),
  createdAt: z.string(),
  power: powerSchema,
  intensity: z.number(),
  slots: z.array(slotShapeSchema),
  timer: timerSchema.nullable().default(null).describe('As last reported, so it may have ended since'),
  hasTimers: z.boolean().default(false).describe('Its firmware keeps timers'),
  fault: z.enum(['none', 'pump', 'fan', 'oil_empty', 'offline']),
  faults: z.array(z.enum(['pump', 'fan', 'oil_empty'])).default([]).describe('All of them, also while offline'),
  unknownFault: z.string().nullable().describe('A fault from newer firmware that this server has no name for'),
  oilPercent: z.number(),
  latest: z.partialRecord(settingTypeSchema, latestSchema),
  missed: z.array(missSchema).describe('Changes that did not take effect, at most one of each type'),
  offWhenBack: orderSchema,
  onWhenBack: orderSchema.default(null),
  role: z.enum(['owner', 'guest']),
  grant: z.object({ endsAt: z.string(), canEditSchedule: z.boolean() }).nullable(),
});

export const machinePatchSchema = machineSchema.partial().required({ version: true }).extend({
  newLatest: machineSchema.shape.latest.optional().describe('Replaces these types of `latest`, and leaves the others'),
});

export const machineLabelSchema = z.object({
  name: typedLine('Name', { min: 1, max: 24 }),
  place: typedLine('Place', { min: 0, max: 60 }),
});

function degrees(limit: number) {
  const message = `Must be from -${limit} to ${limit}`;
  return z.number('Must be a number').min(-limit, message).max(limit, message).nullable();
}

export const machineChangesSchema = machineLabelSchema.extend({
  lat: degrees(90),
  lng: degrees(180),
  timeZone: timeZoneSchema,
}).partial();

export const claimRequestSchema = z.object({ serial: serialSchema, secret: z.string('Must be text').min(1).max(256) });
export const claimSchema = z.object({ claim: z.string(), broker: z.string() });
export const machineRegistrationSchema = z.object({
  serial: serialSchema,
  timeZone: timeZoneSchema,
  claim: z.string().max(256).optional().describe('If given, only a report under this very claim counts'),
});

export type Machine = z.output<typeof machineSchema>;
/** The fields that changed, and the version that they bring the machine to. */
export type MachinePatch = Partial<Machine> & Pick<Machine, 'version'> & { newLatest?: Machine['latest'] };
export type MachineChanges = z.output<typeof machineChangesSchema>;
export type MachineRegistration = z.output<typeof machineRegistrationSchema>;
export type Claim = z.output<typeof claimSchema>;
