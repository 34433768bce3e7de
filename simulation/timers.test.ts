import { HOUR, MINUTE, SECOND } from '@scent/core';
import { describe, expect, it } from 'vitest';
import { removeMachine } from '../apps/server/src/control/machine-settings';
import { giveOrders } from '../apps/server/src/control/misses';
import { issueClaim, registerMachine } from '../apps/server/src/control/pairing';
import { idsOf, isSend, markOn, OFF, ON } from './cases';
import { createWorld, GUEST, OWNER } from './world';

async function oneRunning(settings = {}) {
  const made = await createWorld({ machines: [{ power: 'on', ...settings }] });
  const { world, phone, machines } = made;
  const inMs = ms => world.clock.now() + ms;
  async function set(timer) {
    phone.control.setGroup(idsOf(machines), { type: 'timer', payload: { timer } });
    await world.advance(100);
  }
  return { ...made, inMs, set, verdict: () => phone.entry(made.machine).verdicts.timer.kind };
}

describe('a timer', () => {
  it('uses oil at the boost\'s level, with the server gone for all of it', async () => {
    const { world, machine, inMs, set } = await oneRunning({ power: 'off' });
    await set({ kind: 'boost', untilUtcMs: inMs(27 * MINUTE), intensity: 10 });
    world.killServer();
    machine.pressButton();
    await world.advance(27 * MINUTE - SECOND);
    machine.pressButton();
    await world.advance(MINUTE);
    await world.server.start();
    await world.advance(SECOND);
    const [{ oil, timer }] = await world.server.context.fleet.read([machine.id]);
    expect([timer, oil.usedMl]).toEqual([null, expect.closeTo(12 * 15 * 10 * 0.001)]);
  });

  it('is done if it ran and ended unheard, also by a clock that the server has left behind', async () => {
    const { world, machine, inMs, set, verdict } = await oneRunning();
    machine.hop.up.lose();
    await set({ kind: 'pause', fromUtcMs: inMs(0), untilUtcMs: inMs(20 * SECOND) });
    await world.advance(30 * SECOND);
    machine.hop.up.clear();
    world.server.skewMs = -MINUTE;
    await world.restartServer();
    await world.advance(10 * SECOND);
    expect(verdict()).toBe('done');
  });

  it.each([0, -HOUR])('is not called failed if it may have run unheard, with a step of %i ms', async (skewMs) => {
    const { world, phone, machine, inMs, set, verdict } = await oneRunning();
    machine.hop.up.lose();
    await set({ kind: 'pause', fromUtcMs: inMs(0), untilUtcMs: inMs(20 * SECOND) });
    phone.switch(machine, 'on');
    await world.advance(30 * SECOND);
    world.server.skewMs = skewMs;
    machine.hop.up.clear();
    await world.advance(MINUTE);
    expect(verdict()).toBe('unconfirmed');
  });

  it('is not called done for having run out, while the machine may have taken another', async () => {
    const { world, phone, machine, inMs, set, verdict } = await oneRunning();
    await set({ kind: 'boost', untilUtcMs: inMs(5 * SECOND), intensity: 9 });
    machine.hop.up.lose();
    await set({ kind: 'boost', untilUtcMs: inMs(HOUR), intensity: 9 });
    machine.hop.down.lose();
    phone.control.putBackGroup();
    await world.advance(11 * SECOND);
    expect(verdict()).toBe('unconfirmed');
  });

  it('leaves no mark for an unsent "End timer" once the machine has none', async () => {
    const { world, phone, machine, inMs, set } = await oneRunning();
    machine.hop.down.lose();
    await set({ kind: 'boost', untilUtcMs: inMs(5 * SECOND), intensity: 9 });
    await world.advance(11 * SECOND);
    phone.hop.up.lose();
    await set(null);
    await world.advance(11 * SECOND);
    phone.hop.up.clear();
    await world.advance(MINUTE);
    expect(phone.entry(machine).missed).toEqual({});
  });

  it.each([
    ['holds up no On', () => false, { power: 'on', kind: 'done' }],
    ['lets no On count as done by an older report', () => true, { power: 'off', kind: 'unconfirmed' }],
  ])('whose switch-off is not heard of %s', async (_what, staysLost, expected) => {
    const { world, phone, machine, inMs, set } = await oneRunning();
    await set({ kind: 'off', atUtcMs: inMs(5 * SECOND) });
    machine.hop.up.lose();
    await world.advance(6 * SECOND);
    machine.hop.up.lose(staysLost);
    phone.switch(machine, 'on');
    await world.advance(11 * SECOND);
    expect({ power: machine.flash.power, kind: phone.entry(machine).verdicts.power.kind }).toEqual(expected);
  });

  it('that is refused as ended is not called done because the machine last reported it', async () => {
    const { world, machine, inMs, set, verdict } = await oneRunning();
    const timer = { kind: 'off', atUtcMs: inMs(2 * SECOND) };
    await set(timer);
    machine.hop.up.lose();
    await world.advance(11 * SECOND);
    await set(timer);
    expect(verdict()).toBe('failed');
  });

  it('that is learned too late to be unsent is a missed Off without waiting for the minute', async () => {
    const { world, phone, machine, inMs, set } = await oneRunning();
    phone.hop.up.lose(({ kind }) => kind !== 'poll');
    await set({ kind: 'off', atUtcMs: inMs(5 * SECOND) });
    await world.advance(11 * SECOND);
    phone.hop.up.clear();
    await world.advance(20 * SECOND);
    expect(markOn(phone, machine)).toEqual({ kind: 'failed', reason: 'network' });
  });

  it('that was never sent counts, from its time, as a change since an earlier On', async () => {
    const { world, phone, machines, inMs, set } = await oneRunning({ power: 'off' });
    phone.hop.up.lose(isSend);
    await set({ kind: 'off', atUtcMs: inMs(MINUTE) });
    await world.advance(11 * SECOND);
    phone.hop.up.clear();
    phone.control.setGroup(idsOf(machines), ON);
    await world.advance(SECOND);
    expect(phone.result).toMatchObject({ done: 1, changed: 0 });
    await world.advance(MINUTE);
    expect(phone.result).toMatchObject({ done: 0, changed: 1 });
    expect(phone.entry(machines[0]).missed.power.setting).toEqual(OFF);
  });

  it('that was never sent comes after all that its phone knew, even if the phone\'s date is behind', async () => {
    const { world, phone, machine, set } = await oneRunning({ power: 'off' });
    machine.pressButton();
    await world.advance(SECOND);
    phone.leave({ asleep: false });
    phone.skewMs = -HOUR;
    phone.hop.up.lose();
    phone.comeBack();
    await set({ kind: 'off', atUtcMs: phone.control.now() + MINUTE });
    await world.advance(11 * SECOND);
    phone.hop.up.clear();
    await world.advance(20 * SECOND);
    expect(markOn(phone, machine)).toMatchObject({ kind: 'failed' });
  });

  it('that is missed under an order for Off is marked, though the first miss was dismissed', async () => {
    const { world, phone, machine, inMs, set } = await oneRunning();
    machine.disconnect();
    phone.switch(machine, 'off');
    await world.advance(11 * SECOND);
    await world.run(context => giveOrders(context, { caller: OWNER, machineIds: [machine.id] }, 'off'));
    phone.control.dismissMiss(machine.id, 'power');
    await set({ kind: 'off', atUtcMs: inMs(MINUTE) });
    expect(markOn(phone, machine)).toBeUndefined();
    await world.advance(2 * MINUTE);
    expect(phone.entry(machine).confirmed).toMatchObject({ missed: [OFF], offWhenBack: { canCancel: true } });
    expect(markOn(phone, machine)).toMatchObject({ kind: 'unconfirmed' });
  });

  it.each([
    ['is sent after the time', () => false, { power: 'on', cause: undefined }],
    ['is no press if the time is lost', ({ type }) => type === 'time', { power: 'off', cause: 'timer' }],
  ])('for a machine whose clock is ahead %s', async (_what, isLost, { power, cause }) => {
    const { world, phone, machine, inMs, set } = await oneRunning();
    machine.disconnect();
    world.server.skewMs = -HOUR;
    await world.advance(10 * SECOND);
    await set({ kind: 'off', atUtcMs: inMs(-HOUR + MINUTE) });
    machine.hop.down.lose(isLost);
    machine.hop.up.lose(({ timer }) => timer !== null);
    machine.reconnect();
    await world.advance(SECOND);
    expect([machine.flash.power, phone.entry(machine).confirmed.latest.power?.cause]).toEqual([power, cause]);
  });

  it('that has fallen due is no press, although the clock is set back before that is heard', async () => {
    const { world, phone, machine, inMs, set } = await oneRunning();
    await set({ kind: 'off', atUtcMs: inMs(2 * SECOND) });
    machine.hop.up.lose();
    await world.advance(5 * SECOND);
    world.server.skewMs = -HOUR;
    machine.hop.up.lose(({ timer }) => timer === null);
    await set({ kind: 'boost', untilUtcMs: inMs(HOUR), intensity: 9 });
    expect(phone.entry(machine).confirmed).toMatchObject({ power: 'off', latest: { power: { cause: 'timer' } } });
  });

  it('that fell due only by a wrong clock leaves no On marked on a machine that reports on', async () => {
    const { world, phone, machine, inMs, set } = await oneRunning();
    await set({ kind: 'off', atUtcMs: inMs(30 * MINUTE) });
    machine.hop.down.lose();
    for (const skewMs of [HOUR, 0]) {
      world.server.skewMs = skewMs;
      await world.advance(11 * SECOND);
    }
    phone.switch(machine, 'on');
    await world.advance(MINUTE);
    expect(markOn(phone, machine)).toBeUndefined();
  });

  it('that is withdrawn just in time neither counts as carried out nor stops an On', async () => {
    const { world, phone, machine, inMs, set } = await oneRunning({ power: 'off' });
    machine.hop.down.lose();
    await set({ kind: 'off', atUtcMs: inMs(SECOND) });
    machine.hop.down.lose(({ type }) => type === 'power');
    const withdrawn = set(null);
    phone.switch(machine, 'on');
    await withdrawn;
    machine.hop.down.clear();
    await world.advance(3 * SECOND);
    expect(machine.flash.power).toBe('on');
  });

  it('is done if it ran and ended while its answer was still awaited', async () => {
    const { world, machine, inMs, set, verdict } = await oneRunning();
    machine.hop.up.lose(({ ack }) => ack);
    await set({ kind: 'off', atUtcMs: inMs(3 * SECOND) });
    await world.advance(11 * SECOND);
    expect(verdict()).toBe('done');
  });

  it('is booked once, however many other switch-offs its machine misses while it is away', async () => {
    const { world, phone, machine, inMs, set } = await oneRunning();
    await set({ kind: 'off', atUtcMs: inMs(5 * SECOND) });
    machine.disconnect();
    for (let missed = 0; missed < 6; missed++) {
      await set({ kind: 'off', atUtcMs: inMs(15 * SECOND) });
      await world.advance(20 * SECOND);
    }
    machine.reconnect();
    await world.advance(SECOND);
    expect([world.server.errors, phone.entry(machine).confirmed]).toMatchObject([[], { power: 'off', missed: [] }]);
    expect((await world.rows('actions')).filter(({ cause }) => cause === 'timer')).toHaveLength(7);
  });
});

describe('firmware without timers', () => {
  it('goes to a second owner with the factory settings, and is sent no timer', async () => {
    const { world, machine } = await oneRunning({ hasTimers: false, intensity: 9 });
    machine.unplug();
    await world.run(context => removeMachine(context, { caller: OWNER, id: machine.id }));
    const { serial, flash } = machine;
    flash.binding.claim = await world.run(context => issueClaim(context, GUEST, { serial, secret: flash.secret }));
    machine.plugIn();
    await world.advance(SECOND);
    const seen = await world.run(context => registerMachine(context, GUEST, { serial, timeZone: 'UTC' }));
    expect(seen).toMatchObject({ power: 'off', intensity: 5, hasTimers: false });
    expect(machine.hop.down.sent.map(({ type }) => type)).not.toContain('timer');
  });
});
