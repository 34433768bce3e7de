import { HOUR, MINUTE } from '@scent/core';
import { describe, expect, it } from 'vitest';
import { floor, OFF, ON, timer } from '../testing/floor';

async function orderedOn(beforeLeaving = async () => {}) {
  const scene = await floor({});
  const { rig, owner, machines: [away], tap, unplug } = scene;
  await beforeLeaving(scene);
  await unplug(away);
  await rig.clock.skip(11 * MINUTE);
  await tap(ON);
  expect((await owner.put(`${away.path}/on-when-back`)).body.onWhenBack).toMatchObject({ canCancel: true });

  /** Its power once the server has had its say. */
  async function powerOnReturn() {
    away.plugIn();
    await scene.shows(away, { connected: true, onWhenBack: null });
    await tap({ type: 'intensity', payload: { intensity: 2 } });
    return away.flash.power;
  }
  return { ...scene, away, powerOnReturn };
}

const pauseFor = (ms, { clock }) => timer({ kind: 'pause', fromUtcMs: clock.now(), untilUtcMs: clock.now() + ms });

describe('"Switch on when it\'s back"', () => {
  it('is carried out as the ending of the missed action, through a dismissal and the same ask again', async () => {
    const { owner, away, tap, entries, powerOnReturn } = await orderedOn();
    await owner.delete(`${away.path}/missed/power`);
    await tap(ON);
    expect(await powerOnReturn()).toBe('on');
    const done = { ...ON, results: { done: 1 } };
    expect((await entries()).slice(1)).toMatchObject([done, done]);
  });

  it.each([
    ['an Off that is refused as offline', ({ tap }) => tap(OFF)],
    ['a pause', ({ tap, rig }) => tap(pauseFor(HOUR, rig))],
    ['a switch-off', ({ tap, rig }) => tap(timer({ kind: 'off', atUtcMs: rig.clock.now() + HOUR }))],
    ['12 hours', ({ rig }) => rig.clock.jump(12 * HOUR)],
    ['its cancelling', ({ owner, away }) => owner.delete(`${away.path}/on-when-back`)],
  ])('ends with %s', async (_what, happen) => {
    const scene = await orderedOn();
    await happen(scene);
    await scene.shows(scene.away, { onWhenBack: null });
    expect(await scene.powerOnReturn()).toBe('off');
  });

  it('ends when an earlier switch-off falls due', async () => {
    const { rig, away, shows, powerOnReturn } = await orderedOn(({ tap, rig }) => (
      tap(timer({ kind: 'off', atUtcMs: rig.clock.now() + HOUR }))
    ));
    rig.clock.jump(HOUR);
    await shows(away, { onWhenBack: null, missed: [] });
    expect(await powerOnReturn()).toBe('off');
  });

  it('ends when the oil is out, and can\'t be given then', async () => {
    const { owner, away, view } = await orderedOn(async ({ machines: [machine], shows }) => {
      machine.diffuser.addWork(10, 6000);
      await shows(machine, { oilPercent: 70 });
    });
    await owner.patch(`${away.path}/oil`, { capacityMl: 50 });
    expect((await view(away)).onWhenBack).toBeNull();
    expect((await owner.put(`${away.path}/on-when-back`)).body.code).toBe('oil_empty');
  });

  it('is only for a missed On, and the Off\'s routes leave it alone', async () => {
    const { owner, away, tap, view } = await orderedOn();
    expect((await owner.put(`${away.path}/off-when-back`)).body.code).toBe('no_missed_off');
    await owner.delete(`${away.path}/off-when-back`);
    expect((await view(away)).onWhenBack).not.toBeNull();
    await tap(OFF);
    const { results } = (await owner.put('/on-when-back', { machineIds: [away.id] })).body;
    expect(results).toMatchObject([{ ok: false, reason: 'no_missed_on' }]);
  });
});

describe('the Off for an empty bottle', () => {
  it('is no longer wanted after a refill, if it was missed', async () => {
    const { rig, owner, machines: [machine], shows, timeOut, view } = await floor({ power: 'on' });
    machine.conditions.withholdAcks = true;
    machine.diffuser.addWork(10, 20_000);
    await shows(machine, { latest: { power: { cause: 'oil_empty' } } });
    await timeOut();
    await shows(machine, { missed: [OFF] });

    await owner.post(`${machine.path}/oil/reset`);
    machine.conditions.withholdAcks = false;
    await rig.clock.skip(2 * MINUTE);
    expect(await view(machine)).toMatchObject({ power: 'on', missed: [] });
    expect((await owner.get('/alerts')).body.alerts.map(({ kind }) => kind)).not.toContain('missed');
  });
});
