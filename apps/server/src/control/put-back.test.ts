import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE } from '@scent/core';
import { describe, expect, it } from 'vitest';
import { floor, level, OFF, ON } from '../testing/floor';

const RUNNING = { power: 'on' };

describe('putting back', () => {
  it('undoes tonight\'s All on and not last night\'s, though a dead machine still has that as its last', async () => {
    const { machines, tap, putBack, powers, unplug, timeOut, entries, shows } = await floor({}, {}, {});
    const [one, other, dead] = machines;
    await unplug(dead);
    await tap(ON);
    await timeOut();
    await tap(OFF, { on: [one] });
    const accident = await tap(ON);
    await shows(one, RUNNING);

    expect((await putBack(accident, { on: [one, other] })).endings).toEqual(['acked', 'no_change']);
    expect(powers()).toEqual(['off', 'on', 'off']);
    expect((await entries()).map(({ count }) => count)).toEqual([1, 3, 1, 3]);
  });

  it('withdraws an On that is still open, so a machine that returns just then stays off', async () => {
    const { machines: [away], tap, putBack, powers, unplug, shows } = await floor({});
    await unplug(away);
    const accident = await tap(ON);
    await putBack(accident);
    away.plugIn();
    await shows(away, { latest: { power: { ...OFF, state: 'confirmed' } }, missed: [] });
    expect(powers()).toEqual(['off']);
  });

  it('never starts a machine for an old missed On', async () => {
    const { rig, machines: [away], tap, putBack, unplug } = await floor({});
    await unplug(away);
    await rig.clock.skip(11 * MINUTE);
    await tap(ON);
    const closing = await tap(OFF);
    expect(closing.results[0].before).toEqual({ power: 'off' });
    expect((await putBack(closing)).endings).toEqual(['no_change']);
  });

  it('restores an order with its giver and its end, while the giver has access', async () => {
    const { rig, owner, machines: [away], tap, putBack, powers, unplug, view, shows, guest } = await floor(RUNNING);
    const night = await guest('Night', { to: 5 * HOUR });
    await unplug(away);
    await rig.clock.skip(11 * MINUTE);
    await tap(OFF);
    const { offWhenBack } = (await night.put(`${away.path}/off-when-back`)).body;

    const accident = await tap(ON);
    expect([accident.endings, (await view(away)).offWhenBack]).toEqual([['offline'], null]);
    await putBack(accident);
    expect((await night.get('/machines')).body.machines[0].offWhenBack).toEqual(offWhenBack);

    const again = await tap(ON);
    await night.revoke();
    await putBack(again);
    expect(await view(away)).toMatchObject({ offWhenBack: null, missed: [OFF] });

    await owner.put(`${away.path}/off-when-back`);
    await putBack(await tap(ON));
    away.plugIn();
    await shows(away, { power: 'off', missed: [], offWhenBack: null });
    expect(powers()).toEqual(['off']);
  });

  it('opens a floor that an order switched off, and the closing is one entry that ended well', async () => {
    const { owner, machines: [, away], tap, putBack, powers, unplug, timeOut, entries } = await floor(RUNNING, RUNNING);
    await unplug(away);
    const closing = await tap(OFF);
    await timeOut();
    await owner.put('/off-when-back', { machineIds: [away.id] });
    away.plugIn();
    await expect.poll(entries).toMatchObject([{ by: 'Host', count: 2, results: { done: 2 } }]);

    expect((await putBack(closing)).endings).toEqual(['acked', 'acked']);
    expect(powers()).toEqual(['on', 'on']);
  });

  it('skips what was changed since, unless it is told to include that', async () => {
    const { machines, tap, putBack, powers, shows } = await floor(RUNNING, {}, {});
    const accident = await tap(ON);
    await tap(OFF, { on: machines.slice(0, 2) });
    machines[2].diffuser.pressButton();
    await shows(machines[2], { power: 'off' });

    expect((await putBack(accident)).endings).toEqual(['changed_since', 'changed_since', 'changed_since']);
    expect((await putBack(accident, { includeChanged: true })).endings).toEqual(['acked', 'acked', 'acked']);
    expect(powers()).toEqual(['on', 'off', 'off']);
  });

  it('is one action through a lost request and a Retry, and can be put back itself', async () => {
    const { machines, tap, putBack, entries, timeOut } = await floor(...[1, 3, 9].map(intensity => ({ intensity })));
    const levels = () => machines.map(({ flash }) => flash.intensity);
    const fives = await tap(level(5));
    const lost = { id: randomUUID() };
    machines[2].conditions.withholdAcks = true;
    await putBack(fives, { joins: lost.id });
    await expect.poll(levels).toEqual([1, 3, 5]);
    await timeOut();
    machines[2].conditions.withholdAcks = false;
    expect((await putBack(fives, { joins: lost.id, on: [machines[2]] })).endings).toEqual(['acked']);
    expect(levels()).toEqual([1, 3, 9]);
    expect(await entries()).toMatchObject([{ cause: 'put_back', results: { done: 3 } }, { cause: null }]);

    expect((await putBack(lost)).endings).toEqual(['acked', 'acked', 'acked']);
    expect(levels()).toEqual([5, 5, 5]);
  });
});

