import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE } from '@scent/core';
import { it } from 'vitest';
import { greenTick, guestOf, hotelAtClosingTime, passDeadline, silence } from './closing-time';
import { expect, standIn } from './harness';
import { countTaps, hotel, powersOf, tab } from './hotel';

const levelsOf = machines => Promise.all(machines.map(async machine => (await machine.state()).intensity));
const entries = ({ page }) => page.getByTestId('activity-entry').filter({ visible: true });

/** The first words of each row, from the top. The list recycles rows, so the page's order won't do. */
function historyOf(phone) {
  return entries(phone).getByRole('button').evaluateAll(rows => rows
    .sort((left, right) => left.getBoundingClientRect().y - right.getBoundingClientRect().y)
    .map(row => row.ariaLabel.split(',')[0]));
}

async function openActivity(phone) {
  await phone.tap('Menu');
  await phone.tap('Activity');
}

it('undoes an accidental All on in one tap, and leaves on what was on', async () => {
  const { stand, owner, places, machines } = await hotel();
  await places.Spa[0].do('press-button');
  const before = await powersOf(machines);
  const phone = await stand.phone(owner);
  await expect(phone.summary).toHaveText('1 on · 39 off');
  await phone.tap('All on (40)');
  await expect(phone.result).toContainText('40 on');

  const taps = await countTaps(phone);
  await phone.tap('Put back');
  await expect(phone.result).toContainText('39 restored');
  await expect(greenTick(phone)).toBeVisible();
  expect(await powersOf(machines)).toEqual(before);
  expect(await taps()).toBe(1);
});

it('opens as it was before closing, in four taps on another phone, and skips what changed since', async () => {
  const { stand, owner, places, machines } = await hotelAtClosingTime();
  await places.Gym[0].do('press-button');
  const before = await powersOf(machines);
  const evening = await stand.phone(owner);
  await expect(evening.summary).toHaveText('39 on · 1 off');
  await evening.tap('All off (40)');
  await expect(evening.result).toContainText('40 off');
  await places.Spa[0].do('press-button');

  const morning = await stand.phone(owner);
  const taps = await countTaps(morning);
  await openActivity(morning);
  await morning.tap(/^40 machines, Switched off/);
  await expect(morning.sheet).toContainText('Skips 1 that has changed since.');
  await morning.tap('Put back 38 machines');
  await expect(morning.result).toContainText('38 restored · 1 changed since');
  expect(await powersOf(machines)).toEqual(before);
  expect(await taps()).toBe(4);
});

it('puts five different levels back, from the result and from Activity', async () => {
  const { stand, owner, places: { Bar: bar } } = await hotel();
  const levels = [1, 3, 5, 7, 9];
  for (const [index, intensity] of levels.entries()) {
    const command = { id: randomUUID(), type: 'intensity', payload: { intensity } };
    await owner.post(`/machines/${bar[index].id}/commands`, command);
  }
  await expect.poll(() => levelsOf(bar)).toEqual(levels);
  const phone = await stand.phone(owner);
  await tab(phone, 'Bar').click();
  await phone.tap('Select');
  await phone.tap('Select all');
  async function setAllToTen() {
    await phone.tap('Level');
    const slider = phone.page.getByRole('slider');
    const { width, height } = await slider.boundingBox();
    await slider.click({ position: { x: width - 5, y: height / 2 } });
    await phone.tap('Set level 10');
    await expect(phone.result).toContainText('5 at level 10');
  }

  await setAllToTen();
  await phone.tap('Put back');
  await expect(phone.result).toContainText('5 restored');
  expect(await levelsOf(bar)).toEqual(levels);

  await setAllToTen();
  await phone.tap('Close selection');
  await openActivity(phone);
  await expect(entries(phone).nth(1)).toContainText('Restored');
  await entries(phone).first().click();
  await phone.tap('Put back 5 machines');
  await expect(phone.result).toContainText('5 restored');
  expect(await levelsOf(bar)).toEqual(levels);
});

it('tells in two taps who switched the lobby off, when, and how it ended, and follows what happens next', async () => {
  const closing = await hotelAtClosingTime();
  const { stand, owner, places: { Lobby: lobby } } = closing;
  await owner.patch('/me', { displayName: 'Anna' });
  const [annasPhone, phone] = [await stand.phone(owner), await stand.phone(owner)];
  await silence([lobby[0]]);
  await tab(annasPhone, 'Lobby').click();
  await annasPhone.tap('All off (5)');
  await passDeadline(closing, 1);

  const taps = await countTaps(phone);
  await openActivity(phone);
  await expect(phone.button(/Lobby, 5 machines, Off: 4\sdone · 1\snot confirmed, Anna/)).toContainText(/\d\d:\d\d/);
  expect(await taps()).toBe(2);
  await lobby[1].do('press-button');
  await expect(entries(phone).filter({ hasText: 'Lobby 2' })).toContainText(/Switched on.*Its own button/);

  await annasPhone.open('Lobby 2');
  await annasPhone.tap(/^Activity, Switched on, Its own button/);
  await expect(entries(annasPhone)).toHaveCount(2);
  await expect(entries(annasPhone).filter({ hasText: 'Anna' })).toContainText('Switched off');
});

