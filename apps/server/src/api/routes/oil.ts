import type { Api, ApiContext } from '../api';
import { oilChangesSchema, oilStateSchema } from '@scent/core';
import { switchOffIfEmpty } from '../../features/commands/own-commands';
import { oilView, refill } from '../../features/oil/oil-ledger';
import { asOwner, readMachine } from '../../sharing/access';
import { idParams, ownedMachine } from '../api';

const oilSchema = { params: idParams, response: { 200: oilStateSchema } };

export function oilRoutes(api: Api, context: ApiContext): void {
  api.get('/machines/:id/oil', { schema: { ...oilSchema, summary: 'How much oil is left' } }, async ({ caller, params }) => {
    const { record } = await readMachine(context, caller, params.id);
    return oilView(record, context.clock.now());
  });

  api.patch('/machines/:id/oil', {
    schema: { ...oilSchema, summary: 'Change the bottle\'s capacity', body: oilChangesSchema },
  }, request => asOwner(context, ownedMachine(request), (record, turn) => {
    record.oil = { ...record.oil, capacityMl: request.body.capacityMl };
    switchOffIfEmpty(turn, record);
    return oilView(record, turn.now);
  }));

  api.post('/machines/:id/oil/reset', {
    schema: { ...oilSchema, summary: 'Note that the bottle is full again' },
  }, request => asOwner(context, ownedMachine(request), (record, { now }) => {
    refill(record, now);
    return oilView(record, now);
  }));
}
