import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { Agent, request } from 'node:http';
import { connect } from 'node:net';
import { connect as connectTls } from 'node:tls';
import { DAY, isoTime } from '@scent/core';
import { expect, it, onTestFinished } from 'vitest';
import { httpClient, signUp } from '../../apps/server/src/testing/http-client';
import { idsOf, seed } from '../../bench/seed';
import { root } from '../../scripts/fingerprint.mjs';
import { makeCertificate } from './certificate';
import { freshSettings, running } from './command-line';
import { ownerWithMachine } from './one-machine';

async function server(moreSettings) {
  const settings = { ...await freshSettings(), ...moreSettings };
  return { ...settings, url: (await running(['serve'], settings)).url };
}

/** A bare connection, with all that it is told. */
function heardOn(socket) {
  const line = { socket, heard: '', closed: new Promise(resolve => socket.once('close', resolve)) };
  socket.on('data', text => line.heard += text).on('error', () => {});
  onTestFinished(() => socket.destroy());
  return line;
}

const get = (path, ...headers) => [`GET ${path} HTTP/1.1`, 'Host: localhost', ...headers, '', ''].join('\r\n');
const statusesIn = ({ heard }) => [...heard.matchAll(/HTTP\/1\.1 (\d+)/g)].map(([, status]) => Number(status));

it('has a limit on every route for a caller without an account, which touches nobody\'s switching', async () => {
  const { url } = await server();
  const neighbour = await ownerWithMachine(url);
  const { paths } = (await httpClient(url).get('/openapi.json')).body;
  const files = readdirSync(`${root}/dist/web`, { recursive: true }).filter(name => /\.(?:html|js|css)$/.test(name));
  const routes = [
    ...Object.entries(paths).flatMap(([path, methods]) => Object.keys(methods).map(method => [method, path])),
    ...['', 'nothing-here', ...files].map(name => ['GET', `/${name}`]),
    ['OPTIONS', '/actions'],
  ];

  const agent = new Agent({ keepAlive: true, maxSockets: 8 });
  onTestFinished(() => agent.destroy());
  async function statusOf([method, path]) {
    const headers = { 'Origin': url, 'Access-Control-Request-Method': 'POST' };
    const [answer] = await once(request(url + path, { method, agent, headers }).end(), 'response');
    return answer.resume().statusCode;
  }
  const repeat = (count, route) => Promise.all(Array.from({ length: count }, () => statusOf(route)));
  await repeat(600, ['POST', '/auth/login']);
  expect(await repeat(3000, ['GET', '/health'])).toContain(200);

  for (const route of routes)
    expect(await statusOf(route), route.join(' ')).toBe(429);
  expect(await neighbour.tap('on')).toBe('acked');
});

it('takes one connection\'s requests in turn, and cuts one that piles them up', async () => {
  const { url, PORT } = await server();
  const neighbour = await ownerWithMachine(url);
  const open = () => heardOn(connect(PORT, '127.0.0.1'));
  const patient = open();
  patient.socket.write((get('/health') + get('/nothing-here')).repeat(10));
  await expect.poll(() => statusesIn(patient)).toEqual(Array.from({ length: 10 }, () => [200, 404]).flat());

  const greedy = Array.from({ length: 4 }, open);
  greedy.forEach(({ socket }) => socket.write(get('/openapi.json', 'Accept-Encoding: gzip').repeat(1000)));
  await Promise.all(greedy.map(({ closed }) => closed));
  expect(greedy.flatMap(statusesIn).length).toBeLessThan(100);
  expect(await neighbour.tap('on')).toBe('acked');
});

it('keeps no place for the requests of a connection that has gone', async () => {
  const { url, PORT } = await server();
  const user = await signUp(url);
  const tag = (await user.get('/machines')).headers.get('ETag');
  const token = `Authorization: Bearer ${user.token}`;
  const heldPoll = get('/machines', token, `If-None-Match: ${tag}`, 'Prefer: wait=25');
  for (let count = 0; count < 10; count++) {
    const line = heardOn(connect(PORT, '127.0.0.1'));
    line.socket.write(get('/me', token) + heldPoll.repeat(20));
    await expect.poll(() => statusesIn(line)).toEqual([200]);
    line.socket.destroy();
  }
  expect((await user.get('/machines')).status).toBe(200);
});

it('closes a connection that goes silent, before or after the TLS handshake, on both ports', async () => {
  const { paths, cert } = makeCertificate();
  const { PORT, MQTT_PORT } = await server(paths);
  const startOfHello = Buffer.from([0x16, 0x03, 0x01]);
  const lines = [PORT, MQTT_PORT].flatMap((port) => {
    const halfWay = connect(port, '127.0.0.1');
    halfWay.write(startOfHello);
    return [connect(port, '127.0.0.1'), halfWay, connectTls({ host: '127.0.0.1', port, ca: cert })].map(heardOn);
  });
  const stillOpen = () => lines.map(({ socket }) => !socket.closed);
  await expect.poll(stillOpen, { timeout: 40_000, interval: 500 }).not.toContain(true);
});

it('counts wrong passwords for one address behind a proxy that adds the port to it', async () => {
  const { url } = await server({ TRUSTED_PROXY: '127.0.0.1', BROKER_URL: 'mqtts://localhost:8883' });
  const { email } = await signUp(url);
  const guess = async (from) => {
    const headers = { 'X-Forwarded-For': from };
    return (await httpClient(url).post('/auth/login', { email, password: 'a wrong guess' }, headers)).status;
  };
  for (let count = 0; count < 10; count++)
    expect(await guess(`192.0.2.7:${50_000 + count}`)).toBe(401);
  expect([await guess('192.0.2.7:50010'), await guess('192.0.2.8:50010')]).toEqual([429, 401]);
});

it('lets 5,000 machines from a stranger hide neither one\'s own nor a friend\'s, and be left', async () => {
  const settings = await freshSettings();
  const [stranger, friend, guest] = await seed({ dataDir: settings.DATA_DIR }, { fleets: [5000, 2, 3] });
  const { url } = await running(['serve'], settings);
  const as = ({ token }) => httpClient(url, token);
  const terms = { guestEmail: guest.user.email, endsAt: isoTime(Date.now() + DAY), canEditSchedule: false };
  const share = (owner, startsAt) => as(owner).post('/grants', { ...terms, startsAt, machineIds: idsOf(owner) });
  const list = async () => (await as(guest).get('/machines')).body;
  const wanted = [...idsOf(guest), ...idsOf(friend)].sort();
  await share(friend, isoTime(Date.now()));
  await share(stranger, isoTime(0));

  const full = await list();
  expect([full.machines.length, full.listIsCut]).toEqual([5000, true]);
  expect(full.machines.map(({ id }) => id)).toEqual(expect.arrayContaining(wanted));

  expect((await as(guest).post('/guests/leave', { ownerId: stranger.user.id })).status).toBe(204);
  const { results } = (await share(stranger, isoTime(0))).body;
  expect(new Set(results.map(({ reason }) => reason))).toEqual(new Set(['declined']));
  const { machines, listIsCut } = await list();
  expect([machines.map(({ id }) => id).sort(), listIsCut]).toEqual([wanted, false]);
});
