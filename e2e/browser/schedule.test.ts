import { randomUUID } from 'node:crypto';
import { DAY, isoTime, MINUTE } from '@scent/core';
import { it } from 'vitest';
import { DEMO_ACCOUNT } from '../../apps/server/src/stand-in/demo-data';
import { expect, standIn } from './harness';
import { ownerWithMachine } from './owner-with-machine';

const EVENING = { start: '18:00', end: '20:00', workSec: 15, pauseSec: 120, days: [6, 7], enabled: true };

async function addSlot(phone, times) {
  await phone.tap('Add slot');
  await phone.fill(times);
  await phone.tap('Done');
}

it('overlapping slots are marked and block the save; a failed save keeps what was typed', async () => {
  const stand = await standIn({ start: '2027-01-11T06:00:00Z' });
  const { Reception } = await stand.demoMachines();
  const phone = await stand.phone(DEMO_ACCOUNT);
  await phone.open('Reception');
  await phone.tap(/^Schedule/);
  await addSlot(phone, { Start: '9:00', End: '12:00' });
  await addSlot(phone, { Start: '22:00', End: '02:00' });
  await expect(phone.text(/End must be after start.*for early the next day/)).toBeVisible();
  await phone.fill({ Start: '11:00', End: '0:00' });
  await phone.tap('Done');
  await expect(phone.text('The marked slots overlap')).toBeVisible();
  await expect(phone.button(/^Edit slot 1/)).toContainText('Overlaps 11:00–24:00 on Monday');
  await expect(phone.button(/^Edit slot 2/)).toContainText('Overlaps 09:00–12:00 on Monday');
  await expect(phone.button('Save')).toBeDisabled();

  await phone.tap(/^Edit slot 2/);
  await phone.fill({ Start: '12:00' });
  await phone.tap('Done');
  await Reception.set({ withholdAcks: true });
  await phone.tap('Save');
  await expect(phone.toast).toContainText('Machine didn\'t respond');
  await expect(phone.text('12:00–24:00')).toBeVisible();

  await Reception.set({ withholdAcks: false });
  await phone.tap('Save');
  await expect(phone.toast).toContainText('Schedule saved');
  expect((await Reception.state()).slots).toMatchObject([
    { start: '09:00', end: '12:00' },
    { start: '12:00', end: '24:00' },
  ]);

  for (const _slot of [2, 1]) {
    await phone.tap(/^Edit slot 1/);
    await phone.tap('Delete slot');
  }
  await expect(phone.sheet).toContainText('will work all day');
  await phone.tap('Cancel');
  await phone.tap('Back');
  await phone.tap('Discard changes');
  await expect(phone.text(/Starts today 09:00/)).toBeVisible();
});

async function onSchedule() {
  const made = await ownerWithMachine();
  await made.phone.open('Hall');
  await made.phone.tap(/^Schedule/);
  return made;
}

it('says that a machine that is off won\'t run its schedule, and offers to switch it on', async () => {
  const { machine, phone } = await onSchedule();
  await addSlot(phone, {});
  await phone.tap('Save');
  await expect(phone.text('The machine is off, so this schedule won\'t run')).toBeVisible();
  await phone.tap('Switch on');
  await expect.poll(machine.state).toMatchObject({ power: 'on', slots: [{ start: '09:00' }] });
  await expect(phone.text('won\'t run')).toBeHidden();
});

it('asks before it replaces a schedule that changed meanwhile, and before it discards slots', async () => {
  const { owner, machine, phone } = await onSchedule();
  await phone.tap('Add slot');
  await owner.put(`/machines/${machine.id}/schedule`, { slots: [EVENING] });
  await expect(phone.page.getByText('18:00–20:00', { exact: true })).toBeAttached();
  await phone.tap('Done');

  await phone.tap('Discard changes');
  await expect(phone.sheet).toContainText('Discard your changes?');
  await phone.tap('Cancel');
  await phone.tap('Save');
  await expect(phone.sheet).toContainText('It is now: Sat, Sun 18:00–20:00');
  expect((await machine.state()).slots).toEqual([EVENING]);
  await phone.tap('Replace with mine');
  await expect.poll(machine.state).toMatchObject({ slots: [{ start: '09:00' }] });
});

it('fits the seven days on one row of a small phone, each large enough for a thumb', async () => {
  const { phone } = await onSchedule();
  await phone.page.setViewportSize({ width: 320, height: 568 });
  await phone.tap('Add slot');
  const days = phone.sheet.getByRole('checkbox');
  await expect(days).toHaveCount(7);
  const boxes = await days.evaluateAll(all => all.map(day => day.getBoundingClientRect().toJSON()));
  expect(new Set(boxes.map(({ top }) => top)).size).toBe(1);
  expect(Math.min(...boxes.flatMap(({ width, height }) => [width, height]))).toBeGreaterThanOrEqual(44);
  expect(boxes.filter(({ left, right }) => left < 0 || right > 320)).toEqual([]);
});

