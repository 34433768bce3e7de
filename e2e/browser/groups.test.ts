import { MINUTE } from '@scent/core';
import { it } from 'vitest';
import { DEMO_ACCOUNT } from '../../apps/server/src/stand-in/demo-data';
import { expect, standIn } from './harness';
import { powersOf } from './hotel';

it('closes a hotel of 40 with one tap, names the three that did not go off, and retries only those', async () => {
  const stand = await standIn();
  const owner = await stand.signUp();
  const rooms = await stand.addMachines(owner, { name: 'Room', count: 40, power: 'on' });
  const phone = await stand.phone(owner);
  const silent = [rooms[4], rooms[17], rooms[39]];
  await Promise.all(silent.map(room => room.set({ withholdAcks: true })));
  await expect(phone.summary).toHaveText('40 on');
  const topOfList = () => phone.page.getByTestId('machine-card').first().boundingBox();
  const before = await topOfList();

  await phone.tap('All off (40)');
  await expect(phone.result).toContainText('37 of 40');
  await expect(phone.result).toContainText('37 off · 3 didn\'t respond');
  await expect(phone.summary).toHaveText('37 off · 3 not confirmed');
  expect(await phone.heard(), 'one result and no toast, however many failed').toHaveLength(1);
  expect(await topOfList()).toEqual(before);

  await rooms[0].do('press-button');
  await Promise.all(silent.map(room => room.set({ withholdAcks: false })));
  await phone.tap(/Show which failed/);
  for (const name of ['Room 5', 'Room 18', 'Room 40'])
    await expect(phone.sheet.getByText(name, { exact: true })).toBeVisible();
  await phone.tap('Retry these 3');
  await expect(phone.result).toContainText('39 off · 1 changed since');
  expect(await powersOf([rooms[0], ...silent])).toEqual(['on', 'off', 'off', 'off']);
});

it('acts on one place, whatever its spelling, or on a selection', async () => {
  const stand = await standIn();
  const { Reception, Entrance, Bar } = await stand.demoMachines();
  const [lift] = await stand.addMachines(DEMO_ACCOUNT, { name: 'Lift', place: ' lobby ' });
  const phone = await stand.phone(DEMO_ACCOUNT);
  await expect(phone.page.getByRole('tab')).toHaveText(['All', 'Lobby', 'Restaurant', 'Spa']);

  await phone.page.getByRole('tab', { name: 'Lobby' }).click();
  await phone.tap('All on (3)');
  await expect(phone.summary).toHaveText('3 on');
  expect(await powersOf([Reception, Entrance, lift, Bar])).toEqual(['on', 'on', 'on', 'off']);

  await phone.card('Lift').getByText('Lift').click({ delay: 700 });
  await phone.open('Entrance');
  await expect(phone.text('2 selected')).toBeVisible();
  await phone.tap('Level');
  await phone.page.getByRole('slider').press('ArrowRight');
  await phone.tap('Set level 5');
  await expect(phone.result).toContainText('2 at level 5');

  await phone.tap('Select all');
  await phone.tap('Off');
  await expect(phone.summary).toHaveText('3 off');
});

it('never counts an offline machine as off, and offers the retry when it returns', async () => {
  const stand = await standIn();
  const owner = await stand.signUp();
  const [hall] = await stand.addMachines(owner, { name: 'Hall', power: 'on' });
  await stand.addMachines(owner, { name: 'Study' });
  await hall.do('unplug');
  await stand.clock.skip(11 * MINUTE);
  const phone = await stand.phone(owner);
  await expect(phone.summary).toHaveText('1 off · 1 offline');

  await phone.tap('All off (2)');
  await expect(phone.result).toContainText('1 off · Hall offline');
  await phone.tap(/Needs attention/);
  await expect(phone.page.getByTestId('machine-card')).toHaveCount(1);

  await hall.do('plug-in');
  await expect(phone.toast).toContainText('Hall is back');
  expect((await hall.state()).power).toBe('on');
  await phone.toast.getByRole('button', { name: 'Retry' }).click();
  await expect(phone.result).toContainText('2 off');
  await expect(phone.card('Hall'), 'it stays in view while the filter holds').toContainText('Off');
});

it('shows one phone\'s taps and a machine\'s button on another, and prompts once when the sign-in ends', async () => {
  const stand = await standIn();
  const { Bar } = await stand.demoMachines();
  const [first, second] = [await stand.phone(DEMO_ACCOUNT), await stand.phone(DEMO_ACCOUNT)];
  await first.tap('All on (6)');
  await expect(second.summary).toHaveText('6 on');
  await Bar.do('press-button');
  for (const phone of [first, second])
    await expect(phone.power('Bar')).not.toBeChecked();

  await first.tap('Menu');
  await first.tap('Account');
  await first.tap('Sign out everywhere');
  await first.sheet.getByRole('button', { name: 'Sign out everywhere' }).click();
  await expect(second.text('Your sign-in has expired')).toBeVisible();
  await expect(second.field('E-mail')).toHaveValue(DEMO_ACCOUNT.email);
  await expect(first.button('Sign in')).toBeVisible();
});
