import type { Api, ApiContext } from '../api';
import { machineIdsSchema, manyResultsSchema, oilChangesSchema, oilStateSchema } from '@scent/core';
import { z } from 'zod';
import { oilView } from '../../machine/oil';
import { applyAsOwner, readMachine } from '../../sharing/guarded-machines';
import { applyToOwned } from '../../sharing/many-machines';
import { idParams, ownedMachine } from '../api';
import { MAX_BATCH_BODY_BYTES } from '../limits';

const oilSchema = { params: idParams, response: { 200: oilStateSchema } };

export function oilRoutes(api: Api, context: ApiContext): void {
  api.get('/machines/:id/oil', {
    schema: { ...oilSchema, summary: 'How much oil is left' },
  }, async ({ caller, params }) => {
    const { record } = await readMachine(context, caller, params.id);
    return oilView(record, context.clock.now());
  });

  api.patch('/machines/:id/oil', {
    schema: { ...oilSchema, summary: 'Change the bottle\'s capacity', body: oilChangesSchema },
  }, async (request) => {
    const { record } = await applyAsOwner(context, ownedMachine(request), { type: 'setCapacity', ...request.body });
    return oilView(record, context.clock.now());
  });

  api.post('/machines/:id/oil/reset', {
    schema: { ...oilSchema, summary: 'Note that the bottle is full again' },
  }, async (request) => {
    const { record } = await applyAsOwner(context, ownedMachine(request), { type: 'refill' });
    return oilView(record, context.clock.now());
  });

  api.post('/machines/oil/reset', {
    bodyLimit: MAX_BATCH_BODY_BYTES,
    schema: {
      summary: 'Note that many bottles are full again. Each machine succeeds or fails alone',
      body: z.object({ machineIds: machineIdsSchema }),
      response: { 200: manyResultsSchema },
    },
  }, async ({ caller, body: { machineIds } }, reply) => {
    await context.limits.charge('managed', machineIds.length, reply);
    return applyToOwned(context, { caller, machineIds }, { type: 'refill' });
  });
}
