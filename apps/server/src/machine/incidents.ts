import type { AlertKind } from '@scent/core';
import type { Change } from './change';
import type { MachineRecord } from './record';
import { OIL_LOW_FRACTION, remainingMl } from '@scent/core';
import { isOutOfOil } from './oil';

type Incident = { kind: AlertKind; says: string; holds: (machine: MachineRecord, now: number) => boolean };

/** Once low, it stays so until the refill, even if a larger capacity is entered. */
function isLowOnOil({ oil, alerted }: MachineRecord): boolean {
  return alerted.includes('oil_low') || remainingMl(oil) <= oil.capacityMl * OIL_LOW_FRACTION;
}

function isMissing({ online, quietUntil, alerted }: MachineRecord, now: number): boolean {
  return !online && (now >= quietUntil || alerted.includes('offline'));
}

const INCIDENTS: Incident[] = [
  { kind: 'pump', says: 'has a pump fault', holds: machine => machine.fault === 'pump' },
  { kind: 'fan', says: 'has a fan fault', holds: machine => machine.fault === 'fan' },
  { kind: 'oil_low', says: 'is low on oil', holds: isLowOnOil },
  { kind: 'oil_empty', says: 'is out of oil', holds: machine => machine.fault === 'oil_empty' || isOutOfOil(machine) },
  { kind: 'offline', says: 'is offline', holds: isMissing },
];

/** An alert is stored with the mark that it was raised, so an incident gives one, whatever restarts. */
export function raiseAlerts({ machine, now, effects }: Change): void {
  if (machine.ownerId === null)
    return;
  for (const { kind, says, holds } of INCIDENTS) {
    const alerted = machine.alerted.includes(kind);
    if (holds(machine, now) === alerted)
      continue;
    machine.alerted = alerted ? machine.alerted.filter(other => other !== kind) : [...machine.alerted, kind];
    if (!alerted) {
      const message = `${machine.name} ${says}`;
      effects.push({ type: 'alert', alert: { userId: machine.ownerId, machineId: machine.id, kind, message } });
    }
  }
}
