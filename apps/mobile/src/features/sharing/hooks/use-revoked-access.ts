import type { Revoked } from '../promised-access';
import { upcomingAccessSchema } from '@scent/core';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { accountStorage, stored } from '@/lib/storage';
import { useControl, useMachines } from '@/stores/machines/use-machines';
import { keyOf, reviewPromises } from '../promised-access';

const saved = stored(accountStorage, 'promised-access', z.array(upcomingAccessSchema));

/** The first access that was to come and has been revoked, also while the app was closed, until it is dismissed. */
export function useRevokedAccess(): { revoked: Revoked | undefined; dismiss: () => void } {
  const control = useControl();
  const extras = useMachines(state => state.extras);
  const [earlier, setEarlier] = useState(() => saved.read() ?? []);
  const { promised = earlier, revoked = [] } = extras ? reviewPromises(earlier, extras, control.now()) : {};
  if (JSON.stringify(promised) !== JSON.stringify(earlier))
    setEarlier(promised);
  useEffect(() => saved.write(earlier), [earlier]);
  const [first] = revoked;
  const dismiss = () => setEarlier(promised.filter(access => !first || keyOf(access) !== keyOf(first)));
  return { revoked: first, dismiss };
}
