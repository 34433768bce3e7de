import { it } from 'vitest';
import { PASSWORD } from '../../apps/server/src/testing/http-client';
import { codeIn, testServer } from '../../apps/server/src/testing/test-server';
import { makeCertificate } from '../system/certificate';
import { expect, standIn } from './harness';
import { ownerWithMachine } from './owner-with-machine';
import { phoneUsing } from './phone-using';

const NEW_PASSWORD = 'a brand new password';
const CODE = 'Code from the e-mail';

async function openAccount(phone) {
  await phone.tap('Menu');
  await phone.tap('Account');
}

const mailsOf = async stand => (await stand.sim.get('/outbox')).body.mails;

it('resets a password with a code asked for before leaving the screen, which signs the other phone out', async () => {
  const { stand, owner, phone: oldPhone } = await ownerWithMachine();
  const phone = await stand.phone();
  await phone.fill({ 'E-mail': owner.email });
  await phone.tap('Forgot your password?');
  await phone.tap('Send code');
  await expect.poll(() => mailsOf(stand)).toHaveLength(1);
  const [first] = await mailsOf(stand);
  await phone.fill({ [CODE]: '00000000', 'New password': NEW_PASSWORD });
  await phone.tap('Set password');
  await expect(phone.text('That code is wrong')).toBeVisible();
  await phone.tap('Send a new code');
  await expect(phone.text('A new code is on its way')).toBeVisible();
  await expect.poll(() => mailsOf(stand)).toHaveLength(2);

  await phone.page.reload();
  await phone.tap('Forgot your password?');
  await phone.tap('I already have a code');
  await phone.fill({ 'E-mail': owner.email, [CODE]: codeIn(first), 'New password': NEW_PASSWORD });
  await phone.tap('Set password');
  await expect(phone.card('Hall')).toBeVisible();
  await expect(oldPhone.text('Your sign-in has expired')).toBeVisible();
});

it('says that mail can\'t be sent, and promises no code', async () => {
  const rig = await testServer();
  rig.mailer.isWorking = async () => false;
  const phone = await phoneUsing(await standIn(), rig.url);
  await phone.tap('Forgot your password?');
  await phone.fill({ 'E-mail': 'anyone@example.com' });
  await phone.tap('Send code');
  await expect(phone.text('Mail can\'t be sent right now')).toBeVisible();
  await expect(phone.text('on its way')).toBeHidden();
});

it('finds a local server behind TLS when its address is typed without a scheme', async () => {
  const rig = await testServer({ env: makeCertificate().paths });
  const { host } = new URL(rig.url);
  const phone = await phoneUsing(await standIn(), host, { ignoreHTTPSErrors: true });
  await phone.tap('Create account');
  await phone.fill({ 'E-mail': 'b&b@example.com', 'Password': PASSWORD });
  await phone.tap('Create account');
  await openAccount(phone);
  await expect(phone.text(`https://${host}`)).toBeVisible();
});

it('changes the password and the address, and then deletes the account with its machine', async () => {
  const { stand, owner, machine, phone } = await ownerWithMachine();
  await openAccount(phone);
  await phone.tap('Change password');
  await phone.fill({ 'Current password': 'a wrong guess', 'New password': NEW_PASSWORD });
  await phone.tap('Save');
  await expect(phone.text('Wrong password')).toBeVisible();
  await phone.fill({ 'Current password': PASSWORD });
  await phone.tap('Save');
  await expect(phone.toast).toContainText('Password changed');

  await phone.tap(/^E-mail/);
  await phone.fill({ 'New e-mail': 'mistyped@example.com', 'Password': NEW_PASSWORD });
  await phone.tap('Send code');
  await phone.tap('Correct the address');
  await phone.fill({ 'New e-mail': 'B&B@Müller.example' });
  await phone.tap('Send code');
  await expect(phone.text('A code is on its way to b&b@müller.example')).toBeVisible();
  await phone.sheet.getByRole('button', { name: 'Close' }).click();
  await phone.tap(`E-mail, ${owner.email}`);
  await phone.tap('I already have a code');
  await phone.fill({ [CODE]: codeIn((await mailsOf(stand))[0]) });
  await phone.tap('Confirm');
  await expect(phone.button('E-mail, b&b@müller.example')).toBeVisible();

  await phone.tap('Delete account');
  await expect(phone.sheet).toContainText('Your machine is removed');
  await phone.fill({ Password: NEW_PASSWORD });
  await phone.tap('Delete for good');
  await expect(phone.text('Your account has been deleted')).toBeVisible();
  await expect(phone.text('Your sign-in has expired')).toBeHidden();
  await expect.poll(machine.state).toMatchObject({ bound: false });
});

/** The next request to that path reaches the server, and its answer is lost. */
function loseAnswerTo(phone, path) {
  return phone.page.route(`**${path}`, async (route) => {
    await route.fetch();
    await route.abort();
  }, { times: 1 });
}

async function tapTwiceOverLostAnswer(phone, path, button) {
  await loseAnswerTo(phone, path);
  await phone.tap(button);
  await expect(phone.text('may or may not have gone through')).toBeVisible();
  await phone.tap(button);
}

