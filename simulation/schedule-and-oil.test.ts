import { DAY, HOUR, MINUTE, runStatus, SECOND } from '@scent/core';
import { describe, expect, it } from 'vitest';
import { oilView } from '../apps/server/src/machine/oil';
import { applyAsOwner, readMachine } from '../apps/server/src/sharing/guarded-machines';
import { createWorld, OWNER } from './world';

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const slot = (start, end, days = EVERY_DAY) => ({ start, end, days, workSec: 600, pauseSec: 5, enabled: true });
const isRunning = machine => machine.diffuser.status.activity !== 'idle';

/** A world without a polling phone, so that days pass quickly. */
async function scheduled(start, settings) {
  const made = await createWorld({ start, machines: [{ power: 'on', mlPerWorkSecAtLevel1: 1e-6, ...settings }] });
  made.phone.leave({ asleep: false });
  return made;
}

async function expectStartAt(world, machine, time) {
  await world.advance(Date.parse(time) - 2 * SECOND - world.clock.now());
  expect(isRunning(machine)).toBe(false);
  await world.advance(4 * SECOND);
  expect(isRunning(machine)).toBe(true);
}

describe('schedule and time', () => {
  it.each([false, true])('09:00 in Berlin follows summer time (cut off the day before: %s)', async (cutOff) => {
    const settings = { timeZone: 'Europe/Berlin', slots: [slot('09:00', '10:00')] };
    const { world, machine } = await scheduled('2027-03-27T06:00:00Z', settings);
    if (cutOff)
      machine.disconnect();
    await expectStartAt(world, machine, '2027-03-27T08:00:00Z');
    await expectStartAt(world, machine, '2027-03-28T07:00:00Z');
    const times = machine.carriedOut.filter(({ command }) => command.type === 'time');
    const told = times.map(({ command }) => command.payload.offsetMinutes);
    expect(told).toEqual(cutOff ? [60] : [60, 120]);
  });

  it('monday 09:00 in Adelaide is Sunday 22:30 UTC', async () => {
    const settings = { timeZone: 'Australia/Adelaide', slots: [slot('09:00', '10:00', [1])] };
    const { world, machine, phone } = await scheduled('2027-01-10T20:00:00Z', settings);
    expect(runStatus(phone.entry(machine).shown, world.clock.now()).atUtcMs).toBe(Date.parse('2027-01-10T22:30:00Z'));
    await expectStartAt(world, machine, '2027-01-10T22:30:00Z');
  });

  it('slots that meet at midnight save, and run through it', async () => {
    const { world, phone, machine } = await createWorld({ start: '2027-01-11T23:58:00Z', machines: [{ power: 'on' }] });
    const slots = [slot('22:00', '24:00', [1]), slot('00:00', '02:00', [2])];
    phone.control.set(machine.id, { type: 'schedule', payload: { slots } });
    await world.advanceTo('2027-01-11T23:59:30Z');
    expect(phone.entry(machine).confirmed.slots).toEqual(slots);
    expect(isRunning(machine)).toBe(true);
    await world.advance(MINUTE);
    expect(isRunning(machine)).toBe(true);
  });

  it.each([
    ['06:30', true],
    ['08:30', false],
  ])('when power returns at %s, running is %s, and it stops at 08:00', async (time, runs) => {
    const { world, machine } = await scheduled('2027-01-11T05:00:00Z', { slots: [slot('06:00', '08:00')] });
    machine.unplug();
    await world.advanceTo(`2027-01-11T${time}:00Z`);
    machine.plugIn();
    expect(isRunning(machine), 'it has not learned the time yet').toBe(false);
    await world.advance(2 * SECOND);
    expect(isRunning(machine)).toBe(runs);
    await world.advanceTo('2027-01-11T09:00:00Z');
    expect(machine.flash.workSec[4]).toBeCloseTo(runs ? 90 * 60 * (600 / 605) : 0, -2);
  });

  it.each([
    [true, 'next_run'],
    [false, 'no_slot'],
  ])('switched on outside its slot (enabled: %s), it gives no scent and says %s', async (enabled, kind) => {
    const slots = [{ ...slot('09:00', '17:00'), enabled }];
    const { world, phone, machine } = await createWorld({ start: '2027-01-11T20:00:00Z', machines: [{ slots }] });
    phone.switch(machine, 'on');
    await world.advance(10 * MINUTE);
    const status = runStatus(phone.entry(machine).confirmed, world.clock.now());
    expect(status).toMatchObject({ kind, ...enabled && { atUtcMs: Date.parse('2027-01-12T09:00:00Z') } });
    expect(machine.flash.workSec[4]).toBe(0);
  });

  it.each([
    ['2027-03-27T23:00:00Z', 0],
    ['2027-10-30T23:00:00Z', 2],
  ])('from %s, a slot in the hour that changes runs %i times', async (start, times) => {
    const { world, machine } = await scheduled(start, { timeZone: 'Europe/Berlin', slots: [slot('02:10', '02:15')] });
    await world.advance(4 * HOUR);
    expect(machine.flash.workSec[4]).toBe(times * 300);
  });

  it('works 15 s and pauses 120 s without slots', async () => {
    const { world, machine } = await scheduled(undefined, {});
    await world.advance(10 * 135 * SECOND - SECOND);
    machine.diffuser.pressButton();
    expect(machine.flash.workSec[4]).toBe(150);
  });
});

