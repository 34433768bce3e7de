import { DAY } from '@scent/core';
import { expect, it } from 'vitest';
import { heldAfter, PASSWORD, signIn } from '../testing/http-client';
import { testServer } from '../testing/test-server';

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

it('takes a domain and its punycode as one address, shows the first and mails to the second', async () => {
  const rig = await testServer();
  const user = await rig.signUp('B&B@Müller.example');
  expect(user).toMatchObject({ email: 'b&b@müller.example', displayName: 'b&b' });
  const again = { email: 'b&b@xn--mller-kva.example', password: PASSWORD };
  expect((await rig.nobody.post('/auth/login', again)).body.user.id).toBe(user.id);
  expect((await rig.nobody.post('/auth/register', again)).body.code).toBe('email_taken');
  await user.post('/auth/confirm');
  expect(rig.mails).toMatchObject([{ to: again.email }]);
});

it('answers a wrong password and an unknown address alike, and limits only the failed tries', async () => {
  const rig = await testServer();
  const [{ email }, other] = [await rig.signUp(), await rig.signUp()];
  const attempt = (email, password = 'a wrong guess') => rig.nobody.post('/auth/login', { email, password });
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

it('wakes another phone\'s poll when the profile changes', async () => {
  const rig = await testServer();
  const first = await rig.signUp();
  const second = await signIn(rig.url, first);
  const before = await second.get('/machines');
  const poll = second.get('/machines', heldAfter(before, 20));
  await first.get('/me');
  const started = performance.now();
  await first.patch('/me', { notifications: false });
  expect((await poll).body.profileStamp).not.toBe(before.body.profileStamp);
  expect(performance.now() - started).toBeLessThan(15_000);
});