it('shows the slots of a missed save with its mark after a restart, and can send them again', async () => {
  const { stand, owner, machine, phone } = await onSchedule();
  await machine.do('unplug');
  await stand.clock.skip(11 * MINUTE);
  await addSlot(phone, { Start: '06:15' });
  await phone.tap('Save');
  await expect(phone.text(/^Schedule not saved/)).toBeVisible();

  async function openSchedule(on) {
    await on.open('Hall');
    await on.tap(/^Schedule,/);
  }
  await phone.page.reload();
  await openSchedule(phone);
  await expect(phone.text('06:15–17:00')).toBeVisible();
  await expect(phone.text(/^Schedule not saved/)).toBeVisible();

  const guest = await stand.signUp();
  const window = { startsAt: isoTime(stand.clock.now()), endsAt: isoTime(stand.clock.now() + DAY) };
  await owner.post(`/machines/${machine.id}/grants`, { guestEmail: guest.email, canEditSchedule: false, ...window });
  const guestsPhone = await stand.phone(guest);
  await openSchedule(guestsPhone);
  await expect(guestsPhone.text('No slots')).toBeVisible();

  await machine.do('plug-in');
  await expect.poll(async () => (await owner.get('/machines')).body.machines[0].connected).toBe(true);
  await phone.tap('Save');
  await expect.poll(machine.state).toMatchObject({ slots: [{ start: '06:15' }] });
  await expect(phone.text(/^Schedule not saved/)).toBeHidden();
});

it('asks a phone whose news is late before it replaces another\'s slots, and discards only its own', async () => {
  const { stand, owner, machine, phone } = await onSchedule();
  await machine.do('unplug');
  await stand.clock.skip(11 * MINUTE);
  await addSlot(phone, { Start: '06:15' });
  let letNewsThrough;
  const news = new Promise(resolve => letNewsThrough = resolve);
  await phone.page.route(/\/machines\?/, async (route) => {
    await news;
    await route.continue();
  });
  // This ends the poll that is under way, so that the next one is held up.
  await Promise.all([phone.page.waitForRequest(/\/machines\?/), owner.patch('/me', { displayName: 'Anna' })]);
  await owner.put(`/machines/${machine.id}/schedule`, { slots: [EVENING] });
  const missed = async () => (await owner.get('/machines')).body.machines[0].missed;
  await Promise.all([phone.page.waitForResponse(/\/actions/), phone.tap('Save')]);
  letNewsThrough();

  await expect(phone.sheet).toContainText('It is now: Sat, Sun 18:00–20:00');
  await phone.tap('Cancel');
  await expect(phone.text('06:15–17:00')).toBeVisible();
  await phone.tap('Discard changes');
  await phone.sheet.getByRole('button', { name: 'Discard changes' }).click();
  await expect(phone.text('18:00–20:00')).toBeVisible();
  await expect(phone.text(/^Schedule not saved/)).toBeVisible();
  expect(await missed()).toMatchObject([{ payload: { slots: [EVENING] } }]);
});

it('asks before a mark\'s cross drops its slots, and never sends one that was deleted', async () => {
  const { stand, owner, machine, phone } = await onSchedule();
  await machine.do('unplug');
  await stand.clock.skip(11 * MINUTE);
  await addSlot(phone, { Start: '06:15' });
  await phone.tap('Save');
  await phone.tap('Dismiss');
  await expect(phone.sheet).toContainText('gone from every phone');
  await phone.tap('Cancel');

  await machine.do('plug-in');
  await expect.poll(async () => (await owner.get('/machines')).body.machines[0].connected).toBe(true);
  await phone.tap(/^Edit slot 1/);
  await phone.tap('Delete slot');
  await phone.sheet.getByRole('button', { name: 'Delete slot' }).click();
  await expect(phone.button('Retry')).toBeHidden();
  await phone.tap('Save');
  await expect.poll(async () => (await owner.get('/machines')).body.machines[0])
    .toMatchObject({ slots: [], missed: [], latest: { schedule: { payload: { slots: [] }, state: 'confirmed' } } });
});

it('shows a slot in the phone\'s own form, reads any digits, and says when a timer comes first', async () => {
  const stand = await standIn({ start: '2027-01-11T06:00:00Z' });
  const owner = await stand.signUp();
  const [machine] = await stand.addMachines(owner, { name: 'Hall', power: 'on' });
  const phone = await stand.phone(owner, { locale: 'en-US' });
  await phone.open('Hall');
  await phone.tap(/^Schedule/);
  await addSlot(phone, { 'Start': '٢١:٠٠', 'End': '12:00 AM', 'Work, seconds': '٢٥' });
  await phone.tap(/^Edit slot 1, 9:00\sPM–12:00\sAM/);
  await expect(phone.field('Start')).toHaveValue(/^9:00\sPM$/);
  await phone.tap('Done');
  await phone.tap('Save');
  await expect.poll(machine.state).toMatchObject({ slots: [{ start: '21:00', end: '24:00', workSec: 25 }] });

  const timer = { kind: 'pause', fromUtcMs: stand.clock.now() - MINUTE, untilUtcMs: stand.clock.now() + DAY };
  await owner.post(`/machines/${machine.id}/commands`, { id: randomUUID(), type: 'timer', payload: { timer } });
  await expect(phone.text(/^Paused until Tue .*comes before this schedule/)).toBeVisible();
});
