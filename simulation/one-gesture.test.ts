import { HOUR, MINUTE, SECOND } from '@scent/core';
import { describe, expect, it } from 'vitest';
import { isSuccess } from '../apps/mobile/src/stores/machines/group';
import { whenBackOffer } from '../apps/mobile/src/stores/machines/machine-entry';
import { activityDetail, listActivity } from '../apps/server/src/control/activity';
import { giveOrders } from '../apps/server/src/control/misses';
import { failedOn, idsOf, isPoll, isSend, level, OFF, ON, powersOf, running } from './cases';
import { createWorld, OWNER } from './world';

const SCHEDULE = {
  type: 'schedule',
  payload: { slots: [{ start: '09:00', end: '10:00', workSec: 15, pauseSec: 60, days: [1], enabled: true }] },
};

const activityOf = async world => (await world.run(context => listActivity(context, OWNER, { limit: 50 }))).entries;
const detailOf = (world, { id }) => world.run(context => activityDetail(context, OWNER, id));
const levelsOf = machines => machines.map(({ flash }) => flash.intensity);
const lastSent = phone => phone.hop.up.sent.findLast(isSend).body;
const timer = timer => ({ type: 'timer', payload: { timer } });

function order(world, machines, power) {
  return world.run(context => giveOrders(context, { caller: OWNER, machineIds: idsOf(machines) }, power));
}

/** The last machine is unplugged, and the result of a tap on all of them says so. */
async function underFailedResult(settings, setting, unpluggedForMs = 0) {
  const made = await createWorld({ machines: settings });
  const dead = made.machines.at(-1);
  dead.unplug();
  await made.world.advance(100 + unpluggedForMs);
  made.phone.control.setGroup(idsOf(made.machines), setting);
  await made.world.advance(11 * SECOND);
  expect(failedOn(made.phone)).toEqual([dead.id]);
  return { ...made, dead };
}

it('makes a repeat an entry of its own, with its own before, if another phone asked in between', async () => {
  const { world, phone, machines } = await createWorld({ machines: 2 });
  const other = await world.addPhone();
  for (const each of [phone, other, phone]) {
    each.control.setGroup(idsOf(machines), ON);
    await world.advance(100);
  }
  const details = await Promise.all((await activityOf(world)).map(entry => detailOf(world, entry)));
  expect(details.map(({ machines: [first] }) => first.before.power)).toEqual(['on', 'on', 'off']);
});

describe('under a result that still shows', () => {
  it('all on again is an action of its own, whose Put back returns only the one that was off', async () => {
    const { world, phone, machines } = await underFailedResult(4, ON);
    phone.switch(machines[0], 'off');
    await world.advance(MINUTE);
    phone.control.setGroup(idsOf(machines), ON);
    await world.advance(100);
    phone.control.putBackGroup();
    await world.advance(100);
    expect(powersOf(machines)).toEqual(['off', 'on', 'on', 'off']);
    expect((await activityOf(world)).map(({ count }) => count)).toEqual([2, 4, 1, 4]);
  });

  it('putting one section back touches only that section', async () => {
    const { world, phone, machines } = await underFailedResult(running(5), OFF);
    const section = machines.slice(0, 2);
    (await world.addPhone()).control.setGroup(idsOf(section), ON);
    await world.advance(100);
    phone.control.setGroup(idsOf(section), OFF);
    await world.advance(100);
    phone.control.putBackGroup();
    await world.advance(100);
    expect(powersOf(machines.slice(0, 4))).toEqual(['on', 'on', 'off', 'off']);
  });

  it('a tap on a card is a new entry, and leaves the closing its time', async () => {
    const { world, phone, machines } = await underFailedResult(running(3), OFF);
    const [closing] = await activityOf(world);
    (await world.addPhone()).switch(machines[0], 'on');
    await world.advance(100);
    phone.switch(machines[0], 'off');
    await world.advance(100);
    expect(await activityOf(world)).toMatchObject([{ count: 1 }, { count: 1 }, { id: closing.id, at: closing.at }]);
    expect(phone.result).toMatchObject({ done: 1, changed: 1 });
  });

  it('a card\'s tap for what its machine missed completes the result, which can still be put back', async () => {
    const { world, phone, machines, dead } = await underFailedResult(running(2), OFF);
    dead.plugIn();
    phone.switch(dead, 'off');
    await world.advance(SECOND);
    expect([isSuccess(phone.result), (await activityOf(world)).length]).toEqual([true, 2]);
    phone.control.putBackGroup();
    await world.advance(100);
    expect(powersOf(machines)).toEqual(['on', 'on']);
  });
});

