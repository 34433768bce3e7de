import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@scent/core';
import { describe, expect, it } from 'vitest';
import { floor, OFF, ON, timer } from '../testing/floor';
import { WAIT } from '../testing/http-client';

const RUNNING = { power: 'on' };

async function withTimers(...states) {
  const scene = await floor(...states);
  const { clock } = scene.rig;
  return {
    ...scene,
    clock,
    machine: scene.machines[0],
    pause: ms => timer({ kind: 'pause', fromUtcMs: clock.now(), untilUtcMs: clock.now() + ms }),
    boost: ms => timer({ kind: 'boost', untilUtcMs: clock.now() + ms, intensity: 9 }),
    offIn: ms => timer({ kind: 'off', atUtcMs: clock.now() + ms }),
  };
}

describe('a timer', () => {
  it('is left alone by All off and All on, and is done when it has run its course', async () => {
    const { clock, machine, tap, putBack, pause, view, shows, entries } = await withTimers(RUNNING);
    const asked = pause(2 * MINUTE);
    const pausing = await tap(asked);
    await tap(OFF);
    await tap(ON);
    expect(await view(machine)).toMatchObject({ ...asked.payload, hasTimers: true, power: 'on' });

    await clock.skip(2 * MINUTE);
    await shows(machine, { timer: null });
    expect((await entries()).at(-1)).toMatchObject({ type: 'timer', results: { done: 1 } });
    expect((await putBack(pausing)).endings).toEqual(['no_change']);
  });

  it('is put back to the one that it replaced, or to none if that has ended', async () => {
    const { clock, machine, tap, putBack, pause, boost } = await withTimers(RUNNING);
    const earlier = pause(2 * MINUTE);
    await tap(earlier);
    await putBack(await tap(boost(HOUR)));
    expect(machine.flash.timer).toEqual(earlier.payload.timer);

    const boosting = await tap(boost(HOUR));
    await clock.skip(2 * MINUTE);
    expect((await putBack(boosting)).endings).toEqual(['acked']);
    expect(machine.flash.timer).toBeNull();
  });

  it('is refused with no mark if it has ended, or the firmware has none', async () => {
    const { owner, machines, clock, tap, pause, offIn, view } = await withTimers({}, { hasTimers: false });
    expect((await tap(offIn(-1))).endings).toEqual(['ended', 'unsupported']);
    expect((await tap(pause(HOUR))).endings).toEqual(['acked', 'unsupported']);
    await clock.skip(MINUTE);
    expect(await view(machines[1])).toMatchObject({ hasTimers: false, timer: null, missed: [], latest: {} });
    const alone = await owner.post(`${machines[1].path}/commands`, { id: randomUUID(), ...pause(HOUR) }, WAIT);
    expect(alone).toMatchObject({ status: 409, body: { code: 'unsupported' } });
  });

  it('that is too long, or ends before it starts, is refused with its cause', async () => {
    const { tap, pause, boost, offIn } = await withTimers({});
    const tooLong = [pause(31 * DAY + MINUTE), boost(12 * HOUR + MINUTE), offIn(32 * DAY), pause(-MINUTE)];
    const answers = await Promise.all(tooLong.map(setting => tap(setting)));
    expect(answers.map(({ status, body }) => `${status} ${body.message}`)).toEqual([
      '400 payload.timer: A pause can end at most 31 days from now',
      '400 payload.timer: A boost can last at most 12 hours',
      '400 payload.timer: A switch-off can be at most 31 days from now',
      '400 payload.timer.untilUtcMs: End must be after start',
    ]);
  });

  it('that was missed is marked until its end', async () => {
    const { clock, machine, tap, pause, unplug, timeOut, shows } = await withTimers(RUNNING);
    await unplug(machine);
    await tap(pause(HOUR));
    await timeOut();
    await shows(machine, { missed: [{ type: 'timer' }] });
    clock.jump(HOUR);
    await shows(machine, { missed: [] });
  });
});

