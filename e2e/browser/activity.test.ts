import { randomUUID } from 'node:crypto';
import { it } from 'vitest';
import { greenTick, hotelAtClosingTime, passDeadline, silence } from './closing-time';
import { expect } from './harness';
import { countTaps, hotel, powersOf, tab } from './hotel';

const levelsOf = machines => Promise.all(machines.map(async machine => (await machine.state()).intensity));
const entries = ({ page }) => page.getByTestId('activity-entry').filter({ visible: true });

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
  await expect(phone.result).toContainText('39 put back');
  await expect(greenTick(phone)).toBeVisible();
  expect(await powersOf(machines)).toEqual(before);
  expect(await taps()).toBe(1);
});

it('opens as it was before closing, in three taps on another phone, and skips what changed since', async () => {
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
  await morning.tap('Activity');
  await morning.tap(/^40 machines, Switched off/);
  await expect(morning.sheet).toContainText('Skips 1 changed since.');
  await morning.tap('Put back 38 machines');
  await expect(morning.result).toContainText('38 put back · 1 changed since');
  expect(await powersOf(machines)).toEqual(before);
  expect(await taps()).toBe(3);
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
  async function setAllToTen() {
    for (const button of ['Select', 'Select all', 'Level'])
      await phone.tap(button);
    const slider = phone.page.getByRole('slider');
    const { width, height } = await slider.boundingBox();
    await slider.click({ position: { x: width - 5, y: height / 2 } });
    await phone.tap('Set level 10');
    await expect(phone.result).toContainText('5 at level 10');
  }

  await setAllToTen();
  await phone.tap('Put back');
  await expect(phone.result).toContainText('5 put back');
  expect(await levelsOf(bar)).toEqual(levels);

  await setAllToTen();
  await phone.tap('Activity');
  await expect(entries(phone).nth(1)).toContainText('Put back');
  await entries(phone).first().click();
  await phone.tap('Put back 5 machines');
  await expect(phone.result).toContainText('5 put back');
  expect(await levelsOf(bar)).toEqual(levels);
});

it('tells in one tap who switched the lobby off, when, and how it ended, and follows what happens next', async () => {
  const closing = await hotelAtClosingTime();
  const { stand, owner, places: { Lobby: lobby } } = closing;
  await owner.patch('/me', { displayName: 'Anna' });
  const [annasPhone, phone] = [await stand.phone(owner), await stand.phone(owner)];
  await silence([lobby[0]]);
  await tab(annasPhone, 'Lobby').click();
  await annasPhone.tap('All off (5)');
  await passDeadline(closing, 1);

  const taps = await countTaps(phone);
  await phone.tap('Activity');
  await expect(phone.button(/Lobby, 5 machines, Off: 4\sdone · 1\snot confirmed, Anna/)).toContainText(/\d\d:\d\d/);
  expect(await taps()).toBe(1);
  await lobby[1].do('press-button');
  await expect(entries(phone).filter({ hasText: 'Lobby 2' })).toContainText(/Switched on.*Its own button/);

  await annasPhone.open('Lobby 2');
  await annasPhone.tap(/^Activity, Switched on, Its own button/);
  await expect(entries(annasPhone)).toHaveCount(2);
  await expect(entries(annasPhone).filter({ hasText: 'Anna' })).toContainText('Switched off');
});
