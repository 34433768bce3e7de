import type { FastifyInstance } from 'fastify';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';

export async function addWebApp(scope: FastifyInstance, root: string): Promise<void> {
  await scope.register(helmet, {
    // The app may be pointed at another server, and on loopback there is no HTTPS to upgrade to.
    contentSecurityPolicy: { directives: { connectSrc: ['*'], upgradeInsecureRequests: null } },
    strictTransportSecurity: false,
  });
  await scope.register(staticFiles, { root, wildcard: false, preCompressed: true });
}