describe('a guest', () => {
  it('may pause within their window, boost only with schedules, and put back anything', async () => {
    const { machine, tap, putBack, pause, boost, guest } = await withTimers(RUNNING);
    const by = await guest('Night', { to: 2 * HOUR });
    const owners = boost(5 * HOUR);
    await tap(owners);
    expect((await tap(pause(3 * HOUR), { by })).endings).toEqual(['forbidden']);
    expect((await tap(boost(HOUR), { by })).endings).toEqual(['forbidden']);

    await putBack(await tap(pause(HOUR), { by }), { by });
    expect(machine.flash.timer).toEqual(owners.payload.timer);
    await tap(pause(HOUR), { by });
    await by.revoke();
    await tap(ON);
    expect(machine.flash.timer).toMatchObject({ kind: 'pause' });
  });
});

describe('a switch-off', () => {
  const byTimer = { ...OFF, source: 'server', cause: 'timer' };

  it('is booked to the timer and whoever set it, and Put back then skips the machine', async () => {
    const { clock, machine, tap, putBack, offIn, guest, shows, entries } = await withTimers({});
    const opening = await tap(ON);
    await tap(offIn(MINUTE), { by: await guest('Night') });
    await clock.skip(MINUTE);
    await shows(machine, { power: 'off', timer: null, missed: [], latest: { power: { state: 'confirmed' } } });

    expect(await entries(`?machineId=${machine.id}&changesOnly=true`))
      .toMatchObject([{ ...byTimer, by: 'Night', results: { done: 1 } }, { type: 'timer' }, ON]);
    expect((await putBack(opening)).endings).toEqual(['changed_since']);
  });

  it('that fell due in a power cut leaves no mark, is what was wanted, and comes before a later On', async () => {
    const { clock, machine, tap, offIn, unplug, shows, entries } = await withTimers(RUNNING);
    await tap(offIn(MINUTE));
    await unplug(machine);
    await clock.skip(2 * MINUTE);
    await shows(machine, { missed: [], latest: { power: { cause: 'timer' } } });

    expect((await tap(ON)).results[0].before).toEqual({ power: 'off' });
    machine.plugIn();
    await shows(machine, { power: 'on', timer: null, latest: { power: { ...ON, state: 'confirmed' } } });
    expect(machine.flash.power).toBe('on');
    expect(await entries()).toMatchObject([{ ...ON, results: { done: 1 } }, { ...byTimer, results: { done: 1 } }, {}]);
  });

  it('is not booked to the button when the server was down throughout, though a later press is', async () => {
    const { rig, clock, machine, tap, offIn, entries } = await withTimers(RUNNING);
    await tap(offIn(MINUTE));
    await rig.stop();
    await clock.skip(2 * MINUTE);
    expect(machine.flash.power).toBe('off');
    machine.diffuser.pressButton();
    await rig.start();
    await expect.poll(entries).toMatchObject([{ ...ON, source: 'machine' }, { ...byTimer, results: { done: 1 } }, {}]);
  });

  it('that was missed becomes a missed Off at its time, with an alert and an order', async () => {
    const { owner, clock, machine, tap, offIn, shows, entries } = await withTimers(RUNNING);
    machine.conditions.withholdAcks = true;
    await tap(offIn(2 * MINUTE));
    await clock.skip(MINUTE);
    await shows(machine, { missed: [{ type: 'timer' }] });
    await clock.skip(2 * MINUTE);
    await shows(machine, { missed: [OFF] });
    await expect.poll(async () => (await owner.get('/alerts')).body.alerts).toMatchObject([{ kind: 'missed' }]);

    machine.conditions.withholdAcks = false;
    await owner.put(`${machine.path}/off-when-back`);
    await shows(machine, { power: 'off', missed: [] });
    expect(await entries())
      .toMatchObject([{ ...byTimer, by: 'Host', results: { done: 1 } }, { results: { failed: 1 } }]);
  });
});
