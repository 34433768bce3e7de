import type { Machine, MachineRegistration } from '@scent/core';
import type { Caller } from '../accounts/caller';
import type { MachineRecord } from '../features/machines/machine-record';
import type { Context } from '../fleet/context';
import { MINUTE, serialOf } from '@scent/core';
import { ApiError, invalid } from '../base/api-error';
import { hashOf, newSecret } from '../base/secrets';
import { knownTimeZone } from '../base/time-zones';
import { owe } from '../features/commands/own-commands';
import { refreshOffset } from '../features/local-time/machine-time';
import { fullBottle, isRemoved } from '../features/machines/machine-record';
import { machineView } from '../features/machines/machine-view';
import { findBySerial } from '../fleet/machine-store';
import { OWNER } from '../sharing/access';

const MAX_MACHINES_PER_ACCOUNT = 5000;
const CLAIM_LIFETIME_MS = 10 * MINUTE;

function refuseIfForeign(record: MachineRecord | undefined, caller: Caller): void {
  if (record?.ownerId && record.ownerId !== caller.id)
    throw new ApiError('owned_by_other');
}

export async function issueClaim({ db, clock }: Context, caller: Caller, { serial, secret }: { serial: string; secret: string }): Promise<string> {
  if (serialOf(secret) !== serial)
    throw invalid('secret', 'It does not belong to this serial');
  refuseIfForeign(await findBySerial(db, serial), caller);
  const claim = newSecret();
  await db.sql.insertInto('claims').values({ hash: hashOf(claim), serial, userId: caller.id, expiresAt: clock.now() + CLAIM_LIFETIME_MS }).execute();
  return claim;
}

/** Makes a machine that has joined under the caller's claim theirs. If it already is, nothing changes. */
export async function registerMachine({ db, fleet }: Context, caller: Caller, request: MachineRegistration): Promise<Machine> {
  const timeZone = knownTimeZone(request.timeZone);
  const known = await findBySerial(db, request.serial);
  if (!known)
    throw new ApiError('not_joined');

  const registered = await fleet.change([known.id], async ({ tx, now, machines }) => {
    const record = machines.get(known.id);
    refuseIfForeign(record, caller);
    const underClaim = record?.claim.userId === caller.id && (!request.claim || hashOf(request.claim) === record.claim.hash);
    if (!record || !underClaim || record.boot < 0 || isRemoved(record))
      throw new ApiError('not_joined');
    if (record.ownerId)
      return record;

    const { owned } = await tx.sql.selectFrom('machines').select(({ fn }) => fn.countAll<number>().as('owned')).where('ownerId', '=', caller.id).executeTakeFirstOrThrow();
    if (owned >= MAX_MACHINES_PER_ACCOUNT)
      throw new ApiError('limit_reached', { message: `An account can have at most ${MAX_MACHINES_PER_ACCOUNT} machines` });
    record.ownerId = caller.id;
    record.createdAt = now;
    record.timeZone = timeZone;
    record.oil = { ...fullBottle(now), rate: record.oil.rate, totals: record.oil.totals };
    refreshOffset(record, now);
    owe(record, 'time');
    return record;
  });
  return machineView(registered, OWNER);
}
