import { MINUTE, SECOND } from '@scent/core';
import { describe, expect, it } from 'vitest';
import { isSuccess } from '../apps/mobile/src/stores/machines/group';
import { failedOn, idsOf, isPoll, level, markOn, OFF, ON, powersOf, running } from './cases';
import { play } from './scenario';
import { createWorld } from './world';

const TIMED_OUT = { kind: 'unconfirmed', reason: 'timeout' };
const SLOT = { start: '09:00', end: '10:00', workSec: 15, pauseSec: 60, days: [1], enabled: true };

/** Five running machines, of which the last three won't answer. */
async function withThreeSilent() {
  const made = await createWorld({ machines: running(5) });
  const silent = made.machines.slice(2);
  silent.slice(1).forEach(machine => machine.hop.down.lose());
  silent[0].unplug();
  await made.world.advance(100);
  return { ...made, silent };
}

async function reopen(world, phone) {
  phone.close();
  phone.comeBack();
  await world.advance(100);
}

describe('a result', () => {
  it('is not done by an earlier ask in an old list, when the phone reads the time late', async () => {
    const steps = [
      { do: 'phoneFaults', phone: 0, direction: 'down', fates: [[7666]] },
      { do: 'lookAway', ms: 100845 },
      { do: 'restartServer', downMs: 5658 },
      { do: 'tapAgain', phone: 1, machines: [0, 1], wish: OFF, afterMs: 1337 },
      { do: 'rapidTaps', phone: 1, machine: 1, gapMs: 193 },
      { do: 'putBackFromActivity', phone: 0, entry: 2, includeChanged: false, lookMs: 932 },
      { do: 'tap', phone: 0, machine: 1, wish: { type: 'power', payload: { power: 'on' } } },
      { do: 'tapAgain', phone: 1, machines: [0], wish: { type: 'off', forMs: 39324, startsInMs: 0 }, afterMs: 6611 },
      { do: 'regret', phone: 1, machines: [0], wish: OFF, afterMs: 1412 },
      { do: 'restartApp', phone: 1, awayMs: 980 },
    ];
    await expect(play({ faultsAtStart: [], steps })).resolves.toHaveProperty('shown as not sent');
  });

  it('does not turn into done when a miss is dismissed that the machine may really have', async () => {
    const { world, phone, machine } = await createWorld();
    machine.hop.up.lose();
    phone.switch(machine, 'on');
    await world.advance(100);
    machine.hop.down.lose();
    phone.switch(machine, 'off');
    await world.advance(11 * SECOND);
    phone.control.dismissMiss(machine.id, 'power');
    await world.advance(SECOND);
    expect([machine.flash.power, phone.entry(machine).verdicts.power.kind]).toEqual(['on', 'unconfirmed']);
  });

  it('names the machines that failed, although a second phone took its commands over', async () => {
    const { world, phone, machines, silent } = await withThreeSilent();
    const other = await world.addPhone();
    phone.control.setGroup(idsOf(machines), OFF);
    await world.advance(3 * SECOND);
    other.control.setGroup(idsOf(machines), OFF);
    await world.advance(8 * SECOND);
    expect(phone.result).toMatchObject({ done: 2, waiting: 3 });
    await world.advance(3 * SECOND);
    expect([phone, other].map(failedOn)).toEqual([idsOf(silent), idsOf(silent)]);
    expect(silent.map(machine => markOn(phone, machine))).toEqual([TIMED_OUT, TIMED_OUT, TIMED_OUT]);
  });

  it('tells one machine\'s failure too, when a second phone took its command over', async () => {
    const { world, phone, silent: [machine] } = await withThreeSilent();
    const other = await world.addPhone();
    phone.switch(machine, 'off');
    await world.advance(3 * SECOND);
    other.switch(machine, 'off');
    await world.advance(11 * SECOND);
    expect(phone.toasts).toMatchObject([{ kind: 'rolled_back', machines: [{ verdict: TIMED_OUT }] }]);
  });

  it('is there after a restart of the app and of the server, and Retry still addresses its failures', async () => {
    const { world, phone, machines, silent } = await withThreeSilent();
    phone.control.setGroup(idsOf(machines), OFF);
    await world.advance(11 * SECOND);
    await world.restartServer();
    await reopen(world, phone);
    expect(failedOn(phone)).toEqual(idsOf(silent));

    silent.forEach(machine => machine.hop.down.clear());
    silent[0].plugIn();
    await world.advance(SECOND);
    phone.control.retryGroup();
    await world.advance(SECOND);
    expect([isSuccess(phone.result), powersOf(machines).includes('on')]).toEqual([true, false]);
  });

  it('blames the connection at the deadline when the link stalls after the request has left', async () => {
    const { world, phone, machines } = await createWorld({ machines: running(3) });
    phone.control.setGroup(idsOf(machines), OFF);
    [phone.hop.up, phone.hop.down].forEach(lane => lane.hold());
    await world.advance(10 * SECOND);
    expect(powersOf(machines)).toEqual(['off', 'off', 'off']);
    expect(phone.state.server).toBe('unreachable');
    expect(markOn(phone, machines[0])).toEqual({ kind: 'unconfirmed', reason: 'network' });

    [phone.hop.up, phone.hop.down].forEach(lane => lane.release());
    await world.advance(SECOND);
    expect([isSuccess(phone.result), markOn(phone, machines[0])]).toEqual([true, undefined]);
  });

  it.each([[503, 'server_error'], [429, 'rate_limited']])('blames the server for a %i', async (status, reason) => {
    const { world, phone, machine } = await createWorld();
    phone.intercept = ({ kind }) => (kind === 'send' ? { status } : undefined);
    phone.switch(machine, 'on');
    await world.advance(11 * SECOND);
    expect(markOn(phone, machine)).toEqual({ kind: 'failed', reason });
  });

  it('is no success while a machine that it switched off has been switched on by its button', async () => {
    const { world, phone, machines, silent } = await withThreeSilent();
    phone.control.setGroup(idsOf(machines), OFF);
    await world.advance(11 * SECOND);
    machines[0].pressButton();
    silent.forEach(machine => machine.hop.down.clear());
    silent[0].plugIn();
    phone.control.retryGroup();
    await world.advance(SECOND);
    expect(phone.result).toMatchObject({ done: 4, changed: 1, failures: [] });
    expect([isSuccess(phone.result), machines[0].flash.power]).toEqual([false, 'on']);
  });
});

