import type { Setting } from '@scent/core';
import type { FastifyReply } from 'fastify';
import type { Terms } from '../control/submit-commands';
import type { ApiContext } from './api';
import { powerOf } from '@scent/core';
import { holdingOf } from './holding';

/** `settings` has one for each id in the request, or undefined where the server decides what is asked. */
type Work = { machines: number; settings: (Setting | undefined)[] };

/** Charges a request for commands to its sender's budgets. Running out of ids never stops an Off. */
export async function commandTerms(context: ApiContext, reply: FastifyReply, work: Work): Promise<Terms> {
  const { limits, headStarts } = context;
  await limits.charge('commanded', work.machines, reply);
  const idsOverLimit = await limits.charge('ids', work.settings.length, reply).then(() => false, (refusal: unknown) => {
    if (!work.settings.every(setting => powerOf(setting) === 'off'))
      throw refusal;
    reply.removeHeader('Retry-After');
    return true;
  });
  const holding = holdingOf(reply);
  // The poll's news of one machine is too short to hold its answer up.
  if (holding.waitMs && work.machines > 1) {
    const answered = new Promise(resolve => reply.raw.once('close', resolve));
    headStarts.give(reply.request.token, { machines: work.machines, answered });
  }
  return { ...holding, idsOverLimit };
}
