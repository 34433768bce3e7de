import { MINUTE } from '@scent/core';
import { it } from 'vitest';
import { expect, standIn } from './harness';
import { ownerWithMachine } from './owner-with-machine';

const MONDAY_NOON = '2027-01-04T12:00Z';
const slot = (start, end) => ({ start, end, workSec: 15, pauseSec: 120, days: [1], enabled: true });

async function giveSlots(owner, machine, slots) {
  await owner.put(`/machines/${machine.id}/schedule`, { slots });
  await expect.poll(async () => (await machine.state()).slots).toHaveLength(slots.length);
}

/** Whether the card shows mist, and the colour of its dot. */
function looksOf(card) {
  return card.evaluate(node => ({
    mist: node.querySelectorAll('svg')[1]?.checkVisibility({ opacityProperty: true }) ?? false,
    dot: getComputedStyle(node.querySelector('[data-testid=dot]')).backgroundColor,
  }));
}

it('tells apart, after All on, what gives scent from what waits for a slot or has a fault', async () => {
  const stand = await standIn({ start: MONDAY_NOON });
  const owner = await stand.signUp();
  const rooms = await stand.addMachines(owner, { name: 'Room', count: 40 });
  await Promise.all([rooms[1], rooms[2]].map(room => giveSlots(owner, room, [slot('18:00', '20:00')])));
  await rooms[3].set({ fault: 'pump' });
  await rooms[4].do('work', { level: 10, seconds: 30_000 });
  const phone = await stand.phone(owner);
  await phone.tap('All on (40)');

  const statuses = ['Diffusing', 'Starts today 18:00', 'Starts today 18:00', 'Pump fault', 'Out of oil'];
  const cards = statuses.map((_, index) => phone.card(`Room ${index + 1}`));
  for (const [index, card] of cards.entries())
    await expect(card).toContainText(statuses[index]);
  await expect(phone.page.getByTestId('waiting')).toHaveCount(0);
  const looks = await Promise.all(cards.map(looksOf));
  expect(looks.map(({ mist }) => mist)).toEqual([true, false, false, false, false]);
  expect(looks.map(({ dot }) => dot === looks[0].dot)).toEqual([true, true, true, false, false]);

  await phone.power('Room 1').click();
  await expect(cards[0]).toContainText('Off');
  expect((await looksOf(cards[0])).dot, 'green would read as on').not.toBe(looks[0].dot);
});

it('shows the ends of two long names that differ only there', async () => {
  const stand = await standIn();
  const owner = await stand.signUp();
  const names = ['Conference corridor east', 'Conference corridor west'];
  for (const name of names)
    await stand.addMachines(owner, { name });
  const phone = await stand.phone(owner, { viewport: { width: 320, height: 568 } });
  for (const name of names) {
    const card = phone.card(name);
    const [frame, ending] = [await card.boundingBox(), await card.getByText(name.slice(-4)).boundingBox()];
    expect(ending.x + ending.width).toBeLessThan(frame.x + frame.width);
    expect(ending.width, 'the ending is set apart').toBeLessThan(frame.width / 2);
  }
});

it('shows the whole time of the next run on a narrow card, on a 12-hour clock too', async () => {
  const stand = await standIn({ start: MONDAY_NOON });
  const owner = await stand.signUp();
  const [hall] = await stand.addMachines(owner, { name: 'Hall', power: 'on' });
  await stand.addMachines(owner, { name: 'Study' });
  await giveSlots(owner, hall, [{ ...slot('10:00', '11:00'), days: [3] }]);
  const phone = await stand.phone(owner, { locale: 'en-US' });
  const status = phone.card('Hall').getByText(/Wed 10:00\sAM/);
  const cutOff = () => status.evaluate(node => node.scrollWidth - node.clientWidth);
  await phone.page.evaluate(() => document.fonts.ready);
  for (const width of [430, 412, 402, 390, 375, 360, 320]) {
    await phone.page.setViewportSize({ width, height: 700 });
    await expect.poll(async () => (await phone.card('Hall').boundingBox()).width).toBeCloseTo(width / 2 - 22, 0);
    await expect.poll(cutOff, `cut off at ${width}`).toBe(0);
  }
  await expect(phone.button(/^Hall, .*At Wed 10:00\sAM/)).toBeVisible();
});

it('shows on Detail every fault, also while offline, and since when that is', async () => {
  const stand = await standIn({ start: MONDAY_NOON });
  const owner = await stand.signUp();
  const [hall] = await stand.addMachines(owner, { name: 'Hall' });
  await hall.do('work', { level: 10, seconds: 30_000 });
  await hall.set({ fault: 'pump' });
  const phone = await stand.phone(owner);
  await phone.open('Hall');
  await hall.do('unplug');
  await stand.clock.skip(11 * MINUTE);
  for (const banner of [/^Offline since 4 Jan 12:00/, /^Pump fault\. /, /^Out of oil\. /])
    await expect(phone.text(banner)).toBeVisible();
});

it('says on Detail what to do about a machine whose boot counter fell', async () => {
  const { machine, phone } = await ownerWithMachine();
  await phone.open('Hall');
  // Its counter can only fall once it has started twice.
  await machine.do('reboot');
  await machine.do('press-button');
  await expect(phone.text('Diffusing')).toBeVisible();
  await machine.do('erase-boot-counter');
  await expect(phone.text(/lost its memory.* add it again/)).toBeVisible();
  await expect(phone.text(/Not responding\. Check/)).toBeHidden();
});

it('gives on Detail the next run also while diffusing', async () => {
  const stand = await standIn({ start: MONDAY_NOON });
  const owner = await stand.signUp();
  const [hall] = await stand.addMachines(owner, { name: 'Hall', power: 'on' });
  await giveSlots(owner, hall, [slot('11:00', '13:00'), slot('18:00', '20:00')]);
  const phone = await stand.phone(owner);
  await phone.open('Hall');
  await expect(phone.text('Next run today 18:00')).toBeVisible();
  await expect(phone.button(/^Schedule, Mon 11:00–13:00/)).toBeVisible();
  await expect(phone.text(/Machine time/)).toBeHidden();
});
