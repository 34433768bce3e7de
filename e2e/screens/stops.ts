import { DAY } from '@scent/core';
import { passDeadline } from '../browser/closing-time';
import { expect } from '../browser/harness';

/** A step is a button to tap, fields to fill, or a function of the phone and the scene. */
async function walk(phone, steps, scene) {
  for (const step of steps) {
    if (typeof step === 'function')
      await step(phone, scene);
    else if (typeof step === 'string' || step instanceof RegExp)
      await phone.tap(step);
    else
      await phone.fill(step);
  }
  return phone;
}

function signedOut(...steps) {
  return { reach: async stand => walk(await stand.phone(), steps) };
}

/** From the list of an owner with four machines that are on, one of them shared. */
function signedIn(...steps) {
  async function reach(stand) {
    const owner = await stand.signUp('owner@example.com');
    const rooms = await stand.addMachines(owner, { name: 'Room', place: 'Hall', count: 4, power: 'on' });
    const window = { startsAt: new Date().toISOString(), endsAt: new Date(Date.now() + DAY).toISOString() };
    const access = { guestEmail: 'ann@example.com', canEditSchedule: false, ...window };
    await owner.post(`/machines/${rooms[0].id}/grants`, access);
    const phone = await stand.phone(owner);
    await expect(phone.card('Room 1')).toBeVisible();
    return walk(phone, steps, { stand, owner, rooms });
  }
  return { reach };
}

const openRoom = phone => phone.open('Room 1');
const selectTwo = ['Select', openRoom, phone => phone.open('Room 2')];
const allOff = [/^All off/, phone => expect(phone.result).toContainText(/4\soff/)];
const failedOff = [
  (_phone, { rooms: [room] }) => room.set({ withholdAcks: true }),
  /^All off/,
  (_phone, scene) => passDeadline(scene, 1),
  phone => expect(phone.result.getByRole('button', { name: /^Retry/ })).toBeVisible(),
];
const manyMore = [
  (_phone, { stand, owner }) => stand.addMachines(owner, { name: 'Suite', place: 'Tower', count: 47 }),
  phone => phone.button('All on (51)').waitFor(),
];
const newSlot = [openRoom, /^Schedule/, 'Add slot'];
const newGuest = [openRoom, /^Sharing/, 'Add guest', { 'Guest\'s e-mail': 'bob@example.com' }];

/** Every screen and sheet, and how to reach it. `within` leaves out what another stop already covers. */
export const STOPS = {
  'Sign in': signedOut(),
  'Create account': signedOut('Create account', { 'E-mail': 'new@example.com', 'Password': 'a long password' }),
  'Reset password': signedOut('Forgot your password?', { 'E-mail': 'new@example.com' }),
  'the server sheet': signedOut(/^Server/),
  'the list': signedIn(),
  'the menu': signedIn('Menu'),
  'a result': { ...signedIn(...allOff), within: 'group-result' },
  'a result with a failure': { ...signedIn(...failedOff), within: 'group-result' },
  'Needs attention': { ...signedIn(...failedOff, /^Needs attention/), within: 'section' },
  'folded places': { ...signedIn(...manyMore), within: 'section' },
  'the sheet of failures': signedIn(...failedOff, /Show which/),
  'a selection': signedIn(...selectTwo),
  'a selection\'s level': signedIn(...selectTwo, 'Level'),
  'a selection\'s timer': signedIn(...selectTwo, 'Timer'),
  'a selection\'s tasks': signedIn(...selectTwo, 'More'),
  'a selection\'s schedule': signedIn(...selectTwo, 'More', /^Set a schedule/),
  'a selection\'s sharing': signedIn(...selectTwo, 'More', /^Share with/, { 'Guest\'s e-mail': 'bob@example.com' }),
  'a selection\'s refill': signedIn(...selectTwo, 'More', /^Reset oil/),
  'a selection\'s move': signedIn(...selectTwo, 'More', /^Move to/, { Place: 'Attic' }),
  'Detail': signedIn(openRoom),
  'the timer sheet': signedIn(openRoom, 'Timer'),
  'a slot': signedIn(...newSlot),
  'Schedule': signedIn(...newSlot, 'Done'),
  'the question on leaving': signedIn(...newSlot, 'Done', 'Back'),
  'Oil': signedIn(openRoom, /^Oil/),
  'the capacity sheet': signedIn(openRoom, /^Oil/, /^Bottle capacity/, { 'Capacity in ml': '300' }),
  'the refill question': signedIn(openRoom, /^Oil/, 'Reset to full'),
  'Sharing': signedIn(openRoom, /^Sharing/),
  'a new guest': signedIn(...newGuest),
  'the question on discarding': signedIn(...newGuest, 'Close'),
  'the invitation': signedIn(...newGuest, 'Share', phone => phone.button('Done').waitFor()),
  'the revoke question': signedIn(openRoom, /^Sharing/, /^Revoke/),
  'Settings': signedIn(openRoom, /^Settings/),
  'name and place': signedIn(openRoom, /^Settings/, /^Name/),
  'the removal question': signedIn(openRoom, /^Settings/, 'Remove machine'),
  'pairing\'s first step': signedIn('Add machine'),
  'the scan': signedIn('Add machine', 'Continue', phone => phone.button(/^Diffuser/).first().waitFor()),
  'the Wi-Fi step': signedIn('Add machine', 'Continue', /^Diffuser/),
  'Alerts': signedIn(
    (_phone, { rooms: [room] }) => room.set({ fault: 'pump' }),
    phone => phone.toast.getByRole('button', { name: 'Close' }).click(),
    /^Alerts/,
  ),
  'Activity': signedIn(...allOff, 'Menu', 'Activity'),
  'an entry of Activity': signedIn(...allOff, 'Menu', 'Activity', /Switched off/),
  'Account': signedIn('Menu', 'Account'),
  'Guests': signedIn('Menu', 'Account', /^Guests/),
  'the extension sheet': signedIn('Menu', 'Account', /^Guests/, /^Extend/),
  'the password form': signedIn('Menu', 'Account', 'Change password'),
  'the e-mail form': signedIn('Menu', 'Account', /^E-mail/),
  'the deletion form': signedIn('Menu', 'Account', 'Delete account'),
  'the sign-out question': signedIn('Menu', 'Account', 'Sign out everywhere'),
};
