import { getCalendars } from 'expo-localization';
import { phoneTimeZone, withPhoneZone } from './phone-zone';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

function phoneIn(timeZone) {
  getCalendars.mockReturnValue([{ timeZone }]);
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-330);
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['Asia/Kolkata', 'Asia/Kolkata'],
  ['GMT+05:30', '+05:30'],
  ['Etc/Unknown', '+05:30'],
  ['India Standard Time', '+05:30'],
  [null, '+05:30'],
])('gives the zone %j as %s', (reported, zone) => {
  phoneIn(reported);
  expect(phoneTimeZone()).toBe(zone);
});

it('falls back to the offset only when it is the zone that the server refuses', async () => {
  phoneIn('Asia/Newtown');
  const send = jest.fn().mockRejectedValueOnce({ field: 'timeZone' }).mockResolvedValue('done');
  expect(await withPhoneZone(send)).toBe('done');
  expect(send.mock.calls.flat()).toEqual(['Asia/Newtown', '+05:30']);

  send.mockRejectedValueOnce({ code: 'network' });
  await expect(withPhoneZone(send)).rejects.toEqual({ code: 'network' });
});
