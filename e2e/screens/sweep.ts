import { availableParallelism } from 'node:os';
import { beforeAll, it } from 'vitest';
import { SECOND_TAP_MS } from '../../apps/mobile/src/components/ui/second-tap';
import { expect, watchInThisTest } from '../browser/harness';
import { reusablePhone } from './reusable-phone';
import { STOPS } from './stops';

/** A phone spends about half of its time waiting, and the other size of phone runs beside these. */
const PHONES_AT_ONCE = availableParallelism() > 2 ? 3 : 2;

/** Longer than any animation of the app. */
const QUIET_MS = 300;

/** Runs in the page. All that a tap could change, and time alone would not. */
function whatIsShown() {
  const shown = selector => [...document.querySelectorAll(selector)]
    .filter(node => node.checkVisibility({ visibilityProperty: true }));
  const stateOf = node => [node.ariaLabel, node.ariaChecked, node.ariaSelected, node.ariaValueNow].join(' ');
  return {
    headings: shown('[role=heading]').map(node => node.textContent),
    buttons: shown('[role=button]').map(node => node.ariaLabel?.split(',')[0]),
    states: shown('[aria-checked], [aria-selected], [role=slider]').map(stateOf),
    fields: shown('input').map(({ type, value }) => `${type} ${value}`),
    typingIn: document.activeElement.closest('input')?.ariaLabel,
  };
}

/** Runs in the page. The second touch is stamped as quick but waits for the screen, so the app's timer must too. */
function holdTimersOf(heldMs) {
  const { setTimeout } = window;
  window.setTimeout = (run, ms, ...args) => setTimeout(run, ms === heldMs ? 60_000 : ms, ...args);
}

/** Runs in the page. A busy machine may take longer than the wait to draw what is due. */
async function quietFor(ms) {
  await new Promise(resolve => setTimeout(resolve, ms));
  await new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)));
}

/** Gives what is shown and what has been sent, once neither changes any more. */
function observer(page) {
  const [sent, loads] = [[], []];
  page.on('request', (request) => {
    if (request.method() !== 'GET')
      sent.push(request);
    else if (!request.headers().prefer)
      loads.push(request);
  });
  async function now() {
    await Promise.all(loads.map(request => request.response()));
    return {
      sent: await Promise.all(sent.map(async request => `${request.url()} ${(await request.response())?.status()}`)),
      ...await page.evaluate(whatIsShown),
    };
  }
  return async function settled(before) {
    const state = await now();
    if (JSON.stringify(state) === JSON.stringify(before))
      return state;
    await page.evaluate(quietFor, QUIET_MS);
    return settled(state);
  };
}

async function buttonsOf({ page, sheet }, within) {
  const front = await sheet.count() > 0 ? sheet.last() : page;
  const names = await (within ? front.getByTestId(within) : front)
    .getByRole('button', { disabled: false })
    .evaluateAll(buttons => buttons.map(button => button.ariaLabel));
  // One of each kind: "Room 1, …" stands for every card. A port or a serial is another on each server.
  const starts = names.map(name => name.split(/[,:]| [\dA-F]{4},/)[0]);
  const kindOf = start => start.replace(/\d+/g, '');
  return starts.filter((start, index) => starts.findIndex(other => kindOf(other) === kindOf(start)) === index);
}

async function expectOneTap(phone, name, across) {
  const { page } = phone;
  const settled = observer(page);
  const button = phone.button(new RegExp(`^${name.replace(/[^\w ]/g, '.')}(?:$|[,:]| [\\dA-F]{4},)`));
  await page.evaluate(holdTimersOf, SECOND_TAP_MS);
  let afterOneTap;
  const between = async () => afterOneTap = await settled();
  await phone.doubleTap(button.last(), { across, between });
  expect(await settled(), name).toEqual(afterOneTap);
}

/** Double-taps each button of every screen and sheet, `across` its width. */
export function sweepDoubleTaps({ viewport, across }) {
  let phones;
  beforeAll(async () => {
    phones = await Promise.all(Array.from({ length: PHONES_AT_ONCE }, () => reusablePhone({ viewport })));
  });

  it.each(Object.entries(STOPS))('a double tap on any button of %s is one tap', async (_name, { reach, within }) => {
    phones.forEach(({ page }) => watchInThisTest(page));
    // Each button gets a new server and an emptied phone, as some of them remove the machine or the account.
    const stand = await phones[0].startOver();
    const settled = observer(phones[0].page);
    const first = await reach(stand);
    await settled();
    const names = await buttonsOf(first, within);
    expect(names).not.toEqual([]);

    async function tryButtons(phone, ready) {
      for (let name = names.shift(), app = ready; name; name = names.shift(), app = undefined)
        await expectOneTap(app ?? await reach(await phone.startOver()), name, across);
    }
    // All must have ended before the next stop takes the phones.
    const runs = await Promise.allSettled(phones.map((phone, index) => tryButtons(phone, index ? undefined : first)));
    const failed = runs.find(({ status }) => status === 'rejected');
    if (failed)
      throw failed.reason;
  }, 600_000);
}
