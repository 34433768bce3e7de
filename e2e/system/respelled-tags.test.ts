import { expect, it } from 'vitest';
import { power, signUp, WAIT } from '../../apps/server/src/testing/http-client';
import { pairedMachine } from '../../apps/server/src/testing/machines';
import { freshSettings, running } from './command-line';

/** What proxies make of `W/"tag"`. */
const RESPELLINGS = [
  tag => `W/"${tag}-gzip"`,
  tag => `W/"${tag}-br-gzip"`,
  tag => `"${tag};gzip"`,
  tag => `W/"gzip-${tag}"`,
  tag => `"W/\\"${tag}\\""`,
  tag => `"another", W/"${tag}"`,
  tag => tag,
];

it('holds a poll and sends only the changes, however a proxy has respelled the tag', async () => {
  const server = await running(['serve'], await freshSettings());
  const owner = await signUp(server.url);
  const [machine] = [await pairedMachine(owner), await pairedMachine(owner)];
  const tag = (await owner.get('/machines')).headers.get('ETag').slice('W/"'.length, -1);
  const pollAll = waitSec => Promise.all(RESPELLINGS.map((respell) => {
    return owner.get('/machines?only=changes', { 'If-None-Match': respell(tag), 'Prefer': `wait=${waitSec}` });
  }));

  expect((await pollAll(1)).map(({ status }) => status)).toEqual(RESPELLINGS.map(() => 304));
  const held = pollAll(20);
  await owner.post(`${machine.path}/commands`, power('on'), WAIT);
  for (const { body } of await held)
    expect(body).toMatchObject({ partial: true, machines: [{ id: machine.id }] });
});
