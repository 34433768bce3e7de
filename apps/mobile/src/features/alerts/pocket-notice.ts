import type { StoreApi } from 'zustand';
import type { MachinesState } from '@/stores/machines/machines-state';
import { SECOND } from '@scent/core';
import { AppState } from 'react-native';
import { t } from '@/lib/i18n';
import { scheduleNotification, withdrawNotification } from '@/lib/notifications';

const NOTICE_ID = 'left-early';

type Unconfirmed = MachinesState['unconfirmed'];

/**
 * For a phone that goes into the pocket while machines are still unconfirmed. The system may freeze the app from then
 * on, so the notification is scheduled at once, and says only what is certain. Returns what stops it.
 */
export function noticeLeavingEarly(store: StoreApi<MachinesState>): () => void {
  let scheduled: Unconfirmed = null;
  // In order, so that a withdrawal can't overtake what it withdraws.
  let calls = Promise.resolve();

  function replaceNotice(next: Unconfirmed) {
    scheduled = next;
    calls = calls.then(() => {
      if (!next)
        return withdrawNotification(NOTICE_ID);
      const seconds = Math.max(1, Math.ceil((next.deadline - Date.now()) / SECOND));
      const title = t('alerts.leftEarly', { count: next.count });
      return scheduleNotification(NOTICE_ID, { title, body: t('alerts.leftEarlyHelp'), leftEarly: true }, seconds);
    }).catch(() => {});
  }

  const subscription = AppState.addEventListener('change', (appState) => {
    const { unconfirmed } = store.getState();
    if (appState === 'background' && unconfirmed)
      replaceNotice(unconfirmed);
    else if (appState === 'active' && scheduled)
      replaceNotice(null);
  });

  const unsubscribe = store.subscribe(({ unconfirmed }) => {
    if (!scheduled || unconfirmed?.count === scheduled.count)
      return;
    // After the deadline it has probably been shown, and a new count would show it again.
    if (!unconfirmed || Date.now() < scheduled.deadline)
      replaceNotice(unconfirmed);
  });

  return () => {
    subscription.remove();
    unsubscribe();
    if (scheduled)
      replaceNotice(null);
  };
}
