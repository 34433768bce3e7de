import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { request } from 'node:https';
import { connect } from 'node:net';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { createServer } from 'node:tls';
import { expect, it, onTestFinished } from 'vitest';
import { PASSWORD, power, WAIT } from '../../apps/server/src/testing/http-client';
import { claimFor, connectAs, pairedMachine } from '../../apps/server/src/testing/machines';
import { freePort, scratchFolder } from '../../apps/server/src/testing/scratch';
import { freshSettings, running } from './command-line';

const PROXY_ADDRESS = '127.0.0.2';

function makeCertificate() {
  const [TLS_CERT, TLS_KEY] = ['cert.pem', 'key.pem'].map(name => join(scratchFolder(), name));
  execFileSync('openssl', ['req', '-x509', '-newkey', 'rsa:2048', '-nodes', '-days', '1', '-subj', '/CN=localhost', '-addext', 'subjectAltName=DNS:localhost,IP:127.0.0.1', '-out', TLS_CERT, '-keyout', TLS_KEY], { stdio: 'ignore' });
  return { paths: { TLS_CERT, TLS_KEY }, cert: readFileSync(TLS_CERT), key: readFileSync(TLS_KEY) };
}

/** Signs up over HTTPS, trusting this certificate alone. */
async function signUpSecurely(port, ca) {
  let token;
  const post = (path, body, headers) => new Promise((resolve, reject) => {
    const options = { host: '127.0.0.1', port, path, method: 'POST', ca, headers: { 'Content-Type': 'application/json', 'Authorization': `Bearer ${token}`, ...headers } };
    request(options, response => json(response).then(answer => resolve({ status: response.statusCode, body: answer }))).on('error', reject).end(JSON.stringify(body));
  });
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
  await running(['serve'], { ...settings, HOST: '0.0.0.0', TRUSTED_PROXY: PROXY_ADDRESS, BROKER_URL: `mqtts://127.0.0.1:${mqttsPort}` });
  await expectSecureOnly(httpsPort, cert, settings);
});
