import type { BatchAnswer, BatchItem, BatchRequest, Command, Outcome } from '@scent/core';
import type { Caller } from '../accounts/caller';
import type { CommandRow } from '../db/tables';
import type { Tap } from '../features/commands/accept-command';
import type { Turn } from '../features/machines/turn';
import type { Context } from '../fleet/context';
import { COMMAND_LIFETIME_MS, isoTime, isSettled, SECOND } from '@scent/core';
import { ApiError } from '../base/api-error';
import { findCommands, insertCommands } from '../db/command-queries';
import { acceptCommand } from '../features/commands/accept-command';
import { loadAccess, viewMachine, viewMachines } from '../sharing/access';

const FIRST_PART = 25;
const PART_GROWTH = 3;

export type Submission = BatchRequest & { waitMs?: number; signal?: AbortSignal };

function storedCommand({ id, machineId, type, payload, state, reason, createdAt }: CommandRow): Command {
  return { id, machineId, type, payload: JSON.parse(payload) as Command['payload'], state, reason: reason ?? undefined, createdAt: isoTime(createdAt) };
}

async function acceptAll(turn: Turn, caller: Caller, { items, tap }: { items: BatchItem[]; tap: Tap }): Promise<Command[]> {
  const known = new Map((await findCommands(turn.tx, caller.id, items.map(({ id }) => id))).map(row => [row.id, row]));
  const accessTo = await loadAccess(turn.tx, caller, { records: items.flatMap(item => turn.machines.get(item.machineId) ?? []), now: turn.now });
  const createdAt = isoTime(turn.now);
  const rows: CommandRow[] = [];

  const commands = items.map((item): Command => {
    const { id, machineId, type, payload } = item;
    const payloadJson = JSON.stringify(payload);
    const first = known.get(id);
    if (first?.machineId === machineId && first.type === type && first.payload === payloadJson)
      return storedCommand(first);
    const { state, reason } = first
      ? { state: 'failed', reason: 'id_reused' } as const
      : acceptCommand(turn, tap, { item, access: accessTo(turn.machines.get(machineId)) });
    // Other refusals are stored, so that a late repeat of a tap that was rolled back can't go ahead.
    if (!first && reason !== 'expired' && reason !== 'not_found')
      rows.push({ userId: caller.id, id, machineId, type, payload: payloadJson, state, reason, createdAt: turn.now });
    return { id, machineId, type, payload, state, reason: reason ?? undefined, createdAt };
  });
  await insertCommands(turn.tx, rows);
  return commands;
}

/**
 * A large batch is stored in parts, so that the first machines act while the rest is being stored.
 * They grow, as each costs a sync to disk.
 */
function inParts(items: BatchItem[], size = FIRST_PART): BatchItem[][] {
  return items.length <= size ? [items] : [items.slice(0, size), ...inParts(items.slice(size), size * PART_GROWTH)];
}

/** Every command from a client comes through here. One tap is a batch of one. */
export async function submitCommands(context: Context, caller: Caller, submission: Submission): Promise<BatchAnswer> {
  const { db, clock, fleet, feed } = context;
  const { commands: items, waitMs = 0, signal } = submission;
  const arrival = clock.now();
  const tap: Tap = {
    userId: caller.id,
    clientId: submission.clientId ?? null,
    clientSeq: submission.seq ?? null,
    expiresAt: Math.min(arrival + COMMAND_LIFETIME_MS, submission.expiresAt ? Date.parse(submission.expiresAt) : Infinity),
  };
  const machineIds = [...new Set(items.map(item => item.machineId))];

  const heard = new Map<string, Pick<Outcome, 'state' | 'reason'>>();
  const watch = feed.watch({ signal, onOutcome: outcome => outcome.userId === caller.id && heard.set(outcome.id, outcome) });
  watch.follow(caller.id);
  try {
    const parts = inParts(items);
    const commands = (await Promise.all(parts.map(part => fleet.change(
      part.map(item => item.machineId),
      turn => acceptAll(turn, caller, { items: part, tap }),
      { endsTurn: parts.length > 1 },
    )))).flat();
    const stillOpen = (command: Command) => {
      const outcome = isSettled(command) ? undefined : heard.get(command.id);
      if (outcome) {
        command.state = outcome.state;
        command.reason = outcome.reason;
      }
      return !isSettled(command);
    };

    let open = commands.filter(stillOpen);
    let recheckAt = arrival + SECOND;
    while (open.length > 0 && clock.now() < arrival + waitMs && !watch.ended()) {
      await watch.next(Math.min(arrival + waitMs, recheckAt));
      if (clock.now() >= recheckAt) {
        // News from another server can be lost.
        recheckAt = clock.now() + SECOND;
        for (const { id, state, reason } of await findCommands(db, caller.id, open.map(command => command.id))) {
          if (isSettled({ state }))
            heard.set(id, { state, reason: reason ?? undefined });
        }
      }
      open = open.filter(stillOpen);
    }
    return { commands, machines: await viewMachines(context, caller, machineIds) };
  }
  finally {
    watch.close();
  }
}

const REFUSED_AT_ONCE = ['offline', 'oil_empty', 'expired', 'id_reused', 'access_expired', 'forbidden', 'not_found'] as const;

/** The single-command routes answer a refusal with its status instead of a failed command. */
export async function submitCommand(context: Context, caller: Caller, submission: Submission) {
  const { commands: [command], machines: [machine] } = await submitCommands(context, caller, submission);
  const refusal = REFUSED_AT_ONCE.find(code => code === command?.reason);
  if (refusal || !command)
    throw new ApiError(refusal ?? 'invalid');
  return { command, machine: machine ?? await viewMachine(context, caller, command.machineId) };
}

export async function getCommand(context: Context, caller: Caller, id: string) {
  const [row] = await findCommands(context.db, caller.id, [id]);
  if (!row)
    throw new ApiError('not_found');
  return { command: storedCommand(row), machine: await viewMachine(context, caller, row.machineId) };
}
