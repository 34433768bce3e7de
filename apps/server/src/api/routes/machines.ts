import type { Api, ApiContext } from '../api';
import {
  machineChangesSchema,
  machineIdsSchema,
  machineLabelSchema,
  machineListSchema,
  machineSchema,
  manyResultsSchema,
} from '@scent/core';
import { z } from 'zod';
import { listTagIn } from '../../control/list-tag';
import { removeMachine, updateMachine } from '../../control/machine-settings';
import { applyToOwned } from '../../sharing/many-machines';
import { idParams, noContent, ownedMachine } from '../api';
import { authenticate } from '../authenticate';
import { holdingOf, preferHeader } from '../holding';
import { MAX_BATCH_BODY_BYTES } from '../limits';

const listQuery = z.object({
  only: z.enum(['changes', 'fields'])
    .optional()
    .describe('Send only the machines that changed since the If-None-Match tag, or only their fields that did'),
});

export function machineRoutes(api: Api, context: ApiContext): void {
  api.get('/machines', {
    config: { limit: 'polls' },
    schema: {
      summary: 'The caller\'s own and shared machines',
      headers: preferHeader.extend({ 'if-none-match': z.string().optional() }),
      querystring: listQuery,
      response: { 200: machineListSchema, 304: z.null().describe('Nothing changed') },
    },
  }, async (request, reply) => {
    const { etag, list } = await context.lists.poll({
      ...holdingOf(reply),
      etag: listTagIn(request.headers['if-none-match']),
      only: request.query.only,
      caller: request.caller,
      charge: machines => context.limits.charge('listed', machines, reply),
      async recheckCaller() {
        await context.headStarts.waitOut(request.token);
        // While it is held, the caller may be signed out or confirm their address.
        await authenticate(context, request);
        return request.caller;
      },
    });
    return reply.header('ETag', etag).code(list ? 200 : 304).send(list ?? null);
  });

  api.patch('/machines/:id', {
    schema: {
      summary: 'Change a machine\'s name, place or time zone',
      params: idParams,
      body: machineChangesSchema,
      response: { 200: machineSchema },
    },
  }, request => updateMachine(context, ownedMachine(request), request.body));

  api.patch('/machines', {
    bodyLimit: MAX_BATCH_BODY_BYTES,
    schema: {
      summary: 'Move many machines to a place. Each succeeds or fails alone',
      body: machineLabelSchema.pick({ place: true }).extend({ machineIds: machineIdsSchema }),
      response: { 200: manyResultsSchema },
    },
  }, async ({ caller, body: { machineIds, place } }, reply) => {
    await context.limits.charge('managed', machineIds.length, reply);
    return applyToOwned(context, { caller, machineIds }, { type: 'editDetails', changes: { place } });
  });

  api.delete('/machines/:id', {
    schema: {
      summary: 'Remove a machine with its slots, grants and alerts, and reset it',
      params: idParams,
      response: noContent,
    },
  }, async (request, reply) => {
    await removeMachine(context, ownedMachine(request));
    return reply.code(204).send(null);
  });
}
