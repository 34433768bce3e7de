import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { it } from 'vitest';
import { DEMO_ACCOUNT } from '../../apps/server/src/stand-in/demo-data';
import { root } from '../../scripts/fingerprint.mjs';
import { expect, reachList, standIn } from './harness';

it('draws the list and switches a machine while no font has arrived', async () => {
  const demo = await standIn();
  const phone = await demo.phone();
  await phone.signIn(DEMO_ACCOUNT);
  await expect(phone.power('Reception')).toBeVisible();

  await phone.page.route('**/*.ttf', () => {});
  await phone.page.reload({ waitUntil: 'commit' });
  await phone.power('Reception').click();
  const { Reception } = await demo.demoMachines();
  await expect.poll(async () => (await Reception.state()).power).toBe('off');

  const fonts = await phone.page.evaluate(() => [...document.fonts].map(font => [font.display, font.status]));
  expect(fonts.filter(([display]) => display === 'swap').map(([, status]) => status))
    .toEqual(['loading', 'loading', 'loading']);
});

const LATER_SCRIPTS = /\/js\/web\/(?!index-)/;

/** Signs in while the later scripts get this answer. Only the click ends that, as the app also tries by itself. */
async function withoutLaterScripts(answer, { untilClickOn }) {
  const demo = await standIn();
  const phone = await demo.phone();
  const { page } = phone;
  await page.evaluate(label => document.addEventListener('click', ({ target }) => {
    if (target.closest('button')?.ariaLabel === label)
      sessionStorage.setItem('clicked', label);
  }, { capture: true }), untilClickOn);
  await page.route(LATER_SCRIPTS, async (route) => {
    const clicked = await page.evaluate(() => sessionStorage.getItem('clicked')).catch(() => null);
    await (clicked ? route.continue() : answer(route));
  });
  await phone.signIn(DEMO_ACCOUNT);
  return { phone, ...await demo.demoMachines() };
}

it('keeps the libraries of sheets, pairing and other languages out of the first script', () => {
  const read = path => readFileSync(join(root, 'dist/web', path), 'utf8');
  const scripts = [...read('index.html').matchAll(/<script src="([^"]+)"/g)].map(([, path]) => read(path));
  const all = readdirSync(join(root, 'dist/web/_expo/static/js/web')).filter(name => name.endsWith('.js'));
  const everything = all.map(name => read(`_expo/static/js/web/${name}`)).join('');
  const traces = ['[Reanimated]', 'GestureHandlerRootView', 'x25519'];

  // Expo adds a script to the page for whatever the later ones share.
  expect(scripts).toHaveLength(1);
  expect(traces.filter(trace => everything.includes(trace))).toEqual(traces);
  expect(traces.filter(trace => scripts[0].includes(trace))).toEqual([]);
  expect(everything.includes('Ungültige Eingabe') || everything.includes('Ung\\xfcltige Eingabe')).toBe(false);
});

it('fetches the rest unasked, but not beside a tap, and then opens it without a link', async () => {
  const demo = await standIn();
  const phone = await demo.phone(DEMO_ACCOUNT);
  const { page } = phone;
  await expect.poll(() => page.evaluate(() => localStorage.getItem('account\\machines-2'))).not.toBeNull();
  await page.route('**/actions', () => {});
  // The list's first answer comes only after the tap, as it may on a slow link.
  let tapped;
  const afterTap = new Promise(resolve => tapped = resolve);
  await page.route(/\/machines\?/, route => afterTap.then(() => route.continue()));
  await page.clock.install();
  await page.reload();
  const asked = [];
  page.on('request', request => LATER_SCRIPTS.test(request.url()) && asked.push(request));

  await phone.power('Reception').click();
  // The profile is asked for once that answer has been drawn.
  await Promise.all([page.waitForResponse('**/me'), tapped()]);
  await page.clock.runFor(1000);
  await page.evaluate(() => document.fonts.ready.then(() => fetch('health')));
  expect(asked).toHaveLength(0);
  await page.unroute('**/actions');
  await expect.poll(() => asked.length).toBe(2);
  await Promise.all(asked.map(async request => (await request.response()).finished()));

  await page.context().setOffline(true);
  await phone.tap('Menu');
  await phone.tap('Account');
  await expect(phone.button('Sign out')).toBeVisible();
});

it('switches without the rest of the app, says that it did not load, and gets it on Retry', async () => {
  const { phone, Reception } = await withoutLaterScripts(route => route.abort(), { untilClickOn: 'Retry' });
  await phone.tap('Menu');
  await expect(phone.text('This part of the app didn\'t load')).toBeVisible();
  await phone.tap('Close');
  await phone.power('Reception').click();
  await expect.poll(async () => (await Reception.state()).power).toBe('off');
  await phone.tap(/^All on/);
  await phone.tap('Put back');
  await expect.poll(async () => (await Reception.state()).power).toBe('off');

  await phone.open('Reception');
  await phone.tap('Back');
  await phone.open('Reception');
  await phone.tap('Retry');
  await expect(phone.page.getByRole('slider')).toBeVisible();
});

it('goes on switching after an upgrade took its later scripts away, and offers to reload', async () => {
  const { phone, Reception } = await withoutLaterScripts(route => (
    route.continue({ url: route.request().url().replace(/-\w+\.js$/, `-${'0'.repeat(32)}.js`) })
  ), { untilClickOn: 'Reload' });
  await phone.power('Reception').click();
  await expect.poll(async () => (await Reception.state()).power).toBe('off');

  await phone.open('Reception');
  await expect(phone.page.getByRole('main').getByText('The app has been updated')).toBeVisible();
  await reachList(phone.page, () => phone.tap('Reload'));
  await phone.open('Reception');
  await expect(phone.page.getByRole('slider')).toBeVisible();
});
