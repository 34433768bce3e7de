import { expect, it } from 'vitest';
import { noteWentBack, takeCounters } from './counters';
import { newMachineRecord } from './record';

function draft(fields) {
  return { ...newMachineRecord({ id: 'm', serial: 'S', claim: { hash: 'h', userId: 'u' } }, 0), ...fields };
}

it('lets go of a stored seq that can no longer be raised', () => {
  const machine = draft({ seq: 2 ** 53 });
  takeCounters(machine, { seq: 17 });
  expect(machine.seq).toBe(17);
});

it('takes a late report from the connection before a restart for no mistake', () => {
  const change = { machine: draft({ boot: 8, link: 'new' }), effects: [] };
  noteWentBack(change, { boot: 7, rev: 40, uptimeMs: 5000 }, 'old');
  expect([change.machine.wentBack, change.effects]).toEqual([null, []]);
});

it('blames rev, not boot, when only rev starts again at a reconnection', () => {
  const change = { machine: draft({ boot: 8, rev: 40, uptimeMs: 5000 }), effects: [] };
  noteWentBack(change, { boot: 8, rev: 0, uptimeMs: 9000 }, 'new');
  expect(change.effects).toMatchObject([{ fields: { serial: 'S', problem: 'rev' } }]);
});
