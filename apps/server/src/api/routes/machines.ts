import type { Api, ApiContext } from '../api';
import { accountExtrasSchema, machineChangesSchema, machineListSchema, machineSchema } from '@scent/core';
import { z } from 'zod';
import { MachineLists } from '../../control/machine-list';
import { removeMachine, updateMachine } from '../../control/machine-settings';
import { idParams, noContent, ownedMachine } from '../api';
import { authenticate } from '../authenticate';
import { holdingOf, preferHeader } from '../holding';

export function machineRoutes(api: Api, context: ApiContext): void {
  const lists = new MachineLists(context);

  api.get('/machines', {
    config: { limit: 'polls' },
    schema: {
      summary: 'The caller\'s own and shared machines',
      headers: preferHeader.extend({ 'if-none-match': z.string().optional() }),
      querystring: z.object({ only: z.literal('changes').optional().describe('Send only what changed since the If-None-Match tag') }),
      response: {
        200: machineListSchema.extend(accountExtrasSchema.shape),
        304: z.null().describe('Nothing changed'),
      },
    },
  }, async (request, reply) => {
    const { etag, list } = await lists.poll({
      ...holdingOf(reply),
      etag: request.headers['if-none-match'],
      changesOnly: request.query.only === 'changes',
      caller: request.caller,
      // While it is held, the caller may be signed out or confirm their address.
      recheckCaller: () => authenticate(context, request).then(() => request.caller),
    });
    return reply.header('ETag', etag).code(list ? 200 : 304).send(list ?? null);
  });

  api.patch('/machines/:id', {
    schema: { summary: 'Change a machine\'s name, place or time zone', params: idParams, body: machineChangesSchema, response: { 200: machineSchema } },
  }, request => updateMachine(context, ownedMachine(request), request.body));

  api.delete('/machines/:id', {
    schema: { summary: 'Remove a machine with its slots, grants and alerts, and reset it', params: idParams, response: noContent },
  }, async (request, reply) => {
    await removeMachine(context, ownedMachine(request));
    return reply.code(204).send(null);
  });
}
