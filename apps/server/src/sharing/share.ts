import type { GrantRequest, ManyGrantsRequest, ManyResults } from '@scent/core';
import type { Caller } from '../accounts/caller';
import type { GrantRow } from '../db/tables';
import type { Context } from '../fleet/context';
import type { Workspace } from '../fleet/workspace';
import type { OwnedMachine } from './guarded-machines';
import type { Refusals } from './many-machines';
import { randomUUID } from 'node:crypto';
import { grantEndProblem } from '@scent/core';
import { findUserByEmail } from '../accounts/accounts';
import { ApiError, invalid } from '../base/api-error';
import { insertMany, keyList } from '../db/many';
import { flag } from '../db/tables';
import { grantView, liveGrants, tellGuest } from './grants';
import { changeOwned, resultsOf } from './many-machines';

const MAX_LIVE_PER_MACHINE = 200;
/** Ended ones count too, but make way for new ones. */
const MAX_PER_OWNER = 50_000;
const LIMIT_MESSAGE
  = `A machine can have ${MAX_LIVE_PER_MACHINE} current and future grants, and an account ${MAX_PER_OWNER}`;

type Terms = Omit<GrantRow, 'id' | 'machineId'>;

function termsOf(caller: Caller, request: GrantRequest, now: number): Terms {
  const window = { startsAt: Date.parse(request.startsAt), endsAt: Date.parse(request.endsAt) };
  if (request.guestEmail === caller.email)
    throw invalid('guestEmail', 'This is your own address. Enter the guest\'s');
  const problem = grantEndProblem(window, now);
  if (problem)
    throw invalid('endsAt', problem);
  const canEditSchedule = flag(request.canEditSchedule);
  return { ...window, ownerId: caller.id, guestEmail: request.guestEmail, canEditSchedule, revoked: 0 };
}

/** The machines whose grants so far leave no room for these terms. */
async function findConflicts({ tx, now }: Workspace, machineIds: string[], terms: Terms) {
  const live = liveGrants(tx, now).select('machineId').where('machineId', 'in', keyList(tx, machineIds));
  const full = await live.groupBy('machineId').having(({ fn }) => fn.countAll(), '>=', MAX_LIVE_PER_MACHINE).execute();
  const overlapping = await live.where('guestEmail', '=', terms.guestEmail)
    .where('startsAt', '<', terms.endsAt)
    .where('endsAt', '>', terms.startsAt)
    .execute();
  const conflicts: Refusals = new Map();
  full.forEach(({ machineId }) => conflicts.set(machineId, 'limit_reached'));
  overlapping.forEach(({ machineId }) => conflicts.set(machineId, 'grant_overlaps'));
  return conflicts;
}

/** Forgets the owner's grants that ended first, if new ones need their room. Resolves with how many of those fit. */
async function makeRoom({ tx, now }: Workspace, ownerId: string, needed: number): Promise<number> {
  const owned = tx.sql.selectFrom('grants').where('ownerId', '=', ownerId);
  const { count } = await owned.select(({ fn }) => fn.countAll<number>().as('count')).executeTakeFirstOrThrow();
  const excess = count + needed - MAX_PER_OWNER;
  if (excess <= 0)
    return needed;
  const ended = owned.select('id').where(row => row.or([row('revoked', '=', 1), row('endsAt', '<=', now)]));
  const { numDeletedRows } = await tx.sql.deleteFrom('grants')
    .where('id', 'in', ended.orderBy('endsAt').limit(excess))
    .executeTakeFirstOrThrow();
  return Math.max(0, needed - excess + Number(numDeletedRows));
}

/** Resolves with the grant that each machine was to get, and why some didn't. */
async function share(context: Context, caller: Caller, request: ManyGrantsRequest) {
  const { machineIds } = request;
  const terms = termsOf(caller, request, context.clock.now());
  const grants = new Map(machineIds.map(machineId => [machineId, { id: randomUUID(), machineId, ...terms }]));
  const refusals = await changeOwned(context, { caller, machineIds }, async (workspace, ownedIds) => {
    const conflicts = await findConflicts(workspace, ownedIds, terms);
    const rows = ownedIds.filter(id => !conflicts.has(id)).flatMap(id => grants.get(id) ?? []);
    const room = await makeRoom(workspace, caller.id, rows.length);
    rows.splice(room).forEach(({ machineId }) => conflicts.set(machineId, 'limit_reached'));
    await insertMany(workspace.tx, 'grants', { rows });
    return conflicts;
  });
  await tellGuest(context, request.guestEmail);
  return { grants, refusals };
}

export async function shareMachines(context: Context, caller: Caller, asked: ManyGrantsRequest): Promise<ManyResults> {
  return resultsOf(asked.machineIds, (await share(context, caller, asked)).refusals);
}

export async function shareMachine(context: Context, { caller, id }: OwnedMachine, asked: GrantRequest) {
  const { grants, refusals } = await share(context, caller, { ...asked, machineIds: [id] });
  const refusal = refusals.get(id);
  if (refusal)
    throw new ApiError(refusal, { message: refusal === 'limit_reached' ? LIMIT_MESSAGE : undefined });
  const guest = await findUserByEmail(context.db, asked.guestEmail);
  return grantView(grants.get(id)!, guest?.emailConfirmed ? guest.id : null, context.clock.now());
}