describe('the very same tap', () => {
  it.each([
    ['joins the first within 10 s', { gapMs: 9 * SECOND, entries: 1 }],
    ['is a new action after them', { gapMs: 11 * SECOND, entries: 2 }],
    ['is a new action after any other tap', { gapMs: SECOND, between: level(2), entries: 3 }],
  ])('%s', async (_name, { gapMs, between, entries }) => {
    const { world, phone, machines } = await createWorld({ machines: [{ power: 'on' }, { power: 'off' }] });
    phone.control.setGroup(idsOf(machines), ON);
    await world.advance(gapMs);
    if (between)
      phone.control.set(machines[0].id, between);
    phone.control.setGroup(idsOf(machines).reverse(), ON);
    expect(lastSent(phone).machineIds).toHaveLength(2);
    await world.advance(100);
    expect(await activityOf(world)).toHaveLength(entries);
    phone.control.putBackGroup();
    await world.advance(100);
    expect(powersOf(machines)).toEqual(['on', entries === 1 ? 'off' : 'on']);
  });

  it('does not join across a sleep, in which the monotonic clock stood still', async () => {
    const { world, phone, machines } = await createWorld({ machines: 2 });
    phone.control.setGroup(idsOf(machines), ON);
    await world.advance(100);
    phone.leave({ asleep: true });
    await world.advance(MINUTE);
    phone.comeBack();
    phone.control.setGroup(idsOf(machines), ON);
    await world.advance(100);
    expect(await activityOf(world)).toHaveLength(2);
  });
});

describe('put back', () => {
  it('restores an Off that was ordered for when the machine is back', async () => {
    const { world, phone, machines, dead } = await underFailedResult(running(2), OFF, 11 * MINUTE);
    await order(world, [dead], 'off');
    phone.control.setGroup(idsOf(machines), ON);
    await world.advance(100);
    phone.control.putBackGroup();
    await world.advance(MINUTE);
    expect(phone.entry(dead).confirmed.offWhenBack).not.toBeNull();
    dead.plugIn();
    await world.advance(SECOND);
    expect([powersOf(machines), isSuccess(phone.result)]).toEqual([['off', 'off'], true]);
  });

  it('withdraws an On that is still open, from a machine that returns just after', async () => {
    const { world, phone, machines } = await createWorld({ machines: 2 });
    machines[1].unplug();
    await world.advance(100);
    phone.control.setGroup(idsOf(machines), ON);
    await world.advance(SECOND);
    phone.control.putBackGroup();
    await world.advance(SECOND);
    machines[1].plugIn();
    await world.advance(15 * SECOND);
    expect([machines[1].history, isSuccess(phone.result)]).toEqual([['off 5'], true]);
  });

  it('switches on in the morning what an order had switched off in the night', async () => {
    const { world, phone, machines, dead } = await underFailedResult(running(2), OFF, 11 * MINUTE);
    await order(world, [dead], 'off');
    phone.close();
    dead.plugIn();
    await world.advance(HOUR);
    phone.comeBack();
    await world.advance(100);
    const entries = await activityOf(world);
    expect([phone.state.group, entries]).toMatchObject([null, [{ results: { done: 2 } }]]);
    phone.control.putBackActivity(await detailOf(world, entries[0]));
    await world.advance(100);
    expect(powersOf(machines)).toEqual(['on', 'on']);
  });

  it.each([
    ['its result', ({ control }) => control.retryGroup()],
    ['the marks', ({ control, result }) => control.retry(result.failures)],
  ])('that was lost is one action when retried from %s after a restart, and is not offered again', async (_, retry) => {
    const { world, phone, machines } = await createWorld({ machines: [1, 3, 9].map(intensity => ({ intensity })) });
    phone.control.setGroup(idsOf(machines), level(5));
    await world.advance(100);
    phone.hop.up.lose(isSend);
    phone.control.putBackGroup();
    await world.advance(11 * SECOND);
    const lost = lastSent(phone);
    phone.hop.up.clear();
    phone.close();
    phone.comeBack();
    await world.advance(100);

    retry(phone);
    expect(lastSent(phone)).toMatchObject({ action: lost.action, joins: lost.id, machineIds: idsOf(machines) });
    await world.advance(100);
    phone.control.putBackGroup();
    await world.advance(100);
    expect([levelsOf(machines), isSuccess(phone.result)]).toEqual([[1, 3, 9], true]);
    expect(await activityOf(world)).toMatchObject([{ cause: 'put_back', count: 3 }, { cause: null, count: 3 }]);
  });

  it('finds the mix again after All on by accident and All off by reflex', async () => {
    const { world, phone, machines } = await createWorld({ machines: [{ power: 'on' }, { power: 'off' }] });
    for (const setting of [ON, OFF]) {
      phone.control.setGroup(idsOf(machines), setting);
      await world.advance(SECOND);
    }
    expect(phone.state.group.followsMix).toBe(true);
    const [, accident] = await activityOf(world);
    phone.control.putBackActivity(await detailOf(world, accident), { includeChanged: true });
    await world.advance(100);
    expect([powersOf(machines), isSuccess(phone.result)]).toEqual([['on', 'off'], true]);
  });
});

