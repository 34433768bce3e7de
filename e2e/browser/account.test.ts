import { it } from 'vitest';
import { codeIn } from '../../apps/server/src/testing/test-server';
import { expect } from './harness';
import { ownerWithMachine } from './owner-with-machine';

it('resets a password with the mailed code, which signs the other phone out', async () => {
  const { stand, owner, phone: oldPhone } = await ownerWithMachine();
  const phone = await stand.phone();
  await phone.tap('Forgot your password?');
  await phone.fill({ 'E-mail': owner.email });
  await phone.tap('Send code');
  await phone.fill({ 'Code from the e-mail': '00000000', 'New password': 'a brand new password' });
  await phone.tap('Set password');
  await expect(phone.text('That code is wrong')).toBeVisible();
  const [mail] = (await stand.sim.get('/outbox')).body.mails;
  await phone.fill({ 'Code from the e-mail': codeIn(mail) });
  await phone.tap('Set password');
  await expect(phone.card('Hall')).toBeVisible();
  await expect(oldPhone.text('Your sign-in has expired')).toBeVisible();
});
