import type { BatchAnswer, BatchItem, BatchRequest, Command } from '@scent/core';
import type { Caller } from '../accounts/caller';
import type { Context } from '../fleet/context';
import type { Action, Item } from './accept-commands';
import type { Terms } from './submit-commands';
import { isoTime } from '@scent/core';
import { ApiError } from '../base/api-error';
import { commandsById, parsePayload } from '../db/command-queries';
import { viewMachine, viewMachines } from '../sharing/guarded-machines';
import { submitCommands, uniformAction } from './submit-commands';

// Requests in which each command has an id of its own, and which answer with whole machines.

type Batch = BatchRequest & Terms;

/** The commands that ask for the same are one action, in which a machine has at most one part. */
function itemsOf(commands: BatchItem[], now: number): Item[] {
  const latest = new Map<string, { action: Action; machineIds: Set<string> }>();
  const newAction = (command: BatchItem): Action => ({ ...uniformAction(command, now), hasIdPerMachine: true });
  return commands.map((command) => {
    const { id, machineId, type, payload } = command;
    const key = JSON.stringify([type, payload]);
    let group = latest.get(key);
    if (!group || group.machineIds.has(machineId))
      latest.set(key, group = { action: newAction(command), machineIds: new Set() });
    group.machineIds.add(machineId);
    return { id, machineId, action: group.action };
  });
}

export async function submitBatch(context: Context, caller: Caller, batch: Batch): Promise<BatchAnswer> {
  const items = itemsOf(batch.commands, context.clock.now());
  const accepted = await submitCommands(context, caller, { items, terms: batch });
  const commands = batch.commands.map(({ id, machineId, type, payload }, index): Command => {
    const { state, reason, createdAt } = accepted[index]!;
    return { id, machineId, type, payload, state, reason, createdAt: isoTime(createdAt) };
  });
  const machineIds = [...new Set(commands.map(({ machineId }) => machineId))];
  const view = () => viewMachines(context, caller, machineIds);
  return { commands, machines: await context.pacer.runIfLarge(caller.id, machineIds.length, view) };
}

const REFUSED_AT_ONCE = [
  'offline',
  'oil_empty',
  'expired',
  'ended',
  'unsupported',
  'outdated',
  'id_reused',
  'access_expired',
  'forbidden',
  'not_found',
] as const;

/** The single-command routes answer a refusal with its status instead of a failed command. */
export async function submitCommand(context: Context, caller: Caller, batch: Batch) {
  const { commands: [command], machines: [machine] } = await submitBatch(context, caller, batch);
  const refusal = REFUSED_AT_ONCE.find(code => code === command?.reason);
  if (refusal || !command)
    throw new ApiError(refusal ?? 'invalid');
  return { command, machine: machine ?? await viewMachine(context, caller, command.machineId) };
}

export async function getCommand(context: Context, caller: Caller, id: string) {
  const query = commandsById(context.db, { userId: caller.id, ids: [id], now: context.clock.now() });
  const row = await query.selectAll().limit(1).executeTakeFirst();
  if (!row)
    throw new ApiError('not_found');
  const { machineId, type, state, reason, createdAt } = row;
  const payload = parsePayload(row.payload)!;
  const command = { id, machineId, type, payload, state, reason: reason ?? undefined, createdAt: isoTime(createdAt) };
  return { command, machine: await viewMachine(context, caller, machineId) };
}
