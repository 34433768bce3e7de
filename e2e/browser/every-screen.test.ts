import { join } from 'node:path';
import { DAY, MINUTE } from '@scent/core';
import axe from 'axe-core';
import { describe, it } from 'vitest';
import { DEMO_ACCOUNT } from '../../apps/server/src/stand-in/demo-data';
import { expect, standIn } from './harness';

const LOOKS = {
  light: { colorScheme: 'light' },
  dark: { colorScheme: 'dark' },
  small: { viewport: { width: 320, height: 568 } },
  large: { textSize: '26px' },
};

/** Runs in the page. Finds what sticks out sideways, and what is too small for a thumb. */
function layoutFaults() {
  const shown = [...document.querySelectorAll('[role=button], [role=switch], [role=tab], [role=checkbox], [role=slider], input')].filter(node => node.checkVisibility({ visibilityProperty: true }));
  return shown.flatMap((node) => {
    const { width, height, left, right } = node.getBoundingClientRect();
    const scrollsSideways = node.closest('[role=tablist], [data-testid=summary]');
    const sticksOut = !scrollsSideways && (left < -1 || right > window.innerWidth + 1);
    return width < 43.5 || height < 43.5 || sticksOut ? [`${node.ariaLabel}: ${width}×${height} at ${left}`] : [];
  });
}

/** Checks the screen with axe. With SCREENSHOTS set to a folder, it also saves a picture there. */
function inspector(phone, look, faults) {
  return async (name) => {
    const { page } = phone;
    await page.waitForTimeout(450);
    if (process.env.SCREENSHOTS)
      await page.screenshot({ path: join(process.env.SCREENSHOTS, `${look}-${name}.png`) });
    if (!await page.evaluate(() => 'axe' in window))
      await page.evaluate(axe.source);
    // WCAG 2.2 adds only a target size, and `layoutFaults` asks for a larger one.
    const { violations } = await page.evaluate(() => window.axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'] }));
    faults.push(...violations.map(({ id, nodes }) => `${name}: ${id}: ${nodes[0].html.slice(0, 200)}`));
    faults.push(...(await page.evaluate(layoutFaults)).map(fault => `${name}: ${fault}`));
  };
}

describe.each(Object.entries(LOOKS))('every screen, %s', (look, { textSize, ...options }) => {
  it('passes axe, fits the width and can be tapped', { timeout: 240_000 }, async () => {
    const stand = await standIn();
    const machines = await stand.demoMachines();
    const phone = await stand.phone(undefined, { deviceScaleFactor: process.env.SCREENSHOTS ? 2 : 1, ...options });
    const { page, tap } = phone;
    if (textSize) {
      await page.addInitScript(size => document.addEventListener('readystatechange', () => document.documentElement.style.fontSize = size), textSize);
      await page.reload();
    }
    const faults = [];
    const inspect = inspector(phone, look, faults);
    const visit = async (control, name) => {
      await tap(control);
      await inspect(name);
    };
    const peek = async (control, name, leaveBy = 'Close') => {
      await visit(control, name);
      await tap(leaveBy);
    };

    await visit('Sign in', 'sign-in');
    await peek(/^Server/, 'server');
    await peek('Create account', 'register', 'Back');
    await peek('Forgot your password?', 'reset', 'Back');
    await phone.signIn(DEMO_ACCOUNT);
    await inspect('list');

    await phone.open('Reception');
    await inspect('detail');
    await visit(/^Schedule/, 'schedule-empty');
    await visit('Add slot', 'slot');
    await visit('Done', 'schedule');
    await visit('Back', 'schedule-leave');
    await tap('Discard changes');
    await visit(/^Oil/, 'oil');
    await peek('Reset to full', 'oil-reset');
    await tap('Back');
    await tap('Sharing');
    await tap('Add guest');
    await phone.fill({ 'Guest\'s e-mail': 'night.manager@example.com' });
    await inspect('grant');
    await visit('Share', 'sharing');
    await tap('Back');
    await visit('Settings', 'settings');
    await peek(/^Name/, 'rename');
    await tap('Back');
    await tap('Back');

    await visit('Add machine', 'add-permission');
    await visit('Continue', 'add-scan');
    await visit(/^Diffuser/, 'add-wifi');
    await phone.fill({ 'Network name': 'Demo', 'Wi-Fi password': 'not the password' });
    await visit('Connect', 'add-progress');
    await expect(phone.text('Wrong password')).toBeVisible();
    await inspect('add-failed');
    await tap('Retry');
    await phone.fill({ 'Wi-Fi password': 'demo-wifi' });
    await tap('Connect');
    await expect(phone.text('Name your machine')).toBeVisible();
    await inspect('add-details');
    await tap('Back');

    const neighbour = await stand.signUp();
    const [lent] = await stand.addMachines(neighbour, { name: 'Ανατολική πτέρυγα 🌿 3', place: 'The long gallery behind the winter garden' });
    const window = { startsAt: new Date().toISOString(), endsAt: new Date(Date.now() + DAY).toISOString() };
    await neighbour.post(`/machines/${lent.id}/grants`, { guestEmail: DEMO_ACCOUNT.email, canEditSchedule: false, ...window });
    await machines['Treatment room'].do('unplug');
    await stand.clock.skip(11 * MINUTE);
    await machines['Sauna lounge'].do('unplug');
    await machines.Entrance.set({ fault: 'pump' });
    await machines.Reception.set({ withholdAcks: true });
    await expect(phone.toast).toContainText('pump fault');
    await inspect('toast');
    await tap('Close');
    await visit(/^All off/, 'waiting');
    await expect(phone.result).toContainText('didn\'t respond');
    await inspect('failed');
    await peek(/Show which failed/, 'failed-names');
    await tap('Dismiss result');
    await phone.open('Entrance');
    await inspect('detail-fault');
    await tap('Back');
    await tap('Select');
    await visit('Select all', 'selection');
    await peek('Level', 'level');
    await tap('Cancel');
    await peek(/^Alerts/, 'alerts', 'Back');
    await page.mouse.move(160, 350);
    await page.mouse.wheel(0, 5000);
    await inspect('shared');

    await page.context().setOffline(true);
    await expect(phone.text('No connection to the server')).toBeVisible();
    await inspect('no-network');
    await page.context().setOffline(false);
    await visit('Account', 'account');
    await tap('Sign out');
    await phone.signIn(await stand.signUp());
    await inspect('empty');
    expect(faults).toEqual([]);
  });
});
