import type { Api, ApiContext } from '../api';
import { z } from 'zod';
import { PRODUCT, VERSION } from '../../base/product';

const healthSchema = z.object({ product: z.string(), version: z.string() });
const failingSchema = healthSchema.extend({ code: z.string(), message: z.string().describe('The cause') });

export function healthRoutes(api: Api, { fleet }: ApiContext): void {
  api.get('/health', {
    config: { public: true },
    schema: {
      summary: 'Check the server. It answers 503 while commands can\'t be stored',
      security: [],
      response: { 200: healthSchema, 503: failingSchema },
    },
  }, async (_request, reply) => {
    const identity = { product: PRODUCT, version: VERSION };
    const problem = await fleet.health.problem();
    return problem ? reply.code(503).send({ ...identity, code: 'unavailable', message: problem }) : identity;
  });
}
