import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { t } from './i18n';

const CHANNEL = 'alerts';

export type LocalNotification = { title: string; body?: string; machineId?: string };

// Without a handler, a notification is not shown while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
});

export async function notificationsAllowed(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

/** Asks the user, if the system still allows asking. */
export async function askForNotifications(): Promise<void> {
  // Android 13 shows its prompt only once a channel exists.
  if (Platform.OS === 'android')
    await Notifications.setNotificationChannelAsync(CHANNEL, { name: t('alerts.title'), importance: Notifications.AndroidImportance.HIGH });
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted && canAskAgain)
    await Notifications.requestPermissionsAsync();
}

export async function showNotification({ title, body, machineId }: LocalNotification): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    content: { title, body, data: { machineId }, sound: true },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
  });
}

export function clearNotifications(): void {
  void Notifications.dismissAllNotificationsAsync();
}

/** Also tells of the tap that started the app. Returns what stops listening. */
export function onNotificationTap(handler: (machineId: string | undefined) => void): () => void {
  const take = (response: Notifications.NotificationResponse | null) => {
    if (!response)
      return;
    Notifications.clearLastNotificationResponse();
    const machineId = response.notification.request.content.data?.machineId;
    handler(typeof machineId === 'string' ? machineId : undefined);
  };
  take(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(take);
  return () => subscription.remove();
}
