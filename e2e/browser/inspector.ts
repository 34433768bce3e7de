import { join } from 'node:path';
import axe from 'axe-core';

// WCAG 2.2 adds only a target size, and `layoutFaults` asks for a larger one.
const STANDARDS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

/** Runs in the page. Finds what sticks out sideways or is too small for a thumb. */
function layoutFaults() {
  const shown = selector => [...document.querySelectorAll(selector)]
    .filter(node => node.checkVisibility({ visibilityProperty: true }));
  const roles = ['button', 'switch', 'tab', 'checkbox', 'radio', 'slider'];
  const controls = shown(`input, ${roles.map(role => `[role=${role}]:not([aria-hidden])`)}`);
  const scrollsSideways = node => Boolean(node)
    && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
  return controls.flatMap((node) => {
    const { width, height, left, right } = node.getBoundingClientRect();
    const sticksOut = !scrollsSideways(node) && (left < -1 || right > window.innerWidth + 1);
    return width < 43.5 || height < 43.5 || sticksOut ? [`${node.ariaLabel}: ${width}×${height} at ${left}`] : [];
  });
}

/** Runs in the page. Names the tabs, counts, power buttons, section switches and parts of the dock under the toast. */
export function underToast() {
  const toast = document.querySelector('[data-testid=toast]')?.getBoundingClientRect();
  const toolbar = '[role=tab], [data-testid=summary], [aria-label^="Needs attention"]';
  const switches = '[aria-label$=" power"], [data-testid=switches-many], [data-testid=group-result]';
  // A card that has scrolled away is still laid out behind the header, but cut off by the list's edge.
  const topOf = node => Math.max(
    getComputedStyle(node).overflowY === 'visible' ? -Infinity : node.getBoundingClientRect().top,
    node.parentElement ? topOf(node.parentElement) : -Infinity,
  );
  return [...document.querySelectorAll(`${toolbar}, ${switches}`)].filter((node) => {
    const { top, bottom } = node.getBoundingClientRect();
    const overlaps = toast && Math.max(top, topOf(node), toast.top) < Math.min(bottom, toast.bottom);
    return overlaps && node.checkVisibility({ visibilityProperty: true });
  }).map(node => `the toast covers ${node.ariaLabel ?? node.textContent}`);
}

/** An alert's toast can come at any time, and has no contrast to measure while it fades in or out. */
async function violationsAtRest(page) {
  if (!await page.evaluate(() => 'axe' in window))
    await page.evaluate(axe.source);
  const check = async () => (await page.evaluate(runOnly => window.axe.run({ runOnly }), STANDARDS)).violations;
  const violations = await check();
  if (violations.length === 0)
    return violations;
  await page.waitForTimeout(600);
  return check();
}

/** Checks each screen it is asked to, and collects the faults. With SCREENSHOTS set to a folder, it saves pictures. */
export function inspector(phone, look) {
  const { page, tap } = phone;
  const faults = [];

  async function inspect(name) {
    await page.waitForTimeout(450);
    if (process.env.SCREENSHOTS)
      await page.screenshot({ path: join(process.env.SCREENSHOTS, `${look}-${name}.png`) });
    for (const check of [layoutFaults, underToast])
      faults.push(...(await page.evaluate(check)).map(fault => `${name}: ${fault}`));
    const violations = await violationsAtRest(page);
    faults.push(...violations.map(({ id, nodes }) => `${name}: ${id}: ${nodes[0].html.slice(0, 200)}`));
  }

  async function visit(control, name) {
    await tap(control);
    await inspect(name);
  }

  async function peek(control, name, leaveBy = 'Close') {
    await visit(control, name);
    await (leaveBy === 'Close' ? phone.sheet.last().getByRole('button', { name: 'Close' }).click() : tap(leaveBy));
  }

  return { faults, inspect, visit, peek };
}