/** Anna's three rooms, of which the first is on. */
async function annasRooms(options) {
  const stand = await standIn(options);
  const owner = await stand.signUp();
  await owner.patch('/me', { displayName: 'Anna' });
  const rooms = await stand.addMachines(owner, { name: 'Room', count: 3 });
  await rooms[0].do('press-button');
  const phone = await stand.phone(owner);
  await expect(phone.summary).toHaveText('1 on · 2 off');
  return { stand, owner, rooms, phone };
}

it('finds the way back to the mix after All on by accident and All off by reflex, and can undo that too', async () => {
  const { rooms, phone } = await annasRooms();
  await phone.tap('All on (3)');
  await expect(phone.result).toContainText('3 on');
  await phone.tap('All off (3)');
  await expect(phone.result).toContainText('3 off');

  await openActivity(phone);
  await phone.tap(/Room 3, Switched on, Anna/);
  await expect(phone.sheet).toContainText(/3 have changed since.*Room 1Already onWas on.*Room 2Switched onWas off/);
  await phone.tap(/^Put back all 3 as they were at \d\d:\d\d$/);
  await expect(phone.result).toContainText('3 restored');
  expect(await powersOf(rooms)).toEqual(['on', 'off', 'off']);

  await openActivity(phone);
  await phone.tap(/Restored, Anna/);
  await phone.tap('Put back 1 machine');
  await expect.poll(() => powersOf(rooms)).toEqual(['off', 'off', 'off']);
});

it('tells a machine\'s history in the order that it happened, with who retried', async () => {
  const { phone, rooms: [room], ...server } = await annasRooms();
  const ben = await guestOf(server, [room]);
  await ben.patch('/me', { displayName: 'Ben' });
  await room.do('unplug');
  await server.stand.clock.skip(11 * MINUTE);
  await phone.tap('All off (3)');
  await expect(phone.result).toContainText('Room 1 offline');
  await room.do('plug-in');
  const bensPhone = await server.stand.phone(ben);
  await expect(bensPhone.card('Room 1')).toContainText('Diffusing');
  await ben.post(`/machines/${room.id}/commands`, { id: randomUUID(), type: 'intensity', payload: { intensity: 2 } });
  await expect(bensPhone.card('Room 1')).toContainText('Level 2');
  await bensPhone.tap(/Retry Room 1/);

  await phone.open('Room 1');
  await phone.tap(/^Activity, Switched off, Anna · .*, Ben retried it · /);
  await expect(phone.page.getByRole('heading', { name: 'Activity: Room 1' })).toBeVisible();
  await expect.poll(() => historyOf(phone)).toEqual(['Switched off', 'Set to level 2', 'Switched on']);
});

it('keeps a machine\'s own latest change on Detail when another\'s failure is retried', async () => {
  const { phone, rooms, ...server } = await annasRooms();
  await silence([rooms[0]]);
  await phone.tap('All off (3)');
  await passDeadline(server, 1);
  const on = { id: randomUUID(), type: 'power', payload: { power: 'on' } };
  await server.owner.post(`/machines/${rooms[1].id}/commands`, on);
  await expect(phone.card('Room 2')).toContainText('Diffusing');
  await phone.result.getByRole('button', { name: /^Retry/ }).click();
  await silence([rooms[0]], false);
  await expect(phone.card('Room 1')).toContainText(/OffLevel/);

  await phone.open('Room 2');
  await phone.tap(/^Activity, Switched on, Anna/);
  await expect.poll(() => historyOf(phone)).toEqual(['Switched on', 'Already off']);
});

it('says on Detail who switched it off, also by Put back or an order, and not who only asked again', async () => {
  const { stand, owner, rooms, phone } = await annasRooms();
  await phone.tap('All on (3)');
  await expect(phone.result).toContainText('3 on');
  await phone.tap('Put back');
  await expect(phone.result).toContainText('2 restored');
  await rooms[0].do('unplug');
  await stand.clock.skip(11 * MINUTE);
  await phone.tap('All off (3)');
  await expect(phone.result).toContainText('Room 1 offline');

  await phone.open('Room 2');
  await expect(phone.button(/^Activity, Switched off \(put back\), Anna/)).toBeVisible();
  await phone.tap('Back');
  await owner.put(`/machines/${rooms[0].id}/off-when-back`);
  await rooms[0].do('plug-in');
  await phone.open('Room 1');
  await expect(phone.button(/^Activity, Switched off, Anna · .*, Anna chose “when it's back”/)).toBeVisible();
});

it('calls today yesterday once midnight has passed', async () => {
  const { stand, rooms, phone } = await annasRooms({ start: '2027-01-04T23:00Z' });
  await openActivity(phone);
  await expect(phone.page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await stand.clock.skip(HOUR);
  // The phone learns of a skip with the next news.
  await rooms[0].set({ fault: 'fan' });
  await expect(phone.page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
});
