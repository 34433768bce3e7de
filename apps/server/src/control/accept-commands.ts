import type { CommandResult, PutBackSkip, Setting, SettingType } from '@scent/core';
import type { Caller } from '../accounts/caller';
import type { ActionRow, CommandRow } from '../db/tables';
import type { Workspace } from '../fleet/workspace';
import type { Decision, Origin } from '../machine/commands';
import type { MachineRecord } from '../machine/record';
import type { Access } from '../machine/view';
import type { AccessLookup } from '../sharing/access';
import { addTo } from '@scent/core';
import { sql } from 'kysely';
import { PairMap } from '../base/pair-map';
import { saveActions } from '../db/action-queries';
import { commandsById, partsOfAction, retireParts } from '../db/command-queries';
import { insertMany, keyList } from '../db/many';
import { failed } from '../machine/commands';
import { loadAccess, maySend } from '../sharing/access';

/** Says, inside the transaction, what to ask of each machine. */
export type Plan = (machine: MachineRecord, access: Access) => Setting | PutBackSkip;

/** One tap on any number of machines. */
export type Action = {
  id: string;
  type: SettingType;
  cause: 'put_back' | null;
  plan: (workspace: Workspace, machineIds: string[]) => Plan | Promise<Plan>;
  /** What it asks, as JSON, if that is the same for every machine. */
  payload?: string;
  /** Nothing of it can be stored yet. */
  isNew?: boolean;
};

export type Item = { id: string; machineId: string; action: Action };
export type Accepted = CommandResult & { createdAt: number };

export function acceptedAs({ state, reason, order, before, createdAt }: CommandRow): Accepted {
  const known = before === null ? null : JSON.parse(before) as Record<string, unknown>;
  return { state, reason: reason ?? undefined, createdAt, ...(order !== null && { order, before: known }) };
}

type Earlier = { repeats: PairMap<string, string, CommandRow>; takenIds: Set<string> };

async function commandsWithIdsOf({ tx, now }: Workspace, userId: string, items: Item[]): Promise<CommandRow[]> {
  const ids = [...new Set(items.map(({ id }) => id))];
  const withIds = commandsById(tx, { userId, ids, now });
  if (ids.length > 1)
    return withIds.execute();
  // An action's one id has a row for each machine of its earlier slices, and any of them tells whose id it is.
  const any = await withIds.limit(sql.lit(1)).executeTakeFirst();
  if (!any)
    return [];
  const machineIds = keyList(tx, items.map(({ machineId }) => machineId));
  return [any, ...await withIds.where('machineId', 'in', machineIds).execute()];
}

/** The commands that are repeated here, and the ids that other actions have used. */
async function findEarlier(workspace: Workspace, userId: string, items: Item[]): Promise<Earlier> {
  const actionIds = new Set(items.map(({ action }) => action.id));
  const earlier: Earlier = { repeats: new PairMap(), takenIds: new Set() };
  for (const row of await commandsWithIdsOf(workspace, userId, items)) {
    earlier.repeats.set(row.id, row.machineId, row);
    if (!actionIds.has(row.actionId))
      earlier.takenIds.add(row.id);
  }
  return earlier;
}

type Decided = { machine: MachineRecord; decision: Decision; setting?: Setting };

/** Decides on the commands of one request, and gathers what is to be stored of them. */
class Acceptance {
  readonly commands: CommandRow[] = [];
  readonly actions = new PairMap<string, string, ActionRow>();

  constructor(
    private readonly workspace: Workspace,
    private readonly origin: Origin,
    private readonly accessTo: AccessLookup,
  ) {}

  /** `earlier` is the machine's part in the action so far. */
  accept(item: Item, plan: Plan, earlier: CommandRow | undefined): Accepted {
    const machine = this.workspace.find(item.machineId);
    const access = this.accessTo(machine);
    if (!machine || access === 'not_found')
      return { ...failed('not_found'), createdAt: this.workspace.now };
    if (access === 'access_expired')
      return this.conclude(item, { machine, decision: failed(access) });
    // Nothing is stored, so the client's next repeat may find the machine free.
    if (this.workspace.isLocked(machine.id))
      return this.conclude(item, { machine, decision: failed('expired') });
    const setting = plan(machine, access);
    if (typeof setting === 'string')
      return this.conclude(item, { machine, decision: failed(setting) });
    return this.conclude(item, { machine, setting, decision: this.decide(item, { setting, access, earlier }) });
  }

