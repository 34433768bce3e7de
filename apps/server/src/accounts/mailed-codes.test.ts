import { MINUTE } from '@scent/core';
import { describe, expect, it } from 'vitest';
import { PASSWORD } from '../testing/http-client';
import { codeIn, testServer } from '../testing/test-server';

const NEW_PASSWORD = 'a brand new password';

async function scene() {
  const rig = await testServer();
  const user = await rig.signUp();
  const ask = (email = user.email) => rig.nobody.post('/auth/reset', { email });
  return {
    rig,
    user,
    ask,
    async getCode() {
      const hashes = async () => (await rig.rows('mailedCodes')).map(({ codeHash }) => codeHash);
      const before = await hashes();
      await ask();
      await expect.poll(async () => (await hashes()).some(hash => !before.includes(hash))).toBe(true);
      return codeIn(rig.mails.at(-1));
    },
    complete: (code, email = user.email) => (
      rig.nobody.post('/auth/reset/complete', { email, code, password: NEW_PASSWORD })
    ),
    signIn: password => rig.nobody.post('/auth/login', { email: user.email, password }),
  };
}

describe('resetting a password', () => {
  it('works once, however the code is spaced, and signs other phones out', async () => {
    const { user, getCode, complete, signIn } = await scene();
    const code = await getCode();
    const answer = await complete(` ${code.slice(0, 4)} ${code.slice(4)}`);
    expect(answer.body.user).toMatchObject({ id: user.id, emailConfirmed: true });
    expect((await user.get('/me')).status).toBe(401);
    expect((await complete(code)).body.code).toBe('wrong_code');
    expect((await signIn(NEW_PASSWORD)).status).toBe(200);
  });

  it.each([0, 1])('takes either of two codes that were asked for, and then neither (code %i)', async (used) => {
    const { getCode, complete } = await scene();
    const codes = [await getCode(), await getCode()];
    expect((await complete(codes[used])).status).toBe(200);
    expect((await complete(codes[1 - used])).body.code).toBe('wrong_code');
  });

  it.each(['five wrong guesses', '15 minutes'])('fails after %s, which asking again doesn\'t undo', async (spoiler) => {
    const { rig, user, getCode, complete } = await scene();
    const code = await getCode();
    const guesses = [1, 2, 3, 4, 5].map(offset => String((Number(code) + offset) % 1e8).padStart(8, '0'));
    if (spoiler === '15 minutes')
      rig.clock.jump(15 * MINUTE);
    else
      await Promise.all(guesses.map(guess => complete(guess)));
    const fresh = await getCode();
    expect(await complete(code)).toMatchObject({ status: 400, body: { code: 'wrong_code', field: 'code' } });
    expect((await user.get('/me')).status).toBe(200);
    expect((await complete(fresh)).status).toBe(200);
  });

  it('lifts the sign-in lockout', async () => {
    const { getCode, complete, signIn } = await scene();
    await Promise.all(Array.from({ length: 10 }, () => signIn('a wrong guess')));
    expect((await signIn(PASSWORD)).status).toBe(429);
    await complete(await getCode());
    expect((await signIn(NEW_PASSWORD)).status).toBe(200);
  });

  it('does not reveal who has an account', async () => {
    const { ask, getCode, complete } = await scene();
    await getCode();
    expect((await ask('unknown@example.com')).status).toBe((await ask()).status);
    expect((await complete('00000000', 'unknown@example.com')).text).toBe((await complete('00000000')).text);
  });
});

describe('while mail can\'t be sent', () => {
  it('says so, alike for every address, and counts none of those tries', async () => {
    const { rig, user, ask } = await scene();
    rig.mailer.isWorking = async () => false;
    const refusal = await ask('unknown@example.com');
    expect(refusal).toMatchObject({ status: 503, body: { code: 'mail_failed' } });
    for (let tries = 0; tries < 6; tries++) {
      expect((await ask()).text).toBe(refusal.text);
      expect((await user.post('/auth/confirm')).text).toBe(refusal.text);
      expect((await user.post('/me/email', { email: 'new@example.com', password: PASSWORD })).text).toBe(refusal.text);
    }

    rig.mailer.isWorking = async () => true;
    for (let tries = 0; tries < 5; tries++)
      expect((await ask()).status).toBe(204);
    expect((await ask()).status).toBe(429);
  });

  it('tells only a signed-in user of one mail that fails, and leaves neither a count nor a code', async () => {
    const { rig, user, ask } = await scene();
    rig.mailer.send = () => Promise.reject(new Error('550 No such mailbox'));
    for (let tries = 0; tries < 6; tries++)
      expect((await user.post('/auth/confirm')).body.code).toBe('mail_failed');
    expect(await rig.rows('mailedCodes')).toEqual([]);
    expect((await ask()).status).toBe(204);
  });
});
