import { DAY, HOUR, isoTime, MINUTE } from '@scent/core';
import { it } from 'vitest';
import { power } from '../../apps/server/src/testing/http-client';
import { codeIn, testServer } from '../../apps/server/src/testing/test-server';
import { expect, standIn } from './harness';
import { countTaps, hotel } from './hotel';
import { ownerWithMachine } from './owner-with-machine';
import { phoneUsing } from './phone-using';

const GUEST_FIELD = 'Guest\'s e-mail';

/** As a date and time field takes it. */
const typedTime = time => isoTime(time).slice(0, 16);

it('lets a guest control the machine without the owner\'s controls, and says so when that ends', async () => {
  const { stand, machine, phone } = await ownerWithMachine();
  const guest = await stand.signUp('Guest@Example.com ');
  const guestPhone = await stand.phone(guest);
  await phone.open('Hall');
  await phone.tap('Sharing');
  await phone.tap('Add guest');
  await phone.fill({ [GUEST_FIELD]: 'guest@example.com', End: '2020-01-01T10:00' });
  await phone.tap('Share');
  await expect(phone.text('End must be after start')).toBeVisible();
  await phone.fill({ End: typedTime(stand.clock.now() + 2 * MINUTE) });
  await phone.tap('Share');
  await phone.tap('Done');
  await expect(phone.text('Active')).toBeVisible();

  await expect(guestPhone.text('Shared with me')).toBeVisible();
  await expect(guestPhone.text(/until \d/i)).toBeVisible();
  await guestPhone.power('Hall').click();
  await expect.poll(machine.state).toMatchObject({ power: 'on' });
  await guestPhone.open('Hall');
  await expect(guestPhone.button(/^Schedule/)).toBeVisible();
  await expect(guestPhone.button(/Sharing|Settings|Remove|Name/)).toHaveCount(0);
  await guestPhone.tap(/^Oil/);
  await expect(guestPhone.text('Bottle capacity')).toBeVisible();
  await expect(guestPhone.button(/Reset|capacity/)).toHaveCount(0);

  await stand.clock.skip(2 * MINUTE);
  // On the page itself, as the screen reader's log keeps the same words for a while.
  const ended = guestPhone.page.getByRole('main').getByText('Your guest access to Hall has ended');
  await expect(guestPhone.text('No machines yet')).toBeVisible();
  await expect(ended).toBeVisible();
  expect(await guestPhone.page.evaluate(() => JSON.stringify(localStorage))).not.toContain(machine.id);
  const refused = await guest.post(`/machines/${machine.id}/commands`, power('off'));
  expect(refused).toMatchObject({ status: 403, body: { message: 'Access expired' } });
  await expect(phone.text('Expired')).toBeVisible();

  await phone.tap('Add guest');
  await phone.fill({ [GUEST_FIELD]: guest.email });
  await phone.tap('Share');
  await phone.tap('Done');
  await expect(guestPhone.card('Hall')).toBeVisible();
  await expect(ended).toBeHidden();

  // Revoked while the guest's app is closed.
  await expect.poll(() => guestPhone.page.evaluate(() => JSON.stringify(localStorage))).toContain(machine.id);
  await guestPhone.page.goto('about:blank');
  await phone.tap(/^Revoke access/);
  await phone.tap('Revoke');
  await expect(phone.text('Revoked')).toBeVisible();
  await guestPhone.page.goto(stand.url);
  await expect(ended).toBeVisible();
  await expect(guestPhone.card('Hall')).toBeHidden();
  await guestPhone.tap('Dismiss');
  await expect(ended).toBeHidden();
});

