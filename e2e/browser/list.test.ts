import { MINUTE } from '@scent/core';
import { it } from 'vitest';
import { expect, standIn } from './harness';
import { addressed, cardNames, hotel, PLACES, powersOf, search, section, tab } from './hotel';
import { underToast } from './inspector';

it('lists places in natural order, each with its count and a switch for its machines alone', async () => {
  const { stand, owner, places, machines } = await hotel();
  await stand.addMachines(owner, { name: 'Bar 10', place: 'bar' });
  const phone = await stand.phone(owner);
  await expect(phone.page.getByRole('tab')).toHaveText(['All', ...PLACES]);
  await expect.poll(async () => (await cardNames(phone)).slice(0, 6))
    .toEqual(['Bar 1', 'Bar 2', 'Bar 3', 'Bar 4', 'Bar 5', 'Bar 10']);
  const bar = section(phone, 'Bar');
  await expect(bar).toHaveText('Bar(6)6 off');

  await bar.getByRole('switch').click();
  await expect(bar).toHaveText('Bar(6)6 on');
  await expect(phone.summary).toHaveText('6 on · 35 off');
  expect((await powersOf(machines)).lastIndexOf('on')).toBe(4);

  await places.Bar[0].do('press-button');
  await expect(bar).toHaveText('Bar(6)5 on · 1 off');
  await bar.getByRole('switch').click();
  await expect(phone.summary, 'a place that is partly on goes off').toHaveText('41 off');
});

it('filters by a count, and moves no card while the filter holds', async () => {
  const { stand, owner, places } = await hotel();
  await Promise.all([places.Gym[1], places.Spa[4]].map(machine => machine.do('press-button')));
  const phone = await stand.phone(owner);
  await phone.tap('Show only 2 on');
  await expect.poll(() => cardNames(phone)).toEqual(['Gym 2', 'Spa 5']);
  await expect(addressed(phone)).toHaveText('2 of 40 in view: filter “on”');

  await phone.power('Gym 2').click();
  await expect(phone.summary).toContainText('39 off');
  await places.Bar[0].do('press-button');
  await expect.poll(() => cardNames(phone)).toEqual(['Gym 2', 'Spa 5', 'Bar 1']);

  await phone.tap('All off (3)');
  await expect(phone.summary).toContainText('40 off');
  expect(await cardNames(phone)).toEqual(['Gym 2', 'Spa 5', 'Bar 1']);
  await phone.tap('Remove filter: 0 on');
  await expect(phone.button('All off (40)')).toBeVisible();
  await expect(addressed(phone)).toBeHidden();
});

it('finds machines by name, place or serial, typed plainly, and takes two spellings for one place', async () => {
  const { stand, owner, places } = await hotel();
  await stand.addMachines(owner, { name: 'Anna’s', place: 'Łazienka' });
  const [door] = await stand.addMachines(owner, { name: 'Door', place: 'Giriş', power: 'on' });
  const [desk] = await stand.addMachines(owner, { name: 'Desk', place: 'GİRİŞ', power: 'on' });
  const phone = await stand.phone(owner);
  const finds = async (words, names) => {
    await search(phone, words);
    await expect.poll(() => cardNames(phone)).toEqual(names);
  };
  await finds('lazienka', ['Anna’s']);
  await finds('anna\'s', ['Anna’s']);
  await finds('desk giris', ['Desk']);
  await finds('spa3', ['Spa 3']);
  await finds(' SPA  3', ['Spa 3']);
  await finds(places.Gym[3].serial.slice(-8).toLowerCase(), ['Gym 4']);
  await finds('nowhere', []);
  await expect(phone.button('All on (0)')).toBeDisabled();
  await phone.tap('Show all machines');

  await tab(phone, 'Giriş').click();
  await phone.tap('All off (2)');
  await expect.poll(() => powersOf([door, desk])).toEqual(['off', 'off']);
});

/** Runs in the page. Names the cards and headings that lie over another, or have the other kind's width. */
function misplaced() {
  const cells = [...document.querySelectorAll('[data-testid=machine-card], [data-testid=section]')]
    .map(node => ({ node, box: node.getBoundingClientRect() }))
    .filter(({ box }) => box.bottom > 0 && box.top < window.innerHeight);
  const meet = (one, other) => one.left < other.right && other.left < one.right
    && one.top < other.bottom - 1 && other.top < one.bottom - 1;
  return cells
    .filter(({ node, box }) => (box.width > window.innerWidth / 2) !== (node.dataset.testid === 'section')
      || cells.some(other => other.node !== node && meet(box, other.box)))
    .map(({ node }) => node.textContent);
}

