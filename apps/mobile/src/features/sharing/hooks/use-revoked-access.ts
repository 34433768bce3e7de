import type { Revoked } from '../promised-access';
import { upcomingAccessSchema } from '@scent/core';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { accountStorage, stored } from '@/lib/storage';
import { useControl, useMachines } from '@/stores/machines/use-machines';
import { keyOf, reviewPromises } from '../promised-access';
import { useLeftOwners } from './use-sharing';

const saved = stored(accountStorage, 'promised-access', z.array(upcomingAccessSchema));

/** The first access that was to come and has been revoked, also while the app was closed, until it is dismissed. */
export function useRevokedAccess(): { revoked: Revoked | undefined; dismiss: () => void } {
  const control = useControl();
  const extras = useMachines(state => state.extras);
  const [earlier, setEarlier] = useState(() => saved.read() ?? []);
  const { promised = earlier, revoked = [] } = extras ? reviewPromises(earlier, extras, control.now()) : {};
  // What the guest gave up themselves is no news to them.
  const { data, isFetching } = useLeftOwners({ enabled: revoked.length > 0 });
  const leftIds = revoked.length > 0 && !isFetching ? data?.owners.map(({ ownerId }) => ownerId) : undefined;
  const givenUp = new Set(revoked.filter(({ ownerId }) => leftIds?.includes(ownerId)).map(keyOf));
  const kept = promised.filter(access => !givenUp.has(keyOf(access)));
  if (JSON.stringify(kept) !== JSON.stringify(earlier))
    setEarlier(kept);
  useEffect(() => saved.write(earlier), [earlier]);

  const first = leftIds && revoked[0];
  const dismiss = () => setEarlier(kept.filter(access => !first || keyOf(access) !== keyOf(first)));
  return { revoked: first, dismiss };
}
