import { DAY } from '@scent/core';
import { clockOf } from '@/lib/wall-clock';
import { possibleDays, readDraft } from './timer-draft';

const day = date => Date.parse(date) / DAY;
const berlin = (offsetMinutes, next) => clockOf([{ timeZone: 'Europe/Berlin', offset: { offsetMinutes, next } }]);
const WINTER = berlin(60, null);
const SPRING = berlin(60, { atUtcMs: Date.parse('2027-03-28T01:00Z'), offsetMinutes: 120 });
const AUTUMN = berlin(120, { atUtcMs: Date.parse('2027-10-31T01:00Z'), offsetMinutes: 60 });

const EVENING = '2027-01-04T21:04:30+01:00';
const draft = fields => ({ kind: 'pause', level: 7, startTime: '', endTime: '', ...fields });
const read = (fields, now = EVENING, clock = WINTER) => readDraft(draft(fields), clock, Date.parse(now));
const at = time => Date.parse(`2027-01-${time}+01:00`);
const pause = (from, until) => ({ kind: 'pause', fromUtcMs: at(from), untilUtcMs: at(until) });
const TOMORROW = { startDay: day('2027-01-05'), startTime: '14:00' };

it.each([
  [{}, pause('04T21:04', '04T22:04')],
  [{ kind: 'boost' }, { kind: 'boost', untilUtcMs: at('04T21:34'), intensity: 7 }],
  [{ kind: 'off' }, { kind: 'off', atUtcMs: at('04T22:04') }],
  [{ kind: 'off', ...TOMORROW }, { kind: 'off', atUtcMs: at('04T22:04') }],
  [{ end: 'morning' }, pause('04T21:04', '05T07:00')],
  [{ end: 'other', endTime: '24:00' }, pause('04T21:04', '05T00:00')],
  [{ end: 'other', endTime: '12 AM' }, pause('04T21:04', '05T00:00')],
  [{ end: 'other', endDay: day('2027-01-05'), endTime: '0:00' }, pause('04T21:04', '05T00:00')],
  [{ ...TOMORROW, endTime: '6 pm' }, pause('05T14:00', '05T18:00')],
  [{ ...TOMORROW, end: 'threeHours' }, pause('05T14:00', '05T17:00')],
  [{ ...TOMORROW, end: 'morning' }, pause('05T14:00', '06T07:00')],
  [{ ...TOMORROW, endDay: day('2027-01-19'), endTime: '٩:٣٠' }, pause('05T14:00', '19T09:30')],
])('reads %j on the machine\'s clock', (fields, timer) => {
  expect(read(fields)).toEqual({ timer, notes: [] });
});

it('takes the morning after midnight to be that same day\'s', () => {
  expect(read({ end: 'morning' }, '2027-01-05T01:00+01:00').timer.untilUtcMs).toBe(at('05T07:00'));
});

it.each([
  [{ ...TOMORROW, startTime: 'noonish', endTime: '18:00' }, 'start', /^Enter a time, such as 18:00/],
  [{ end: 'other', endTime: '25:00' }, 'end', /^Enter a time/],
  [{ ...TOMORROW, endTime: '14:00' }, 'end', /^End must be after start/],
  [{ kind: 'off', end: 'other', endTime: '21:04' }, 'end', /^21:04 today has passed/],
  [{ kind: 'boost', end: 'other', endDay: day('2027-01-05'), endTime: '9:05' }, 'end', /at most 12 hours/],
  [{ end: 'other', endDay: day('2027-02-04'), endTime: '21:05' }, 'end', /at most 31 days/],
])('refuses %j with its cause', (fields, field, message) => {
  expect(read(fields)).toEqual({ field, message: expect.stringMatching(message) });
});

it('offers the days on which each kind may end', () => {
  const counts = (now, kind) => possibleDays(draft({ kind }), WINTER, at(now)).length;
  expect([counts('04T21:04', 'pause'), counts('04T21:04', 'boost'), counts('04T09:00', 'boost')]).toEqual([32, 2, 1]);
});

describe('around summer time', () => {
  const offAt = (date, endTime) => ({ kind: 'off', end: 'other', endDay: day(date), endTime });
  const told = (time, note) => (
    { timer: { kind: 'off', atUtcMs: Date.parse(time) }, notes: [expect.stringMatching(note)] }
  );

  it('says when a skipped time will really be', () => {
    expect(read(offAt('2027-03-28', '2:30'), '2027-03-27T20:00Z', SPRING))
      .toEqual(told('2027-03-28T03:30+02:00', /skip 02:30, so it will be 03:30/));
  });

  it('takes the next of two repeated times, and says which', () => {
    const repeated = offAt('2027-10-31', '2:30');
    expect(read(repeated, '2027-10-30T20:00Z', AUTUMN)).toEqual(told('2027-10-31T02:30+02:00', /the first/));
    expect(read(repeated, '2027-10-31T02:45+02:00', AUTUMN)).toEqual(told('2027-10-31T02:30+01:00', /the second/));
  });

  it('keeps an hour an hour, and the morning at seven', () => {
    expect(read({ kind: 'off' }, '2027-10-31T02:15+02:00', AUTUMN)).toEqual(told('2027-10-31T02:15+01:00', /second/));
    expect(read({ end: 'morning' }, '2027-03-27T20:00Z', SPRING).timer.untilUtcMs)
      .toBe(Date.parse('2027-03-28T07:00+02:00'));
  });
});
