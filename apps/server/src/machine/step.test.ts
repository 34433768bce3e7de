import { expect, it } from 'vitest';
import { Refusal } from './change';
import { newMachineRecord } from './record';
import { nextDue, step } from './step';

const NOW = Date.parse('2027-01-06T12:00:00Z');

function deepFreeze(value) {
  if (typeof value === 'object' && value !== null)
    Object.values(Object.freeze(value)).forEach(deepFreeze);
  return value;
}

/** Every step here gets a frozen record, so one that edits its input throws. */
const frozenStep = (record, event, now = NOW) => step(deepFreeze(record), deepFreeze(event), now);

function connected() {
  const identity = { id: 'machine', serial: 'SERIAL', claim: { hash: 'claim', userId: 'owner' } };
  return { ...newMachineRecord(identity, NOW), ownerId: 'owner', link: 'link', boot: 1 };
}

function report(fields) {
  const state = { boot: 1, rev: 1, uptimeMs: 0, seq: 0, power: 'off', ...fields };
  return { type: 'report', link: 'link', claimHash: 'claim', report: state };
}

const switchOn = {
  type: 'command',
  id: 'tap',
  actionId: 'action',
  setting: { type: 'power', payload: { power: 'on' } },
  origin: { userId: 'owner', clientId: null, clientSeq: null, expiresAt: NOW + 10_000 },
  accessEndsAt: Infinity,
};

it('sends a command, repeats it under the same id, and settles it on the acknowledgement', () => {
  const asked = frozenStep(connected(), switchOn);
  const { command } = asked.effects[0].outgoing;
  expect(command).toMatchObject({ type: 'power', seq: 1, applyBy: 9000 });

  const repeated = frozenStep(asked.record, { type: 'due' }, nextDue(asked.record));
  expect(repeated.effects).toEqual(asked.effects);

  const acked = frozenStep(repeated.record, report({ power: 'on', ack: { id: command.id, ok: true } }), NOW + 3000);
  expect(acked.effects).toMatchObject([
    { type: 'outcome', outcome: { id: 'tap', state: 'acked' } },
    { type: 'progress', progress: { actionId: 'action', news: { state: 'acked' } } },
    { type: 'progress', progress: { actionId: 'action', news: { result: 'done' } } },
  ]);
  expect(acked.record).toMatchObject({ power: 'on', open: [] });
});

it('raises the version only for what a user can see', () => {
  const record = connected();
  expect(frozenStep(record, report({ uptimeMs: 60_000 })).record.version).toBe(record.version);
  expect(frozenStep(record, switchOn).record.changedAt).toMatchObject({ latest: record.version + 1 });
  expect(frozenStep(record, report({ intensity: 9 })).record.version).toBeGreaterThan(record.version);
});

it('answers a refusal as a value', () => {
  expect(frozenStep(connected(), { type: 'editDetails', changes: { name: 'Bar', lat: 1 } })).toBeInstanceOf(Refusal);
});
