import type { PairingParts } from './pair-machine';
import type { MachineControl } from '@/stores/machines/machine-control';
import { machinesApi } from '@/lib/api/machines';
import { withPhoneZone } from '@/lib/phone-zone';

/** The server's side of one attempt. A machine that turns up in the list was added, even if that answer is lost. */
export function pairingServer({ store }: MachineControl): PairingParts['server'] {
  const listedBefore = new Set(store.getState().entries.keys());

  function newlyListed(serial: string) {
    return Array.from(store.getState().entries.values(), entry => entry.confirmed)
      .find(machine => machine.serial === serial && machine.role === 'owner' && !listedBefore.has(machine.id));
  }

  return {
    claim: machinesApi.claim,
    register: async claimed =>
      newlyListed(claimed.serial) ?? withPhoneZone(timeZone => machinesApi.register({ ...claimed, timeZone })),
  };
}
