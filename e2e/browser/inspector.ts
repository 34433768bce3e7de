import { join } from 'node:path';
import axe from 'axe-core';

// WCAG 2.2 adds only a target size, and `layoutFaults` asks for a larger one.
const STANDARDS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

/** Runs in the page. Finds what sticks out sideways, is too small for a thumb, or must not lie under the toast. */
function layoutFaults() {
  const shown = selector => [...document.querySelectorAll(selector)]
    .filter(node => node.checkVisibility({ visibilityProperty: true }));
  const roles = ['button', 'switch', 'tab', 'checkbox', 'radio', 'slider'];
  const controls = shown(`input, ${roles.map(role => `[role=${role}]:not([aria-hidden])`)}`);
  const scrollsSideways = node => Boolean(node)
    && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
  const misfits = controls.flatMap((node) => {
    const { width, height, left, right } = node.getBoundingClientRect();
    const sticksOut = !scrollsSideways(node) && (left < -1 || right > window.innerWidth + 1);
    return width < 43.5 || height < 43.5 || sticksOut ? [`${node.ariaLabel}: ${width}×${height} at ${left}`] : [];
  });

  const toast = shown('[data-testid=toast]')[0]?.getBoundingClientRect();
  const dock = '[aria-label^="All o"], [data-testid=group-result]';
  const covered = shown(`[role=tab], [data-testid=summary], [aria-label$=" power"], ${dock}`).filter((node) => {
    const { top, bottom } = node.getBoundingClientRect();
    return toast && top < toast.bottom && bottom > toast.top;
  });
  return [...misfits, ...covered.map(node => `the toast covers ${node.ariaLabel ?? node.textContent}`)];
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
    faults.push(...(await page.evaluate(layoutFaults)).map(fault => `${name}: ${fault}`));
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