describe('retry', () => {
  it('joins the missed action from a mark on another phone', async () => {
    const { world, phone, dead } = await underFailedResult(running(2), OFF);
    const other = await world.addPhone();
    dead.plugIn();
    await world.advance(100);
    other.control.retry([{ machineId: dead.id, setting: OFF }]);
    await world.advance(100);
    expect(await activityOf(world)).toMatchObject([{ count: 2, results: { done: 2 } }]);
    expect(isSuccess(phone.result)).toBe(true);
  });

  it('gives way to an order while a machine is offline, and is offered again when it is back', async () => {
    const { world, phone, dead } = await underFailedResult(2, ON, 11 * MINUTE);
    const sent = lastSent(phone);
    phone.control.retryGroup();
    phone.control.retry([{ machineId: dead.id, setting: ON }]);
    expect([lastSent(phone), whenBackOffer(phone.entry(dead))]).toEqual([sent, 'on']);
    dead.plugIn();
    await world.advance(100);
    expect([phone.result.failures[0].canRetry, phone.entry(dead).missed.power.canRetry]).toEqual([true, true]);
  });

  it('repeats both a schedule and its "switch on", and is no success before both are done', async () => {
    const { world, phone, machines } = await createWorld({ machines: [{ power: 'on' }, {}, {}] });
    machines[2].hop.down.lose();
    phone.control.setGroup(idsOf(machines), SCHEDULE, { machineIds: idsOf(machines.slice(1)), setting: ON });
    await world.advance(11 * SECOND);
    expect(phone.result).toMatchObject({ done: 2, failures: [{ setting: SCHEDULE }, { setting: ON }] });

    machines[2].hop.down.lose(({ type }) => type === 'power');
    phone.control.retryGroup();
    await world.advance(11 * SECOND);
    expect(phone.result).toMatchObject({ done: 2, failures: [{ setting: ON }] });
    machines[2].hop.down.clear();
    phone.control.retryGroup();
    await world.advance(100);
    expect([phone.result.done, powersOf(machines), phone.toasts]).toEqual([3, ['on', 'on', 'on'], []]);
    expect(await activityOf(world)).toHaveLength(2);
  });

  it.each(['phone', 'machine'])('of slots lost on the %s\'s link does not overwrite newer ones', async (lostOn) => {
    const { world, phone, machine } = await createWorld();
    const mine = { type: 'schedule', payload: { slots: [{ ...SCHEDULE.payload.slots[0], days: [2] }] } };
    const lane = lostOn === 'phone' ? phone.hop.up : machine.hop.down;
    lane.lose(message => !isPoll(message));
    phone.control.set(machine.id, mine, { basedOn: 0 });
    await world.advance(11 * SECOND);
    lane.clear();
    phone.hop.down.hold();
    (await world.addPhone()).control.set(machine.id, SCHEDULE);
    await world.advance(100);
    phone.control.retry([{ machineId: machine.id, setting: mine }]);
    await world.advance(100);
    phone.hop.down.release();
    await world.advance(SECOND);
    expect(machine.flash.slots).toEqual(SCHEDULE.payload.slots);
    expect(phone.entry(machine).refused).toMatchObject({ schedule: { setting: mine, reason: 'outdated' } });
    expect(phone.entry(machine).missed).toEqual({});
  });
});

