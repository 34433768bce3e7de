import { MINUTE, SECOND } from '@scent/core';
import { describe, expect, it } from 'vitest';
import { isPoll, isSend } from './cases';
import { createWorld } from './world';

const rolledBack = reason => ({ kind: 'rolled_back', machines: [{ name: 'Machine 1', verdict: { reason } }] });

describe('a tap', () => {
  it('shows at once, and is confirmed only by the machine', async () => {
    const { world, phone, machine } = await createWorld();
    machine.hop.down.hold();
    phone.switch(machine, 'on');
    expect(phone.entry(machine)).toMatchObject({ shown: { power: 'on' }, confirmed: { power: 'off' } });

    await world.advance(SECOND);
    expect(phone.entry(machine).open.power).toBeDefined();
    machine.hop.down.release();
    await world.advance(50);
    expect(phone.entry(machine)).toMatchObject({ confirmed: { power: 'on' } });
    expect(phone.entry(machine).open).toEqual({});
    expect(phone.toasts).toEqual([]);
  });

  it('goes through when messages are lost on both hops for a while, and is not sent again afterwards', async () => {
    const { world, phone, machine } = await createWorld();
    phone.hop.up.lose();
    machine.hop.down.lose();
    phone.switch(machine, 'on');
    await world.advance(3 * SECOND);
    phone.hop.up.clear();
    await world.advance(4 * SECOND);
    machine.hop.down.clear();
    await world.advance(2500);
    expect(machine.flash.power).toBe('on');

    const sent = () => [phone.hop.up.sent.filter(isSend).length, machine.hop.down.sent.length];
    const before = sent();
    await world.advance(20 * SECOND);
    expect(sent()).toEqual(before);
    expect(phone.toasts).toEqual([]);
  });

  it('reaches a machine that reconnects within its time', async () => {
    const { world, phone, machine } = await createWorld();
    machine.unplug();
    await world.advance(100);
    phone.switch(machine, 'on');
    await world.advance(8 * SECOND);
    machine.plugIn();
    await world.advance(100);
    expect(phone.entry(machine).confirmed.power).toBe('on');
  });

  it('leaves its mark until the next tap, and is not replayed when the machine returns', async () => {
    const { world, phone, machine } = await createWorld({ machines: [{ power: 'on' }] });
    machine.disconnect();
    phone.switch(machine, 'off');
    await world.advance(30 * SECOND);
    machine.reconnect();
    await world.advance(30 * SECOND);
    expect(machine.flash.power).toBe('on');
    expect(phone.toasts).toMatchObject([rolledBack('timeout'), { kind: 'back' }]);
    expect(phone.entry(machine).missed.power).toBeDefined();

    phone.control.retry(phone.toasts[1].machines);
    expect(phone.entry(machine).missed).toEqual({});
    await world.advance(50);
    expect(machine.flash.power).toBe('off');
  });

  it('blames the network, not the machine, when the server is down', async () => {
    const { world, phone, machine } = await createWorld();
    world.killServer();
    phone.switch(machine, 'on');
    await world.advance(10 * SECOND);
    expect(phone.toasts).toMatchObject([rolledBack('network')]);
    expect(phone.state.server).toBe('unreachable');
    expect(phone.signOuts).toBe(0);
  });
});

