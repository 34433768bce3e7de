import type { Api, ApiContext } from '../api';
import { oilChangesSchema, oilStateSchema } from '@scent/core';
import { oilView } from '../../machine/oil';
import { applyAsOwner, readMachine } from '../../sharing/guarded-machines';
import { idParams, ownedMachine } from '../api';

const oilSchema = { params: idParams, response: { 200: oilStateSchema } };

export function oilRoutes(api: Api, context: ApiContext): void {
  api.get('/machines/:id/oil', { schema: { ...oilSchema, summary: 'How much oil is left' } }, async ({ caller, params }) => {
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
}
