import { MINUTE } from '@scent/core';
import { it } from 'vitest';
import { greenTick, hotelAtClosingTime, marks, passDeadline, setInFront, silence } from './closing-time';
import { expect } from './harness';
import { hotel, powersOf } from './hotel';
import { phoneOnStallingLink } from './stalling-link';

const countOn = async machines => (await powersOf(machines)).filter(power => power === 'on').length;

it('names the three that failed on both phones, when a second phone repeats All off meanwhile', async () => {
  const closing = await hotelAtClosingTime();
  const { stand, owner, bar } = closing;
  const phones = [await stand.phone(owner), await stand.phone(owner)];
  await silence(bar.slice(0, 2));
  await bar[2].do('unplug');
  for (const phone of phones) {
    await phone.tap('All off (40)');
    await expect(phone.result).toContainText('37 of 40');
  }
  await passDeadline(closing, 3);

  for (const phone of phones) {
    await expect(phone.result).toContainText('37 off · 3 didn\'t respond');
    await expect(marks(phone)).toHaveCount(3);
    await phone.tap(/Show which failed/);
    await expect(phone.sheet.getByText(/^Bar \d$/)).toHaveText(['Bar 1', 'Bar 2', 'Bar 3']);
  }
});

it('tells both phones when each has asked one machine in vain', async () => {
  const closing = await hotelAtClosingTime();
  const { stand, owner, bar } = closing;
  const phones = [await stand.phone(owner), await stand.phone(owner)];
  await silence([bar[0]]);
  for (const phone of phones)
    await phone.power('Bar 1').click();
  await passDeadline(closing, 1);
  for (const phone of phones)
    await expect.poll(phone.heard).toEqual(['Machine didn\'t respond. Bar 1: Off not confirmed']);
});