it('offers an invitation, and gives the next guest a fresh form that asks before it is lost', async () => {
  const { stand, phone } = await ownerWithMachine();
  await phone.page.evaluate(() => {
    navigator.share = async ({ text }) => void (window.sharedText = text);
  });
  const mayEdit = phone.page.getByRole('switch', { name: 'May edit the schedule' });
  const end = phone.page.getByLabel('End', { exact: true });
  const lateEnd = typedTime(stand.clock.now() + 30 * DAY);
  await phone.open('Hall');
  await phone.tap('Sharing');
  await phone.tap('Add guest');
  await phone.fill({ [GUEST_FIELD]: 'a@müller.example', End: lateEnd });
  await mayEdit.click();
  await phone.tap('Share');
  await phone.tap('Send invitation');
  const invitation = () => phone.page.evaluate(() => window.sharedText);
  await expect.poll(invitation).toContain(stand.url);
  expect(await invitation()).toContain('a@müller.example');
  expect(await invitation()).toContain('(UTC time)');
  await phone.tap('Done');

  await phone.tap('Add guest');
  await expect(phone.field(GUEST_FIELD)).toHaveValue('');
  await expect(mayEdit).not.toBeChecked();
  await expect(end).not.toHaveValue(lateEnd);
  await phone.fill({ [GUEST_FIELD]: 'a@xn--mller-kva.example' });
  await phone.tap('Share');
  await expect(phone.text('Not shared: this guest already has access')).toBeVisible();
  await phone.sheet.getByRole('button', { name: 'Close' }).click();
  await phone.tap('Keep editing');
  await expect(phone.field(GUEST_FIELD)).toHaveValue('a@xn--mller-kva.example');
});

it('has a guest confirm their address, even after leaving the sheet, and then shows what is coming', async () => {
  const rig = await testServer();
  const { owner, machine } = await rig.ownerWithMachine();
  const guest = await rig.signUp();
  await owner.patch('/me', { displayName: 'Anna' });
  await owner.patch(machine.path, { name: 'Hall' });
  await owner.post(`${machine.path}/grants`, rig.window(guest, { from: 2 * MINUTE }));
  const phone = await phoneUsing(await standIn(), rig.url);
  await phone.signIn(guest);

  await phone.tap('Confirm');
  await phone.tap('Send code');
  await expect(phone.text('A code is on its way')).toBeVisible();
  await phone.sheet.getByRole('button', { name: 'Close' }).click();
  await phone.tap('Confirm');
  await phone.tap('I already have a code');
  await phone.fill({ 'Code from the e-mail': codeIn(rig.mails[0]) });
  await phone.sheet.getByRole('button', { name: 'Confirm' }).click();
  const coming = phone.text(/^Anna has shared Hall with you, starting \d/);
  await expect(coming).toBeVisible();
  await expect(phone.text('ask its owner')).toBeHidden();
  await phone.tap('Details');
  await phone.tap('Hide for now');
  await expect(coming).toBeHidden();
  await phone.page.reload();
  await expect(coming).toBeVisible();

  await rig.clock.skip(2 * MINUTE);
  await expect(phone.card('Hall')).toBeVisible();
  await expect(coming).toBeHidden();
});

it('extends a guest\'s access to 40 machines at one go, and ends it in five taps', async () => {
  const { stand, owner, machines } = await hotel();
  const guest = await stand.signUp('guest@example.com');
  const now = stand.clock.now();
  const terms = { startsAt: isoTime(now), endsAt: isoTime(now + HOUR), canEditSchedule: false };
  await owner.post('/grants', { ...terms, guestEmail: guest.email, machineIds: machines.map(({ id }) => id) });
  const guestsEnds = async () => (await guest.get('/machines')).body.machines.map(({ grant }) => grant.endsAt);
  const phone = await stand.phone(owner);

  const newEnd = typedTime(now + 3 * DAY);
  await phone.tap('Menu');
  await phone.tap('Account');
  await phone.tap('Guests');
  await expect(phone.text(/^Active · .* and 39 more/)).toBeVisible();
  await phone.tap(/^Extend, guest@example.com/);
  await phone.fill({ 'New end': newEnd });
  await phone.tap('Extend');
  await expect(phone.sheet).toBeHidden();
  expect(await guestsEnds()).toEqual(Array.from({ length: 40 }).fill(`${newEnd}:00.000Z`));

  await phone.page.reload();
  await expect(phone.button('Menu')).toBeVisible();
  const taps = await countTaps(phone);
  for (const control of ['Menu', 'Account', 'Guests', 'Revoke access for guest@example.com', 'Revoke'])
    await phone.tap(control);
  await expect(phone.text('No guests')).toBeVisible();
  expect([await guestsEnds(), await taps()]).toEqual([[], 5]);
});

