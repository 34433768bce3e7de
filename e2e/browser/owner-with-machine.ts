import { expect, standIn } from './harness';

/** A signed-in owner, looking at the list with their one machine, Hall. */
export async function ownerWithMachine() {
  const stand = await standIn();
  const owner = await stand.signUp();
  const [machine] = await stand.addMachines(owner, { name: 'Hall' });
  const phone = await stand.phone(owner);
  await expect(phone.card('Hall')).toBeVisible();
  return { stand, owner, machine, phone };
}
