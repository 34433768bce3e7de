import { DAY, MINUTE } from '@scent/core';
import { DEMO_ACCOUNT } from '../../apps/server/src/stand-in/demo-data';
import { expect, standIn } from './harness';
import { inspector } from './inspector';

async function signingIn({ phone, inspect, visit, peek }) {
  await visit('Sign in', 'sign-in');
  await peek(/^Server/, 'server');
  await peek('Create account', 'register', 'Back');
  await peek('Forgot your password?', 'reset', 'Back');
  await phone.signIn(DEMO_ACCOUNT);
  await inspect('list');
}

async function oneMachine({ phone, inspect, visit, peek }) {
  const { tap } = phone;
  await phone.open('Reception');
  await inspect('detail');
  await visit('Timer', 'timer');
  await phone.sheet.getByRole('radio', { name: 'Tomorrow' }).first().click();
  await inspect('timer-later');
  await phone.sheet.getByRole('radio', { name: 'Now' }).click();
  await phone.sheet.getByRole('radio', { name: '3 h' }).click();
  await visit('Set pause', 'detail-paused');
  await visit(/^Schedule/, 'schedule-empty');
  await visit('Add slot', 'slot');
  await visit('Done', 'schedule');
  await visit('Back', 'schedule-leave');
  await phone.sheet.getByRole('button', { name: 'Discard changes' }).click();
  await visit(/^Oil/, 'oil');
  await peek('Reset to full', 'oil-reset');
  await tap('Back');
  await tap('Sharing');
  await tap('Add guest');
  await phone.fill({ 'Guest\'s e-mail': 'night.manager@example.com' });
  await inspect('guest');
  await visit('Share', 'invitation');
  await visit('Done', 'sharing');
  await tap('Back');
  await visit('Settings', 'settings');
  await peek(/^Name/, 'rename');
  await tap('Back');
  await tap('Back');
}

async function pairing({ phone, inspect, visit }) {
  await visit('Add machine', 'add-permission');
  await visit('Continue', 'add-scan');
  await visit(/^Diffuser/, 'add-wifi');
  await phone.fill({ 'Network name': 'Demo', 'Wi-Fi password': 'not the password' });
  await visit('Connect', 'add-progress');
  await expect(phone.text('Wrong password')).toBeVisible();
  await inspect('add-failed');
  await phone.tap(/^(?:Retry|Change Wi-Fi details)$/);
  await phone.fill({ 'Wi-Fi password': 'demo-wifi' });
  await phone.tap('Connect');
  await expect(phone.text('Name your machine')).toBeVisible();
  await inspect('add-details');
  await phone.tap('Save');
}

async function trouble({ stand, phone, inspect, visit, peek }) {
  const machines = await stand.demoMachines();
  const closeToast = () => phone.toast.getByRole('button', { name: 'Close' }).click();
  await machines['Treatment room'].do('unplug');
  await stand.clock.skip(11 * MINUTE);
  await machines['Sauna lounge'].do('unplug');
  await machines.Entrance.set({ fault: 'pump' });
  await machines.Reception.set({ withholdAcks: true });
  await expect(phone.toast).toContainText('pump fault');
  await inspect('toast');
  await visit(/^All off/, 'waiting');
  await expect(phone.result).toContainText('didn\'t respond');
  await inspect('failed');
  await peek(/Show which failed/, 'failed-names');
  await phone.tap('Dismiss result');
  await peek(/^Needs attention/, 'attention', /^Remove filter/);
  await phone.open('Entrance');
  await inspect('detail-fault');
  await phone.tap('Back');
  await phone.open('Reception');
  await phone.power('Reception').last().click();
  await expect(phone.toast).toContainText('didn\'t respond');
  await inspect('detail-toast');
  await closeToast();
  await phone.tap('Back');
  await peek(/^Alerts/, 'alerts', 'Back');
  await visit('Menu', 'menu');
  await visit('Activity', 'activity');
  await peek(/\d machines,/, 'activity-entry');
  await phone.tap('Back');
}

async function aSelection({ stand, phone, inspect, visit, peek }) {
  const neighbour = await stand.signUp();
  const place = 'The long gallery behind the winter garden';
  const [lent] = await stand.addMachines(neighbour, { name: 'Ανατολική πτέρυγα 🌿 3', place });
  const window = { startsAt: new Date().toISOString(), endsAt: new Date(Date.now() + DAY).toISOString() };
  const access = { guestEmail: DEMO_ACCOUNT.email, canEditSchedule: false, ...window };
  const { status } = await neighbour.post(`/machines/${lent.id}/grants`, access);
  expect(status).toBe(200);
  await phone.tap('Select');
  await visit('Select all', 'selection');
  await peek('Level', 'level');
  await peek('Timer', 'selection-timer');
  await peek('More', 'tasks');
  const tasks = { schedule: /^Set a schedule/, share: /^Share with/, refill: /^Reset oil/, move: /^Move to/ };
  for (const [name, task] of Object.entries(tasks)) {
    await phone.tap('More');
    await peek(task, `selection-${name}`);
  }
  await phone.tap('Close selection');
  await phone.page.mouse.move(160, 350);
  await phone.page.mouse.wheel(0, 5000);
  await inspect('shared');
}

async function theAccount({ phone, inspect, visit, peek }) {
  await phone.page.context().setOffline(true);
  await expect(phone.text('No connection to the server')).toBeVisible();
  await inspect('no-network');
  await phone.page.context().setOffline(false);
  await phone.tap('Menu');
  await visit('Account', 'account');
  await visit(/^Guests/, 'guests');
  await peek(/^Extend/, 'guest-extend');
  await phone.tap('Back');
  await peek('Change password', 'account-password');
  await peek(/^E-mail/, 'account-email');
  await peek('Delete account', 'account-delete');
  await phone.tap('Sign out');
}

async function otherSizes({ stand, phone, inspect }) {
  const owner = await stand.signUp();
  await phone.signIn(owner);
  await inspect('empty');
  await stand.addMachines(owner, { name: 'Hall', place: 'Home' });
  await expect(phone.card('Hall')).toBeVisible();
  await inspect('one');
  await stand.addMachines(owner, { name: 'Room', place: 'The old brewery by the river', count: 50 });
  await expect(phone.button('All on (51)')).toBeVisible();
  await inspect('folded');
}

function setTextSize(size) {
  document.addEventListener('readystatechange', () => document.documentElement.style.fontSize = size);
}

/** Visits every screen and sheet on one phone, and gives what is wrong with them. */
export async function tour(look, { textSize, ...options }) {
  const stand = await standIn();
  const phone = await stand.phone(undefined, { deviceScaleFactor: process.env.SCREENSHOTS ? 2 : 1, ...options });
  if (textSize) {
    await phone.page.addInitScript(setTextSize, textSize);
    await phone.page.reload();
  }
  const { faults, ...looks } = inspector(phone, look);
  for (const part of [signingIn, oneMachine, pairing, trouble, aSelection, theAccount, otherSizes])
    await part({ stand, phone, ...looks });
  return faults;
}
