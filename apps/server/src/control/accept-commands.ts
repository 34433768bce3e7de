import type { CommandResult, Reason, Setting, SettingType } from '@scent/core';
import type { Caller } from '../accounts/caller';
import type { ActionRow, CommandRow, RequestRow } from '../db/tables';
import type { Workspace } from '../fleet/workspace';
import type { CommandAsked, Decision, Origin } from '../machine/commands';
import type { MachineRecord } from '../machine/record';
import type { Access } from '../machine/view';
import type { AccessLookup } from '../sharing/access';
import type { Joined, Joins } from './joins';
import { addTo } from '@scent/core';
import { PairMap } from '../base/pair-map';
import { poolOf } from '../db/action-pools';
import { saveActions } from '../db/action-queries';
import { parsePayload } from '../db/command-queries';
import { insertMany } from '../db/many';
import { NOTHING_LEARNED } from '../db/tables';
import { failed } from '../machine/commands';
import { loadAccess } from '../sharing/access';
import { loadJoins } from './joins';
import { Requests } from './requests';

type Planned = Pick<CommandAsked, 'setting' | 'joins' | 'restores'>;

/** Says, inside the transaction, what to ask of a machine, or why nothing. `joined` is the ask that it may repeat. */
export type Plan = (machine: MachineRecord, access: Access, joined: Joined | undefined) => Planned | Reason;

/** One gesture on any number of machines. */
export type Action = {
  /** For the case that its request is new. */
  id: string;
  type: SettingType;
  cause: 'put_back' | null;
  /** A repeat of its request must have the same. */
  content: string;
  /** What it asks, if that is the same for every machine. */
  setting?: Setting;
  joins?: string;
  hasIdPerMachine?: boolean;
  plan: (workspace: Workspace, machineIds: string[]) => Plan | Promise<Plan>;
};

export type Item = { id: string; machineId: string; action: Action };
export type Accepted = CommandResult & { createdAt: number };
export type AskedTerms = { origin: Origin; basedOn?: number; idsOverLimit?: boolean };

export function acceptedAs({ state, reason, order, before, createdAt }: CommandRow): Accepted {
  const asked = order === null ? {} : { order, before: parsePayload(before) };
  return { state, reason: reason ?? undefined, createdAt, ...asked };
}

type Prepared = { request: RequestRow; plan: Plan; joins: Joins };
type Decided = { machine: MachineRecord; decision: Decision; planned?: Planned };

/** Decides on the new commands of one request, and gathers what is to be stored of them. */
class Acceptance {
  readonly commands: CommandRow[] = [];
  readonly actions = new PairMap<string, string, ActionRow>();
  /** By request id, the action that it has tried again. */
  readonly joined = new Map<string, string>();

  constructor(
    private readonly workspace: Workspace,
    private readonly terms: AskedTerms,
    private readonly accessTo: AccessLookup,
  ) {}

  accept(item: Item, prepared: Prepared): Accepted {
    const createdAt = this.workspace.now;
    const machine = this.workspace.find(item.machineId);
    const access = this.accessTo(machine);
    if (!machine || access === 'not_found')
      return { ...failed('not_found'), createdAt };
    const decided = access === 'access_expired'
      ? { machine, decision: failed(access) }
      : this.decide(machine, access, prepared);
    const { state, reason, ask } = decided.decision;
    // Other refusals are stored, so that a late repeat of a tap that was rolled back can't go ahead.
    if (reason !== 'expired')
      this.store(item, prepared.request, decided);
    return { state, reason, order: ask?.order, before: ask?.before, createdAt };
  }

