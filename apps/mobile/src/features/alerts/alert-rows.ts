import type { Alert, AlertKind, Machine } from '@scent/core';
import { MINUTE, OIL_LOW_FRACTION } from '@scent/core';
import { t } from '@/lib/i18n';

/** Machines that lose the network together were last heard from up to a heartbeat apart. */
const ONE_OUTAGE_MS = 2 * MINUTE;

/** One alert, or those of one outage, newest first. */
export type AlertRow<Item = Alert> = [Item, ...Item[]];

export type CurrentAlert = Alert & { over: boolean };

const STILL_HOLDS: Record<AlertKind, (machine: Machine) => boolean> = {
  pump: ({ faults }) => faults.includes('pump'),
  fan: ({ faults }) => faults.includes('fan'),
  oil_empty: ({ faults }) => faults.includes('oil_empty'),
  oil_low: ({ oilPercent }) => oilPercent <= OIL_LOW_FRACTION * 100,
  missed: ({ missed }) => missed.some(miss => miss.type === 'power' && miss.payload.power === 'off'),
  offline: ({ online }) => !online,
};

/**
 * Holds alerts, newest first, against what is known of their machines now. One is over when its cause has gone or a
 * newer one has taken its place. Those of a machine that was removed are left out.
 */
export function asOfNow(alerts: Alert[], machineOf: (id: string) => Machine | undefined): CurrentAlert[] {
  const met = new Set<string>();
  return alerts.flatMap((alert) => {
    const machine = machineOf(alert.machineId);
    if (!machine)
      return [];
    const incident = `${alert.machineId} ${alert.kind}`;
    // A newer server may have kinds that this app can't judge.
    const over = met.has(incident) || STILL_HOLDS[alert.kind]?.(machine) === false;
    met.add(incident);
    return { ...alert, over };
  });
}

export function inRows<Item extends Alert>(alerts: Item[]): AlertRow<Item>[] {
  const rows: AlertRow<Item>[] = [];
  let outage: AlertRow<Item> | undefined;
  for (const alert of alerts) {
    if (alert.kind !== 'offline')
      rows.push([alert]);
    else if (outage && Date.parse(outage[0].at) - Date.parse(alert.at) <= ONE_OUTAGE_MS)
      outage.push(alert);
    else
      rows.push(outage = [alert]);
  }
  return rows;
}

export function rowTitle(row: AlertRow): string {
  return row.length > 1 ? t('alerts.outage', { count: row.length }) : row[0].message;
}
