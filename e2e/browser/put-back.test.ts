import { MINUTE } from '@scent/core';
import { it } from 'vitest';
import { greenTick, hotelAtClosingTime, marks, passDeadline, silence } from './closing-time';
import { expect, standIn } from './harness';
import { hotel, powersOf } from './hotel';

async function namesOn(machines) {
  return (await Promise.all(machines.map(machine => machine.state())))
    .filter(({ power }) => power === 'on')
    .map(({ name }) => name);
}

const activityOf = async owner => (await owner.get('/activity')).body.entries;

async function goOffline({ stand }, machines) {
  await Promise.all(machines.map(machine => machine.do('unplug')));
  await stand.clock.skip(11 * MINUTE);
}

it('puts back only what an accidental All on changed, under the result of an earlier one', async () => {
  const opening = await hotel();
  const { stand, owner, places, machines } = opening;
  await goOffline(opening, [places.Spa[4]]);
  const phone = await stand.phone(owner);
  await phone.tap('All on (40)');
  await expect(phone.result).toContainText('39 on · Spa 5 offline');
  await phone.power('Bar 1').click();
  await expect(phone.result).toContainText('38 on · Spa 5 offline · 1 changed since');

  await phone.tap('All on (40)');
  await expect(phone.result).toContainText('39 on · Spa 5 offline');
  // The second tap comes after the guard against double taps has ended.
  await phone.doubleTap(phone.button('Put back'), { gapMs: 1200 });
  await expect(phone.result).toContainText('1 restored');
  await expect(phone.button('Put back')).toBeHidden();
  await expect(phone.sheet).toBeHidden();
  expect([(await namesOn(machines)).length, (await places.Bar[0].state()).power]).toEqual([38, 'off']);
  expect((await activityOf(owner)).map(({ count }) => count)).toEqual([2, 40, 1, 40]);
});

it('retries a Put back that was lost as that Put back', async () => {
  const stand = await standIn();
  const owner = await stand.signUp();
  const rooms = await stand.addMachines(owner, { name: 'Room', count: 3 });
  const levels = () => Promise.all(rooms.map(async room => (await room.state()).intensity));
  for (const [index, intensity] of [1, 3, 9].entries()) {
    const command = { id: crypto.randomUUID(), type: 'intensity', payload: { intensity } };
    await owner.post(`/machines/${rooms[index].id}/commands`, command);
  }
  const phone = await stand.phone(owner);
  await expect(phone.card('Room 3')).toContainText('Level 9');
  for (const name of ['Select', 'Select all', 'Level'])
    await phone.tap(name);
  await phone.page.getByRole('slider').press('ArrowRight');
  await phone.tap(/^Set level/);
  await expect(greenTick(phone)).toBeVisible();

  await phone.page.route('**/actions/put-back', route => route.abort());
  await phone.tap('Put back');
  await expect(phone.result).toContainText('3 not sent');
  await phone.page.unrouteAll();
  await phone.result.getByRole('button', { name: 'Retry' }).click();
  await expect(phone.result).toContainText('3 restored');
  await expect(phone.button('Put back')).toBeHidden();
  expect(await levels()).toEqual([1, 3, 9]);
  expect((await activityOf(owner)).slice(0, 3)).toMatchObject([{ cause: 'put_back' }, { count: 3 }, { count: 1 }]);
});

it('leads from the result of a reflex All off back to the mix before the accident', async () => {
  const { stand, owner, places, machines } = await hotel();
  await places.Gym[0].do('press-button');
  const phone = await stand.phone(owner);
  await phone.tap('All on (40)');
  await expect(phone.result).toContainText('40 on');
  await expect(phone.button(/further back/)).toBeHidden();
  await phone.tap('All off (40)');
  await phone.tap('Go further back in Activity');
  await phone.tap(/^Switched on.*40 machines|^40 machines.*Switched on/);
  await phone.tap(/^Put back all 40 as they were at/);
  await expect(phone.result).toContainText('40 restored');
  expect(await namesOn(machines)).toEqual(['Gym 1']);
});

it('offers to switch a floor without power on when it is back, in place of a Retry that cannot work', async () => {
  const opening = await hotel();
  const { stand, owner, places: { Bar } } = opening;
  await goOffline(opening, Bar);
  const phone = await stand.phone(owner);
  await phone.tap('All on (40)');
  await expect(phone.result).toContainText('35 on · 5 offline');
  await expect(phone.button(/^Retry|\. Retry/)).toHaveCount(0);
  const orders = marks(phone).filter({ hasText: 'On when it\'s back' });
  await phone.tap(/Switch Bar 1 on when it's back/);
  await expect(orders).toHaveCount(1);
  await phone.tap('Switch on when they\'re back');
  await expect(orders).toHaveCount(5);

  await Promise.all(Bar.map(machine => machine.do('plug-in')));
  await expect(phone.result).toContainText('40 on');
  await expect(marks(phone)).toHaveCount(0);
  expect(await powersOf(Bar)).not.toContain('off');
});

it('retries both a schedule and its "switch on" for the machine that missed them', async () => {
  const stand = await standIn();
  const owner = await stand.signUp();
  const rooms = await stand.addMachines(owner, { name: 'Room', count: 3 });
  const phone = await stand.phone(owner);
  await rooms[2].do('unplug');
  for (const name of ['Select', 'Select all', 'More', 'Set a schedule', 'Add slot', 'Done'])
    await phone.tap(name);
  await phone.page.getByRole('switch', { name: 'Switch on the 3 that are off' }).click();
  await phone.tap('Apply to 3');
  await expect(phone.result).toContainText('2 of 3');
  await passDeadline({ stand, owner }, 1);
  await expect(phone.result).toContainText('2 saved · 2 on · Room 3 didn\'t respond');
  await phone.tap('Close selection');
  await expect(phone.card('Room 3')).toContainText('On, Schedule unconfirmed');

  await rooms[2].do('plug-in');
  await expect.poll(phone.heard).toContainEqual(expect.stringMatching(/^Room 3 is back\. On, Schedule /));
  await phone.result.getByRole('button', { name: 'Retry' }).click();
  await expect(phone.result).toContainText('3 saved · 3 on');
  expect(await rooms[2].state()).toMatchObject({ power: 'on', slots: [{}] });
});

it('takes a result with failures off the screen after 10 minutes, also across a restart', async () => {
  const closing = await hotelAtClosingTime();
  const phone = await closing.stand.phone(closing.owner);
  await silence([closing.bar[0]]);
  await phone.tap('All off (40)');
  await passDeadline(closing, 1);
  await expect(phone.result).toContainText('39 off · Bar 1 didn\'t respond');
  await phone.page.reload();
  await expect(phone.result).toBeVisible();
  await phone.page.clock.setSystemTime(Date.now() + 10 * MINUTE);
  await phone.page.reload();
  await expect(marks(phone)).toHaveCount(1);
  await expect(phone.result).toBeHidden();
});
