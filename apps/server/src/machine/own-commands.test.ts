import { MINUTE, SECOND } from '@scent/core';
import { expect, it } from 'vitest';
import { steppedMachine } from '../testing/stepped-machine';

it.each([
  ['time', { type: 'editDetails', changes: { timeZone: 'Asia/Tokyo' } }],
  ['name', { type: 'editDetails', changes: { name: 'Hall' } }],
  ['reset', { type: 'remove' }],
])('keeps a refused %s owed, logs it once, and tries again without a loop', (type, cause) => {
  const machine = steppedMachine();
  machine.apply(cause);
  machine.answer(type, { ok: false, reason: 'unsupported' });
  machine.report({}, SECOND);
  expect(machine.sent(type)).toHaveLength(1);

  machine.report({}, MINUTE);
  machine.answer(type, { ok: false, reason: 'unsupported' });
  expect(machine.record.owed).toEqual([type]);
  expect(machine.warnings()).toEqual([{ serial: 'SERIAL', command: type, reason: 'unsupported' }]);

  machine.report({}, MINUTE);
  machine.answer(type, { ok: true });
  expect(machine.sent(type)).toHaveLength(3);
  expect(machine.record?.owed).toEqual(type === 'reset' ? undefined : []);
});

it('sends no new Off for an empty bottle in answer to each refusal', () => {
  const machine = steppedMachine({ oil: { usedMl: 200 } });
  machine.report({ power: 'on' });
  machine.answer('power', { ok: false, reason: 'unsupported' });
  expect(machine.sent('power')).toHaveLength(1);
  machine.report({}, MINUTE);
  expect(machine.sent('power')).toHaveLength(2);
});
