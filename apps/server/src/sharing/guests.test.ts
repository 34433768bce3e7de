import { randomUUID } from 'node:crypto';
import { DAY, HOUR, isoTime, SECOND } from '@scent/core';
import { describe, expect, it } from 'vitest';
import { insertMany } from '../db/many';
import { heldAfter, PASSWORD, power, WAIT } from '../testing/http-client';
import { pairedMachine } from '../testing/machines';
import { codeIn, testServer } from '../testing/test-server';

async function scene() {
  const rig = await testServer();
  const { owner, machine: hall } = await rig.ownerWithMachine();
  const spa = await pairedMachine(owner, { clock: rig.clock });
  await owner.patch(hall.path, { name: 'Hall' });
  const guest = await rig.confirmedUser();
  const share = (machines, window = {}) => (
    owner.post('/grants', { ...rig.window(window.guest ?? guest, window), machineIds: machines.map(({ id }) => id) })
  );
  const guests = async () => (await owner.get('/guests')).body.guests;
  const extend = (endsAt, window) => owner.post('/guests/extend', { guestEmail: guest.email, endsAt, window });
  return { rig, owner, guest, hall, spa, share, guests, extend, after: ms => isoTime(rig.clock.now() + ms) };
}

const listOf = async user => (await user.get('/machines')).body;
const reasonsIn = ({ body }) => body.results.map(({ ok, reason }) => (ok ? 'ok' : reason));

/** Stores grants directly, as making this many through the API would be slow. */
function seedGrants({ rig, owner }, count, fields) {
  const terms = { ownerId: owner.id, startsAt: 0, endsAt: rig.clock.now() + DAY, canEditSchedule: 0, revoked: 0 };
  const rows = Array.from({ length: count }, (_, index) => (
    { id: randomUUID(), machineId: `machine-${index}`, guestEmail: `${index}@example.com`, ...terms, ...fields }
  ));
  return insertMany(rig.context().db, 'grants', { rows });
}

describe('sharing many machines', () => {
  it('gives each its own outcome, and shares only what the caller owns', async () => {
    const { rig, owner, guest, hall, spa, share } = await scene();
    const [lent, foreign] = [await rig.ownerWithMachine(), await rig.ownerWithMachine()];
    await owner.post('/auth/confirm');
    await owner.post('/auth/confirm/complete', { code: codeIn(rig.mails.at(-1)) });
    await lent.owner.post(`${lent.machine.path}/grants`, rig.window(owner));
    await share([spa], { to: HOUR });

    const answer = await share([lent.machine, hall, spa, foreign.machine, { id: 'unknown' }]);
    expect(reasonsIn(answer)).toEqual(['forbidden', 'ok', 'grant_overlaps', 'not_found', 'not_found']);
    expect(answer.body.results[1]).toEqual({ machineId: hall.id, ok: true });
    expect((await listOf(guest)).machines.map(({ id }) => id).sort()).toEqual([hall.id, spa.id].sort());
  });

  it('refuses a bad request whole, with the cause', async () => {
    const { rig, owner, hall, share } = await scene();
    const unknown = count => Array.from({ length: count }, () => ({ id: randomUUID() }));
    const causeOf = async (...request) => (await share(...request)).body.message;
    expect(await causeOf([])).toContain('at least one machine');
    expect(await causeOf([hall, hall])).toContain('named twice');
    expect(await causeOf([hall, ...unknown(5000)])).toContain('at most 5000');
    expect(await causeOf([hall], { guest: owner })).toContain('your own address');
    expect(await causeOf([hall], { to: 366 * DAY })).toContain('within 365 days');
    expect(await rig.rows('grants')).toEqual([]);
    expect((await share([hall, ...unknown(4999)])).body.results).toHaveLength(5000);
  });

  it('has a budget of 50,000 machines a minute, apart from that for switching', async () => {
    const { owner, hall, share } = await scene();
    const unknown = Array.from({ length: 5000 }, () => ({ id: randomUUID() }));
    for (let requests = 0; requests < 10; requests++)
      expect((await share(unknown)).status).toBe(200);
    expect((await share([hall])).status).toBe(429);
    expect((await owner.post(`${hall.path}/commands`, power('on'))).status).toBeLessThan(300);
  });

  it('skips a machine that has 200 guests', async () => {
    const stage = await scene();
    await seedGrants(stage, 200, { machineId: stage.hall.id });
    expect(reasonsIn(await stage.share([stage.hall, stage.spa]))).toEqual(['limit_reached', 'ok']);
  });

  it('keeps at most 50,000 grants for an owner: ended ones make way, and then it refuses', async () => {
    const stage = await scene();
    await seedGrants(stage, 49_999);
    await seedGrants(stage, 1, { revoked: 1 });
    expect(reasonsIn(await stage.share([stage.hall, stage.spa]))).toEqual(['ok', 'limit_reached']);
    const refusal = await stage.owner.post(`${stage.spa.path}/grants`, stage.rig.window(stage.guest));
    expect(refusal.body.message).toContain('an account 50000');
    expect((await stage.rig.rows('grants')).length).toBe(50_000);
  });
});

