import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:https';
import { connect } from 'node:net';
import { json } from 'node:stream/consumers';
import { connect as connectTls, createServer } from 'node:tls';
import { describe, expect, it, onTestFinished } from 'vitest';
import { PASSWORD, power, WAIT } from '../../apps/server/src/testing/http-client';
import { claimFor, connectAs, pairedMachine } from '../../apps/server/src/testing/machines';
import { freePort } from '../../apps/server/src/testing/scratch';
import { makeCertificate } from './certificate';
import { freshSettings, running } from './command-line';

const PROXY_ADDRESS = '127.0.0.2';

/** Signs up over HTTPS, trusting this certificate alone. */
async function signUpSecurely(port, ca) {
  let token;
  async function post(path, body, moreHeaders) {
    const headers = { 'Content-Type': 'application/json', 'Authorization': `Bearer ${token}`, ...moreHeaders };
    const sent = request({ host: '127.0.0.1', port, path, method: 'POST', ca, headers }).end(JSON.stringify(body));
    const [response] = await once(sent, 'response');
    return { status: response.statusCode, body: await json(response) };
  }
  ({ token } = (await post('/auth/register', { email: 'owner@example.com', password: PASSWORD })).body);
  return { post };
}

async function expectSecureOnly(port, ca, plain) {
  const owner = await signUpSecurely(port, ca);
  const machine = await pairedMachine(owner, { ca });
  expect(machine.flash.binding.broker).toMatch(/^mqtts:/);
  expect((await owner.post(`${machine.path}/commands`, power('on'), WAIT)).body.command.state).toBe('acked');

  await expect(fetch(`http://127.0.0.1:${plain.PORT}/health`)).rejects.toThrow();
  const inClear = { ...await claimFor(owner), broker: `mqtt://127.0.0.1:${plain.MQTT_PORT}` };
  await expect(connectAs(inClear)).rejects.toThrow();
}

it('listens beyond loopback with its own certificate, for HTTP and MQTT alike', async () => {
  const { paths, cert } = makeCertificate();
  const settings = await freshSettings();
  await running(['serve'], { ...settings, ...paths, HOST: '0.0.0.0' });
  await expectSecureOnly(settings.PORT, cert, settings);
});

it('listens behind a declared proxy that ends TLS, and lets nobody else at its plain ports', async () => {
  const { cert, key } = makeCertificate();
  const settings = await freshSettings();
  const [httpsPort, mqttsPort] = [await freePort(), await freePort()];
  for (const [outside, inside] of [[httpsPort, settings.PORT], [mqttsPort, settings.MQTT_PORT]]) {
    const proxy = createServer({ cert, key }, (socket) => {
      const upstream = connect({ host: '127.0.0.1', port: inside, localAddress: PROXY_ADDRESS });
      socket.on('error', () => upstream.destroy()).pipe(upstream.on('error', () => socket.destroy())).pipe(socket);
    }).listen(outside, '127.0.0.1');
    onTestFinished(() => proxy.close());
  }
  const proxied = { TRUSTED_PROXY: PROXY_ADDRESS, BROKER_URL: `mqtts://127.0.0.1:${mqttsPort}` };
  await running(['serve'], { ...settings, ...proxied, HOST: '0.0.0.0' });
  await expectSecureOnly(httpsPort, cert, settings);
});

describe('a certificate that changes on disk', () => {
  const serialOf = ({ cert }) => new X509Certificate(cert).serialNumber;

  async function servedAt(port) {
    const socket = connectTls({ host: '127.0.0.1', port, rejectUnauthorized: false });
    await once(socket, 'secureConnect');
    const { serialNumber } = socket.getPeerX509Certificate();
    socket.destroy();
    return serialNumber;
  }

  async function scene() {
    const first = makeCertificate();
    const settings = { ...await freshSettings(), ...first.paths };
    return {
      first,
      settings,
      server: await running(['serve'], settings),
      served: () => Promise.all([settings.PORT, settings.MQTT_PORT].map(servedAt)),
      put({ cert, key }) {
        writeFileSync(settings.TLS_CERT, cert);
        writeFileSync(settings.TLS_KEY, key);
      },
    };
  }

  it('is taken by both ports unasked, and drops no machine', async () => {
    const { first, settings, served, put } = await scene();
    const renewed = makeCertificate('rsa');
    const owner = await signUpSecurely(settings.PORT, [first.cert, renewed.cert]);
    // It trusts only the first, so it could not come back if it were dropped.
    const machine = await pairedMachine(owner, { ca: first.cert });
    put(renewed);
    await expect.poll(served, { interval: 200 }).toEqual([serialOf(renewed), serialOf(renewed)]);
    expect((await owner.post(`${machine.path}/commands`, power('on'), WAIT)).body.command.state).toBe('acked');
  });

  it('is left while it is bad, and SIGHUP only makes the server look', async () => {
    const { first, settings, server, served, put } = await scene();
    const renewed = makeCertificate();
    const spoilers = [
      () => put({ cert: renewed.cert, key: first.key }),
      () => put({ cert: renewed.cert, key: makeCertificate('rsa').key }),
      () => put({ cert: renewed.cert.subarray(0, 200), key: renewed.key }),
      () => rmSync(settings.TLS_CERT),
    ];
    const complaints = () => server.stdout.split('the old certificate stays').length - 1;
    for (const spoil of spoilers) {
      const before = complaints();
      spoil();
      server.signal('SIGHUP');
      await expect.poll(complaints).toBeGreaterThan(before);
      expect(await served()).toEqual([serialOf(first), serialOf(first)]);
    }
    put(renewed);
    server.signal('SIGHUP');
    await expect.poll(served).toEqual([serialOf(renewed), serialOf(renewed)]);
  });
});
