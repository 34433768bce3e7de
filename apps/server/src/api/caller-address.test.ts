import { expect, it } from 'vitest';
import { addressOf, proxyTest } from './caller-address';

it.each([
  ['192.0.2.7', ['192.0.2.7:50001', '::ffff:192.0.2.7', '[::ffff:c000:207]:50001'], '192.0.2.8'],
  ['2001:db8::7', ['[2001:db8::7]:50001', '[2001:DB8:0::7]', '2001:db8:0:0:1:2:3:4'], '2001:db8:0:1::7'],
  ['2001::5:0:0:0:7', ['2001:0:0:5::'], '2001::7'],
  ['fe80::1%eth0', ['fe80::2'], 'unknown'],
])('takes %s in any spelling for one caller', (ip, same, another) => {
  expect(same.map(other => addressOf({ ip: other }))).toEqual(same.map(() => addressOf({ ip })));
  expect(addressOf({ ip: another })).not.toBe(addressOf({ ip }));
});

it('knows a proxy that the next one names with a port', () => {
  expect(['10.0.0.5:443', '10.0.0.5', '10.0.0.6:443'].map(proxyTest(['10.0.0.5']))).toEqual([true, true, false]);
});
