import type { Timer } from '../rules/timer';
import { z } from 'zod';
import { wholeNumber } from './text';

export const intensitySchema = wholeNumber('Intensity', { min: 1, max: 10 });

const TIME_MESSAGE = 'Must be a time in whole Unix ms';
const utcMsSchema = z.int(TIME_MESSAGE).min(0, TIME_MESSAGE);

export const timerSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('pause'), fromUtcMs: utcMsSchema, untilUtcMs: utcMsSchema })
    .refine(({ fromUtcMs, untilUtcMs }) => fromUtcMs < untilUtcMs, {
      path: ['untilUtcMs'],
      message: 'End must be after start',
    }),
  z.object({ kind: z.literal('boost'), untilUtcMs: utcMsSchema, intensity: intensitySchema }),
  z.object({ kind: z.literal('off'), atUtcMs: utcMsSchema }),
], 'Must be null, or of the kind "pause", "boost" or "off"') satisfies z.ZodType<Timer>;