describe('an owner\'s guests', () => {
  it('are listed by person, without ended access or another owner\'s', async () => {
    const { rig, guest, hall, spa, share, guests } = await scene();
    const other = await rig.ownerWithMachine();
    await other.owner.post(`${other.machine.path}/grants`, rig.window(guest));
    await share([hall], { guest: { email: 'past@example.com' }, to: HOUR });
    await share([hall], { guest: { email: 'zoë@müller.example' } });
    await share([hall, spa]);
    await share([spa], { from: 2 * DAY, to: 3 * DAY });
    rig.clock.jump(HOUR);

    const [listed, waiting, ...rest] = await guests();
    expect(listed).toMatchObject({ guestEmail: guest.email, guestId: guest.id, machineCount: 2, state: 'active' });
    expect(Date.parse(listed.endsAt) - Date.parse(listed.firstEndsAt)).toBeCloseTo(2 * DAY, -5);
    expect(waiting).toMatchObject({ guestEmail: 'zoë@müller.example', machineName: 'Hall', state: 'pending' });
    expect([rest, (await guest.get('/guests')).body.guests]).toEqual([[], []]);
  });

  it('lose current and future access at one go, open commands too, and nothing else', async () => {
    const { rig, owner, guest, hall, spa, share, guests } = await scene();
    const other = await rig.ownerWithMachine();
    await other.owner.post(`${other.machine.path}/grants`, rig.window(guest));
    await share([hall]);
    await share([spa], { from: DAY, to: 2 * DAY });
    await share([hall], { guest: { email: 'stays@example.com' } });
    hall.conditions.withholdAcks = true;
    await guest.post(`${hall.path}/commands`, power('on'));

    expect((await owner.post('/guests/revoke', { guestEmail: guest.email })).status).toBe(204);
    expect(await listOf(guest)).toMatchObject({ machines: [{ id: other.machine.id }], upcomingAccess: [] });
    expect(await rig.rows('commands')).toMatchObject([{ state: 'failed', reason: 'access_expired' }]);
    expect(await guests()).toMatchObject([{ guestEmail: 'stays@example.com' }]);
  });

  it('get a later end on all their machines, which their held poll hears of', async () => {
    const { guest, hall, spa, share, extend, after } = await scene();
    await share([hall], { to: HOUR });
    await share([spa]);
    const poll = guest.get('/machines?only=changes', heldAfter(await guest.get('/machines'), 20));
    const endsAt = after(5 * DAY);
    expect((await extend(endsAt)).status).toBe(204);
    expect((await poll).body.machines).toMatchObject([{ grant: { endsAt } }, { grant: { endsAt } }]);
  });

  it('keep their "Switch off when it\'s back" until the new end', async () => {
    const { rig, guest, hall, share, extend, after } = await scene();
    await share([hall], { to: HOUR });
    await guest.post(`${hall.path}/commands`, power('on'), WAIT);
    hall.conditions.withholdAcks = true;
    await guest.post(`${hall.path}/commands`, power('off'));
    await rig.clock.skip(11 * SECOND);
    await expect.poll(async () => (await guest.put(`${hall.path}/off-when-back`, {})).status).toBe(200);
    const until = after(DAY);
    await extend(until);
    expect((await listOf(guest)).machines).toMatchObject([{ offWhenBack: { until } }]);
  });

  it('keep a gap between two windows, and a window that is longer already', async () => {
    const { rig, hall, spa, share, extend, after } = await scene();
    await share([hall], { to: DAY });
    await share([hall], { from: 2 * DAY, to: 3 * DAY });
    await share([spa], { to: 9 * DAY });
    await extend(after(5 * DAY));
    const days = (await rig.rows('grants')).map(({ endsAt }) => Math.round((endsAt - rig.clock.now()) / DAY));
    expect(days.sort()).toEqual([1, 5, 9]);
  });

  it('have each window listed with its machines, and the current one extended alone', async () => {
    const { rig, hall, spa, share, guests, extend, after } = await scene();
    const tomorrow = after(DAY);
    for (const machine of [hall, spa]) {
      await share([machine], { to: HOUR });
      rig.clock.jump(SECOND);
    }
    await extend(tomorrow);
    await share([hall], { from: 20 * DAY, to: 30 * DAY });
    const [{ windows: [current, later] }] = await guests();
    expect(current).toMatchObject({ state: 'active', machineCount: 2, endsAt: tomorrow });
    expect(later).toMatchObject({ state: 'pending', machineCount: 1, machineName: 'Hall' });

    const endsAt = after(2 * DAY);
    for (const _try of ['first', 'repeated'])
      expect((await extend(endsAt, current)).status).toBe(204);
    expect((await guests())[0].windows).toEqual([{ ...current, endsAt }, later]);
    expect((await extend(after(3 * DAY), current)).body.code).toBe('outdated');
    expect((await extend(after(HOUR), later)).body.message).toContain('after the present one');
  });

  it('have access without a gap or an overlap when a window is extended over the next', async () => {
    const { hall, share, guests, extend, after } = await scene();
    await share([hall]);
    await share([hall], { from: 2 * DAY, to: 3 * DAY });
    const [{ windows: [current, later] }] = await guests();
    const endsAt = after(5 * DAY);
    for (const _try of ['first', 'repeated'])
      expect((await extend(endsAt, current)).status).toBe(204);
    expect((await guests())[0].windows).toEqual([{ ...current, endsAt: later.startsAt }, { ...later, endsAt }]);
  });

  it('can\'t be extended to earlier, beyond a year, or after the end', async () => {
    const { rig, hall, share, extend, after } = await scene();
    await share([hall]);
    expect((await extend(after(HOUR))).body.message).toContain('after the present one');
    expect((await extend(after(366 * DAY))).body.message).toContain('within 365 days');
    rig.clock.jump(DAY);
    expect((await extend(after(DAY))).body.message).toContain('has ended');
  });
});

