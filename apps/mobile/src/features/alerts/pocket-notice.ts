import type { StoreApi } from 'zustand';
import { SECOND } from '@scent/core';
import { AppState } from 'react-native';
import { t } from '@/lib/i18n';
import { scheduleNotification, withdrawNotification } from '@/lib/notifications';

const NOTICE_ID = 'left-early';
/** The app's own timer for the deadline may fire a little before the clock shows it. */
const TIMER_SLACK_MS = 250;

type Unconfirmed = { count: number; deadline: number };
type Store = Pick<StoreApi<{ unconfirmed: Unconfirmed | null }>, 'getState' | 'subscribe'>;

/**
 * For a phone that goes into the pocket while machines are still unconfirmed. The system may freeze the app from then
 * on, so the notification is scheduled at once, and says only what is certain. Returns what stops it.
 */
export function noticeLeavingEarly(store: Store): () => void {
  let scheduled: Unconfirmed | null = null;
  // In order, so that a withdrawal can't overtake what it withdraws.
  let calls = Promise.resolve();

  function replaceNotice(next: Unconfirmed | null) {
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
    // At the deadline they stop being awaited without having confirmed, and the notification stands.
    if (scheduled && Date.now() < scheduled.deadline - TIMER_SLACK_MS && unconfirmed?.count !== scheduled.count)
      replaceNotice(unconfirmed);
  });

  return () => {
    subscription.remove();
    unsubscribe();
    if (scheduled)
      replaceNotice(null);
  };
}
