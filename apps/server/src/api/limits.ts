import type { FastifyReply } from 'fastify';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../base/api-error';

export const MAX_BODY_BYTES = 16 * 1024;
export const MAX_BATCH_BODY_BYTES = 1024 * 1024;

/** Held requests and bodies on their way take memory, which no rate alone would bound. */
const MAX_REQUESTS_AT_ONCE = 128;
const BUSY_RETRY_SEC = 5;

// Durations are in seconds. Switching has an allowance of its own, so that nothing else can use it up.
const RATES = {
  commands: { points: 6000, duration: 60 },
  polls: { points: 6000, duration: 60 },
  other: { points: 3000, duration: 60 },
  // Work, counted in machines.
  commanded: { points: 100_000, duration: 60 },
  managed: { points: 50_000, duration: 60 },
  listed: { points: 500_000, duration: 60 },
  // Each is stored for a day.
  ids: { points: 200_000, duration: 24 * 3600 },
  // By IP address: whatever else needs no account, and calls whose token is refused.
  anyone: { points: 3000, duration: 60 },
  signedOut: { points: 600, duration: 600 },
  signInFromAddress: { points: 10, duration: 300 },
  signInFromAnywhere: { points: 200, duration: 3600 },
  mail: { points: 5, duration: 3600 },
};

export type LimitName = keyof typeof RATES;
type Budget = 'commanded' | 'managed' | 'listed' | 'ids';

function refuse(reply: FastifyReply, waitSec: number): never {
  reply.header('Retry-After', waitSec);
  const wait = waitSec > 90 ? `${Math.ceil(waitSec / 60)} min` : `${waitSec} s`;
  throw new ApiError('rate_limited', { message: `Too many attempts. Try again in ${wait}` });
}

function refuseIfSpent(reply: FastifyReply) {
  return (refusal: unknown): never => {
    if (refusal instanceof RateLimiterRes)
      refuse(reply, Math.ceil(refusal.msBeforeNext / 1000));
    throw refusal;
  };
}

/** Counts are kept in memory, for each server by itself. A key is an account, an e-mail or an IP address. */
export class Limits {
  private readonly rates = Object.fromEntries(
    Object.entries(RATES).map(([name, rate]) => [name, new RateLimiterMemory(rate)]),
  ) as Record<LimitName, RateLimiterMemory>;

  private readonly atOnce = new Map<string, number>();

  async count(name: LimitName, key: string, reply: FastifyReply): Promise<void> {
    await this.rates[name].consume(key).catch(refuseIfSpent(reply));
  }

  /** Takes work from the caller's budget, or refuses it. */
  async charge(name: Budget, machines: number, reply: FastifyReply): Promise<void> {
    await this.rates[name].consume(reply.request.caller.id, machines).catch(refuseIfSpent(reply));
  }

  /** Takes one count back, for an attempt that turned out to be a good one. */
  async forgive(name: LimitName, key: string): Promise<void> {
    await this.rates[name].reward(key);
  }

  /** Counts a request, and holds its place until it ends. */
  async admit(name: LimitName, key: string, reply: FastifyReply): Promise<void> {
    await this.count(name, key, reply);
    const lane = `${name} ${key}`;
    const running = this.atOnce.get(lane) ?? 0;
    if (running >= MAX_REQUESTS_AT_ONCE)
      refuse(reply, BUSY_RETRY_SEC);
    // One whose caller has hung up already will never say that it closed.
    if (reply.raw.closed)
      return;
    this.atOnce.set(lane, running + 1);
    reply.raw.once('close', () => {
      const left = (this.atOnce.get(lane) ?? 1) - 1;
      return left > 0 ? this.atOnce.set(lane, left) : this.atOnce.delete(lane);
    });
  }
}
