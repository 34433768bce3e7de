import type * as Native from './notifications';

// expo-notifications has no web version. A browser counts as having denied them, so alerts show in the app.

export const notificationsAllowed: typeof Native.notificationsAllowed = async () => false;
export const askForNotifications: typeof Native.askForNotifications = async () => {};
export const showNotification: typeof Native.showNotification = async () => {};
export const scheduleNotification: typeof Native.scheduleNotification = async () => {};
export const withdrawNotification: typeof Native.withdrawNotification = async () => {};
export const clearNotifications: typeof Native.clearNotifications = () => {};
export const dismissNotifications: typeof Native.dismissNotifications = async () => {};
export const onNotificationTap: typeof Native.onNotificationTap = () => () => {};
