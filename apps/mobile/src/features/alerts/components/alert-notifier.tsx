import type { NotificationSubject } from '@/lib/notifications';
import { StackActions, useNavigation } from '@react-navigation/native';
import { SECOND } from '@scent/core';
import { useEffect } from 'react';
import { showToast } from '@/components/ui/toast';
import { useProfile } from '@/features/account/hooks/use-profile';
import { alertsApi } from '@/lib/api/alerts';
import { t } from '@/lib/i18n';
import { clearNotifications, notificationsAllowed, onNotificationTap } from '@/lib/notifications';
import { alertStanding } from '@/stores/machines/machines-state';
import { useControl, useMachines } from '@/stores/machines/use-machines';
import { useSession } from '@/stores/session/session-store';
import { pushChannel, seenAlerts, setBackgroundChecks } from '../alert-delivery';
import { tidyTrayAfterRemovals } from '../notification-tray';
import { noticeLeavingEarly } from '../pocket-notice';

/** Alerts that come within this time are looked at together. After a look there is a longer rest. */
const GATHER_MS = SECOND;
const REST_MS = 4 * SECOND;

function ignore() {}

function useAlertChecks(): void {
  const { store } = useControl();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let checked: string | undefined;
    function check() {
      const state = store.getState();
      const standing = alertStanding(state);
      timer = undefined;
      if (state.server !== 'reachable' || standing === checked)
        return;
      checked = standing;
      timer = setTimeout(check, REST_MS);
      pushChannel.check().catch(() => checked = undefined);
    }
    function follow() {
      const state = store.getState();
      // Signing out clears the storage first, and the store changes once more after that.
      if (!useSession.getState().session)
        return;
      const hasAlerts = Boolean(state.extras?.newestAlertId);
      if (state.server === 'reachable' && !hasAlerts && !seenAlerts.read())
        seenAlerts.write([]);
      if (hasAlerts && alertStanding(state) !== checked)
        timer ??= setTimeout(check, GATHER_MS);
    }
    // The first list may have come before the screen was drawn.
    follow();
    const unsubscribe = store.subscribe(follow);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store]);
}

/** Draws nothing. It has new alerts told, in the app if notifications are denied, and follows taps on them. */
export function AlertNotifier() {
  const navigation = useNavigation();
  const { store } = useControl();
  const wanted = useProfile()?.notifications === true;
  // The permission is asked for once there is a machine to be told about.
  const hasMachines = useMachines(({ entries }) => entries.size > 0);
  useAlertChecks();
  useEffect(() => tidyTrayAfterRemovals(store), [store]);
  useEffect(() => (wanted ? noticeLeavingEarly(store) : undefined), [wanted, store]);

  useEffect(() => {
    if (wanted && hasMachines)
      pushChannel.register().catch(ignore);
    setBackgroundChecks(wanted).catch(ignore);
  }, [wanted, hasMachines]);

  useEffect(() => {
    function view({ machineId, alertId, leftEarly }: NotificationSubject) {
      // If this fails, the alert stays unread under the bell.
      if (alertId)
        alertsApi.markRead(alertId).catch(ignore);
      if (leftEarly)
        navigation.dispatch(StackActions.popTo('MachineList'));
      else if (machineId && store.getState().entries.has(machineId))
        navigation.navigate('MachineDetail', { machineId });
      else
        navigation.navigate('Alerts');
    }
    const stopTaps = onNotificationTap(view);
    const stopToasts = pushChannel.onMessage(async ({ title, body, ...subject }) => {
      const action = { label: t('alerts.view'), run: () => view(subject) };
      if (!await notificationsAllowed())
        showToast({ kind: 'warn', title, detail: body, action });
    });
    return () => {
      stopTaps();
      stopToasts();
      if (!useSession.getState().session) {
        clearNotifications();
        setBackgroundChecks(false).catch(ignore);
      }
    };
  }, [navigation, store]);

  return null;
}
