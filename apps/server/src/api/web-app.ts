import type { FastifyInstance } from 'fastify';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';

const NAMED_BY_CONTENT = /[.-][\da-f]{32}[.@][^/\\]+$/;

export async function addWebApp(scope: FastifyInstance, root: string): Promise<void> {
  await scope.register(helmet, {
    // The app may be pointed at another server, and on loopback there is no HTTPS to upgrade to.
    contentSecurityPolicy: { directives: { connectSrc: ['*'], upgradeInsecureRequests: null } },
    strictTransportSecurity: false,
  });
  await scope.register(staticFiles, {
    root,
    wildcard: false,
    preCompressed: true,
    // Both come from a file's size and date, which an upgrade of the page may leave as they were.
    etag: false,
    lastModified: false,
    cacheControl: false,
    setHeaders(response, path) {
      response.setHeader('Cache-Control', NAMED_BY_CONTENT.test(path) ? 'max-age=31536000, immutable' : 'no-cache');
      response.setHeader('Vary', 'Accept-Encoding');
    },
  });
}