it('succeeds when it repeats what went through unheard, from registering to deleting', async () => {
  const stand = await standIn();
  const phone = await stand.phone();
  const newestCode = async () => codeIn((await mailsOf(stand))[0]);
  await phone.tap('Create account');
  await phone.fill({ 'E-mail': 'anna@example.com', 'Password': PASSWORD });
  await tapTwiceOverLostAnswer(phone, '/auth/register', 'Create account');

  await openAccount(phone);
  await phone.tap('Change password');
  await phone.fill({ 'Current password': PASSWORD, 'New password': NEW_PASSWORD });
  await tapTwiceOverLostAnswer(phone, '/me/password', 'Save');
  await expect(phone.toast).toContainText('Password changed');

  await phone.tap(/^E-mail/);
  await phone.fill({ 'New e-mail': 'new@example.com', 'Password': NEW_PASSWORD });
  await phone.tap('Send code');
  await expect(phone.text('A code is on its way')).toBeVisible();
  await phone.fill({ [CODE]: await newestCode() });
  await tapTwiceOverLostAnswer(phone, '/me/email/complete', 'Confirm');
  await expect(phone.sheet).toBeHidden();

  await phone.tap('Sign out');
  await phone.fill({ 'E-mail': 'new@example.com' });
  await phone.tap('Forgot your password?');
  await phone.tap('Send code');
  await expect.poll(async () => (await mailsOf(stand))[0].subject).toBe('Reset your password');
  await phone.fill({ [CODE]: await newestCode(), 'New password': PASSWORD });
  await tapTwiceOverLostAnswer(phone, '/auth/reset/complete', 'Set password');

  await openAccount(phone);
  await phone.tap('Delete account');
  await phone.fill({ Password: PASSWORD });
  await loseAnswerTo(phone, '/me/delete');
  await phone.tap('Delete for good');
  await expect(phone.text('your account has most likely been deleted')).toBeVisible();
});

it('says that closing stops no request, and calls no refusal certain after a lost answer', async () => {
  const { phone } = await ownerWithMachine();
  await openAccount(phone);
  await phone.tap('Change password');
  await phone.fill({ 'Current password': PASSWORD, 'New password': NEW_PASSWORD });
  const held = new Promise(resolve => phone.page.route('**/me/password', resolve, { times: 1 }));
  await phone.tap('Save');
  await phone.sheet.getByRole('button', { name: 'Close' }).click();
  await expect(phone.sheet).toContainText('Closing doesn\'t take it back');
  await phone.tap('Stay here');

  const route = await held;
  await route.fetch();
  await route.abort();
  await expect(phone.text('may or may not have gone through')).toBeVisible();
  await phone.fill({ 'New password': 'yet another password' });
  await phone.tap('Save');
  await expect(phone.text('Wrong password. Your earlier try may have gone through.')).toBeVisible();
});

it('says whether alerts come by mail, and leads to confirming the address', async () => {
  const rig = await testServer();
  const phone = await phoneUsing(await standIn(), rig.url);
  await phone.signIn(await rig.signUp());
  await openAccount(phone);
  await phone.tap(/^Alerts by mail are off, Confirm your address/);
  await phone.tap('Send code');
  await expect(phone.text('A code is on its way')).toBeVisible();
  await phone.fill({ [CODE]: codeIn(rig.mails[0]) });
  await phone.tap('Confirm');
  await expect(phone.text('Alerts by mail are on')).toBeVisible();

  rig.mailer.isWorking = async () => false;
  await phone.page.reload();
  await openAccount(phone);
  await expect(phone.text('This server can\'t send mail')).toBeVisible();
  await phone.page.getByRole('switch', { name: 'Notifications' }).click();
  await expect(phone.text('Switch Notifications on')).toBeVisible();
});

it('follows the notification setting of another phone, also of one in another time zone', async () => {
  const stand = await standIn();
  const owner = await stand.signUp();
  const phones = [await stand.phone(owner), await stand.phone(owner, { timezoneId: 'Asia/Tokyo' })];
  const [here, there] = phones.map(phone => phone.page.getByRole('switch', { name: 'Notifications' }));
  for (const phone of phones)
    await openAccount(phone);
  await expect.poll(async () => (await owner.get('/me')).body.timeZone).toBe('Asia/Tokyo');
  const writes = [];
  phones[0].page.on('request', request => request.method() === 'PATCH' && writes.push(request.postData()));

  await there.click();
  await expect(here).not.toBeChecked();
  await there.click();
  await expect(here).toBeChecked();
  expect(writes).toEqual([]);
});

it('ends the token of a sign-out made offline once the network is back, across a restart', async () => {
  const stand = await standIn();
  const phone = await stand.phone(await stand.signUp());
  const polled = phone.page.waitForRequest(/\/machines/);
  await phone.page.reload();
  const headers = { Authorization: (await polled).headers().authorization };
  const statusOfToken = async () => (await fetch(`${stand.url}/me`, { headers })).status;

  await phone.page.route('**/auth/logout', route => route.abort());
  await openAccount(phone);
  await phone.tap('Sign out');
  await expect(phone.button('Sign in')).toBeVisible();
  expect(await statusOfToken()).toBe(200);

  await phone.page.unrouteAll();
  await phone.page.reload();
  await expect.poll(statusOfToken).toBe(401);
  const stored = () => phone.page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).not.toContain(headers.Authorization.split(' ')[1]);
});
