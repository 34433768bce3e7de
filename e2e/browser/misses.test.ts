import { MINUTE } from '@scent/core';
import { it } from 'vitest';
import { guestOf, hotelAtClosingTime, marks, passDeadline, silence } from './closing-time';
import { expect } from './harness';
import { powersOf } from './hotel';

it('still names the three after a restart, moves no card for their marks, and retries only them', async () => {
  const closing = await hotelAtClosingTime();
  const { stand, owner, bar } = closing;
  const phone = await stand.phone(owner);
  await expect(phone.summary).toHaveText('40 on');
  const cardBelow = () => phone.card('Bar 5').boundingBox();
  const before = await cardBelow();
  await silence(bar.slice(0, 3));
  await phone.tap('All off (40)');
  await passDeadline(closing, 3);
  await expect(marks(phone)).toHaveCount(3);
  expect(await cardBelow()).toEqual(before);

  await phone.page.reload();
  await expect(phone.result).toContainText('37 off · 3 didn\'t respond');
  await expect(marks(phone)).toHaveCount(3);
  await silence(bar, false);
  await phone.result.getByRole('button', { name: 'Retry' }).click();
  await expect(phone.result).toContainText('40 off');
  await expect(marks(phone)).toHaveCount(0);
});

it('marks and alerts a machine that missed All off and came back while the app was closed', async () => {
  const closing = await hotelAtClosingTime();
  const { stand, owner, bar } = closing;
  const phone = await stand.phone(owner);
  await bar[0].do('unplug');
  await phone.tap('All off (40)');
  await expect(phone.result).toContainText('39 of 40');
  await phone.page.goto('about:blank');
  await passDeadline(closing, 1);
  await bar[0].do('plug-in');

  await phone.page.goto(stand.url);
  await expect(phone.card('Bar 1')).toContainText('Didn\'t switch off');
  await expect(phone.toast).toContainText('Bar 1');
  await phone.toast.getByRole('button', { name: 'Close' }).click();
  await phone.tap('Alerts, 1 unread');
  await phone.tap(/^Bar 1 didn't switch off/);
  await phone.tap('Retry');
  await expect.poll(bar[0].state).toMatchObject({ power: 'off' });
  await phone.tap('Back');
  await expect(phone.button(/^Bar 1 didn't switch off.*, Over/)).toBeVisible();
});

it('shows a missed Off to a guest too, and ends it on the owner\'s phone when the guest taps All on', async () => {
  const closing = await hotelAtClosingTime();
  const { stand, owner, bar } = closing;
  const [phone, guestsPhone] = [await stand.phone(owner), await stand.phone(await guestOf(closing, bar))];
  await silence([bar[0]]);
  await phone.tap('All off (40)');
  await passDeadline(closing, 1);
  for (const each of [phone, guestsPhone])
    await expect(marks(each)).toHaveCount(1);

  await silence(bar, false);
  await guestsPhone.tap('All on (5)');
  await expect(phone.result).toContainText('35 off · 5 changed since');
  await expect(phone.button(/Retry/)).toHaveCount(0);
});

it('says which level was not set, beside the level and oil, and is dismissed on every phone', async () => {
  const closing = await hotelAtClosingTime();
  const { stand, owner, bar } = closing;
  const [phone, other] = [await stand.phone(owner), await stand.phone(owner)];
  await silence([bar[0]]);
  await phone.open('Bar 1');
  await phone.page.getByRole('slider').press('ArrowRight');
  await passDeadline(closing, 1);
  await expect(phone.text(/^Level 6 not confirmed\. Machine didn't respond/)).toBeVisible();

  const card = other.card('Bar 1');
  await expect(card).toContainText('Level 6 not confirmed');
  for (const meter of ['Level 5', 'Oil 100 %'])
    await card.getByText(meter, { exact: true }).click({ trial: true });
  await other.tap('Dismiss the mark on Bar 1');
  await expect(marks(other)).toHaveCount(0);
  await expect(phone.button('Retry')).toBeHidden();
  expect((await bar[0].state()).intensity).toBe(5);
});

it('keeps the mark and the typed slots of a schedule that a machine missed, through a restart', async () => {
  const closing = await hotelAtClosingTime();
  const { stand, owner, bar } = closing;
  const phone = await stand.phone(owner);
  await silence([bar[0]]);
  await phone.open('Bar 1');
  for (const button of [/^Schedule/, 'Add slot', 'Done', 'Save'])
    await phone.tap(button);
  const slot = phone.text(/\d\d:\d\d\s?–\s?\d\d:\d\d/);
  const typed = await slot.textContent();
  await passDeadline(closing, 1);

  await phone.page.reload();
  await expect(phone.card('Bar 1')).toContainText('Schedule not confirmed');
  await phone.open('Bar 1');
  await phone.tap(/^Schedule/);
  await expect(slot).toHaveText(typed);
  await silence(bar, false);
  await phone.tap('Retry');
  await expect.poll(async () => (await bar[0].state()).slots).toHaveLength(1);
});

it('switches machines off when they are back, if told to from the failures\' sheet or from Detail', async () => {
  const { stand, owner, bar } = await hotelAtClosingTime();
  const away = bar.slice(0, 3);
  await Promise.all(away.map(machine => machine.do('unplug')));
  await stand.clock.skip(11 * MINUTE);
  const phone = await stand.phone(owner);
  const orders = marks(phone).filter({ hasText: 'Off when it\'s back' });
  await phone.tap('All off (40)');
  await phone.tap(/Show which failed/);
  await phone.tap('Switch off when they\'re back');
  await expect(orders).toHaveCount(3);
  await expect(phone.sheet).toBeHidden();

  for (const name of ['Bar 2', 'Bar 3'])
    await phone.card(name).getByRole('button', { name: /Cancel switching/ }).click();
  await expect(orders).toHaveCount(1);
  await phone.open('Bar 2');
  await phone.tap('Switch off when it\'s back');
  await expect(phone.text(/^It will be switched off if it's back by/)).toBeVisible();
  await phone.tap('Back');

  await Promise.all(away.map(machine => machine.do('plug-in')));
  await expect.poll(() => powersOf(away)).toEqual(['off', 'off', 'on']);
  await expect(marks(phone)).toHaveText([/Didn't switch off/]);
  await expect(phone.result).toContainText('39 off · Bar 3 missed it');
  await phone.open('Bar 3');
  await expect(phone.text('Didn\'t switch off. Machine was offline.')).toBeVisible();
});