it('starts each search at the top, and lays its sections out afresh', async () => {
  const { stand, owner } = await hotel();
  const phone = await stand.phone(owner);
  const { page } = phone;
  for (const [words, first] of [['r', 'Bar 1'], ['2', 'Bar 2'], ['o', 'Floor 2 1'], ['', 'Bar 1']]) {
    await search(phone, words);
    await expect(phone.card(first)).toBeInViewport({ ratio: 1 });
    await page.mouse.move(200, 400);
    for (let screens = 0; screens < 4; screens++) {
      await expect.poll(() => page.evaluate(misplaced)).toEqual([]);
      await page.mouse.wheel(0, 600);
      await page.waitForTimeout(100);
    }
  }
});

it('keeps the tab in force in sight during a search and after it', async () => {
  const { stand, owner } = await hotel();
  const phone = await stand.phone(owner);
  await tab(phone, 'Spa').click();
  await search(phone, '2');
  await expect(phone.button('Remove filter: Spa')).toBeInViewport();
  await expect(addressed(phone)).toHaveText('1 of 40 in view: Spa · search “2”');

  await phone.tap('Close search');
  await expect(tab(phone, 'Spa')).toBeInViewport({ ratio: 1 });
  await expect(phone.button('All on (5)')).toBeVisible();
});

it('does not widen All on when the place in view loses its last machine', async () => {
  const stand = await standIn();
  const owner = await stand.signUp();
  await stand.addMachines(owner, { name: 'Room', place: 'Upstairs', count: 6 });
  const [sauna] = await stand.addMachines(owner, { name: 'Sauna', place: 'Spa' });
  const phone = await stand.phone(owner);
  await tab(phone, 'Spa').click();
  await expect(phone.button('All on (1)')).toBeEnabled();

  await owner.patch(`/machines/${sauna.id}`, { place: 'Upstairs' });
  await expect(phone.text('No machines here any more')).toBeVisible();
  await expect(tab(phone, 'Spa')).toHaveAttribute('aria-selected', 'true');
  await expect(phone.button('All on (0)')).toBeDisabled();

  await phone.tap('Show all machines');
  await expect(phone.button('All on (7)')).toBeEnabled();
  await expect(phone.page.getByRole('tab')).toHaveCount(0);
});

it('can switch a place on although one of its machines went offline while on', async () => {
  const stand = await standIn();
  const owner = await stand.signUp();
  const [hall] = await stand.addMachines(owner, { name: 'Hall', place: 'Downstairs', power: 'on' });
  await stand.addMachines(owner, { name: 'Kitchen', place: 'Downstairs' });
  await stand.addMachines(owner, { name: 'Study', place: 'Upstairs', count: 5 });
  await hall.do('unplug');
  await stand.clock.skip(11 * MINUTE);
  const phone = await stand.phone(owner);
  const downstairs = section(phone, 'Downstairs');
  await expect(downstairs).toContainText('1 offline · 1 off');

  await downstairs.getByRole('switch').click();
  await expect(downstairs).toContainText('1 offline · 1 on');
});

it('shows a toast over no tab, count or switch, on a small phone too', async () => {
  const { stand, owner, places } = await hotel();
  const phones = [await stand.phone(owner), await stand.phone(owner, { viewport: { width: 320, height: 568 } })];
  await Promise.all(phones.map(({ summary }) => expect(summary).toHaveText('40 off')));
  // Until the first power buttons are laid out behind the header.
  for (const { page, power } of phones) {
    await page.mouse.move(160, 300);
    await page.mouse.wheel(0, (await power('Bar 1').boundingBox()).y - 10);
    await expect.poll(async () => (await power('Bar 1').boundingBox()).y).toBeLessThan(20);
  }
  await places.Restaurant[0].set({ fault: 'pump' });
  await Promise.all(phones.map(async ({ page, toast }) => {
    await expect(toast).toBeInViewport({ ratio: 1 });
    await toast.hover();
    expect(await page.evaluate(underToast)).toEqual([]);
    await toast.evaluate(node => node.style.height = '400px');
    expect(await page.evaluate(underToast), 'any lower, it would').not.toEqual([]);
  }));
  const title = phones[1].page.getByRole('heading', { name: 'Machines' });
  expect(await title.evaluate(node => node.scrollWidth - node.clientWidth), 'the title fits').toBe(0);
});
