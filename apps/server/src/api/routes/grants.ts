import type { Api, ApiContext } from '../api';
import {
  grantRequestSchema,
  grantSchema,
  guestChoiceSchema,
  guestExtensionSchema,
  guestSchema,
  idSchema,
  manyGrantsRequestSchema,
  manyResultsSchema,
  ownerChoiceSchema,
  ownerSchema,
} from '@scent/core';
import { z } from 'zod';
import { listGrants, revokeGrant } from '../../sharing/grants';
import { listGuests } from '../../sharing/guest-list';
import { extendGuest, revokeGuest } from '../../sharing/guests';
import { allowOwner, leaveOwner, listLeftOwners } from '../../sharing/leaving';
import { shareMachine, shareMachines } from '../../sharing/share';
import { idParams, noContent, ownedMachine } from '../api';
import { MAX_BATCH_BODY_BYTES } from '../limits';

export function grantRoutes(api: Api, context: ApiContext): void {
  api.get('/machines/:id/grants', {
    schema: {
      summary: 'Who a machine is shared with',
      params: idParams,
      response: { 200: z.object({ grants: z.array(grantSchema) }) },
    },
  }, async request => ({ grants: await listGrants(context, ownedMachine(request)) }));

  api.post('/machines/:id/grants', {
    schema: {
      summary: 'Share a machine for a time',
      params: idParams,
      body: grantRequestSchema,
      response: { 200: grantSchema },
    },
  }, request => shareMachine(context, ownedMachine(request), request.body));

  api.delete('/machines/:id/grants/:grantId', {
    schema: { summary: 'Revoke a grant', params: idParams.extend({ grantId: idSchema }), response: noContent },
  }, async (request, reply) => {
    await revokeGrant(context, ownedMachine(request), request.params.grantId);
    return reply.code(204).send(null);
  });

  api.post('/grants', {
    bodyLimit: MAX_BATCH_BODY_BYTES,
    schema: {
      summary: 'Share many machines with one guest. Each succeeds or fails alone',
      body: manyGrantsRequestSchema,
      response: { 200: manyResultsSchema },
    },
  }, async ({ caller, body }, reply) => {
    await context.limits.charge('managed', body.machineIds.length, reply);
    return shareMachines(context, caller, body);
  });

  api.get('/guests', {
    schema: {
      summary: 'Everyone with current or future access to the caller\'s machines',
      response: { 200: z.object({ guests: z.array(guestSchema) }) },
    },
  }, async ({ caller }) => ({ guests: await listGuests(context, caller) }));

  // The address goes in the body, as paths end up in logs.
  api.post('/guests/extend', {
    schema: { summary: 'Extend a guest\'s access', body: guestExtensionSchema, response: noContent },
  }, async ({ caller, body }, reply) => {
    const extension = { caller, ownerId: caller.id, ...body };
    await extendGuest(context, extension, machines => context.limits.charge('managed', machines, reply));
    return reply.code(204).send(null);
  });

  api.post('/guests/revoke', {
    schema: { summary: 'End a guest\'s current and future access', body: guestChoiceSchema, response: noContent },
  }, async ({ caller, body }, reply) => {
    await revokeGuest(context, { caller, ownerId: caller.id, guestEmail: body.guestEmail });
    return reply.code(204).send(null);
  });

  api.post('/guests/leave', {
    schema: {
      summary: 'Give up current and future access to an owner\'s machines, and decline any more',
      body: ownerChoiceSchema,
      response: noContent,
    },
  }, async ({ caller, body }, reply) => {
    await leaveOwner(context, caller, body.ownerId);
    return reply.code(204).send(null);
  });

  api.get('/guests/left', {
    schema: {
      summary: 'The owners whom the caller has left',
      response: { 200: z.object({ owners: z.array(ownerSchema) }) },
    },
  }, async ({ caller }) => ({ owners: await listLeftOwners(context, caller) }));

  api.delete('/guests/left/:id', {
    schema: { summary: 'Let this owner share with the caller again', params: idParams, response: noContent },
  }, async ({ caller, params }, reply) => {
    await allowOwner(context, caller, params.id);
    return reply.code(204).send(null);
  });
}
