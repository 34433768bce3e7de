import type { ActionAnswer, ActionRequest, ActionStanding, PutBackRequest } from '@scent/core';
import type { Caller } from '../accounts/caller';
import type { Context } from '../fleet/context';
import type { Action } from './accept-commands';
import type { MachineLists } from './machine-list';
import type { Terms } from './submit-commands';
import { createHash } from 'node:crypto';
import { SETTINGS } from '@scent/core';
import { ApiError, invalid } from '../base/api-error';
import { findAction } from '../db/action-queries';
import { partsOfAction } from '../db/command-queries';
import { acceptedAs } from './accept-commands';
import { listTagIn } from './list-tag';
import { putBackFor } from './put-back';
import { submitCommands, uniformAction } from './submit-commands';

// Requests that name one action and many machines, and are answered with only what has changed.

export type ActionContext = Context & { lists: MachineLists };

/** From what the client knows, so that each try and each server comes to the same id, and no user to another's. */
function actionIdOf(...parts: unknown[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 32);
}

async function carryOut(
  context: ActionContext,
  caller: Caller,
  { request, action }: { request: (ActionRequest | PutBackRequest) & Terms; action: Action },
): Promise<ActionAnswer> {
  const { id, machineIds, since, answered } = request;
  const items = machineIds.map(machineId => ({ id, machineId, action }));
  if (request.waitMs)
    context.lists.headStarts.give(caller.id, { machines: machineIds.length, answered });
  const accepted = await submitCommands(context, caller, { items, terms: request });
  const patches = await context.lists.patchesSince(caller, { machineIds, etag: listTagIn(since) });
  return {
    results: accepted.map(({ state, reason, order, before }, index) => (
      { state, reason, order, before, machine: patches.get(machineIds[index]!) ?? null }
    )),
  };
}

export async function submitAction(context: ActionContext, caller: Caller, request: ActionRequest & Terms) {
  const { id, joins, type, payload } = request;
  const putBack = joins ? await findAction(context.db, actionIdOf(caller.id, joins)) : undefined;
  const actionId = putBack?.type === type ? putBack.id : actionIdOf(caller.id, joins ?? id, type, payload);
  const cause = putBack?.id === actionId ? 'put_back' : null;
  return carryOut(context, caller, { request, action: { ...uniformAction(actionId, request), cause } });
}

function ownCommands({ db }: Context, caller: Caller, id: string) {
  return db.sql.selectFrom('commands').selectAll().where('id', '=', id).where('userId', '=', caller.id);
}

export async function submitPutBack(context: ActionContext, caller: Caller, request: PutBackRequest & Terms) {
  const own = await ownCommands(context, caller, request.action).limit(1).executeTakeFirst();
  const undone = await findAction(context.db, own?.actionId ?? request.action);
  if (!undone)
    throw new ApiError('not_found');
  if (undone.source !== 'user' || !SETTINGS[undone.type].canBePutBack)
    throw invalid('action', 'Only a user\'s change of power or level can be put back');

  const plan: Action['plan'] = async ({ tx, now }, machineIds) => {
    const parts = new Map((await partsOfAction(tx, undone.id, machineIds)).map(row => [row.machineId, row]));
    return (machine, access) => putBackFor({ action: undone, part: parts.get(machine.id), machine, access }, now);
  };
  const action: Action = { id: actionIdOf(caller.id, request.id), type: undone.type, cause: 'put_back', plan };
  return carryOut(context, caller, { request, action });
}

/** What the server has of one of the caller's own requests. It has nothing of one that never arrived. */
export async function actionStanding(context: Context, caller: Caller, id: string): Promise<ActionStanding> {
  const rows = await ownCommands(context, caller, id).execute();
  return {
    results: rows.map((row) => {
      const { state, reason, order, before } = acceptedAs(row);
      return { machineId: row.machineId, state, reason, order, before };
    }),
  };
}
