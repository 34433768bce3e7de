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
import { machineHistory } from '../../control/machine-history';
import { idParams } from '../api';
import { commandTerms } from '../command-terms';
import { preferHeader } from '../holding';
import { MAX_BATCH_BODY_BYTES } from '../limits';

const switching = { config: { limit: 'commands' }, bodyLimit: MAX_BATCH_BODY_BYTES } as const;
const answered = { headers: preferHeader, response: { 200: actionAnswerSchema } };

function emptyAsAbsent<Schema extends z.ZodType>(schema: Schema) {
  return z.preprocess(text => text || undefined, schema.optional());
}

const pageQuery = z.object({
  machineId: emptyAsAbsent(idSchema),
  changesOnly: emptyAsAbsent(z.stringbool()).describe('With `machineId`: only what changed that machine'),
  before: emptyAsAbsent(z.string().max(100)),
  limit: z.coerce.number().pipe(wholeNumber('The limit', { min: 1, max: 100 })).default(50),
});

export function actionRoutes(api: Api, context: ApiContext): void {
  const { pacer } = context;

  api.post('/actions', {
    ...switching,
    schema: { ...answered, summary: 'Ask the same of many machines; each ends by itself', body: actionRequestSchema },
  }, async ({ caller, body }, reply) => {
    const terms = await commandTerms(context, reply, { machines: body.machineIds.length, settings: [body] });
    return submitAction(context, caller, { ...body, ...terms });
  });

  api.post('/actions/put-back', {
    ...switching,
    schema: {
      ...answered,
      summary: 'Give machines the values that they had before an action',
      body: putBackRequestSchema,
    },
  }, async ({ caller, body }, reply) => {
    const terms = await commandTerms(context, reply, { machines: body.machineIds.length, settings: [undefined] });
    return submitPutBack(context, caller, { ...body, ...terms });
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
  }, ({ caller, query: { machineId, ...page } }) => pacer.run(caller.id, () => (
    machineId ? machineHistory(context, caller, { ...page, machineId }) : listActivity(context, caller, page)
  )));

  api.get('/activity/:id', {
    schema: {
      summary: 'How an action ended on each machine',
      params: idParams,
      response: { 200: activityDetailSchema },
    },
  }, ({ caller, params }) => pacer.run(caller.id, () => activityDetail(context, caller, params.id)));
}
