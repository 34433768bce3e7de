import type { ControlParts } from './machine-control';
import uuid from 'react-native-uuid';
import { z } from 'zod';
import { accountStorage, stored } from '@/lib/storage';

const lastTap = stored(accountStorage, 'last-tap', z.object({ clientId: z.string(), seq: z.number() }));

const COUNTER_DIGITS = 4;

/** The number is stored before it is used, so it rises across restarts of the app. */
export const numberTap: ControlParts['numberTap'] = (commands) => {
  const { clientId, seq } = lastTap.read() ?? { clientId: uuid.v4(), seq: 0 };
  lastTap.write({ clientId, seq: seq + 1 });
  // One tap's ids differ only in their last digits, so the server's index takes them in a few pages.
  const stem = uuid.v4().slice(0, -COUNTER_DIGITS);
  return { clientId, seq: seq + 1, ids: Array.from({ length: commands }, (_, index) => stem + index.toString(16).padStart(COUNTER_DIGITS, '0')) };
};
