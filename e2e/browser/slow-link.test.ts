import { it } from 'vitest';
import { DEMO_ACCOUNT } from '../../apps/server/src/stand-in/demo-data';
import { expect, standIn } from './harness';
import { phoneOnStallingLink } from './stalling-link';

it('connects again over a link with a round trip of 1.5 s and the handshakes of TLS', async () => {
  const stand = await standIn();
  const { Bar } = await stand.demoMachines();
  const { phone, link } = await phoneOnStallingLink(stand, DEMO_ACCOUNT);
  await expect(phone.power('Bar')).not.toBeChecked();
  link.slowDown(1500);
  link.recover();
  await Bar.do('press-button');
  await expect(phone.power('Bar')).toBeChecked();
  await expect(phone.power('Bar')).toBeEnabled();

  await phone.power('Bar').click();
  await expect(phone.card('Bar').getByText('Off', { exact: true })).toBeVisible();
  expect((await Bar.state()).power).toBe('off');
});

it.each([
  ['Activity', ['Menu', 'Activity'], 'No activity yet'],
  ['Alerts', [/^Alerts/], 'No alerts'],
])('fills %s by itself when the link is back', async (_screen, way, filled) => {
  const stand = await standIn();
  const owner = await stand.signUp();
  await stand.addMachines(owner, { name: 'Room', count: 2 });
  const phone = await stand.phone();
  await phone.page.route(/\/(activity|alerts)\b/, route => route.abort());
  await phone.signIn(owner);
  for (const name of way)
    await phone.tap(name);
  await expect(phone.text('Can\'t reach the server')).toBeVisible();
  await phone.page.unrouteAll();
  await expect(phone.text(filled)).toBeVisible();
});
