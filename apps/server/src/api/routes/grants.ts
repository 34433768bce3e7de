import type { Api, ApiContext } from '../api';
import { grantRequestSchema, grantSchema, idSchema } from '@scent/core';
import { z } from 'zod';
import { createGrant, listGrants, revokeGrant } from '../../sharing/grants';
import { idParams, noContent, ownedMachine } from '../api';

export function grantRoutes(api: Api, context: ApiContext): void {
  api.get('/machines/:id/grants', {
    schema: { summary: 'Who a machine is shared with', params: idParams, response: { 200: z.object({ grants: z.array(grantSchema) }) } },
  }, async request => ({ grants: await listGrants(context, ownedMachine(request)) }));

  api.post('/machines/:id/grants', {
    schema: { summary: 'Share a machine for a time', params: idParams, body: grantRequestSchema, response: { 200: grantSchema } },
  }, request => createGrant(context, ownedMachine(request), request.body));

  api.delete('/machines/:id/grants/:grantId', {
    schema: { summary: 'Revoke a grant', params: idParams.extend({ grantId: idSchema }), response: noContent },
  }, async (request, reply) => {
    await revokeGrant(context, ownedMachine(request), request.params.grantId);
    return reply.code(204).send(null);
  });
}
