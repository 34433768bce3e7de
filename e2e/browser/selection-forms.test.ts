import { it } from 'vitest';
import { expect, standIn } from './harness';
import { powersOf } from './hotel';

const EVENING = { start: '18:00', end: '20:00', workSec: 15, pauseSec: 120, days: [6, 7], enabled: true };

async function threeRooms() {
  const stand = await standIn();
  const owner = await stand.signUp();
  const machines = await stand.addMachines(owner, { name: 'Room', count: 3 });
  const phone = await stand.phone(owner);
  async function withAll(task) {
    for (const name of ['Select', 'Select all', 'More', task])
      await phone.tap(name);
  }
  return { owner, machines, phone, withAll };
}

it('copies one machine\'s schedule to a selection, and can switch on those that wouldn\'t run it', async () => {
  const { owner, machines, phone, withAll } = await threeRooms();
  await owner.put(`/machines/${machines[0].id}/schedule`, { slots: [EVENING] });
  await owner.put(`/machines/${machines[1].id}/schedule`, { slots: [{ ...EVENING, days: [1] }] });
  await withAll('Set a schedule');
  await expect(phone.sheet).toContainText('2 schedules will be replaced');
  await expect(phone.button('Apply to 3')).toBeDisabled();

  await phone.tap('Copy from a machine');
  await phone.tap('Room 1, Sat, Sun 18:00–20:00');
  await expect(phone.sheet).toContainText('1 schedule will be replaced');
  await phone.tap('Close');
  await phone.tap('Keep editing');
  await phone.page.getByRole('switch', { name: 'Switch on the 3 that are off' }).click();
  await phone.tap('Apply to 3');
  await expect(phone.result).toContainText('3 saved');
  for (const machine of machines)
    await expect.poll(machine.state).toMatchObject({ power: 'on', slots: [EVENING] });
});

it('offers On after a refill to just the machines that an empty bottle stopped', async () => {
  const { machines, phone, withAll } = await threeRooms();
  for (const machine of machines.slice(0, 2)) {
    await machine.do('press-button');
    await machine.do('work', { level: 10, seconds: 20_000 });
  }
  await expect(phone.toast).toBeVisible();
  await expect(phone.card('Room 2')).toContainText('Out of oil');
  await expect(phone.toast).toBeHidden();
  await withAll('Reset oil to full');
  await phone.tap('Reset to full');
  await expect(phone.toast).toContainText('2 reset to full · 2 still off');
  await phone.tap('Switch on');
  await expect.poll(() => powersOf(machines)).toEqual(['on', 'on', 'off']);
});

it('names the bottles that it resets, and leaves out one that isn\'t low until it is added', async () => {
  const { owner, machines, phone, withAll } = await threeRooms();
  const oilLeft = async () => (await owner.get('/machines')).body.machines.map(({ oilPercent }) => oilPercent).sort();
  await machines[0].do('work', { level: 10, seconds: 17_000 });
  await machines[1].do('work', { level: 10, seconds: 16_990 });
  await expect(phone.card('Room 1')).toContainText('Low oil 15 %');
  await expect(phone.card('Room 2')).toContainText('Oil 16 %');
  await withAll('Reset oil to full');
  await expect(phone.sheet).toContainText(/Reset 1 bottle to full.*Room 1.*Also reset 2 that aren't lowRoom 2, Room 3/);
  await phone.page.getByRole('switch', { name: /^Also reset/ }).click();
  await expect(phone.sheet).toContainText('Reset 3 bottles to full?');
  await phone.page.getByRole('switch', { name: /^Also reset/ }).click();
  await phone.tap('Reset to full');
  await expect.poll(oilLeft).toEqual([100, 100, 16]);
});

it('joins a place however its name is typed', async () => {
  const { owner, machines, phone } = await threeRooms();
  await owner.patch(`/machines/${machines[2].id}`, { place: 'Büro' });
  await expect(phone.card('Room 3')).toContainText('Büro');
  await phone.tap('Select');
  await phone.open('Room 1');
  await phone.tap('More');
  await phone.tap('Move to a place');
  await phone.fill({ Place: 'buro' });
  await phone.tap('Move');
  await expect(phone.card('Room 1')).toContainText('Büro');
});
