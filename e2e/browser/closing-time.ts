import { DAY, SECOND } from '@scent/core';
import { expect } from './harness';
import { hotel } from './hotel';

/** The hotel with all 40 on. The Bar's five are at the top of the list, so their cards are drawn. */
export async function hotelAtClosingTime() {
  const closing = await hotel({ power: 'on' });
  return { ...closing, bar: closing.places.Bar };
}

export const silence = (machines, withholdAcks = true) => Promise.all(machines.map(each => each.set({ withholdAcks })));

/** Lets the 10 s pass on the server, once it has this many commands that wait for an answer. */
export async function passDeadline({ stand, owner }, waiting) {
  const isOpen = ({ latest }) => Object.values(latest).some(({ state }) => state === 'open');
  const countOpen = async () => (await owner.get('/machines')).body.machines.filter(isOpen).length;
  await expect.poll(countOpen).toBe(waiting);
  await stand.clock.skip(11 * SECOND);
}

/** A browser's way of going into the pocket, and of coming out. */
export function setInFront({ page }, inFront) {
  return page.evaluate((visibilityState) => {
    Object.defineProperty(document, 'visibilityState', { value: visibilityState, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, inFront ? 'visible' : 'hidden');
}

export async function guestOf({ stand, owner }, machines) {
  const guest = await stand.signUp();
  const window = { startsAt: new Date().toISOString(), endsAt: new Date(Date.now() + DAY).toISOString() };
  for (const { id } of machines)
    await owner.post(`/machines/${id}/grants`, { guestEmail: guest.email, canEditSchedule: false, ...window });
  return guest;
}

export const marks = ({ page }) => page.getByTestId('mark');
export const greenTick = ({ page }) => page.getByTestId('all-confirmed');
