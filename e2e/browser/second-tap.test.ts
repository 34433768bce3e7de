import { it } from 'vitest';
import { SECOND_TAP_ON_MANY_MS } from '../../apps/mobile/src/components/ui/second-tap';
import { expect, standIn } from './harness';
import { hotel, powersOf, section } from './hotel';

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

const isAction = request => request.method() === 'POST' && request.url().includes('/actions');

/** Touches one spot at these times. Each is stamped, and waits for `between`, so a busy machine changes nothing. */
async function tapAt(control, timesMs, between) {
  const page = control.page();
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  const spot = { x: x + width / 2, y: y + height / 2 };
  const session = await page.context().newCDPSession(page);
  await page.waitForTimeout(SECOND_TAP_ON_MANY_MS);
  const start = Date.now();
  for (const [index, ms] of timesMs.entries()) {
    const touch = { ...spot, button: 'left', clickCount: 1, timestamp: (start + ms) / 1000 };
    if (index > 0)
      await Promise.all([page.waitForTimeout(Math.max(0, start + ms - Date.now())), between()]);
    await session.send('Input.dispatchMouseEvent', { ...touch, type: 'mousePressed' });
    await session.send('Input.dispatchMouseEvent', { ...touch, type: 'mouseReleased' });
  }
}

/** Counts the phone's requests to switch from now on. */
function watchActions({ page }) {
  const ids = new Set();
  page.on('request', request => isAction(request) && ids.add(request.postDataJSON().id));
  return async () => {
    await expect(page.getByTestId('waiting')).toHaveCount(0);
    return ids.size;
  };
}

it.each([[[0, 512]], [[0, 200, 400]], [[0, 1500]]])('switches off only what is selected, at %j', async (times) => {
  const { stand, owner, machines } = await hotel({ power: 'on' });
  const phone = await stand.phone(owner);
  await phone.tap('Select');
  await phone.open('Bar 1');
  await tapAt(phone.button('Off'), times, () => expect(phone.summary).toHaveText('39 on · 1 off'));
  await expect(phone.text('1 selected')).toBeVisible();
  await phone.tap('Close selection');
  await expect(phone.summary).toHaveText('39 on · 1 off');
  expect((await powersOf(machines)).lastIndexOf('off')).toBe(0);
});

it.each([[[0, 200]], [[0, 700, 1400]]])('counts taps on a section\'s switch at %j once', async (times) => {
  const { stand, owner, places } = await hotel();
  await places.Bar[0].do('press-button');
  const phone = await stand.phone(owner);
  await expect(phone.summary).toHaveText('1 on · 39 off');
  const actions = watchActions(phone);
  await tapAt(section(phone, 'Bar').getByRole('switch'), times, () => expect(phone.summary).toHaveText('40 off'));
  expect(await actions()).toBe(1);
  await expect(phone.summary).toHaveText('40 off');
});

it('leaves a Put back standing when its spot is tapped again', async () => {
  const { phone, switchedOn } = await fourMachinesOff();
  await phone.tap(/^All on/);
  await expect(phone.result).toContainText(/4\son/);
  const actions = watchActions(phone);
  await tapAt(phone.button('Put back'), [0, 700], () => expect(phone.summary).toHaveText('4 off'));
  expect(await actions()).toBe(1);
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
