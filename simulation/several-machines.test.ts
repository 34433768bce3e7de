import { MINUTE, SECOND } from '@scent/core';
import { describe, expect, it } from 'vitest';
import { failedOn, idsOf, isSend, OFF, running } from './cases';
import { createWorld } from './world';

const powersOn = (phone, machines) => machines.map(machine => phone.entry(machine).shown.power);
const sendsOf = phone => phone.hop.up.sent.filter(isSend).map(({ body }) => body.machineIds);

describe('several machines on a bad day', () => {
  it('each of five ends by itself, in one result, and Retry addresses only the one that it can reach', async () => {
    const { world, phone, machines } = await createWorld({ machines: running(5) });
    const [silent, offline] = machines.slice(3);
    offline.unplug();
    await world.advance(11 * MINUTE);
    silent.hop.down.lose();

    phone.control.setGroup(idsOf(machines), OFF);
    expect(powersOn(phone, machines)).toEqual(['off', 'off', 'off', 'off', 'off']);
    await world.advance(100);
    expect(powersOn(phone, machines)).toEqual(['off', 'off', 'off', 'off', 'on']);
    await world.advance(9900);
    expect(powersOn(phone, machines)).toEqual(['off', 'off', 'off', 'on', 'on']);
    await world.advance(20);
    const failures = [{ verdict: { kind: 'unconfirmed', reason: 'timeout' } }, { verdict: { reason: 'offline' } }];
    expect(phone.result).toMatchObject({ done: 3, failures });
    expect(phone.notices).toMatchObject([{ kind: 'group_finished' }]);

    silent.hop.down.clear();
    phone.control.retryGroup();
    expect(sendsOf(phone).at(-1)).toEqual([silent.id]);
    await world.advance(100);
    expect(phone.result.done).toBe(4);
    expect(failedOn(phone)).toEqual([offline.id]);
  });

  it('ten silent machines do not delay ten live ones', async () => {
    const { world, phone, machines } = await createWorld({ machines: running(20) });
    machines.slice(0, 10).forEach(machine => machine.hop.down.lose());
    phone.control.setGroup(idsOf(machines), OFF);
    await world.advance(100);
    expect(phone.result).toMatchObject({ done: 10, waiting: 10 });
    await world.advance(9920);
    expect(failedOn(phone)).toEqual(idsOf(machines.slice(0, 10)));
    expect(sendsOf(phone).at(-1)).toEqual(idsOf(machines.slice(0, 10)));
    expect((await world.rows('commands')).filter(({ state }) => state !== 'acked' && state !== 'failed')).toEqual([]);
  });

  it('an offline machine keeps its last known power, and the group still works for the other', async () => {
    const { world, phone, machines } = await createWorld({ machines: [{ power: 'on' }, { power: 'off' }] });
    machines[0].unplug();
    await world.advance(11 * MINUTE);
    expect(phone.entry(machines[0]).shown).toMatchObject({ online: false, power: 'on' });
    phone.control.setGroup(idsOf(machines), { type: 'power', payload: { power: 'on' } });
    await world.advance(100);
    expect(machines[1].flash.power).toBe('on');
    expect(failedOn(phone)).toEqual([machines[0].id]);
  });

  it('a machine added during a command appears last, and the command is undisturbed', async () => {
    const { world, phone, machines } = await createWorld({ machines: 3 });
    machines[1].hop.down.hold();
    phone.switch(machines[1], 'on');
    const added = await world.addMachine();
    expect([...phone.state.entries.keys()]).toEqual([...idsOf(machines), added.id]);
    expect(phone.entry(machines[1]).shown.power).toBe('on');
    machines[1].hop.down.release();
    await world.advance(100);
    expect(phone.entry(machines[1]).confirmed.power).toBe('on');
    expect(phone.toasts).toEqual([]);
  });

  it('an expired sign-in rolls all back with one prompt, and replays nothing', async () => {
    const { world, phone, machines } = await createWorld({ machines: running(5) });
    phone.intercept = () => ({ status: 401 });
    machines.forEach(machine => phone.switch(machine, 'off'));
    await world.advance(100);
    expect(powersOn(phone, machines)).toEqual(['on', 'on', 'on', 'on', 'on']);
    phone.intercept = () => undefined;
    await world.advance(MINUTE);
    expect(phone.signOuts).toBe(1);
    expect(phone.notices).toEqual([]);
    expect(await world.rows('commands')).toEqual([]);
  });

  it('a 429 pauses polling for as long as asked, and "off" still goes through', async () => {
    const { world, phone, machine } = await createWorld({ machines: running(1) });
    const polls = () => phone.hop.up.sent.filter(({ kind }) => kind === 'poll').length;
    phone.intercept = ({ kind }) => (kind === 'poll' ? { status: 429, retryAfterMs: MINUTE } : undefined);
    await world.advance(6 * SECOND);
    const pollsBefore = polls();
    phone.switch(machine, 'off');
    await world.advance(50 * SECOND);
    expect(polls()).toBe(pollsBefore);
    expect(phone.entry(machine).confirmed.power).toBe('off');
    expect(phone).toMatchObject({ signOuts: 0, toasts: [], state: { server: 'unknown' } });
    await world.advance(10 * SECOND);
    expect(polls()).toBe(pollsBefore + 1);
  });
});