describe('a new try', () => {
  async function missedClosing() {
    const scene = await floor(RUNNING, RUNNING);
    const deaf = scene.machines[1];
    deaf.conditions.withholdAcks = true;
    const closing = await scene.tap(OFF);
    await scene.shows(scene.machines[0], { power: 'off' });
    await scene.timeOut();
    await scene.shows(deaf, { missed: [OFF] });
    deaf.conditions.withholdAcks = false;
    return { ...scene, closing, deaf, other: scene.machines[0] };
  }

  it('joins only where the action is still the latest ask, and moves no entry', async () => {
    const { tap, closing, other, entries } = await missedClosing();
    const [first] = await entries();
    await tap(ON, { on: [other] });
    const retry = await tap(OFF, { joins: closing.id });

    expect(retry.results).toMatchObject([{ before: { power: 'on' } }, { before: { power: 'on' } }]);
    expect(await entries()).toMatchObject([
      { ...OFF, count: 1 },
      { ...ON, count: 1 },
      { id: first.id, at: first.at, count: 2, results: { done: 2 } },
    ]);
  });

  it('from a mark names who retried, and takes its place in that machine\'s history alone', async () => {
    const { rig, tap, deaf, other, entries, view, guest, timeOut, shows } = await missedClosing();
    const night = await guest('Night');
    deaf.conditions.withholdAcks = true;
    await tap(OFF);
    await timeOut();
    await shows(deaf, { missed: [OFF] });
    deaf.conditions.withholdAcks = false;
    await tap(ON, { on: [other] });
    await tap(level(2), { on: [deaf] });
    await rig.clock.skip(MINUTE);
    await tap(OFF, { on: [deaf], by: night, joins: (await view(deaf)).missed[0].action });

    expect(await entries(`?machineId=${other.id}`)).toMatchObject([ON, OFF, OFF]);
    expect(await entries(`?machineId=${deaf.id}`)).toMatchObject([
      { ...OFF, by: 'Host', onMachine: { result: 'done', madeChange: true, retried: { by: 'Night' } } },
      level(2),
      { ...OFF, onMachine: { madeChange: false } },
    ]);
  });

  it('by a guest doesn\'t join an action from before their window', async () => {
    const { tap, deaf, entries, view, guest } = await missedClosing();
    const late = await guest('Late');
    await tap(OFF, { on: [deaf], by: late, joins: (await view(deaf)).missed[0].action });
    expect(await entries('', late)).toMatchObject([{ by: 'Late', count: 1 }]);
  });

  it('for another value, or on another machine, is an action of its own', async () => {
    const { machines: [one, other], tap, entries } = await floor({}, {});
    const first = await tap(ON, { on: [one] });
    await tap(ON, { on: [other], joins: first.id });
    await tap(OFF, { on: [one], joins: first.id });
    expect(await entries()).toMatchObject([{ ...OFF, count: 1 }, { ...ON, count: 1 }, { ...ON, count: 1 }]);
  });

  it('that overtakes the first shares its entry and its "before" all the same', async () => {
    const { tap, putBack, powers, entries } = await floor(RUNNING, {});
    const id = randomUUID();
    await tap(ON, { joins: id });
    await tap(ON, { id });
    expect(await entries()).toMatchObject([{ count: 2, results: { done: 2 } }]);
    await putBack({ id });
    expect(powers()).toEqual(['on', 'off']);
  });
});

describe('the last thing that changed a machine', () => {
  it('is not a later action that found it so, and names who gave an order', async () => {
    const { machines: [away], tap, unplug, timeOut, entries, shows, guest } = await floor(RUNNING);
    const night = await guest('Night');
    await unplug(away);
    await tap(OFF);
    await timeOut();
    await night.put(`${away.path}/off-when-back`);
    away.plugIn();
    await shows(away, { power: 'off' });
    await tap(OFF, { by: night });

    expect(await entries(`?machineId=${away.id}&changesOnly=true&limit=1`))
      .toMatchObject([{ ...OFF, by: 'Host', onMachine: { ordered: { by: 'Night' } } }]);
  });

  it('can be its button, whose flicker is one entry', async () => {
    const { rig, machines: [machine], entries, shows } = await floor({});
    for (let presses = 0; presses < 21; presses++)
      machine.diffuser.pressButton();
    machine.diffuser.setFault('fan');
    await shows(machine, { fault: 'fan' });
    expect(await entries()).toMatchObject([{ ...ON, source: 'machine' }]);

    await rig.clock.skip(MINUTE);
    machine.diffuser.pressButton();
    await expect.poll(() => entries(`?machineId=${machine.id}&changesOnly=true`)).toMatchObject([OFF, ON]);
  });
});
