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
import { grantView, isSameWindow, liveGrants, tellGuest, windowOf } from './grants';
import { hasDeclined } from './leaving';
import { changeOwned, resultsOf } from './many-machines';

const MAX_LIVE_PER_MACHINE = 200;
/** Ended ones count too, but make way for new ones. */
const MAX_PER_OWNER = 50_000;
const LIMIT_MESSAGE
  = `A machine can have ${MAX_LIVE_PER_MACHINE} current and future grants, and an account ${MAX_PER_OWNER}`;

type Terms = Omit<GrantRow, 'id' | 'machineId'>;

function termsOf(caller: Caller, request: GrantRequest, now: number): Terms {
  const window = windowOf(request);
  if (request.guestEmail === caller.email)
    throw invalid('guestEmail', 'This is your own address. Enter the guest\'s');
  const problem = grantEndProblem(window, now);
  if (problem)
    throw invalid('endsAt', problem);
  const canEditSchedule = flag(request.canEditSchedule);
  // A guest sees what happened since the start, so it can't lie before the grant was given.
  const startsAt = Math.max(window.startsAt, now);
  return { ...window, startsAt, ownerId: caller.id, guestEmail: request.guestEmail, canEditSchedule, revoked: 0 };
}

/** What the machines' grants so far say to these terms: which are given already, and which leave no room. */
async function compareWithGiven({ tx, now }: Workspace, machineIds: string[], terms: Terms) {
  const live = liveGrants(tx, now).where('machineId', 'in', keyList(tx, machineIds));
  const full = await live.select('machineId')
    .groupBy('machineId')
    .having(({ fn }) => fn.countAll(), '>=', MAX_LIVE_PER_MACHINE)
    .execute();
  const overlapping = await live.selectAll()
    .where('guestEmail', '=', terms.guestEmail)
    .where('startsAt', '<', terms.endsAt)
    .where('endsAt', '>', terms.startsAt)
    .execute();
  const conflicts: Refusals = new Map();
  full.forEach(({ machineId }) => conflicts.set(machineId, 'limit_reached'));
  overlapping.forEach(({ machineId }) => conflicts.set(machineId, 'grant_overlaps'));
  const given = overlapping
    .filter(grant => grant.canEditSchedule === terms.canEditSchedule && isSameWindow(grant, terms, now));
  given.forEach(({ machineId }) => conflicts.delete(machineId));
  return { given, conflicts };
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

/** Resolves with each machine's grant, or why it has none. A request that is repeated finds its grants given. */
async function share(context: Context, caller: Caller, request: ManyGrantsRequest) {
  const terms = termsOf(caller, request, context.clock.now());
  const grants = new Map<string, GrantRow>();
  const refusals = await changeOwned(context, { caller, machineIds: request.machineIds }, async (workspace, ids) => {
    if (await hasDeclined(workspace.tx, terms.guestEmail, caller.id))
      return new Map(ids.map(id => [id, 'declined']));
    const { given, conflicts } = await compareWithGiven(workspace, ids, terms);
    const settled = new Set([...conflicts.keys(), ...given.map(({ machineId }) => machineId)]);
    const rows = ids.filter(id => !settled.has(id)).map(machineId => ({ id: randomUUID(), machineId, ...terms }));
    const room = await makeRoom(workspace, caller.id, rows.length);
    rows.splice(room).forEach(({ machineId }) => conflicts.set(machineId, 'limit_reached'));
    await insertMany(workspace.tx, 'grants', { rows });
    [...given, ...rows].forEach(grant => grants.set(grant.machineId, grant));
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
