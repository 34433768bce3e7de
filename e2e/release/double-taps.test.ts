import { describe, it } from 'vitest';
import { SECOND_TAP_MS } from '../../apps/mobile/src/components/ui/second-tap';
import { expect, standIn } from '../browser/harness';
import { STOPS } from './stops';

const PHONES = {
  small: { viewport: { width: 320, height: 568 }, across: 0.75 },
  large: { viewport: { width: 430, height: 932 }, across: 0.25 },
};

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

/** Gives what is shown and what has been sent, once neither changes any more. */
function observer(page) {
  const sent = [];
  page.on('request', request => request.method() !== 'GET' && sent.push(request));
  const now = async () => ({
    sent: await Promise.all(sent.map(async request => `${request.url()} ${(await request.response())?.status()}`)),
    ...await page.evaluate(whatIsShown),
  });
  return async function settled(before) {
    const state = await now();
    if (JSON.stringify(state) === JSON.stringify(before))
      return state;
    await page.waitForTimeout(300);
    return settled(state);
  };
}

async function buttonsOf({ page, sheet }, within) {
  await page.waitForTimeout(400);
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
  await page.close();
}

describe.each(Object.entries(PHONES))('on a %s phone', (_size, { viewport, across }) => {
  it.each(Object.entries(STOPS))('a double tap on any button of %s is one tap', async (_name, { reach, within }) => {
    // A server and a phone for each button, as some of them remove the machine or the account.
    const freshPhone = async () => reach(await standIn(), { viewport });
    const first = await freshPhone();
    const names = await buttonsOf(first, within);
    expect(names).not.toEqual([]);
    async function tryButtons(ready) {
      for (let name = names.shift(), phone = ready; name; name = names.shift(), phone = undefined)
        await expectOneTap(phone ?? await freshPhone(), name, across);
    }
    await Promise.all([tryButtons(first), tryButtons(), tryButtons()]);
  }, 600_000);
});
