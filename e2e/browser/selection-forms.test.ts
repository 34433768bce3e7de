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
  await expect(phone.button('Set on 3 machines')).toBeDisabled();

  await phone.tap('Copy from a machine');
  await phone.tap('Room 1, 18:00–20:00 (Sat, Sun)');
  await expect(phone.sheet).toContainText('1 schedule will be replaced');
  await phone.tap('Close');
  await phone.tap('Keep editing');
  await phone.page.getByRole('switch', { name: 'Switch on the 3 that are off' }).click();
  await phone.tap('Set on 3 machines');
  await expect(phone.result).toContainText('3 saved');
  for (const machine of machines)
    await expect.poll(machine.state).toMatchObject({ power: 'on', slots: [EVENING] });
});

it('offers On after a refill to just the machines that an empty bottle stopped', async () => {
  const { machines, phone, withAll } = await threeRooms();
  for (const machine of machines.slice(0, 2))
    await machine.do('work', { level: 10, seconds: 20_000 });
  await expect(phone.toast).toBeVisible();
  await expect(phone.card('Room 2')).toContainText('Out of oil');
  await expect(phone.toast).toBeHidden();
  await withAll('Mark as refilled');
  await phone.tap('Reset to full');
  await expect(phone.toast).toContainText('3 marked as refilled · 2 still off');
  await phone.tap('Switch on');
  await expect.poll(() => powersOf(machines)).toEqual(['on', 'on', 'off']);
});
