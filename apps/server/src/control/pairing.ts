import type { Machine, MachineRegistration } from '@scent/core';
import type { Caller } from '../accounts/caller';
import type { Database } from '../db/database';
import type { Context } from '../fleet/context';
import { MINUTE, serialOf } from '@scent/core';
import { ApiError, invalid } from '../base/api-error';
import { hashOf, newSecret } from '../base/secrets';
import { knownTimeZone } from '../base/time-zones';
import { findBySerial } from '../fleet/machine-store';
import { belongsToAnother } from '../machine/ownership';
import { viewMachine } from '../sharing/guarded-machines';

const MAX_MACHINES_PER_ACCOUNT = 5000;
const CLAIM_LIFETIME_MS = 10 * MINUTE;

export async function issueClaim(
  { db, clock }: Context,
  caller: Caller,
  { serial, secret }: { serial: string; secret: string },
): Promise<string> {
  if (serialOf(secret) !== serial)
    throw invalid('secret', 'It does not belong to this serial');
  const known = await findBySerial(db, serial);
  if (known && belongsToAnother(known, caller.id))
    throw new ApiError('owned_by_other');
  const claim = newSecret();
  const expiresAt = clock.now() + CLAIM_LIFETIME_MS;
  await db.sql.insertInto('claims').values({ hash: hashOf(claim), serial, userId: caller.id, expiresAt }).execute();
  return claim;
}

async function requireRoomForMachine(db: Database, caller: Caller): Promise<void> {
  const { owned } = await db.sql.selectFrom('machines')
    .select(({ fn }) => fn.countAll<number>().as('owned'))
    .where('ownerId', '=', caller.id)
    .executeTakeFirstOrThrow();
  const message = `An account can have at most ${MAX_MACHINES_PER_ACCOUNT} machines`;
  if (owned >= MAX_MACHINES_PER_ACCOUNT)
    throw new ApiError('limit_reached', { message });
}

export async function registerMachine(context: Context, caller: Caller, asked: MachineRegistration): Promise<Machine> {
  const timeZone = knownTimeZone(asked.timeZone);
  const claimHash = asked.claim && hashOf(asked.claim);
  const known = await findBySerial(context.db, asked.serial);
  if (!known)
    throw new ApiError('not_joined');

  await context.fleet.change([known.id], async (workspace) => {
    const before = workspace.find(known.id);
    if (!before)
      throw new ApiError('not_joined');
    workspace.apply(known.id, { type: 'register', userId: caller.id, timeZone, claimHash });
    if (before.ownerId === null)
      await requireRoomForMachine(workspace.tx, caller);
  });
  return viewMachine(context, caller, known.id);
}
