import type { Grant, GrantRequest, ManyGrantsRequest, ManyResults } from '@scent/core';
import type { Caller } from '../accounts/caller';
import type { GrantRow } from '../db/tables';
import type { Context } from '../fleet/context';
import type { Workspace } from '../fleet/workspace';
import type { NoAccess } from './access';
import type { OwnedMachine } from './guarded-machines';
import { randomUUID } from 'node:crypto';
import { grantEndProblem } from '@scent/core';
import { findUserByEmail } from '../accounts/accounts';
import { ApiError, invalid } from '../base/api-error';
import { insertMany, keyList } from '../db/many';
import { flag } from '../db/tables';
import { loadAccess, mayManage } from './access';
import { grantView, liveGrants, tellGuest } from './grants';

const MAX_LIVE_PER_MACHINE = 200;
/** Ended ones count too, but make way for new ones. */
const MAX_PER_OWNER = 50_000;

type Terms = Omit<GrantRow, 'id' | 'machineId'>;
type Refused = NoAccess | 'forbidden' | 'grant_overlaps' | 'limit_reached';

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
  const conflicts = new Map<string, Refused>();
  full.forEach(({ machineId }) => conflicts.set(machineId, 'limit_reached'));
  overlapping.forEach(({ machineId }) => conflicts.set(machineId, 'grant_overlaps'));
  return conflicts;
}

/** Keeps an owner's grants within their limit, by forgetting those that ended first. */
async function makeRoom({ tx, now }: Workspace, ownerId: string, needed: number): Promise<void> {
  const owned = tx.sql.selectFrom('grants').where('ownerId', '=', ownerId);
  const { count } = await owned.select(({ fn }) => fn.countAll<number>().as('count')).executeTakeFirstOrThrow();
  const excess = count + needed - MAX_PER_OWNER;
  if (excess <= 0)
    return;
  const ended = owned.select('id').where(row => row.or([row('revoked', '=', 1), row('endsAt', '<=', now)]));
  const forgotten = await tx.sql.deleteFrom('grants')
    .where('id', 'in', ended.orderBy('endsAt').limit(excess))
    .executeTakeFirstOrThrow();
  if (forgotten.numDeletedRows < excess) {
    const message = `Guest access can be given at most ${MAX_PER_OWNER} times at once, counting each machine`;
    throw new ApiError('limit_reached', { message });
  }
}

/** For each machine, in order, its new grant or why it has none. */
async function share(context: Context, caller: Caller, request: ManyGrantsRequest): Promise<(GrantRow | Refused)[]> {
  const { machineIds } = request;
  const outcomes = await context.fleet.change(machineIds, async (workspace) => {
    const { tx, now } = workspace;
    const terms = termsOf(caller, request, now);
    const accessTo = await loadAccess(tx, caller, { records: machineIds.flatMap(id => workspace.find(id) ?? []), now });
    const conflicts = await findConflicts(workspace, machineIds, terms);
    const decided = machineIds.map((machineId): GrantRow | Refused => {
      const access = accessTo(workspace.find(machineId));
      if (typeof access === 'string')
        return access;
      return mayManage(access) ? conflicts.get(machineId) ?? { id: randomUUID(), machineId, ...terms } : 'forbidden';
    });
    const rows = decided.filter(outcome => typeof outcome !== 'string');
    await makeRoom(workspace, caller.id, rows.length);
    await insertMany(tx, 'grants', { rows });
    return decided;
  });
  await tellGuest(context, request.guestEmail);
  return outcomes;
}

export async function shareMachines(
  context: Context,
  caller: Caller,
  request: ManyGrantsRequest,
): Promise<ManyResults> {
  const outcomes = await share(context, caller, request);
  const results = request.machineIds.map((machineId, index) => {
    const outcome = outcomes[index];
    return typeof outcome === 'string' ? { machineId, ok: false, reason: outcome } : { machineId, ok: true };
  });
  return { results };
}

export async function shareMachine(context: Context, machine: OwnedMachine, request: GrantRequest): Promise<Grant> {
  const [outcome = 'not_found'] = await share(context, machine.caller, { ...request, machineIds: [machine.id] });
  if (outcome === 'limit_reached')
    throw new ApiError(outcome, { message: `A machine can have at most ${MAX_LIVE_PER_MACHINE} guests` });
  if (typeof outcome === 'string')
    throw new ApiError(outcome);
  const guest = await findUserByEmail(context.db, outcome.guestEmail);
  return grantView(outcome, guest?.emailConfirmed ? guest.id : null, context.clock.now());
}
