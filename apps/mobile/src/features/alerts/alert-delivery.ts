import { z } from 'zod';
import { refreshProfile } from '@/features/account/hooks/use-profile';
import { alertsApi } from '@/lib/api/alerts';
import { defineBackgroundTask } from '@/lib/background-task';
import { askForNotifications, notificationsAllowed, showNotification } from '@/lib/notifications';
import { accountStorage, stored } from '@/lib/storage';
import { readSaved } from '@/stores/machines/machine-cache';
import { useSession } from '@/stores/session/session-store';
import { createLocalPushChannel } from './push-channel';

export const seenAlerts = stored(accountStorage, 'seen-alerts', z.array(z.string()));

export const pushChannel = createLocalPushChannel({
  async fetchAlerts(page) {
    const token = useSession.getState().session?.token;
    const alerts = await alertsApi.page(page);
    if (useSession.getState().session?.token !== token)
      throw new Error('Signed out meanwhile');
    return alerts;
  },
  seen: seenAlerts,
  // From the disk, as the background task has no store.
  knownMachines: () => new Map(readSaved().machines?.map(confirmed => [confirmed.id, { confirmed }])),
  askPermission: askForNotifications,
  wanted: () => useSession.getState().session?.user.notifications === true,
});

// For the whole life of the process, as the background task has no screen.
pushChannel.onMessage(async message => await notificationsAllowed() && showNotification(message));

export const setBackgroundChecks = defineBackgroundTask('check-alerts', async () => {
  // Without the permission they wait for the app to open, where they can be shown.
  if (!useSession.getState().session || !await notificationsAllowed())
    return;
  // Another phone may have turned notifications off, and no poll runs now to tell.
  await refreshProfile();
  await pushChannel.check();
});
