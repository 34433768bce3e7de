import { mkdirSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import Fastify from 'fastify';
import { expect, it, onTestFinished } from 'vitest';
import { scratchFolder } from '../testing/scratch';
import { addWebApp } from './web-app';

const scriptOf = build => `index-${build.repeat(32)}.js`;

/** npm gives every file of a package the same date. */
async function serveBuild(build: string) {
  const root = join(scratchFolder(), 'web');
  mkdirSync(root, { recursive: true });
  writeFileSync(join(root, 'index.html'), `<script src="${scriptOf(build)}"></script>`);
  utimesSync(join(root, 'index.html'), new Date('1985-10-26'), new Date('1985-10-26'));
  writeFileSync(join(root, scriptOf(build)), build);
  writeFileSync(join(root, `${scriptOf(build)}.gz`), gzipSync(build));
  writeFileSync(join(root, `${scriptOf(build)}.br`), brotliCompressSync(build));
  const app = Fastify();
  onTestFinished(() => app.close());
  await addWebApp(app, root);
  return app;
}

it('gives the new page after an upgrade that changed neither its size nor its date', async () => {
  const { headers: cached } = await (await serveBuild('a')).inject('/');
  expect(cached['cache-control']).toBe('no-cache');
  const upgraded = await serveBuild('b');
  for (const headers of [
    { 'if-none-match': cached.etag ?? 'W/"from-an-earlier-release"' },
    { 'if-modified-since': new Date('1985-10-26').toUTCString() },
  ])
    expect((await upgraded.inject({ url: '/', headers })).body).toContain(scriptOf('b'));
});

it.each([['gzip, br', 'br'], ['gzip', 'gzip']])('lets a browser that takes %s keep a script', async (takes, gets) => {
  const app = await serveBuild('a');
  const { headers } = await app.inject({ url: `/${scriptOf('a')}`, headers: { 'accept-encoding': takes } });
  expect(headers).toMatchObject({
    'cache-control': 'max-age=31536000, immutable',
    'content-encoding': gets,
    'vary': 'Accept-Encoding',
  });
});
