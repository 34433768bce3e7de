import { randomUUID } from 'node:crypto';

/** What the phone's system holds and allows. The stand-ins for native modules read and write it. */
export const system = {
  tasks: new Map(),
  reset(allowed = {}) {
    Object.assign(system, {
      allowed: { notifications: true, location: true, ...allowed },
      shown: [],
      scheduled: new Map(),
      tapListeners: new Set(),
      lastTap: null,
      dialogs: [],
      registeredTasks: new Set(),
    });
  },
  /** Without a listener, it is the tap that starts the app. */
  tapNotification(content) {
    system.lastTap = { notification: { request: { content } } };
    system.tapListeners.forEach(listener => listener(system.lastTap));
  },
};

system.reset();

const permission = name => async () => ({ granted: system.allowed[name], canAskAgain: false });

export const notifications = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => {},
  getPermissionsAsync: permission('notifications'),
  requestPermissionsAsync: permission('notifications'),
  async scheduleNotificationAsync({ identifier = randomUUID(), content, trigger }) {
    if (trigger?.seconds)
      system.scheduled.set(identifier, content);
    else
      system.shown.push({ identifier, ...content });
  },
  cancelScheduledNotificationAsync: async id => void system.scheduled.delete(id),
  getPresentedNotificationsAsync: async () => system.shown.map(({ identifier, ...content }) => (
    { request: { identifier, content } }
  )),
  dismissNotificationAsync: async id => system.shown = system.shown.filter(({ identifier }) => identifier !== id),
  dismissAllNotificationsAsync: async () => system.shown = [],
  getLastNotificationResponse: () => system.lastTap,
  clearLastNotificationResponse: () => system.lastTap = null,
  addNotificationResponseReceivedListener(listener) {
    system.tapListeners.add(listener);
    return { remove: () => system.tapListeners.delete(listener) };
  },
};

export const location = {
  Accuracy: { Balanced: 3 },
  hasServicesEnabledAsync: async () => true,
  requestForegroundPermissionsAsync: permission('location'),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 52.2, longitude: 21 } }),
};

export const backgroundTask = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async name => void system.registeredTasks.add(name),
  unregisterTaskAsync: async name => void system.registeredTasks.delete(name),
};

/** Android's date or time dialog. It stays open until a test picks. */
export function dialog(kind) {
  return {
    open: () => new Promise((answer) => {
      const pick = date => answer({ action: `${kind}SetAction`, timestamp: date.getTime(), utcOffset: 0 });
      system.dialogs.push({ kind, pick });
    }),
  };
}
