import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import rateLimit from '@fastify/rate-limit';
import { HOUR, MINUTE } from '@scent/core';
import { ApiError } from '../api-error';

export const MAX_BODY_BYTES = 16 * 1024;
export const MAX_BATCH_BODY_BYTES = 1024 * 1024;

const byAccount = (request: FastifyRequest): string => request.caller.id;
const byAddress = (request: FastifyRequest): string => request.ip;
const byEmail = (request: FastifyRequest): string => (request.routeOptions.config.public ? request.body as { email: string } : request.caller).email;

// Switching has an allowance of its own, so that nothing else can use it up.
const RATES = {
  commands: { max: 6000, timeWindow: MINUTE, keyGenerator: byAccount },
  polls: { max: 6000, timeWindow: MINUTE, keyGenerator: byAccount },
  other: { max: 3000, timeWindow: MINUTE, keyGenerator: byAccount },
  signedOut: { max: 600, timeWindow: 10 * MINUTE, keyGenerator: byAddress },
  signInFromAddress: { max: 10, timeWindow: 5 * MINUTE, keyGenerator: (request: FastifyRequest) => `${byEmail(request)} ${byAddress(request)}` },
  signInFromAnywhere: { max: 200, timeWindow: HOUR, keyGenerator: byEmail },
  mail: { max: 5, timeWindow: HOUR, keyGenerator: byEmail },
};

export type LimitName = keyof typeof RATES;
export type Limits = (name: LimitName, reply: FastifyReply) => Promise<void>;

/** Counts are kept in memory, for each server by itself. */
export async function createLimits(app: FastifyInstance): Promise<Limits> {
  await app.register(rateLimit, { global: false, cache: 50_000 });
  const counters = new Map(Object.entries(RATES).map(([name, rate]) => [name, app.createRateLimit(rate)]));
  return async (name, reply) => {
    const count = await counters.get(name)?.(reply.request);
    if (count && !count.isAllowed && count.isExceeded) {
      reply.header('Retry-After', count.ttlInSeconds);
      throw new ApiError('rate_limited', { message: `Too many attempts. Try again in ${Math.ceil(count.ttl / MINUTE)} min` });
    }
  };
}
