import { DAY, HOUR, MINUTE, SECOND } from '@scent/core';
import { describe, expect, it } from 'vitest';
import { FakeClock } from '../../core/src/testing/fake-clock';
import { Diffuser } from './diffuser';
import { newFlash } from './flash';

function started(flash = newFlash('secret')) {
  const clock = new FakeClock();
  const diffuser = new Diffuser({ flash, clock });
  const reports = [];
  diffuser.connected(report => reports.push(report));
  const tell = (command) => {
    const envelope = { id: 'a', seq: 5, boot: flash.boot, applyBy: diffuser.uptimeMs + 9000 };
    diffuser.receive({ ...envelope, type: 'power', payload: { power: 'on' }, ...command });
    return reports.findLast(({ ack }) => ack).ack.reason ?? 'ok';
  };
  return { clock, diffuser, flash, reports, tell };
}

describe('the reference diffuser', () => {
  it('has the serial that the contract gives its secret', () => {
    expect(started().diffuser.serial).toBe('2BB80D537B1DA3E38BD3');
  });

  it('reports on connecting, on a change and every minute, with a rising rev', async () => {
    const { clock, diffuser, reports } = started();
    diffuser.pressButton();
    await clock.advance(60_000);
    expect(reports).toMatchObject([
      { boot: 1, rev: 0, power: 'off' },
      { rev: 1, power: 'on' },
      { rev: 2, uptimeMs: 60_000 },
    ]);
  });

  it.each([
    [{ boot: 0 }, 'expired'],
    [{ applyBy: -1 }, 'expired'],
    [{ applyBy: 10_001 }, 'expired'],
    [{ type: 'dance' }, 'unsupported'],
    [{ payload: { power: 'maybe' } }, 'unsupported'],
  ])('refuses %j as %s', (command, reason) => {
    const { flash, tell } = started();
    expect([tell(command), flash.power]).toEqual([reason, 'off']);
  });

  it('orders commands by type, and remembers the last of each through a power cut', () => {
    const before = started();
    expect(before.tell({})).toBe('ok');
    expect(before.tell({ id: 'b', seq: 4, type: 'intensity', payload: { intensity: 2 } })).toBe('ok');
    before.diffuser.pressButton();

    const { flash, reports, tell } = started(before.flash);
    expect(reports[0]).toMatchObject({ boot: 2, rev: 0, seq: 5, intensity: 2 });
    expect([tell({ boot: 1 }), tell({ id: 'c' }), flash.power]).toEqual(['ok', 'superseded', 'off']);
  });
});

