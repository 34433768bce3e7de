import type { AlertKind, Machine } from '@scent/core';
import type { Change } from './change';
import type { MachineRecord } from './record';
import { MINUTE, OIL_LOW_FRACTION, remainingMl } from '@scent/core';
import { isOutOfOil } from './oil';

/** A fault that the machine reports again within this time is still the same incident. */
export const QUIET_MS = 10 * MINUTE;

type Incident = { kind: AlertKind; says: string; holds: (machine: MachineRecord, now: number) => boolean };

/** Use only grows, so only a refill or a corrected capacity ends it, and either starts a new cycle. */
function isLowOnOil({ oil }: MachineRecord): boolean {
  return remainingMl(oil) <= oil.capacityMl * OIL_LOW_FRACTION;
}

/** A machine reports one fault, and the ledger may say that it is out of oil as well. */
export function faultsOf(machine: MachineRecord): Machine['faults'] {
  const broken: Machine['faults'] = machine.fault === 'pump' || machine.fault === 'fan' ? [machine.fault] : [];
  return machine.fault === 'oil_empty' || isOutOfOil(machine) ? [...broken, 'oil_empty'] : broken;
}

function isMissing({ online, quietUntil, alerted }: MachineRecord, now: number): boolean {
  return !online && (now >= quietUntil || alerted.includes('offline'));
}

const INCIDENTS: Incident[] = [
  { kind: 'pump', says: 'has a pump fault', holds: machine => faultsOf(machine).includes('pump') },
  { kind: 'fan', says: 'has a fan fault', holds: machine => faultsOf(machine).includes('fan') },
  { kind: 'oil_low', says: 'is low on oil', holds: isLowOnOil },
  { kind: 'oil_empty', says: 'is out of oil', holds: machine => faultsOf(machine).includes('oil_empty') },
  { kind: 'offline', says: 'is offline', holds: isMissing },
];

function isFlicker({ fault, clearedAt }: MachineRecord, kind: AlertKind, now: number): boolean {
  return fault === kind && now < (clearedAt[kind] ?? -Infinity) + QUIET_MS;
}

/** An alert is stored with the mark that it was raised, so an incident gives one, whatever restarts. */
export function raiseAlerts({ machine, now, effects }: Change): void {
  if (machine.ownerId === null)
    return;
  for (const { kind, says, holds } of INCIDENTS) {
    const alerted = machine.alerted.includes(kind);
    if (holds(machine, now) === alerted)
      continue;
    machine.alerted = alerted ? machine.alerted.filter(other => other !== kind) : [...machine.alerted, kind];
    if (alerted) {
      machine.clearedAt = { ...machine.clearedAt, [kind]: now };
    }
    else if (!isFlicker(machine, kind, now)) {
      const message = `${machine.name} ${says}`;
      effects.push({ type: 'alert', alert: { userId: machine.ownerId, machineId: machine.id, kind, message } });
    }
  }
}
