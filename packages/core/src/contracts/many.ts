import { z } from 'zod';
import { idSchema } from './text';

/** As many as an account can have, so that one request reaches them all. */
export const MAX_MACHINES_PER_REQUEST = 5000;

/** A list whose size is checked before any item, so that an oversized one is refused quickly. */
export function sizedList<List extends z.ZodType>(list: List, size: z.ZodType) {
  return z.preprocess((items, context) => {
    for (const { message } of size.safeParse(items).error?.issues ?? [])
      context.addIssue({ code: 'custom', message });
    return items;
  }, list);
}

/** The index of the first value that came before, or -1. */
export function firstRepeat(values: string[]): number {
  const seen = new Set<string>();
  return values.findIndex(value => seen.size === seen.add(value).size);
}

export const machineIdsSchema = sizedList(
  z.array(idSchema).superRefine((ids, context) => {
    const repeated = firstRepeat(ids);
    if (repeated >= 0)
      context.addIssue({ code: 'custom', path: [repeated], message: 'This machine is named twice' });
  }),
  z.array(z.unknown(), 'Must be a list of machine ids')
    .min(1, 'Name at least one machine')
    .max(MAX_MACHINES_PER_REQUEST, `A request can name at most ${MAX_MACHINES_PER_REQUEST} machines`),
);

export const manyResultsSchema = z.object({
  results: z.array(z.object({
    machineId: z.string(),
    ok: z.boolean(),
    reason: z.string().optional().describe('The code with which a request for this machine alone would be refused'),
  })).describe('In the order of the request'),
});

export type ManyResults = z.output<typeof manyResultsSchema>;