describe('oil', () => {
  async function bottle() {
    const { world, phone, machine } = await createWorld();
    return {
      world,
      phone,
      machine,
      oil: async () => oilView((await readMachine(world.server.context, OWNER, machine.id)).record, world.clock.now()),
      reset: () => world.run(context => applyAsOwner(context, { caller: OWNER, id: machine.id }, { type: 'refill' })),
      alerts: async () => (await world.rows('alerts')).map(({ kind }) => kind),
      work: (level, seconds) => world.advance(100, machine.diffuser.addWork(level, seconds)),
    };
  }

  it('the same totals reported twice count once', async () => {
    const { world, machine, oil, work } = await bottle();
    expect(await oil()).toMatchObject({ remainingMl: 200, percent: 100, daysLeft: null });
    machine.hop.up.fate = () => [5, 50];
    await work(5, 10_000);
    await world.advance(2 * MINUTE);
    expect(await oil()).toMatchObject({ remainingMl: 150, percent: 75, daysLeft: 3 });
  });

  it('after a reset only new work counts', async () => {
    const { world, oil, work, reset } = await bottle();
    await work(5, 10_000);
    await world.advance(30 * SECOND);
    await reset();
    await work(5, 2000);
    expect((await oil()).remainingMl).toBe(190);
  });

  it('work that spans a reset while the machine was cut off is split by time', async () => {
    const { world, phone, machine, oil, work, reset } = await bottle();
    phone.leave({ asleep: false });
    machine.disconnect();
    await work(5, 8000);
    await world.advance(3 * HOUR);
    await reset();
    await world.advance(HOUR);
    machine.reconnect();
    await world.advance(100);
    expect((await oil()).remainingMl).toBeCloseTo(190, 2);
  });

  it('takes lower totals in a later boot as a new starting point', async () => {
    const { world, machine, oil, work } = await bottle();
    await work(5, 10_000);
    machine.unplug();
    machine.flash.workSec[4] = 100;
    machine.plugIn();
    await world.advance(100);
    await work(5, 2000);
    expect((await oil()).remainingMl).toBe(140);
  });

  it('averages days left over the last 7 days alone', async () => {
    const { world, phone, machine, oil, work } = await bottle();
    phone.leave({ asleep: false });
    await work(10, 10_000);
    for (let day = 0; day < 9; day++) {
      machine.disconnect();
      await world.advance(DAY);
      await work(1, 5000);
      machine.reconnect();
      await world.advance(100);
    }
    expect(await oil()).toMatchObject({ remainingMl: 55, daysLeft: 11 });
  });

  it('at 0 it alerts once and goes off, refuses only "on", and a reset clears and re-arms', async () => {
    const { world, phone, machine, work, reset, alerts } = await bottle();
    phone.switch(machine, 'on');
    await world.advance(100);
    await work(10, 17_000);
    await work(10, 100);
    expect(await alerts()).toEqual(['oil_low']);

    machine.hop.down.lose();
    await work(10, 5000);
    await world.advance(20 * SECOND);
    expect(machine.flash.power).toBe('on');
    machine.hop.down.clear();
    await world.advance(MINUTE);
    expect(phone.entry(machine).shown).toMatchObject({ power: 'off', fault: 'oil_empty', oilPercent: 0 });
    expect(await alerts()).toEqual(['oil_low', 'oil_empty']);

    for (const power of ['on', 'off']) {
      phone.switch(machine, power);
      await world.advance(100);
    }
    expect((await world.rows('commands')).slice(-2)).toMatchObject([{ reason: 'oil_empty' }, { state: 'acked' }]);

    await reset();
    await work(10, 17_000);
    expect(phone.entry(machine).shown).toMatchObject({ fault: 'none', oilPercent: 15 });
    expect(await alerts()).toEqual(['oil_low', 'oil_empty', 'oil_low']);
  });
});
