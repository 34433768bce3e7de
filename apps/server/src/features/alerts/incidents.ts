import type { AlertKind } from '@scent/core';
import type { MachineRecord } from '../machines/machine-record';
import type { Turn } from '../machines/turn';
import { OIL_LOW_FRACTION, remainingMl } from '@scent/core';
import { newAlertId } from '../../control/alerts';
import { isOutOfOil } from '../oil/oil-ledger';

type Incident = { kind: AlertKind; says: string; holds: (record: MachineRecord, now: number) => boolean };

const INCIDENTS: Incident[] = [
  { kind: 'pump', says: 'has a pump fault', holds: record => record.fault === 'pump' },
  { kind: 'fan', says: 'has a fan fault', holds: record => record.fault === 'fan' },
  // Once low, it stays so until the refill, even if a larger capacity is entered.
  { kind: 'oil_low', says: 'is low on oil', holds: ({ oil, alerted }) => alerted.includes('oil_low') || remainingMl(oil) <= oil.capacityMl * OIL_LOW_FRACTION },
  { kind: 'oil_empty', says: 'is out of oil', holds: record => record.fault === 'oil_empty' || isOutOfOil(record) },
  { kind: 'offline', says: 'is offline', holds: (record, now) => !record.online && (now >= record.quietUntil || record.alerted.includes('offline')) },
];

/** An alert is stored with the mark that it was raised, so an incident gives one, whatever restarts. */
export function raiseAlerts(turn: Turn, record: MachineRecord): void {
  if (record.ownerId === null)
    return;
  for (const { kind, says, holds } of INCIDENTS) {
    const alerted = record.alerted.includes(kind);
    if (holds(record, turn.now) === alerted)
      continue;
    record.alerted = alerted ? record.alerted.filter(other => other !== kind) : [...record.alerted, kind];
    if (!alerted)
      turn.alerts.push({ id: newAlertId(turn.now), userId: record.ownerId, machineId: record.id, kind, message: `${record.name} ${says}`, at: turn.now, read: 0 });
  }
}
