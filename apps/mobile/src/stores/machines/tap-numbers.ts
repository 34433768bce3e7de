import type { ControlParts } from './machine-control';
import uuid from 'react-native-uuid';
import { z } from 'zod';
import { accountStorage, stored } from '@/lib/storage';

const lastTap = stored(accountStorage, 'last-tap', z.object({ clientId: z.string(), seq: z.number() }));

/** The number is stored before it is used, so it rises across restarts of the app. */
export const numberTap: ControlParts['numberTap'] = () => {
  const { clientId, seq } = lastTap.read() ?? { clientId: uuid.v4(), seq: 0 };
  lastTap.write({ clientId, seq: seq + 1 });
  return { id: uuid.v4(), clientId, seq: seq + 1 };
};
