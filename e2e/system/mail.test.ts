import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { signUp } from '../../apps/server/src/testing/http-client';
import { freePort, scratchFolder } from '../../apps/server/src/testing/scratch';
import { codeIn } from '../../apps/server/src/testing/test-server';
import { makeCertificate } from './certificate';
import { freshSettings, running } from './command-line';

/** It reaches this host too, and is not a loopback address. */
const BEYOND_LOOPBACK = '0.0.0.0';
const NO_TLS = { disabledCommands: ['STARTTLS'] };

async function mailServer(options) {
  const port = await freePort();
  const seen = { password: 'p@ss', signIns: [], mails: [] };
  const smtp = new SMTPServer({
    allowInsecureAuth: true,
    closeTimeout: 100,
    onAuth({ username, password }, { secure }, done) {
      seen.signIns.push({ secure });
      done(password === seen.password ? null : new Error('Wrong password'), { user: username });
    },
    async onData(stream, { envelope }, done) {
      seen.mails.push({ envelope, ...await simpleParser(stream) });
      done();
    },
    ...options,
  }).on('error', () => {});
  await new Promise(resolve => smtp.listen(port, '127.0.0.1', resolve));
  onTestFinished(() => smtp.close());
  return Object.assign(seen, { urlAt: host => `smtp://scent:p%40ss@${host}:${port}` });
}

async function serving(env) {
  const server = await running(['serve'], { ...await freshSettings(), ...env });
  return { server, user: await signUp(server.url) };
}

describe('mail by SMTP', () => {
  it('needs no TLS on loopback, and logs where it goes without the password', async () => {
    const smtp = await mailServer(NO_TLS);
    const { server, user } = await serving({ SMTP_URL: smtp.urlAt('127.0.0.1'), MAIL_FROM: 'Hotel <s@example.com>' });
    await user.post('/auth/confirm');
    const envelope = { mailFrom: { address: 's@example.com' }, rcptTo: [{ address: user.email }] };
    expect(smtp.mails).toMatchObject([{ envelope, html: false }]);
    const confirmed = await user.post('/auth/confirm/complete', { code: codeIn(smtp.mails[0]) });
    expect(confirmed.body.emailConfirmed).toBe(true);
    expect(server.stdout).toMatch(/smtp:\/\/127\.0\.0\.1:\d.*Mail goes to/);
    expect(server.stdout).not.toMatch(/p@ss|p%40ss/);
  });

  it.each(['', '?ignoreTLS=true'])('sends nothing in clear beyond loopback %s', async (query) => {
    const smtp = await mailServer(NO_TLS);
    const { server, user } = await serving({ SMTP_URL: smtp.urlAt(BEYOND_LOOPBACK) + query });
    expect((await user.post('/auth/confirm')).body.code).toBe('mail_failed');
    expect(smtp).toMatchObject({ signIns: [], mails: [] });
    expect(server.stdout).toMatch(/STARTTLS.*Mail can't be sent/);
  });

  it('goes beyond loopback after STARTTLS', async () => {
    const { cert, key, paths } = makeCertificate();
    const smtp = await mailServer({ cert, key });
    const { user } = await serving({ SMTP_URL: smtp.urlAt(BEYOND_LOOPBACK), NODE_EXTRA_CA_CERTS: paths.TLS_CERT });
    await user.post('/auth/confirm');
    expect(smtp.mails).toHaveLength(1);
    expect(smtp.signIns).not.toContainEqual({ secure: false });
  });
});

describe('when mail cannot be sent', () => {
  const askReset = (user, email = user.email) => user.post('/auth/reset', { email });

  it('says so alike for any address, counts no try, and recovers', async () => {
    const smtp = await mailServer(NO_TLS);
    smtp.password = 'changed';
    const { server, user } = await serving({ SMTP_URL: smtp.urlAt('127.0.0.1') });
    for (let count = 0; count < 10; count++) {
      const [known, unknown] = [await askReset(user), await askReset(user, 'nobody@example.com')];
      expect([known.status, known.body.code, known.text]).toEqual([503, 'mail_failed', unknown.text]);
    }
    expect(smtp.signIns.length).toBeLessThan(10);
    expect(server.stdout.match(/Wrong password/g)).toHaveLength(1);

    smtp.password = 'p@ss';
    await expect.poll(async () => (await askReset(user)).status, { interval: 200 }).toBe(204);
    await expect.poll(() => smtp.mails).toHaveLength(1);
  });

  it('says so of a mail server that is slow', async () => {
    const smtp = await mailServer({ ...NO_TLS, onAuth: () => {} });
    const { server, user } = await serving({ SMTP_URL: smtp.urlAt('127.0.0.1') });
    expect((await askReset(user)).body.code).toBe('mail_failed');
    await expect.poll(() => server.stdout).toContain('No answer in 5 s');
  });

  it('says so when none is set up, and at the start too', async () => {
    const { server, user } = await serving({});
    expect((await askReset(user)).body.code).toBe('mail_failed');
    expect(server.stdout).toMatch(/Mail goes nowhere.*SMTP_URL/);
  });
});

it('writes mail to private files in MAIL_OUTBOX', async () => {
  const MAIL_OUTBOX = join(scratchFolder(), 'outbox');
  const { server, user } = await serving({ MAIL_OUTBOX });
  await user.post('/auth/confirm');
  const file = join(MAIL_OUTBOX, readdirSync(MAIL_OUTBOX)[0]);
  expect((await simpleParser(readFileSync(file))).to.text).toBe(user.email);
  expect(statSync(file).mode & 0o077).toBe(0);
  expect(server.stdout).toContain(MAIL_OUTBOX);
});
