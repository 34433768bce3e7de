import { serverAddressSchema } from './server-address';

it.each([
  [' Scent.Example.com/ ', ['https://scent.example.com']],
  ['HTTPS://example.com:8443/scent/', ['https://example.com:8443/scent']],
  ['192.168.1.5:8443', ['https://192.168.1.5:8443', 'http://192.168.1.5:8443']],
  ['https://192.168.1.5:8443', ['https://192.168.1.5:8443']],
  ['http://localhost:3000', ['http://localhost:3000']],
])('reads %j as %j', (typed, addresses) => {
  expect(serverAddressSchema.parse(typed)).toEqual(addresses);
});

it.each([
  ['http://scent.example.com', /^Use https/],
  ['http://10.0.0.1.example.com', /^Use https/],
  ['ftp://example.com', /^Enter an address/],
  ['', /^Enter an address/],
])('refuses %j', (typed, message) => {
  expect(serverAddressSchema.safeParse(typed).error.issues[0].message).toMatch(message);
});
