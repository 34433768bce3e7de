import type { Power } from '@scent/core';
import type { Api, ApiContext } from '../api';
import { instantSchema, machineIdsSchema, machineSchema, manyResultsSchema, settingTypeSchema } from '@scent/core';
import { z } from 'zod';
import { cancelOrder, dismissMiss, giveOrder, giveOrders } from '../../control/misses';
import { idParams, noContent, ownedMachine } from '../api';
import { MAX_BATCH_BODY_BYTES } from '../limits';

function orderRoutes(api: Api, context: ApiContext, power: Power): void {
  api.put(`/machines/:id/${power}-when-back`, {
    schema: {
      summary: `Have a machine that didn't switch ${power} switched ${power} when it is back`,
      params: idParams,
      response: { 200: machineSchema },
    },
  }, request => giveOrder(context, ownedMachine(request), power));

  api.put(`/${power}-when-back`, {
    bodyLimit: MAX_BATCH_BODY_BYTES,
    schema: {
      summary: 'The same for many machines; each is taken or refused by itself',
      body: z.object({ machineIds: machineIdsSchema }),
      response: { 200: manyResultsSchema },
    },
  }, async ({ caller, body: { machineIds } }, reply) => {
    await context.limits.charge('managed', machineIds.length, reply);
    return giveOrders(context, { caller, machineIds }, power);
  });

  api.delete(`/machines/:id/${power}-when-back`, {
    schema: { summary: 'Cancel that order, as its giver or the owner', params: idParams, response: noContent },
  }, async (request, reply) => {
    await cancelOrder(context, ownedMachine(request), power);
    return reply.code(204).send(null);
  });
}

export function missRoutes(api: Api, context: ApiContext): void {
  api.delete('/machines/:id/missed/:type', {
    schema: {
      summary: 'Dismiss a change that didn\'t take effect',
      params: idParams.extend({ type: settingTypeSchema }),
      querystring: z.object({ at: instantSchema.optional().describe('Only the miss with this `at`') }),
      response: noContent,
    },
  }, async (request, reply) => {
    await dismissMiss(context, ownedMachine(request), { type: request.params.type, at: request.query.at });
    return reply.code(204).send(null);
  });

  orderRoutes(api, context, 'off');
  orderRoutes(api, context, 'on');
}
