import type { GuestExtension } from '@scent/core';
import type { Caller } from '../accounts/caller';
import type { GrantRow } from '../db/tables';
import type { Context } from '../fleet/context';
import type { Workspace } from '../fleet/workspace';
import { addTo, grantEndProblem } from '@scent/core';
import { findUserByEmail } from '../accounts/accounts';
import { ApiError, invalid } from '../base/api-error';
import { keyList } from '../db/many';
import { isSameWindow, liveGrants, revokeIn, tellGuest, windowOf } from './grants';

// Changes to all that one owner shares with one guest.

/** The caller is one of the two, and the work takes their turn. */
type Parties = { caller: Caller; ownerId: string; guestEmail: string };
type Pay = (machines: number) => Promise<void>;
type Span = Pick<GrantRow, 'id' | 'machineId' | 'startsAt' | 'endsAt'>;

/** The guest's current and future windows on each machine, earliest first. */
function byMachine<Grant extends Span>(grants: Grant[]): Map<string, Grant[]> {
  const windows = new Map<string, Grant[]>();
  for (const grant of grants.sort((left, right) => left.endsAt - right.endsAt))
    addTo(windows, grant.machineId, grant);
  return windows;
}

function grantsBetween({ tx, now }: Pick<Workspace, 'tx' | 'now'>, { ownerId, guestEmail }: Parties) {
  return liveGrants(tx, now).where('ownerId', '=', ownerId).where('guestEmail', '=', guestEmail);
}

async function readWindows({ db, clock }: Context, parties: Parties): Promise<Map<string, Span[]>> {
  const grants = grantsBetween({ tx: db, now: clock.now() }, parties);
  return byMachine(await grants.select(['id', 'machineId', 'startsAt', 'endsAt']).execute());
}

/** Runs a job on the guest's current and future grants, for a slice of the machines at a time. */
async function changeGrants(
  context: Context,
  { machineIds, ...parties }: Parties & { machineIds: string[] },
  run: (workspace: Workspace, grants: GrantRow[]) => Promise<void>,
): Promise<void> {
  const work = { account: parties.caller.id, items: machineIds, machineIdOf: (id: string) => id };
  const finished = await context.fleet.changeInSlices(work, async (workspace, ids) => {
    const freeIds = ids.filter(id => !workspace.isLocked(id));
    const grants = grantsBetween(workspace, parties).where('machineId', 'in', keyList(workspace.tx, freeIds));
    await run(workspace, await grants.selectAll().execute());
    return freeIds.length === ids.length;
  });
  await tellGuest(context, parties.guestEmail);
  // The other machines are done, and asking again does no harm.
  if (finished.includes(false))
    throw new ApiError('unavailable');
}

/** Also what was still to come. It is never refused for the work that it takes, as each grant can end only once. */
export async function revokeGuest(context: Context, parties: Parties): Promise<void> {
  const machineIds = [...(await readWindows(context, parties)).keys()];
  await changeGrants(context, { ...parties, machineIds }, (workspace, grants) => (
    revokeIn(workspace, parties.guestEmail, grants)
  ));
}

/** A window's new end. It stops where the machine's next window starts, so that no two overlap. */
const reach = (next: Span | undefined, endsAt: number) => Math.min(endsAt, next?.startsAt ?? Infinity);

/** Those of one machine's windows that must grow for the chosen one to last until the new end. */
function lengthened(windows: Span[], extension: GuestExtension, now: number): Span[] {
  const { window, endsAt } = extension;
  const chosen = window ? windows.findIndex(grant => isSameWindow(grant, windowOf(window), now)) : windows.length - 1;
  return windows.flatMap((grant, index) => {
    const newEnd = reach(windows[index + 1], Date.parse(endsAt));
    return chosen >= 0 && index >= chosen && newEnd > grant.endsAt ? [{ ...grant, endsAt: newEnd }] : [];
  });
}

/** Whether one machine's windows are as this extension leaves them. */
function isExtended(windows: Span[], { window, endsAt }: GuestExtension, now: number): boolean {
  return windows.some((grant, index) => {
    const startsAt = window ? Date.parse(window.startsAt) : grant.startsAt;
    const next = windows[index + 1];
    return (window ?? !next) && isSameWindow(grant, { startsAt, endsAt: reach(next, Date.parse(endsAt)) }, now);
  });
}

async function extendIn(workspace: Workspace, grants: GrantRow[], extension: GuestExtension): Promise<void> {
  const { tx, now } = workspace;
  const extended = [...byMachine(grants).values()].flatMap(windows => lengthened(windows, extension, now));
  const idsByEnd = new Map<number, string[]>();
  extended.forEach(({ id, endsAt }) => addTo(idsByEnd, endsAt, id));
  for (const [endsAt, ids] of idsByEnd)
    await tx.sql.updateTable('grants').set({ endsAt }).where('id', 'in', keyList(tx, ids)).execute();

  const guest = await findUserByEmail(tx, extension.guestEmail);
  for (const { machineId, startsAt, endsAt } of extended) {
    if (guest && startsAt <= now)
      workspace.apply(machineId, { type: 'extendAccess', userId: guest.id, endsAt });
  }
}

/** Lengthens the chosen window, or else the last one on each machine. It never shortens one. */
export async function extendGuest(context: Context, extension: Parties & GuestExtension, pay: Pay): Promise<void> {
  const { window } = extension;
  const machines = await readWindows(context, extension);
  if (machines.size === 0)
    throw new ApiError('not_found', { message: 'This guest\'s access has ended. Share the machines again' });
  await pay(machines.size);

  const now = context.clock.now();
  const endsAt = Date.parse(extension.endsAt);
  const tooEarly = invalid('endsAt', 'The new end must be after the present one');
  if (window && endsAt < Date.parse(window.endsAt))
    throw tooEarly;
  const machineIds = [...machines].flatMap(([id, windows]) => (lengthened(windows, extension, now)[0] ? [id] : []));
  if (machineIds.length === 0) {
    // A request that is repeated finds its work done.
    if ([...machines.values()].some(windows => isExtended(windows, extension, now)))
      return;
    throw window ? new ApiError('outdated', { message: 'This access has ended, or was changed meanwhile' }) : tooEarly;
  }
  const problem = grantEndProblem({ startsAt: now, endsAt }, now);
  if (problem)
    throw invalid('endsAt', problem);
  await changeGrants(context, { ...extension, machineIds }, (workspace, grants) => (
    extendIn(workspace, grants, extension)
  ));
}
