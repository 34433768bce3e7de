import { expect, it } from 'vitest';
import { ApiError } from '../base/api-error';
import { newMachineRecord } from '../machine/record';
import { testServer } from '../testing/test-server';

it('takes back all that a refused job did, and nothing of the jobs that share its transaction', async () => {
  const rig = await testServer();
  const { owner, machine, view } = await rig.ownerWithMachine();
  await owner.post(`${machine.path}/grants`, rig.window({ email: 'guest@example.com' }));
  const { fleet } = rig.context();
  const edit = changes => ({ type: 'editDetails', changes });

  const endings = await Promise.allSettled([
    fleet.apply(machine.id, edit({ name: 'Lobby' })),
    fleet.change([machine.id], (workspace) => {
      workspace.apply(machine.id, edit({ name: 'Spa' }));
      workspace.apply(machine.id, { type: 'remove' });
      workspace.add(newMachineRecord({ id: 'new', serial: 'NEW', claim: { hash: '', userId: owner.id } }, 0));
      throw new ApiError('forbidden');
    }),
    fleet.apply(machine.id, edit({ place: 'Ground floor' })),
  ]);

  expect(endings.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(await view()).toMatchObject({ name: 'Lobby', place: 'Ground floor' });
  expect(await rig.rows('machines')).toHaveLength(1);
  expect(await rig.rows('grants')).toHaveLength(1);
});
