import { it } from 'vitest';
import { expect } from './harness';
import { cardNames, countTaps, hotel } from './hotel';

const listOf = async account => (await account.get('/machines')).body.machines;

async function withAllInView(phone, task) {
  for (const name of ['Select', 'Select all', 'More', task])
    await phone.tap(name);
}

it('finds the one machine of 40 that is on, in 1 tap', async () => {
  const { stand, owner, places } = await hotel();
  await places.Spa[3].do('press-button');
  const phone = await stand.phone(owner);
  await expect(phone.summary).toHaveText('1 on · 39 off');
  const taps = await countTaps(phone);

  await phone.tap('Show only 1 on');
  await expect(phone.card('Spa 4')).toBeInViewport({ ratio: 1 });
  expect(await cardNames(phone)).toEqual(['Spa 4']);
  expect(await taps()).toBe(1);
});

it('gives 40 machines the same typed schedule within 12 taps, and says how many it replaces', async () => {
  const { stand, owner, places, machines } = await hotel({ power: 'on' });
  const old = { start: '01:00', end: '02:00', workSec: 10, pauseSec: 60, days: [7], enabled: true };
  for (const { id } of places.Gym.slice(0, 2))
    await owner.put(`/machines/${id}/schedule`, { id: crypto.randomUUID(), slots: [old] });
  const phone = await stand.phone(owner);
  const taps = await countTaps(phone);

  await withAllInView(phone, 'Set a schedule');
  await phone.tap('Add slot');
  const typed = { 'Start': '07:30', 'End': '22:00', 'Work, seconds': '20', 'Pause, seconds': '200' };
  for (const [label, value] of Object.entries(typed)) {
    await phone.field(label).click();
    await phone.field(label).fill(value);
  }
  await phone.tap('Done');
  await expect(phone.sheet).toContainText('2 schedules will be replaced');
  await phone.tap('Apply to 40');
  await expect(phone.result).toContainText('40 saved');

  expect(await taps()).toBeLessThanOrEqual(12);
  for (const machine of machines)
    expect((await machine.state()).slots).toMatchObject([{ start: '07:30', end: '22:00', workSec: 20, pauseSec: 200 }]);
});

it('shares 40 machines with one guest within 8 taps', async () => {
  const { stand, owner } = await hotel();
  const guest = await stand.signUp();
  const phone = await stand.phone(owner);
  const taps = await countTaps(phone);

  await withAllInView(phone, 'Share with a guest');
  await phone.field('Guest\'s e-mail').click();
  await phone.field('Guest\'s e-mail').fill(guest.email);
  await phone.tap('Share');
  await expect(phone.sheet).toContainText('40 machines shared');
  await phone.tap('Done');
  await phone.tap('Close selection');
  await expect(phone.button('All on (40)')).toBeVisible();

  expect(await taps()).toBeLessThanOrEqual(8);
  expect(await listOf(guest)).toHaveLength(40);
});

it('finds the 10 of 40 that are low on oil and resets them to full, within 6 taps', async () => {
  const { stand, owner, places, machines } = await hotel();
  const isLow = index => index % 4 === 0;
  await Promise.all(machines.map((machine, index) =>
    machine.do('work', { level: 10, seconds: isLow(index) ? 18_000 : 10_000 })));
  const phone = await stand.phone(owner);
  const taps = await countTaps(phone);

  await places.Bar[1].do('unplug');
  for (const name of ['Needs attention (11)', 'Select Low or out of oil', 'More', 'Reset oil to full', 'Reset to full'])
    await phone.tap(name);
  await expect(phone.toast).toContainText('10 reset to full');

  expect(await taps()).toBeLessThanOrEqual(6);
  const oil = new Map((await listOf(owner)).map(({ id, oilPercent }) => [id, oilPercent]));
  expect(machines.map(({ id }) => oil.get(id))).toEqual(machines.map((_, index) => (isLow(index) ? 100 : 50)));
  await expect(phone.button('Remove filter: Needs attention (1)')).toBeVisible();
});
