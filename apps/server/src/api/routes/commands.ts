import type { Api, ApiContext } from '../api';
import { batchAnswerSchema, batchRequestSchema, commandAnswerSchema, commandRequestSchema } from '@scent/core';
import { z } from 'zod';
import { getCommand, submitBatch, submitCommand } from '../../control/batches';
import { idParams } from '../api';
import { commandTerms } from '../command-terms';
import { preferHeader } from '../holding';
import { MAX_BATCH_BODY_BYTES } from '../limits';

export function commandRoutes(api: Api, context: ApiContext): void {
  api.post('/commands', {
    config: { limit: 'commands' },
    bodyLimit: MAX_BATCH_BODY_BYTES,
    schema: {
      summary: 'Send commands to many machines; each ends by itself',
      headers: preferHeader,
      body: z.compile(batchRequestSchema),
      response: { 200: batchAnswerSchema },
    },
  }, async ({ caller, body }, reply) => {
    const terms = await commandTerms(context, reply, { machines: body.commands.length, settings: body.commands });
    return submitBatch(context, caller, { ...body, ...terms });
  });

  api.post('/machines/:id/commands', {
    config: { limit: 'commands' },
    schema: {
      summary: 'Send one command',
      params: idParams,
      headers: preferHeader,
      body: commandRequestSchema,
      response: { 200: commandAnswerSchema },
    },
  }, async ({ caller, params, body }, reply) => {
    const terms = await commandTerms(context, reply, { machines: 1, settings: [body] });
    const commands = [{ ...body, machineId: params.id }];
    return submitCommand(context, caller, { ...body, commands, ...terms });
  });

  api.get('/commands/:id', {
    schema: { summary: 'How a command stands', params: idParams, response: { 200: commandAnswerSchema } },
  }, ({ caller, params }) => getCommand(context, caller, params.id));
}
