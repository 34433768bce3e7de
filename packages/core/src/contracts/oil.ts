import { z } from 'zod';
import { plainDigits } from '../rules/schedule';

const WHOLE_MESSAGE = 'Enter whole millilitres, such as 250';
const RANGE_MESSAGE = 'Capacity must be from 50 to 5,000 ml';

/** Reads `250`, `250 ml` and `250,0`. `1.000` could be one or a thousand, so it is not guessed. */
const typedCapacitySchema = z.string().transform((typed) => {
  const match = /^(\d+)(?:[.,]0{1,2})?(?:ml)?$/.exec(plainDigits(typed).replace(/\s/g, '').toLowerCase());
  return match ? Number(match[1]) : Number.NaN;
});

export const oilChangesSchema = z.object({
  capacityMl: z.union([z.number(), typedCapacitySchema], WHOLE_MESSAGE)
    .pipe(z.int(WHOLE_MESSAGE).min(50, RANGE_MESSAGE).max(5000, RANGE_MESSAGE)),
});

export const oilStateSchema = z.object({
  machineId: z.string(),
  capacityMl: z.number(),
  remainingMl: z.number(),
  mlPerWorkSecAtLevel1: z.number(),
  lastResetAt: z.string(),
  levelAsOf: z.string().nullable().describe('After a restore, and until the next refill: the date of the backup'),
  percent: z.number(),
  daysLeft: z.number().nullable(),
});

export type OilState = z.output<typeof oilStateSchema>;
