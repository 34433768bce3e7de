import type { Api, ApiContext } from '../api';
import { randomUUID } from 'node:crypto';
import { commandAnswerSchema, scheduleRequestSchema, storedSlotSchema } from '@scent/core';
import { z } from 'zod';
import { submitCommand } from '../../control/batches';
import { readMachine } from '../../sharing/guarded-machines';
import { idParams } from '../api';
import { commandTerms } from '../command-terms';
import { preferHeader } from '../holding';

export function scheduleRoutes(api: Api, context: ApiContext): void {
  api.get('/machines/:id/schedule', {
    schema: {
      summary: 'The slots that the machine last confirmed',
      params: idParams,
      response: { 200: z.object({ slots: z.array(storedSlotSchema) }) },
    },
  }, async ({ caller, params }) => {
    const { record: { id: machineId, slots } } = await readMachine(context, caller, params.id);
    return { slots: slots.map((slot, index) => ({ id: `${machineId}:${index}`, machineId, index, ...slot })) };
  });

  api.put('/machines/:id/schedule', {
    config: { limit: 'commands' },
    schema: {
      summary: 'Replace the slots, as a command',
      params: idParams,
      headers: preferHeader,
      body: scheduleRequestSchema,
      response: { 200: commandAnswerSchema },
    },
  }, async ({ caller, params, body: { id = randomUUID(), slots, ...tap } }, reply) => {
    const commands = [{ id, machineId: params.id, type: 'schedule' as const, payload: { slots } }];
    const terms = await commandTerms(context, reply, { machines: 1, settings: commands });
    return submitCommand(context, caller, { ...tap, ...terms, commands });
  });
}
