import { expect, it } from 'vitest';
import { timeZoneSchema } from './time-zone';

it.each([
  ['+05:30', '+05:30'],
  ['+0530', '+05:30'],
  ['+530', '+05:30'],
  ['GMT+05:30', '+05:30'],
  [' utc +5:30 ', '+05:30'],
  ['-08', '-08:00'],
  ['UTC\u22123:30', '-03:30'],
  ['+14', '+14:00'],
  ['-00:00', '+00:00'],
  [' Europe/Berlin ', 'Europe/Berlin'],
  ['Etc/GMT+5', 'Etc/GMT+5'],
])('reads the zone %j as %s', (typed, zone) => {
  expect(timeZoneSchema.parse(typed)).toBe(zone);
});

it.each(['', '05:30', '+15:00', '+05:60', '+5.5', 'Europe Berlin'])('refuses the zone %j with an example', (typed) => {
  expect(timeZoneSchema.safeParse(typed).error.issues[0].message).toContain('Europe/Berlin or +05:30');
});
