import type { Alert, AlertKind, Machine } from '@scent/core';
import type { KnownMachines } from '@/lib/machine-names';
import { isOilLow, MINUTE } from '@scent/core';
import { t } from '@/lib/i18n';
import { nameOf, namesOf, shareOfPlace } from '@/lib/machine-names';

/** Machines that lose the network together were last heard from up to a heartbeat apart. */
const ONE_OUTAGE_MS = 2 * MINUTE;

/** One alert, or those of one outage, newest first. */
export type AlertRow<Item = Alert> = [Item, ...Item[]];

export type CurrentAlert = Alert & { over: boolean };

const STILL_HOLDS: Record<AlertKind, (machine: Machine) => boolean> = {
  pump: ({ faults }) => faults.includes('pump'),
  fan: ({ faults }) => faults.includes('fan'),
  oil_empty: ({ faults }) => faults.includes('oil_empty'),
  oil_low: ({ oilPercent }) => isOilLow(oilPercent),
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

/**
 * In the machines' current names, and with their places where a name could mislead. The server's own message, in the
 * name of that time, is left for a machine or a kind that this app doesn't know.
 */
export function rowWords(row: AlertRow, known: KnownMachines): { title: string; detail?: string } {
  const [{ kind, message }] = row;
  const machines = row.flatMap(({ machineId }) => known.get(machineId)?.confirmed ?? []);
  if (row.length === 1) {
    const name = machines[0] && kind in STILL_HOLDS && nameOf(known, machines[0]);
    return { title: name ? t(`alerts.says.${kind}`, { name }) : message };
  }
  const share = machines.length === row.length && shareOfPlace(known, machines);
  return share
    ? { title: t('alerts.outageAt', { share }) }
    : { title: t('alerts.outage', { count: row.length }), detail: namesOf(known, machines) || undefined };
}