describe('a switch on a bad day', () => {
  it.each(['before', 'after'])('a stale poll released %s the answer causes no bounce', async (when) => {
    const { world, phone, machine } = await createWorld();
    const shown = phone.watchSwitch(machine);
    phone.hop.down.hold(isPoll);
    machine.diffuser.addWork(1, 10_000);
    await world.advance(50);

    machine.hop.up.hold();
    phone.switch(machine, 'on');
    await world.advance(50);
    for (const lane of when === 'before' ? [phone.hop.down, machine.hop.up] : [machine.hop.up, phone.hop.down]) {
      lane.release();
      await world.advance(2100);
    }
    expect(shown).toEqual(['off', 'on']);
    expect(phone.entry(machine).confirmed).toMatchObject({ power: 'on', oilPercent: 95 });
  });

  it.each([
    ['phone', 10_100],
    ['phone', 60 * MINUTE],
    ['machine', 10_100],
    ['machine', 60 * MINUTE],
  ])('bytes stalled on the %s hop and delivered at %i ms do nothing', async (hop, deliverAt) => {
    const { world, phone, machine } = await createWorld();
    const lane = hop === 'phone' ? phone.hop.up : machine.hop.down;
    lane.hold(message => !isPoll(message));
    phone.switch(machine, 'on');
    await world.advance(9900);
    expect(phone.entry(machine).shown.power).toBe('on');
    await world.advance(100);
    expect(phone.entry(machine).shown.power).toBe('off');
    await world.advance(20);
    expect(phone.toasts).toMatchObject([rolledBack(hop === 'phone' ? 'network' : 'timeout')]);

    await world.advance(deliverAt - 10_020);
    lane.release();
    await world.advance(15 * SECOND);
    expect(machine.history).toEqual(['off 5']);
  });

  it('a report held for 15 s rolls back, then shows the truth and says so', async () => {
    const { world, phone, machine } = await createWorld();
    const shown = phone.watchSwitch(machine);
    machine.hop.up.hold();
    phone.switch(machine, 'on');
    await world.advance(15 * SECOND);
    expect(shown).toEqual(['off', 'on', 'off']);
    machine.hop.up.release();
    await world.advance(SECOND);
    expect(shown).toEqual(['off', 'on', 'off', 'on']);
    const afterAll = { kind: 'after_all', machines: [{ setting: { payload: { power: 'on' } } }] };
    expect(phone.toasts).toMatchObject([rolledBack('timeout'), afterAll]);
    expect(phone.entry(machine).missed).toEqual({});
  });

  it('a replayed command does not undo the machine\'s button', async () => {
    const { world, phone, machine } = await createWorld();
    phone.switch(machine, 'on');
    await world.advance(100);
    const [command, request] = [machine.hop.down.sent.at(-1), phone.hop.up.sent.findLast(isSend)];
    machine.pressButton();
    for (let round = 0; round < 3; round++) {
      machine.reconnect();
      await world.advance(100);
      machine.deliver(command);
      await world.run(() => world.server.answer(phone.caller, request));
      await world.advance(100);
    }
    expect(machine.history).toEqual(['off 5', 'on 5', 'off 5']);
    expect(phone.entry(machine).shown.power).toBe('off');
  });

  it.each(['requests', 'answers', 'commands'])('on, off, on ends on when %s are reversed', async (what) => {
    const { world, phone, machine } = await createWorld();
    const lane = { requests: phone.hop.up, answers: phone.hop.down, commands: machine.hop.down }[what];
    const shown = phone.watchSwitch(machine);
    lane.hold();
    for (const power of ['on', 'off', 'on']) {
      phone.switch(machine, power);
      await world.advance(100);
    }
    lane.release({ reversed: true });
    await world.advance(15 * SECOND);
    expect(machine.flash.power).toBe('on');
    expect(shown).toEqual(['off', 'on', 'off', 'on']);
    expect(phone.toasts).toEqual([]);
  });

  it('a failed power command does not roll the level back', async () => {
    const { world, phone, machine } = await createWorld({ machines: [{ intensity: 3 }] });
    machine.hop.down.lose(({ type }) => type === 'power');
    phone.switch(machine, 'on');
    phone.control.set(machine.id, { type: 'intensity', payload: { intensity: 7 } });
    await world.advance(11 * SECOND);
    expect(phone.entry(machine).shown).toMatchObject({ power: 'off', intensity: 7 });
    expect(phone.toasts).toMatchObject([rolledBack('timeout')]);
  });

  it.each([true, false])('a tap that succeeded while away raises no toast (asleep: %s)', async (asleep) => {
    const { world, phone, machine } = await createWorld();
    phone.hop.down.lose();
    phone.switch(machine, 'on');
    phone.leave({ asleep });
    await world.advance(MINUTE);
    phone.hop.down.clear();
    phone.comeBack();
    expect(phone.entry(machine).open).toEqual({});
    await world.advance(50);
    expect(phone.entry(machine).shown.power).toBe('on');
    expect(phone.toasts).toEqual([]);
  });

  it('a tap that was lost while the phone was away is reported after asking, and never sent again', async () => {
    const { world, phone, machine } = await createWorld();
    phone.hop.up.lose();
    phone.switch(machine, 'on');
    phone.leave({ asleep: true });
    await world.advance(MINUTE);
    phone.hop.up.clear();
    phone.comeBack();
    expect(phone.toasts).toEqual([]);
    await world.advance(16 * SECOND);
    expect(phone.toasts).toMatchObject([rolledBack('network')]);
    expect(phone.entry(machine).missed.power.verdict).toEqual({ kind: 'failed', reason: 'network' });
    expect(machine.history).toEqual(['off 5']);
  });

  it.each([
    ['phone', 12],
    ['phone', -12],
    ['machine', 12],
    ['machine', -12],
  ])('with the %s clock %i min out, fresh commands work and late ones are refused', async (who, minutes) => {
    const { world, phone, machine } = await createWorld();
    (who === 'phone' ? phone : machine).skewMs = minutes * MINUTE;
    machine.reboot();
    phone.switch(machine, 'on');
    await world.advance(SECOND);
    expect(machine.flash.power).toBe('on');

    const lane = who === 'phone' ? phone.hop.up : machine.hop.down;
    lane.hold();
    phone.switch(machine, 'off');
    await world.advance(10_100);
    lane.release();
    await world.advance(15 * SECOND);
    expect(machine.flash.power).toBe('on');
  });

  it('a machine that comes up off after a reboot shows as off', async () => {
    const { world, phone, machine } = await createWorld({ machines: [{ power: 'on' }] });
    await world.advance(5 * MINUTE);
    machine.unplug();
    machine.flash.power = 'off';
    machine.plugIn();
    await world.advance(100);
    expect(machine.hop.up.sent.findLast(({ ack }) => !ack)).toMatchObject({ rev: 0 });
    expect(phone.entry(machine).shown.power).toBe('off');
  });

  it.each([false, true])('an unplugged machine gives one alert after 10 min (restart: %s)', async (restart) => {
    const { world, phone, machine } = await createWorld({ machines: [{ power: 'on' }] });
    machine.diffuser.addWork(1, 1);
    await world.advance(5);
    machine.unplug();
    await world.advance(10 * MINUTE - 10_000);
    if (restart)
      await world.restartServer();
    await world.advance(9990);
    phone.switch(machine, 'off');
    await world.advance(9);
    expect(phone.entry(machine).confirmed).toMatchObject({ online: true, connected: false });
    expect(await world.rows('commands')).toMatchObject([{ state: 'queued' }]);

    await world.advance(10 * SECOND);
    expect(phone.toasts).toMatchObject([rolledBack('timeout')]);
    expect(phone.entry(machine).shown).toMatchObject({ online: false, fault: 'offline', power: 'on' });
    phone.switch(machine, 'off');
    await world.advance(20);
    expect(phone.toasts[1]).toMatchObject(rolledBack('offline'));

    await world.restartServer();
    await world.advance(30 * MINUTE);
    expect(await world.rows('alerts')).toMatchObject([{ kind: 'offline' }]);
  });
});

describe('the server\'s own downtime', () => {
  it('raises no alert for machines that come straight back, and one for a machine that does not', async () => {
    const { world, machines: [, gone] } = await createWorld({ machines: 2 });
    world.killServer();
    gone.unplug();
    await world.advance(30 * MINUTE);
    await world.server.start();
    await world.advance(5 * MINUTE);
    expect(await world.rows('alerts')).toMatchObject([{ kind: 'offline', machineId: gone.id }]);
  });
});
