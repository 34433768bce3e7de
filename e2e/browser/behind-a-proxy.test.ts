import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { it, onTestFinished } from 'vitest';
import { DEMO_ACCOUNT } from '../../apps/server/src/stand-in/demo-data';
import { expect, standIn } from './harness';

const PREFIX = '/scent';

/** Passes on what is asked under the prefix, and notes what is asked elsewhere or not found. */
async function proxyFor(url, { letsIn = () => true } = {}) {
  const missed = [];
  const proxy = createServer((asked, answer) => {
    if (!letsIn(asked))
      return answer.writeHead(401, { 'WWW-Authenticate': 'Basic realm="Office"' }).end();
    if (!asked.url.startsWith(`${PREFIX}/`)) {
      missed.push(asked.url);
      return answer.writeHead(404).end();
    }
    const { method, headers } = asked;
    const passedOn = request(url + asked.url.slice(PREFIX.length), { method, headers }, (response) => {
      if (response.statusCode === 404)
        missed.push(asked.url);
      response.pipe(answer.writeHead(response.statusCode, response.headers));
    });
    asked.pipe(passedOn.on('error', () => answer.destroy()));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => proxy.close().closeAllConnections());
  return { address: `http://127.0.0.1:${proxy.address().port}${PREFIX}/`, missed };
}

it('loads with its fonts and switches a machine under a proxy\'s path', async () => {
  const demo = await standIn();
  const { address, missed } = await proxyFor(demo.url);
  const phone = await demo.phone();
  await phone.page.goto(address);
  await phone.signIn(DEMO_ACCOUNT);

  const { Reception } = await demo.demoMachines();
  await phone.power('Reception').click();
  await expect.poll(async () => (await Reception.state()).power).toBe('off');
  const fontStates = await phone.page.evaluate(() => [...document.fonts].map(font => font.status));
  expect(fontStates).toContain('loaded');
  expect(missed).toEqual([]);
});

it('names a proxy that has a password of its own, and goes on once that is turned off', async () => {
  const demo = await standIn();
  let asksForPassword = true;
  const letsIn = ({ headers }) => !asksForPassword || headers.authorization === `Basic ${btoa('staff:secret')}`;
  const { address } = await proxyFor(demo.url, { letsIn });
  const phone = await demo.phone(undefined, { httpCredentials: { username: 'staff', password: 'secret' } });
  await phone.page.goto(address);
  await phone.signIn(DEMO_ACCOUNT);
  const banner = phone.page.getByRole('main').getByText('A proxy in front of the server asks for a password');
  await expect(banner).toBeVisible();

  asksForPassword = false;
  await expect(phone.card('Reception')).toBeVisible();
  await expect(banner).toBeHidden();
});
