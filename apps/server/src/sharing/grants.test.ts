import { DAY, HOUR, isoTime, SECOND } from '@scent/core';
import { expect, it } from 'vitest';
import { heldAfter, power, WAIT } from '../testing/http-client';
import { codeIn, testServer } from '../testing/test-server';

async function scene() {
  const rig = await testServer();
  const { owner, machine } = await rig.ownerWithMachine();
  const share = (guest, window) => owner.post(`${machine.path}/grants`, rig.window(guest, window));
  return { rig, owner, machine, share };
}

const listOf = async user => (await user.get('/machines')).body;

it('waits for whoever registered the address to confirm it', async () => {
  const { rig, owner, machine, share } = await scene();
  expect((await share({ email: 'guest@example.com' })).body).toMatchObject({ state: 'pending', guestId: null });
  const guest = await rig.signUp('Guest@Example.com ');
  expect(await listOf(guest)).toMatchObject({ machines: [], awaitingConfirmation: true });

  await guest.post('/auth/confirm');
  await guest.post('/auth/confirm/complete', { code: codeIn(rig.mails[0]) });
  const machines = [{ id: machine.id, role: 'guest' }];
  expect(await listOf(guest)).toMatchObject({ machines, awaitingConfirmation: false });
  const { grants } = (await owner.get(`${machine.path}/grants`)).body;
  expect(grants).toMatchObject([{ state: 'active', guestId: guest.id }]);
});

it('gives a guest the fault, and not the coordinates, the alerts or other guests\' addresses', async () => {
  const { rig, owner, machine, share } = await scene();
  const guest = await rig.confirmedUser();
  await Promise.all([share(guest), share({ email: 'other.guest@example.com' })]);
  await owner.patch(machine.path, { lat: 52.5, lng: 13.4 });
  machine.diffuser.setFault('pump');
  const machines = [{ fault: 'pump', lat: null, lng: null }];
  await expect.poll(() => listOf(guest)).toMatchObject({ unreadAlerts: 0, machines });
  expect((await guest.get('/machines')).text).not.toContain('@');
  expect((await listOf(owner)).unreadAlerts).toBe(1);
});

it('refuses overlapping windows for one guest, and takes ones that touch or replace a revoked one', async () => {
  const { rig, owner, machine } = await scene();
  const first = rig.window({ email: 'guest@example.com' });
  const post = changes => owner.post(`${machine.path}/grants`, { ...first, ...changes });
  const answers = await Promise.all([post(), post({ canEditSchedule: true })]);
  expect(answers.map(({ body }) => body.code ?? 'ok').sort()).toEqual(['grant_overlaps', 'ok']);
  expect((await post({ startsAt: first.endsAt, endsAt: isoTime(Date.parse(first.endsAt) + DAY) })).status).toBe(200);
  await owner.delete(`${machine.path}/grants/${answers.find(({ body }) => body.id).body.id}`);
  expect((await post()).status).toBe(200);
});

it.each([0, HOUR])('answers a repeat with the grant that it gave, which starts in %i ms', async (from) => {
  const { rig, owner, machine } = await scene();
  const request = rig.window({ email: 'guest@example.com' }, { from });
  const first = await owner.post(`${machine.path}/grants`, request);
  rig.clock.jump(20 * SECOND);
  expect((await owner.post(`${machine.path}/grants`, request)).body).toEqual(first.body);
  expect((await owner.post('/grants', { ...request, machineIds: [machine.id] })).body.results[0].ok).toBe(true);
  expect(await rig.rows('grants')).toHaveLength(1);
});

it('shows a guest nothing from before the grant was given, whatever its start', async () => {
  const { rig, owner, machine, share } = await scene();
  const guest = await rig.confirmedUser();
  await owner.post(`${machine.path}/commands`, power('on'), WAIT);
  const [entry] = (await owner.get('/activity')).body.entries;
  rig.clock.jump(SECOND);

  expect((await share(guest, { from: -30 * DAY })).body.state).toBe('active');
  expect((await guest.get('/activity')).body.entries).toEqual([]);
  expect((await guest.get(`/activity/${entry.id}`)).status).toBe(404);
  expect((await listOf(guest)).machines[0].latest).toEqual({});
});

it('wakes the guest\'s poll when a grant starts and when it ends', async () => {
  const { rig, share } = await scene();
  const guest = await rig.confirmedUser();
  await share(guest, { from: 5 * SECOND, to: 15 * SECOND });
  let last = await guest.get('/machines');
  for (const [skipped, count] of [[5, 1], [10, 0]]) {
    const poll = guest.get('/machines', heldAfter(last, 25));
    await rig.clock.skip(skipped * SECOND);
    last = await poll;
    expect(last.body.machines).toHaveLength(count);
  }
});

it.each(['ends', 'is revoked'])('fails the guest\'s open command when access %s', async (how) => {
  const { rig, owner, machine, share } = await scene();
  const guest = await rig.confirmedUser();
  const grant = (await share(guest, { to: how === 'ends' ? 6 * SECOND : HOUR })).body;
  machine.conditions.withholdAcks = true;
  await guest.post(`${machine.path}/commands`, power('on'));
  await (how === 'ends' ? rig.clock.skip(6 * SECOND) : owner.delete(`${machine.path}/grants/${grant.id}`));
  await expect.poll(() => rig.rows('commands')).toMatchObject([{ state: 'failed', reason: 'access_expired' }]);
  machine.conditions.withholdAcks = false;
  await rig.clock.skip(4 * SECOND);
  expect(machine.flash.power).toBe('off');
});
