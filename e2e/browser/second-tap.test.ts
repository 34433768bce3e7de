import { it } from 'vitest';
import { expect, standIn } from './harness';

async function fourMachinesOff() {
  const stand = await standIn();
  const owner = await stand.signUp();
  await stand.addMachines(owner, { name: 'Room', count: 4 });
  const phone = await stand.phone(owner);
  const switchedOn = phone.page.getByRole('switch', { name: /^Room \d power$/, checked: true });
  return { phone, switchedOn };
}

async function selectTwo(phone) {
  await phone.tap('Select');
  await phone.open('Room 1');
  await phone.open('Room 2');
}

it.each([120, 300])('switches nothing on when a selection\'s Off is tapped twice, %i ms apart', async (gapMs) => {
  const { phone, switchedOn } = await fourMachinesOff();
  await selectTwo(phone);
  const allOnIsThere = () => expect(phone.button(/^All on/)).toBeVisible();
  await phone.doubleTap(phone.button('Off'), { across: 0.15, gapMs, between: allOnIsThere });
  await expect(phone.result).toContainText(/2\soff/);
  await expect(switchedOn).toHaveCount(0);
});

it('neither sets a level nor closes the sheet when Level is tapped twice', async () => {
  const { phone } = await fourMachinesOff();
  await selectTwo(phone);
  await phone.doubleTap(phone.button('Level'), { gapMs: 400, between: () => phone.sheet.hover() });
  await phone.page.waitForTimeout(300);
  await expect(phone.sheet).toBeVisible();
  await expect(phone.result).toBeHidden();
});

it('leaves the level alone when a double tap on a card ends on the slider of its Detail', async () => {
  const { phone } = await fourMachinesOff();
  const slider = phone.page.getByRole('slider');
  await phone.open('Room 1');
  const level = await slider.getAttribute('aria-valuenow');
  const { x, y, height } = await slider.boundingBox();
  await phone.tap('Back');
  const spot = { x: x + 10, y: y + height / 2 };
  await phone.doubleTap(phone.page.locator('body'), { spot, between: () => slider.waitFor() });
  await expect(slider).toHaveAttribute('aria-valuenow', level);
  await phone.page.waitForTimeout(500);
  await slider.click({ position: { x: 10, y: height / 2 } });
  await expect(slider).toHaveAttribute('aria-valuenow', '1');
});

it('counts every quick tap on one switch', async () => {
  const { phone, switchedOn } = await fourMachinesOff();
  await phone.doubleTap(phone.power('Room 1'), { gapMs: 120, between: () => expect(switchedOn).toHaveCount(1) });
  await expect(switchedOn).toHaveCount(0);
});

it('counts quick taps on neighbours that were already there', async () => {
  const { phone, switchedOn } = await fourMachinesOff();
  const { x, y, height } = await phone.button(/^All off/).boundingBox();
  const secondSpot = { x: x + 8, y: y + height / 2 };
  const between = () => expect(switchedOn).toHaveCount(4);
  await phone.doubleTap(phone.button(/^All on/), { across: 0.95, secondSpot, between });
  await expect(switchedOn).toHaveCount(0);
});
