import { expect } from './harness';

/** A signed-out phone pointed at another server, as the stand-in confirms every address and always has mail. */
export async function phoneUsing(stand, url, options) {
  const phone = await stand.phone(undefined, options);
  await phone.tap(/^Server/);
  await phone.fill({ 'Server address': url });
  await phone.tap('Check and use');
  await expect(phone.sheet).toBeHidden();
  return phone;
}
