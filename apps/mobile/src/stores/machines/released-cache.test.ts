import { accountStorage, deviceStorage } from '@/lib/storage';
import released from './fixtures/phone-1.json';

jest.mock('@/lib/notifications', () => ({}));
jest.mock('@/lib/background-task', () => ({ defineBackgroundTask: () => {} }));

// The fixture is what release 1.0.0 stored. It never changes: a later release must open it whole.
it('opens everything that a phone stored with release 1.0.0', () => {
  Object.entries(released.account).forEach(([key, value]) => accountStorage.set(key, value));
  Object.entries(released.device).forEach(([key, value]) => deviceStorage.set(key, value));
  const wasStored = key => JSON.parse(released.account[key]);

  const { useSession, endSession } = require('@/stores/session/session-store');
  const server = JSON.parse(released.device.server);
  expect(useSession.getState()).toMatchObject({ session: wasStored('session'), server });
  const { readSaved } = require('./machine-cache');
  const migrated = wasStored('machines').map(machine => ({ ...machine, missed: [], latest: {}, offWhenBack: null }));
  expect([readSaved().machines, readSaved().machines]).toMatchObject([migrated, migrated]);
  expect(accountStorage.contains('machines')).toBe(false);
  const { clientId, seq } = wasStored('last-tap');
  expect(require('./tap-numbers').numberTap()).toMatchObject({ clientId, seq: seq + 1 });
  expect(require('@/features/alerts/alert-delivery').seenAlerts.read()).toEqual(wasStored('seen-alerts'));

  endSession();
  expect([accountStorage.getAllKeys(), deviceStorage.getAllKeys()]).toEqual([[], ['server']]);
});
