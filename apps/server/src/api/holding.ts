import type { FastifyReply } from 'fastify';
import type { Holding } from '../control/submit-commands';
import { SECOND } from '@scent/core';
import { z } from 'zod';

const MAX_WAIT_SEC = 25;

export const preferHeader = z.looseObject({
  prefer: z.string().optional().describe(`\`wait=N\` holds the request for up to N seconds, at most ${MAX_WAIT_SEC}`),
});

export function holdingOf(reply: FastifyReply): Holding {
  const seconds = Number(/(?:^|[\s,;])wait\s*=\s*"?(\d+)/i.exec(String(reply.request.headers.prefer))?.[1] ?? 0);
  if (seconds === 0)
    return { waitMs: 0 };
  const hungUp = new AbortController();
  reply.raw.once('close', () => reply.raw.writableEnded || hungUp.abort());
  return { waitMs: Math.min(seconds, MAX_WAIT_SEC) * SECOND, signal: hungUp.signal };
}
