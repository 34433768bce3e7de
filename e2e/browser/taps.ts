import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_TAP_MS, SECOND_TAP_ON_MANY_MS, SECOND_TAP_REACH } from '../../apps/mobile/src/components/ui/second-tap';

const LIMITS = { pauseMs: SECOND_TAP_MS + 30, pauseOnManyMs: SECOND_TAP_ON_MANY_MS + 30, reach: SECOND_TAP_REACH + 4 };

/** Runs in the page. Notes each tap. */
function noteTaps() {
  document.addEventListener('pointerup', ({ clientX: x, clientY: y, timeStamp: at, target }) => {
    const toggle = target.closest('[role=switch], [role=checkbox], [role=radio], [role=slider]');
    window.lastTap = { x, y, at, toggle, name: toggle?.ariaLabel };
  }, { capture: true });
}

/** Runs in the page. How long a tap on this must wait, so as not to be the second half of a double tap. */
function pauseBefore(target, { position, pauseMs, pauseOnManyMs, reach }) {
  const { x, y, at, toggle, name } = window.lastTap ?? {};
  const { left, top, width, height } = target.getBoundingClientRect();
  const near = Math.hypot(left + (position?.x ?? width / 2) - x, top + (position?.y ?? height / 2) - y) <= reach;
  const switchesMany = target.closest('[data-testid=switches-many]');
  const repeats = !switchesMany && toggle?.contains(target) && toggle.ariaLabel === name;
  return near && !repeats ? Math.max(0, at + (switchesMany ? pauseOnManyMs : pauseMs) - performance.now()) : 0;
}

const lastClickAt = new WeakMap();
let patched = false;

/** A test clicks faster than a person can read. This has every locator's `click` wait where the app would ignore it. */
export async function tapLikeAPerson(page) {
  await page.addInitScript(noteTaps);
  if (patched)
    return;
  patched = true;
  const locators = Object.getPrototypeOf(page.locator('body'));
  const { click } = locators;
  locators.click = async function (options = {}) {
    if (performance.now() - lastClickAt.get(this.page()) < LIMITS.pauseOnManyMs) {
      // A trial waits until the control has come to rest.
      await click.call(this, { ...options, trial: true });
      await sleep(await this.evaluate(pauseBefore, { position: options.position, ...LIMITS }));
    }
    await click.call(this, options);
    lastClickAt.set(this.page(), performance.now());
  };
}

/** One touch, stamped with its time, so that a busy machine doesn't stretch the gap between two. */
async function touch(session, { x, y }, atMs) {
  const event = { x, y, button: 'left', clickCount: 1, timestamp: atMs / 1000 };
  await session.send('Input.dispatchMouseEvent', { ...event, type: 'mousePressed' });
  await session.send('Input.dispatchMouseEvent', { ...event, type: 'mouseReleased' });
}

/** Two taps on one spot, `across` the control's width, whatever lies there by the second. `between` runs before it. */
export async function doubleTap(control, { across = 0.5, gapMs = 200, between, ...spots } = {}) {
  const page = control.page();
  await control.hover();
  const box = await control.boundingBox();
  const { spot = { x: box.x + box.width * across, y: box.y + box.height / 2 }, secondSpot = spot } = spots;
  const position = { x: spot.x - box.x, y: spot.y - box.y };
  await sleep(await control.evaluate(pauseBefore, { position, ...LIMITS }));
  const session = await page.context().newCDPSession(page);
  const start = Date.now();
  await touch(session, spot, start);
  await sleep(gapMs);
  await between?.();
  await touch(session, secondSpot, start + gapMs);
  await session.detach();
  lastClickAt.set(page, performance.now());
}
