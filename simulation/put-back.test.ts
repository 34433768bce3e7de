import { SECOND } from '@scent/core';
import { describe, expect, it } from 'vitest';
import { isSuccess } from '../apps/mobile/src/stores/machines/group';
import { activityDetail, listActivity } from '../apps/server/src/control/activity';
import { failedOn, idsOf, level, markOn, OFF, ON, powersOf, running } from './cases';
import { createWorld, OWNER } from './world';

const activityOf = async world => (await world.run(context => listActivity(context, OWNER, { limit: 50 }))).entries;

describe('put back', () => {
  it('gives five machines their own levels again, at once on the screen, as one action', async () => {
    const levels = [1, 3, 5, 7, 9];
    const { world, phone, machines } = await createWorld({ machines: levels.map(intensity => ({ intensity })) });
    phone.control.setGroup(idsOf(machines), level(5));
    await world.advance(100);
    phone.control.putBackGroup();
    expect(machines.map(machine => phone.entry(machine).shown.intensity)).toEqual(levels);
    await world.advance(100);
    expect(machines.map(({ flash }) => flash.intensity)).toEqual(levels);
    expect([phone.result.done, isSuccess(phone.result)]).toEqual([4, true]);
    expect(await activityOf(world)).toMatchObject([{ cause: 'put_back', count: 4, payload: {} }, { count: 5 }]);
  });

  it('skips and counts those that were changed since, and takes those that were away or unconfirmed', async () => {
    const { world, phone, machines } = await createWorld({ machines: 5 });
    const [, pressed, away, unheard, askedAnew] = machines;
    const other = await world.addPhone();
    away.disconnect();
    await world.advance(100);
    unheard.hop.up.lose();
    phone.control.setGroup(idsOf(machines), ON);
    await world.advance(100);
    away.reconnect();
    [1, 2].forEach(() => pressed.pressButton());
    await world.advance(11 * SECOND);

    // This phone hasn't heard of these two taps, so it is the server that must skip the machine.
    phone.hop.down.hold();
    for (const power of ['off', 'on']) {
      other.switch(askedAnew, power);
      await world.advance(100);
    }
    phone.control.putBackGroup();
    await world.advance(100);
    unheard.hop.up.clear();
    phone.hop.down.release();
    await world.advance(3 * SECOND);
    expect(powersOf(machines)).toEqual(['off', 'on', 'off', 'off', 'on']);
    expect(phone.result).toMatchObject({ done: 3, changed: 2, unknown: 0, failures: [] });
  });

  it('goes back to before the first try, after a double tap and a Retry', async () => {
    const { world, phone, machines } = await createWorld({ machines: running(3) });
    machines[2].hop.down.lose();
    phone.control.setGroup(idsOf(machines), OFF);
    await world.advance(SECOND);
    phone.control.setGroup(idsOf(machines), OFF);
    await world.advance(11 * SECOND);
    machines[2].hop.down.clear();
    phone.control.retryGroup();
    await world.advance(100);
    expect(await activityOf(world)).toMatchObject([{ count: 3, results: { done: 3, unconfirmed: 0 } }]);

    phone.control.putBackGroup();
    await world.advance(100);
    expect(powersOf(machines)).toEqual(['on', 'on', 'on']);
  });

  it('has outcomes of its own, and its Retry joins it', async () => {
    const { world, phone, machines } = await createWorld({ machines: [{ intensity: 2 }, { intensity: 3 }] });
    phone.control.setGroup(idsOf(machines), level(9));
    await world.advance(100);
    machines.forEach(machine => machine.hop.down.lose());
    phone.control.putBackGroup();
    await world.advance(11 * SECOND);
    expect(failedOn(phone)).toEqual(idsOf(machines));

    machines.forEach(machine => machine.hop.down.clear());
    phone.control.retryGroup();
    await world.advance(100);
    expect(machines.map(({ flash }) => flash.intensity)).toEqual([2, 3]);
    expect(await activityOf(world)).toMatchObject([{ cause: 'put_back', results: { done: 2 } }, { cause: null }]);
  });

  it('works from the activity on another phone, long after', async () => {
    const { world, phone, machines } = await createWorld({ machines: [{ power: 'on' }, { power: 'off' }] });
    phone.control.setGroup(idsOf(machines), OFF);
    await world.advance(100);
    phone.close();
    await world.restartServer();
    await world.advance(600 * SECOND);
    const [other, [{ id }]] = [await world.addPhone(), await activityOf(world)];
    other.control.putBackActivity(await world.run(context => activityDetail(context, OWNER, id)));
    await world.advance(100);
    expect(powersOf(machines)).toEqual(['on', 'off']);
  });

  it('withdraws an On that failed with its mark, and tells of no failure then or later', async () => {
    const { world, phone, machines } = await createWorld({ machines: 2 });
    machines[1].hop.down.lose();
    phone.control.setGroup(idsOf(machines), ON);
    await world.advance(11 * SECOND);
    phone.hop.down.hold();
    machines[1].hop.down.clear();
    machines[1].reconnect();
    await world.advance(100);
    phone.control.putBackGroup();
    await world.advance(100);
    phone.hop.down.release();
    await world.advance(3 * SECOND);
    expect(phone.result).toMatchObject({ done: 2, failures: [] });
    expect(markOn(phone, machines[1])).toBeUndefined();

    const told = phone.toasts.length;
    phone.control.dismissGroup();
    machines[1].pressButton();
    await world.advance(SECOND);
    expect(phone.toasts).toHaveLength(told);
  });

  it('takes every machine of a tap that never arrived, and was tried again on one card after another', async () => {
    const { world, phone, machines } = await createWorld({ machines: 2 });
    phone.hop.up.lose();
    phone.control.setGroup(idsOf(machines), ON);
    await world.advance(11 * SECOND);
    phone.hop.up.clear();
    await world.advance(10 * SECOND);
    for (const { id } of machines) {
      phone.control.retry([{ machineId: id, setting: ON }]);
      await world.advance(SECOND);
    }
    expect(powersOf(machines)).toEqual(['on', 'on']);
    phone.control.putBackGroup();
    await world.advance(100);
    expect(powersOf(machines)).toEqual(['off', 'off']);
  });

  it('is not offered while the action may still be on its way to the server', async () => {
    const { world, phone, machines } = await createWorld({ machines: 2 });
    phone.hop.up.hold();
    phone.control.setGroup(idsOf(machines), ON);
    phone.control.putBackGroup();
    expect(phone.state.group.actions[0].setting).toEqual(ON);
    phone.hop.up.release();
    await world.advance(100);
    expect(powersOf(machines)).toEqual(['on', 'on']);
  });
});
