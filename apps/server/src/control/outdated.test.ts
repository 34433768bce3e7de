import { randomUUID } from 'node:crypto';
import { DAY, HOUR, isoTime } from '@scent/core';
import { describe, expect, it } from 'vitest';
import { floor, ON } from '../testing/floor';
import { heldAfter, WAIT } from '../testing/http-client';

const from = start => [{ start, end: '23:00', workSec: 15, pauseSec: 60, days: [1], enabled: true }];

describe('a save that names what it was made from', () => {
  it('is refused if another phone has saved since, though the machine has not answered yet', async () => {
    const { owner, machines: [machine], view } = await floor({});
    const save = (start, fields) => owner.put(`${machine.path}/schedule`, { slots: from(start), ...fields });
    machine.conditions.withholdAcks = true;
    await save('08:00', { basedOn: 0, clientId: 'a' });
    expect(await save('09:00', { basedOn: 0, clientId: 'b' }))
      .toMatchObject({ status: 409, body: { code: 'outdated' } });
    expect((await view(machine)).latest.schedule).toMatchObject({ payload: { slots: from('08:00') }, state: 'open' });

    expect((await save('08:30', { basedOn: 0, clientId: 'a' })).status, 'a phone knows its own').toBe(200);
    const basedOn = (await view(machine)).latest.schedule.order;
    expect((await save('09:00', { basedOn, clientId: 'b' })).status).toBe(200);
    expect((await save('10:00', {})).status, 'without it, the last one wins').toBe(200);
  });

  it('is taken from a guest who was never shown the earlier one', async () => {
    const { owner, machines: [machine], guest, timeOut } = await floor({});
    await owner.put(`${machine.path}/schedule`, { slots: from('08:00') }, WAIT);
    await timeOut();
    const late = await guest('Late', { canEditSchedule: true });
    expect((await late.put(`${machine.path}/schedule`, { slots: from('09:00'), basedOn: 0 })).status).toBe(200);
  });
});

describe('a guest\'s view has a higher version', () => {
  it('when their access is extended, in a poll and in an action\'s answer', async () => {
    const { rig, owner, machines: [machine], guest } = await floor({});
    const night = await guest('Night');
    const list = await night.get('/machines?only=fields');
    const endsAt = isoTime(rig.clock.now() + 2 * DAY);
    expect((await owner.post('/guests/extend', { guestEmail: night.email, endsAt })).status).toBe(204);

    const { machines, patches } = (await night.get('/machines?only=fields', heldAfter(list, 1))).body;
    const [news] = [...machines, ...patches];
    expect([news.grant.endsAt, news.version > list.body.machines[0].version]).toEqual([endsAt, true]);
    const tap = { ...ON, id: randomUUID(), machineIds: [machine.id], since: list.headers.get('ETag') };
    expect((await night.post('/actions', tap, WAIT)).body.results[0].machine.grant).toMatchObject({ endsAt });
  });

  it('when one grant follows another', async () => {
    const { rig, owner, machines: [machine], guest, unplug, shows } = await floor({});
    await unplug(machine);
    const night = await guest('Night', { to: HOUR });
    await owner.post(`${machine.path}/grants`, rig.window(night, { from: HOUR, to: DAY, canEditSchedule: true }));
    rig.clock.jump(HOUR / 2);
    await shows(machine, { online: false });
    const [first] = (await night.get('/machines')).body.machines;
    rig.clock.jump(HOUR);
    const [second] = (await night.get('/machines')).body.machines;
    expect([second.grant.canEditSchedule, second.version > first.version]).toEqual([true, true]);
  });
});
