import { it } from 'vitest';
import { DEMO_ACCOUNT } from '../../apps/server/src/stand-in/demo-data';
import { expect, standIn } from './harness';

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