describe('a group action', () => {
  it('gives way to a tap on one card', async () => {
    const { world, phone, machines } = await createWorld({ machines: running(3) });
    phone.hop.up.hold();
    phone.control.setGroup(idsOf(machines), OFF);
    phone.switch(machines[1], 'on');
    phone.hop.up.release({ reversed: true });
    await world.advance(11 * SECOND);
    expect(machines.map(({ flash }) => flash.power)).toEqual(['off', 'on', 'off']);
    expect(phone.result).toMatchObject({ done: 2, changed: 1, failures: [] });
    expect(phone.toasts).toEqual([]);
  });

  it('corrects its result when the acknowledgements only reach the phone late', async () => {
    const { world, phone, machines } = await createWorld({ machines: [...running(2), { power: 'off' }] });
    phone.hop.down.lose();
    phone.control.setGroup(idsOf(machines), OFF);
    await world.advance(10 * SECOND);
    expect(failedOn(phone)).toHaveLength(3);
    phone.hop.down.clear();
    await world.advance(15 * SECOND);
    expect(phone.result.done).toBe(3);
    const machinesTold = [{ name: 'Machine 1' }, { name: 'Machine 2' }];
    expect(phone.toasts).toMatchObject([{ kind: 'after_all', machines: machinesTold }]);
  });

  it('gives one toast for the failures of a group that a newer one has replaced', async () => {
    const { world, phone, machines } = await createWorld({ machines: running(4) });
    machines.slice(0, 3).forEach(machine => machine.hop.down.lose());
    phone.control.setGroup(idsOf(machines.slice(0, 3)), OFF);
    phone.control.setGroup([machines[3].id], OFF);
    await world.advance(11 * SECOND);
    expect(phone.toasts.map(toast => toast.machines.length)).toEqual([3]);
  });
});

describe('two phones', () => {
  it('see each other\'s taps and the machine\'s button within a round trip', async () => {
    const { world, phone, machine } = await createWorld();
    const other = await world.addPhone();
    phone.switch(machine, 'on');
    await world.advance(30);
    expect(other.entry(machine).shown.power).toBe('on');
    machine.pressButton();
    await world.advance(30);
    expect([phone, other].map(each => each.entry(machine).shown.power)).toEqual(['off', 'off']);
  });

  it('let the last to arrive win, with no toast for the other', async () => {
    const { world, phone, machine } = await createWorld();
    const other = await world.addPhone();
    machine.hop.down.hold();
    phone.control.set(machine.id, { type: 'intensity', payload: { intensity: 2 } });
    await world.advance(100);
    other.control.set(machine.id, { type: 'intensity', payload: { intensity: 9 } });
    await world.advance(100);
    machine.hop.down.release({ reversed: true });
    await world.advance(11 * SECOND);
    expect(machine.history).toEqual(['off 5', 'off 9']);
    const seen = [phone, other].map(each => [each.entry(machine).shown.intensity, each.toasts]);
    expect(seen).toEqual([[9, []], [9, []]]);
  });
});

describe('polling', () => {
  it('leaves the machines untouched by heartbeats, and stops in the background', async () => {
    const { world, phone } = await createWorld({ machines: 3 });
    const { entries } = phone.state;
    await world.advance(5 * MINUTE);
    expect(phone.state.entries).toBe(entries);

    phone.leave({ asleep: false });
    const sent = phone.hop.up.sent.length;
    await world.advance(5 * MINUTE);
    expect(phone.hop.up.sent).toHaveLength(sent);
  });
});
