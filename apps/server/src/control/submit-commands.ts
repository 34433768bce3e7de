import type { BatchAnswer, BatchItem, BatchRequest, Command, Outcome, Setting } from '@scent/core';
import type { Caller } from '../accounts/caller';
import type { CommandRow } from '../db/tables';
import type { Context } from '../fleet/context';
import type { Workspace } from '../fleet/workspace';
import type { Decision, Origin } from '../machine/commands';
import type { Access } from '../machine/view';
import type { NoAccess } from '../sharing/access';
import { COMMAND_LIFETIME_MS, isoTime, isSettled, SECOND } from '@scent/core';
import { ApiError } from '../base/api-error';
import { findCommands } from '../db/command-queries';
import { insertMany } from '../db/many';
import { failed } from '../machine/commands';
import { loadAccess, maySend } from '../sharing/access';
import { viewMachine, viewMachines } from '../sharing/guarded-machines';

export type Submission = BatchRequest & { waitMs?: number; signal?: AbortSignal };

type Asked = { item: BatchItem; origin: Origin };

function storedCommand({ id, machineId, type, state, ...row }: CommandRow): Command {
  const payload = JSON.parse(row.payload) as Command['payload'];
  return { id, machineId, type, payload, state, reason: row.reason ?? undefined, createdAt: isoTime(row.createdAt) };
}

function decide(workspace: Workspace, access: Access | NoAccess, { item, origin }: Asked): Decision {
  if (typeof access === 'string')
    return failed(access);
  if (!maySend(access, item.type))
    return failed('forbidden');
  const setting = { type: item.type, payload: item.payload } as Setting;
  const accessEndsAt = access.grant?.endsAt ?? Infinity;
  return workspace.apply(item.machineId, { type: 'command', id: item.id, setting, origin, accessEndsAt });
}

async function acceptAll(
  workspace: Workspace,
  caller: Caller,
  { items, origin }: { items: BatchItem[]; origin: Origin },
): Promise<Command[]> {
  const { tx, now } = workspace;
  const repeats = await findCommands(tx, caller.id, items.map(({ id }) => id));
  const known = new Map(repeats.map(row => [row.id, row]));
  const records = items.flatMap(item => workspace.find(item.machineId) ?? []);
  const accessTo = await loadAccess(tx, caller, { records, now });
  const createdAt = isoTime(now);
  const rows: CommandRow[] = [];

  const commands = items.map((item): Command => {
    const { id, machineId, type, payload } = item;
    const json = JSON.stringify(payload);
    const first = known.get(id);
    if (first?.machineId === machineId && first.type === type && first.payload === json)
      return storedCommand(first);
    const access = accessTo(workspace.find(machineId));
    const { state, reason } = first ? failed('id_reused') : decide(workspace, access, { item, origin });
    // Other refusals are stored, so that a late repeat of a tap that was rolled back can't go ahead.
    if (!first && reason !== 'expired' && reason !== 'not_found') {
      const userId = caller.id;
      rows.push({ userId, id, machineId, type, payload: json, state, reason: reason ?? null, createdAt: now });
    }
    return { id, machineId, type, payload, state, reason, createdAt };
  });
  await insertMany(tx, 'commands', { rows });
  return commands;
}

/** Every command from a client comes through here. One tap is a batch of one. */
export async function submitCommands(context: Context, caller: Caller, submission: Submission): Promise<BatchAnswer> {
  const { db, clock, fleet, feed } = context;
  const { commands: items, waitMs = 0, signal } = submission;
  const arrival = clock.now();
  const askedDeadline = submission.expiresAt ? Date.parse(submission.expiresAt) : Infinity;
  const origin: Origin = {
    userId: caller.id,
    clientId: submission.clientId ?? null,
    clientSeq: submission.seq ?? null,
    expiresAt: Math.min(arrival + COMMAND_LIFETIME_MS, askedDeadline),
  };
  const machineIds = [...new Set(items.map(item => item.machineId))];

  const heard = new Map<string, Pick<Outcome, 'state' | 'reason'>>();
  const watch = feed.watch({ signal, onOutcome: outcome => outcome.userId === caller.id && heard.set(outcome.id, outcome) });
  watch.follow(caller.id);
  try {
    const commands = await fleet.change(machineIds, workspace => acceptAll(workspace, caller, { items, origin }));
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
        // A notice from another server can be lost.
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