describe('the reference diffuser\'s timer', () => {
  const NOON = new FakeClock().now();
  const pause = { kind: 'pause', fromUtcMs: NOON + 10 * SECOND, untilUtcMs: NOON + HOUR };
  const boost = { kind: 'boost', untilUtcMs: NOON + 145 * SECOND, intensity: 9 };
  const off = { kind: 'off', atUtcMs: NOON + HOUR };
  const slot = (start, end) => ({ start, end, workSec: 30, pauseSec: 60, days: [1, 2, 3, 4, 5, 6, 7], enabled: true });

  function running(settings) {
    const rig = started({ ...newFlash('secret'), power: 'on', ...settings });
    let seq = 0;
    const send = (type, payload) => rig.tell({ id: `${++seq}`, seq, type, payload });
    const setClock = utcMs => send('time', { utcMs, offsetMinutes: 0, next: null });
    return { ...rig, send, setClock, activity: () => rig.diffuser.status.activity };
  }

  function withTimer(timer, settings) {
    const rig = running(settings);
    rig.setClock(NOON);
    rig.send('timer', { timer });
    return rig;
  }

  it('gives no scent during a pause, and reports its start and its end', async () => {
    const { clock, reports, activity } = withTimer(pause);
    await clock.advance(10 * SECOND);
    expect([activity(), reports.at(-1)]).toMatchObject(['idle', { uptimeMs: 10 * SECOND, timer: pause }]);
    await clock.advance(HOUR - 10 * SECOND);
    expect([activity(), reports.at(-1)]).toMatchObject(['working', { power: 'on', timer: null }]);
    expect(reports.at(-1).workSec[4]).toBe(10);
  });

  it.each([
    ['outside a slot, in the default rhythm', [slot('07:00', '08:00')], [0, 0, 0, 0, 0, 0, 0, 0, 25, 0]],
    ['inside a slot, in its rhythm', [slot('11:00', '13:00')], [0, 0, 0, 0, 30, 0, 0, 0, 60, 0]],
  ])('boosts %s, and counts the work at the boost\'s level', async (_where, slots, workSec) => {
    const { clock, reports } = withTimer(boost, { slots });
    await clock.advance(4 * MINUTE);
    expect(reports.at(-1)).toMatchObject({ intensity: 5, timer: null, workSec });
  });

  it('begins a boost with work, also in the middle of a rest', async () => {
    const { clock, send, activity } = withTimer(null);
    await clock.advance(MINUTE);
    expect(activity()).toBe('pausing');
    send('timer', { timer: boost });
    expect(activity()).toBe('working');
  });

  it.each([pause, boost, off])('is never switched on by a $kind', async (timer) => {
    const { clock, flash } = withTimer(timer, { power: 'off' });
    await clock.advance(2 * HOUR);
    expect([flash.power, flash.timer, Math.max(...flash.workSec)]).toEqual(['off', null, 0]);
  });

  it('switches off on time without a connection, weeks ahead too', async () => {
    const { clock, diffuser, flash } = withTimer({ kind: 'off', atUtcMs: NOON + 31 * DAY });
    diffuser.disconnected();
    await clock.advance(31 * DAY - 1);
    expect(flash.power).toBe('on');
    await clock.advance(1);
    expect(flash).toMatchObject({ power: 'off', timer: null });
  });

  it('does nothing while it is unplugged', async () => {
    const { clock, diffuser, flash } = withTimer(off);
    diffuser.unplugged();
    await clock.advance(2 * HOUR);
    expect(flash).toMatchObject({ power: 'on', timer: off });
  });

  it.each([
    [pause, { activity: 'idle' }, 'on'],
    [off, { activity: 'idle' }, 'off'],
    [boost, { activity: 'working', level: 5 }, 'on'],
  ])('keeps %j through a power cut, and ends it once it knows the time', (timer, meanwhile, power) => {
    const { diffuser, reports, setClock } = running({ timer });
    expect([diffuser.status, reports[0].timer]).toMatchObject([meanwhile, timer]);
    setClock(NOON + 2 * HOUR);
    expect(reports.at(-1)).toMatchObject({ power, timer: null });
  });

  it('follows the clock as it is set, and leaves ended what a step has ended', async () => {
    const { clock, flash, setClock, activity } = withTimer(pause);
    setClock(NOON + HOUR - SECOND);
    expect(activity()).toBe('idle');
    await clock.advance(SECOND);
    setClock(NOON + MINUTE);
    expect([flash.timer, activity()]).toEqual([null, 'working']);
  });

  it('shows a timer in its answer even if it has just run out, and then ends it', () => {
    const { reports } = withTimer({ kind: 'off', atUtcMs: NOON });
    expect(reports.at(-2)).toMatchObject({ ack: { ok: true }, timer: { kind: 'off' } });
    expect(reports.at(-1)).toMatchObject({ power: 'off', timer: null });
  });

  it('is cleared by a reset', () => {
    const { reports, send } = withTimer(pause);
    send('reset', {});
    expect(reports.at(-1).timer).toBeNull();
  });

  it('is neither reported nor taken by firmware without timers', () => {
    const { reports, send } = running({ hasTimers: false });
    expect([send('timer', { timer: null }), reports.at(-1).timer]).toEqual(['unsupported', undefined]);
  });
});