  private decide(machine: MachineRecord, access: Access, { request, plan, joins }: Prepared): Decided {
    // The client's next repeat may find the machine free.
    if (this.workspace.isLocked(machine.id))
      return { machine, decision: failed('expired') };
    const planned = plan(machine, access, joins.on(machine, access));
    if (typeof planned === 'string')
      return { machine, decision: failed(planned) };
    const { origin, basedOn = Infinity } = this.terms;
    const decision = this.workspace.apply(machine.id, {
      type: 'command',
      id: request.id,
      actionId: request.actionId,
      origin,
      accessEndsAt: access.grant?.endsAt ?? Infinity,
      // A guest is not told the order of what was asked before their window.
      basedOn: Math.max(basedOn, (access.grant?.startsAt ?? 0) - 1),
      ...planned,
    });
    return { machine, decision, planned };
  }

  private store({ action }: Item, request: RequestRow, { machine, decision, planned }: Decided): void {
    const { id, userId, actionId, at } = request;
    const { state, reason = null, ask } = decision;
    if (ask && planned?.joins)
      this.joined.set(id, planned.joins.actionId);
    // What was turned away is in nobody's activity, and a new try shows as part of the first.
    const part = planned?.joins ? undefined : ask;
    const ownerId = part ? machine.ownerId ?? '' : '';
    this.commands.push({
      userId,
      id,
      machineId: machine.id,
      actionId,
      ownerId,
      type: action.type,
      payload: JSON.stringify((planned?.setting ?? action.setting)?.payload ?? {}),
      state,
      reason,
      createdAt: this.workspace.now,
      order: ask?.order ?? null,
      before: ask?.before ? JSON.stringify(ask.before) : null,
      beforeOrder: part?.beforeOrder ? JSON.stringify(part.beforeOrder) : null,
      result: part?.result ?? null,
      at: part?.order ?? null,
      ...NOTHING_LEARNED,
    });

    const { type, cause } = action;
    const author = { ownerId, userId, source: 'user' } as const;
    const row = this.actions.get(actionId, ownerId)
      ?? { id: actionId, ...author, pool: poolOf(author), cause, type, place: machine.place, size: 0, at };
    this.actions.set(actionId, ownerId, row);
    row.size++;
    row.place = row.place === machine.place ? row.place : null;
  }
}

/** The inside of a request's transaction. Every command from a client is decided here. */
export async function acceptCommands(
  workspace: Workspace,
  caller: Caller,
  { items, ...terms }: AskedTerms & { items: Item[] },
): Promise<{ accepted: Accepted[]; actions: ActionRow[] }> {
  const { tx, now } = workspace;
  const requests = await Requests.claim(workspace, { userId: caller.id, idsOverLimit: terms.idsOverLimit }, items);
  const records = workspace.findAll(items.map(({ machineId }) => machineId));
  const acceptance = new Acceptance(workspace, terms, await loadAccess(tx, caller, { records, now }));

  const itemsOf = new Map<Action, Item[]>();
  items.forEach(item => addTo(itemsOf, item.action, item));
  const prepared = new Map<Action, Omit<Prepared, 'request'>>();
  for (const [action, its] of itemsOf) {
    const machineIds = its.map(({ machineId }) => machineId);
    const joins = await loadJoins(workspace, { ...action, request: requests.of(its[0]!), machineIds });
    prepared.set(action, { plan: await action.plan(workspace, machineIds), joins });
  }

  const accepted = items.map((item): Accepted => {
    const earlier = requests.earlier(item);
    if (earlier)
      return typeof earlier === 'string' ? { ...failed(earlier), createdAt: now } : acceptedAs(earlier);
    return acceptance.accept(item, { request: requests.of(item), ...prepared.get(item.action)! });
  });

  const actions = acceptance.actions.groups().flat();
  await saveActions(tx, actions);
  await insertMany(tx, 'commands', { rows: acceptance.commands });
  for (const { id, action } of items) {
    const { lost } = prepared.get(action)!.joins;
    if (lost && !acceptance.joined.has(id))
      acceptance.joined.set(id, lost);
  }
  await requests.settle(acceptance.commands, acceptance.joined);
  for (const [action, its] of itemsOf) {
    if (action.joins !== undefined && !prepared.get(action)!.joins.isKnown && actions.length > 0)
      await requests.standIn(its[0]!, action.joins);
  }
  return { accepted, actions };
}
