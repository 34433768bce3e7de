import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';
import { t } from './i18n';

const CHANNEL = 'alerts';

/** What a notification is about, for when it is tapped. */
const subjectSchema = z.object({ machineId: z.string(), alertId: z.string(), leftEarly: z.boolean() }).partial();

export type NotificationSubject = z.output<typeof subjectSchema>;
export type LocalNotification = { title: string; body?: string } & NotificationSubject;

// Without a handler, a notification is not shown while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export async function notificationsAllowed(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

/** Asks the user, if the system still allows asking. */
export async function askForNotifications(): Promise<void> {
  // Android 13 shows its prompt only once a channel exists.
  if (Platform.OS === 'android') {
    const channel = { name: t('alerts.title'), importance: Notifications.AndroidImportance.HIGH };
    await Notifications.setNotificationChannelAsync(CHANNEL, channel);
  }
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted && canAskAgain)
    await Notifications.requestPermissionsAsync();
}

export async function showNotification({ title, body, ...data }: LocalNotification): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    content: { title, body, data, sound: true },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
  });
}

/** Shows it later, even if the app is closed by then. It replaces one with the same id. */
export async function scheduleNotification(id: string, notification: LocalNotification, seconds: number) {
  const { title, body, ...data } = notification;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL, seconds, channelId: CHANNEL },
  });
}

export async function withdrawNotification(id: string): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(id);
}

export function clearNotifications(): void {
  void Notifications.dismissAllNotificationsAsync();
}

function subjectOf({ request }: Notifications.Notification): NotificationSubject {
  return subjectSchema.catch({}).parse(request.content.data);
}

/** Takes some of those that were shown out of the tray. */
export async function dismissNotifications(isOutdated: (subject: NotificationSubject) => boolean): Promise<void> {
  const outdated = (await Notifications.getPresentedNotificationsAsync()).filter(shown => isOutdated(subjectOf(shown)));
  await Promise.all(outdated.map(({ request }) => Notifications.dismissNotificationAsync(request.identifier)));
}

/** Also tells of the tap that started the app. Returns what stops listening. */
export function onNotificationTap(handler: (subject: NotificationSubject) => void): () => void {
  const take = (response: Notifications.NotificationResponse | null) => {
    if (!response)
      return;
    Notifications.clearLastNotificationResponse();
    handler(subjectOf(response.notification));
  };
  take(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(take);
  return () => subscription.remove();
}
