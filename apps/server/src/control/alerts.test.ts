import { MINUTE } from '@scent/core';
import { expect, it } from 'vitest';
import { testServer } from '../testing/test-server';

async function hall() {
  const rig = await testServer();
  const { owner, machine, view } = await rig.ownerWithMachine();
  await owner.patch(machine.path, { name: 'Hall' });
  return {
    rig,
    owner,
    machine,
    view,
    alerts: async () => (await owner.get('/alerts')).body.alerts,
    async report(...faults) {
      for (const fault of faults) {
        machine.diffuser.setFault(fault);
        await expect.poll(view).toMatchObject({ fault });
      }
    },
  };
}

it('raises one alert for a fault that flickers, across a restart, and another after a quiet time', async () => {
  const { rig, view, alerts, report } = await hall();
  await report('pump', 'none', 'pump', 'none');
  await rig.stop();
  await rig.start();
  await report('pump', 'none');
  // The quiet time counts from the last flicker, not from the alert.
  for (const _flicker of [1, 2]) {
    await rig.clock.skip(6 * MINUTE);
    await report('pump', 'none');
  }
  expect(await alerts()).toHaveLength(1);

  await rig.clock.skip(5 * MINUTE);
  await expect.poll(view).toMatchObject({ connected: true });
  await rig.clock.skip(5 * MINUTE);
  await report('pump');
  expect((await alerts()).map(({ kind }) => kind)).toEqual(['pump', 'pump']);
});

it('pages alerts newest first, and marks one, or all up to one, as read', async () => {
  const { owner, report } = await hall();
  await report('oil_empty', 'pump', 'fan');
  const first = (await owner.get('/alerts?limit=2')).body;
  const second = (await owner.get(`/alerts?limit=2&before=${first.next}`)).body;
  const messages = [...first.alerts, ...second.alerts].map(({ message }) => message);
  expect(messages).toEqual(['Hall has a fan fault', 'Hall has a pump fault', 'Hall is out of oil']);
  expect(second.next).toBeNull();

  const unread = async () => (await owner.get('/machines')).body.unreadAlerts;
  await owner.post(`/alerts/${second.alerts[0].id}/read`);
  expect(await unread()).toBe(2);
  await owner.post('/alerts/read', { upTo: first.alerts[1].id });
  expect(await unread()).toBe(1);
});

it('marks as read only the alerts of a range and of a kind', async () => {
  const { owner, alerts, report } = await hall();
  await report('oil_empty', 'pump', 'fan');
  const [fan, pump] = await alerts();
  const readKinds = async () => (await alerts()).filter(({ read }) => read).map(({ kind }) => kind);
  await owner.post('/alerts/read', { upTo: fan.id, kind: 'pump' });
  expect(await readKinds()).toEqual(['pump']);
  await owner.post('/alerts/read', { upTo: fan.id, from: pump.id });
  expect(await readKinds()).toEqual(['fan', 'pump']);
});

it('keeps a machine\'s faults in its view while it is offline', async () => {
  const { rig, machine, view, report } = await hall();
  await report('pump');
  machine.unplug();
  await expect.poll(view).toMatchObject({ connected: false });
  await rig.clock.skip(11 * MINUTE);
  await expect.poll(view).toMatchObject({ fault: 'offline', faults: ['pump'] });
});