describe('a mark', () => {
  it('says "not confirmed" while the answers are lost, and goes when a report shows that it acted', async () => {
    const { world, phone, machine } = await createWorld({ machines: running(1) });
    machine.hop.up.lose();
    phone.switch(machine, 'off');
    await world.advance(11 * SECOND);
    expect(markOn(phone, machine)).toEqual(TIMED_OUT);
    machine.hop.up.clear();
    await world.advance(MINUTE);
    expect([markOn(phone, machine), await world.rows('alerts')]).toEqual([undefined, []]);
    expect((await world.rows('actions')).map(({ source }) => source)).toEqual(['user']);
  });

  it('and one alert wait for a phone that was closed while the machine came back on', async () => {
    const { world, phone, machine } = await createWorld({ machines: running(1) });
    machine.unplug();
    phone.control.setGroup([machine.id], OFF);
    await world.advance(100);
    phone.close();
    await world.advance(MINUTE);
    expect(await world.rows('alerts')).toEqual([]);
    machine.plugIn();
    await world.advance(5 * MINUTE);
    for (const each of [phone, await world.addPhone()]) {
      await reopen(world, each);
      expect(markOn(each, machine)).toEqual({ kind: 'failed', reason: 'timeout' });
    }
    expect(await world.rows('alerts')).toMatchObject([{ kind: 'missed', message: 'Machine 1 didn\'t switch off' }]);
  });

  it('ends on every phone when anyone asks anew, and the result offers no Retry', async () => {
    const { world, phone, machines, silent } = await withThreeSilent();
    const other = await world.addPhone();
    phone.control.setGroup(idsOf(machines), OFF);
    await world.advance(11 * SECOND);
    other.control.setGroup(idsOf(machines), ON);
    await world.advance(100);
    expect(silent.map(machine => markOn(phone, machine))).toEqual([undefined, undefined, undefined]);
    expect(phone.result).toMatchObject({ changed: 5, failures: [] });
  });

  it('comes when a silent machine that was last known as off turns out to be on', async () => {
    const { world, phone, machine } = await createWorld();
    [machine.hop.up, machine.hop.down].forEach(lane => lane.lose());
    machine.pressButton();
    phone.switch(machine, 'off');
    await world.advance(11 * SECOND);
    expect(markOn(phone, machine)).toBeUndefined();
    machine.hop.up.clear();
    await world.advance(MINUTE);
    expect(markOn(phone, machine)).toEqual({ kind: 'failed', reason: 'timeout' });
  });

  it('says "not sent" for a tap that the user left before the first answer, also after a restart', async () => {
    const { world, phone, machine } = await createWorld({ machines: running(1) });
    phone.close();
    phone.hop.down.hold();
    phone.comeBack();
    phone.switch(machine, 'off');
    phone.leave({ asleep: false });
    expect(phone.state.unconfirmed).toEqual({ count: 1, deadline: world.clock.now() + 10 * SECOND });
    await world.advance(500);
    phone.hop.down.release();
    await reopen(world, phone);
    await world.advance(MINUTE);
    expect([markOn(phone, machine), machine.flash.power]).toEqual([{ kind: 'failed', reason: 'left' }, 'on']);

    machine.pressButton();
    await world.advance(100);
    expect(markOn(phone, machine)).toBeUndefined();
  });

  it('keeps the level or the slots that were asked for, until one phone dismisses it for all', async () => {
    const { world, phone, machine } = await createWorld();
    const [other, schedule] = [await world.addPhone(), { type: 'schedule', payload: { slots: [SLOT] } }];
    machine.hop.down.lose();
    [level(8), schedule].forEach(setting => phone.control.set(machine.id, setting));
    await world.advance(11 * SECOND);
    await reopen(world, phone);
    expect(Object.values(phone.entry(machine).missed).map(({ setting }) => setting)).toEqual([level(8), schedule]);

    other.control.dismissMiss(machine.id, 'intensity');
    await world.advance(100);
    expect([phone, other].map(each => Object.keys(each.entry(machine).missed))).toEqual([['schedule'], ['schedule']]);
  });

  it('comes back, with a word, if its dismissal does not reach the server', async () => {
    const { world, phone, silent: [machine] } = await withThreeSilent();
    phone.switch(machine, 'off');
    await world.advance(11 * SECOND);
    phone.hop.up.lose(request => !isPoll(request));
    phone.control.dismissMiss(machine.id, 'power');
    expect(markOn(phone, machine)).toBeUndefined();
    await world.advance(16 * SECOND);
    expect([markOn(phone, machine), phone.toasts.at(-1)]).toEqual([TIMED_OUT, { kind: 'not_dismissed' }]);
  });
});

describe('a phone in the pocket', () => {
  it('counts the machines that have not confirmed, until it learns that they have', async () => {
    const { world, phone, machines } = await createWorld({ machines: running(3) });
    machines.slice(1).forEach(machine => machine.hop.down.hold());
    phone.control.setGroup(idsOf(machines), OFF);
    await world.advance(100);
    phone.leave({ asleep: false });
    expect(phone.state.unconfirmed.count).toBe(2);
    machines.slice(1).forEach(machine => machine.hop.down.release());
    await world.advance(3 * SECOND);
    expect(phone.state.unconfirmed).toBeNull();
  });
});
