import { DAY } from '@scent/core';
import { expect, it } from 'vitest';
import { steppedMachine } from '../testing/stepped-machine';
import { zoneOffset } from './zone-offset';

const WINTER = Date.parse('2027-01-06T12:00:00Z');
const change = (time, offsetMinutes) => ({ atUtcMs: Date.parse(time), offsetMinutes });

it.each([
  ['America/Vancouver', -420, null],
  ['Europe/Berlin', 60, change('2027-03-28T01:00:00Z', 120)],
  ['Australia/Lord_Howe', 660, change('2027-04-03T15:00:00Z', 630)],
  ['Asia/Calcutta', 330, null],
  ['UTC', 0, null],
  ['+05:30', 330, null],
  ['-03:30', -210, null],
  ['+00:00', 0, null],
  ['+00:15', 15, null],
])('has %s at %i minutes in January 2027, whatever Node has', (zone, offsetMinutes, next) => {
  expect(zoneOffset(zone, WINTER)).toEqual({ offsetMinutes, next });
});

it('gives the new offset from the very moment of a change', () => {
  const { next } = zoneOffset('Europe/Berlin', WINTER);
  expect(zoneOffset('Europe/Berlin', next.atUtcMs)).toEqual({
    offsetMinutes: 120,
    next: change('2027-10-31T01:00:00Z', 60),
  });
});

it('puts a stored offset from older rules right when the machine connects', () => {
  const stale = { offsetMinutes: -480, next: change('2027-03-14T10:00:00Z', -420) };
  const machine = steppedMachine({ timeZone: 'America/Vancouver', offset: stale, link: null });
  machine.report({});
  expect(machine.sent('time')).toMatchObject([{ payload: { offsetMinutes: -420, next: null } }]);
});

it('keeps the last known offsets of a stored zone that the rules no longer name', () => {
  const offset = { offsetMinutes: -480, next: { atUtcMs: WINTER + DAY, offsetMinutes: -420 } };
  const machine = steppedMachine({ timeZone: 'US/Pacific-New', offset, link: null });
  machine.report({});
  expect(machine.record.offset).toEqual(offset);
  machine.report({}, DAY);
  expect(machine.record.offset).toEqual({ offsetMinutes: -420, next: null });
});
