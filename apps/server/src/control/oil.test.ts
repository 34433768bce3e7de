import { expect, it } from 'vitest';
import { testServer } from '../testing/test-server';

const alertKinds = async owner => (await owner.get('/alerts')).body.alerts.map(({ kind }) => kind);

it('keeps what was used when the capacity changes, and switches off at once if that leaves nothing', async () => {
  const { owner, machine, view } = await (await testServer()).ownerWithMachine();
  machine.diffuser.addWork(10, 18_000);
  await expect.poll(view).toMatchObject({ oilPercent: 10 });
  const setCapacity = async capacityMl => (await owner.patch(`${machine.path}/oil`, { capacityMl })).body;
  expect(await setCapacity(1000)).toMatchObject({ remainingMl: 820, percent: 82 });

  machine.diffuser.pressButton();
  await expect.poll(view).toMatchObject({ power: 'on' });
  expect(await setCapacity(100)).toMatchObject({ remainingMl: 0, percent: 0 });
  await expect.poll(() => machine.flash.power).toBe('off');
  expect(await alertKinds(owner)).toEqual(['oil_empty', 'oil_low', 'oil_low']);
});

it('warns again after a corrected capacity has lifted the oil above 15 %, and only then', async () => {
  const { owner, machine, view } = await (await testServer()).ownerWithMachine();
  machine.diffuser.addWork(10, 18_000);
  await expect.poll(view).toMatchObject({ oilPercent: 10 });
  await owner.patch(`${machine.path}/oil`, { capacityMl: 205 });
  await owner.patch(`${machine.path}/oil`, { capacityMl: 1000 });
  expect(await alertKinds(owner)).toEqual(['oil_low']);

  machine.diffuser.addWork(10, 70_000);
  await expect.poll(view).toMatchObject({ oilPercent: 12 });
  expect(await alertKinds(owner)).toEqual(['oil_low', 'oil_low']);
});

it('logs work totals that are impossible, and takes no oil for them', async () => {
  const rig = await testServer();
  const { machine, view } = await rig.ownerWithMachine();
  machine.flash.workSec[4] = 2_000_000;
  machine.diffuser.pressButton();
  await expect.poll(view).toMatchObject({ power: 'on', oilPercent: 100 });
  expect(rig.logs.find(line => line.includes('Ignored work totals'))).toContain(machine.serial);
});
