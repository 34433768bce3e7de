import type { Api, ApiContext } from '../api';
import {
  claimRequestSchema,
  claimSchema,
  machineIdsSchema,
  machineLabelSchema,
  machineRegistrationSchema,
  machineSchema,
  manyResultsSchema,
} from '@scent/core';
import { issueClaim, registerMachine } from '../../control/pairing';
import { applyToOwned } from '../../sharing/many-machines';
import { MAX_BATCH_BODY_BYTES } from '../limits';

export function pairingRoutes(api: Api, context: ApiContext): void {
  api.post('/claims', {
    schema: {
      summary: 'Trade a machine\'s secret for its password to the broker',
      body: claimRequestSchema,
      response: { 200: claimSchema },
    },
  }, async ({ caller, body, hostname }) => ({
    claim: await issueClaim(context, caller, body),
    broker: context.brokerUrl(hostname),
  }));

  api.post('/machines', {
    schema: {
      summary: 'Register a machine that has joined under the caller\'s claim',
      body: machineRegistrationSchema,
      response: { 200: machineSchema },
    },
  }, ({ caller, body }) => registerMachine(context, caller, body));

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
}
