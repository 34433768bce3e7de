import { it } from 'vitest';
import { expect, standIn } from './harness';

async function serverSheet() {
  const phone = await (await standIn()).phone();
  await phone.tap(/^Server/);
  await phone.sheet.hover();
  return phone;
}

const WAYS_OUT = {
  'its Close button': phone => phone.tap('Close'),
  'a tap outside': phone => phone.page.locator('body').click({ position: { x: 200, y: 20 } }),
  'Escape': phone => phone.page.keyboard.press('Escape'),
};

async function swipeDown({ page, sheet }) {
  const { x, y } = await sheet.boundingBox();
  await page.mouse.move(x + 195, y - 10);
  await page.mouse.down();
  await page.mouse.move(x + 195, page.viewportSize().height - 2, { steps: 8 });
  await page.mouse.up();
}

it('closes an untouched sheet in every way, and opens it again', async () => {
  const phone = await serverSheet();
  for (const leave of [...Object.values(WAYS_OUT), swipeDown]) {
    await leave(phone);
    await expect(phone.sheet).toBeHidden();
    await phone.tap(/^Server/);
    await phone.sheet.hover();
  }
});

it('keeps what was typed, however the sheet is left, until the user discards it', async () => {
  const phone = await serverSheet();
  await phone.fill({ 'Server address': 'scent.example.com' });
  for (const leave of Object.values(WAYS_OUT)) {
    await leave(phone);
    await expect(phone.sheet).toContainText('Discard your changes?');
    await phone.tap('Keep editing');
  }
  await swipeDown(phone);
  await expect(phone.field('Server address')).toHaveValue('scent.example.com');
  await phone.tap('Close');
  await phone.tap('Discard changes');
  await expect(phone.sheet).toBeHidden();
});

it('keeps the focus out of the page behind a sheet, and gives it back', async () => {
  const phone = await serverSheet();
  await expect(phone.sheet.getByRole('heading')).toBeFocused();
  for (let presses = 0; presses < 8; presses++) {
    await phone.page.keyboard.press('Tab');
    await expect(phone.page.locator('[role=main] :focus')).toHaveCount(0);
  }
  await phone.page.keyboard.press('Escape');
  await expect(phone.button(/^Server/)).toBeFocused();
});

it('leaves the caret where it is while typing in the middle of a field', async () => {
  const phone = await serverSheet();
  const address = phone.field('Server address');
  await address.fill('example.com');
  await address.press('Home');
  await address.pressSequentially('scent.');
  await expect(address).toHaveValue('scent.example.com');
});
