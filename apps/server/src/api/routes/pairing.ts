import type { Api, ApiContext } from '../api';
import { claimRequestSchema, claimSchema, machineRegistrationSchema, machineSchema } from '@scent/core';
import { issueClaim, registerMachine } from '../../control/pairing';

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
}