it('blames the connection, not the machines, when it stalls after All off has left', async () => {
  const { stand, owner, machines } = await hotelAtClosingTime();
  const { phone, link } = await phoneOnStallingLink(stand, owner);
  await expect(phone.summary).toHaveText('40 on');
  link.stallAnswers();
  await phone.tap('All off (40)');
  await expect.poll(() => countOn(machines)).toBe(0);

  await expect(phone.result).toContainText('40 not confirmed');
  await expect(phone.result).toContainText('Can\'t reach the server', { timeout: 1000 });
  await expect(phone.summary).toContainText('Last known', { timeout: 1000 });
  await expect(phone.card('Bar 1')).toContainText('Off not confirmed');
  await expect(phone.text(/didn't (respond|switch)/i)).toBeHidden();

  link.recover();
  await expect(phone.result).toContainText('40 off');
  await expect(greenTick(phone)).toBeVisible();
  await expect(marks(phone)).toHaveCount(0);
});

it('blames the connection for a tap made while it is stalled, and never carries that tap out later', async () => {
  const { stand, owner, machines } = await hotelAtClosingTime();
  const { phone, link } = await phoneOnStallingLink(stand, owner);
  await expect(phone.summary).toHaveText('40 on');
  link.stall();
  await phone.power('Bar 1').click();
  await expect(phone.toast).toContainText('Can\'t reach the server');
  expect((await phone.heard()).join()).not.toContain('didn\'t respond');

  link.recover();
  await expect(phone.card('Bar 1')).toContainText('Not sent: Off');
  await expect(phone.power('Bar 1')).toBeChecked();
  expect(await countOn(machines)).toBe(40);
});

it('keeps an unsent tap through a restart in a browser that has no room for the machines', async () => {
  const { stand, owner } = await hotelAtClosingTime();
  const phone = await stand.phone();
  // Chromium has room for 5 MiB of characters, and the 40 machines need more than is left.
  await phone.page.evaluate(() => localStorage.setItem('ballast', 'x'.repeat(5 * 2 ** 20 - 10_000)));
  await phone.signIn(owner);
  await phone.page.route(/\/actions$/, route => route.abort());
  await phone.power('Bar 1').click();
  await expect(phone.card('Bar 1')).toContainText('Not sent: Off');

  await phone.page.reload();
  await expect(phone.card('Bar 1')).toContainText('Not sent: Off');
  expect(await phone.page.evaluate(() => JSON.stringify(localStorage).includes('Bar 2'))).toBe(false);
});

it('sends a tap made before the first answer, or says that it was not sent, when the app is left', async () => {
  const { stand, owner, bar } = await hotelAtClosingTime();
  const phone = await stand.phone(owner);
  await expect(phone.summary).toHaveText('40 on');
  let letThrough;
  const slowLink = new Promise(resolve => letThrough = resolve);
  await phone.page.route(/\/(machines|health)\b/, route => slowLink.then(() => route.fallback()));
  await phone.page.reload();
  await phone.power('Bar 1').click();
  await setInFront(phone, false);
  await phone.page.waitForTimeout(500);
  await setInFront(phone, true);
  letThrough();

  await expect(phone.card('Bar 1').getByText(/^(Off|Not sent: Off)$/)).toBeVisible();
  const saysNotSent = await marks(phone).count() === 1;
  expect((await bar[0].state()).power).toBe(saysNotSent ? 'on' : 'off');
  expect((await phone.heard()).join()).not.toMatch(/didn't (respond|switch)/i);
});

it('calls an Off whose answers are lost not confirmed, and says so when it turns out to have worked', async () => {
  const closing = await hotelAtClosingTime();
  const { stand, owner, bar } = closing;
  const phone = await stand.phone(owner);
  await bar[0].set({ loseAcks: true });
  await phone.power('Bar 1').click();
  await passDeadline(closing, 1);
  await expect(phone.toast).toContainText('Machine didn\'t respond');
  await expect(phone.card('Bar 1')).toContainText('Off not confirmed');
  await expect(phone.card('Bar 1')).toContainText('Last known: on');

  await stand.clock.skip(MINUTE);
  await expect(phone.toast).toContainText('Bar 1 is off after all');
  await expect(phone.power('Bar 1')).not.toBeChecked();
  await expect(marks(phone)).toHaveCount(0);
});

it('does not claim that all are off after a Retry, when someone has pressed a button meanwhile', async () => {
  const closing = await hotelAtClosingTime();
  const { stand, owner, bar, machines } = closing;
  const phone = await stand.phone(owner);
  await silence(bar.slice(0, 2));
  await phone.tap('All off (40)');
  await passDeadline(closing, 2);
  await expect(phone.result).toContainText('38 off · Bar 1 and Bar 2 didn\'t respond');

  await bar[4].do('press-button');
  await silence(bar, false);
  await phone.result.getByRole('button', { name: 'Retry' }).click();
  await expect(phone.result).toContainText('39 off · 1 changed since');
  await expect(greenTick(phone)).toBeHidden();
  expect(await countOn(machines)).toBe(1);
});

it('takes a double tap for one, on a selection\'s On and level and on the failures\' Retry', async () => {
  const opening = await hotel();
  const { stand, owner, places, machines } = opening;
  const phone = await stand.phone(owner);
  const twice = (name, across) => phone.doubleTap(phone.button(name), { across, gapMs: 250 });
  await phone.tap('Select');
  await phone.open('Bar 1');
  await phone.open('Bar 2');
  await twice('On', 0.9);
  await expect(phone.result).toContainText('2 on');
  await phone.tap('Level');
  await phone.page.getByRole('slider').press('ArrowRight');
  await twice('Set level 6', 0.25);
  await expect(phone.result).toContainText('2 at level 6');
  expect(await countOn(machines)).toBe(2);

  await phone.tap('Close selection');
  await silence(places.Bar.slice(0, 2));
  await phone.tap('All off (40)');
  await passDeadline(opening, 2);
  await phone.tap(/Show which failed/);
  await silence(places.Bar, false);
  await twice('Retry these 2', 0.25);
  await expect(phone.result).toContainText('40 off');
  expect(await countOn(machines)).toBe(0);
});