  private conclude(item: Item, decided: Decided): Accepted {
    const { state, reason, order, before } = decided.decision;
    // Other refusals are stored, so that a late repeat of a tap that was rolled back can't go ahead.
    if (reason !== 'expired')
      this.store(item, decided);
    return { state, reason, order, before, createdAt: this.workspace.now };
  }

  private decide(
    { id, machineId, action }: Item,
    { setting, access, earlier }: { setting: Setting; access: Access; earlier: CommandRow | undefined },
  ): Decision {
    if (!maySend(access, setting))
      return failed('forbidden');
    return this.workspace.apply(machineId, {
      type: 'command',
      id,
      actionId: action.id,
      setting,
      origin: this.origin,
      accessEndsAt: access.grant?.endsAt ?? Infinity,
      firstBefore: earlier && acceptedAs(earlier).before,
    });
  }

  private store({ id, machineId, action }: Item, { machine, decision, setting }: Decided): void {
    const { userId } = this.origin;
    const { now } = this.workspace;
    const { state, reason = null, order = null, result = null, before } = decision;
    const { type, cause } = action;
    const payload = action.payload ?? JSON.stringify(setting?.payload ?? {});
    this.commands.push({
      userId,
      id,
      machineId,
      actionId: action.id,
      type,
      payload,
      before: before ? JSON.stringify(before) : null,
      order,
      state,
      reason,
      result,
      createdAt: now,
    });

    // What was turned away is in no owner's activity.
    const ownerId = result === null ? '' : machine.ownerId ?? '';
    const { place } = machine;
    const identity = { id: action.id, ownerId, userId, source: 'user' } as const;
    const row = this.actions.get(action.id, ownerId)
      ?? { ...identity, cause, type, payload, place, size: 0, startedAt: now, at: now };
    this.actions.set(action.id, ownerId, row);
    row.size++;
    row.place = row.place === place ? place : null;
    row.payload = row.payload === payload ? payload : '{}';
  }
}

function isRepeatOf({ action }: Item, row: CommandRow): boolean {
  return row.actionId === action.id || (row.type === action.type && row.payload === action.payload);
}

/** The inside of a request's transaction. Every command from a client is decided here. */
export async function acceptCommands(
  workspace: Workspace,
  caller: Caller,
  { items, origin }: { items: Item[]; origin: Origin },
): Promise<Accepted[]> {
  const { tx, now } = workspace;
  const { repeats, takenIds } = await findEarlier(workspace, caller.id, items);
  const records = workspace.findAll(items.map(({ machineId }) => machineId));
  const acceptance = new Acceptance(workspace, origin, await loadAccess(tx, caller, { records, now }));

  const machinesOf = new Map<Action, string[]>();
  for (const { action, machineId } of items)
    addTo(machinesOf, action, machineId);
  const prepared = new Map<Action, { plan: Plan; parts: Map<string, CommandRow>; retried: string[] }>();
  for (const [action, machineIds] of machinesOf) {
    const rows = action.isNew ? [] : await partsOfAction(tx, action.id, machineIds);
    const parts = new Map(rows.map(row => [row.machineId, row]));
    prepared.set(action, { plan: await action.plan(workspace, machineIds), parts, retried: [] });
  }

  const accepted = items.map((item): Accepted => {
    const first = repeats.get(item.id, item.machineId);
    if (first && isRepeatOf(item, first))
      return acceptedAs(first);
    if (takenIds.has(item.id))
      return { ...failed('id_reused'), createdAt: now };
    const { plan, parts, retried } = prepared.get(item.action)!;
    const result = acceptance.accept(item, plan, parts.get(item.machineId));
    if (result.order !== undefined && parts.has(item.machineId))
      retried.push(item.machineId);
    return result;
  });

  for (const [action, { retried }] of prepared)
    await retireParts(tx, action.id, retried);
  await saveActions(tx, acceptance.actions.groups().flat());
  await insertMany(tx, 'commands', { rows: acceptance.commands });
  return accepted;
}
