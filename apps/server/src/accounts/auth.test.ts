import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { DAY, MINUTE } from '@scent/core';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { heldAfter, PASSWORD, signIn } from '../testing/http-client';
import { freePort } from '../testing/scratch';
import { codeIn, testServer } from '../testing/test-server';

const NEW_PASSWORD = 'a brand new password';

describe('signing in', () => {
  it('takes an address in any spelling as one person, and stores and logs no secret', async () => {
    const rig = await testServer();
    const { owner, machine } = await rig.ownerWithMachine();
    const again = { email: ` ${owner.email.toUpperCase()} `, password: PASSWORD };
    expect((await rig.nobody.post('/auth/login', again)).body.user.id).toBe(owner.id);
    expect((await rig.nobody.post('/auth/register', again)).body.code).toBe('email_taken');

    const kept = JSON.stringify([await Promise.all(['users', 'sessions', 'machines'].map(rig.rows)), rig.logs]);
    expect(kept).toContain('$argon2id$');
    for (const secret of [PASSWORD, owner.token, machine.flash.secret, machine.flash.binding.claim])
      expect(kept).not.toContain(secret);
  });

  it('answers a wrong password and an unknown address alike, and limits only the failed tries', async () => {
    const rig = await testServer();
    const [{ email }, other] = [await rig.signUp(), await rig.signUp()];
    const attempt = (address, password = 'a wrong guess') => rig.nobody.post('/auth/login', { email: address, password });
    expect((await attempt('unknown@example.com')).text).toBe((await attempt(email)).text);
    for (let tries = 1; tries < 10; tries++)
      expect((await attempt(email)).status).toBe(401);
    expect((await attempt(email.toUpperCase(), PASSWORD)).status).toBe(429);
    for (let phones = 0; phones < 12; phones++)
      expect((await attempt(other.email, PASSWORD)).status).toBe(200);
  });

  it('renews a token by use, and lets an unused one lapse', async () => {
    const rig = await testServer();
    const [used, unused] = [await rig.signUp(), await rig.signUp()];
    for (const _round of [1, 2]) {
      rig.clock.jump(60 * DAY);
      expect((await used.get('/me')).status).toBe(200);
    }
    expect((await unused.get('/me')).status).toBe(401);
  });

  it('signs out one phone or all, and ends a poll that is held', async () => {
    const rig = await testServer();
    const first = await rig.signUp();
    const [second, third] = [await signIn(rig.url, first), await signIn(rig.url, first)];
    await first.post('/auth/logout');
    expect([(await first.get('/me')).status, (await second.get('/me')).status]).toEqual([401, 200]);

    const poll = third.get('/machines', heldAfter(await third.get('/machines'), 20));
    await second.get('/me');
    await second.post('/auth/logout-all');
    expect((await poll).status).toBe(401);
  });
});

describe('resetting a password', () => {
  async function asked() {
    const rig = await testServer();
    const user = await rig.signUp();
    await rig.nobody.post('/auth/reset', { email: user.email });
    await expect.poll(() => rig.mails).toHaveLength(1);
    const code = codeIn(rig.mails[0]);
    return { rig, user, code, complete: (typed = code) => rig.nobody.post('/auth/reset/complete', { email: user.email, code: typed, password: NEW_PASSWORD }) };
  }

  it('works once, however the code is spaced, and signs other phones out', async () => {
    const { rig, user, code, complete } = await asked();
    expect((await complete(` ${code.slice(0, 4)} ${code.slice(4)}`)).body.user).toMatchObject({ id: user.id, emailConfirmed: true });
    expect((await user.get('/me')).status).toBe(401);
    expect((await complete()).body.code).toBe('wrong_code');
    expect((await rig.nobody.post('/auth/login', { email: user.email, password: NEW_PASSWORD })).status).toBe(200);
  });

  it.each(['five wrong guesses', '15 minutes'])('fails after %s', async (spoiler) => {
    const { rig, user, code, complete } = await asked();
    if (spoiler === '15 minutes')
      rig.clock.jump(15 * MINUTE);
    else
      await Promise.all([1, 2, 3, 4, 5].map(offset => complete(String((Number(code) + offset) % 1e8).padStart(8, '0'))));
    expect(await complete()).toMatchObject({ status: 400, body: { code: 'wrong_code', field: 'code' } });
    expect((await user.get('/me')).status).toBe(200);
  });

  it('does not reveal who has an account', async () => {
    const { rig, user, complete } = await asked();
    const ask = async email => (await rig.nobody.post('/auth/reset', { email })).status;
    expect(await ask('unknown@example.com')).toBe(await ask(user.email));
    const unknown = await rig.nobody.post('/auth/reset/complete', { email: 'unknown@example.com', code: '00000000', password: NEW_PASSWORD });
    expect(unknown.text).toBe((await complete('00000000')).text);
  });
});

describe('mail', () => {
  it('goes to a real SMTP server, and says so when that is down', async () => {
    const received = [];
    const port = await freePort();
    const smtp = new SMTPServer({
      disabledCommands: ['STARTTLS'],
      allowInsecureAuth: true,
      onAuth: ({ username, password }, _session, done) => done(password === 'p@ss' ? null : new Error('Wrong password'), { user: username }),
      onData: (stream, { envelope }, done) => void simpleParser(stream).then(mail => done(null, received.push({ envelope, mail }) && 'Queued')),
    });
    await new Promise(resolve => smtp.listen(port, '127.0.0.1', resolve));
    onTestFinished(() => smtp.close());
    const rig = await testServer({ mailer: undefined, env: { SMTP_URL: `smtp://scent:p%40ss@127.0.0.1:${port}`, MAIL_FROM: 'Hotel <scent@example.com>' } });
    const user = await rig.signUp();

    await user.post('/auth/confirm');
    expect(received).toMatchObject([{ envelope: { mailFrom: { address: 'scent@example.com' }, rcptTo: [{ address: user.email }] }, mail: { html: false } }]);
    expect((await user.post('/auth/confirm/complete', { code: codeIn(received[0].mail) })).body.emailConfirmed).toBe(true);

    await new Promise(resolve => smtp.close(resolve));
    expect((await user.post('/auth/confirm')).body.code).toBe('mail_failed');
    expect(rig.logs.join()).not.toMatch(/p@ss|p%40ss/);
  });

  it('goes to a private outbox folder without one', async () => {
    const rig = await testServer({ mailer: undefined });
    const user = await rig.signUp();
    await user.post('/auth/confirm');
    const outbox = join(rig.settings.dataDir, 'outbox');
    const file = join(outbox, readdirSync(outbox)[0]);
    expect((await simpleParser(readFileSync(file))).to.text).toBe(user.email);
    expect(statSync(file).mode & 0o077).toBe(0);
  });
});
