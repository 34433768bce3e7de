import type { ActionAnswer, ActionRequest, ActionStanding, PutBackRequest } from '@scent/core';
import type { Caller } from '../accounts/caller';
import type { Context } from '../fleet/context';
import type { Action } from './accept-commands';
import type { MachineLists } from './machine-list';
import type { Terms } from './submit-commands';
import { SETTINGS } from '@scent/core';
import { ApiError, invalid } from '../base/api-error';
import { findActions } from '../db/action-queries';
import { commandsById } from '../db/command-queries';
import { newTimeId } from '../db/time-ids';
import { acceptedAs } from './accept-commands';
import { listTagIn } from './list-tag';
import { planPutBack } from './put-back';
import { actionsNamed } from './requests';
import { submitCommands, uniformAction } from './submit-commands';

// Requests that name one action and many machines, and are answered with only what has changed.

export type ActionContext = Context & { lists: MachineLists };

async function carryOut(
  context: ActionContext,
  caller: Caller,
  { request, action }: { request: (ActionRequest | PutBackRequest) & Terms; action: Action },
): Promise<ActionAnswer> {
  const { id, machineIds, since } = request;
  const items = machineIds.map(machineId => ({ id, machineId, action }));
  const accepted = await submitCommands(context, caller, { items, terms: request });
  const patches = await context.lists.patchesSince(caller, { machineIds, etag: listTagIn(since) });
  return {
    results: accepted.map(({ state, reason, order, before }, index) => (
      { state, reason, order, before, machine: patches.get(machineIds[index]!) ?? null }
    )),
  };
}

export async function submitAction(context: ActionContext, caller: Caller, request: ActionRequest & Terms) {
  const action = { ...uniformAction(request, context.clock.now()), joins: request.joins };
  return carryOut(context, caller, { request, action });
}

export async function submitPutBack(context: ActionContext, caller: Caller, request: PutBackRequest & Terms) {
  const { db, clock } = context;
  const { joins, includeChanged = false } = request;
  const now = clock.now();
  const named = await actionsNamed(db, { userId: caller.id, id: request.action, now });
  const actions = await findActions(db, named);
  actions.sort((left, right) => named.indexOf(left.id) - named.indexOf(right.id));
  const undone = actions[0];
  if (!undone)
    throw new ApiError('not_found');
  if (undone.source !== 'user' || !SETTINGS[undone.type].canBePutBack)
    throw invalid('action', 'Only a user\'s change of power, level or timer can be put back');

  const action: Action = {
    id: newTimeId(now),
    type: undone.type,
    cause: 'put_back',
    content: `put_back ${request.action} ${includeChanged}`,
    joins,
    plan: (workspace, machineIds) => planPutBack(workspace, machineIds, { actions, includeChanged }),
  };
  return carryOut(context, caller, { request, action });
}

/** What the server has of one of the caller's own requests. It has nothing of one that never arrived. */
export async function actionStanding({ db }: Context, caller: Caller, id: string): Promise<ActionStanding> {
  const rows = await commandsById(db, { userId: caller.id, ids: [id] }).selectAll().execute();
  return {
    results: rows.map((row) => {
      const { state, reason, order, before } = acceptedAs(row);
      return { machineId: row.machineId, state, reason, order, before };
    }),
  };
}
