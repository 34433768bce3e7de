import type { Slot } from '../rules/schedule';
import { z } from 'zod';
import { findOverlaps, MAX_SLOTS, MAX_WORK_SEC, normaliseTimeOfDay, WEEKDAY_NAMES } from '../rules/schedule';
import { wholeNumber } from './text';

const TIME_MESSAGE = 'Enter a time such as 09:00';
export const TIME_OF_DAY = /^(?:(?:[01]\d|2[0-3]):[0-5]\d|24:00)$/;
const timeOfDaySchema = z.string(TIME_MESSAGE)
  .overwrite(typed => (TIME_OF_DAY.test(typed) ? typed : normaliseTimeOfDay(typed)))
  .regex(TIME_OF_DAY, { error: TIME_MESSAGE, abort: true });

/** A slot's shape alone, which is all that a machine's report is held to. */
export const slotShapeSchema = z.object({
  start: timeOfDaySchema,
  end: timeOfDaySchema,
  workSec: wholeNumber('Work seconds', { min: 5, max: MAX_WORK_SEC }),
  pauseSec: wholeNumber('Pause seconds', { min: 5, max: 3600 }),
  days: z.array(wholeNumber('A day', { min: 1, max: 7 }))
    .max(7, 'A week has 7 days')
    .overwrite(days => [...new Set(days)].sort()),
  enabled: z.boolean('Must be true or false'),
});

const BACKWARDS = 'End must be after start';

function backwardsMessage({ start, end, days }: Slot): string {
  if (start === end || start === '24:00')
    return BACKWARDS;
  const [day] = days;
  const nextDay = day && days.length === 1 ? `on ${WEEKDAY_NAMES[day % 7]}` : 'the next day';
  return `${BACKWARDS}. To run overnight, end this slot at midnight, and add one for early ${nextDay}`;
}

export const slotSchema = slotShapeSchema
  .extend({ end: timeOfDaySchema.overwrite(end => (end === '00:00' ? '24:00' : end)) })
  .superRefine((slot, context) => {
    if (slot.end <= slot.start)
      context.addIssue({ code: 'custom', path: ['end'], message: backwardsMessage(slot) });
    if (slot.enabled && slot.days.length === 0)
      context.addIssue({ code: 'custom', path: ['days'], message: 'Choose at least one day' });
  });

export const slotsSchema = z.array(slotSchema, 'Must be a list of slots')
  .max(MAX_SLOTS, { error: `A machine has at most ${MAX_SLOTS} slots`, abort: true })
  .superRefine((slots, context) => {
    const [overlap] = findOverlaps(slots);
    if (overlap) {
      const { first, second, day } = overlap;
      const message = `Slots ${first + 1} and ${second + 1} overlap on ${WEEKDAY_NAMES[day - 1]}`;
      context.addIssue({ code: 'custom', path: [second], message });
    }
  });

export const storedSlotSchema = slotShapeSchema.extend({ id: z.string(), machineId: z.string(), index: z.int() });
