import { describe, expect, it } from 'vitest';
import { heldAfter, PASSWORD, power, signIn } from '../testing/http-client';
import { codeIn, testServer } from '../testing/test-server';

const NEW_PASSWORD = 'a brand new password';
const NEW_ADDRESS = 'new@example.com';

async function changeAddress(rig, user) {
  await user.post('/me/email', { email: NEW_ADDRESS, password: PASSWORD });
  return user.post('/me/email/complete', { code: codeIn(rig.mails.at(-1)) });
}

const machineIdsOf = async user => (await user.get('/machines')).body.machines.map(({ id }) => id);

it.each([
  ['/me/password', { newPassword: NEW_PASSWORD }],
  ['/me/email', { email: NEW_ADDRESS }],
  ['/me/delete', {}],
])('%s asks for the password, and limits the guesses', async (path, body) => {
  const rig = await testServer();
  const user = await rig.signUp();
  const before = await rig.rows('users');
  for (let tries = 0; tries < 10; tries++) {
    const answer = await user.post(path, { ...body, password: 'a wrong guess' });
    expect(answer.body).toMatchObject({ code: 'wrong_password', field: 'password' });
  }
  expect((await user.post(path, { ...body, password: PASSWORD })).status).toBe(429);
  expect([await rig.rows('users'), rig.mails]).toEqual([before, []]);
});

it('changes the password, keeps this phone, and shuts out others with what they had begun', async () => {
  const rig = await testServer();
  const user = await rig.signUp();
  const other = await signIn(rig.url, user);
  await other.post('/me/email', { email: NEW_ADDRESS, password: PASSWORD });
  const poll = other.get('/machines', heldAfter(await other.get('/machines'), 20));

  expect((await user.post('/me/password', { password: PASSWORD, newPassword: NEW_PASSWORD })).status).toBe(204);
  expect([(await poll).status, (await user.get('/me')).status]).toEqual([401, 200]);
  expect((await user.post('/me/email/complete', { code: codeIn(rig.mails[0]) })).body.code).toBe('wrong_code');
  const attempt = async password => (await rig.nobody.post('/auth/login', { email: user.email, password })).status;
  expect([await attempt(PASSWORD), await attempt(NEW_PASSWORD)]).toEqual([401, 200]);
});

describe('a new address', () => {
  it('counts only once its code is entered, for signing in and for guest access', async () => {
    const rig = await testServer();
    const user = await rig.confirmedUser();
    const [before, after] = [await rig.ownerWithMachine(), await rig.ownerWithMachine()];
    await before.owner.post(`${before.machine.path}/grants`, rig.window(user));
    await after.owner.post(`${after.machine.path}/grants`, rig.window({ email: NEW_ADDRESS }));
    const attempt = async email => (await rig.nobody.post('/auth/login', { email, password: PASSWORD })).status;

    await user.post('/me/email', { email: NEW_ADDRESS, password: PASSWORD });
    expect(rig.mails.at(-1).to).toBe(NEW_ADDRESS);
    expect([await attempt(user.email), await attempt(NEW_ADDRESS)]).toEqual([200, 401]);
    expect(await machineIdsOf(user)).toEqual([before.machine.id]);

    before.machine.conditions.withholdAcks = true;
    const command = power('on');
    await user.post(`${before.machine.path}/commands`, command);
    const changed = await user.post('/me/email/complete', { code: codeIn(rig.mails.at(-1)) });
    expect(changed.body).toMatchObject({ email: NEW_ADDRESS, emailConfirmed: true });
    expect([await attempt(user.email), await attempt(NEW_ADDRESS)]).toEqual([401, 200]);
    expect(await machineIdsOf(user)).toEqual([after.machine.id]);
    expect(await rig.rows('commands')).toMatchObject([{ state: 'failed', reason: 'access_expired' }]);
  });

  it.each([
    ['confirmedUser', NEW_ADDRESS],
    ['signUp', 'another'],
  ])('is told to the old one, and named only if that was confirmed (%s)', async (start, named) => {
    const rig = await testServer();
    const user = await rig[start]();
    await changeAddress(rig, user);
    expect(rig.mails.at(-1)).toMatchObject({ to: user.email, text: expect.stringContaining(`now uses ${named}.`) });
  });

  it('is the one that the entered code went to', async () => {
    const rig = await testServer();
    const user = await rig.signUp();
    for (const email of [NEW_ADDRESS, 'someone.else@example.com'])
      await user.post('/me/email', { email, password: PASSWORD });
    expect((await user.post('/me/email/complete', { code: codeIn(rig.mails[0]) })).body.email).toBe(NEW_ADDRESS);
  });

  it('voids a reset code that went to the old one', async () => {
    const rig = await testServer();
    const user = await rig.signUp();
    await rig.nobody.post('/auth/reset', { email: user.email });
    await expect.poll(() => rig.rows('mailedCodes')).toHaveLength(1);
    await changeAddress(rig, user);
    const reset = { email: NEW_ADDRESS, code: codeIn(rig.mails[0]), password: NEW_PASSWORD };
    expect((await rig.nobody.post('/auth/reset/complete', reset)).body.code).toBe('wrong_code');
  });

  it('is refused if another account has it, or takes it meanwhile', async () => {
    const rig = await testServer();
    const user = await rig.signUp();
    const ask = email => user.post('/me/email', { email, password: PASSWORD });
    await ask(NEW_ADDRESS);
    await rig.signUp(NEW_ADDRESS);
    expect((await ask(NEW_ADDRESS)).body).toMatchObject({ code: 'email_taken', field: 'email' });
    expect((await user.post('/me/email/complete', { code: codeIn(rig.mails[0]) })).body.code).toBe('email_taken');
    expect((await ask(user.email)).body.message).toContain('your address already');
  });

  it('doesn\'t make an owner their own guest', async () => {
    const rig = await testServer();
    const { owner, machine } = await rig.ownerWithMachine();
    await owner.post(`${machine.path}/grants`, rig.window({ email: NEW_ADDRESS }));
    await changeAddress(rig, owner);
    expect((await owner.get('/guests')).body.guests).toEqual([]);
  });
});
