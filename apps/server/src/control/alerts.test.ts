import { expect, it } from 'vitest';
import { testServer } from '../testing/test-server';

it('raises one alert per incident, across a restart, and pages them newest first', async () => {
  const rig = await testServer();
  const { owner, machine, view } = await rig.ownerWithMachine();
  await owner.patch(machine.path, { name: 'Hall' });
  for (const fault of ['pump', 'pump', 'none', 'pump', 'fan'])
    machine.diffuser.setFault(fault);
  await expect.poll(view).toMatchObject({ fault: 'fan' });
  await rig.stop();
  await rig.start();
  machine.diffuser.pressButton();
  await expect.poll(view).toMatchObject({ connected: true, power: 'on' });

  const first = (await owner.get('/alerts?limit=2')).body;
  const second = (await owner.get(`/alerts?limit=2&before=${first.next}`)).body;
  expect([...first.alerts, ...second.alerts].map(({ message }) => message)).toEqual(['Hall has a fan fault', 'Hall has a pump fault', 'Hall has a pump fault']);
  expect(second.next).toBeNull();

  const unread = async () => (await owner.get('/machines')).body.unreadAlerts;
  await owner.post(`/alerts/${second.alerts[0].id}/read`);
  expect(await unread()).toBe(2);
  await owner.post('/alerts/read', { upTo: first.alerts[1].id });
  expect(await unread()).toBe(1);
});
