import { it } from 'vitest';
import { DEMO_ACCOUNT } from '../../apps/server/src/stand-in/demo-data';
import { PASSWORD } from '../../apps/server/src/testing/http-client';
import { expect, standIn } from './harness';

it('a new account shows the empty state, after inline errors on the way', async () => {
  const phone = await (await standIn()).phone();
  await phone.tap('Create account');
  await phone.fill({ 'E-mail': DEMO_ACCOUNT.email, 'Password': 'short' });
  await phone.tap('Create account');
  await expect(phone.text('Use at least 8 characters')).toBeVisible();
  await phone.fill({ Password: PASSWORD });
  await phone.tap('Create account');
  await expect(phone.text('There is already an account')).toBeVisible();
  await phone.fill({ 'E-mail': ' New@Example.com ' });
  await phone.tap('Create account');
  await expect(phone.text('No machines yet')).toBeVisible();
  await expect(phone.button('Add machine').last()).toHaveText(/Add machine/);
});

it('a switch is confirmed by the machine, or rolled back after 10 s with a toast', async () => {
  const stand = await standIn();
  const { Reception } = await stand.demoMachines();
  const phone = await stand.phone(DEMO_ACCOUNT);
  const power = phone.power('Reception');

  await power.click();
  await expect(phone.card('Reception').getByText('Off', { exact: true })).toBeVisible();
  expect((await Reception.state()).power).toBe('off');
  expect(await phone.heard()).toContain('Reception is off');

  await Reception.set({ withholdAcks: true });
  await power.click();
  await expect(power).toBeChecked();
  await expect(phone.card('Reception')).toContainText('Switching on…');
  await expect(phone.toast).toContainText('Machine didn\'t respond');
  await expect(phone.toast).toContainText('Reception');
  await expect(power).not.toBeChecked();
  expect(await phone.heard()).toContain('Machine didn\'t respond. Reception: On not confirmed');

  await Reception.set({ withholdAcks: false });
  await phone.tap(/On not confirmed\. Retry Reception/);
  await expect(phone.card('Reception')).toContainText('Diffusing');
  await expect(phone.card('Reception')).not.toContainText('Retry');
});

it('two machines are listed and controlled independently', async () => {
  const stand = await standIn();
  const owner = await stand.signUp();
  const [first] = await stand.addMachines(owner, { name: 'Hall' });
  const phone = await stand.phone(owner);
  const [second] = await stand.addMachines(owner, { name: 'Study' });

  await first.set({ withholdAcks: true });
  await phone.power('Hall').click();
  await phone.power('Study').click();
  await expect(phone.card('Study')).toContainText('Diffusing');
  await expect(phone.card('Hall')).toContainText('Switching on…');
  expect([(await first.state()).power, (await second.state()).power]).toEqual(['off', 'on']);
});

it('sends the slider\'s level on release, and works by keyboard', async () => {
  const stand = await standIn();
  const { Bar } = await stand.demoMachines();
  const phone = await stand.phone(DEMO_ACCOUNT);
  const { page } = phone;
  const machineNow = () => expect.poll(() => Bar.state());
  await phone.open('Bar');
  const slider = page.getByRole('slider');
  const { x, y, width } = await slider.boundingBox();

  await page.mouse.move(x + width * 0.65, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.25, y + 20, { steps: 8 });
  await expect(slider).toHaveAttribute('aria-valuenow', '3');
  expect((await Bar.state()).intensity).toBe(7);
  await page.mouse.up();
  await machineNow().toMatchObject({ intensity: 3 });

  await page.mouse.click(x + width * 0.85, y + 20);
  await machineNow().toMatchObject({ intensity: 9 });
  await slider.press('ArrowLeft');
  await phone.power('Bar').press('Space');
  await machineNow().toMatchObject({ intensity: 8, power: 'on' });
  await phone.power('Bar').press('Enter');
  await machineNow().toMatchObject({ power: 'off' });
});

it('opens from the cache without the server, with switches disabled, and stays signed in', async () => {
  const stand = await standIn();
  const phone = await stand.phone(DEMO_ACCOUNT);
  await expect(phone.power('Bar')).toBeEnabled();
  await phone.page.route(/\/(machines|me|alerts)\b/, route => route.abort());
  await phone.page.reload();
  await expect(phone.text('No connection to the server')).toBeVisible();
  await expect(phone.power('Bar')).toBeDisabled();
  await expect(phone.summary).toHaveText('Last known: 3 on · 3 off');

  await phone.page.unrouteAll();
  await expect(phone.power('Bar')).toBeEnabled();
});

it('checks another server\'s address before using it, and keeps nothing of an account after signing out', async () => {
  const [stand, other] = [await standIn(), await standIn()];
  const phone = await stand.phone(DEMO_ACCOUNT);
  await phone.power('Bar').click();
  await phone.tap('Menu');
  await phone.tap('Account');
  await phone.tap('Sign out');
  await phone.tap(/^Server/);
  // The token is kept until the server has heard of the sign-out.
  await expect.poll(() => phone.page.evaluate(() => ({ ...localStorage }))).toEqual({ 'sign-outs\\untold': '[]' });

  await phone.fill({ 'Server address': `${other.url}/sim` });
  await phone.tap('Check and use');
  await expect(phone.text('No Scent Control server answers')).toBeVisible();
  await phone.fill({ 'Server address': ` ${other.url.replace('http://', '')}/ ` });
  await phone.tap('Check and use');
  await expect(phone.sheet).toBeHidden();
  await phone.signIn(DEMO_ACCOUNT);
  await phone.power('Entrance').click();
  const { Entrance } = await other.demoMachines();
  await expect.poll(Entrance.state).toMatchObject({ power: 'on' });
});

it('shows what a machine really does on the stand-in\'s page, names as text', async () => {
  const stand = await standIn();
  await stand.addMachines(DEMO_ACCOUNT, { name: '<img src=x>' });
  const { page } = await stand.phone();
  await page.goto(`${stand.url}/sim`);
  const card = page.getByRole('article').filter({ hasText: '<img src=x>' });
  await card.getByRole('button', { name: 'Press button' }).click();
  await expect(card).toContainText('ON · level 5');
  await card.getByRole('button', { name: 'Unplug' }).click();
  await expect(card).toContainText('Unplugged');
});

it('sends a tap before it draws it, so that drawing adds nothing to the wait', async () => {
  const stand = await standIn();
  const phone = await stand.phone(DEMO_ACCOUNT);
  await expect(phone.power('Reception')).toBeChecked();
  await phone.power('Reception').evaluate((power) => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      if (body)
        window.checkedAtSending ??= power.ariaChecked;
      send.call(this, body);
    };
  });

  await phone.power('Reception').click();
  await expect(phone.card('Reception').getByText('Off', { exact: true })).toBeVisible();
  expect(await phone.page.evaluate(() => window.checkedAtSending)).toBe('true');
});
