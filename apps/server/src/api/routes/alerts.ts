import type { Api, ApiContext } from '../api';
import { alertPageSchema, alertRangeSchema, idSchema, wholeNumber } from '@scent/core';
import { z } from 'zod';
import { ApiError } from '../../base/api-error';
import { listAlerts, markRangeRead, markRead } from '../../control/alerts';
import { idParams, noContent } from '../api';

const pageQuery = z.object({
  before: idSchema.optional(),
  limit: z.coerce.number().pipe(wholeNumber('The limit', { min: 1, max: 200 })).default(50),
});

export function alertRoutes(api: Api, { db, feed }: ApiContext): void {
  api.get('/alerts', {
    schema: {
      summary: 'The caller\'s alerts, newest first',
      querystring: pageQuery,
      response: { 200: alertPageSchema },
    },
  }, ({ caller, query }) => listAlerts(db, caller.id, query));

  api.post('/alerts/:id/read', {
    schema: { summary: 'Mark an alert as read', params: idParams, response: noContent },
  }, async ({ caller, params }, reply) => {
    if (!await markRead(db, caller.id, params.id))
      throw new ApiError('not_found');
    feed.nudge(caller.id);
    return reply.code(204).send(null);
  });

  api.post('/alerts/read', {
    schema: { summary: 'Mark an alert and older ones as read', body: alertRangeSchema, response: noContent },
  }, async ({ caller, body }, reply) => {
    await markRangeRead(db, caller.id, body);
    feed.nudge(caller.id);
    return reply.code(204).send(null);
  });
}
