import type { Api } from '../api';
import { gzipSync } from 'node:zlib';

const TAKES_GZIP = /\bgzip\b(?!\s*;\s*q=0(?:\.0*)?\s*(?:,|$))/i;

export function descriptionRoutes(api: Api): void {
  // Anyone may ask, so it is made and packed only once.
  let made: { plain: Buffer; packed: Buffer } | undefined;
  function make() {
    const plain = Buffer.from(JSON.stringify(api.swagger()));
    return { plain, packed: gzipSync(plain) };
  }

  api.get('/openapi.json', {
    compress: false,
    config: { public: true },
    schema: { summary: 'This description', security: [] },
  }, ({ headers }, reply) => {
    made ??= make();
    reply.type('application/json; charset=utf-8').header('Vary', 'Accept-Encoding');
    if (!TAKES_GZIP.test(headers['accept-encoding'] ?? ''))
      return made.plain;
    reply.header('Content-Encoding', 'gzip');
    return made.packed;
  });
}
