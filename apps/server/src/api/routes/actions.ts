import type { Api, ApiContext } from '../api';
import {
  actionAnswerSchema,
  actionRequestSchema,
  actionStandingSchema,
  activityDetailSchema,
  activityPageSchema,
  idSchema,
  putBackRequestSchema,
  wholeNumber,
} from '@scent/core';
import { z } from 'zod';
import { actionStanding, submitAction, submitPutBack } from '../../control/actions';
import { activityDetail, listActivity } from '../../control/activity';
import { idParams } from '../api';
import { holdingOf, preferHeader } from '../holding';
import { MAX_BATCH_BODY_BYTES } from '../limits';

const switching = { config: { limit: 'commands' }, bodyLimit: MAX_BATCH_BODY_BYTES } as const;
const answered = { headers: preferHeader, response: { 200: actionAnswerSchema } };

function emptyAsAbsent<Schema extends z.ZodType>(schema: Schema) {
  return z.preprocess(text => text || undefined, schema.optional());
}

const pageQuery = z.object({
  machineId: emptyAsAbsent(idSchema),
  before: emptyAsAbsent(z.string().max(100)),
  limit: z.coerce.number().pipe(wholeNumber('The limit', { min: 1, max: 100 })).default(50),
});

export function actionRoutes(api: Api, context: ApiContext): void {
  const { limits, pacer } = context;

  api.post('/actions', {
    ...switching,
    schema: { ...answered, summary: 'Ask the same of many machines; each ends by itself', body: actionRequestSchema },
  }, async ({ caller, body }, reply) => {
    await limits.charge('commanded', body.machineIds.length, reply);
    return submitAction(context, caller, { ...body, ...holdingOf(reply) });
  });

  api.post('/actions/put-back', {
    ...switching,
    schema: {
      ...answered,
      summary: 'Give machines the values that they had before an action',
      body: putBackRequestSchema,
    },
  }, async ({ caller, body }, reply) => {
    await limits.charge('commanded', body.machineIds.length, reply);
    return submitPutBack(context, caller, { ...body, ...holdingOf(reply) });
  });

  api.get('/actions/:id', {
    schema: {
      summary: 'How one of the caller\'s requests stands',
      params: idParams,
      response: { 200: actionStandingSchema },
    },
  }, ({ caller, params }) => pacer.run(caller.id, () => actionStanding(context, caller, params.id)));

  api.get('/activity', {
    schema: {
      summary: 'Who changed what, newest first',
      querystring: pageQuery,
      response: { 200: activityPageSchema },
    },
  }, ({ caller, query }) => pacer.run(caller.id, () => listActivity(context, caller, query)));

  api.get('/activity/:id', {
    schema: {
      summary: 'How an action ended on each machine',
      params: idParams,
      response: { 200: activityDetailSchema },
    },
  }, ({ caller, params }) => pacer.run(caller.id, () => activityDetail(context, caller, params.id)));
}