/** Anna, with the machines Hall and Spa, and a guest. */
async function annaAndGuest() {
  const stand = await standIn();
  const [owner, guest] = [await stand.signUp(), await stand.signUp('guest@example.com')];
  await owner.patch('/me', { displayName: 'Anna' });
  const [hall] = await stand.addMachines(owner, { name: 'Hall' });
  const [spa] = await stand.addMachines(owner, { name: 'Spa' });
  async function share({ id }, [from, to]) {
    const window = { startsAt: isoTime(stand.clock.now() + from), endsAt: isoTime(stand.clock.now() + to) };
    const terms = { guestEmail: guest.email, canEditSchedule: false, ...window };
    return (await owner.post(`/machines/${id}/grants`, terms)).body;
  }
  return { stand, owner, guest, hall, spa, share };
}

it('extends the current one of two windows, and tells the guest when the other is revoked', async () => {
  const { stand, owner, guest, hall, spa, share } = await annaAndGuest();
  await share(hall, [0, DAY]);
  const later = await share(spa, [20 * DAY, 30 * DAY]);
  const phone = await stand.phone(owner);
  const newEnd = typedTime(stand.clock.now() + 3 * DAY);
  for (const control of ['Menu', 'Account', 'Guests', /^Extend, guest@example.com, Active · Hall/])
    await phone.tap(control);
  await phone.fill({ 'New end': newEnd });
  await phone.tap('Extend');
  await expect(phone.sheet).toBeHidden();
  await expect(phone.text('Pending · Spa')).toBeVisible();
  const [{ windows }] = (await owner.get('/guests')).body.guests;
  expect(windows.map(({ endsAt }) => endsAt)).toEqual([`${newEnd}:00.000Z`, later.endsAt]);

  const guestPhone = await stand.phone(guest);
  await expect(guestPhone.text('Anna has shared Spa with you')).toBeVisible();
  await guestPhone.page.goto('about:blank');
  await owner.delete(`/machines/${spa.id}/grants/${later.id}`);
  await guestPhone.page.goto(stand.url);
  const cancelled = guestPhone.page.getByRole('main').getByText(/^Your guest access to Spa from .* has been cancelled/);
  await expect(cancelled).toBeVisible();
  await guestPhone.tap('Dismiss');
  await expect(cancelled).toBeHidden();
});

it('lets a guest leave an owner from the list, and take that back in Account', async () => {
  const { stand, guest, hall, spa, share } = await annaAndGuest();
  await share(hall, [0, DAY]);
  await share(spa, [DAY, 2 * DAY]);
  const phone = await stand.phone(guest);
  await phone.tap('Leave Anna\'s machines');
  await phone.tap('Leave');
  await expect(phone.text('No machines yet')).toBeVisible();
  await phone.tap('Dismiss');
  expect((await share(hall, [0, DAY])).code).toBe('declined');

  for (const control of ['Menu', 'Account', /^You left Anna's machines/, 'Allow'])
    await phone.tap(control);
  await expect(phone.button(/^You left/)).toBeHidden();
  expect((await share(hall, [0, DAY])).state).toBe('active');
  await phone.tap('Back');
  await expect(phone.card('Hall')).toBeVisible();
  await expect(phone.page.getByRole('main').getByText('has been cancelled')).toBeHidden();
});