describe('a result with a failure', () => {
  it.each([
    ['in front', () => {}],
    ['asleep', phone => phone.leave({ asleep: true })],
    ['closed', phone => phone.close()],
  ])('leaves after 10 minutes, with the app %s, and the mark stays', async (_how, leave) => {
    const { world, phone, dead } = await underFailedResult(running(2), OFF);
    await world.advance(9 * MINUTE);
    phone.control.retryGroup();
    await world.advance(11 * SECOND);
    leave(phone);
    expect(phone.state.group).not.toBeNull();
    await world.advance(38 * SECOND);
    phone.comeBack();
    expect([phone.state.group, phone.entry(dead).missed.power.setting]).toEqual([null, OFF]);
  });
});

describe('a timer', () => {
  it('that is refused for want of timers is counted apart, with no mark and no Retry', async () => {
    const { world, phone, machines } = await createWorld({ machines: [{}, { hasTimers: false }] });
    phone.control.setGroup(idsOf(machines), timer({ kind: 'off', atUtcMs: world.clock.now() + MINUTE }));
    await world.advance(100);
    expect(phone.result).toMatchObject({ done: 1, unsupported: 1, failures: [] });
    expect(phone.entry(machines[1]).missed).toEqual({});
    await world.advance(2 * MINUTE);
    expect(phone.result, 'one that ran its course is done').toMatchObject({ done: 1, changed: 0 });
  });

  it('that was missed loses its mark at its end, also without the server', async () => {
    const { world, phone, machine } = await createWorld();
    const untilUtcMs = world.clock.now() + 90 * SECOND;
    machine.hop.down.lose();
    phone.control.set(machine.id, timer({ kind: 'pause', fromUtcMs: world.clock.now(), untilUtcMs }));
    await world.advance(11 * SECOND);
    world.killServer();
    await world.advance(78 * SECOND);
    expect(phone.entry(machine).missed.timer).toBeDefined();
    await world.advance(1100);
    expect(phone.entry(machine).missed).toEqual({});
  });

  it('for a switch-off that was never sent becomes a missed Off at its time', async () => {
    const { world, phone, machine } = await createWorld({ machines: running(1) });
    phone.hop.up.lose(isSend);
    phone.control.set(machine.id, timer({ kind: 'off', atUtcMs: world.clock.now() + MINUTE }));
    await world.advance(11 * SECOND);
    phone.hop.up.clear();
    await world.advance(50 * SECOND);
    expect(Object.values(phone.entry(machine).missed)).toMatchObject([{ setting: OFF }]);
    phone.control.retry([{ machineId: machine.id, setting: OFF }]);
    await world.advance(100);
    expect([machine.flash.power, phone.entry(machine).missed]).toEqual(['off', {}]);
  });

  it('for a switch-off that was never sent still becomes a missed Off if the app was closed at its time', async () => {
    const { world, phone, machine } = await createWorld({ machines: running(1) });
    phone.hop.up.lose(isSend);
    phone.control.set(machine.id, timer({ kind: 'off', atUtcMs: world.clock.now() + MINUTE }));
    await world.advance(11 * SECOND);
    phone.close();
    await world.advance(2 * MINUTE);
    // Opened and closed again before the server's time is known.
    [1, 2].forEach(() => phone.close());
    phone.comeBack();
    await world.advance(100);
    expect(Object.values(phone.entry(machine).missed)).toMatchObject([{ setting: OFF }]);
  });
});