describe('a guest who leaves an owner', () => {
  it('loses that owner\'s current and future access, and takes no more until they allow it', async () => {
    const { rig, owner, guest, hall, spa, share, guests } = await scene();
    const other = await rig.ownerWithMachine();
    await other.owner.post(`${other.machine.path}/grants`, rig.window(guest));
    await owner.patch('/me', { displayName: 'Anna' });
    expect((await guest.post('/guests/leave', { ownerId: owner.id })).status, 'nothing to leave yet').toBe(404);
    await share([hall]);
    await share([spa], { from: DAY, to: 2 * DAY });
    const anna = { ownerId: owner.id, displayName: 'Anna' };
    expect((await listOf(guest)).sharedBy).toContainEqual(anna);

    for (const _try of ['first', 'repeated'])
      expect((await guest.post('/guests/leave', { ownerId: owner.id })).status).toBe(204);
    const others = { machines: [{ id: other.machine.id }], sharedBy: [{ ownerId: other.owner.id }] };
    expect(await listOf(guest)).toMatchObject({ ...others, upcomingAccess: [] });
    expect([await guests(), (await guest.get('/guests/left')).body.owners]).toEqual([[], [anna]]);
    expect(reasonsIn(await share([hall, spa]))).toEqual(['declined', 'declined']);
    expect(reasonsIn(await share([hall], { guest: { email: 'another@example.com' } }))).toEqual(['ok']);

    await guest.delete(`/guests/left/${owner.id}`);
    expect(await listOf(guest)).toMatchObject(others);
    expect(reasonsIn(await share([hall]))).toEqual(['ok']);
  });

  it.each(['owner', 'guest'])('leaves no trace when the %s deletes their account', async (who) => {
    const stage = await scene();
    await stage.share([stage.hall]);
    await stage.guest.post('/guests/leave', { ownerId: stage.owner.id });
    expect(await stage.rig.rows('declines')).toHaveLength(1);
    await stage[who].post('/me/delete', { password: PASSWORD });
    expect(await stage.rig.rows('declines')).toEqual([]);
  });
});

it('tells a guest what is coming and from whom, but only once they have confirmed their address', async () => {
  const { rig, owner, hall, spa, share } = await scene();
  await owner.patch('/me', { displayName: 'Anna' });
  const guest = await rig.signUp();
  await share([hall, spa], { guest, from: 2 * DAY, to: 3 * DAY });
  await share([hall], { guest, from: HOUR });
  expect(await listOf(guest)).toMatchObject({ awaitingConfirmation: true, upcomingAccess: [] });

  await guest.post('/auth/confirm');
  await guest.post('/auth/confirm/complete', { code: codeIn(rig.mails.at(-1)) });
  const upcomingAccess = [{ from: 'Anna', machineCount: 1, machineName: 'Hall' }, { from: 'Anna', machineCount: 2 }];
  expect(await listOf(guest)).toMatchObject({ machines: [], upcomingAccess });
  rig.clock.jump(HOUR);
  expect(await listOf(guest)).toMatchObject({ machines: [{ name: 'Hall' }], upcomingAccess: [{ machineCount: 2 }] });
});
