import { useNavigation } from '@react-navigation/native';
import { SECOND } from '@scent/core';
import { useEffect } from 'react';
import { showToast } from '@/components/ui/toast';
import { useProfile } from '@/features/account/hooks/use-profile';
import { t } from '@/lib/i18n';
import { clearNotifications, notificationsAllowed, onNotificationTap } from '@/lib/notifications';
import { alertStanding } from '@/stores/machines/machines-state';
import { useControl, useMachines } from '@/stores/machines/use-machines';
import { useSession } from '@/stores/session/session-store';
import { pushChannel, seenAlerts, setBackgroundChecks } from '../alert-delivery';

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
    const unsubscribe = store.subscribe((state) => {
      const { newestAlertId, server } = state;
      if (server === 'reachable' && newestAlertId === null && !seenAlerts.read())
        seenAlerts.write([]);
      if (newestAlertId !== null && alertStanding(state) !== checked)
        timer ??= setTimeout(check, GATHER_MS);
    });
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
  const ownsMachines = useMachines(({ entries }) => [...entries.values()].some(entry => entry.confirmed.role === 'owner'));
  useAlertChecks();

  useEffect(() => {
    if (wanted && ownsMachines)
      pushChannel.register().catch(ignore);
    setBackgroundChecks(wanted).catch(ignore);
  }, [wanted, ownsMachines]);

  useEffect(() => {
    const open = (machineId: string | undefined) => (machineId && store.getState().entries.has(machineId)
      ? navigation.navigate('MachineDetail', { machineId })
      : navigation.navigate('Alerts'));
    const stopTaps = onNotificationTap(open);
    const stopToasts = pushChannel.onMessage(async ({ title, body, machineId }) => {
      if (!await notificationsAllowed())
        showToast({ kind: 'warn', title, detail: body, action: { label: t('alerts.view'), run: () => open(machineId) } });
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
