import type { Alert, AlertPage } from '@scent/core';
import type { AlertRow } from './alert-rows';
import type { KnownMachines } from '@/lib/machine-names';
import type { Stored } from '@/lib/storage';
import { t } from '@/lib/i18n';
import { inRows, rowWords } from './alert-rows';

const ALERTS_CHECKED = 200;
const TITLES_LISTED = 3;

export type PushMessage = { title: string; body?: string; machineId?: string; alertId?: string };

/** How alerts reach the user. A version with a push vendor would give a token from `register`. */
export type PushChannel = {
  register: () => Promise<string | null>;
  /** Returns what stops the handler. */
  onMessage: (handler: (message: PushMessage) => unknown) => () => void;
};

type LocalPushChannel = PushChannel & { check: () => Promise<void> };

type LocalParts = {
  fetchAlerts: (page: { limit: number }) => Promise<AlertPage>;
  /** The ids of the alerts that the last check saw, newest first. */
  seen: Stored<string[]>;
  knownMachines: () => KnownMachines;
  askPermission: () => Promise<void>;
  wanted: () => boolean;
};

/** Alerts that come together are one summary. */
function messageFor(alerts: AlertRow, known: KnownMachines): PushMessage {
  const rows = inRows(alerts);
  if (rows.length > 1) {
    const names = rows.slice(0, TITLES_LISTED).map(row => rowWords(row, known).title).join(', ');
    const count = rows.length - TITLES_LISTED;
    const body = count > 0 ? t('list.names.more', { names, count }) : names;
    return { title: t('alerts.summary', { count: alerts.length }), body };
  }
  const { title, detail } = rowWords(alerts, known);
  const [{ machineId, id: alertId }] = alerts;
  return alerts.length > 1 ? { title, body: detail } : { title, machineId, alertId };
}

/** The channel with no vendor: `check` turns polled alerts into messages, once each. */
export function createLocalPushChannel(parts: LocalParts): LocalPushChannel {
  const { fetchAlerts, seen, knownMachines, askPermission, wanted } = parts;
  const handlers = new Set<(message: PushMessage) => unknown>();
  return {
    register: () => askPermission().then(() => null),
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    async check() {
      const { alerts } = await fetchAlerts({ limit: ALERTS_CHECKED });
      // Read and written with no wait between, so that two checks at once can't both tell.
      const before = seen.read();
      const known = new Set([...alerts.map(({ id }) => id), ...before ?? []]);
      seen.write([...known].sort().reverse().slice(0, ALERTS_CHECKED));
      // What was there before this phone signed in is not news. Nor is what is older than all it remembers.
      const oldestRemembered = before?.[ALERTS_CHECKED - 1] ?? '';
      const isNews = ({ id, read }: Alert) => before && !read && id > oldestRemembered && !before.includes(id);
      const [newest, ...older] = alerts.filter(isNews);
      const message = newest && wanted() && messageFor([newest, ...older], knownMachines());
      if (message)
        await Promise.all(Array.from(handlers, handler => handler(message)));
    },
  };
}
