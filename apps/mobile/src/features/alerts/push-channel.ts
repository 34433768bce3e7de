import type { Alert, AlertPage } from '@scent/core';
import type { Stored } from '@/lib/storage';
import { listNames } from '@/features/control/wording';
import { t } from '@/lib/i18n';
import { inRows, rowTitle } from './alert-rows';

const ALERTS_CHECKED = 200;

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
  askPermission: () => Promise<void>;
  wanted: () => boolean;
};

/** Alerts that come together are one summary. */
function messageFor(alerts: Alert[]): PushMessage | undefined {
  const [first] = alerts;
  const titles = inRows(alerts).map(rowTitle);
  if (titles.length > 1)
    return { title: t('alerts.summary', { count: alerts.length }), body: listNames(titles) };
  if (titles[0] && alerts.length > 1)
    return { title: titles[0] };
  return first && { title: first.message, machineId: first.machineId, alertId: first.id };
}

/** The channel with no vendor: `check` turns polled alerts into messages, once each. */
export function createLocalPushChannel({ fetchAlerts, seen, askPermission, wanted }: LocalParts): LocalPushChannel {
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
      const message = wanted() && messageFor(alerts.filter(isNews));
      if (message)
        await Promise.all(Array.from(handlers, handler => handler(message)));
    },
  };
}
